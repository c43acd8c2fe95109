import { bearingDeg, distanceM } from '../geo/point';
import { angleBetween } from '../roads/line';
import type { Fix } from './types';

export const TOP_SPEED_MPS = 70;
/** Below this a speed is noise, and so is its course. */
const AT_REST_MPS = 0.7;
/** Drift never looks faster than this. */
const SURELY_MOVING_MPS = 4;
/** Speed and course are measured over a distance that rises above the noise, within this time. */
const BASELINE_M = 18;
const BASELINE_ACCURACIES = 2.2;
const BASELINE_MS = 20_000;
const SHORTEST_BASELINE_S = 2;
const MEASURED_HEADING_ERROR_DEG = 25;

interface Velocity {
  speedMps: number;
  headingDeg: number | null;
  headingErrorDeg: number;
  /** The speed is the receiver's own, which is far steadier than its positions. */
  reported: boolean;
}

const AT_REST: Velocity = {
  speedMps: 0,
  headingDeg: null,
  headingErrorDeg: 0,
  reported: false,
};

/** iOS gives a negative figure for one that it does not know. */
export const ifKnown = (value: number | null, most: number): number | null =>
  value !== null && value >= 0 && value <= most ? value : null;

/** The receiver's speed and course where it has them, and otherwise those of the last few positions. */
export class Speedometer {
  /** Oldest first. */
  private recent: Fix[] = [];
  private measured = AT_REST;
  private hasSpeed = false;

  /** There are too few positions yet to measure a speed. */
  get isStarting(): boolean {
    return this.recent.length < 3;
  }

  /** Takes a position that is trusted. After a jump, those before it are no use. */
  record(fix: Fix, accuracyM: number, jumped: boolean): void {
    if (jumped) this.recent = [];
    const { recent } = this;
    while (recent.length > 1 && recent[0]!.timeMs < fix.timeMs - BASELINE_MS) {
      recent.shift();
    }
    const measured = this.measure(fix, accuracyM);
    if (measured !== AT_REST || !this.isStarting) this.measured = measured;
    recent.push(fix);
  }

  velocityAt(fix: Fix): Velocity {
    const { measured } = this;
    let speed = ifKnown(fix.speedMps, TOP_SPEED_MPS);
    let course = ifKnown(fix.courseDeg, 360);
    // Android gives 0 for a figure that it does not know.
    this.hasSpeed ||= Boolean(speed);
    if (!this.hasSpeed && measured.speedMps > SURELY_MOVING_MPS) speed = null;
    const offNorthDeg = angleBetween(0, measured.headingDeg ?? 0);
    if (course === 0 && offNorthDeg > 2 * MEASURED_HEADING_ERROR_DEG) {
      course = null;
    }

    const reported = speed !== null;
    const speedMps = speed ?? measured.speedMps;
    if (speedMps < AT_REST_MPS) return { ...AT_REST, reported };
    if (course === null) return { ...measured, speedMps, reported };
    // The error in a course is the error in a velocity, seen against the speed.
    const headingErrorDeg = 7 + 30 / speedMps;
    return { speedMps, headingDeg: course, headingErrorDeg, reported };
  }

  private measure(now: Fix, accuracyM: number): Velocity {
    const baselineM = Math.max(BASELINE_M, BASELINE_ACCURACIES * accuracyM);
    for (let i = this.recent.length - 1; i >= 0; i--) {
      const then = this.recent[i]!;
      const seconds = (now.timeMs - then.timeMs) / 1000;
      if (seconds < SHORTEST_BASELINE_S && i > 0) continue;
      const metres = distanceM(then, now);
      if (metres < baselineM) continue;
      return {
        speedMps: Math.min(metres / seconds, TOP_SPEED_MPS),
        headingDeg: bearingDeg(then, now),
        // Baselines overlap, so each fix brings only its share of the news.
        headingErrorDeg:
          MEASURED_HEADING_ERROR_DEG *
          Math.max(1, (this.recent.length - i) / 2),
        reported: false,
      };
    }
    return AT_REST;
  }
}
