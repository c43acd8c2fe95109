import { HAZARD_GRID, ROAD_GRID, type Grid } from '../geo/grid';
import { boundsAround, distanceM, type LatLon } from '../geo/point';
import type { Hazard } from '../hazards/hazard';
import { CellIndex } from '../roads/cellIndex';
import { RoadGraph } from '../roads/graph';
import type { RoadEdge } from '../roads/road';

/** The longest camera warning, and time to read a cell before the path ahead reaches it. */
const LOADED_M = 2000;

/** The cells that the engine wants in its world while the vehicle is here, nearest first. */
export function cellsNeeded(at: LatLon): {
  roads: number[];
  hazards: number[];
} {
  const bounds = boundsAround(at, LOADED_M);
  const nearestFirst = (grid: Grid) =>
    grid
      .cellsIn(bounds)
      .map(cell => ({ cell, awayM: distanceM(at, grid.centreOf(cell)) }))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ cell }) => cell);
  return { roads: nearestFirst(ROAD_GRID), hazards: nearestFirst(HAZARD_GRID) };
}

/** The roads and hazards around the vehicle. Setting a cell again replaces it, and null unloads it. */
export class World {
  readonly roads = new RoadGraph();
  readonly hazards = new CellIndex<Hazard>(HAZARD_GRID, ({ lat, lon }) => [
    lat,
    lon,
  ]);

  /** Goes up whenever something that was read from the world changes. */
  get revision(): number {
    return this.roads.revision + this.hazards.revision;
  }

  setRoads(cell: number, edges: readonly RoadEdge[] | null): void {
    this.roads.setCell(cell, edges);
  }

  setHazards(cell: number, hazards: readonly Hazard[] | null): void {
    this.hazards.set(cell, hazards);
  }
}
