import { ApiError } from '../../../src/core/api/errors';
import type { Bounds } from '../../../src/core/geo/point';
import { readManifest } from '../dataset';

/** The box round a data folder's roads, if it has any. Throws if it has no routing and search. */
export function coverageOf(dataDir: string): Bounds | null {
  const { alertsOnly, bounds } = readManifest(dataDir);
  if (!alertsOnly) return bounds;
  throw new ApiError(
    'no_road_data',
    'The data was built with --alerts-only, so it has no routing or search.',
  );
}
