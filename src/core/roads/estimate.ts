import { rulerAt, type LatLon } from '../geo/point';
import { angleBetween, type Line } from './line';

/** What one fix says of the vehicle's movement, with how far to trust each part (standard deviations). */
export interface Motion extends LatLon {
  timeMs: number;
  elapsedS: number;
  speedMps: number;
  /** Since the fix before. */
  travelledM: number;
  travelErrorM: number;
  /** Null when this fix tells nothing new of it, as at rest. */
  headingDeg: number | null;
  headingErrorDeg: number;
  /** The part of the position's error that lasts from fix to fix. */
  driftM: number;
  /** The part that is this fix's own. */
  jitterM: number;
}

/** How long GPS takes to forget an error. */
const DRIFT_S = 30;
/** A vehicle cuts corners, so it is only roughly on one segment or the next. */
const CORNER_M = 2;
const CORNER_CUT_M = 12;
/** Errors have heavier tails than a bell curve: these are Student's t degrees of freedom. */
const TAILS = 5;
/** Drift comes and goes, so an offset that stays counts a little more for each second. */
const STEADY_OFFSET_PER_S = 0.012;

const surprise = (squaredDeviations: number): number =>
  ((TAILS + 1) / 2) * Math.log(1 + squaredDeviations / TAILS);

/**
 * A Kalman filter for a vehicle on one line. It follows the distance along the
 * line and the GPS drift east and north together, so a steady offset from a
 * road counts against that road once, and not again at every fix; what tells
 * two parallel roads apart is the shape of the track.
 */
export class Estimate {
  /** Minus the log of the chance of the last fix. */
  cost = 0;

  private constructor(
    public alongM: number,
    private eastM: number,
    private northM: number,
    // The covariances of along, east and north.
    private aa: number,
    private ae: number,
    private an: number,
    private ee: number,
    private en: number,
    private nn: number,
  ) {}

  /** For a vehicle that is somewhere near this distance along, with nothing else known. */
  static around(alongM: number, { driftM }: Motion): Estimate {
    const drift = driftM * driftM;
    return new Estimate(alongM, 0, 0, 4 * drift, 0, 0, drift, 0, drift);
  }

  /** The vehicle is almost surely within this distance of `alongM`. */
  get reachM(): number {
    return 3 * Math.sqrt(this.aa) + CORNER_CUT_M;
  }

  /** Where the vehicle should be by the time of a fix, before its position is looked at. */
  advanced(motion: Motion): Estimate {
    const kept = Math.exp(-motion.elapsedS / DRIFT_S);
    const kept2 = kept * kept;
    const fresh = motion.driftM * motion.driftM * (1 - kept2);
    return new Estimate(
      this.alongM + motion.travelledM,
      this.eastM * kept,
      this.northM * kept,
      this.aa + motion.travelErrorM * motion.travelErrorM,
      this.ae * kept,
      this.an * kept,
      this.ee * kept2 + fresh,
      this.en * kept2,
      this.nn * kept2 + fresh,
    );
  }

  /**
   * The likeliest place on a line, given the fix. The line begins `startM`
   * along this estimate's own. Null if no place costs less than `mostCost`.
   */
  fit(
    line: Line,
    startM: number,
    motion: Motion,
    mostCost = Infinity,
  ): Estimate | null {
    const { alongM, bearings, coords } = line;
    const { headingDeg } = motion;
    const { kx, ky } = rulerAt(motion.lat);
    const { reachM } = this;
    const expectedM = this.alongM - startM;
    const jitter = motion.jitterM * motion.jitterM;
    const movingS = motion.speedMps > 0 ? Math.min(motion.elapsedS, 5) : 0;
    const steadiness = (STEADY_OFFSET_PER_S * movingS) / motion.driftM ** 2;
    let best: Estimate | null = null;
    for (
      let i = line.segmentAt(expectedM - reachM);
      i < bearings.length && alongM[i]! <= expectedM + reachM;
      i++
    ) {
      const fromM = alongM[i]!;
      const toM = alongM[i + 1]!;
      const askew =
        headingDeg === null
          ? 0
          : angleBetween(headingDeg, bearings[i]!) / motion.headingErrorDeg;
      const cost = surprise(askew * askew);
      if (toM === fromM || cost >= mostCost) continue;

      const y = (motion.lat - coords[2 * i]!) * ky;
      const x = (motion.lon - coords[2 * i + 1]!) * kx;
      const uy = ((coords[2 * i + 2]! - coords[2 * i]!) * ky) / (toM - fromM);
      const ux =
        ((coords[2 * i + 3]! - coords[2 * i + 1]!) * kx) / (toM - fromM);
      const next = this.movedTo(expectedM);
      next.cost = cost;
      next.observe(0, uy, -ux, x * uy - y * ux, jitter);
      next.observe(1, ux, uy, fromM + x * ux + y * uy, jitter);
      if (next.alongM < fromM || next.alongM > toM) {
        const endM = next.alongM < fromM ? fromM : toM;
        next.observe(1, 0, 0, endM, CORNER_M * CORNER_M);
      }
      next.cost += steadiness * (next.eastM * uy - next.northM * ux) ** 2;
      if (next.cost < mostCost) {
        best = next;
        mostCost = next.cost;
      }
    }
    return best;
  }

  private movedTo(alongM: number): Estimate {
    const { eastM, northM, aa, ae, an, ee, en, nn } = this;
    return new Estimate(alongM, eastM, northM, aa, ae, an, ee, en, nn);
  }

  /** Takes in a measurement of a × along + e × east + n × north. */
  private observe(
    a: number,
    e: number,
    n: number,
    measured: number,
    noise: number,
  ): void {
    const withA = this.aa * a + this.ae * e + this.an * n;
    const withE = this.ae * a + this.ee * e + this.en * n;
    const withN = this.an * a + this.en * e + this.nn * n;
    const variance = withA * a + withE * e + withN * n + noise;
    const miss = measured - this.alongM * a - this.eastM * e - this.northM * n;
    const squaredDeviations = (miss * miss) / variance;
    // The wilder a measurement, the less it moves the estimate.
    const weight =
      Math.min(1, (TAILS + 3) / (TAILS + squaredDeviations)) / variance;
    const gainA = withA * weight;
    const gainE = withE * weight;
    const gainN = withN * weight;
    this.alongM += gainA * miss;
    this.eastM += gainE * miss;
    this.northM += gainN * miss;
    this.aa -= gainA * withA;
    this.ae -= gainA * withE;
    this.an -= gainA * withN;
    this.ee -= gainE * withE;
    this.en -= gainE * withN;
    this.nn -= gainN * withN;
    this.cost += surprise(squaredDeviations);
  }
}
