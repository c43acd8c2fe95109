import { z } from 'zod';
import {
  TOLL_GROUPS,
  VEHICLE_CATEGORIES,
  VEHICLE_CLASSES,
  vehicleOf,
} from '../vehicles/vehicles';
import { latLonSchema, type Place } from './common';

export const MAX_WAYPOINTS = 10;
export const MAX_QUERY_LENGTH = 200;
/** Móng Cái to Cà Mau, the longest trip in the country, encodes to under half of this. */
const MAX_LINE_LENGTH = 400_000;

export const STOP_KINDS = ['fuel', 'rest', 'charging'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

export type GeoErrorCode =
  | 'outside_data'
  | 'far_from_road'
  | 'no_route'
  | 'too_many_waypoints'
  | 'text_too_long';

// The handlers check the number of waypoints and the length of a text, to give each its own code.
export const geoRequests = {
  routes: z
    .object({
      origin: latLonSchema,
      destination: latLonSchema,
      waypoints: z.array(latLonSchema).nullish(),
      vehicleClass: z.enum(VEHICLE_CLASSES),
      category: z.enum(VEHICLE_CATEGORIES).nullish(),
      heightM: z.number().positive().max(10).nullish(),
      widthM: z.number().positive().max(10).nullish(),
      weightT: z.number().positive().max(100).nullish(),
      tollGroup: z.literal(TOLL_GROUPS).nullish(),
      /** Given while moving, so that the route starts in the direction of travel. */
      headingDeg: z.number().min(0).max(360).nullish(),
    })
    .refine(
      ({ category, vehicleClass }) =>
        !category || vehicleOf(category).class === vehicleClass,
      { path: ['category'], error: 'The category is of another class' },
    ),
  searchPlaces: z.object({
    text: z.string(),
    /** Without it, the search starts from the middle of the road data. */
    near: latLonSchema.nullish(),
  }),
  stopsAlongRoute: z.object({
    /** The road still to drive, as an encoded polyline of five decimals. */
    line: z.string().max(MAX_LINE_LENGTH),
    kinds: z.array(z.enum(STOP_KINDS)).min(1).max(STOP_KINDS.length),
  }),
};

export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'u_turn'
  | 'keep_left'
  | 'keep_right'
  | 'ramp_left'
  | 'ramp_right'
  | 'merge'
  | 'roundabout'
  | 'ferry'
  | 'waypoint'
  | 'arrive';

export interface RouteStep {
  maneuver: Maneuver;
  /** Such as `Rẽ phải vào đường Lê Lợi`: no distance and no full stop. */
  instructionVi: string;
  /** Where the manoeuvre happens, measured on the route's geometry. */
  alongM: number;
  /** From this manoeuvre to the next. */
  distanceM: number;
  timeS: number;
  /** The road that the manoeuvre leads onto; empty where it has no name. */
  street: string;
}

export interface RouteToll {
  id: string;
  name: string | null;
  alongM: number;
  /** Đồng. 0 is free and null is unknown. */
  feeVnd: number | null;
}

export interface Route {
  id: string;
  geometry: { type: 'LineString'; coordinates: [lon: number, lat: number][] };
  distanceM: number;
  timeS: number;
  tollIds: string[];
  /** Null when any fee is unknown. */
  tollTotalVnd: number | null;
  /** The sum of the fees that are known. */
  tollKnownVnd: number;
  tolls: RouteToll[];
  steps: RouteStep[];
}

export interface Stop extends Place {
  kind: StopKind;
  /** From the start of the line that was sent. */
  alongM: number;
  offRouteM: number;
}

export interface FoundPlace extends Place {
  /** A `locality` is a city, town, district, ward or village. */
  kind: StopKind | 'locality' | 'street' | 'address' | 'place';
}

export interface GeoResponses {
  /** The best route first. A trip with waypoints has only one. */
  routes: { routes: Route[] };
  searchPlaces: { places: FoundPlace[] };
  stopsAlongRoute: { stops: Stop[] };
}
