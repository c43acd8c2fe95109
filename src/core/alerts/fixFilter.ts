import {
  bearingDeg,
  distanceM,
  travel,
  turnDeg,
  type LatLon,
} from '../geo/point';
import type { Motion } from '../roads/estimate';
import type { Fix } from './types';

/** A vaguer position comes from a phone mast, not from satellites. */
const WORST_ACCURACY_M = 100;
const USUAL_ACCURACY_M = 8;
/** Vehicles keep to lanes, and maps draw centre lines. */
const OFF_CENTRE_M = 3;
const TOP_SPEED_MPS = 70;
const HARD_BRAKING_MPS2 = 4;
/** Below this a receiver's speed is noise, and so is its course. */
const AT_REST_MPS = 0.7;
/** Positions are doubted for at most this many fixes in a row; then it is our reckoning that was wrong. */
const MOST_DOUBTED = 3;
/** After a longer gap the fix before says nothing about this one. */
const RECKON_S = 12;
/** Where the receiver gives no speed or course, they are measured over this distance, within this time. */
const BASELINE_M = 18;
const BASELINE_S = 15;

interface Sample extends LatLon {
  timeMs: number;
}

interface Velocity {
  speedMps: number;
  headingDeg: number | null;
  headingErrorDeg: number;
  /** From the receiver's Doppler shift, which is far steadier than its positions. */
  reported: boolean;
}

const known = (value: number | null, most: number): value is number =>
  value !== null && value >= 0 && value <= most;

const isUsable = (fix: Fix): boolean =>
  Math.abs(fix.lat) < 85 &&
  Math.abs(fix.lon) <= 180 &&
  Number.isFinite(fix.timeMs) &&
  !(fix.accuracyM !== null && fix.accuracyM > WORST_ACCURACY_M);

/** Turns raw fixes into motion: drops the stale, doubts the jumps, and fills in speed and course. */
export class FixFilter {
  private last: Motion | null = null;
  /** Trusted positions of the last few seconds, oldest first. */
  private recent: Sample[] = [];
  private doubted = 0;
  private olderInARow = 0;

  /** Null for a fix that is of no use. */
  accept(fix: Fix): Motion | null {
    if (!isUsable(fix) || this.isStale(fix)) return null;
    const { last } = this;
    const elapsedS = last ? (fix.timeMs - last.timeMs) / 1000 : 0;
    const accuracyM =
      (known(fix.accuracyM, WORST_ACCURACY_M) && fix.accuracyM) ||
      USUAL_ACCURACY_M;

    let position: LatLon = fix;
    let jitterM = 1.5 + 0.1 * accuracyM;
    const reckoned =
      last && this.reckonIfJumped(last, fix, elapsedS, accuracyM);
    if (reckoned) jitterM = distanceM(reckoned, fix);
    if (reckoned && this.doubted < MOST_DOUBTED && this.recent.length > 1) {
      this.doubted++;
      position = reckoned;
    } else {
      if (reckoned) this.recent = [];
      this.doubted = 0;
      this.remember(fix);
    }

    const { speedMps, headingDeg, headingErrorDeg, reported } =
      this.velocity(fix);
    const meanMps = (speedMps + (last?.speedMps ?? 0)) / 2;
    const travelledM =
      last && elapsedS > RECKON_S ? distanceM(last, fix) : meanMps * elapsedS;
    const unseenS = Math.min(elapsedS, RECKON_S);
    return (this.last = {
      lat: position.lat,
      lon: position.lon,
      timeMs: fix.timeMs,
      elapsedS,
      speedMps,
      travelledM,
      travelErrorM:
        (reported ? 0.05 : 0.2) * travelledM +
        (reported ? 0.3 : 1.5) * unseenS +
        0.25 * unseenS * unseenS,
      headingDeg,
      headingErrorDeg,
      driftM: Math.hypot(0.7 * accuracyM, OFF_CENTRE_M),
      jitterM,
    });
  }

