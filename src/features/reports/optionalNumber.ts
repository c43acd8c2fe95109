import { parseDecimal } from '../../core/numbers';

/** Null for an empty field, and NaN, which no schema accepts, for text that is no number. */
export const optionalNumber = (
  text: string,
  parse = parseDecimal,
): number | null => (text.trim() === '' ? null : (parse(text.trim()) ?? NaN));
