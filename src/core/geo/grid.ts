import type { Bounds, LatLon } from './point';

/** Square cells over the globe, numbered row by row from the south-west. */
export class Grid {
  private readonly columns: number;

  constructor(private readonly cellsPerDegree: number) {
    this.columns = 360 * cellsPerDegree;
  }

  cellAt({ lat, lon }: LatLon): number {
    return this.row(lat) * this.columns + this.column(lon);
  }

  cellsIn({ south, west, north, east }: Bounds): number[] {
    const cells: number[] = [];
    for (let row = this.row(south); row <= this.row(north); row++) {
      for (let col = this.column(west); col <= this.column(east); col++) {
        cells.push(row * this.columns + col);
      }
    }
    return cells;
  }

  group<Item extends LatLon>(items: Iterable<Item>): Map<number, Item[]> {
    const byCell = new Map<number, Item[]>();
    for (const item of items) {
      const cell = this.cellAt(item);
      const others = byCell.get(cell);
      if (others) others.push(item);
      else byCell.set(cell, [item]);
    }
    return byCell;
  }

  centreOf(cell: number): LatLon {
    return {
      lat: (Math.floor(cell / this.columns) + 0.5) / this.cellsPerDegree - 90,
      lon: ((cell % this.columns) + 0.5) / this.cellsPerDegree - 180,
    };
  }

  private row(lat: number): number {
    return Math.floor((lat + 90) * this.cellsPerDegree);
  }

  private column(lon: number): number {
    return Math.floor((lon + 180) * this.cellsPerDegree);
  }
}

// Cell numbers are stored on phones and in built data: changing a size changes those formats.

/** About 2.2 km a side. */
export const ROAD_GRID = new Grid(50);

/** About 5.5 km a side. */
export const HAZARD_GRID = new Grid(20);
