import fc from 'fast-check';
import { hazardsOf, readEntries } from '../../../functions/src/hazards/pages';
import { pageIdsOf } from '../../../functions/src/hazards/revise';
import { ApiError } from '../../../src/core/api/errors';
import { asStored } from '../../../src/core/hazards/codec';
import { anyHazard } from './arbitraries';
import {
  createPhone,
  createServer,
  createSyncedPhone,
  HAZARDS,
  sortById,
  summarizeHazards,
} from './syncFixtures';

const SIDE_DEG = 0.14;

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
      fc.constantFrom(0, 3, 20, HAZARDS.length),
      fc.array(step, { maxLength: 6 }),
      async (size, steps) => {
        const server = await createServer(HAZARDS.slice(0, size));
        const expected = new Map((await server.hazards()).map(h => [h.id, h]));
        const phone = createPhone(server);

        for (const { changes, pages } of steps) {
          const edits = new Map(
            changes.map(({ target, after }) => {
              const { id } = HAZARDS[target % Math.max(size, 10)];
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
        const fresh = await createSyncedPhone(server);
        const hazards = sortById(await phone.hazards());
        expect(JSON.stringify(hazards)).toBe(
          JSON.stringify(sortById(await fresh.hazards())),
        );
        expect(summarizeHazards(hazards)).toBe(
          summarizeHazards(expected.values()),
        );
        expect(phone.cache.version).toBe(server.head.version);

        const tolls = hazardsOf(
          await readEntries(server.readPage, server.head.tolls),
        );
        expect(summarizeHazards(tolls)).toBe(
          summarizeHazards(hazards.filter(h => h.kind === 'toll')),
        );
        expect(new Set(server.pages.keys())).toEqual(pageIdsOf(server.head));
      },
    ),
  );
}, 60_000);
