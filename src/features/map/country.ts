import type { Bounds } from '../../core/geo/point';
import { t } from '../../i18n';
import type { MapCamera, MapMarker } from '../../shared/services/mapView';

/** The mainland with Hoàng Sa and Trường Sa, which by law a map of Vietnam must show. */
export const COUNTRY_BOUNDS: Bounds = {
  south: 6.8,
  west: 101.4,
  north: 23.6,
  east: 117.4,
};

export const COUNTRY_CAMERA: MapCamera = {
  centre: { lat: 15.4, lon: 109.6 },
  zoom: 4.7,
  headingDeg: 0,
  pitchDeg: 0,
};

const archipelago = (
  id: 'hoang_sa' | 'truong_sa',
  lat: number,
  lon: number,
): MapMarker => ({
  id,
  icon: id,
  lat,
  lon,
  label: `${t('map.islands.kind')} ${t(`map.islands.${id}`)}`,
});

export const ARCHIPELAGOS = [
  archipelago('hoang_sa', 16.4, 112),
  archipelago('truong_sa', 9.9, 114),
];
