import { ROAD_GRID } from '../geo/grid';
import { bearingDeg, boundsAround, type LatLon } from '../geo/point';
import type { VehicleClass } from '../vehicles/vehicles';
import { CellIndex } from './cellIndex';
import { Line, type Foot } from './line';
import type { Road, RoadEdge } from './road';

/** A road's direction at a junction is taken over this length, which irons out the kinks drawn there. */
const MOUTH_M = 20;
/** About a metre: cells of different builds may round a node differently. */
const NODE_SLACK_DEG = 0.00001;

function reversed(coords: readonly number[]): number[] {
  const result: number[] = [];
  for (let i = coords.length - 2; i >= 0; i -= 2) {
    result.push(coords[i]!, coords[i + 1]!);
  }
  return result;
}

/** An edge in one direction, lawful or not. What follows from it is worked out on first use. */
export class Arc {
  readonly road: Road;
  readonly reverse: Arc;
  /** The classes that may drive it. */
  readonly classes: readonly VehicleClass[];
  /** False against a one-way. A private road has traffic though no class is allowed on it. */
  readonly hasTraffic: boolean;
  readonly endNode: number;
  private readonly forward: boolean;
  private measured: Line | null = null;
  private onward: Arc[] | null = null;

  constructor(
    private readonly graph: RoadGraph,
    readonly edge: RoadEdge,
    opposite?: Arc,
  ) {
    this.road = edge.road;
    this.forward = !opposite;
    const { forward, backward } = edge.road;
    this.classes = opposite ? backward : forward;
    this.hasTraffic =
      this.classes.length > 0 || forward.length + backward.length === 0;
    this.endNode = opposite ? edge.fromNode : edge.toNode;
    this.reverse = opposite ?? new Arc(graph, edge, this);
  }

  get line(): Line {
    return (this.measured ??= new Line(
      this.forward ? this.edge.coords : reversed(this.edge.coords),
    ));
  }

  get end(): LatLon {
    const { coords } = this.edge;
    const at = this.forward ? coords.length - 2 : 0;
    return { lat: coords[at]!, lon: coords[at + 1]! };
  }

  /** Every other arc that leaves its end. */
  get exits(): readonly Arc[] {
    return (this.onward ??= this.graph
      .leavingEndOf(this)
      .filter(arc => arc !== this.reverse));
  }

  get startDeg(): number {
    const { line } = this;
    return line.bearings.length === 1 || line.alongM[1]! >= MOUTH_M
      ? line.bearings[0]!
      : bearingDeg(this.reverse.end, line.pointAt(MOUTH_M));
  }

  get endDeg(): number {
    const { line } = this;
    const last = line.bearings.length - 1;
    return last === 0 || line.lengthM - line.alongM[last]! >= MOUTH_M
      ? line.bearings[last]!
      : bearingDeg(line.pointAt(line.lengthM - MOUTH_M), this.end);
  }

  /** True also of the arc that stood for this one before its cell was loaded again. */
  sameAs(other: Arc): boolean {
    return this.forward === other.forward && sameEdge(this.edge, other.edge);
  }
}

const sameEdge = (a: RoadEdge, b: RoadEdge): boolean =>
  a.fromNode === b.fromNode && a.toNode === b.toNode && a.wayId === b.wayId;

export interface NearArc {
  arc: Arc;
  foot: Foot;
}

/**
 * The loaded road cells as one network. Only the arcs that are asked for are
 * made, so loading a cell costs no more than sorting its edges into tiles.
 */
export class RoadGraph {
  private readonly edges = new CellIndex<RoadEdge>(
    ROAD_GRID,
    edge => edge.coords,
  );
  /** The forward arcs made so far, by the node that they leave. */
  private readonly arcs = new Map<number, Arc[]>();

  /** Arcs from an earlier revision must be looked up again with `current`. */
  get revision(): number {
    return this.edges.revision;
  }

  setCell(cell: number, edges: readonly RoadEdge[] | null): void {
    const before = this.revision;
    this.edges.set(cell, edges);
    if (this.revision !== before) this.arcs.clear();
  }

  /** Each edge within a radius, as its forward arc. */
  near(point: LatLon, radiusM: number): NearArc[] {
    const found: NearArc[] = [];
    this.edges.search(boundsAround(point, radiusM)).forEach(edge => {
      const arc = this.arcOf(edge);
      const foot = arc.line.nearest(point, null);
      if (foot && foot.offsetM <= radiusM) found.push({ arc, foot });
    });
    return found;
  }

  /** The arcs within a radius that carry traffic in a direction. */
  running(point: LatLon, radiusM: number, wayDeg: number): NearArc[] {
    const found: NearArc[] = [];
    const consider = (arc: Arc) => {
      const foot = arc.hasTraffic && arc.line.nearest(point, wayDeg);
      if (foot && foot.offsetM <= radiusM) found.push({ arc, foot });
    };
    this.edges.search(boundsAround(point, radiusM)).forEach(edge => {
      const arc = this.arcOf(edge);
      consider(arc);
      consider(arc.reverse);
    });
    return found;
  }

  leavingEndOf({ end, endNode }: Arc): Arc[] {
    const arcs: Arc[] = [];
    const around = {
      south: end.lat - NODE_SLACK_DEG,
      west: end.lon - NODE_SLACK_DEG,
      north: end.lat + NODE_SLACK_DEG,
      east: end.lon + NODE_SLACK_DEG,
    };
    this.edges.search(around).forEach(edge => {
      if (edge.fromNode !== endNode && edge.toNode !== endNode) return;
      const forward = this.arcOf(edge);
      const arc = edge.fromNode === endNode ? forward : forward.reverse;
      if (!arcs.includes(arc)) arcs.push(arc);
    });
    return arcs;
  }

  current(old: Arc): Arc | undefined {
    return this.leavingEndOf(old.reverse).find(arc => arc.sameAs(old));
  }

  /** An edge that crosses a border is in both cells, and has one arc. */
  private arcOf(edge: RoadEdge): Arc {
    let known = this.arcs.get(edge.fromNode);
    if (!known) this.arcs.set(edge.fromNode, (known = []));
    for (let i = 0; i < known.length; i++) {
      const arc = known[i]!;
      if (arc.edge === edge || sameEdge(arc.edge, edge)) return arc;
    }
    const arc = new Arc(this, edge);
    known.push(arc);
    return arc;
  }
}
