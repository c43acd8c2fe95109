import fc from 'fast-check';
import { countryHazards } from '../../../bench/country/hazards';
import { hazardsOf, readEntries } from '../../../functions/src/hazards/pages';
import { pageIdsOf } from '../../../functions/src/hazards/revise';
import { ApiError } from '../../../src/core/api/errors';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { asStored } from '../../../src/core/hazards/codec';
import { HazardCache } from '../../../src/store/roadData/hazardCache';
import { anyHazard } from './arbitraries';
import { MemoryServer, MemoryStorage } from './standIns';

const SIDE_DEG = 0.14;
const CELLS = HAZARD_GRID.cellsIn({
  south: 10.7,
  west: 106.65,
  north: 10.95,
  east: 106.9,
});

/** Long names fill several pages, and one crowded cell runs across them. */
const CROWD = countryHazards(1500).map((hazard, i) => ({
  ...hazard,
  lat: 10.76 + (i % 5 === 0 ? (i % 13) / 100 : 0.05),
  lon: 106.71 + (i % 5 === 0 ? (i % 11) / 100 : 0.05),
  name: String(i).padEnd(450, '.'),
}));

const byId = hazards => [...hazards].sort((a, b) => (a.id < b.id ? -1 : 1));
/** Enough to tell any two states of the data apart, and quick to compare. */
const summary = hazards =>
  byId(hazards)
    .map(h => `${h.id} ${h.version} ${h.lat} ${h.valueKmh}`)
    .join('\n');

