import { join } from 'node:path';
import type { LatLon } from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { dataPaths } from '../dataset';

/** An entry ban or a size limit, with the meaning that a sign of these fields has. */
export type Closure = Pick<Hazard, 'subtype'> &
  Partial<
    Pick<
      Hazard,
      | 'appliesTo'
      | 'hours'
      | 'restrictHeightM'
      | 'restrictWidthM'
      | 'restrictWeightT'
    >
  >;

/** A stretch of road that is closed to some vehicles, from its first point towards its last. */
export interface Barrier {
  points: LatLon[];
  closures: readonly Closure[];
}

/** Valhalla's lines have six decimals. Positions go into it rounded alike, so they come back unchanged. */
export const UNITS_PER_DEGREE = 1e6;

/** What the tiles cannot say. */
export interface RoadRules {
  barriers: Barrier[];
  /** The points on the road at which a toll station charges. */
  booths: LatLon[];
}

export function routingPaths(dataDir: string) {
  const dir = dataPaths(dataDir).valhalla;
  return { tiles: join(dir, 'tiles'), rules: join(dir, 'rules.json') };
}
