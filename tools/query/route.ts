import { readHazards } from '../../functions/src/dataset';
import { ApiError } from '../../src/core/api/errors';
import type { Route } from '../../src/core/api/geo';
import type { LatLon } from '../../src/core/geo/point';
import {
  vehicleOf,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';
import { Router } from '../../functions/src/routing/router';

interface Options {
  data: string;
  json?: boolean;
  vehicle: VehicleCategory;
  via?: LatLon[];
  depart?: number;
}

const km = (metres: number) => `${(metres / 1000).toFixed(1)} km`;

function describe(route: Route, i: number): string {
  const { distanceM, timeS, tolls, tollTotalVnd, tollKnownVnd, steps } = route;
  const fees =
    tollTotalVnd === null
      ? `≥ ${tollKnownVnd} VND, fee unknown`
      : `${tollTotalVnd} VND`;
  const events = [
    ...steps.map(({ alongM, instructionVi }) => ({
      alongM,
      text: instructionVi,
    })),
    ...tolls.map(({ alongM, name, id, feeVnd }) => ({
      alongM,
      text: `[toll] ${name ?? id}: ${feeVnd === null ? 'fee unknown' : `${feeVnd} VND`}`,
    })),
  ].sort((a, b) => a.alongM - b.alongM);
  return [
    `Route ${i + 1}: ${km(distanceM)}, ${Math.round(timeS / 60)} min, tolls: ${tolls.length} (${fees})`,
    ...events.map(({ alongM, text }) => `${km(alongM).padStart(11)}  ${text}`),
  ].join('\n');
}

export async function queryRoute(
  origin: LatLon,
  destination: LatLon,
  options: Options,
): Promise<void> {
  const {
    data,
    json,
    vehicle: category,
    via: waypoints,
    depart = Date.now(),
  } = options;
  const request = {
    origin,
    destination,
    waypoints,
    category,
    vehicleClass: vehicleOf(category).class,
  };
  const stations = readHazards(data).filter(({ kind }) => kind === 'toll');
  try {
    const routes = await new Router(data).routes(request, stations, depart);
    console.log(
      json ? JSON.stringify({ routes }) : routes.map(describe).join('\n\n'),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (json) console.log(JSON.stringify({ routes: [], error: error.code }));
    throw new Error(`${error.code}: ${error.message}`);
  }
}
