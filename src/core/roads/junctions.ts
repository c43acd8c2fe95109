import type { Arc } from './graph';
import { angleBetween } from './line';
import { endOf, type Leg } from './path';
import { ROAD_CLASSES } from './road';
import { rankOf } from './straightOn';

const TERTIARY = ROAD_CLASSES.indexOf('tertiary');
/** The two halves of a road part at less than this where a median begins. */
const MEDIAN_DEG = 50;

const isOneWay = (arc: Arc): boolean =>
  !arc.hasTraffic || !arc.reverse.hasTraffic;

/** Both arcs leave one node: traffic goes out by one and comes back by the other. */
const halvesOfOneRoad = (a: Arc, b: Arc): boolean =>
  isOneWay(a) &&
  isOneWay(b) &&
  a.hasTraffic !== b.hasTraffic &&
  a.road.name === b.road.name &&
  angleBetween(a.startDeg, b.startDeg) < MEDIAN_DEG;

/**
 * Whether a tertiary or larger road meets this one, on the level, between two
 * of its arcs. A ramp does not count, nor the start or end of a median.
 */
export function isMainJunction(from: Arc, to: Arc | undefined): boolean {
  if (from.road.expressway && to?.road.expressway) return false;
  return from.exits.some(
    arm =>
      arm !== to &&
      !arm.road.link &&
      rankOf(arm.road) <= TERTIARY &&
      !halvesOfOneRoad(arm, from.reverse) &&
      !(to && halvesOfOneRoad(arm, to)),
  );
}

export function nextJunctionM(path: readonly Leg[]): number | null {
  const leg = path.find(
    ({ arc }, i) =>
      arc.exits.length > 1 && isMainJunction(arc, path[i + 1]?.arc),
  );
  return leg ? Math.max(0, endOf(leg)) : null;
}
