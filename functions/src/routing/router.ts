import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Actor } from '@valhallajs/valhallajs';
import type { ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import type { Route, RouteToll } from '../../../src/core/api/geo';
import type { Bounds, LatLon } from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { Line } from '../../../src/core/roads/line';
import { Barriers, type Breach } from './barriers';
import { coverageOf } from './coverage';
import { routingPaths, type RoadRules } from './files';
import { stepsOf } from './steps';
import { indexTolls } from './tolls';
import { feeFor, tripOf } from './trip';
import { findPaths, type Leg } from './valhalla';
import { MAX_EXCLUSIONS, valhallaConfig } from './valhallaConfig';

type Request = ValidRequest<'routes'>;
type Stations = readonly Hazard[];

/** A semi-trailer across Hà Nội can take five. */
const MAX_ATTEMPTS = 10;

function routeOf(
  legs: readonly Leg[],
  tollsOn: (line: Line) => RouteToll[],
): Route {
  const points = legs[0]!.points.concat(
    ...legs.slice(1).map(leg => leg.points.slice(1)),
  );
  const line = Line.through(points);
  const steps = stepsOf(legs, line);
  const tolls = tollsOn(line);
  const tollKnownVnd = tolls.reduce((sum, toll) => sum + (toll.feeVnd ?? 0), 0);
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
}

export class Router {
  private readonly actor: Actor;
  private readonly bounds: Bounds | null;
  private readonly barriers: Barriers;
  private readonly booths: readonly LatLon[];
  private readonly tollIndexes = new WeakMap<
    Stations,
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
    tollStations: Stations | Promise<Stations>,
    departMs: number,
  ): Promise<Route[]> {
    const [paths, stations] = await Promise.all([
      this.legalPaths(request, departMs),
      tollStations,
    ]);
    if (!this.tollIndexes.has(stations)) {
      this.tollIndexes.set(stations, indexTolls(stations, this.booths));
    }
    const stationsOn = this.tollIndexes.get(stations)!;
    const feeAt = feeFor(request);
    const tollsOn = (line: Line) =>
      feeAt
        ? stationsOn(line).map(({ point, alongM }) => ({
            id: point.id,
            name: point.name,
            alongM: Math.round(alongM),
            feeVnd: feeAt(point),
          }))
        : [];
    return paths.map(legs => routeOf(legs, tollsOn));
  }

  /** Asks Valhalla again for as long as its best route breaks a rule. */
  private async legalPaths(
    request: Request,
    departMs: number,
  ): Promise<Leg[][]> {
    const trip = tripOf(request, this.bounds, departMs);
    const detour = { avoid: [] as Breach[], looseStops: new Set<number>() };
    let legal: Leg[][] = [];
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const paths = await findPaths(this.actor, trip, detour);
      if (paths.length === 0) {
        if (detour.looseStops.size === trip.stops.length) break;
        // The nearest road may be a flyover that this vehicle cannot get onto.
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
      if (detour.avoid.length > MAX_EXCLUSIONS) break;
    }
    if (legal.length > 0) return legal;
    throw new ApiError(
      'no_route',
      'No road that this vehicle may use at this hour joins these points.',
    );
  }
}
