import type { Hazard } from '../hazards/hazard';
import type { Vehicle } from '../vehicles/vehicles';
import { rulesAt, type Rules } from './inForce';
import type { Stretch } from './signTracker';

/** An unsigned limit that lasts less than this is a slip of the mapper's, or the middle of a junction. */
const FLICKER_M = 120;
/** A mapped limit is taken to hold across an untagged stretch shorter than this. */
export const GAP_M = 320;

/** A length of road with one set of rules. */
export interface Run extends Rules {
  startM: number;
  sign: Hazard | null;
}

export const sameRules = (a: Rules, b: Rules): boolean =>
  a.ceilingKmh === b.ceilingKmh &&
  a.limit?.source === b.limit?.source &&
  a.populated === b.populated &&
  a.zoneEstimated === b.zoneEstimated;

export function runsOf(
  stretches: readonly Stretch[],
  vehicle: Vehicle,
  timeMs: number,
): Run[] {
  const runs: Run[] = [];
  stretches.forEach(({ startM, road, signs, sign }) => {
    const rules = rulesAt(road, signs, vehicle, timeMs);
    const last = runs[runs.length - 1];
    if (!last || !sameRules(last, rules)) runs.push({ ...rules, startM, sign });
  });
  return runs;
}

/**
 * Whether a run is too short to replace the rules held before it. `drivenM` of
 * it is already behind the vehicle. What a sign starts always counts.
 */
export function isFleeting(
  runs: readonly Run[],
  index: number,
  held: Rules,
  drivenM = 0,
): boolean {
  const run = runs[index]!;
  if (run.sign || run.limit?.source === 'sign') return false;
  const endsWithin = (mostM: number, ends: (later: Run) => boolean) =>
    runs.some(
      (later, i) =>
        i > index && later.startM - run.startM + drivenM < mostM && ends(later),
    );
  const isGap = held.limit?.source === 'road' && run.limit?.source !== 'road';
  if (isGap && endsWithin(GAP_M, later => later.limit?.source === 'road')) {
    return true;
  }
  return run.limit?.kmh === held.limit?.kmh
    ? endsWithin(FLICKER_M, later => later.populated !== run.populated)
    : endsWithin(FLICKER_M, later => later.limit?.kmh !== run.limit?.kmh);
}
