import { accessSync } from 'node:fs';
import Database from 'libsql';
import { dataPaths, readManifest } from './folder';

interface StoredRoadCell {
  /** Changes when, and only when, the text does. */
  hash: string;
  /** For `decodeRoadCell`. */
  text: string;
}

export interface RoadCells {
  get(cell: number): StoredRoadCell | undefined;
  ids(): number[];
  close(): void;
}

export function openRoadCells(dir: string): RoadCells {
  readManifest(dir);
  const file = dataPaths(dir).roads;
  // SQLite would create a missing file.
  accessSync(file);
  const db = new Database(file);
  const one = db.prepare('SELECT hash, text FROM cells WHERE id = ?');
  return {
    get(cell) {
      const row = one.get(cell) as StoredRoadCell | undefined;
      return row && { hash: row.hash, text: row.text };
    },
    ids: () =>
      db.prepare('SELECT id FROM cells ORDER BY id').pluck().all() as number[],
    close: () => db.close(),
  };
}
