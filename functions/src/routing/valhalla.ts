import polyline from '@mapbox/polyline';
import type { Actor } from '@valhallajs/valhallajs';
import { ApiError } from '../../../src/core/api/errors';
import type { LatLon } from '../../../src/core/geo/point';
import { vietnamTime } from '../../../src/core/time';
import { UNITS_PER_DEGREE } from './files';
import { costingOf } from './profiles';
import { MAX_OFF_ROAD_M, type Trip } from './trip';

/** How far a route may end from a stop whose own road the vehicle cannot use or reach. */
const SHORT_WALK_M = 150;

/** The most that each speed group averages on an open road, in km/h. */
const TOP_KMH = { A: 90, B: 75, C: 65, D: 55, E: 32 };
const MOTORBIKE_TOP_KMH = 45;
const RUDIMENTARY_TOP_KMH = 13;
/** An alley that suits a motorbike is a last resort for anything wider. */
const AUTOMOBILE_ALLEY_FACTOR = 3;
const FERRY_WAIT_S = 900;

const NO_ROAD_NEARBY = 171;
/** Too long, unconnected regions, an unreachable stop, and no path. */
const NO_PATH = [154, 170, 441, 442];

export interface ValhallaManeuver {
  type: number;
  time: number;
  begin_shape_index: number;
  end_shape_index: number;
  bearing_before?: number;
  bearing_after?: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  sign?: { exit_toward_elements?: { text: string }[] };
}

/** From one stop to the next. */
export interface Leg {
  points: LatLon[];
  maneuvers: ValhallaManeuver[];
}

interface Reply {
  trip: { legs: { shape: string; maneuvers: ValhallaManeuver[] }[] };
  alternates?: Reply[];
}

/** What a second attempt at a trip does differently. */
interface Detour {
  /** Points of road to keep off, each in one direction. */
  avoid: readonly (LatLon & { heading: number })[];
  /** The stops that any road within a short walk may serve. */
  looseStops: ReadonlySet<number>;
}

export function requestOf(
  { stops, vehicle, headingDeg, departMs }: Trip,
  detour?: Detour,
) {
  const costing = costingOf(vehicle);
  const twoWheels = costing === 'motorcycle';
  const topKmh = vehicle.speedGroup
    ? TOP_KMH[vehicle.speedGroup]
    : RUDIMENTARY_TOP_KMH;
  const { date, clock } = vietnamTime(departMs);
  return {
    locations: stops.map(({ lat, lon }, i) => ({
      lat,
      lon,
      search_cutoff: MAX_OFF_ROAD_M,
      ...(i === 0 &&
        headingDeg !== null && { heading: Math.round(headingDeg) }),
      // Plain stops with a radius may be reached on one road and left from another.
      ...(detour?.looseStops.has(i) && {
        radius: SHORT_WALK_M,
        type: 'break_through',
      }),
    })),
    exclude_locations: detour?.avoid.map(point => ({
      ...point,
      node_snap_tolerance: 0,
    })),
    costing,
    costing_options: {
      [costing]: {
        height: vehicle.heightM,
        width: vehicle.widthM,
        weight: vehicle.weightT,
        top_speed: twoWheels ? Math.min(topKmh, MOTORBIKE_TOP_KMH) : topKmh,
        // By default a slow vehicle is steered off fast roads, into the back streets.
        speed_penalty_factor: 0,
        ferry_cost: FERRY_WAIT_S,
        ...(twoWheels
          ? { toll_booth_cost: 0 }
          : { service_factor: AUTOMOBILE_ALLEY_FACTOR }),
      },
    },
    date_time: { type: 1, value: `${date}T${clock}` },
    // A departure time alone selects a search that finds no alternatives.
    prioritize_bidirectional: true,
    reverse_time_tracking: 'heuristic',
    alternates: 2,
    directions_type: 'maneuvers',
  };
}

/** The legs of each route that Valhalla finds, best first; none where there is no way through. */
export async function findPaths(
  actor: Actor,
  trip: Trip,
  detour: Detour,
): Promise<Leg[][]> {
  try {
    const reply = (await actor.route(requestOf(trip, detour))) as Reply;
    return [reply, ...(reply.alternates ?? [])].map(route =>
      route.trip.legs.map(({ shape, maneuvers }) => ({
        maneuvers,
        points: polyline
          .decode(shape, Math.log10(UNITS_PER_DEGREE))
          .map(([lat, lon]) => ({ lat, lon })),
      })),
    );
  } catch (error) {
    const { code } = error as { code: number };
    if (NO_PATH.includes(code)) return [];
    if (code !== NO_ROAD_NEARBY) throw error;
    throw new ApiError(
      'far_from_road',
      `A point is over ${MAX_OFF_ROAD_M} m from any road that this vehicle may use.`,
    );
  }
}
