import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Actor } from '@valhallajs/valhallajs';
import type { z } from 'zod';
import { ApiError } from '../../../src/core/api/errors';
import {
  MAX_WAYPOINTS,
  type geoRequests,
  type Route,
} from '../../../src/core/api/geo';
import {
  boundsAround,
  type Bounds,
  type LatLon,
} from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { Line } from '../../../src/core/roads/line';
import { tollFeeVnd } from '../../../src/core/tolls/fee';
import {
  vehicleOf,
  type VehicleCategory,
  type VehicleClass,
} from '../../../src/core/vehicles/vehicles';
import { Barriers, type Breach } from './barriers';
import { coverageOf } from './coverage';
import { routingPaths, type RoadRules } from './files';
import { stepsOf } from './steps';
import { indexTolls } from './tolls';
import { findPaths, MAX_OFF_ROAD_M, type Leg, type Trip } from './valhalla';
import { MAX_EXCLUSIONS, valhallaConfig } from './valhallaConfig';

type Request = z.output<typeof geoRequests.routes>;

/** A class alone is routed as a large vehicle of that class, so that the route suits any. */
const CATEGORY_OF_CLASS: Record<VehicleClass, VehicleCategory> = {
  motorcycle: 'motorbike',
  car: 'car_under9',
  bus: 'bus_30plus',
  truck: 'truck_heavy',
};

const MAX_ATTEMPTS = 10;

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

export class Router {
  private readonly actor: Actor;
  private readonly bounds: Bounds | null;
  private readonly barriers: Barriers;
  private readonly booths: readonly LatLon[];
  private readonly tollIndexes = new WeakMap<
    readonly Hazard[],
    ReturnType<typeof indexTolls>
  >();

  constructor(dataDir: string) {
    this.bounds = coverageOf(dataDir);
    const paths = routingPaths(dataDir);
    const rules: RoadRules = JSON.parse(readFileSync(paths.rules, 'utf8'));
    this.actor = new Actor(valhallaConfig(paths.tiles));
    this.barriers = new Barriers(rules.barriers);
    this.booths = rules.booths;
  }

  /** Up to three routes that this vehicle may drive if it leaves at `departMs`, best first. */
  async routes(
    request: Request,
    stations: readonly Hazard[],
    departMs: number,
  ): Promise<Route[]> {
    const {
      origin,
      destination,
      vehicleClass,
      category,
      headingDeg = null,
    } = request;
    const waypoints = request.waypoints ?? [];
    if (waypoints.length > MAX_WAYPOINTS) {
      throw new ApiError(
        'too_many_waypoints',
        `A trip takes at most ${MAX_WAYPOINTS} waypoints.`,
      );
    }
    const stops = [origin, ...waypoints, destination];
    if (!stops.every(stop => this.bounds && isWithin(this.bounds, stop))) {
      throw new ApiError('outside_data', 'A point lies outside the road data.');
    }
    const vehicle = vehicleOf(
      category ?? CATEGORY_OF_CLASS[vehicleClass],
      request,
    );
    const paths = await this.legalPaths({
      stops,
      vehicle,
      headingDeg,
      departMs,
    });

    // Trucks and buses span several toll groups, so their class alone does not tell the group's fee.
    const groupKnown = category || request.tollGroup || vehicleClass === 'car';
    const feeAt = (station: Hazard) =>
      tollFeeVnd(
        groupKnown ? station : { ...station, feeByGroup: null },
        vehicle,
      );
    return paths.map(legs => {
      const points = legs.flatMap((leg, i) =>
        leg.points.slice(i === 0 ? 0 : 1),
      );
      const line = Line.through(points);
      const steps = stepsOf(legs, line);
      const tolls = (
        vehicle.tollGroup ? this.tollIndex(stations)(line) : []
      ).map(({ point, alongM }) => ({
        id: point.id,
        name: point.name,
        alongM: Math.round(alongM),
        feeVnd: feeAt(point),
      }));
      const tollKnownVnd = tolls.reduce(
        (sum, toll) => sum + (toll.feeVnd ?? 0),
        0,
      );
      return {
        id: createHash('sha1')
          .update(new Float64Array(line.coords))
          .digest('base64url'),
        geometry: {
          type: 'LineString',
          coordinates: points.map(({ lat, lon }) => [lon, lat]),
        },
        distanceM: Math.round(line.lengthM),
        timeS: steps.reduce((sum, step) => sum + step.timeS, 0),
        tollIds: tolls.map(toll => toll.id),
        tollTotalVnd: tolls.every(toll => toll.feeVnd !== null)
          ? tollKnownVnd
          : null,
        tollKnownVnd,
        tolls,
        steps,
      };
    });
  }

  /** Asks Valhalla again for as long as its best route breaks a rule. */
  private async legalPaths(trip: Trip): Promise<Leg[][]> {
    const detour = { avoid: [] as Breach[], looseStops: new Set<number>() };
    let legal: Leg[][] = [];
    for (
      let attempt = 0;
      attempt < MAX_ATTEMPTS && detour.avoid.length <= MAX_EXCLUSIONS;
      attempt++
    ) {
      const paths = await findPaths(this.actor, trip, detour);
      if (paths.length === 0) {
        // The nearest road may be a flyover that this vehicle cannot get onto.
        if (detour.looseStops.size === trip.stops.length) break;
        detour.looseStops = new Set(trip.stops.keys());
        continue;
      }
      const breaches = paths.map(legs => this.barriers.breaches(legs, trip));
      const clean = paths.filter((_, i) => breaches[i]!.length === 0);
      if (clean.length > 0) legal = clean;
      if (clean[0] === paths[0]) break;
      for (const breach of breaches.flat()) {
        detour.avoid.push(breach);
        for (const stop of breach.stops) detour.looseStops.add(stop);
      }
    }
    if (legal.length > 0) return legal;
    throw new ApiError(
      'no_route',
      'No road that this vehicle may use at this hour joins these points.',
    );
  }

  private tollIndex(stations: readonly Hazard[]) {
    if (!this.tollIndexes.has(stations)) {
      this.tollIndexes.set(stations, indexTolls(stations, this.booths));
    }
    return this.tollIndexes.get(stations)!;
  }
}
