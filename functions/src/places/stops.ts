import polyline from '@mapbox/polyline';
import { ApiError } from '../../../src/core/api/errors';
import type { Stop, StopKind } from '../../../src/core/api/geo';
import { Line } from '../../../src/core/roads/line';
import { indexCorridor } from '../routing/corridor';
import { MAX_TRIP_M } from '../routing/valhallaConfig';
import type { PlaceIndex } from './placeIndex';

/** Fuel is plentiful and stands by the road; a rest area is large; a charger is worth a detour. */
const OFF_ROUTE_M: Record<StopKind, number> = {
  fuel: 200,
  rest: 400,
  charging: 1000,
};
const MAX_STOPS_OF_KIND = 100;

function decodeLine(encoded: string): Line {
  const points = polyline.decode(encoded);
  const onGlobe = points.every(
    ([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
  );
  const line =
    /^[?-~]+$/.test(encoded) &&
    onGlobe &&
    points.length > 1 &&
    new Line(points.flat());
  if (line && line.lengthM <= MAX_TRIP_M) return line;
  throw new ApiError(
    'invalid_input',
    `line: expected an encoded polyline of at most ${MAX_TRIP_M / 1000} km`,
  );
}

/** Gives a function that lists the first stops beside a line, in driving order. */
export function indexStops(index: PlaceIndex) {
  const all = index.stops();
  const corridorOf = (kind: StopKind) =>
    indexCorridor(all.filter(stop => stop.kind === kind));
  const corridors = {
    fuel: corridorOf('fuel'),
    rest: corridorOf('rest'),
    charging: corridorOf('charging'),
  };

  return (encodedLine: string, kinds: readonly StopKind[]): Stop[] => {
    const line = decodeLine(encodedLine);
    const listed = new Set<unknown>();
    return [...new Set(kinds)]
      .flatMap(kind =>
        corridors[kind](line, OFF_ROUTE_M[kind])
          .filter(({ point }) => !listed.has(point) && listed.add(point))
          .slice(0, MAX_STOPS_OF_KIND),
      )
      .map(({ point, alongM, offsetM }) => ({
        ...point,
        alongM: Math.round(alongM),
        offRouteM: Math.round(offsetM),
      }))
      .sort((a, b) => a.alongM - b.alongM);
  };
}
