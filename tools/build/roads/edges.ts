import simplify from 'simplify-js';
import { rulerAt } from '../../../src/core/geo/point';
import type { Road, RoadEdge } from '../../../src/core/roads/road';
import type { Network, Way } from './network';
import type { StreetGrid } from './streetGrid';

/** With a cell's own rounding, a line stays within 1 m. The engine tells parallel roads apart by 3. */
const SIMPLIFY_M = 0.6;
/** An edge is stored in every cell that it touches, so a long pass is cut into several. */
const MOST_SEGMENTS = 100;

/** The first and last vertex of an edge. */
export type Stretch = [from: number, to: number];

/** Cuts a way at each junction and at the edge of a city, into edges that their end nodes tell apart. */
export function cutWay(
  network: Network,
  way: Way,
  inStreetGrid: StreetGrid,
): Stretch[] {
  const stretches: Stretch[] = [];
  const taken = new Set<string>();

  function add(from: number, to: number): void {
    const a = network.nodeIdAt(from);
    const b = network.nodeIdAt(to);
    const ends = a < b ? `${a} ${b}` : `${b} ${a}`;
    if (a !== b && !taken.has(ends)) {
      taken.add(ends);
      stretches.push([from, to]);
    } else if (to - from > 1) {
      const middle = (from + to) >>> 1;
      add(from, middle);
      add(middle, to);
    }
  }

  const inCity = (vertex: number) => inStreetGrid(network.pointAt(vertex));
  let from = way.first;
  let before = inCity(from);
  let here = inCity(from + 1);
  for (let at = from + 1; at < way.last; at++) {
    const after = inCity(at + 1);
    const atCityEdge = here && before !== after;
    if (network.isShared(at) || atCityEdge || at - from === MOST_SEGMENTS) {
      add(from, at);
      from = at;
    }
    before = here;
    here = after;
  }
  add(from, way.last);
  return stretches;
}

function lineOf(network: Network, [from, to]: Stretch): number[] {
  const ruler = rulerAt(network.pointAt(from).lat);
  const metresEast = ruler.distance([0, 0], [1, 0]);
  const metresNorth = ruler.distance([0, 0], [0, 1]);
  const points = network.pointsBetween(from, to).map(({ lat, lon }) => ({
    x: lon * metresEast,
    y: lat * metresNorth,
    lat,
    lon,
  }));
  const coords: number[] = [];
  for (const point of simplify(points, SIMPLIFY_M, true) as typeof points) {
    coords.push(point.lat, point.lon);
  }
  return coords;
}

/** Neighbouring edges of a way share one `Road`, which lets a cell store them as a chain. */
export function edgesOf(
  network: Network,
  stretches: readonly Stretch[],
  inStreetGrid: StreetGrid,
): RoadEdge[] {
  let last: { way: Way; road: Road } | undefined;
  return stretches.map(stretch => {
    const way = network.wayAt(stretch[0]);
    const mapped = way.rules.road;
    const inCity =
      !mapped.expressway &&
      stretch.every(vertex => inStreetGrid(network.pointAt(vertex)));
    const zone = mapped.zone ?? (inCity ? 'street_grid' : null);
    if (last?.way !== way || last.road.zone !== zone) {
      last = { way, road: { ...mapped, name: way.name, zone } };
    }
    return {
      wayId: way.id,
      fromNode: network.nodeIdAt(stretch[0]),
      toNode: network.nodeIdAt(stretch[1]),
      road: last.road,
      coords: lineOf(network, stretch),
    };
  });
}
