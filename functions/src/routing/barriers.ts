import { bearingDeg, type LatLon } from '../../../src/core/geo/point';
import { binds } from '../../../src/core/hazards/binds';
import { makeHazard, type Hazard } from '../../../src/core/hazards/hazard';
import { Line } from '../../../src/core/roads/line';
import { UNITS_PER_DEGREE, type Barrier } from './files';
import type { Trip } from './trip';
import type { Leg } from './valhalla';

/** A route that starts or ends in mid-segment does so at a rounded point. */
const ON_SEGMENT_M = 0.2;

interface Segment {
  from: LatLon;
  to: LatLon;
  signs: readonly Hazard[];
}

/** A piece of a route that the vehicle may not drive when it gets there. */
export interface Breach extends LatLon {
  heading: number;
  /** The stops that lie on this piece. */
  stops: number[];
}

/** Unique across Vietnam's latitudes, and a safe integer there. */
const keyOf = ({ lat, lon }: LatLon): number =>
  Math.round(lat * UNITS_PER_DEGREE) * 2 ** 26 +
  Math.round(lon * UNITS_PER_DEGREE);

const holds = ({ from, to }: Segment, point: LatLon): boolean =>
  (Line.through([from, to]).nearest(point, null)?.offsetM ?? Infinity) <=
  ON_SEGMENT_M;

/**
 * Checks routes against the rules of their roads. Valhalla skips a route's first and last road and
 * a motorcycle's size, guesses the time for the second half, and cannot tell thirteen categories apart.
 */
export class Barriers {
  private readonly byEnd = new Map<number, Segment[]>();

  constructor(barriers: readonly Barrier[]) {
    for (const { points, closures } of barriers) {
      const signs = closures.map(closure =>
        makeHazard({ id: '', kind: 'sign', ...points[0]!, ...closure }),
      );
      for (let i = 1; i < points.length; i++) {
        const segment = { from: points[i - 1]!, to: points[i]!, signs };
        for (const key of [keyOf(segment.from), keyOf(segment.to)]) {
          this.byEnd.set(key, [...(this.byEnd.get(key) ?? []), segment]);
        }
      }
    }
  }

  breaches(legs: readonly Leg[], { vehicle, departMs }: Trip): Breach[] {
    const breaches: Breach[] = [];
    let timeMs = departMs;
    legs.forEach(({ points, maneuvers }, leg) => {
      for (const {
        begin_shape_index: begin,
        end_shape_index: end,
        time,
      } of maneuvers) {
        let line: Line | undefined;
        for (let i = begin; i < end; i++) {
          const segment = this.segmentOf(points, i);
          if (!segment) continue;
          line ??= Line.through(points.slice(begin, end + 1));
          const thereMs =
            timeMs + (1000 * time * line.alongM[i - begin]!) / line.lengthM;
          if (!segment.signs.some(sign => binds(sign, vehicle, thereMs)))
            continue;
          const [a, b] = [points[i]!, points[i + 1]!];
          breaches.push({
            lat: (a.lat + b.lat) / 2,
            lon: (a.lon + b.lon) / 2,
            heading: Math.round(bearingDeg(segment.from, segment.to)),
            stops: [
              ...(i === 0 ? [leg] : []),
              ...(i === points.length - 2 ? [leg + 1] : []),
            ],
          });
        }
        timeMs += 1000 * time;
      }
    });
    return breaches;
  }

  private segmentOf(points: readonly LatLon[], i: number): Segment | undefined {
    const [a, b] = [points[i]!, points[i + 1]!];
    const [start, end] = [keyOf(a), keyOf(b)];
    if (start === end) return undefined;
    const [first, last] = [i === 0, i === points.length - 2];
    return (
      this.byEnd.get(end) ?? (last ? this.byEnd.get(start) : undefined)
    )?.find(
      segment =>
        keyOf(segment.from) !== end &&
        keyOf(segment.to) !== start &&
        (first ? holds(segment, a) : keyOf(segment.from) === start) &&
        (last ? holds(segment, b) : keyOf(segment.to) === end),
    );
  }
}
