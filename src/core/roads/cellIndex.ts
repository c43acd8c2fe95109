import type { Grid } from '../geo/grid';
import type { Bounds } from '../geo/point';

/** Tiles along each side of a cell. A road cell's are then about a city block. */
const SIDE = 20;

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
  private readonly perDegree: number;

  constructor(
    private readonly cell: Bounds,
    private readonly items: readonly Item[],
    coordsOf: (item: Item) => readonly number[],
  ) {
    const boxes = new Float64Array(4 * items.length);
    const tiles = new Array<number[] | undefined>(SIDE * SIDE);
    this.perDegree = SIDE / (cell.north - cell.south);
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
          (tiles[row * SIDE + column] ??= []).push(i);
        }
      }
    }
  }

  contains({ south, west, north, east }: Bounds): boolean {
    const { cell } = this;
    return (
      south > cell.south &&
      north < cell.north &&
      west > cell.west &&
      east < cell.east
    );
  }

  collect({ south, west, north, east }: Bounds, found: Item[]): void {
    const { boxes, cell, items, tiles } = this;
    const lastRow = this.tile(north - cell.south);
    const firstColumn = this.tile(west - cell.west);
    const lastColumn = this.tile(east - cell.west);
    for (let row = this.tile(south - cell.south); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const tile = tiles[row * SIDE + column];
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
    const tile = (degreesIntoCell * this.perDegree) | 0;
    return tile < 0 ? 0 : tile < SIDE ? tile : SIDE - 1;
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
  /** Most searches fall in the same cell as the one before. */
  private latest: Tiles<Item> | undefined;

  constructor(
    private readonly grid: Grid,
    private readonly coordsOf: (item: Item) => readonly number[],
  ) {}

  set(cell: number, items: readonly Item[] | null): void {
    this.latest = undefined;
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
    if (this.latest?.contains(bounds)) {
      this.latest.collect(bounds, found);
      return found;
    }
    for (const cell of this.grid.cellsIn(bounds)) {
      this.searched.add(cell);
      this.latest = this.cells.get(cell);
      this.latest?.collect(bounds, found);
    }
    return found;
  }
}
