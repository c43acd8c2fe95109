import { normaliseHours, otherHours } from '../../src/core/hazards/hours';
import type { VehicleCategory } from '../../src/core/vehicles/vehicles';
import { trucksByPayload } from './modes';
import { parseWeightT } from './values';

/** One `value @ (condition)` of a `:conditional` tag. */
export interface Clause {
  value: string;
  /** Null means at all times. */
  hours: string | null;
  /** The trucks that a weight condition picks out; null where there is none. */
  trucks: VehicleCategory[] | null;
}

const DATED = /^\s*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec).*\d\s*$/i;
const SEMICOLON_OUTSIDE_BRACKETS = /;(?![^(]*\))/;

/** The trucks meant by `>2.5` or `<=2.5`. A bare figure, as on the sign, means those above it. */
export function parseTonnage(text: string): VehicleCategory[] | null {
  const [, sign, orEqual, figure] = /^\s*([<>]?)(=?)(.*)$/s.exec(text)!;
  const limit = parseWeightT(figure!);
  if (limit === null) return null;
  return trucksByPayload(payload =>
    payload === limit ? orEqual === '=' : payload < limit === (sign === '<'),
  );
}

/** Dated closures are for one parade or festival and stay mapped long after, so only weekly rules are kept. */
function parseWeeklyHours(text: string): string | null {
  const rules = text.replaceAll('23:59', '24:00').split(';');
  const weekly = rules.some(rule => DATED.test(rule))
    ? rules.filter(rule => !DATED.test(rule) && /[a-z]/i.test(rule))
    : rules;
  return normaliseHours(weekly.join(';'));
}

function parseClause(text: string): Clause | null {
  const [value, condition, surplus] = text.split('@').map(part => part.trim());
  if (!value || !condition || surplus) return null;
  const clause: Clause = { value, hours: null, trucks: null };
  for (const term of condition.replace(/[()]/g, '').split(/ and /i)) {
    const tonnage = /^\s*weight(?:rating)?\s*([<>].*)$/.exec(term)?.[1];
    if (tonnage && !clause.trucks) {
      clause.trucks = parseTonnage(tonnage);
      if (!clause.trucks) return null;
    } else {
      if (clause.hours) return null;
      clause.hours = parseWeeklyHours(term);
      if (!clause.hours) return null;
    }
  }
  return clause;
}

/** Null unless every clause can be read, since the one left out might be an exemption. */
export function parseConditional(text: string): Clause[] | null {
  const clauses = text
    .split(SEMICOLON_OUTSIDE_BRACKETS)
    .filter(part => part.trim())
    .map(parseClause);
  return clauses.every(clause => clause !== null) ? clauses : null;
}

/**
 * When a standing ban still holds, given the clauses that lift it. Null where that cannot be
 * put as the same hours every day.
 */
export function hoursOutside(lifts: readonly Clause[]): string | null {
  const lifted = lifts.map(({ hours }) => hours);
  return lifted.includes(null) ? null : otherHours(lifted.join(';'));
}
