import type { Situation } from '../alerts/locator';
import { breaks } from '../alerts/speeding';
import type { Alert, DriveState } from '../alerts/types';
import type { Rules } from './inForce';
import { GAP_M, isFleeting, type Run } from './runs';

const SLOW_DOWN_S = 10;
const SHOWN_M = 500;
/** Two warnings of one figure, for points this close together, are about the same point. */
const SAME_POINT_M = 150;

/** Limits are read this far ahead: to where they are shown, and enough beyond to tell whether they last. */
export const LIMITS_AHEAD_M = SHOWN_M + GAP_M;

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
  ): { nextLimit: DriveState['nextLimit']; alerts: Alert[] } {
    const steps = stepsDown(runs, held);
    const urgent = steps
      .filter(
        run =>
          run.startM <= (SLOW_DOWN_S + 0.5) * speedMps &&
          breaks(speedMps, run.ceilingKmh),
      )
      .pop();
    const next = urgent ?? steps[0];
    if (!next) return { nextLimit: null, alerts: [] };

    const kmh = next.ceilingKmh;
    const distanceM = Math.max(0, next.startM);
    const atM = odometerM + distanceM;
    const { warned } = this;
    const told = warned && kmh >= warned.kmh && atM < warned.atM + SAME_POINT_M;
    const alerts: Alert[] = [];
    if (urgent && aligned && !told) {
      this.warned = { kmh, atM };
      alerts.push({
        type: 'slow_down',
        hazard: next.sign,
        distanceM,
        spoken: true,
      });
    }
    return { nextLimit: { kmh, distanceM }, alerts };
  }
}
