import Flatbush from 'flatbush';
import {
  bearingDeg,
  boundsAround,
  distanceM,
  turnDeg,
  type LatLon,
} from '../../../src/core/geo/point';
import { angleBetween, SAME_WAY_DEG } from '../../../src/core/roads/line';
import type { Place } from './osmHazard';

/** Indexes points, and gives a function that finds those within a distance, nearest first. */
export function indexPoints<T extends LatLon>(
  points: readonly T[],
): (centre: LatLon, radiusM: number) => T[] {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return (centre, radiusM) => {
    const { west, south, east, north } = boundsAround(centre, radiusM);
    return index
      .search(west, south, east, north)
      .map(at => ({ at, metres: distanceM(centre, points[at]!) }))
      .filter(({ metres }) => metres <= radiusM)
      .sort((a, b) => a.metres - b.metres || a.at - b.at)
      .map(({ at }) => points[at]!);
  };
}

/** A place with no bearing faces every way. */
export const faceSameWay = (a: Place, b: Place): boolean =>
  a.bearingDeg === null ||
  b.bearingDeg === null ||
  angleBetween(a.bearingDeg, b.bearingDeg) <= SAME_WAY_DEG;

/** How far a point lies to the right of the line of traffic through a place. */
export function sidewaysM(place: Place, point: LatLon): number {
  if (place.bearingDeg === null) return distanceM(place, point);
  const angle = turnDeg(place.bearingDeg, bearingDeg(place, point));
  return distanceM(place, point) * Math.sin((angle * Math.PI) / 180);
}
