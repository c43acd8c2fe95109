import { randomUUID } from 'node:crypto';
import { auth } from '../../../functions/src/account/caller';
import { accountRequests } from '../../../src/core/api/account';
import { reportRequests } from '../../../src/core/api/reports';
import { idTokenFrom } from '../../emulators/account';
import { npmRun } from '../../emulators/sample';
import { call } from '../support/call';
import {
  newSighting,
  outcome,
  findDocumentsContaining,
  PHOTO,
  SERVER,
  signUp,
} from './people';

const role = (...args) =>
  npmRun('role', [...args, '--project', process.env.GCLOUD_PROJECT]);

/** A valid request to each callable, about one pending report. Deletion comes last. */
const REQUESTS = {
  submitReport: () => ({ clientId: randomUUID(), sighting: newSighting() }),
  listMyReports: () => ({}),
  reportPhoto: id => ({ id }),
  deleteReport: id => ({ id }),
  moderationQueue: () => ({}),
  moderationCase: id => ({ id }),
  decideReport: id => ({ id, decision: 'reject', reason: 'Sai vị trí' }),
  syncProfile: () => ({ action: 'consent', textVersion: 1 }),
  deleteAccount: () => ({}),
};

const all = result =>
  Object.fromEntries(Object.keys(REQUESTS).map(name => [name, result]));

const NO_MODERATION = {
  moderationQueue: 'forbidden',
  moderationCase: 'forbidden',
  decideReport: 'forbidden',
};
const STRANGER = {
  ...all('ok'),
  ...NO_MODERATION,
  reportPhoto: 'forbidden',
  deleteReport: 'forbidden',
};

let owner;
beforeEach(async () => {
  owner = await signUp();
});

async function tryEverything(callAs) {
  const results = {};
  for (const [name, request] of Object.entries(REQUESTS)) {
    const { id } = await owner.report(newSighting(), { photo: PHOTO });
    results[name] = await outcome(callAs(name, request(id)));
  }
  return results;
}

test('these tests name every callable that needs an account', () => {
  expect(Object.keys(REQUESTS).sort()).toEqual(
    Object.keys({ ...reportRequests, ...accountRequests }).sort(),
  );
});

test('a guest is asked to sign in', async () => {
  expect(await tryEverything(call)).toEqual(all('sign_in_required'));
});

test('a sign-in that is neither Google nor Apple counts as none', async () => {
  const idToken = await idTokenFrom(SERVER.authUrl, 'signUp');
  expect(idToken).toBeDefined();
  expect(
    await tryEverything((name, data) => call(name, data, idToken)),
  ).toEqual(all('sign_in_required'));
});

test('the owner can do everything but moderate', async () => {
  expect(await tryEverything(owner.call)).toEqual({
    ...all('ok'),
    ...NO_MODERATION,
  });
});

test("another driver cannot reach the owner's report", async () => {
  expect(await tryEverything((await signUp()).call)).toEqual(STRANGER);
  const statuses = (await owner.reports()).map(report => report.status);
  expect(statuses).toEqual(Object.values(all('pending')));
});

test("a moderator can do everything but delete another's report", async () => {
  expect(await tryEverything((await signUp('moderator')).call)).toEqual({
    ...all('ok'),
    deleteReport: 'forbidden',
  });
});

test("a former moderator's token, which still names the role, is a driver's", async () => {
  const former = await signUp('moderator');
  await role('withdraw', former.id);
  expect(await tryEverything(former.call)).toEqual(STRANGER);
});

test("a deleted user's token can only repeat the deletion", async () => {
  const gone = await signUp('moderator');
  await gone.call('deleteAccount');
  expect(await tryEverything(gone.call)).toEqual({
    ...all('account_deleted'),
    deleteAccount: 'ok',
  });
  expect(await findDocumentsContaining(gone.id)).toEqual([]);
});

test('a disabled user can only delete their account', async () => {
  const banned = await signUp();
  await auth().updateUser(banned.id, { disabled: true });
  expect(await tryEverything(banned.call)).toEqual({
    ...all('forbidden'),
    deleteAccount: 'ok',
  });
});

test.each([
  null,
  'text',
  { id: '../users/x', after: 5, action: 'erase', apple: 1 },
])('every callable refuses the input %j', async input => {
  const moderator = await signUp('moderator');
  expect(await tryEverything(name => moderator.call(name, input))).toEqual(
    all('invalid_input'),
  );
});

describe('npm run role', () => {
  test('grants the role by email, at once, and keeps other claims', async () => {
    await auth().setCustomUserClaims(owner.id, { team: 'south' });
    const { stderr } = await role('grant', owner.email);
    expect(stderr).toContain('is now a moderator');
    expect(await outcome(owner.call('moderationQueue'))).toBe('ok');
    expect((await auth().getUser(owner.id)).customClaims).toEqual({
      team: 'south',
      role: 'moderator',
    });
  });

  test('fails for somebody who has never signed in', () =>
    expect(role('grant', 'nobody@example.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No user nobody@example.test'),
    }));

  test('requires the Auth emulator address for a demo project', () =>
    expect(
      npmRun('role', ['grant', owner.id, '--project', SERVER.projectId], {
        FIREBASE_AUTH_EMULATOR_HOST: '',
      }),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining('set FIREBASE_AUTH_EMULATOR_HOST'),
    }));
});
