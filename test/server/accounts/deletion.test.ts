import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { auth } from '../../../functions/src/account/caller';
import { eraseAccount } from '../../../functions/src/account/erase';
import { sync } from '../../../functions/src/account/sync';
import { db } from '../../../functions/src/firestore';
import { EMPTY_PROFILE } from '../../../src/core/sync/profile';
import {
  hazardsAt,
  newSighting,
  outcome,
  findDocumentsContaining,
  PHOTO,
  signUp,
} from './people';

const CONSENT = { action: 'consent', textVersion: 1 };

let moderator;
beforeAll(async () => {
  moderator = await signUp('moderator');
});
afterEach(() => jest.restoreAllMocks());

/** A driver with a synced home and a report in each state. All their text holds their id. */
async function busyDriver(provider?) {
  const driver = await signUp('driver', provider);
  const home = { lat: 10, lon: 106, name: driver.id, address: '' };
  await driver.call('syncProfile', CONSENT);
  await driver.call('syncProfile', {
    action: 'merge',
    profile: {
      ...EMPTY_PROFILE,
      places: { values: { home }, changedAt: { home: 1 } },
    },
  });
  const report = () =>
    driver.report(newSighting(), { note: driver.id, photo: PHOTO });
  const sent = {
    pending: await report(),
    published: await report(),
    rejected: await report(),
  };
  await moderator.publish(sent.published);
  await moderator.reject(sent.rejected, 'Sai vị trí');
  return { ...driver, sent };
}

async function expectGone({ id, sent }) {
  const ids = [id, ...Object.values(sent).map(report => report.id)];
  expect(await findDocumentsContaining(...ids)).toEqual([]);
  expect(await outcome(auth().getUser(id))).toBe('auth/user-not-found');
}

test.each(['google', 'apple'])(
  'deleting an account (%s) leaves its id nowhere, and its hazard on the map',
  async provider => {
    const driver = await busyDriver(provider);
    const other = await signUp();
    const merged = await other.report(driver.sent.pending.sighting);
    expect(await findDocumentsContaining(driver.id)).toHaveLength(5);

    await driver.call('deleteAccount', {
      apple: provider === 'apple' ? { code: 'test', clientId: 'test' } : null,
    });

    await expectGone(driver);
    expect(await hazardsAt(driver.sent.published.sighting)).toHaveLength(1);
    expect((await moderator.call('moderationCase', merged)).reports).toEqual([
      merged,
    ]);
  },
);

test("a moderator's decisions never held their id", async () => {
  await busyDriver();
  expect(await findDocumentsContaining(moderator.id)).toEqual([]);
});

test.each([
  ['the lock', () => [WriteBatch.prototype, 'commit'], 'ok'],
  ['the reports', () => [db(), 'runTransaction'], 'deletion_unfinished'],
  ['the sign-in record', () => [auth(), 'deleteUser'], 'deletion_unfinished'],
  [
    'the last step',
    () => [DocumentReference.prototype, 'delete'],
    'account_deleted',
  ],
])(
  'a deletion that fails at %s is finished by a retry',
  async (_, step, meanwhile) => {
    const driver = await busyDriver();
    jest.spyOn(...step()).mockRejectedValueOnce(new Error('cut off'));
    await expect(eraseAccount(driver.id)).rejects.toThrow('cut off');
    expect(await outcome(driver.report())).toBe(meanwhile);

    await driver.call('deleteAccount');
    await expectGone(driver);
  },
);

test('reports that race the deletion leave nothing behind', async () => {
  const driver = await busyDriver();
  const racing = () => outcome(driver.report());
  await Promise.all([
    racing(),
    racing(),
    driver.call('deleteAccount'),
    racing(),
    racing(),
  ]);
  await expectGone(driver);
});

test('a call that passed its sign-in check before the deletion stores nothing after it', async () => {
  const driver = await busyDriver();
  await driver.call('deleteAccount');
  expect(await outcome(sync(driver.id, CONSENT))).toBe('account_deleted');
  await expectGone(driver);
});
