import { countryHazards, HCMC } from '../../../bench/country/hazards';
import { answerCells } from '../../../functions/src/roads/answerCells';
import { ApiError } from '../../../src/core/api/errors';
import { roadDataRequests } from '../../../src/core/api/roadData';
import { HAZARD_GRID, ROAD_GRID } from '../../../src/core/geo/grid';
import { travel } from '../../../src/core/geo/point';
import { encodeRoadCell } from '../../../src/core/roads/cellCodec';
import { HOUR_MS, MINUTE_MS } from '../../../src/core/time';
import { provideServices } from '../../../src/shared/services';
import {
  fetchRoadsAlong,
  fetchRoadsAround,
  onCellsChanged,
  readHazardCell,
  readRoadCell,
  refreshHazards,
  startRoadData,
  useRoadData,
} from '../../../src/store/roadData';
import { ROAD_CACHE_BYTES } from '../../../src/store/roadData/roadCache';
import { AROUND_BYTES } from '../../../src/store/roadData/roadFetcher';
import { MemoryServer, MemoryStorage } from './standIns';

const [first, second] = countryHazards(2);
const HERE = ROAD_GRID.cellAt(HCMC);
const north = km => travel(HCMC, km * 1000, 0);
const cellOf = (bytes, hash = 'a') => ({
  hash,
  text: encodeRoadCell([]).padEnd(bytes),
});

function signal(value) {
  let listener;
  return {
    get: () => value,
    subscribe: next => (listener = next),
    set: next => listener?.((value = next)),
  };
}

let server,
  storage,
  online,
  messages,
  roadAt,
  failure,
  calls,
  changes,
  stopListening;

function launch() {
  jest.clearAllTimers();
  return startRoadData();
}
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const callsOf = name => calls.filter(call => call.name === name);
const hasRoads = async point =>
  (await readRoadCell(ROAD_GRID.cellAt(point))) !== null;
const roadBytes = () =>
  [...storage.rows].reduce(
    (sum, [key, text]) => sum + (/^roads:\d/.test(key) ? text.length : 0),
    0,
  );

beforeEach(async () => {
  jest.useFakeTimers();
  server = new MemoryServer();
  await server.change([{ before: null, after: first }]);
  [storage, online, messages] = [
    new MemoryStorage(),
    signal(true),
    signal(null),
  ];
  [roadAt, failure, calls, changes] = [() => cellOf(1000), null, [], []];
  stopListening = onCellsChanged(change => changes.push(change));
  provideServices({
    storage,
    online,
    foreground: signal(true),
    push: { onMessage: messages.subscribe },
    clock: {
      every(ms, task) {
        const timer = setInterval(task, ms);
        return () => clearInterval(timer);
      },
    },
    backend: {
      async call(name, request) {
        const call = { name, reply: null };
        calls.push(call);
        if (failure) throw new ApiError(failure);
        call.reply =
          name === 'roadCells'
            ? answerCells(
                { get: roadAt },
                roadDataRequests.roadCells.parse(request),
              )
            : await server.backend.call(name, request);
        return call.reply;
      },
    },
  });
});

afterEach(() => stopListening());

describe('hazards', () => {
  test('with no cache and no network are unavailable, until the network is back', async () => {
    failure = 'offline';
    await launch();
    expect(useRoadData.getState()).toMatchObject({
      status: 'unavailable',
      offline: true,
    });

    failure = null;
    online.set(true);
    await settle();
    expect(useRoadData.getState()).toMatchObject({
      status: 'ready',
      offline: false,
      version: 1,
    });
  });

  test('are read from the cache, under the offline banner, when a call times out', async () => {
    await launch();
    failure = 'timeout';
    await launch();
    expect(useRoadData.getState()).toMatchObject({
      status: 'ready',
      offline: true,
    });
    expect(await readHazardCell(HAZARD_GRID.cellAt(first))).toMatchObject([
      { id: first.id },
    ]);

    failure = null;
    await settle(MINUTE_MS);
    expect(useRoadData.getState().offline).toBe(false);
  });

  test('are retried less and less often while the server fails', async () => {
    failure = 'internal';
    await launch();
    await settle(30 * MINUTE_MS);
    expect(calls.length).toBeGreaterThan(5);
    expect(calls.length).toBeLessThan(15);
    expect(useRoadData.getState().offline).toBe(false);
  });

  test('are refreshed hourly and on a push message', async () => {
    await launch();
    await settle(HOUR_MS - 1);
    expect(calls).toHaveLength(1);
    await settle(1);
    expect(calls).toHaveLength(2);

    await server.change([{ before: null, after: second }]);
    messages.set({ type: 'hazards_changed' });
    await settle();
    expect(changes.at(-1)).toEqual({ hazards: [HAZARD_GRID.cellAt(second)] });
    expect(useRoadData.getState().version).toBe(2);
  });

  test('are fetched once for many requests at a time', async () => {
    await launch();
    await Promise.all([refreshHazards(), refreshHazards(), refreshHazards()]);
    expect(calls).toHaveLength(2);
  });
});

