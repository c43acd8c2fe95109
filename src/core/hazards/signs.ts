/** The field that holds each size sign's figure. */
export const SIZE_FIELDS = {
  max_height: 'restrictHeightM',
  max_width: 'restrictWidthM',
  max_weight: 'restrictWeightT',
} as const;

export const TURN_BANS = [
  'no_left_turn',
  'no_right_turn',
  'no_u_turn',
  'no_straight_on',
] as const;
export type TurnBan = (typeof TURN_BANS)[number];

/** Anything less is going straight on. */
export const TURN_DEG = 35;
const U_TURN_DEG = 150;

/** The sign that forbids a turn of this many degrees, where left is negative. */
export function banOnTurning(degrees: number): TurnBan {
  if (Math.abs(degrees) >= U_TURN_DEG) return 'no_u_turn';
  if (Math.abs(degrees) < TURN_DEG) return 'no_straight_on';
  return degrees < 0 ? 'no_left_turn' : 'no_right_turn';
}
