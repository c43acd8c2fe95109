import { ApiError } from '../../../src/core/api/errors';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { asStored } from '../../../src/core/hazards/codec';
import {
  createPhone,
  createServer,
  createSyncedPhone,
  editHazards,
  expectCurrent,
  HAZARDS,
  listBlockKeys,
  sortById,
} from './syncFixtures';

describe('a sync', () => {
  test('fetches the country in pages, and shows nothing until it has them all', async () => {
    const server = await createServer(HAZARDS);
    const phone = createPhone(server);
    phone.beforeCall = async () => expect(await phone.hazards()).toEqual([]);
    await phone.cache.sync();

    expect(phone.replies.length).toBeGreaterThan(2);
    expect(sortById(await phone.hazards())).toEqual(
      sortById(HAZARDS).map(h => ({
        ...asStored(h),
        version: 1,
        updatedAt: expect.any(Number),
      })),
    );
    expect(phone.events.onProgress).toHaveBeenLastCalledWith(1);
    expect(phone.events.onChange.mock.calls).toEqual([['all']]);
  });

  test('writes nothing when nothing has changed', async () => {
    const server = await createServer(HAZARDS);
    const phone = createPhone(
      server,
      (await createSyncedPhone(server)).storage,
    );
    phone.storage.beforeChange = jest.fn();
    await phone.cache.sync();

    expect(phone.replies).toMatchObject([{ patches: [], cursor: null }]);
    expect(phone.storage.beforeChange).not.toHaveBeenCalled();
    expect(phone.events.onChange).not.toHaveBeenCalled();
  });

  test('fetches and announces only the cells that changed, and keeps no old row', async () => {
    const server = await createServer(HAZARDS);
    const phone = await createSyncedPhone(server);
    const rows = listBlockKeys(phone.storage).length;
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
    const server = await createServer(HAZARDS);
    const first = createPhone(server);
    first.beforeCall = async () => {
      if (first.replies.length === 2) throw new ApiError('timeout');
    };
    await expect(first.cache.sync()).rejects.toThrow('timeout');

    const second = createPhone(server, first.storage);
    await second.cache.sync();
    expect(second.replies).toHaveLength(server.head.hazards.length - 2);
    await expectCurrent(second, server);
  });

  test('ends at the newest version, without starting again, if publishes land between its pages', async () => {
    const server = await createServer(HAZARDS);
    const phone = createPhone(server);
    phone.beforeCall = async () => {
      if (phone.replies.length < 4) await editHazards(server, 7);
    };
    await phone.cache.sync();

    expect(phone.replies.filter(reply => reply.reset)).toHaveLength(1);
    await expectCurrent(phone, server);
  });
});

describe('a phone starts afresh', () => {
  test('when it is further behind than the log reaches', async () => {
    const server = await createServer(HAZARDS);
    const phone = await createSyncedPhone(server);
    for (let i = 0; i < 3; i++) await editHazards(server, 1);
    await phone.cache.sync();

    expect(phone.replies[0].reset).toBe(true);
    await expectCurrent(phone, server);
  });

  test('when it is ahead of a database restored from a backup', async () => {
    const server = await createServer(HAZARDS);
    const backup = { head: server.head, pages: new Map(server.pages) };
    await editHazards(server, 50);
    const phone = await createSyncedPhone(server);
    Object.assign(server, backup);
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });

  test('when another database has the same version number', async () => {
    const { storage } = await createSyncedPhone(await createServer(HAZARDS));
    const other = await createServer(HAZARDS.slice(0, 3));
    const phone = createPhone(other, storage);
    await phone.cache.sync();
    await expectCurrent(phone, other);
  });
});
