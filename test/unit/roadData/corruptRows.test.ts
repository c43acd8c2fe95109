import {
  createPhone,
  createServer,
  createSyncedPhone,
  editHazards,
  expectCurrent,
  HAZARDS,
  listBlockKeys,
} from './syncFixtures';

describe('a corrupt row', () => {
  test.each([
    ['garbled', (rows, key) => rows.set(key, '{"half')],
    ['of the wrong shape', (rows, key) => rows.set(key, '[1]')],
    ['missing', (rows, key) => rows.delete(key)],
  ])(
    'that is %s leaves the other rows working, and is refetched',
    async (_, damage) => {
      const server = await createServer(HAZARDS);
      const phone = await createSyncedPhone(server);
      damage(phone.storage.rows, listBlockKeys(phone.storage)[0]);

      expect((await phone.hazards()).length).toBeGreaterThan(1400);
      expect(phone.events.onDamage).toHaveBeenCalledTimes(1);
      await phone.cache.sync();
      await expectCurrent(phone, server);
    },
  );

  test('that a delta meets is refetched in the same sync', async () => {
    const server = await createServer(HAZARDS);
    const phone = await createSyncedPhone(server);
    phone.storage.rows.set(listBlockKeys(phone.storage)[0], '');
    await editHazards(server, 10);
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });

  test.each([
    ['hazards:index', '{"format":1,"cel'],
    ['hazards:index', '{"format":1}'],
    ['hazards:index', '{"format":2}'],
    ['hazards:draft', '\u0000'],
  ])('such as %s = %j is replaced', async (key, text) => {
    const server = await createServer(HAZARDS);
    const { storage } = await createSyncedPhone(server);
    const rows = storage.rows.size;
    storage.rows.set(key, text);
    await editHazards(server, 500);

    const phone = createPhone(server, storage);
    await phone.hazards();
    await phone.cache.sync();
    await expectCurrent(phone, server);
    expect(storage.rows.size).toBe(rows);
  });

  test('does not start download after download', async () => {
    const server = await createServer(HAZARDS);
    const phone = await createSyncedPhone(server);
    for (let i = 0; i < 3; i++) {
      phone.storage.rows.set(listBlockKeys(phone.storage)[0], '');
      await phone.hazards();
      await phone.cache.sync();
    }
    expect(phone.replies.filter(reply => reply.reset)).toHaveLength(1);
  });
});
