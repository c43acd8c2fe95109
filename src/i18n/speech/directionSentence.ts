import { t } from '..';
import type { RouteStep } from '../../core/api/geo';
import type { Direction } from '../../core/guidance/guide';
import { formatRoughDistance } from '../format';
import {
  lowerFirst,
  MIN_SPOKEN_DISTANCE_M,
  spoken,
  upperFirst,
} from './spoken';

const actionOf = ({ maneuver, instructionVi }: RouteStep) =>
  maneuver === 'waypoint' || maneuver === 'arrive'
    ? t(`speech.reach.${maneuver}`)
    : lowerFirst(instructionVi);

export function directionSentence(direction: Direction): string {
  if (direction.type !== 'turn') return t(`speech.${direction.type}`);
  const { step, distanceM, following } = direction;
  const clauses = [
    distanceM > MIN_SPOKEN_DISTANCE_M &&
      t('speech.after', { distance: formatRoughDistance(distanceM) }),
    actionOf(step),
    following && t('speech.following', { action: actionOf(following) }),
  ];
  return upperFirst(spoken(`${clauses.filter(Boolean).join(', ')}.`));
}
