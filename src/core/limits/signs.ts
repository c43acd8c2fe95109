import { distanceM } from '../geo/point';
import type { Hazard } from '../hazards/hazard';

/** Signs this close together share a post, whatever order they were surveyed in. */
const ONE_POST_M = 15;

/** What the signs passed so far leave in force. */
export interface Signs {
  /** The last limit, end or zone sign, until a junction or a turn ends it. */
  last: Hazard | null;
  /** The last zone sign, which outlasts both. */
  zoneSign: Hazard | null;
  populated: boolean | null;
}

export const NO_SIGNS: Signs = { last: null, zoneSign: null, populated: null };

export function afterSign(signs: Signs, sign: Hazard): Signs {
  if (sign.kind === 'speed_limit') return { ...signs, last: sign };
  const { last } = signs;
  const sharesPost =
    last?.kind === 'speed_limit' && distanceM(last, sign) <= ONE_POST_M;
  return {
    last: sharesPost ? last : sign,
    zoneSign: sign,
    populated: sign.kind === 'zone_entry',
  };
}

export const expired = (signs: Signs): Signs =>
  signs.last ? { ...signs, last: null } : signs;
