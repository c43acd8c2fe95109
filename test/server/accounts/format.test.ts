import { db } from '../../../functions/src/firestore';
import { newSighting, PHOTO, signUp } from './people';

test('a report stores its user, report, case and photo documents in format 1', async () => {
  const driver = await signUp();
  const { id } = await driver.report(newSighting(), { photo: PHOTO });

  const paths = [
    `users/${driver.id}`,
    `reports/${id}`,
    `cases/${id}`,
    `photos/${id}`,
  ];
  const documents = await db().getAll(...paths.map(path => db().doc(path)));

  expect(documents.map(document => document.get('format'))).toEqual([
    1, 1, 1, 1,
  ]);
});
