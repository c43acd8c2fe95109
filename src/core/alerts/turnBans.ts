import { turnDeg } from '../geo/point';
import type { HazardSubtype } from '../hazards/hazard';
import {
  banOnTurning,
  TURN_BANS,
  TURN_DEG,
  type TurnBan,
} from '../hazards/signs';
import type { Line } from '../roads/line';
import { endOf, type Leg } from '../roads/path';

/** A turn ban stands at most this far before its junction. */
const SIGN_TO_JUNCTION_M = 100;
/** A turn, or a U-turn through a median, is over within this distance. */
const TURN_M = 40;
const SLACK_M = 8;

export const isTurnBan = (subtype: HazardSubtype): boolean =>
  TURN_BANS.some(ban => ban === subtype);

/** The ban that the route would break at the junction after a sign, which is `signM` ahead. */
export function banBrokenBy(
  route: Line,
  routeM: number,
  path: readonly Leg[],
  signM: number,
): TurnBan {
  const approach = path.find(
    leg =>
      endOf(leg) > signM - SLACK_M &&
      leg.arc.exits.filter(arc => arc.road.class !== 'service').length > 1,
  );
  const junctionM = Math.min(
    approach ? endOf(approach) + TURN_M / 2 : Infinity,
    signM + SIGN_TO_JUNCTION_M,
  );

  let untilM = routeM + junctionM + SLACK_M;
  let turned = 0;
  let turning = false;
  let i = route.segmentAt(routeM + signM - SLACK_M);
  let headingDeg = route.bearings[i]!;
  while (++i < route.bearings.length && route.alongM[i]! <= untilM) {
    if (route.alongM[i] === route.alongM[i + 1]) continue;
    turned += turnDeg(headingDeg, route.bearings[i]!);
    headingDeg = route.bearings[i]!;
    if (!turning && Math.abs(turned) >= TURN_DEG) {
      turning = true;
      untilM = route.alongM[i]! + TURN_M;
    }
  }
  return banOnTurning(turned);
}
