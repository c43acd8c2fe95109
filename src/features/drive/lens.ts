import type { DriveState } from '../../core/alerts/types';
import type { MapCamera } from '../../shared/services/mapView';
import { STREET_ZOOM } from '../map/hazardsInView';

export type Lens = Pick<MapCamera, 'zoom' | 'pitchDeg'>;

// Faster means further out and nearer the horizon, so that about half a minute of road is in view.
const CRAWL = { kmh: 20, zoom: 17.2, pitchDeg: 45 };
const CRUISE = { kmh: 100, zoom: STREET_ZOOM + 0.6, pitchDeg: 60 };

/** Close, and nearly from above, so that every arm of a junction can be seen. */
const JUNCTION: Lens = { zoom: 17.6, pitchDeg: 28 };
const JUNCTION_LEAD_S = 7;
const JUNCTION_LEAD_M = 60;

export function drivingLens({
  speedKmh,
  junctionM,
}: Pick<DriveState, 'speedKmh' | 'junctionM'>): Lens {
  const leadM = Math.max(JUNCTION_LEAD_M, (speedKmh / 3.6) * JUNCTION_LEAD_S);
  if (junctionM !== null && junctionM <= leadM) return JUNCTION;
  const pace = Math.min(
    1,
    Math.max(0, (speedKmh - CRAWL.kmh) / (CRUISE.kmh - CRAWL.kmh)),
  );
  return {
    zoom: CRAWL.zoom + pace * (CRUISE.zoom - CRAWL.zoom),
    pitchDeg: CRAWL.pitchDeg + pace * (CRUISE.pitchDeg - CRAWL.pitchDeg),
  };
}
