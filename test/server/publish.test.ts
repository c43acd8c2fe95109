import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { DocumentReference } from 'firebase-admin/firestore';
import { countryHazards } from '../../bench/country/hazards';
import { db } from '../../functions/src/firestore';
import {
  changeCommunityHazard,
  hazardsNear,
} from '../../functions/src/hazards/community';
import { hazardsOf, readEntries } from '../../functions/src/hazards/pages';
import { pageIdsOf } from '../../functions/src/hazards/revise';
import {
  openPublished,
  pageDocs,
  readPublished,
} from '../../functions/src/hazards/store';
import { currentTolls } from '../../functions/src/hazards/tolls';
import { publishHazards } from '../../tools/publish/publish';
import { npmRun } from '../emulators/sample';

const built = countryHazards(50);
const [first, second, third] = built;
const newCamera = () => ({
  ...first,
  id: randomUUID(),
  kind: 'camera',
  subtype: 'violation',
});

const decide = change =>
  db().runTransaction(async transaction =>
    changeCommunityHazard(
      transaction,
      await openPublished(transaction),
      change,
    ),
  );

const current = () =>
  readPublished(async ({ head, readPage }) => {
    const hazards = hazardsOf(await readEntries(readPage, head.hazards));
    return { head, byId: new Map(hazards.map(hazard => [hazard.id, hazard])) };
  });

async function expectNoStrayPages() {
  const stored = (await pageDocs().listDocuments()).map(doc => doc.id);
  expect(new Set(stored)).toEqual(pageIdsOf((await current()).head));
}

/** Runs `task` when a publish has planned its version and uploaded its first page. */
function duringUpload(task) {
  const { set } = DocumentReference.prototype;
  jest
    .spyOn(DocumentReference.prototype, 'set')
    .mockImplementationOnce(async function (...args) {
      await set.apply(this, args);
      await task();
    });
}

let projectId;
beforeEach(() => {
  projectId = `demo-${randomUUID()}`;
  initializeApp({ projectId });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(getApps().map(deleteApp));
});

test('a publish sends only what changed, as one version', async () => {
  expect(await publishHazards(built)).toMatchObject({ added: 50, version: 1 });
  expect(await publishHazards(built)).toMatchObject({
    unchanged: 50,
    version: 1,
    published: false,
  });

  const added = newCamera();
  const next = [added, { ...second, name: 'Cầu Sài Gòn' }, ...built.slice(2)];
  const counts = { added: 1, changed: 1, removed: 1, unchanged: 48 };
  expect(await publishHazards(next, { dryRun: true })).toMatchObject({
    ...counts,
    version: 1,
  });
  expect(await publishHazards(next)).toMatchObject({ ...counts, version: 2 });

  const { byId } = await current();
  expect(
    [first, second, third, added].map(({ id }) => byId.get(id)?.version),
  ).toEqual([undefined, 2, 1, 2]);
  await expectNoStrayPages();
});

test('what the community added, corrected or removed outlasts a publish', async () => {
  await publishHazards(built);
  const added = newCamera();
  await decide({ before: null, after: added });
  await decide({
    before: first,
    after: { ...first, bearingDeg: 7, lat: first.lat + 0.1 },
  });
  await decide({ before: second, after: null });

  for (const next of [built.slice(2, -1), built]) {
    expect(await publishHazards(next)).toMatchObject({ published: true });
    const { byId } = await current();
    expect(byId.get(added.id)).toMatchObject({ source: 'community' });
    expect(byId.get(first.id)).toMatchObject({
      source: 'community',
      bearingDeg: 7,
    });
    expect(byId.has(second.id)).toBe(false);
  }
});

test('a decision made while a publish uploads is kept, and so is the publish', async () => {
  await publishHazards(built);
  duringUpload(() => decide({ before: first, after: null }));
  const renamed = built.map(hazard => ({ ...hazard, name: 'mới' }));

  expect(await publishHazards(renamed)).toMatchObject({
    version: 3,
    changed: 49,
    overridden: 1,
  });
  const { byId } = await current();
  expect(byId.has(first.id)).toBe(false);
  expect(byId.get(second.id).name).toBe('mới');
  await expectNoStrayPages();
});

