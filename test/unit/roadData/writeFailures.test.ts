import { MemoryStorage } from './standIns';
import {
  createPhone,
  createServer,
  createSyncedPhone,
  editHazards,
  expectCurrent,
  HAZARDS,
  summarizeHazards,
} from './syncFixtures';

describe.each([
  ['a first sync', async () => new MemoryStorage()],
  [
    'a delta of several pages',
    async server => {
      const { storage } = await createSyncedPhone(server);
      await editHazards(server, 1);
      return storage;
    },
  ],
])('%s', (_, prepare) => {
  test('that is cut off at any write leaves one whole version, and the next launch ends it', async () => {
    const server = await createServer(HAZARDS);
    const start = await prepare(server);
    const versions = [
      summarizeHazards(await createPhone(server, start).hazards()),
      summarizeHazards(await server.hazards()),
    ];

    let cutAt = 0;
    for (let finished = false; !finished; cutAt++) {
      const failingStorage = new MemoryStorage(new Map(start.rows));
      let writes = 0;
      failingStorage.beforeChange = () => {
        if (writes++ >= cutAt) throw new Error('power lost');
      };
      finished = await createPhone(server, failingStorage)
        .cache.sync()
        .then(
          () => true,
          () => false,
        );

      const phone = createPhone(server, new MemoryStorage(failingStorage.rows));
      expect(versions).toContain(summarizeHazards(await phone.hazards()));
      await phone.cache.sync();
      expect(summarizeHazards(await phone.hazards())).toBe(versions[1]);
      expect(phone.events.onDamage).not.toHaveBeenCalled();
    }
    expect(cutAt).toBeGreaterThan(10);
  }, 60_000);

  test('on a full disk keeps what it had, and ends once there is room', async () => {
    const server = await createServer(HAZARDS);
    const phone = createPhone(server, await prepare(server));
    const before = summarizeHazards(await phone.hazards());
    const used = () => [...phone.storage.rows.values()].join('').length;
    const capacity = used() + 500_000;
    phone.storage.beforeChange = (_key, text) => {
      if (text && used() + text.length > capacity) throw new Error('disk full');
    };

    await expect(phone.cache.sync()).rejects.toThrow('disk full');
    const usedAfterFailure = used();
    await expect(phone.cache.sync()).rejects.toThrow('disk full');
    expect(used()).toBe(usedAfterFailure);
    expect(summarizeHazards(await phone.hazards())).toBe(before);

    phone.storage.beforeChange = () => {};
    await phone.cache.sync();
    await expectCurrent(phone, server);
  });
});
