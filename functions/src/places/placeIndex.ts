import Database from 'libsql';
import type { Place } from '../../../src/core/api/common';
import type { StopKind } from '../../../src/core/api/geo';
import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { coveredM, rangesAround, type PlaceRow, type Tier } from './layout';

/** Rings of about 1, 4, 18, 70 and 290 km. */
const RING_LEVELS = [8, 10, 12, 14, 16];
/** Up to this many matches, sorting them all is quicker than trying rings. */
const FEW_MATCHES = 400;
/** A square has more only when every match is far away, where it matters little which is nearest. */
const MAX_SORTED_ROWS = 5000;

/** Gives a function that finds the nearest places that match an FTS5 expression. */
function createNearestQuery(db: Database.Database, tier: Tier) {
  const matches = `SELECT rowid FROM ${tier} WHERE ${tier} MATCH ?4`;
  const prepareNearest = (ids: string) =>
    db.prepare(`
      SELECT * FROM places WHERE id IN (${ids})
      ORDER BY (lat - ?1) * (lat - ?1) + (lon - ?2) * (lon - ?2) LIMIT ?3`);
  // FTS5 skips to a row id only when it is an integer, and libsql binds every number as a real.
  const buildSquareSql = (at: number) => `
    SELECT * FROM (${matches}
      AND rowid BETWEEN CAST(?${at} AS INTEGER) AND CAST(?${at + 1} AS INTEGER) LIMIT ${MAX_SORTED_ROWS})`;

  const firstMatchesQuery = db.prepare(`
    SELECT count(*) AS found, json_group_array(rowid) AS ids
    FROM (SELECT rowid FROM ${tier} WHERE ${tier} MATCH ? LIMIT ${FEW_MATCHES})`);
  const among = prepareNearest('SELECT value FROM json_each(?4)');
  const inRing = prepareNearest(
    [5, 7, 9, 11].map(buildSquareSql).join(' UNION ALL '),
  );
  const anywhere = prepareNearest(`${matches} LIMIT ${MAX_SORTED_ROWS}`);

  return (match: string, near: LatLon, count: number): PlaceRow[] => {
    const sorting = [near.lat, near.lon, count];
    const { found, ids } = firstMatchesQuery.get([match]) as {
      found: number;
      ids: string;
    };
    if (found < FEW_MATCHES) return among.all([...sorting, ids]) as PlaceRow[];
    for (const level of RING_LEVELS) {
      const rows = inRing.all([
        ...sorting,
        match,
        ...rangesAround(near, level),
      ]) as PlaceRow[];
      const last = rows[count - 1];
      if (last && distanceM(near, last) <= coveredM(level)) return rows;
    }
    return anywhere.all([...sorting, match]) as PlaceRow[];
  };
}

export type PlaceIndex = ReturnType<typeof openPlaceIndex>;

export function openPlaceIndex(file: string) {
  const db = new Database(file);
  return {
    nearest: createNearestQuery(db, 'words'),
    nearestLandmarks: createNearestQuery(db, 'landmark_words'),
    nearestFarKnown: createNearestQuery(db, 'far_known_words'),
    stops: () =>
      db.prepare('SELECT * FROM stops').all() as (Place & { kind: StopKind })[],
  };
}
