import type { Map as MapLibre } from 'maplibre-gl';
import type {
  MapCamera,
  MapHandle,
} from '../../../src/shared/services/mapView';
import { createPuck } from './markers';

/** MapLibre's world is twice as wide as Google's at the same zoom. */
export const ZOOM_OFFSET = 1;
const CLOSEST_FIT_ZOOM = 16;

/** MapLibre reads a key that is present, even when it is undefined. */
export const cameraOptions = ({
  centre,
  zoom,
  headingDeg,
  pitchDeg,
}: Partial<MapCamera>) => ({
  ...(centre && { center: centre }),
  ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
  ...(headingDeg !== undefined && { bearing: headingDeg }),
  ...(pitchDeg !== undefined && { pitch: pitchDeg }),
});

export const handleOf = (map: MapLibre): MapHandle => ({
  moveCamera(camera, duration) {
    map.easeTo({ ...cameraOptions(camera), duration });
  },
  fit({ west, south, east, north }) {
    map.resize().jumpTo({ bearing: 0, pitch: 0 });
    map.fitBounds([west, south, east, north], {
      maxZoom: CLOSEST_FIT_ZOOM,
      animate: false,
    });
  },
  setPuck: createPuck(map),
});
