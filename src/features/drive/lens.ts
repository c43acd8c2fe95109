import type { DriveState } from '../../core/alerts/types';
import type { MapCamera } from '../../shared/services/mapView';
import { STREET_ZOOM } from '../map/hazardsInView';

export type Lens = Pick<MapCamera, 'zoom' | 'pitchDeg'>;

// Faster means further out and nearer the horizon, so that a hazard is in view when it alerts.
const CRAWL = { kmh: 20, zoom: 17, pitchDeg: 45 };
const CRUISE = { kmh: 100, zoom: STREET_ZOOM + 0.6, pitchDeg: 60 };

/** Closer, and more from above, so that every arm of a junction can be seen. */
const JUNCTION = { extraZoom: 0.6, pitchDeg: 30 };
const JUNCTION_LEAD_S = 7;
const JUNCTION_LEAD_M = 60;

export function drivingLens({ speedKmh, junctionM }: DriveState): Lens {
  const pace = Math.min(
    1,
    Math.max(0, (speedKmh - CRAWL.kmh) / (CRUISE.kmh - CRAWL.kmh)),
  );
  const atPace = (key: keyof Lens) =>
    CRAWL[key] + pace * (CRUISE[key] - CRAWL[key]);
  const leadM = Math.max(JUNCTION_LEAD_M, (speedKmh / 3.6) * JUNCTION_LEAD_S);
  return junctionM !== null && junctionM <= leadM
    ? { zoom: atPace('zoom') + JUNCTION.extraZoom, pitchDeg: JUNCTION.pitchDeg }
    : { zoom: atPace('zoom'), pitchDeg: atPace('pitchDeg') };
}
