import { t } from '..';
import type { RouteStep } from '../../core/api/geo';
import type { Direction } from '../../core/guidance/guide';
import { formatRoughDistance } from '../format';
import { lowerFirst, spoken, upperFirst } from './spoken';

/** Nearer than this, the distance would be driven before it was said. */
const AT_THE_TURN_M = 40;

const actionOf = ({ maneuver, instructionVi }: RouteStep) =>
  maneuver === 'waypoint' || maneuver === 'arrive'
    ? t(`speech.reach.${maneuver}`)
    : lowerFirst(instructionVi);

export function directionSentence(direction: Direction): string {
  if (direction.type !== 'turn') return t(`speech.${direction.type}`);
  const { step, distanceM, following } = direction;
  const clauses = [
    distanceM > AT_THE_TURN_M &&
      t('speech.after', { distance: formatRoughDistance(distanceM) }),
    actionOf(step),
    following && t('speech.following', { action: actionOf(following) }),
  ];
  return upperFirst(spoken(`${clauses.filter(Boolean).join(', ')}.`));
}
