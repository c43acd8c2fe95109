import type { Situation } from '../alerts/locator';
import type { Alert, DriveState } from '../alerts/types';
import type { Rules } from './inForce';
import { isFleeting, SHOWN_M, type Run } from './runs';
import { breaks } from './speeding';

const SLOW_DOWN_S = 10;
/** Any later, and the limit's own announcement does the job. */
const TOO_LATE_S = 2;
/** Two warnings of one figure, for points this close together, are about the same point. */
const SAME_POINT_M = 150;

/** The steps down ahead, each lower than all before it. */
function stepsDown(runs: readonly Run[], held: Rules): Run[] {
  let lowestKmh = held.ceilingKmh;
  return runs.filter((run, i) => {
    const lower =
      i > 0 &&
      run.startM <= SHOWN_M &&
      run.ceilingKmh < lowestKmh &&
      (run.limit
        ? run.limit.source !== 'estimate'
        : run.sign?.kind === 'zone_entry') &&
      !isFleeting(runs, i, held);
    if (lower) lowestKmh = run.ceilingKmh;
    return lower;
  });
}

/** Shows a lower limit ahead of time, and tells a driver who is too fast for it, once. */
export class SlowDown {
  private warned: { kmh: number; atM: number } | null = null;

  update(
    { speedMps, odometerM, aligned }: Situation,
    runs: readonly Run[],
    held: Rules,
  ): { nextLimit: DriveState['nextLimit']; alert?: Alert } {
    const steps = stepsDown(runs, held);
    const urgent = steps
      .filter(
        run =>
          run.startM <= (SLOW_DOWN_S + 0.5) * speedMps &&
          breaks(speedMps, run.ceilingKmh),
      )
      .pop();
    const next = urgent ?? steps[0];
    if (!next) return { nextLimit: null };

    const kmh = next.ceilingKmh;
    const distanceM = Math.max(0, next.startM);
    const atM = odometerM + distanceM;
    const { warned } = this;
    const told = warned && kmh >= warned.kmh && atM < warned.atM + SAME_POINT_M;
    const nextLimit = { kmh, distanceM };
    if (!urgent || !aligned || told || distanceM < TOO_LATE_S * speedMps) {
      return { nextLimit };
    }
    this.warned = { kmh, atM };
    return {
      nextLimit,
      alert: { type: 'slow_down', hazard: next.sign, distanceM, spoken: true },
    };
  }
}
