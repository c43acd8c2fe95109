import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../shared/services/device';

/** SQLite before Android 12 takes 999 values in a query, and a write reads its keys back. */
const KEYS_PER_QUERY = 900;

/** The default export is the library's old store, where a batch is not atomic on iOS. */
const database = createAsyncStorage('vunglai');

async function inBatches<Item, Answer>(
  items: readonly Item[],
  query: (batch: Item[]) => Promise<Answer>,
): Promise<Answer[]> {
  const answers = [];
  for (let start = 0; start < items.length; start += KEYS_PER_QUERY) {
    answers.push(await query(items.slice(start, start + KEYS_PER_QUERY)));
  }
  return answers;
}

export const storage: Storage = {
  async read(keys) {
    const batches = await inBatches(keys, async batch => {
      const rows = await database.getMany(batch);
      return batch.map(key => rows[key] ?? null);
    });
    return batches.flat();
  },
  async write(rows) {
    await inBatches(Object.entries(rows), batch =>
      database.setMany(Object.fromEntries(batch)),
    );
  },
  async remove(keys) {
    await inBatches(keys, database.removeMany);
  },
  keys: database.getAllKeys,
};
