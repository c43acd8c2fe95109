import { useEffect, useState } from 'react';
import type { LatLon } from '../../../core/geo/point';
import { useDrive } from '../../../store/drive/state';

/** A vaguer fix could put the report on the wrong street. */
const MAX_ERROR_M = 100;

export interface Spot extends LatLon {
  bearingDeg: number | null;
}

function currentSpot(): Spot | null {
  const { fix, state } = useDrive.getState();
  if (!fix || state.gps === 'lost' || (fix.accuracyM ?? 0) > MAX_ERROR_M) {
    return null;
  }
  // In a tunnel the last fix is back at the mouth.
  const { lat, lon } = (state.gps === 'coasting' && state.position) || fix;
  // The engine's heading outlasts a stop; the receiver's does not.
  const { headingDeg } = state;
  return {
    lat,
    lon,
    bearingDeg: headingDeg === null ? null : Math.round(headingDeg) % 360,
  };
}

/** Where the driver was on opening the screen or, with no fix then, at the first one after. */
export function useReportSpot(): Spot | null {
  const [spot, setSpot] = useState(currentSpot);
  useEffect(() => {
    if (!spot) return useDrive.subscribe(() => setSpot(currentSpot()));
  }, [spot]);
  return spot;
}
