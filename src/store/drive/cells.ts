import { cellsNeeded, World } from '../../core/alerts/world';
import { distanceM, type LatLon } from '../../core/geo/point';
import {
  fetchRoadsAround,
  onCellsChanged,
  readHazardCell,
  readRoadCell,
} from '../roadData';

/** Far less than the margin that `cellsNeeded` leaves beyond the lookahead. */
const RECHECK_M = 100;

/** What the engine knows: only the cells near the vehicle. */
export const world = new World();

/** Keeps one layer of the world in step with the cache. */
function layer<Content>(
  read: (cell: number) => Promise<Content | null>,
  put: (cell: number, content: Content | null) => void,
) {
  let wanted = new Set<number>();
  let reading = Promise.resolve();
  // One at a time, so that an older read never lands on a newer one and fixes get in between.
  const load = (cell: number) => {
    reading = reading
      .then(() => (wanted.has(cell) ? read(cell) : null))
      .then(content => put(cell, wanted.has(cell) ? content : null))
      // Forgetting the cell has it read again at the next check.
      .catch(() => void wanted.delete(cell));
  };
  return {
    want(cells: readonly number[]) {
      const before = wanted;
      wanted = new Set(cells);
      before.forEach(cell => wanted.has(cell) || put(cell, null));
      cells.filter(cell => !before.has(cell)).forEach(load);
    },
    reload(cells: readonly number[] | 'all' = []) {
      [...wanted]
        .filter(cell => cells === 'all' || cells.includes(cell))
        .forEach(load);
    },
  };
}

const roads = layer(readRoadCell, (cell, edges) => world.setRoads(cell, edges));
const hazards = layer(readHazardCell, (cell, all) =>
  world.setHazards(cell, all),
);
let checkedAt: LatLon | null = null;

export function loadCellsAround(position: LatLon): void {
  void fetchRoadsAround(position);
  if (checkedAt && distanceM(checkedAt, position) < RECHECK_M) return;
  checkedAt = position;
  const needed = cellsNeeded(position);
  roads.want(needed.roads);
  hazards.want(needed.hazards);
}

export function startCells(): void {
  onCellsChanged(change => {
    roads.reload(change.roads);
    hazards.reload(change.hazards);
  });
}
