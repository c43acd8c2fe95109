import { distanceM, type LatLon } from '../../../src/core/geo/point';

export const meanOf = (points: readonly LatLon[]): LatLon => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
});

/** The point nearest to the mean, which for a bent road lies off it. */
export function middleOf<T extends LatLon>(points: readonly T[]): T {
  const mean = meanOf(points);
  return points.reduce((a, b) =>
    distanceM(b, mean) < distanceM(a, mean) ? b : a,
  );
}
