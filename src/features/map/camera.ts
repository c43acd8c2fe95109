import type { LatLon } from '../../core/geo/point';
import type { MapCamera } from '../../shared/services/mapView';

const NEIGHBOURHOOD_ZOOM = 16;

/** Straight down on a point, north up. */
export const cameraOver = (
  centre: LatLon,
  zoom = NEIGHBOURHOOD_ZOOM,
): MapCamera => ({
  centre: { lat: centre.lat, lon: centre.lon },
  zoom,
  headingDeg: 0,
  pitchDeg: 0,
});
