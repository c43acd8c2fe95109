import { normaliseHours } from '../../src/core/hazards/hours';
import {
  categoriesWhere,
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';
import { hoursOutside, parseConditional } from './conditional';
import { categoriesOfMode } from './modes';
import type { TagReader } from './tagReader';

export interface TurnRule {
  /** Such as `no_left_turn` or `only_straight_on`. */
  restriction: string;
  categories: readonly VehicleCategory[];
  /** Null means always. */
  hours: string | null;
}

const RESTRICTION =
  /^((no|only)_(left_turn|right_turn|u_turn|straight_on)|no_entry|no_exit)$/;
const RESTRICTION_KEY =
  /^(restriction(?::(?!conditional)\w+)?)(:conditional)?$/;

function parseExemption(word: string): VehicleCategory[] | null {
  // Often misspelt. A sign that spares motorcycles spares mopeds and bicycles too.
  if (/^(mo\w+y\w*le|motorbike)s?$/.test(word)) {
    return categoriesWhere(vehicle => vehicle.class === 'motorcycle');
  }
  if (/^bi\w+le$/.test(word)) return ['rudimentary'];
  // Were trucks and buses spared along with cars, the sign would bind nobody.
  if (word === 'motorcar') return categoriesWhere(v => v.class === 'car');
  if (word === 'goods') return ['truck_light'];
  if (/^(taxi|emergency|foot)$/.test(word)) return [];
  const categories = [word, word.replace(/s$/, '')].flatMap(categoriesOfMode);
  return categories.length > 0 ? categories : null;
}

function parseExemptions(text: string): VehicleCategory[] | null {
  const lists = (text.toLowerCase().match(/[^;,\s]+/g) ?? []).map(
    parseExemption,
  );
  return lists.every(list => list !== null) ? lists.flat() : null;
}

/** The hours in the older `day_on` and `hour_on` tags: undefined if absent, null if unreadable. */
function readOldStyleHours(reader: TagReader): string | null | undefined {
  const { day_on, day_off, hour_on, hour_off } = reader.tags;
  if (!day_on && !hour_on) return undefined;
  const days = day_on ? `${day_on.slice(0, 2)}-${day_off?.slice(0, 2)}` : '';
  return reader.read(hour_on ? 'hour_on' : 'day_on', () =>
    normaliseHours(hour_on ? `${days} ${hour_on}-${hour_off}` : days),
  );
}

function rulesUnder(
  reader: TagReader,
  key: string,
  categories: readonly VehicleCategory[],
): TurnRule[] {
  const clauses = reader.read(`${key}:conditional`, text => {
    const read = parseConditional(text);
    const known = (value: string) =>
      value === 'none' || RESTRICTION.test(value);
    return read?.every(({ value }) => known(value)) ? read : null;
  });
  if (clauses === null) return [];
  const lifts = clauses?.filter(({ value }) => value === 'none') ?? [];
  const timed = (clauses ?? [])
    .filter(clause => !lifts.includes(clause))
    .map(({ value, hours, trucks }) => ({
      restriction: value,
      categories: categories.filter(c => trucks?.includes(c) ?? true),
      hours,
    }));

  const restriction = reader.read(key, text =>
    RESTRICTION.test(text) ? text : null,
  );
  const hours =
    lifts.length > 0
      ? (hoursOutside(lifts) ?? reader.reject(`${key}:conditional`))
      : readOldStyleHours(reader);
  // Editors add the plain tag by themselves, so hours for the same turn are what the mapper meant.
  const repeated = timed.some(rule => rule.restriction === restriction);
  if (!restriction || hours === null || repeated) return timed;
  return [{ restriction, categories, hours: hours ?? null }, ...timed];
}

/** What a turn-restriction relation forbids. It forbids nothing if its exemptions cannot be read. */
export function readTurnRules(reader: TagReader): TurnRule[] {
  const exempt = reader.read('except', parseExemptions);
  if (exempt === null) return [];
  const { tags } = reader;
  const keys = Object.keys(tags).flatMap(
    k => RESTRICTION_KEY.exec(k)?.[1] ?? [],
  );

  return [...new Set(keys)]
    .sort()
    .flatMap(key => {
      const mode = key.split(':')[1] ?? tags.type?.split(':')[1] ?? 'vehicle';
      const bound = categoriesOfMode(mode).filter(c => !exempt?.includes(c));
      // The signs for automobiles (P.103b, P.103c, P.124b) bind motor three-wheelers too.
      if (bound.includes('car_under9')) bound.push('tricycle');
      const categories = VEHICLE_CATEGORIES.filter(c => bound.includes(c));
      return rulesUnder(reader, key, categories);
    })
    .filter(rule => rule.categories.length > 0);
}
