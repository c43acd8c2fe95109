import type { Maneuver, RouteStep } from '../../../src/core/api/geo';
import { angleBetween, type Line } from '../../../src/core/roads/line';
import {
  instructionOf,
  isSameStreet,
  type Turn,
} from '../../../src/i18n/directions';
import type { Leg, ValhallaManeuver } from './valhalla';

/** Valhalla's manoeuvre types, from its directions.proto. The rest are `straight`. */
const TYPES: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight_right', [9]],
  ['right', [10]],
  ['sharp_right', [11]],
  ['u_turn', [12, 13]],
  ['sharp_left', [14]],
  ['left', [15]],
  ['slight_left', [16]],
  ['ramp_right', [18, 20]],
  ['ramp_left', [19, 21]],
  ['keep_right', [23]],
  ['keep_left', [24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26]],
  ['ferry', [28]],
];
const MANEUVER_OF_TYPE = new Map(
  TYPES.flatMap(([name, types]) => types.map(type => [type, name])),
);
const SIDE_OF_TYPE: Record<number, Turn['side']> = { 5: 'right', 6: 'left' };
const CONTINUE = 8;
const ROUNDABOUT_EXIT = 27;
const FERRY_EXIT = 29;
const TURNING_BACK_DEG = 150;

type Draft = Turn & { alongM: number; timeS: number };

const turnOf = (raw: ValhallaManeuver): Turn => ({
  maneuver: MANEUVER_OF_TYPE.get(raw.type) ?? 'straight',
  street: (raw.begin_street_names ?? raw.street_names)?.[0] ?? '',
  offFerry: raw.type === FERRY_EXIT,
  bearingDeg: raw.bearing_after,
  exit: raw.roundabout_exit_count,
  side: SIDE_OF_TYPE[raw.type],
  toward: raw.sign?.exit_toward_elements?.[0]?.text,
});

/** `line` runs through the points of every leg, with the point that two legs share given once. */
export function stepsOf(legs: readonly Leg[], line: Line): RouteStep[] {
  const drafts: Draft[] = [];
  let legStart = 0;
  for (const { points, maneuvers } of legs) {
    for (const raw of maneuvers) {
      const at = legStart + raw.begin_shape_index;
      const draft: Draft = {
        ...turnOf(raw),
        alongM: line.alongM[at]!,
        timeS: raw.time,
      };
      const last = drafts.at(-1);
      const sameStreet = !!last && isSameStreet(last.street, draft.street);
      if (last?.maneuver === 'roundabout' && raw.type === ROUNDABOUT_EXIT) {
        Object.assign(last, {
          street: draft.street,
          timeS: last.timeS + draft.timeS,
        });
      } else if (last?.maneuver === 'arrive') {
        last.maneuver = 'waypoint';
        const turn = angleBetween(line.bearings[at - 1]!, line.bearings[at]!);
        if (turn > TURNING_BACK_DEG)
          drafts.push({ ...draft, maneuver: 'u_turn' });
        else Object.assign(last, { street: draft.street, timeS: draft.timeS });
      } else if (
        last &&
        raw.type === CONTINUE &&
        (sameStreet || !draft.street)
      ) {
        last.timeS += draft.timeS;
      } else {
        drafts.push({ ...draft, sameStreet });
      }
    }
    legStart += points.length - 1;
  }
  return drafts.map((draft, i) => ({
    maneuver: draft.maneuver,
    instructionVi: instructionOf(draft),
    alongM: Math.round(draft.alongM),
    distanceM:
      Math.round((drafts[i + 1] ?? draft).alongM) - Math.round(draft.alongM),
    timeS: Math.round(draft.timeS),
    street: draft.street,
  }));
}
