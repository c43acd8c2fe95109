import {
  VEHICLE_CATEGORIES,
  vehicleOf,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';
import { bannedHours, joinHours, type Direction } from './access';
import { parseConditional, parseTonnage } from './conditional';
import { MODES, trucksByPayload } from './modes';
import type { TagReader } from './tagReader';
import { parseLengthM, parseWeightT } from './values';

export interface SizeLimit {
  subtype: 'max_height' | 'max_width' | 'max_weight';
  /** Metres, or tonnes of gross weight. It binds whatever exceeds it, at all times. */
  value: number;
}

export interface Ban {
  subtype: 'no_entry' | 'no_overtaking';
  categories: readonly VehicleCategory[];
  /** Null means always. */
  hours: string | null;
}

/**
 * Off a bridge, a `maxweight` this low is the tonnage on a "no trucks" sign (P.106b). As a
 * gross weight it would close a city street to vans and family cars.
 */
const TRUCK_SIGN_UP_TO_T = 2.5;

const NO_LIMIT = /^(none|no|default|unsigned)$/;

function readLimit(
  reader: TagReader,
  keys: readonly string[],
  direction: Direction,
  parse: (text: string) => number | null,
): number | null {
  const key = keys
    .flatMap(general => [`${general}:${direction}`, general])
    .find(candidate => candidate in reader.tags);
  if (!key || NO_LIMIT.test(reader.tags[key]!)) return null;
  return reader.read(key, parse) ?? null;
}

export const isSet = (value: string | undefined): boolean =>
  value !== undefined && value !== 'no';

/** The limits of a way or a node. A way's may include a truck sign: see `isTruckSign`. */
export function readSizeLimits(
  reader: TagReader,
  direction: Direction,
): SizeLimit[] {
  const length = (key: string) =>
    readLimit(reader, [key, `${key}:physical`], direction, parseLengthM);
  const limits = [
    ['max_height', length('maxheight')],
    ['max_width', length('maxwidth')],
    ['max_weight', readLimit(reader, ['maxweight'], direction, parseWeightT)],
  ] as const;
  return limits.flatMap(([subtype, value]) =>
    value ? { subtype, value } : [],
  );
}

export const isTruckSign = (reader: TagReader, limit: SizeLimit): boolean =>
  limit.subtype === 'max_weight' &&
  limit.value <= TRUCK_SIGN_UP_TO_T &&
  !isSet(reader.tags.bridge);

function parseTimedTonnages(text: string) {
  const bans = parseConditional(text)?.map(({ value, hours }) => ({
    trucks: hours ? parseTonnage(value) : null,
    hours,
  }));
  return bans?.every(({ trucks }) => trucks) ? bans : null;
}

/** The times at which weight tags that concern only trucks keep this category out. */
function truckSignHours(
  reader: TagReader,
  category: VehicleCategory,
  direction: Direction,
): (string | null)[] {
  const vehicle = vehicleOf(category);
  if (vehicle.class !== 'truck') return [];
  const tonnes = (...keys: string[]) =>
    readLimit(reader, keys, direction, parseWeightT) ?? Infinity;
  const forType = tonnes(...MODES[category].map(mode => `maxweight:${mode}`));
  // A bridge's plate (S.505b) gives a gross weight for each type of truck.
  const onBridge = isSet(reader.tags.bridge);
  const payloadLimit = Math.min(
    onBridge ? Infinity : forType,
    tonnes('maxweightrating:hgv', 'maxweightrating'),
    ...readSizeLimits(reader, direction)
      .filter(limit => isTruckSign(reader, limit))
      .map(limit => limit.value),
  );
  if (
    (onBridge && vehicle.weightT > forType) ||
    trucksByPayload(payload => payload > payloadLimit).includes(category)
  ) {
    return [null];
  }
  const timed = new RegExp(
    `^maxweight(rating)?(:hgv)?(:${direction})?:conditional$`,
  );
  return Object.keys(reader.tags)
    .filter(key => timed.test(key))
    .sort()
    .flatMap(key => reader.read(key, parseTimedTonnages) ?? [])
    .filter(({ trucks }) => trucks!.includes(category))
    .map(({ hours }) => hours);
}

/** The entry bans on these categories, one for each set of hours. */
export function readEntryBans(
  reader: TagReader,
  categories: readonly VehicleCategory[],
  direction: Direction,
): Ban[] {
  const byHours = new Map<string | null, VehicleCategory[]>();
  for (const category of categories) {
    const hours = joinHours([
      bannedHours(reader, category, direction),
      ...truckSignHours(reader, category, direction),
    ]);
    if (hours === undefined) continue;
    byHours.set(hours, [...(byHours.get(hours) ?? []), category]);
  }
  return Array.from(byHours, ([hours, banned]) => ({
    subtype: 'no_entry',
    categories: banned,
    hours,
  }));
}

export function readOvertakingBans(
  { tags }: TagReader,
  direction: Direction,
): Ban[] {
  // `overtaking=forward` allows it in that direction alone.
  const otherWayOnly = direction === 'forward' ? 'backward' : 'forward';
  const bans = (key: string) =>
    ['no', otherWayOnly].includes(
      tags[`${key}:${direction}`] ?? tags[key] ?? '',
    );
  const ban = (categories: readonly VehicleCategory[]): Ban[] => [
    { subtype: 'no_overtaking', categories, hours: null },
  ];
  if (bans('overtaking')) return ban(VEHICLE_CATEGORIES);
  // Sign P.126 binds trucks with a payload over 3.5 t.
  return bans('overtaking:hgv') ? ban(trucksByPayload(t => t > 3.5)) : [];
}
