import type { Grid } from '../geo/grid';
import type { Bounds } from '../geo/point';

/** Tiles are about 110 m a side: a city block. */
const TILES_PER_DEGREE = 1000;

function boundsOf(grid: Grid, cell: number): Bounds {
  const { lat, lon } = grid.centreOf(cell);
  const half = (grid.centreOf(1).lon - grid.centreOf(0).lon) / 2;
  return {
    south: lat - half,
    west: lon - half,
    north: lat + half,
    east: lon + half,
  };
}

/** The items of one cell, by the tiles that their boxes touch. */
class Tiles<Item> {
  /** South, west, north, east of each item. */
  private readonly boxes: Float64Array;
  private readonly tiles: (number[] | undefined)[];
  private readonly side: number;

  constructor(
    private readonly cell: Bounds,
    private readonly items: readonly Item[],
    coordsOf: (item: Item) => readonly number[],
  ) {
    const side = Math.round((cell.north - cell.south) * TILES_PER_DEGREE);
    const boxes = new Float64Array(4 * items.length);
    const tiles = new Array<number[] | undefined>(side * side);
    this.side = side;
    this.boxes = boxes;
    this.tiles = tiles;
    for (let i = 0; i < items.length; i++) {
      const coords = coordsOf(items[i]!);
      let south = coords[0]!;
      let west = coords[1]!;
      let north = south;
      let east = west;
      for (let at = 2; at < coords.length; at += 2) {
        const lat = coords[at]!;
        const lon = coords[at + 1]!;
        if (lat < south) south = lat;
        else if (lat > north) north = lat;
        if (lon < west) west = lon;
        else if (lon > east) east = lon;
      }
      boxes[4 * i] = south;
      boxes[4 * i + 1] = west;
      boxes[4 * i + 2] = north;
      boxes[4 * i + 3] = east;
      const lastRow = this.tile(north - cell.south);
      const firstColumn = this.tile(west - cell.west);
      const lastColumn = this.tile(east - cell.west);
      for (let row = this.tile(south - cell.south); row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          (tiles[row * side + column] ??= []).push(i);
        }
      }
    }
  }

  collect({ south, west, north, east }: Bounds, found: Item[]): void {
    const { boxes, cell, items, side, tiles } = this;
    const lastRow = this.tile(north - cell.south);
    const firstColumn = this.tile(west - cell.west);
    const lastColumn = this.tile(east - cell.west);
    for (let row = this.tile(south - cell.south); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const tile = tiles[row * side + column];
        if (!tile) continue;
        for (let i = 0; i < tile.length; i++) {
          const box = 4 * tile[i]!;
          if (
            boxes[box]! <= north &&
            boxes[box + 2]! >= south &&
            boxes[box + 1]! <= east &&
            boxes[box + 3]! >= west
          ) {
            const item = items[tile[i]!]!;
            if (!found.includes(item)) found.push(item);
          }
        }
      }
    }
  }

  private tile(degreesIntoCell: number): number {
    const tile = (degreesIntoCell * TILES_PER_DEGREE) | 0;
    return tile < 0 ? 0 : tile < this.side ? tile : this.side - 1;
  }
}

/**
 * Finds what the loaded cells of a grid hold within a small box. With no JIT,
 * plain tiles are several times quicker than an R-tree to build and to search.
 */
export class CellIndex<Item> {
  /** Goes up whenever the answer to an earlier search may have changed. */
  revision = 0;
  private readonly cells = new Map<number, Tiles<Item>>();
  private readonly searched = new Set<number>();

  constructor(
    private readonly grid: Grid,
    private readonly coordsOf: (item: Item) => readonly number[],
  ) {}

  set(cell: number, items: readonly Item[] | null): void {
    if (items) {
      const bounds = boundsOf(this.grid, cell);
      this.cells.set(cell, new Tiles(bounds, items, this.coordsOf));
    } else {
      this.cells.delete(cell);
    }
    if (this.searched.has(cell)) {
      this.searched.clear();
      this.revision++;
    }
  }

  search(bounds: Bounds): Item[] {
    const found: Item[] = [];
    const cells = this.grid.cellsIn(bounds);
    for (let i = 0; i < cells.length; i++) {
      this.searched.add(cells[i]!);
      this.cells.get(cells[i]!)?.collect(bounds, found);
    }
    return found;
  }
}
