import type { LatLon } from '../../../src/core/geo/point';
import { Line } from '../../../src/core/roads/line';
import type { Direction } from '../../osm/access';
import type { Passage } from '../../osm/roadTags';
import type { Network, Way } from './network';

/** A place on a road, and the way that traffic faces there. */
export interface Pose extends LatLon {
  bearingDeg: number;
}

export const turnedRound = (pose: Pose): Pose => ({
  ...pose,
  bearingDeg: (pose.bearingDeg + 180) % 360,
});

/** A road as seen from one of its nodes, as far as the next junction or the end of the way. */
export class Arm {
  readonly way: Way;

  private constructor(
    private readonly network: Network,
    readonly vertex: number,
    private readonly step: 1 | -1,
  ) {
    this.way = network.wayAt(vertex);
  }

  /** Every arm of the node that these vertices share. */
  static allAt(network: Network, vertices: readonly number[]): Arm[] {
    const arms: Arm[] = [];
    for (const vertex of vertices) {
      const { first, last } = network.wayAt(vertex);
      if (vertex > first) arms.push(new Arm(network, vertex, -1));
      if (vertex < last) arms.push(new Arm(network, vertex, 1));
    }
    return arms;
  }

  /** Made of node ids, so it outlasts the splitting and reversing of ways. */
  get key(): string {
    const { network, vertex, step } = this;
    return `${network.nodeIdAt(vertex)}>${network.nodeIdAt(vertex + step)}`;
  }

  /** The direction along the way of traffic that arrives by this arm. */
  get arrival(): Direction {
    return this.step === 1 ? 'backward' : 'forward';
  }

  get departure(): Direction {
    return this.step === 1 ? 'forward' : 'backward';
  }

  get inbound(): Passage {
    return this.way.rules[this.arrival];
  }

  get outbound(): Passage {
    return this.way.rules[this.departure];
  }

  /** The vertex at the far end. */
  private get end(): number {
    const limit = this.step === 1 ? this.way.last : this.way.first;
    let at = this.vertex + this.step;
    while (at !== limit && !this.network.isShared(at)) at += this.step;
    return at;
  }

  /** Facing away from the node, this far out but never past the middle, where the next junction is nearer. */
  poseAt(metres: number): Pose {
    const line = Line.through(
      this.network.pointsBetween(this.vertex, this.end),
    );
    const atM = Math.min(metres, line.lengthM / 2);
    return { ...line.pointAt(atM), bearingDeg: line.bearingAt(atM) };
  }
}
