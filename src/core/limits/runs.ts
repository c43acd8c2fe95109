import type { Sighting } from '../alerts/sightings';
import { setsLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Leg } from '../roads/path';
import { rulesAt, type Rules } from './inForce';
import type { SignReader } from './signReader';
import { afterSign, type Signs } from './signs';

/** A lower limit is shown this far ahead. */
export const SHOWN_M = 500;
/** An unsigned limit that lasts less than this is a slip of the mapper's, or the middle of a junction. */
const FLICKER_M = 120;
/** A mapped limit is taken to hold across an untagged stretch shorter than this. */
const GAP_M = 320;
/** Far enough to tell whether a limit that is shown will last. */
const AHEAD_M = SHOWN_M + GAP_M;

/** A length of road with one set of rules, from `startM` ahead of the vehicle until the next run. */
export interface Run extends Rules {
  startM: number;
  /** The sign that starts it, if one does. */
  sign: Hazard | null;
}

export const sameRules = (a: Rules, b: Rules): boolean =>
  a.ceilingKmh === b.ceilingKmh &&
  a.limit?.source === b.limit?.source &&
  a.populated === b.populated &&
  a.zoneEstimated === b.zoneEstimated;

/** The run that the vehicle is in, then those along its path or, with no road known, at the signs in sight. */
export function runsAhead(
  signs: Signs,
  reader: SignReader,
  path: readonly Leg[],
  sightings: readonly Sighting[],
): Run[] {
  const runs: Run[] = [];
  let road = path[0]?.arc.road ?? null;
  function reach(startM: number, sign: Hazard | null): void {
    if (sign) signs = afterSign(signs, sign);
    const rules = rulesAt(road, signs, reader.around.vehicle, reader.timeMs);
    const last = runs[runs.length - 1];
    if (!last || !sameRules(last, rules)) {
      runs.push(Object.assign(rules, { startM, sign }));
    }
  }

  reach(0, null);
  if (path.length === 0) {
    sightings
      .filter(({ hazard }) => setsLimit(hazard))
      .forEach(({ hazard, distanceM }) => reach(distanceM, hazard));
  }
  for (let i = 0; i < path.length && path[i]!.startM <= AHEAD_M; i++) {
    const { arc, startM } = path[i]!;
    const after = i > 0 ? reader.across(signs, path[i - 1]!.arc, arc) : signs;
    if (after !== signs || arc.road !== road) {
      signs = after;
      road = arc.road;
      reach(startM, null);
    }
    reader
      .on(arc, i > 0 ? -Infinity : -startM, AHEAD_M - startM)
      .forEach(({ hazard, alongM }) => reach(startM + alongM, hazard));
  }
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

/** Whether the limit of the first run is above `previous` and a lower, unsigned one starts within `GAP_M`. */
export function isShortIncrease(
  runs: readonly Run[],
  previous: Rules,
): boolean {
  const { ceilingKmh } = runs[0]!;
  return (
    ceilingKmh > previous.ceilingKmh &&
    runs.some(
      run => !run.sign && run.startM < GAP_M && run.ceilingKmh < ceilingKmh,
    )
  );
}
