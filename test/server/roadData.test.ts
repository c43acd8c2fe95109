import { readFileSync } from 'node:fs';
import { deleteApp, initializeApp } from 'firebase/app';
import { openRoadCells, readHazards } from '../../functions/src/dataset';
import { HAZARD_GRID } from '../../src/core/geo/grid';
import { asStored } from '../../src/core/hazards/codec';
import { createBackend } from '../../src/platform/firebase/backend';
import { HazardCache } from '../../src/store/roadData/hazardCache';
import { post } from '../emulators/call';
import { MemoryStorage, UNHEARD } from '../unit/roadData/standIns';

const { FUNCTIONS_URL, FUNCTIONS_LOG, GCLOUD_PROJECT, ROAD_DATA_DIR } =
  process.env;
const app = initializeApp({ projectId: GCLOUD_PROJECT });
const backend = createBackend(app, FUNCTIONS_URL);
const roads = openRoadCells(ROAD_DATA_DIR);

afterAll(() => {
  roads.close();
  return deleteApp(app);
});

test("every built hazard reaches the phone's cache through the app's own client", async () => {
  const cache = new HazardCache(new MemoryStorage(), backend, UNHEARD);
  await cache.sync();

  const built = readHazards(ROAD_DATA_DIR).map(asStored);
  expect(built.length).toBeGreaterThan(20);
  for (const hazard of built) {
    expect(await cache.read(HAZARD_GRID.cellAt(hazard))).toContainEqual({
      ...hazard,
      version: 1,
      updatedAt: expect.any(Number),
    });
  }
});

test('a refresh with no change is under 1 KB, and needs only the version', async () => {
  const { version } = await backend.call('hazardsDelta', { sinceVersion: 0 });
  const response = await post(`${FUNCTIONS_URL}/hazardsDelta`, {
    sinceVersion: version,
  });
  const text = await response.text();
  expect(JSON.parse(text).result).toMatchObject({
    version,
    reset: false,
    patches: [],
    cursor: null,
  });
  expect(text.length).toBeLessThan(1000);
});

test('roadCells sends a text only where the hash differs', async () => {
  const [held, stale] = roads.ids();
  const { hash } = roads.get(held);
  expect(
    await backend.call('roadCells', {
      cells: [{ cell: held, hash }, { cell: stale, hash }, { cell: 0 }],
    }),
  ).toEqual({
    cells: [
      { cell: held, hash, text: null },
      { cell: stale, ...roads.get(stale) },
      { cell: 0, hash: null, text: null },
    ],
  });
});

test('a large reply is compressed', async () => {
  const cells = roads
    .ids()
    .slice(0, 50)
    .map(cell => ({ cell }));
  const response = await post(`${FUNCTIONS_URL}/roadCells`, { cells });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).result.cells).toHaveLength(50);
});

test.each([
  ['hazardsDelta', {}],
  ['hazardsDelta', { sinceVersion: -1 }],
  ['hazardsDelta', { sinceVersion: NaN }],
  ['hazardsDelta', { sinceVersion: 1, cursor: '../users' }],
  ['hazardsDelta', { sinceVersion: 1, padding: 'x'.repeat(2000) }],
  ['roadCells', { cells: [{ cell: '1 OR 1' }] }],
  ['roadCells', { cells: Array(401).fill({ cell: 1 }) }],
])('%s refuses bad input with a code (%#)', async (name, request) => {
  await expect(backend.call(name, request)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('no log holds a position, whether a call succeeds or is refused', async () => {
  const near = { lat: 10.776123, lon: 106.700456 };
  const text = 'Chợ Bến Thành';
  await Promise.allSettled([
    backend.call('searchPlaces', { text, near }),
    backend.call('routes', {
      origin: near,
      destination: { lat: 1, lon: 1 },
      vehicleClass: 'car',
    }),
    backend.call('submitReport', { sighting: near }),
  ]);
  const log = readFileSync(FUNCTIONS_LOG, 'utf8');
  expect(log).toContain('searchPlaces');
  expect(log).not.toMatch(/10\.776123|106\.700456|Bến Thành/);
});
