import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../shared/services/device';

/** SQLite before Android 12 takes 999 values in a query. */
const KEYS_PER_QUERY = 900;

/** Only a named database writes a batch atomically on iOS. */
const database = createAsyncStorage('vunglai');

const inBatches = <T>(
  keys: readonly string[],
  query: (batch: string[]) => Promise<T>,
) =>
  Promise.all(
    Array.from({ length: Math.ceil(keys.length / KEYS_PER_QUERY) }, (_, n) =>
      query(keys.slice(n * KEYS_PER_QUERY, (n + 1) * KEYS_PER_QUERY)),
    ),
  );

export const storage: Storage = {
  async read(keys) {
    const batches = await inBatches(keys, async batch => {
      const rows = await database.getMany(batch);
      return batch.map(key => rows[key] ?? null);
    });
    return batches.flat();
  },
  write: database.setMany,
  async remove(keys) {
    await inBatches(keys, database.removeMany);
  },
  keys: database.getAllKeys,
};
