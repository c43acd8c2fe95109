import type { Place } from '../api/common';
import type { Route, Stop } from '../api/geo';
import { rulerAt, type LatLon } from '../geo/point';

export interface Plan {
  destination: Place;
  /** The stops still to be made, in order. */
  waypoints: Place[];
}

export interface Journey extends Plan {
  route: Route;
}

export const lineOf = ({ geometry }: Route): LatLon[] =>
  geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));

/** What is left of a route's geometry from this far along it. */
export function geometryFrom(
  { geometry }: Route,
  alongM: number,
): Route['geometry'] {
  const points = geometry.coordinates;
  let leftM = alongM;
  for (let i = 1; i < points.length; i++) {
    const segment = points.slice(i - 1, i + 1);
    const ruler = rulerAt(points[i]![1]);
    const lengthM = ruler.lineDistance(segment);
    if (leftM < lengthM || i === points.length - 1) {
      return {
        ...geometry,
        coordinates: [ruler.along(segment, leftM), ...points.slice(i)],
      };
    }
    leftM -= lengthM;
  }
  return geometry;
}

/** The plan with one more stop, placed among the others in the order of the road. */
export function withStop(
  { destination, waypoints, route }: Journey,
  stop: Stop,
): Plan {
  const { name, address, lat, lon } = stop;
  const later = route.steps.filter(
    step => step.maneuver === 'waypoint' && step.alongM > stop.alongM,
  ).length;
  const at = Math.max(0, waypoints.length - later);
  return {
    destination,
    waypoints: [
      ...waypoints.slice(0, at),
      { name, address, lat, lon },
      ...waypoints.slice(at),
    ],
  };
}
