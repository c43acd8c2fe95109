import type { Situation } from '../alerts/locator';
import type { Sighting } from '../alerts/sightings';
import { findHazardsNearLine } from '../alerts/straightLine';
import type { Surroundings } from '../alerts/surroundings';
import { bearingDeg, travel } from '../geo/point';
import { binds, setsLimit } from '../hazards/binds';
import { angleBetween } from '../roads/line';
import { VERGE_M } from '../roads/ownership';
import { afterSign, expired, type Signs } from './signs';

/** With no road to go by, a turn off it is a change of heading this sharp within this distance. */
const TURN_OFF_DEG = 65;
const TURN_OFF_M = 40;
/** At this range a heading error of about 2° already moves a sign out of the corridor. */
const LOOKBEHIND_M = 1000;
/** A roadside sign up to this far ahead is outside the lookahead cone, so it counts as passed. */
const ABREAST_M = 20;

/** Applies to `signs` the limit and zone signs on a straight line behind the vehicle, furthest first. */
export function applySignsBehind(
  signs: Signs,
  { position, headingDeg, timeMs }: Situation,
  { world, vehicle }: Surroundings,
): Signs {
  if (headingDeg === null) return signs;
  const origin = travel(position, LOOKBEHIND_M - ABREAST_M, headingDeg + 180);
  return findHazardsNearLine(world, origin, headingDeg, LOOKBEHIND_M)
    .filter(({ inCorridor, aheadM }) => inCorridor && aheadM < LOOKBEHIND_M)
    .sort((a, b) => a.aheadM - b.aheadM)
    .map(({ hazard }) => hazard)
    .filter(hazard => setsLimit(hazard) && binds(hazard, vehicle, timeMs))
    .reduce(afterSign, signs);
}

/** Follows the signs where no road is known: one is passed when it goes from ahead to behind. */
export class UnmappedSigns {
  private recent: { odometerM: number; headingDeg: number }[] = [];

  /** `inSight` is what lay ahead `movedM` ago. */
  follow(
    signs: Signs,
    { position, odometerM, headingDeg }: Situation,
    inSight: readonly Sighting[],
    movedM: number,
  ): Signs {
    if (headingDeg === null) return signs;
    const turnedOff = this.recent.some(
      old =>
        old.odometerM > odometerM - movedM - TURN_OFF_M &&
        angleBetween(old.headingDeg, headingDeg) >= TURN_OFF_DEG,
    );
    this.recent = this.recent.filter(
      old =>
        !turnedOff &&
        old.odometerM < odometerM &&
        old.odometerM > odometerM - TURN_OFF_M,
    );
    this.recent.push({ odometerM, headingDeg });

    return inSight
      .filter(
        ({ hazard, distanceM }) =>
          setsLimit(hazard) &&
          distanceM <= movedM + VERGE_M &&
          angleBetween(headingDeg, bearingDeg(position, hazard)) >= 90,
      )
      .reduce(
        (before, { hazard }) => afterSign(before, hazard),
        turnedOff ? expired(signs) : signs,
      );
  }
}
