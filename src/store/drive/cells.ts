import { cellsNeeded, World } from '../../core/alerts/world';
import { CellWindow } from '../../core/geo/cellWindow';
import type { LatLon } from '../../core/geo/point';
import {
  fetchRoadsAround,
  onCellsChanged,
  readHazardCell,
  readRoadCell,
} from '../roadData';

/** What the engine knows: only the cells near the vehicle. */
export const world = new World();

const roads = new CellWindow(readRoadCell, world.setRoads.bind(world));
const hazards = new CellWindow(readHazardCell, world.setHazards.bind(world));

export function loadCellsAround(position: LatLon): void {
  void fetchRoadsAround(position);
  const needed = cellsNeeded(position);
  roads.moveTo(needed.roads).catch(console.warn);
  hazards.moveTo(needed.hazards).catch(console.warn);
}

export function startCells(): void {
  onCellsChanged(change => {
    roads.reload(change.roads ?? []).catch(console.warn);
    hazards.reload(change.hazards ?? []).catch(console.warn);
  });
}
