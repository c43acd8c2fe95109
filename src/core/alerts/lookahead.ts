import { travel } from '../geo/point';
import type { Line } from '../roads/line';
import { driveOn, pathsFrom, type Leg, type Place } from '../roads/path';
import type { Situation } from './locator';
import type { Surroundings } from './surroundings';

/** The road this near is always read at once. */
const AT_ONCE_M = 150;
/** The last fix before a tunnel comes within this distance of its portal. */
const PORTAL_M = 40;
const MIN_TUNNEL_BELIEF = 0.02;

/**
 * The roads ahead, likeliest first: those under the route, or else those straight on.
 * The latter stop short after `newJunctions` that were never read before, which
 * spreads the work that follows a turn over a few fixes.
 */
export function pathsAhead(
  { places, routeM }: Situation,
  { straightOn, routeRoads }: Surroundings,
  horizonM: number,
  newJunctions = Infinity,
): Leg[][] {
  if (routeRoads && routeM !== null) {
    return pathsFrom(
      places.slice(0, 1),
      leg => routeRoads.after(leg.arc, routeM + leg.startM),
      horizonM,
    );
  }
  return pathsFrom(
    places,
    ({ arc, startM }, approach) => {
      const waits =
        !straightOn.knows(arc) && newJunctions-- <= 0 && startM > AT_ONCE_M;
      return waits ? [] : straightOn.from(arc, approach);
    },
    horizonM,
  );
}

const isAtTunnel = ({ trail: { arc }, alongM, belief }: Place): boolean =>
  belief >= MIN_TUNNEL_BELIEF &&
  (arc.road.tunnel ||
    (arc.line.lengthM - alongM <= PORTAL_M &&
      arc.exits.some(exit => exit.hasTraffic && exit.road.tunnel)));

/** Where the vehicle should be by a later time, if it keeps its speed. Null if its road ends first. */
export function reckon(
  from: Situation,
  around: Surroundings,
  timeMs: number,
): Situation | null {
  const metres = (from.speedMps * (timeMs - from.timeMs)) / 1000;
  const routeM = from.routeM === null ? null : from.routeM + metres;
  // A matched candidate at a tunnel is preferred, because it explains the missing fixes.
  const candidate = from.places.find(isAtTunnel) ?? from.places[0];
  const path =
    candidate &&
    pathsAhead({ ...from, places: [candidate] }, around, metres)[0];
  const place = candidate && path && driveOn(candidate, path, metres);
  const next = {
    ...from,
    timeMs,
    odometerM: from.odometerM + metres,
    places: place ? [place] : [],
    routeM,
    coasting: true,
  };
  const on = (line: Line, alongM: number) => ({
    ...next,
    position: line.pointAt(alongM),
    headingDeg: from.headingDeg === null ? null : line.bearingAt(alongM),
  });
  if (place) return on(place.trail.arc.line, place.alongM);
  if (around.route && routeM !== null) return on(around.route, routeM);
  if (path) return null;
  return {
    ...next,
    position: travel(from.position, metres, from.headingDeg ?? 0),
  };
}
