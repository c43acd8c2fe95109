import { distanceM, travel, turnDeg, type LatLon } from '../geo/point';
import type { Motion } from '../roads/estimate';
import type { Fix } from './types';
import { ifKnown, Speedometer, TOP_SPEED_MPS } from './velocity';

/** A vaguer position comes from a phone mast, not from satellites. */
const WORST_ACCURACY_M = 100;
const USUAL_ACCURACY_M = 6;
/** Vehicles keep to lanes, and maps draw centre lines. */
const OFF_CENTRE_M = 3;
const HARD_ACCELERATION_MPS2 = 4;
/** A step this much longer than any manoeuvre explains is a jump. */
const JUMP_M = 12;
/** A jump that lasts longer is no stray fix: it is where the vehicle is. */
const DOUBT_MS = 3000;
/** After a longer gap the fix before says nothing about this one. */
const RECKON_S = 12;
/** So many older fixes in a row mean that the clock was set back. */
const CLOCK_RESET_FIXES = 4;
/** Receivers flatter themselves: one whose fixes scatter is taken to be this many times that vague. */
const SCATTER_TO_ACCURACY = 2.2;
const SCATTER_FIXES = 10;

/** Where speed and course alone would put the vehicle. */
function deadReckon(last: Motion, fix: Fix, elapsedS: number): LatLon {
  const speedMps = ifKnown(fix.speedMps, TOP_SPEED_MPS) || last.speedMps;
  const courseDeg = ifKnown(fix.courseDeg, 360) || last.headingDeg;
  if (courseDeg === null) return last;
  return travel(
    last,
    ((speedMps + last.speedMps) / 2) * elapsedS,
    courseDeg - turnDeg(last.headingDeg ?? courseDeg, courseDeg) / 2,
  );
}

const isUsable = (fix: Fix): boolean =>
  Math.abs(fix.lat) < 85 &&
  Math.abs(fix.lon) <= 180 &&
  Number.isFinite(fix.timeMs) &&
  !(fix.accuracyM !== null && fix.accuracyM > WORST_ACCURACY_M);

/** Turns raw fixes into motion: drops the stale, bridges the jumps, and says how far to trust the rest. */
export class FixFilter {
  private readonly speedometer = new Speedometer();
  private last: Motion | null = null;
  private trusted: Motion | null = null;
  private doubtedSinceMs: number | null = null;
  private olderInARow = 0;
  private scatterM = 0;

  /** Null for a fix that is of no use. */
  accept(fix: Fix): Motion | null {
    if (!isUsable(fix) || this.isStale(fix)) return null;
    const { last } = this;
    const elapsedS = last ? (fix.timeMs - last.timeMs) / 1000 : 0;
    const accuracyM = Math.max(
      ifKnown(fix.accuracyM, WORST_ACCURACY_M) || USUAL_ACCURACY_M,
      SCATTER_TO_ACCURACY * this.scatterM,
    );

    const expected = last ? deadReckon(last, fix, elapsedS) : fix;
    const missM = distanceM(expected, fix);
    // Only the receiver's own speed and course are good enough to judge a position by.
    const reckoned = Boolean(fix.speedMps && fix.courseDeg) && elapsedS < 2;
    const jumped =
      (reckoned && missM > JUMP_M + accuracyM + 0.7 * fix.speedMps!) ||
      this.isOutOfReach(fix, accuracyM);
    const since = this.doubtedSinceMs ?? fix.timeMs;
    const doubted = jumped && fix.timeMs - since < DOUBT_MS;
    this.doubtedSinceMs = doubted ? since : null;
    if (!doubted) this.speedometer.record(fix, accuracyM, jumped || !last);
    if (reckoned && !jumped) {
      this.scatterM += (missM - this.scatterM) / SCATTER_FIXES;
    }

    const { speedMps, headingDeg, headingErrorDeg, reported } =
      this.speedometer.velocityAt(fix);
    const travelledM =
      last && elapsedS > RECKON_S
        ? distanceM(last, fix)
        : ((speedMps + (last?.speedMps ?? 0)) / 2) * elapsedS;
    const unseenS = Math.min(elapsedS, RECKON_S);
    const { lat, lon } = doubted ? expected : fix;
    this.last = {
      lat,
      lon,
      timeMs: fix.timeMs,
      elapsedS,
      speedMps,
      travelledM,
      // The error in the speed, and whatever the driver did between the fixes.
      travelErrorM:
        (reported ? 1 : 4) * (0.05 * travelledM + 0.3 * unseenS) +
        0.25 * unseenS * unseenS,
      headingDeg,
      headingErrorDeg,
      // An accuracy is a radius; these are its share on each axis.
      driftM: Math.hypot(0.7 * accuracyM, OFF_CENTRE_M),
      jitterM: doubted ? missM : 1.5 + 0.1 * accuracyM,
    };
    if (!doubted) this.trusted = this.last;
    return this.last;
  }

  private isStale({ timeMs }: Fix): boolean {
    const behindMs = this.last ? this.last.timeMs - timeMs : -1;
    this.olderInARow = behindMs > RECKON_S * 1000 ? this.olderInARow + 1 : 0;
    if (this.olderInARow < CLOCK_RESET_FIXES) return behindMs >= 0;
    this.last = this.trusted = null;
    return false;
  }

  private isOutOfReach(fix: Fix, accuracyM: number): boolean {
    const { trusted } = this;
    if (!trusted) return false;
    const seconds = (fix.timeMs - trusted.timeMs) / 1000;
    // Until some speed is known, any is possible.
    const unmeasured = !fix.speedMps && this.speedometer.isStarting;
    const speedMps = unmeasured
      ? TOP_SPEED_MPS
      : Math.max(trusted.speedMps, ifKnown(fix.speedMps, TOP_SPEED_MPS) ?? 0) +
        (HARD_ACCELERATION_MPS2 * seconds) / 2;
    const reachM = Math.min(speedMps, TOP_SPEED_MPS) * seconds;
    return distanceM(trusted, fix) > reachM + accuracyM + JUMP_M;
  }
}
