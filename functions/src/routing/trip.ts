import type { ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import { MAX_WAYPOINTS } from '../../../src/core/api/geo';
import {
  boundsAround,
  type Bounds,
  type LatLon,
} from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { tollFeeVnd } from '../../../src/core/tolls/fee';
import {
  vehicleOf,
  type Vehicle,
  type VehicleCategory,
  type VehicleClass,
} from '../../../src/core/vehicles/vehicles';

type Request = ValidRequest<'routes'>;

export interface Trip {
  /** The origin, the waypoints and the destination. */
  stops: readonly LatLon[];
  vehicle: Vehicle;
  headingDeg: number | null;
  departMs: number;
}

/** The middle of an airport or a lake can be this far from a road. */
export const MAX_OFF_ROAD_M = 2000;

/** What a class alone is routed as. For trucks and buses it is a large one, to be safe. */
const CATEGORY_OF_CLASS: Record<VehicleClass, VehicleCategory> = {
  motorcycle: 'motorbike',
  car: 'car_under9',
  bus: 'bus_30plus',
  truck: 'truck_heavy',
};

const vehicleFor = (request: Request): Vehicle =>
  vehicleOf(
    request.category ?? CATEGORY_OF_CLASS[request.vehicleClass],
    request,
  );

function isWithin(
  { south, west, north, east }: Bounds,
  point: LatLon,
): boolean {
  const reach = boundsAround(point, MAX_OFF_ROAD_M);
  return (
    reach.north >= south &&
    reach.south <= north &&
    reach.east >= west &&
    reach.west <= east
  );
}

/** Throws if the trip cannot be routed within these bounds. */
export function tripOf(
  request: Request,
  bounds: Bounds | null,
  departMs: number,
): Trip {
  const waypoints = request.waypoints ?? [];
  if (waypoints.length > MAX_WAYPOINTS) {
    throw new ApiError(
      'too_many_waypoints',
      `A trip takes at most ${MAX_WAYPOINTS} waypoints.`,
    );
  }
  const stops = [request.origin, ...waypoints, request.destination];
  if (!bounds || !stops.every(stop => isWithin(bounds, stop))) {
    throw new ApiError('outside_data', 'A point lies outside the road data.');
  }
  return {
    stops,
    vehicle: vehicleFor(request),
    headingDeg: request.headingDeg ?? null,
    departMs,
  };
}

/** What the vehicle pays at each station; null for one that passes them all free. */
export function feeFor(
  request: Request,
): ((station: Hazard) => number | null) | null {
  const vehicle = vehicleFor(request);
  if (vehicle.tollGroup === null) return null;
  // Trucks and buses span several toll groups, so their class alone does not tell the group's fee.
  const groupKnown =
    request.category || request.tollGroup || request.vehicleClass === 'car';
  return station =>
    tollFeeVnd(
      groupKnown ? station : { ...station, feeByGroup: null },
      vehicle,
    );
}
