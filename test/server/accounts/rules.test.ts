import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { db } from '../../../functions/src/firestore';
import {
  DEFAULT_SETTINGS,
  SETTING_RANGES,
  settingsSchema,
} from '../../../src/core/settings/settings';
import { profileSchema } from '../../../src/core/sync/profile';
import { NOTHING_SET, withChange } from '../../../src/core/sync/stamped';
import { VEHICLE_CATEGORIES } from '../../../src/core/vehicles/vehicles';

const PROJECT_ID = 'demo-rules';

const SERVER_ONLY = [
  'users',
  'reports',
  'photos',
  'cases',
  'caseIndex',
  'hazardHead',
  'hazardPages',
  'hazardRemovals',
];

const PLACE = { lat: 10.77, lon: 106.7, name: 'Nhà', address: '' };
const SEARCH = { id: 'a', at: 1, query: 'nha', place: PLACE };
const stamped = values => withChange(NOTHING_SET, values, 1);
const historyOf = searches => ({ searches, removed: [], horizon: 0 });
const PROFILE = profileSchema.parse({
  settings: stamped(DEFAULT_SETTINGS),
  places: stamped({ home: PLACE, work: null }),
  history: historyOf([SEARCH]),
});
const CONSENT = { at: 1, textVersion: 1 };

let env, people;

const adminDb = new Firestore({ projectId: PROJECT_ID });

const writeAsAdmin = (path, data) => adminDb.doc(path).set(data);

beforeAll(async () => {
  setLogLevel('silent');
  env = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  people = {
    guest: env.unauthenticatedContext().firestore(),
    owner: env.authenticatedContext('owner').firestore(),
    'another driver': env.authenticatedContext('other').firestore(),
    moderator: env
      .authenticatedContext('moderator', { role: 'moderator' })
      .firestore(),
  };
});
beforeEach(async () => {
  await env.clearFirestore();
  for (const id of ['owner', 'other', 'moderator'])
    await writeAsAdmin(`users/${id}`, { consent: CONSENT });
});
afterAll(() => Promise.all([env.cleanup(), adminDb.terminate()]));

const isAllowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** Which of the five operations this person may do on a document that does not exist yet. */
async function allowedOn(who, path, data) {
  const doc = people[who].doc(path);
  const create = await isAllowed(doc.set(data));
  await writeAsAdmin(path, data);
  const results = {
    create,
    get: await isAllowed(doc.get()),
    list: await isAllowed(doc.parent.get()),
    update: await isAllowed(doc.set(data)),
    delete: await isAllowed(doc.delete()),
  };
  return Object.keys(results).filter(operation => results[operation]);
}

const ownerMayWrite = (part, data) =>
  isAllowed(people.owner.doc(`users/owner/synced/${part}`).set(data));

test('these tests name every collection that the server has made', async () => {
  const made = (await db().listCollections()).map(({ id }) => id);
  expect(SERVER_ONLY).toEqual(expect.arrayContaining(made));
});

describe.each(['guest', 'owner', 'another driver', 'moderator'])('%s', who => {
  test.each([...SERVER_ONLY, 'unknown'])('can do nothing in %s', async name => {
    await env.clearFirestore();
    expect(
      await allowedOn(who, `${name}/owner`, {
        userId: 'owner',
        consent: CONSENT,
      }),
    ).toEqual([]);
  });

  test.each(Object.keys(PROFILE))(
    `can do ${who === 'owner' ? 'anything' : 'nothing'} to the owner's %s`,
    async part => {
      expect(
        await allowedOn(who, `users/owner/synced/${part}`, PROFILE[part]),
      ).toEqual(
        who === 'owner' ? ['create', 'get', 'list', 'update', 'delete'] : [],
      );
    },
  );

  test("cannot query across everybody's synced data", async () => {
    expect(await isAllowed(people[who].collectionGroup('synced').get())).toBe(
      false,
    );
  });
});

describe('the owner', () => {
  test.each([
    { role: 'moderator' },
    { paid: true },
    { consent: CONSENT },
    { reportDay: null },
  ])('cannot give themselves %j', async fields => {
    expect(
      await isAllowed(people.owner.doc('users/owner').update(fields)),
    ).toBe(false);
    expect(
      await ownerMayWrite('settings', { ...PROFILE.settings, ...fields }),
    ).toBe(false);
    expect(await ownerMayWrite('settings', stamped(fields))).toBe(false);
  });

  test.each([
    ['never consented', () => writeAsAdmin('users/owner', {})],
    ['withdrew consent', () => writeAsAdmin('users/owner', { consent: null })],
    ['was deleted', () => env.clearFirestore()],
  ])('who %s can do nothing', async (_, prepare) => {
    await prepare();
    for (const [part, data] of Object.entries(PROFILE)) {
      expect(
        await allowedOn('owner', `users/owner/synced/${part}`, data),
      ).toEqual([]);
    }
  });

  test('can choose every vehicle', async () => {
    for (const vehicle of VEHICLE_CATEGORIES) {
      expect(
        await ownerMayWrite(
          'settings',
          stamped({ vehicle, heightM: 3.5, tollGroup: 2 }),
        ),
      ).toBe(true);
    }
  });

  test.each(Object.entries(SETTING_RANGES))(
    'can write exactly the values of %s that settingsSchema accepts',
    async (name, { min, max }) => {
      for (const value of [null, min - 0.01, min, min + 0.5, max, max + 1]) {
        const settings =
          name === 'volume'
            ? { volumes: { ...DEFAULT_SETTINGS.volumes, nav: value } }
            : { [name]: value };
        const expected = settingsSchema.partial().safeParse(settings).success;
        const allowed = await ownerMayWrite('settings', stamped(settings));
        expect({ value, allowed }).toEqual({ value, allowed: expected });
      }
    },
  );

  test.each([
    ['settings', 'an unknown vehicle', stamped({ vehicle: 'tank' })],
    [
      'settings',
      'text for a switch',
      stamped({ enabled: { ...DEFAULT_SETTINGS.enabled, nav: 'on' } }),
    ],
    ['settings', 'text for a height', stamped({ heightM: '4' })],
    ['settings', 'no change times', { values: {} }],
    ['places', 'a third place', stamped({ gym: PLACE })],
    [
      'places',
      'a point off the globe',
      stamped({ home: { ...PLACE, lat: 91 } }),
    ],
    [
      'places',
      'an endless name',
      stamped({ work: { ...PLACE, name: 'a'.repeat(201) } }),
    ],
    ['history', '51 searches', historyOf(Array(51).fill(SEARCH))],
    [
      'history',
      'a search with no place',
      historyOf([{ ...SEARCH, place: null }]),
    ],
    ['notes', 'any content', PROFILE.places],
  ])('cannot write %s with %s', async (part, _, data) => {
    expect(await ownerMayWrite(part, data)).toBe(false);
  });
});
