import Database from 'libsql';
import type { Place } from '../../../src/core/api/common';
import type { StopKind } from '../../../src/core/api/geo';
import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { coveredM, rangesAround, type PlaceRow } from './layout';

/** Rings of about 1, 4, 18, 70 and 290 km. */
const RING_LEVELS = [8, 10, 12, 14, 16];
/** Up to this many matches, sorting them all is quicker than trying rings. */
const FEW_MATCHES = 400;

const MATCHES = 'SELECT rowid FROM words WHERE words MATCH ?1';
// FTS5 skips to a row id only when it is an integer, and libsql binds every number as a real.
const IN_RING = [5, 7, 9, 11]
  .map(
    at =>
      `${MATCHES} AND rowid BETWEEN CAST(?${at} AS INTEGER) AND CAST(?${at + 1} AS INTEGER)`,
  )
  .join(' UNION ALL ');

const nearestOf = (matches: string) => `
  SELECT * FROM places WHERE id IN (${matches})
  ORDER BY (lat - ?2) * (lat - ?2) + (lon - ?3) * (lon - ?3) LIMIT ?4`;

export type PlaceIndex = ReturnType<typeof openPlaceIndex>;

export function openPlaceIndex(file: string) {
  const db = new Database(file);
  const hasMany = db.prepare(`${MATCHES} LIMIT 1 OFFSET ${FEW_MATCHES}`);
  const inRing = db.prepare(nearestOf(IN_RING));
  const anywhere = db.prepare(nearestOf(MATCHES));

  return {
    /** The nearest places that match an FTS5 expression. */
    nearest(match: string, near: LatLon, count: number): PlaceRow[] {
      const query = [match, near.lat, near.lon, count];
      for (const level of hasMany.all([match]).length > 0 ? RING_LEVELS : []) {
        const rows = inRing.all([
          ...query,
          ...rangesAround(near, level),
        ]) as PlaceRow[];
        const last = rows[count - 1];
        if (last && distanceM(near, last) <= coveredM(level)) return rows;
      }
      return anywhere.all(query) as PlaceRow[];
    },

    stops: () =>
      db.prepare('SELECT * FROM stops').all() as (Place & { kind: StopKind })[],
  };
}
