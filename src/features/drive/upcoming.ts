import type { DriveState, HazardAhead } from '../../core/alerts/types';
import { isSizeLimit } from '../../core/hazards/binds';
import { makeHazard } from '../../core/hazards/hazard';

/** `calm` is still far off or needs nothing of the driver; `danger` can cost a fine or a roof. */
export type Urgency = 'calm' | 'caution' | 'danger';

export interface Upcoming extends HazardAhead {
  /** In the steps that are shown, so that a fix that changes no digit changes nothing. */
  distanceM: number;
  urgency: Urgency;
}

const MAX_FOLLOWING = 3;
/** A limit sign this near to where the limit drops is that drop. */
const SAME_SIGN_M = 50;

const RANKS = { sizeLimit: 4, enforcement: 3, sign: 2, minor: 1, distant: 0 };

function rankOf({ hazard, alerted, sideRoad }: HazardAhead): number {
  const { kind, subtype } = hazard;
  if (!alerted) return RANKS.distant;
  if (sideRoad || ['monitoring', 'no_parking', 'no_stopping'].includes(subtype))
    return RANKS.minor;
  if (isSizeLimit(hazard)) return RANKS.sizeLimit;
  return kind === 'camera' ? RANKS.enforcement : RANKS.sign;
}

/** A lower limit may come from the map or the law, with no sign of its own. */
function withLowerLimit({
  ahead,
  nextLimit,
  speedKmh,
}: DriveState): readonly HazardAhead[] {
  if (!nextLimit) return ahead;
  const { kmh, distanceM } = nextLimit;
  const isItsSign = (item: HazardAhead) =>
    item.hazard.kind === 'speed_limit' &&
    Math.abs(item.distanceM - distanceM) < SAME_SIGN_M;
  const hazard = makeHazard({
    id: 'lower-limit',
    kind: 'speed_limit',
    valueKmh: kmh,
    lat: 0,
    lon: 0,
  });
  return [
    ...ahead.filter(item => !isItsSign(item)),
    { hazard, distanceM, alerted: Math.round(speedKmh) > kmh, sideRoad: false },
  ];
}

/** A city street has a monitoring camera at every corner: the nearest stands for them all. */
const isNews = (
  { hazard }: HazardAhead,
  index: number,
  all: readonly HazardAhead[],
) =>
  hazard.subtype !== 'monitoring' ||
  index === all.findIndex(item => item.hazard.subtype === 'monitoring');

function shown(item: HazardAhead): Upcoming {
  const { distanceM } = item;
  const rank = rankOf(item);
  const stepM = distanceM < 1000 ? 10 : 100;
  return {
    ...item,
    distanceM: Math.round(distanceM / stepM) * stepM,
    urgency:
      rank > RANKS.sign ? 'danger' : rank === RANKS.sign ? 'caution' : 'calm',
  };
}

/** The one alert that matters most, and a few more things ahead, nearest first. */
export function upcoming(state: DriveState): {
  alert: Upcoming | null;
  following: Upcoming[];
} {
  const ranked = withLowerLimit(state)
    .filter(isNews)
    .sort((a, b) => rankOf(b) - rankOf(a) || a.distanceM - b.distanceM);
  const alert = ranked[0]?.alerted ? ranked.shift() : undefined;
  return {
    alert: alert ? shown(alert) : null,
    following: ranked
      .slice(0, MAX_FOLLOWING)
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(shown),
  };
}
