import { openRoadCells, readHazards } from '../../functions/src/dataset';
import { HAZARD_GRID } from '../../src/core/geo/grid';
import { decodeRoadCell } from '../../src/core/roads/cellCodec';
import type { Cells } from './replay';

/** A built data folder, served by cell as the phone's cache would. */
export function openCells(dir: string): Cells {
  const hazards = HAZARD_GRID.group(readHazards(dir));
  const roads = openRoadCells(dir);
  return {
    hazards: cell => hazards.get(cell) ?? null,
    roads(cell) {
      const stored = roads.get(cell);
      return stored ? decodeRoadCell(stored.text) : null;
    },
  };
}
