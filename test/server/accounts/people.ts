import { newTestLogin } from '../../../dev/accounts/logins';
import { hazardsNear } from '../../../functions/src/hazards/community';
import { readPublished } from '../../../functions/src/hazards/store';
import { accountOf } from '../../emulators/account';

export { newSighting, PHOTO } from '../../emulators/account';

export const SERVER = {
  authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
  functionsUrl: process.env.FUNCTIONS_URL,
  projectId: process.env.GCLOUD_PROJECT,
};

export const signUp = (role?, provider?) =>
  accountOf(SERVER, newTestLogin(role, provider));

/** `ok`, or the code of the refusal. */
export const outcome = (answer: Promise<unknown>) =>
  answer.then(
    () => 'ok',
    error => error.code,
  );

export const hazardsAt = point =>
  readPublished(published => hazardsNear(published, point, 400));

/** A query with no collection id returns every document, in subcollections too. */
async function readAllDocuments() {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${SERVER.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: { from: [{ allDescendants: true }] },
      }),
    },
  );
  const results = await response.json();
  return results.flatMap(result => result.document ?? []);
}

/** Returns the path of every Firestore document whose path or content contains one of `texts`. */
export async function findDocumentsContaining(...texts: string[]) {
  const documents = await readAllDocuments();
  return documents
    .filter(document =>
      texts.some(text => JSON.stringify(document).includes(text)),
    )
    .map(document => document.name.split('/documents/')[1]);
}
