import type { LatLon } from '../../src/core/geo/point';
import type { Hazard } from '../../src/core/hazards/hazard';
import type { Extract } from './extract';

/** What the first pass over an extract hands on to the routing and search steps. */
export interface BuildContext extends Pick<
  Extract,
  'nodes' | 'features' | 'relations'
> {
  /** The OSM file. */
  osm: string;
  /** The data folder being written. */
  dir: string;
  /** From OSM and the survey sheets. */
  hazards: readonly Hazard[];
  /** From the survey sheets alone. */
  surveyed: readonly Hazard[];
  inStreetGrid(point: LatLon): boolean;
}
