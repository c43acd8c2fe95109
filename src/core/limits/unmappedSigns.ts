import type { Situation } from '../alerts/locator';
import type { Sighting } from '../alerts/sightings';
import { bearingDeg } from '../geo/point';
import { setsLimit } from '../hazards/binds';
import { angleBetween } from '../roads/line';
import { VERGE_M } from '../roads/ownership';
import { afterSign, expired, type Signs } from './signs';

/** With no road to go by, a turn off it is a change of heading this sharp within this distance. */
const TURN_OFF_DEG = 65;
const TURN_OFF_M = 40;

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
