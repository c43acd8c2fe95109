import { normaliseHours } from '../../src/core/hazards/hours';
import { parseDecimal, parseMoney } from '../../src/core/numbers';
import {
  categoriesWhere,
  TOLL_GROUPS,
  VEHICLE_CATEGORIES,
  VEHICLE_CLASSES,
  type ByClass,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';

/** Its message finishes a sentence that starts with the column and the value. */
export class BadCell extends Error {}

const LONGEST_NAME = 200;
/** Tolls run from some thousands of đồng to about two million. */
const LEAST_FEE_VND = 1000;
const MOST_FEE_VND = 10_000_000;

export function word<T extends string>(text: string, words: readonly T[]): T {
  const typed = text.toLowerCase().replace(/[\s-]+/g, '_');
  const found = words.find(candidate => candidate === typed);
  if (found === undefined)
    throw new BadCell(`is not one of ${words.join(', ')}`);
  return found;
}

/** Makes a reader of a figure that may be followed by its unit. */
const quantity = (unit: string, least: number, most: number) => {
  return (text: string): number => {
    const figure = text.replace(new RegExp(`${unit}$`, 'i'), '').trim();
    const value = parseDecimal(figure);
    if (value === null) throw new BadCell('is not a number');
    if (value < least || value > most) {
      throw new BadCell(`is not between ${least} and ${most} ${unit}`);
    }
    return value;
  };
};

export const metres = quantity('m', 0.5, 20);

export function tonnes(text: string): number {
  if (/^\d+[.,]\d{3}$/.test(text)) {
    throw new BadCell(
      'could be tonnes or kilograms; write tonnes, with at most two decimals',
    );
  }
  return quantity('t', 0.1, 200)(text);
}

export const bearing = (text: string): number =>
  Math.round(quantity('°', 0, 360)(text)) % 360;

export function speed(text: string): number {
  const value = quantity('km/h', 5, 150)(text);
  if (!Number.isInteger(value)) throw new BadCell('is not a whole number');
  return value;
}

export function degrees(text: string): number {
  const value = parseDecimal(text.replace(/°$/, ''));
  if (value !== null) return value;
  throw new BadCell(
    /^-?\d+([.,]\d{3}){2,}$/.test(text)
      ? 'has lost its decimal mark to digit grouping; format the column as text and enter it again'
      : 'is not in decimal degrees, such as 10.7769',
  );
}

/** Đồng have no fractions, so `35.000` and `35,000` are both thirty-five thousand. */
export function fee(text: string): number {
  const value = parseMoney(text);
  if (value === null) throw new BadCell('is not in whole đồng, such as 35000');
  if (value > 0 && value < LEAST_FEE_VND) {
    throw new BadCell(
      `could mean ${value} or ${value}000 đồng; write each fee in full, with no spaces`,
    );
  }
  if (value > MOST_FEE_VND) throw new BadCell(`is over ${MOST_FEE_VND} đồng`);
  return value;
}

export function feesByGroup(text: string): number[] {
  const fees = text.split(/[;,]?\s+(?=\d)|[;|/]/).map(part => fee(part.trim()));
  if (fees.length !== TOLL_GROUPS.length) {
    throw new BadCell(
      `needs a fee for each of the ${TOLL_GROUPS.length} toll groups, and has ${fees.length}`,
    );
  }
  return fees;
}

/** Makes a reader of `car=80 truck=60`. */
export const byClass = (figure: (text: string) => number) => {
  return (text: string): ByClass => {
    const [before, ...parts] = text.split(/\b(\w+)\s*=/);
    if (before) throw new BadCell('is not in the form car=… truck=…');
    const figures: ByClass = {};
    for (let i = 0; i < parts.length; i += 2) {
      const name = VEHICLE_CLASSES.find(c => c === parts[i]!.toLowerCase());
      if (!name) {
        throw new BadCell(
          `names ${parts[i]}, which is not one of ${VEHICLE_CLASSES.join(', ')}`,
        );
      }
      if (name in figures) throw new BadCell(`names ${name} twice`);
      figures[name] = figure(parts[i + 1]!.trim().replace(/[,;]$/, ''));
    }
    return figures;
  };
};

export function vehicles(text: string): VehicleCategory[] {
  const known: string[] = [...VEHICLE_CLASSES, ...VEHICLE_CATEGORIES];
  const names = text
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  const unknown = names.find(name => !known.includes(name));
  if (unknown) {
    throw new BadCell(`has a word that is not one of ${known.join(', ')}`);
  }
  return categoriesWhere(
    vehicle =>
      names.includes(vehicle.class) || names.includes(vehicle.category),
  );
}

export function hours(text: string): string {
  const normal = normaliseHours(text);
  if (normal) return normal;
  throw new BadCell(
    'is not in the form 06:00-09:00 16:00-19:00 or Mo-Fr 22:00-05:00',
  );
}

export function placeName(text: string): string {
  // Excel's plain "CSV" writes a legacy code page, with ? for the letters that it lacks.
  if (/\uFFFD|\p{L}\?+\p{L}/u.test(text)) {
    throw new BadCell('has lost its accents; save the sheet as "CSV UTF-8"');
  }
  if (text.length > LONGEST_NAME) {
    throw new BadCell(`is longer than ${LONGEST_NAME} characters`);
  }
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
