import Flatbush from 'flatbush';
import { boundsAround, distanceM, type LatLon } from '../geo/point';
import { Estimate, type Motion } from './estimate';
import { angleBetween, Line, type Foot } from './line';

/** A vehicle further than this from the route, or than its GPS could have drifted, is astray. */
const ASTRAY_M = 35;
const ASTRAY_DRIFTS = 3.5;
/** So is one that drives against the route. */
const AGAINST_DEG = 120;
/** It has left the route after being astray for both of these. */
const LEFT_AFTER_S = 3;
const LEFT_AFTER_M = 15;
/** The way out of a car park may lead this far from a route's start before it joins the route. */
const AWAY_M = 150;
/** Coming back takes a closer approach than leaving, so that the two do not alternate. */
const REJOIN_SHARE = 0.7;
/** Where the route passes twice, a later pass must be this much nearer to be the one. */
const LATER_PASS_M = 15;
/** The route is indexed in pieces of this length. */
const PIECE_M = 1000;

const toleranceM = ({ driftM }: Motion): number =>
  Math.max(ASTRAY_M, ASTRAY_DRIFTS * driftM);

/**
 * How far along a route the vehicle is. Each fix is compared only with the
 * stretch that it could have reached, so the route's length costs nothing and
 * progress cannot jump where the route crosses or overlaps itself.
 */
export class RouteProgress {
  readonly line: Line;
  alongM = 0;
  offRoute = false;
  private estimate: Estimate | null = null;
  private joined = false;
  private nearestToStartM = Infinity;
  private astrayS = 0;
  private astrayM = 0;
  private readonly pieces: Flatbush;

  constructor(points: readonly LatLon[]) {
    this.line = Line.through(points);
    this.pieces = new Flatbush(Math.floor(this.line.lengthM / PIECE_M) + 1);
    for (let i = 0; i < this.pieces.numItems; i++) {
      const box = this.line.bounds(i * PIECE_M, (i + 1) * PIECE_M, 0);
      this.pieces.add(box.west, box.south, box.east, box.north);
    }
    this.pieces.finish();
  }

  /** False also before the vehicle has reached the route. */
  get following(): boolean {
    return this.estimate !== null;
  }

  update(motion: Motion): void {
    const fitted = this.estimate?.advanced(motion).fit(this.line, 0, motion);
    if (fitted && this.agrees(fitted, motion)) return this.accept(fitted);

    this.astrayS += motion.elapsedS;
    this.astrayM += motion.travelledM;
    this.offRoute ||= this.joined
      ? this.astrayS >= LEFT_AFTER_S && this.astrayM >= LEFT_AFTER_M
      : this.drivesAway(motion);
    this.estimate = (!this.offRoute && fitted) || null;
    if (this.estimate) return;
    const foot = this.find(motion);
    const found =
      foot && Estimate.around(foot.alongM, motion).fit(this.line, 0, motion);
    if (found) this.accept(found);
  }

  private drivesAway(motion: Motion): boolean {
    const fromStartM = distanceM(motion, this.line.pointAt(0));
    this.nearestToStartM = Math.min(this.nearestToStartM, fromStartM);
    return fromStartM > this.nearestToStartM + AWAY_M;
  }

  private accept(estimate: Estimate): void {
    this.joined = true;
    this.estimate = estimate;
    this.alongM = Math.max(0, Math.min(estimate.alongM, this.line.lengthM));
    this.offRoute = false;
    this.astrayS = 0;
    this.astrayM = 0;
  }

  private agrees({ alongM }: Estimate, motion: Motion): boolean {
    const { line } = this;
    return (
      distanceM(motion, line.pointAt(alongM)) <= toleranceM(motion) &&
      (motion.headingDeg === null ||
        angleBetween(motion.headingDeg, line.bearingAt(alongM)) < AGAINST_DEG)
    );
  }

  /** Where the vehicle joins the route: the first pass that is still to come, or else the last one behind. */
  private find(motion: Motion): Foot | null {
    // Waiting at a junction that the route crosses is not being back on it.
    if (this.offRoute && motion.headingDeg === null) return null;
    const radiusM = REJOIN_SHARE * toleranceM(motion);
    const { west, south, east, north } = boundsAround(motion, radiusM);
    const feet = this.pieces
      .search(west, south, east, north)
      .sort((a, b) => a - b)
      .flatMap(piece => this.feetIn(piece, motion))
      .filter(foot => foot.offsetM <= radiusM);
    const nearestM = Math.min(...feet.map(foot => foot.offsetM));
    const passes = feet.filter(foot => foot.offsetM <= nearestM + LATER_PASS_M);
    return (
      passes.find(foot => foot.alongM >= this.alongM - ASTRAY_M) ??
      passes.pop() ??
      null
    );
  }

  /** One for each segment, since a piece can hold both ways of a there-and-back. */
  private feetIn(piece: number, motion: Motion): Foot[] {
    const { line } = this;
    const first = line.segmentAt(piece * PIECE_M);
    const last = line.segmentAt((piece + 1) * PIECE_M);
    return line.alongM
      .slice(first, last + 1)
      .flatMap(atM => line.nearest(motion, motion.headingDeg, atM, atM) ?? []);
  }
}
