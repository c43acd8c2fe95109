import type { LatLon } from '../geo/point';
import type { Hazard } from '../hazards/hazard';
import type { Road } from '../roads/road';
import type { Vehicle } from '../vehicles/vehicles';

/** One GPS reading. What the receiver did not know is null. */
export interface Fix extends LatLon {
  timeMs: number;
  speedMps: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}

export interface EngineOptions {
  vehicle: Vehicle;
  cameraWarnM: number;
}

/** What outlasts a restart: the last town sign passed, and where the vehicle was. */
export interface EngineMemory extends LatLon {
  populated: boolean;
}

export interface Limit {
  kmh: number;
  /** `estimate` rests on a populated area inferred from the street grid. */
  source: 'sign' | 'road' | 'law' | 'estimate';
}

/** A hazard on the path ahead that concerns this vehicle now. */
export interface HazardAhead {
  hazard: Hazard;
  /** Along the road. */
  distanceM: number;
  /** Its alert has been raised on this pass. */
  alerted: boolean;
  /** A size limit just inside a side road: shown, never spoken. */
  sideRoad: boolean;
}

export interface DriveState {
  timeMs: number;
  /** `coasting` is an estimate along the road, as in a tunnel. */
  gps: 'waiting' | 'good' | 'coasting' | 'lost';
  /** On the matched road, where there is one. */
  position: LatLon | null;
  headingDeg: number | null;
  speedKmh: number;
  road: Road | null;
  /** Distance to the next junction that is worth a change of view. */
  junctionM: number | null;
  populated: boolean | null;
  limit: Limit | null;
  /** A lower limit that is coming. */
  nextLimit: { kmh: number; distanceM: number } | null;
  speeding: boolean;
  /** Nearest first. */
  ahead: readonly HazardAhead[];
  /** Progress along the route line, when one is set. */
  route: { alongM: number; offRoute: boolean } | null;
}

export type AlertType =
  | 'camera'
  | 'camera_near'
  | 'speeding'
  | 'slow_down'
  | 'limit'
  /** A limit sign that changes nothing: never spoken. */
  | 'limit_repeat'
  | 'zone_entry'
  | 'zone_exit'
  | 'sign'
  | 'toll'
  | 'gps_lost';

export interface AlertEvent {
  type: AlertType;
  hazard: Hazard | null;
  distanceM: number | null;
  /** The limit in force after the event. */
  limitKmh: number | null;
  /** False for what is only shown, such as a parking ban or an estimated limit. */
  spoken: boolean;
}

/** An event as a rule raises it. */
export type Alert = Omit<AlertEvent, 'limitKmh'>;

export interface EngineOutput {
  state: DriveState;
  events: readonly AlertEvent[];
}

export const WAITING_FOR_GPS: DriveState = {
  timeMs: 0,
  gps: 'waiting',
  position: null,
  headingDeg: null,
  speedKmh: 0,
  road: null,
  junctionM: null,
  populated: null,
  limit: null,
  nextLimit: null,
  speeding: false,
  ahead: [],
  route: null,
};
