import { countryHazards } from '../../../bench/country/hazards';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { HazardCache } from '../../../src/store/roadData/hazardCache';
import { MemoryServer, MemoryStorage } from './standIns';

const CELLS = HAZARD_GRID.cellsIn({
  south: 10.7,
  west: 106.65,
  north: 10.95,
  east: 106.9,
});

/** Long names fill several pages, and one crowded cell runs across them. */
export const HAZARDS = countryHazards(1500).map((hazard, i) => ({
  ...hazard,
  lat: 10.76 + (i % 5 === 0 ? (i % 13) / 100 : 0.05),
  lon: 106.71 + (i % 5 === 0 ? (i % 11) / 100 : 0.05),
  name: String(i).padEnd(450, '.'),
}));

export const sortById = hazards =>
  [...hazards].sort((a, b) => (a.id < b.id ? -1 : 1));
/** Enough to tell any two states of the data apart, and quick to compare. */
export const summarizeHazards = hazards =>
  sortById(hazards)
    .map(h => `${h.id} ${h.version} ${h.lat} ${h.valueKmh}`)
    .join('\n');

export function createPhone(server, storage = new MemoryStorage()) {
  const events = {
    onChange: jest.fn(),
    onProgress: jest.fn(),
    onDamage: jest.fn(),
  };
  const phone = {
    storage,
    events,
    replies: [],
    beforeCall: async () => {},
    hazards: async () =>
      (await Promise.all(CELLS.map(cell => phone.cache.read(cell)))).flat(),
    cache: new HazardCache(
      storage,
      {
        async call(name, request) {
          await phone.beforeCall();
          phone.replies.push(await server.backend.call(name, request));
          return phone.replies.at(-1);
        },
      },
      events,
    ),
  };
  return phone;
}

export async function createServer(hazards) {
  const server = new MemoryServer();
  await server.change(hazards.map(after => ({ before: null, after })));
  return server;
}

export async function createSyncedPhone(server) {
  const phone = createPhone(server);
  await phone.cache.sync();
  phone.replies.length = 0;
  return phone;
}

/** Removes, moves or corrects one hazard in every `step`. */
export async function editHazards(server, step) {
  const some = (await server.hazards()).filter((_, i) => i % step === 0);
  await server.change(
    some.map((before, i) => ({
      before,
      after: [{ ...before, valueKmh: 5 }, { ...before, lat: 10.88 }, null][
        i % 20 === 2 ? 2 : i % 2
      ],
    })),
  );
}

export async function expectCurrent(phone, server) {
  expect(summarizeHazards(await phone.hazards())).toBe(
    summarizeHazards(await server.hazards()),
  );
  expect(phone.cache.version).toBe(server.head.version);
}

export const listBlockKeys = storage =>
  [...storage.rows.keys()].filter(key => /^hazards:\d/.test(key));
