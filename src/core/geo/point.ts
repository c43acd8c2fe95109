import CheapRuler from 'cheap-ruler';

export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const RULERS_PER_DEGREE = 20;
const rulers = new Map<number, CheapRuler>();

/** A flat-earth ruler for this latitude: within 0.1% below 500 km. */
export function rulerAt(lat: number): CheapRuler {
  const band = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulers.get(band);
  if (!ruler) {
    ruler = new CheapRuler(band / RULERS_PER_DEGREE, 'meters');
    rulers.set(band, ruler);
  }
  return ruler;
}

export const distanceM = (a: LatLon, b: LatLon): number =>
  rulerAt((a.lat + b.lat) / 2).distance([a.lon, a.lat], [b.lon, b.lat]);

/** Compass bearing from one point to another, 0 to 360. */
export const bearingDeg = (a: LatLon, b: LatLon): number =>
  (rulerAt(a.lat).bearing([a.lon, a.lat], [b.lon, b.lat]) + 360) % 360;

/** The turn from one bearing to another, -180 (left) to 180 (right). */
export const turnDeg = (from: number, to: number): number =>
  ((to - from + 540) % 360) - 180;

export function travel(from: LatLon, metres: number, bearing: number): LatLon {
  const [lon, lat] = rulerAt(from.lat).destination(
    [from.lon, from.lat],
    metres,
    bearing,
  );
  return { lat, lon };
}

export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const [west, south, east, north] = rulerAt(lat).bufferPoint(
    [lon, lat],
    radiusM,
  );
  return { south, west, north, east };
}

export const boundsOf = (points: readonly LatLon[]): Bounds =>
  points.reduce(
    (box, { lat, lon }) => ({
      south: Math.min(box.south, lat),
      west: Math.min(box.west, lon),
      north: Math.max(box.north, lat),
      east: Math.max(box.east, lon),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
