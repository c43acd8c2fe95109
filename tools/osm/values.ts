import { parseDecimal } from '../../src/core/numbers';

/** A figure outside the range is a slip of the mapper's, such as centimetres for metres. */
const quantity = (unit: RegExp, least: number, most: number) => {
  return (text: string): number | null => {
    const value = parseDecimal(text.replace(unit, '').trim());
    return value !== null && value >= least && value <= most ? value : null;
  };
};

export const parseLengthM = quantity(/m$/i, 0.5, 20);

export const parseWeightT = quantity(/(t|tấn)$/i, 0.1, 200);

/** Signs go in steps of 5, so a mapped 87 is not a limit. */
export function parseSpeedKmh(text: string): number | null {
  const value = quantity(/km\/?h$/i, 5, 130)(text);
  return value !== null && value % 5 === 0 ? value : null;
}

/** Makes a parser for a tag that takes one of a few words. */
export const oneOf =
  <T>(meanings: Record<string, T>) =>
  (text: string): T | null =>
    Object.hasOwn(meanings, text) ? meanings[text]! : null;

const COMPASS_POINTS =
  'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Degrees, or a compass point such as `NE`. */
export function parseCompassDeg(text: string): number | null {
  const point = COMPASS_POINTS.indexOf(text.toUpperCase());
  const degrees = point >= 0 ? point * 22.5 : parseDecimal(text);
  return degrees !== null && Math.abs(degrees) <= 360
    ? (degrees + 360) % 360
    : null;
}