  /** Older fixes that keep coming mean that the clock was set back, and are taken as a new start. */
  private isStale({ timeMs }: Fix): boolean {
    const behindMs = this.last ? this.last.timeMs - timeMs : -1;
    this.olderInARow = behindMs > RECKON_S * 1000 ? this.olderInARow + 1 : 0;
    if (this.olderInARow <= MOST_DOUBTED) return behindMs >= 0;
    this.last = null;
    this.recent = [];
    return false;
  }

  /** Where the vehicle should be, if the fix is further from there than any manoeuvre explains. */
  private reckonIfJumped(
    last: Motion,
    fix: Fix,
    elapsedS: number,
    accuracyM: number,
  ): LatLon | null {
    if (elapsedS > RECKON_S) return null;
    const speedMps =
      (known(fix.speedMps, TOP_SPEED_MPS) && fix.speedMps) || last.speedMps;
    const stepM = ((speedMps + last.speedMps) / 2) * elapsedS;
    const courseDeg =
      (known(fix.courseDeg, 360) && fix.courseDeg) || last.headingDeg;
    let expected: LatLon = last;
    let slackM = 10 + accuracyM + (HARD_BRAKING_MPS2 * elapsedS ** 2) / 2;
    if (this.recent.length < 2) {
      slackM += TOP_SPEED_MPS * elapsedS;
    } else if (courseDeg === null) {
      slackM += stepM;
    } else {
      const turn = turnDeg(last.headingDeg ?? courseDeg, courseDeg);
      expected = travel(last, stepM, courseDeg - turn / 2);
      slackM += stepM * (0.3 + Math.abs(turn) / 180);
    }
    slackM *= 1 + this.doubted / 2;
    return distanceM(expected, fix) > slackM ? expected : null;
  }

  private remember({ lat, lon, timeMs }: Fix): void {
    const { recent } = this;
    recent.push({ lat, lon, timeMs });
    while (
      recent.length > 2 &&
      recent[0]!.timeMs < timeMs - BASELINE_S * 1000
    ) {
      recent.shift();
    }
  }

  private velocity(fix: Fix): Velocity {
    const measured = this.measure();
    // Android gives 0 for a speed or a course that it does not know.
    const reportedMps =
      known(fix.speedMps, TOP_SPEED_MPS) &&
      !(fix.speedMps === 0 && this.neverHadSpeed(measured))
        ? fix.speedMps
        : null;
    this.hadSpeed ||= Boolean(reportedMps);
    const reported = reportedMps !== null;
    const speedMps = reportedMps ?? measured.speedMps;
    if (speedMps < AT_REST_MPS) {
      return { speedMps: 0, headingDeg: null, headingErrorDeg: 0, reported };
    }
    const hasCourse =
      known(fix.courseDeg, 360) &&
      (fix.courseDeg !== 0 ||
        Math.abs(turnDeg(0, measured.headingDeg ?? 0)) < 45);
    return hasCourse
      ? {
          speedMps,
          headingDeg: fix.courseDeg,
          headingErrorDeg: 7 + 30 / speedMps,
          reported,
        }
      : { ...measured, speedMps, reported };
  }

  private hadSpeed = false;

  private neverHadSpeed(measured: Velocity): boolean {
    return !this.hadSpeed && measured.speedMps > 4;
  }

  /** Speed and course from the shortest run of positions that is long enough to rise above their noise. */
  private measure(): Velocity {
    const { recent } = this;
    const now = recent[recent.length - 1]!;
    for (let i = recent.length - 2; i >= 0; i--) {
      const then = recent[i]!;
      const metres = distanceM(then, now);
      const seconds = (now.timeMs - then.timeMs) / 1000;
      if (metres < BASELINE_M || (seconds < 2 && i > 0)) continue;
      return {
        speedMps: Math.min(metres / seconds, TOP_SPEED_MPS),
        headingDeg: bearingDeg(then, now),
        headingErrorDeg: 30,
        reported: false,
      };
    }
    return {
      speedMps: 0,
      headingDeg: null,
      headingErrorDeg: 0,
      reported: false,
    };
  }
}