test('decisions and a publish, all at once, each get a version of their own', async () => {
  await publishHazards(built);
  const cameras = Array.from({ length: 3 }, newCamera);
  await Promise.all([
    ...cameras.map(after => decide({ before: null, after })),
    publishHazards(built.slice(1)),
  ]);

  const { head, byId } = await current();
  expect(head.version).toBe(5);
  expect(new Set(byId.keys())).toEqual(
    new Set([...cameras, ...built.slice(1)].map(({ id }) => id)),
  );
  await expectNoStrayPages();
});

test('a publish that is cut off changes nothing, and the next one clears up', async () => {
  await publishHazards(built);
  const before = await current();
  duringUpload(() => Promise.reject(new Error('connection lost')));
  await expect(publishHazards(built.slice(1))).rejects.toThrow(
    'connection lost',
  );
  expect(await current()).toEqual(before);

  await publishHazards(built.slice(1));
  await expectNoStrayPages();
});

test('a reader still gets its pages when a publish replaces them under it', async () => {
  await publishHazards(built);
  const hazards = await readPublished(async ({ head, readPage }) => {
    await pageDocs().doc(head.hazards[0].id).delete();
    return hazardsOf(await readEntries(readPage, head.hazards));
  });
  expect(hazards).toHaveLength(50);
});

describe('a build that lacks a fifth of the published hazards', () => {
  const country = countryHazards(5000);
  const incomplete = country.slice(1000);
  beforeEach(() => publishHazards(country));

  test('is refused', () =>
    expect(publishHazards(incomplete)).rejects.toThrow(
      'would remove 1000 of the 5000',
    ));

  test('is published with allowMassRemoval', async () => {
    const result = await publishHazards(incomplete, { allowMassRemoval: true });
    expect(result).toMatchObject({ removed: 1000, version: 2 });
  });
});

test('a build with one id twice is refused', async () => {
  await expect(
    publishHazards([first, { ...second, id: first.id.toUpperCase() }]),
  ).rejects.toThrow(first.id);
});

test('hazards near a point are found across a cell border, nearest first', async () => {
  const at = (hazard, lat) => ({ ...hazard, lat, lon: 106.71 });
  await publishHazards([
    at(first, 10.7995),
    at(second, 10.8001),
    at(third, 10.81),
  ]);
  const near = await readPublished(published =>
    hazardsNear(published, { lat: 10.7999, lon: 106.71 }, 100),
  );
  expect(near.map(({ id }) => id)).toEqual([second.id, first.id]);
});

test('the toll stations are one array until a station changes', async () => {
  const toll = {
    ...newCamera(),
    kind: 'toll',
    subtype: '',
    feeByClass: { car: 35_000 },
  };
  await publishHazards([toll]);
  const stations = await currentTolls();
  expect(stations).toMatchObject([{ id: toll.id }]);

  await decide({ before: null, after: newCamera() });
  expect(await currentTolls()).toBe(stations);
  await decide({
    before: toll,
    after: { ...toll, feeByClass: { car: 40_000 } },
  });
  expect(await currentTolls()).toMatchObject([{ feeByClass: { car: 40_000 } }]);
});

describe('npm run data:publish', () => {
  const publish = (args, env) =>
    npmRun(
      'data:publish',
      ['--data', process.env.ROAD_DATA_DIR, '--project', projectId, ...args],
      env,
    );

  test('with --dry-run prints the counts and writes nothing', async () => {
    const { stdout } = await publish(['--dry-run']);
    expect(stdout).toMatch(/^[1-9]\d* added, 0 changed, 0 removed/);
    expect(await db().listCollections()).toEqual([]);
  });

  test('names a folder that is not a build, or a project that it cannot reach', async () => {
    await expect(publish(['--data', 'docs'])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('docs holds no road data'),
    });
    await expect(
      publish([], { FIRESTORE_EMULATOR_HOST: '' }),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining('set FIRESTORE_EMULATOR_HOST'),
    });
  });
});
