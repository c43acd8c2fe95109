import type { Storage } from '../../shared/services/device';
import { createPause } from './pause';

const KEYS_PER_STEP = 500;

/** Null for a row that is missing, unreadable or in another format: all can be fetched again. */
export async function readIndex<Row extends { format: number; cells: object }>(
  storage: Storage,
  key: string,
  format: number,
): Promise<Row | null> {
  try {
    const [text] = await storage.read([key]);
    const row: Row | null = JSON.parse(text ?? 'null');
    return row?.format === format && row.cells ? row : null;
  } catch {
    return null;
  }
}

export async function removeOthers(
  storage: Storage,
  prefix: string,
  inUse: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.keys();
  const isOther = (key: string) => key.startsWith(prefix) && !inUse(key);
  const pause = createPause();
  for (let start = 0; start < keys.length; start += KEYS_PER_STEP) {
    const others = keys.slice(start, start + KEYS_PER_STEP).filter(isOther);
    await (others.length > 0 ? storage.remove(others) : pause());
  }
}
