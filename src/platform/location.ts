import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Fix } from '../core/alerts/types';
import type { LocationService } from '../shared/services/device';
import LocationSwitch from './specs/NativeLocationSwitch';

/** The library's defaults give a coarse fix every 100 m. */
const EVERY_SECOND = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

/** Both phones give a negative number for what they do not know; Android by our patch. */
const known = (value: number | null) =>
  value !== null && value >= 0 ? value : null;

const fixOf = ({ coords, timestamp }: GeolocationResponse): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  timeMs: Math.round(timestamp),
  speedMps: known(coords.speed),
  courseDeg: known(coords.heading),
  accuracyM: known(coords.accuracy),
});

/** It never calls `getCurrentPosition`, which on iOS silently ends the watch. */
export const location: LocationService = {
  watch(onFix, onFailure) {
    let watching = true;

    function takePosition(position: GeolocationResponse) {
      const fix = fixOf(position);
      // On iOS a fix with no accuracy has no valid coordinates either.
      if (fix.accuracyM !== null || Platform.OS !== 'ios') onFix(fix);
    }

    // A tunnel raises the same error as location being switched off, but the watch outlives it.
    async function takeError({ code, PERMISSION_DENIED }: GeolocationError) {
      const dead = code === PERMISSION_DENIED || !(await LocationSwitch.isOn());
      if (dead && watching) onFailure();
    }

    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: true,
      locationProvider: 'playServices',
    });
    const id = Geolocation.watchPosition(takePosition, takeError, EVERY_SECOND);
    return () => {
      // The library reuses ids, so a second clear would end the next watch.
      if (watching) Geolocation.clearWatch(id);
      watching = false;
    };
  },
};
