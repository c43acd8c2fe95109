import type { LatLon } from '../geo/point';

/** What a text says about a place, as far as can be told offline. */
export type Clue =
  | { type: 'pin' | 'approximate' | 'swapped'; point: LatLon; label?: string }
  | { type: 'short_code'; code: string; locality: string }
  | { type: 'short_link'; url: string }
  | { type: 'name'; name: string }
  | { type: 'unreadable' };

export const UNREADABLE = { type: 'unreadable' } as const;

export const labelled = (clue: Clue | null, label = ''): Clue | null =>
  clue && 'point' in clue && !clue.label ? { ...clue, label } : clue;

/** The point is only the middle of the sender's map. */
export const asCentre = (clue: Clue | null): Clue | null =>
  clue?.type === 'pin' ? { ...clue, type: 'approximate' } : clue;

const BEST_FIRST: readonly Clue['type'][] = [
  'pin',
  'short_code',
  'swapped',
  'approximate',
  'short_link',
  'name',
  'unreadable',
];

/** The surest of these clues; among equals, the first. */
export function best(...clues: (Clue | null)[]): Clue | null {
  for (const type of BEST_FIRST) {
    const found = clues.find(clue => clue?.type === type);
    if (found) return found;
  }
  return null;
}
