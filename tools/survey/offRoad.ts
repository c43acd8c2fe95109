import { openRoadCells } from '../../functions/src/dataset';
import { ROAD_GRID } from '../../src/core/geo/grid';
import { boundsAround } from '../../src/core/geo/point';
import type { Hazard } from '../../src/core/hazards/hazard';
import { decodeRoadCell } from '../../src/core/roads/cellCodec';
import { RoadGraph } from '../../src/core/roads/graph';
import { VERGE_M } from '../../src/core/roads/ownership';
import { withProgress } from '../cli/progress';
import type { Survey } from './sheets';

const MAX_LISTED_ROWS = 20;

/** A hazard within `VERGE_M` of a cell border is listed under each adjacent cell. */
function groupByRoadCell(hazards: readonly Hazard[]): [number, Hazard[]][] {
  const byCell = new Map<number, Hazard[]>();
  for (const hazard of hazards) {
    for (const cell of ROAD_GRID.cellsIn(boundsAround(hazard, VERGE_M))) {
      if (!byCell.has(cell)) byCell.set(cell, []);
      byCell.get(cell)!.push(hazard);
    }
  }
  return [...byCell];
}

function findOffRoadHazards(hazards: readonly Hazard[], dataDir: string) {
  const offRoad = new Set(hazards);
  const groups = groupByRoadCell(hazards);
  const roadCells = openRoadCells(dataDir);
  try {
    for (const [cell, group] of withProgress('Checking survey rows', groups)) {
      const stored = roadCells.get(cell);
      if (!stored) continue;
      const graph = new RoadGraph();
      graph.setCell(cell, decodeRoadCell(stored.text));
      for (const hazard of group) {
        if (graph.near(hazard, VERGE_M).length > 0) offRoad.delete(hazard);
      }
    }
  } finally {
    roadCells.close();
  }
  return [...offRoad];
}

/** Returns warning lines for the survey rows that cannot alert on any road in `dataDir`. */
export function listOffRoadRows(
  { hazards, locations }: Survey,
  dataDir: string,
): string[] {
  const offRoad = findOffRoadHazards(hazards, dataDir);
  if (offRoad.length === 0) return [];
  const unlistedCount = offRoad.length - MAX_LISTED_ROWS;
  return [
    `Survey rows over ${VERGE_M} m from every mapped road are kept, but alert only on an unmapped one. Check lat and lon:`,
    ...offRoad
      .slice(0, MAX_LISTED_ROWS)
      .map(({ id, lat, lon }) => `  ${locations.get(id)}: ${lat}, ${lon}`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
  ];
}
