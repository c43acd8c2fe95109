import { accessSync } from 'node:fs';
import type { StopKind } from '../../../src/core/api/geo';
import type { LatLon } from '../../../src/core/geo/point';
import { dataPaths } from '../dataset';
import { coverageOf } from '../routing/coverage';
import { openPlaceIndex } from './placeIndex';
import { findPlaces } from './search';
import { indexStops } from './stops';

export type Places = ReturnType<typeof openPlaces>;

/** The search and the stops of a data folder. */
export function openPlaces(dataDir: string) {
  const {
    south = 0,
    west = 0,
    north = 0,
    east = 0,
  } = coverageOf(dataDir) ?? {};
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const file = dataPaths(dataDir).places;
  // SQLite would create a missing file.
  accessSync(file);
  const index = openPlaceIndex(file);
  let stops: ReturnType<typeof indexStops> | undefined;
  return {
    search: (text: string, near?: LatLon | null) =>
      findPlaces(index, text, near ?? middle),
    stopsAlong: (line: string, kinds: readonly StopKind[]) =>
      (stops ??= indexStops(index))(line, kinds),
  };
}