describe('roads', () => {
  beforeEach(launch);

  test('reach further in the countryside than in a city, nearest first', async () => {
    await fetchRoadsAround(HCMC);
    expect(await hasRoads(north(25))).toBe(true);
    expect(callsOf('roadCells')[0].reply.cells[0].cell).toBe(HERE);

    storage.rows.clear();
    roadAt = () => cellOf(80_000);
    await launch();
    await fetchRoadsAround(HCMC);
    expect([await hasRoads(north(5)), await hasRoads(north(12))]).toEqual([
      true,
      false,
    ]);
    expect(roadBytes()).toBeLessThan(AROUND_BYTES + 500_000);
  });

  test('are not asked for again while the driver stays in a cell', async () => {
    await fetchRoadsAround(HCMC);
    calls = [];
    await fetchRoadsAround(north(0.05));
    expect(calls).toEqual([]);
  });

  test('cover a route between points that are far apart, and little beside it', async () => {
    await fetchRoadsAlong([HCMC, north(0.1), north(300)]);
    for (let km = 0; km <= 300; km++)
      expect(await hasRoads(north(km))).toBe(true);
    expect(await hasRoads(travel(north(100), 5000, 90))).toBe(false);
  });

  test('after a rebuild are fetched only where the hash differs', async () => {
    await fetchRoadsAround(HCMC);
    roadAt = cell =>
      cell === HERE + 1 ? undefined : cellOf(1000, cell === HERE ? 'b' : 'a');
    [calls, changes] = [[], []];
    await launch();
    await fetchRoadsAround(HCMC);

    const sent = callsOf('roadCells').flatMap(call =>
      call.reply.cells.filter(cell => cell.text),
    );
    expect(sent).toMatchObject([{ cell: HERE }]);
    expect(changes).toEqual([{ roads: [HERE, HERE + 1] }]);
    expect(storage.rows.has(`roads:${HERE + 1}`)).toBe(false);
  });

  test('are there after a restart with no network, and the fetch goes on once it is back', async () => {
    await fetchRoadsAround(HCMC);
    failure = 'offline';
    await launch();
    await fetchRoadsAround(north(100));
    expect([await hasRoads(HCMC), await hasRoads(north(100))]).toEqual([
      true,
      false,
    ]);

    failure = null;
    online.set(true);
    await settle();
    expect(await hasRoads(north(100))).toBe(true);
  });

  test('that have gone unwanted for longest are evicted', async () => {
    roadAt = () => cellOf(100_000);
    for (let trip = 1; trip <= 15; trip++) {
      await fetchRoadsAround(HCMC);
      await fetchRoadsAround(north(trip * 60));
    }
    expect(roadBytes()).toBeLessThanOrEqual(ROAD_CACHE_BYTES);
    expect(
      await Promise.all([HCMC, north(60), north(900)].map(hasRoads)),
    ).toEqual([true, false, true]);
  });

  test('keep their index under 500 KB however many small cells are passed', async () => {
    roadAt = () => cellOf(1000, 'h'.repeat(12));
    for (let km = 0; km < 1500; km += 60) await fetchRoadsAround(north(km));
    expect(storage.rows.get('roads:index').length).toBeLessThan(500_000);
  });

  test('that are corrupt are fetched again, but only once', async () => {
    await fetchRoadsAround(HCMC);
    for (const repaired of [true, false]) {
      storage.rows.set(`roads:${HERE}`, '[1,');
      expect(await hasRoads(HCMC)).toBe(false);
      await settle();
      expect(await hasRoads(HCMC)).toBe(repaired);
    }
  });

  test('stay whole on a full disk, and are fetched when there is room', async () => {
    await fetchRoadsAround(HCMC);
    storage.beforeChange = () => {
      throw new Error('disk full');
    };
    await fetchRoadsAround(north(100));
    expect([await hasRoads(HCMC), await hasRoads(north(100))]).toEqual([
      true,
      false,
    ]);

    storage.beforeChange = () => {};
    await settle(5 * MINUTE_MS);
    expect(await hasRoads(north(100))).toBe(true);
  });
});
