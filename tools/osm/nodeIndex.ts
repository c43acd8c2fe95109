import type { LatLon } from '../../src/core/geo/point';
import { Column, indexInSorted, orderById } from './column';
import type { OsmNode } from './elements';

/** OSM's own precision. */
const UNITS_PER_DEGREE = 1e7;

/** The position of every node, in 16 bytes each. A `Map` stops at 16.7 million; Vietnam has 40. */
export class NodeIndex {
  constructor(
    private readonly ids: Float64Array,
    private readonly lats: Int32Array,
    private readonly lons: Int32Array,
  ) {}

  get size(): number {
    return this.ids.length;
  }

  /** The node's rank in id order, or -1 if the file lacks it. */
  indexOf(id: number): number {
    return indexInSorted(this.ids, id);
  }

  idAt(index: number): number {
    return this.ids[index]!;
  }

  at(index: number): LatLon {
    return {
      lat: this.lats[index]! / UNITS_PER_DEGREE,
      lon: this.lons[index]! / UNITS_PER_DEGREE,
    };
  }

  get(id: number): LatLon | undefined {
    const index = this.indexOf(id);
    return index < 0 ? undefined : this.at(index);
  }

  /**
   * A way's nodes by rank, cut wherever the file lacks one: a line across the gap would be a
   * road that is not there. A run may hold one node or none.
   */
  runsOf(refs: Iterable<number>): number[][] {
    const runs: number[][] = [[]];
    for (const ref of refs) {
      const index = this.indexOf(ref);
      const run = runs.at(-1)!;
      if (index < 0) runs.push([]);
      else if (index !== run.at(-1)) run.push(index);
    }
    return runs;
  }
}

export class NodeCollector {
  private readonly ids = new Column(Float64Array);
  private readonly lats = new Column(Int32Array);
  private readonly lons = new Column(Int32Array);

  add({ id, lat, lon }: OsmNode): void {
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  finish(): NodeIndex {
    const ids = this.ids.values();
    const lats = this.lats.values();
    const lons = this.lons.values();
    if (ids.every((id, i) => i === 0 || ids[i - 1]! < id)) {
      return new NodeIndex(ids, lats, lons);
    }
    const order = orderById(ids);
    return new NodeIndex(
      new Float64Array(order).map(at => ids[at]!),
      order.map(at => lats[at]!),
      order.map(at => lons[at]!),
    );
  }
}
