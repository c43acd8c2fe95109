import type { LatLon } from '../../../src/core/geo/point';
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

  /** A way is cut at a missing node, as a line across the gap would be a road that is not there. */
  finish(nodes: NodeIndex, onCut: (wayId: number) => void): Network {
    const refs = this.refs.values();
    const vertices = new Column(Int32Array);
    const parts: Way[] = [];
    for (const at of orderById(Float64Array.from(this.ways, way => way.id))) {
      const way = this.ways[at]!;
      const runs: number[][] = [[]];
      for (let ref = way.first; ref <= way.last; ref++) {
        const node = nodes.indexOf(refs[ref]!);
        const run = runs.at(-1)!;
        if (node === NONE) runs.push([]);
        else if (node !== run.at(-1)) run.push(node);
      }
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
