import { MemoryStorage } from '../roadData/standIns';

const PLACES_OPTIONS = { name: 'places', version: 1 };
const PLACES_ROW = JSON.stringify({ state: { home: 'Lê Lợi' }, version: 1 });

/** Loads a fresh copy of the module over a storage that holds one `places` row. */
async function loadStoredModule() {
  jest.resetModules();
  const storage = new MemoryStorage(new Map([['places', PLACES_ROW]]));
  require('../../../src/shared/services').provideServices({ storage });
  const stored = require('../../../src/store/stored');
  await stored.loadStored();
  return { storage, stored };
}

test('a store created after launch hydrates from its row', async () => {
  const { stored } = await loadStoredModule();

  const store = stored.createStored(PLACES_OPTIONS, { home: null });

  expect(store.getState()).toEqual({ home: 'Lê Lợi' });
});

test('resetStored removes the row of a store that was never created', async () => {
  const { storage, stored } = await loadStoredModule();

  stored.resetStored();

  expect(await storage.keys()).toEqual([]);
});

test('a store created after resetStored has its initial state', async () => {
  const { stored } = await loadStoredModule();

  stored.resetStored();
  const store = stored.createStored(PLACES_OPTIONS, { home: null });

  expect(store.getState()).toEqual({ home: null });
});