function openPhone(server, storage = new MemoryStorage()) {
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

async function serverWith(hazards) {
  const server = new MemoryServer();
  await server.change(hazards.map(after => ({ before: null, after })));
  return server;
}

async function syncedPhone(server) {
  const phone = openPhone(server);
  await phone.cache.sync();
  phone.replies.length = 0;
  return phone;
}

/** Removes, moves or corrects one hazard in every `step`. */
async function edit(server, step) {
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

async function expectCurrent(phone, server) {
  expect(summary(await phone.hazards())).toBe(summary(await server.hazards()));
  expect(phone.cache.version).toBe(server.head.version);
}

const blockKeys = storage =>
  [...storage.rows.keys()].filter(key => /^hazards:\d/.test(key));

describe('a sync', () => {
  test('fetches the country in pages, and shows nothing until it has them all', async () => {
    const server = await serverWith(CROWD);
    const phone = openPhone(server);
    phone.beforeCall = async () => expect(await phone.hazards()).toEqual([]);
    await phone.cache.sync();

    expect(phone.replies.length).toBeGreaterThan(2);
    expect(byId(await phone.hazards())).toEqual(
      byId(CROWD).map(h => ({
        ...asStored(h),
        version: 1,
        updatedAt: expect.any(Number),
      })),
    );
    expect(phone.events.onProgress).toHaveBeenLastCalledWith(1);
    expect(phone.events.onChange.mock.calls).toEqual([['all']]);
  });

  test('writes nothing when nothing has changed', async () => {
    const server = await serverWith(CROWD);
    const phone = openPhone(server, (await syncedPhone(server)).storage);
    phone.storage.beforeChange = jest.fn();
    await phone.cache.sync();

    expect(phone.replies).toMatchObject([{ patches: [], cursor: null }]);
    expect(phone.storage.beforeChange).not.toHaveBeenCalled();
    expect(phone.events.onChange).not.toHaveBeenCalled();
  });

  test('fetches and announces only the cells that changed, and keeps no old row', async () => {
    const server = await serverWith(CROWD);
    const phone = await syncedPhone(server);
    const rows = blockKeys(phone.storage).length;
    const [before] = await server.hazards();
    await server.change([{ before, after: null }]);
    await phone.cache.sync();

    const cell = HAZARD_GRID.cellAt(before);
    expect(phone.replies).toMatchObject([
      { patches: [{ cell, removed: [before.id] }] },
    ]);
    expect(phone.events.onChange).toHaveBeenLastCalledWith([cell]);
    expect(phone.storage.rows.size).toBe(rows + 1);
    await expectCurrent(phone, server);
  });

  test('resumes after a break and a restart, fetching no page twice', async () => {
    const server = await serverWith(CROWD);
    const first = openPhone(server);
    first.beforeCall = async () => {
      if (first.replies.length === 2) throw new ApiError('timeout');
    };
    await expect(first.cache.sync()).rejects.toThrow('timeout');

    const second = openPhone(server, first.storage);
    await second.cache.sync();
    expect(second.replies).toHaveLength(server.head.hazards.length - 2);
    await expectCurrent(second, server);
  });

  test('ends at the newest version, without starting again, if publishes land between its pages', async () => {
    const server = await serverWith(CROWD);
    const phone = openPhone(server);
    phone.beforeCall = async () => {
      if (phone.replies.length < 4) await edit(server, 7);
    };
    await phone.cache.sync();

    expect(phone.replies.filter(reply => reply.reset)).toHaveLength(1);
    await expectCurrent(phone, server);
  });
});

describe('a phone starts afresh', () => {
  test('when it is further behind than the log reaches', async () => {
    const server = await serverWith(CROWD);
    const phone = await syncedPhone(server);
    for (let i = 0; i < 3; i++) await edit(server, 1);
    await phone.cache.sync();

    expect(phone.replies[0].reset).toBe(true);
    await expectCurrent(phone, server);
  });

  test('when it is ahead of a database restored from a backup', async () => {
    const server = await serverWith(CROWD);
    const backup = { head: server.head, pages: new Map(server.pages) };
    await edit(server, 50);
    const phone = await syncedPhone(server);
    Object.assign(server, backup);
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });

  test('when another database has the same version number', async () => {
    const { storage } = await syncedPhone(await serverWith(CROWD));
    const other = await serverWith(CROWD.slice(0, 3));
    const phone = openPhone(other, storage);
    await phone.cache.sync();
    await expectCurrent(phone, other);
  });
});

describe.each([
  ['a first sync', async () => new MemoryStorage()],
  [
    'a delta of several pages',
    async server => {
      const { storage } = await syncedPhone(server);
      await edit(server, 1);
      return storage;
    },
  ],
])('%s', (_, prepare) => {
  test('that is cut off at any write leaves one whole version, and the next launch ends it', async () => {
    const server = await serverWith(CROWD);
    const start = await prepare(server);
    const versions = [
      summary(await openPhone(server, start).hazards()),
      summary(await server.hazards()),
    ];

    let cutAt = 0;
    for (let finished = false; !finished; cutAt++) {
      const dying = new MemoryStorage(new Map(start.rows));
      let writes = 0;
      dying.beforeChange = () => {
        if (writes++ >= cutAt) throw new Error('power lost');
      };
      finished = await openPhone(server, dying)
        .cache.sync()
        .then(
          () => true,
          () => false,
        );

      const phone = openPhone(server, new MemoryStorage(dying.rows));
      expect(versions).toContain(summary(await phone.hazards()));
      await phone.cache.sync();
      expect(summary(await phone.hazards())).toBe(versions[1]);
      expect(phone.events.onDamage).not.toHaveBeenCalled();
    }
    expect(cutAt).toBeGreaterThan(10);
  }, 60_000);

  test('on a full disk keeps what it had, and ends once there is room', async () => {
    const server = await serverWith(CROWD);
    const phone = openPhone(server, await prepare(server));
    const before = summary(await phone.hazards());
    const used = () => [...phone.storage.rows.values()].join('').length;
    const capacity = used() + 500_000;
    phone.storage.beforeChange = (_key, text) => {
      if (text && used() + text.length > capacity) throw new Error('disk full');
    };

    await expect(phone.cache.sync()).rejects.toThrow('disk full');
    const usedAfterFailure = used();
    await expect(phone.cache.sync()).rejects.toThrow('disk full');
    expect(used()).toBe(usedAfterFailure);
    expect(summary(await phone.hazards())).toBe(before);

    phone.storage.beforeChange = () => {};
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });
});

describe('a corrupt row', () => {
  test.each([
    ['garbled', (rows, key) => rows.set(key, '{"half')],
    ['of the wrong shape', (rows, key) => rows.set(key, '[1]')],
    ['missing', (rows, key) => rows.delete(key)],
  ])(
    'that is %s leaves the other rows working, and is refetched',
    async (_, damage) => {
      const server = await serverWith(CROWD);
      const phone = await syncedPhone(server);
      damage(phone.storage.rows, blockKeys(phone.storage)[0]);

      expect((await phone.hazards()).length).toBeGreaterThan(1400);
      expect(phone.events.onDamage).toHaveBeenCalledTimes(1);
      await phone.cache.sync();
      await expectCurrent(phone, server);
    },
  );

  test('that a delta meets is refetched in the same sync', async () => {
    const server = await serverWith(CROWD);
    const phone = await syncedPhone(server);
    phone.storage.rows.set(blockKeys(phone.storage)[0], '');
    await edit(server, 10);
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });

  test.each([
    ['hazards:index', '{"format":1,"cel'],
    ['hazards:index', '{"format":1}'],
    ['hazards:index', '{"format":2}'],
    ['hazards:draft', '\u0000'],
  ])('such as %s = %j is replaced', async (key, text) => {
    const server = await serverWith(CROWD);
    const { storage } = await syncedPhone(server);
    const rows = storage.rows.size;
    storage.rows.set(key, text);
    await edit(server, 500);

    const phone = openPhone(server, storage);
    await phone.hazards();
    await phone.cache.sync();
    await expectCurrent(phone, server);
    expect(storage.rows.size).toBe(rows);
  });

  test('does not start download after download', async () => {
    const server = await serverWith(CROWD);
    const phone = await syncedPhone(server);
    for (let i = 0; i < 3; i++) {
      phone.storage.rows.set(blockKeys(phone.storage)[0], '');
      await phone.hazards();
      await phone.cache.sync();
    }
    expect(phone.replies.filter(reply => reply.reset)).toHaveLength(1);
  });
});

test('any series of deltas, broken off or overtaken anywhere, equals a fresh sync', async () => {
  const change = fc.record({
    target: fc.nat(),
    after: fc.option(anyHazard(SIDE_DEG)),
  });
  const step = fc.record({
    changes: fc.array(change, { minLength: 1 }),
    /** The phone then gets this many pages before its connection drops. */
    pages: fc.nat(3),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 3, 20, CROWD.length),
      fc.array(step, { maxLength: 6 }),
      async (size, steps) => {
        const server = await serverWith(CROWD.slice(0, size));
        const expected = new Map((await server.hazards()).map(h => [h.id, h]));
        const phone = openPhone(server);

        for (const { changes, pages } of steps) {
          const edits = new Map(
            changes.map(({ target, after }) => {
              const { id } = CROWD[target % Math.max(size, 10)];
              return [
                id,
                {
                  before: expected.get(id) ?? null,
                  after: after && { ...after, id },
                },
              ];
            }),
          );
          await server.change([...edits.values()]);
          const { version } = server.head;
          for (const [id, { after }] of edits) {
            if (after) expected.set(id, asStored({ ...after, version }));
            else expected.delete(id);
          }

          let left = pages;
          phone.beforeCall = async () => {
            if (left-- === 0) throw new ApiError('offline');
          };
          await phone.cache
            .sync()
            .catch(error => expect(error.code).toBe('offline'));
        }

        phone.beforeCall = async () => {};
        await phone.cache.sync();
        const fresh = await syncedPhone(server);
        const hazards = byId(await phone.hazards());
        expect(JSON.stringify(hazards)).toBe(
          JSON.stringify(byId(await fresh.hazards())),
        );
        expect(summary(hazards)).toBe(summary(expected.values()));
        expect(phone.cache.version).toBe(server.head.version);

        const tolls = hazardsOf(
          await readEntries(server.readPage, server.head.tolls),
        );
        expect(summary(tolls)).toBe(
          summary(hazards.filter(h => h.kind === 'toll')),
        );
        expect(new Set(server.pages.keys())).toEqual(pageIdsOf(server.head));
      },
    ),
  );
}, 60_000);
