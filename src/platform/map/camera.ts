import type { Camera, LatLng } from 'react-native-maps';
import type { Bounds, LatLon } from '../../core/geo/point';
import type { MapCamera } from '../../shared/services/mapView';

const WORLD_POINTS = 256;
/** A single point, or a very short route, is shown with its streets around it. */
const MAX_FIT_ZOOM = 17;

export const latLngOf = ({ lat, lon }: LatLon): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export const pointOf = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

export const googleCameraOf = (
  camera: Partial<MapCamera>,
): Partial<Camera> => ({
  center: camera.centre && latLngOf(camera.centre),
  zoom: camera.zoom,
  heading: camera.headingDeg,
  pitch: camera.pitchDeg,
});

const mercatorY = (lat: number) => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** Google's own fit throws on Android while the map has no size, as it has behind another screen. */
export function cameraFitting(
  { south, west, north, east }: Bounds,
  width: number,
  height: number,
): MapCamera {
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const worldPoints = Math.min(
    (Math.max(width, 1) * 360) / (east - west),
    (Math.max(height, 1) * 2 * Math.PI) / (top - bottom),
  );
  return {
    centre: {
      lat: (Math.atan(Math.sinh((top + bottom) / 2)) * 180) / Math.PI,
      lon: (west + east) / 2,
    },
    zoom: Math.min(Math.log2(worldPoints / WORLD_POINTS), MAX_FIT_ZOOM),
    headingDeg: 0,
    pitchDeg: 0,
  };
}
