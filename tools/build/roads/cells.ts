import { createHash } from 'node:crypto';
import Database from 'libsql';
import { ROAD_GRID } from '../../../src/core/geo/grid';
import type { LatLon } from '../../../src/core/geo/point';
import { encodeRoadCell } from '../../../src/core/roads/cellCodec';
import { withProgress } from '../../cli/progress';
import { cutWay, edgesOf, type Stretch } from './edges';
import type { Network } from './network';
import type { StreetGrid } from './streetGrid';

/** About 1 m: a line that clips a corner by less than this is left out of that cell. */
const CORNER_DEG = 0.00001;
/** 72 bits. A phone sends back the hash of each cell that it holds. */
const HASH_LENGTH = 12;

function addCellsTouched(cells: Set<number>, a: LatLon, b: LatLon): void {
  const from = ROAD_GRID.cellAt(a);
  const to = ROAD_GRID.cellAt(b);
  cells.add(from).add(to);
  if (from === to || Math.hypot(a.lat - b.lat, a.lon - b.lon) < CORNER_DEG) {
    return;
  }
  const middle = { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
  addCellsTouched(cells, a, middle);
  addCellsTouched(cells, middle, b);
}

/** For each cell, the ends of its stretches in one flat list: millions of pairs would fill the heap. */
function sortIntoCells(
  network: Network,
  inStreetGrid: StreetGrid,
): [cell: number, ends: number[]][] {
  const byCell = new Map<number, number[]>();
  for (const way of withProgress('Cutting roads', network.ways)) {
    for (const [from, to] of cutWay(network, way, inStreetGrid)) {
      const cells = new Set<number>();
      for (let at = from; at < to; at++) {
        addCellsTouched(cells, network.pointAt(at), network.pointAt(at + 1));
      }
      for (const cell of cells) {
        if (!byCell.has(cell)) byCell.set(cell, []);
        byCell.get(cell)!.push(from, to);
      }
    }
  }
  return [...byCell].sort(([a], [b]) => a - b);
}

export function writeRoadCells(
  file: string,
  network: Network,
  inStreetGrid: StreetGrid,
): { roadCells: number; roadEdges: number } {
  const cells = sortIntoCells(network, inStreetGrid);
  let roadEdges = 0;
  const db = new Database(file);
  try {
    db.exec(`
      CREATE TABLE cells (id INTEGER PRIMARY KEY, hash TEXT NOT NULL, text TEXT NOT NULL);
      BEGIN;`);
    const insert = db.prepare('INSERT INTO cells VALUES (?, ?, ?)');
    for (const [cell, ends] of withProgress('Writing road cells', cells)) {
      const stretches: Stretch[] = [];
      for (let i = 0; i < ends.length; i += 2) {
        stretches.push([ends[i]!, ends[i + 1]!]);
        if (ROAD_GRID.cellAt(network.pointAt(ends[i]!)) === cell) roadEdges++;
      }
      const text = encodeRoadCell(edgesOf(network, stretches, inStreetGrid));
      const hash = createHash('sha256').update(text).digest('base64url');
      insert.run(cell, hash.slice(0, HASH_LENGTH), text);
    }
    db.exec('COMMIT');
  } finally {
    db.close();
  }
  return { roadCells: cells.length, roadEdges };
}
