import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the size of the file at `path`, or the total size of all files below it. */
export function getSizeBytes(path: string): number {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.size;
  return readdirSync(path).reduce(
    (sum, name) => sum + getSizeBytes(join(path, name)),
    0,
  );
}
