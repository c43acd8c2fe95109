import { newTestLogin } from '../../../dev/accounts/logins';
import { db } from '../../../functions/src/firestore';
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

/** Scans all of Firestore for documents whose path or content holds any of these texts. */
export async function pathsMentioning(texts, parent = db()) {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map(each => each.listDocuments()));
  const found = refs.flat().map(async ref => {
    const whole = ref.path + JSON.stringify((await ref.get()).data());
    const own = [texts].flat().some(text => whole.includes(text))
      ? [ref.path]
      : [];
    return [...own, ...(await pathsMentioning(texts, ref))];
  });
  return (await Promise.all(found)).flat();
}
