import type { RequestOf } from '../../core/api/contract';
import { MAX_ROAD_CELLS_PER_CALL } from '../../core/api/roadData';
import { ROAD_GRID } from '../../core/geo/grid';
import { boundsAround, distanceM, type LatLon } from '../../core/geo/point';
import type { Backend } from '../../shared/services/remote';
import type { RoadCache } from './roadCache';

/** In open country the radius ends the fetch, and in a city the bytes do. */
const AROUND_RADIUS_M = 30_000;
export const AROUND_BYTES = 3_000_000;
/** On a route the engine looks along the line, so a narrow strip will do. */
const ROUTE_STRIP_M = 400;
/** About 330 m, so that the strip's squares overlap. */
const STEP_DEG = 0.003;
const ROUTE_BYTES = 12_000_000;

function cellsAround(centreCell: number): number[] {
  const centre = ROAD_GRID.centreOf(centreCell);
  return ROAD_GRID.cellsIn(boundsAround(centre, AROUND_RADIUS_M))
    .map(cell => ({ cell, awayM: distanceM(centre, ROAD_GRID.centreOf(cell)) }))
    .filter(({ awayM }) => awayM <= AROUND_RADIUS_M)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ cell }) => cell);
}

/** In the order that the line passes them. */
function cellsAlong(line: readonly LatLon[]): number[] {
  const cells = new Set<number>();
  const add = (point: LatLon) =>
    ROAD_GRID.cellsIn(boundsAround(point, ROUTE_STRIP_M)).forEach(cell =>
      cells.add(cell),
    );

  let from: LatLon | undefined;
  line.forEach((to, index) => {
    if (!from) add((from = to));
    const [north, east] = [to.lat - from.lat, to.lon - from.lon];
    const steps = Math.ceil(Math.hypot(north, east) / STEP_DEG);
    if (steps <= 1 && index < line.length - 1) return;
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      add({ lat: from.lat + north * part, lon: from.lon + east * part });
    }
    from = to;
  });
  return [...cells];
}

/** Keeps the cache filled around the driver, and then along their route. */
export class RoadFetcher {
  private around: number[] = [];
  private along: number[] = [];
  /** Cells that the server has answered for since `recheck`. */
  private readonly checked = new Set<number>();
  private readonly repaired = new Set<number>();

  constructor(
    private readonly cache: RoadCache,
    private readonly backend: Backend,
    private readonly onReply: (changedCells: number[]) => void,
  ) {}

  /** False if that changes nothing. */
  moveTo(point: LatLon): boolean {
    const cell = ROAD_GRID.cellAt(point);
    if (cell === this.around[0]) return false;
    this.around = cellsAround(cell);
    return true;
  }

  follow(line: readonly LatLon[]): void {
    this.along = cellsAlong(line);
  }

  recheck(): void {
    this.checked.clear();
    this.repaired.clear();
  }

  /** Asks again for a damaged cell, but only once, as the server's copy may be at fault. */
  repair(cell: number): void {
    if (!this.repaired.has(cell)) this.checked.delete(cell);
    this.repaired.add(cell);
  }

  /** One at a time. */
  async fetch(): Promise<void> {
    await this.cache.loaded;
    for (let cells = this.next(); cells.length > 0; cells = this.next()) {
      const reply = await this.backend.call('roadCells', { cells });
      const changed = await this.cache.store(reply.cells);
      for (const { cell } of reply.cells) this.checked.add(cell);
      this.onReply(changed);
    }
  }

  private next() {
    const along = this.unchecked(this.along, ROUTE_BYTES);
    const around = this.unchecked(this.around, AROUND_BYTES);
    const cells = around.length > 0 ? around : along;
    return cells.slice(0, MAX_ROAD_CELLS_PER_CALL);
  }

  private unchecked(wanted: readonly number[], budgetBytes: number) {
    const cells: RequestOf<'roadCells'>['cells'] = [];
    let bytes = 0;
    for (const cell of wanted) {
      if (bytes >= budgetBytes) break;
      const held = this.cache.want(cell);
      bytes += held?.bytes ?? 0;
      if (!this.checked.has(cell)) cells.push({ cell, hash: held?.hash });
    }
    return cells;
  }
}
