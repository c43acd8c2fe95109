import * as idb from 'idb-keyval';
import type { Secrets, Storage } from '../../../src/shared/services/device';
import { takingRealTime } from '../../simulator/pace';

// IndexedDB, because a real city's road cells outgrow localStorage.
const rows = idb.createStore('preview.storage', 'rows');
const keychain = idb.createStore('preview.keychain', 'items');

export const storage: Storage = {
  read: async keys =>
    (await takingRealTime(idb.getMany<string>([...keys], rows))).map(
      row => row ?? null,
    ),
  write: entries => takingRealTime(idb.setMany(Object.entries(entries), rows)),
  remove: keys => takingRealTime(idb.delMany([...keys], rows)),
  keys: () => takingRealTime(idb.keys<string>(rows)),
};

export const secrets: Secrets = {
  getItem: async key => (await idb.get<string>(key, keychain)) ?? null,
  setItem: (key, value) => idb.set(key, value, keychain),
  removeItem: key => idb.del(key, keychain),
  clear: () => idb.clear(keychain),
};

export async function reinstall(): Promise<void> {
  await Promise.all([idb.clear(rows), secrets.clear()]);
  localStorage.clear();
  location.reload();
}
