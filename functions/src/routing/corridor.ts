import Flatbush from 'flatbush';
import type { LatLon } from '../../../src/core/geo/point';
import type { Foot, Line } from '../../../src/core/roads/line';

export type Pass<T> = Foot & { point: T };

/** A line is searched in pieces this long, as the box round a whole route holds most of the country. */
const PIECE_M = 1000;

/** Indexes points, and gives a function that lists each time a line comes near one, in driving order. */
export function indexCorridor<T extends LatLon>(
  points: readonly T[],
): (line: Line, withinM: number) => Pass<T>[] {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();

  return (line, withinM) => {
    const passes: Pass<T>[] = [];
    const latest = new Map<T, Pass<T>>();
    for (let fromM = 0; fromM < line.lengthM; fromM += PIECE_M) {
      const toM = fromM + PIECE_M;
      const { west, south, east, north } = line.bounds(fromM, toM, withinM);
      for (const at of index.search(west, south, east, north)) {
        const point = points[at]!;
        const foot = line.nearest(point, null, fromM, toM);
        if (!foot || foot.offsetM > withinM) continue;
        const last = latest.get(point);
        if (!last || foot.alongM - last.alongM > 2 * withinM) {
          const pass = { ...foot, point };
          latest.set(point, pass);
          passes.push(pass);
        } else if (foot.offsetM < last.offsetM) {
          Object.assign(last, foot);
        }
      }
    }
    return passes.sort((a, b) => a.alongM - b.alongM);
  };
}
