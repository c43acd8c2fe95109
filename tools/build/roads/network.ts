import type { Bounds, LatLon } from '../../../src/core/geo/point';
import { Column, orderById } from '../../osm/column';
import type { OsmWay } from '../../osm/elements';
import type { NodeIndex } from '../../osm/nodeIndex';
import { nameOf, type WayRules } from '../../osm/roadTags';

/** A road's way, or a part of it between nodes that the file lacks. */
export interface Way {
  id: number;
  name: string;
  rules: WayRules;
  /** Its first and last vertex. */
  first: number;
  last: number;
}

const NONE = -1;

/**
 * Every road and how they join. A vertex is one node's place on one way; vertices are numbered
 * way after way, so that a country's worth fits in a few typed arrays.
 */
export class Network {
  private readonly wayOfVertex: Int32Array;
  /** With `nextVertex`, a linked list of the vertices at each node. */
  private readonly firstVertex: Int32Array;
  private readonly nextVertex: Int32Array;

  constructor(
    private readonly nodes: NodeIndex,
    /** In id order. */
    readonly ways: readonly Way[],
    private readonly nodeOfVertex: Int32Array,
  ) {
    this.wayOfVertex = new Int32Array(nodeOfVertex.length);
    ways.forEach((way, i) => this.wayOfVertex.fill(i, way.first, way.last + 1));
    this.firstVertex = new Int32Array(nodes.size).fill(NONE);
    this.nextVertex = new Int32Array(nodeOfVertex.length);
    for (let vertex = nodeOfVertex.length - 1; vertex >= 0; vertex--) {
      const node = nodeOfVertex[vertex]!;
      this.nextVertex[vertex] = this.firstVertex[node]!;
      this.firstVertex[node] = vertex;
    }
  }

  wayAt(vertex: number): Way {
    return this.ways[this.wayOfVertex[vertex]!]!;
  }

  pointAt(vertex: number): LatLon {
    return this.nodes.at(this.nodeOfVertex[vertex]!);
  }

  /** From one vertex of a way to another, in either direction. */
  pointsBetween(from: number, to: number): LatLon[] {
    const points = [this.pointAt(from)];
    const step = Math.sign(to - from);
    for (let at = from; at !== to; at += step)
      points.push(this.pointAt(at + step));
    return points;
  }

  boundsBetween(first: number, last: number): Bounds {
    const bounds = { south: 90, west: 180, north: -90, east: -180 };
    for (let vertex = first; vertex <= last; vertex++) {
      const { lat, lon } = this.pointAt(vertex);
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, lon);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, lon);
    }
    return bounds;
  }

  /** Null when there are no roads. */
  bounds(): Bounds | null {
    const { length } = this.nodeOfVertex;
    return length > 0 ? this.boundsBetween(0, length - 1) : null;
  }

  nodeIdAt(vertex: number): number {
    return this.nodes.idAt(this.nodeOfVertex[vertex]!);
  }

  /** Whether another way, or another part of this one, uses the same node. */
  isShared(vertex: number): boolean {
    const first = this.firstVertex[this.nodeOfVertex[vertex]!]!;
    return this.nextVertex[first] !== NONE;
  }

  /** Every vertex at the same node, this one included, lowest first. */
  verticesWith(vertex: number): number[] {
    return this.verticesAt(this.nodeOfVertex[vertex]!);
  }

  /** None for a node that is on no road. */
  verticesOfNode(id: number): number[] {
    return this.verticesAt(this.nodes.indexOf(id));
  }

  private verticesAt(node: number): number[] {
    const vertices: number[] = [];
    let vertex = this.firstVertex[node] ?? NONE;
    for (; vertex !== NONE; vertex = this.nextVertex[vertex]!) {
      vertices.push(vertex);
    }
    return vertices;
  }
}

/** Holds roads until every node is known: a hand-written file may list its nodes last. */
export class NetworkCollector {
  private readonly ways: Way[] = [];
  private readonly refs = new Column(Float64Array);

  add({ id, refs, tags = {} }: OsmWay, rules: WayRules): void {
    const first = this.refs.length;
    for (const ref of refs) this.refs.push(ref);
    const last = this.refs.length - 1;
    this.ways.push({ id, name: nameOf(tags), rules, first, last });
  }

  finish(nodes: NodeIndex, onCut: (wayId: number) => void): Network {
    const refs = this.refs.values();
    const vertices = new Column(Int32Array);
    const parts: Way[] = [];
    for (const at of orderById(Float64Array.from(this.ways, way => way.id))) {
      const way = this.ways[at]!;
      const runs = nodes.runsOf(refs.subarray(way.first, way.last + 1));
      if (runs.length > 1) onCut(way.id);
      for (const run of runs.filter(({ length }) => length >= 2)) {
        const first = vertices.length;
        for (const node of run) vertices.push(node);
        parts.push({ ...way, first, last: vertices.length - 1 });
      }
    }
    return new Network(nodes, parts, vertices.values());
  }
}
