import type { FoundPlace } from '../../../src/core/api/geo';
import type { LatLon } from '../../../src/core/geo/point';

// How places.sqlite is laid out, for the build that writes it and the search that reads it.

export interface PlaceRow extends FoundPlace {
  /** Its `curvePosition`, or the next free number. */
  id: number;
  /** How far away someone might be and still mean this place. */
  reachKm: number;
  /** Spellings of its name, its keywords and its house address, as folded words separated by `|`. */
  names: string;
  /** Its translated, former and informal names, in the format of `names`. */
  aliases: string;
  /** The folded words of its street. */
  street: string;
  /** Shared by the stretches of one long road. */
  road: number | null;
}

/** Besides its words, a place is indexed under each whole name, and a locality under a mark. */
export const wholeNameToken = (words: readonly string[]): string =>
  `_${words.join('')}`;
export const LOCALITY_TOKEN = '#l';

/** The FTS5 tables, each with the least reach in km of the places in it. */
export const TIERS = { words: 0, landmark_words: 8, far_known_words: 30 };
export type Tier = keyof typeof TIERS;

/** Squares of about 10 m. */
const CURVE_BITS = 22;
const STEPS_PER_DEGREE = 2 ** CURVE_BITS / 360;

const stepsOf = ({ lat, lon }: LatLon) => ({
  x: Math.floor((lon + 180) * STEPS_PER_DEGREE),
  y: Math.floor((lat + 90) * STEPS_PER_DEGREE),
});

function interleave(x: number, y: number): number {
  let position = 0;
  for (let bit = CURVE_BITS - 1; bit >= 0; bit--) {
    position = position * 4 + ((y >> bit) & 1) * 2 + ((x >> bit) & 1);
  }
  return position;
}

/** Position on the Morton curve, which makes every aligned square one range of row ids. */
export function curvePosition(point: LatLon): number {
  const { x, y } = stepsOf(point);
  return interleave(x, y);
}

/** The first and last id of the four squares, 2^level steps wide, round the corner nearest to a point. */
export function rangesAround(point: LatLon, level: number): number[] {
  const { x, y } = stepsOf(point);
  const side = 2 ** level;
  const corner = (steps: number) => Math.round(steps / side) * side;
  return [corner(y) - side, corner(y)].flatMap(south =>
    [corner(x) - side, corner(x)].flatMap(west => {
      const first = interleave(west, south);
      return [first, first + side * side - 1];
    }),
  );
}

/** A degree of longitude at Vietnam's northern tip, where it is shortest. */
const MIN_DEGREE_M = 102_000;

/** Those four squares hold everything this near to the point. */
export const coveredM = (level: number): number =>
  (2 ** (level - 1) / STEPS_PER_DEGREE) * MIN_DEGREE_M;
