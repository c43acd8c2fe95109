import {
  bearingDeg,
  distanceM,
  travel,
  turnDeg,
  type LatLon,
} from '../../../src/core/geo/point';
import type { RoadClass } from '../../../src/core/roads/road';
import type { Tags } from '../../osm/elements';
import type { WayRules } from '../../osm/roadTags';
import type { StreetGrid } from '../roads/streetGrid';

/**
 * What a car averages by day in mixed traffic, in km/h, before the time that Valhalla adds for
 * turns. Estimates, chosen so that a city trip comes to about 25 and a national road to about 50.
 */
const SPEED_KMH: Record<RoadClass, [city: number, country: number]> = {
  motorway: [60, 85],
  trunk: [34, 52],
  primary: [28, 46],
  secondary: [25, 40],
  tertiary: [22, 35],
  unclassified: [18, 28],
  residential: [16, 22],
  service: [10, 12],
};
const RAMP_KMH = 40;
const ROUNDABOUT_KMH = 20;
const UNPAVED_KMH = 18;
const UNPAVED = /^(unpaved|dirt|earth|ground|gravel|sand|mud|grass)$/;
/** Nobody averages the limit. */
const SHARE_OF_LIMIT = 0.85;

/** A mountain pass turns through more than this, and is driven at about this speed. */
const WINDING_DEG_PER_KM = 250;
const WINDING_KMH = 32;
const WINDING_MIN_LENGTH_M = 500;

/** City traffic spills this far out of the street grid, onto bridges, ring roads and arteries. */
const CITY_FRINGE_M = 1500;

const isInCity = (point: LatLon, inStreetGrid: StreetGrid): boolean =>
  inStreetGrid(point) ||
  [0, 90, 180, 270].some(bearing =>
    inStreetGrid(travel(point, CITY_FRINGE_M, bearing)),
  );

function isWinding(points: readonly LatLon[]): boolean {
  let lengthM = 0;
  let turnedDeg = 0;
  let heading;
  for (let i = 1; i < points.length; i++) {
    const next = bearingDeg(points[i - 1]!, points[i]!);
    turnedDeg += Math.abs(turnDeg(heading ?? next, next));
    lengthM += distanceM(points[i - 1]!, points[i]!);
    heading = next;
  }
  return (
    lengthM > WINDING_MIN_LENGTH_M &&
    turnedDeg > (WINDING_DEG_PER_KM * lengthM) / 1000
  );
}

export function usualSpeedKmh(
  road: WayRules['road'],
  tags: Tags,
  points: readonly LatLon[],
  inStreetGrid: StreetGrid,
): number {
  const [city, country] = SPEED_KMH[road.expressway ? 'motorway' : road.class];
  const caps = [
    isInCity(points[points.length >> 1]!, inStreetGrid) ? city : country,
  ];
  const limitKmh = road.limitsByClass?.car ?? road.limitKmh;
  if (limitKmh) caps.push(limitKmh * SHARE_OF_LIMIT);
  if (road.link) caps.push(RAMP_KMH);
  if (road.roundabout) caps.push(ROUNDABOUT_KMH);
  if (UNPAVED.test(tags.surface ?? '')) caps.push(UNPAVED_KMH);
  const kmh = Math.ceil(Math.min(...caps));
  return kmh > WINDING_KMH && isWinding(points) ? WINDING_KMH : kmh;
}
