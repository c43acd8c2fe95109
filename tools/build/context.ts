import type { LatLon } from '../../src/core/geo/point';
import type { Hazard } from '../../src/core/hazards/hazard';
import type { NodeIndex } from '../osm/nodeIndex';

/** What the first pass over an extract hands on to the routing and search steps. */
export interface BuildContext {
  /** The OSM file. */
  osm: string;
  /** The data folder being written. */
  dir: string;
  nodes: NodeIndex;
  /** From OSM and the survey sheets. */
  hazards: readonly Hazard[];
  inStreetGrid(point: LatLon): boolean;
}
