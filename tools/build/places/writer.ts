import Database from 'libsql';
import { curvePosition, TIERS } from '../../../functions/src/places/layout';
import { STOP_KINDS } from '../../../src/core/api/geo';
import { startProgress } from '../../cli/progress';
import { getLabel, getSearchTerms, type Entry } from './entry';

/** One call into SQLite costs more than several rows do, so rows travel as JSON arrays. */
const BATCH_ROWS = 2000;

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA temp_store = FILE;
  CREATE TABLE places (id INTEGER PRIMARY KEY, lat, lon, kind, name, address, reachKm, road, names, aliases, street);
  CREATE TEMP TABLE unsorted (position, entry);
  BEGIN;`;

// No Vietnamese syllable has more than seven letters, so every unfinished one has its own list of places.
const FTS5 = `fts5(
  tokens, content = '', detail = none, columnsize = 0, prefix = '1 2 3 4 5 6',
  tokenize = "ascii tokenchars '/_#'"
)`;

const FINISH = `
  CREATE TABLE stops AS
    SELECT kind, name, address, lat, lon FROM places WHERE kind IN ('${STOP_KINDS.join("', '")}');
  COMMIT;`;

/** Writes places.sqlite. Entries are sorted on disk, so that their number is not bound by memory. */
export class PlaceWriter {
  private readonly db;
  private readonly unsorted;
  private count = 0;

  constructor(file: string) {
    this.db = new Database(file);
    this.db.exec(SCHEMA);
    this.unsorted = this.inserter('unsorted', 2);
  }

  add(entry: Entry): void {
    this.unsorted.add([curvePosition(entry), entry]);
    this.count++;
  }

  /** Returns the number of places. */
  finish(areasOf: (entry: Entry) => string[]): number {
    this.unsorted.flush();
    const places = this.inserter('places', 11);
    const tiers = Object.entries(TIERS).map(([table, minReachKm]) => {
      this.db.exec(`CREATE VIRTUAL TABLE ${table} USING ${FTS5}`);
      return {
        table,
        minReachKm,
        ...this.inserter(`${table} (rowid, tokens)`, 2),
      };
    });
    const sorted = this.db.prepare(
      'SELECT position, entry FROM unsorted ORDER BY position',
    );
    const progress = startProgress('Indexing places', this.count);
    let id = 0;
    let done = 0;
    for (const row of sorted.raw().iterate()) {
      const [position, json] = row as [number, string];
      const entry = JSON.parse(json) as Entry;
      const { lat, lon, kind, reachKm, road } = entry;
      const { name, address } = getLabel(entry, areasOf(entry));
      const { names, aliases, street, tokens } = getSearchTerms(entry);
      id = Math.max(id + 1, position);
      places.add([
        id,
        lat,
        lon,
        kind,
        name,
        address,
        reachKm,
        road,
        names,
        aliases,
        street,
      ]);
      for (const tier of tiers) {
        if (reachKm >= tier.minReachKm) tier.add([id, tokens]);
      }
      if (++done % BATCH_ROWS === 0) progress.update(done);
    }
    places.flush();
    for (const { table, flush } of tiers) {
      flush();
      this.db.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
    }
    this.db.exec(FINISH);
    this.db.close();
    progress.stop();
    return this.count;
  }

  private inserter(table: string, columns: number) {
    const values = Array.from({ length: columns }, (_, i) => `value ->> ${i}`);
    const insert = this.db.prepare(
      `INSERT INTO ${table} SELECT ${values} FROM json_each(?)`,
    );
    const rows: unknown[] = [];
    const flush = () => insert.run([JSON.stringify(rows.splice(0))]);
    return {
      flush,
      add(row: unknown[]): void {
        if (rows.push(row) === BATCH_ROWS) flush();
      },
    };
  }
}
