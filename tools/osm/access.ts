import {
  vehicleOf,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';
import { hoursOutside, parseConditional, type Clause } from './conditional';
import type { Tags } from './elements';
import { MODES } from './modes';
import type { TagReader } from './tagReader';
import { oneOf } from './values';

/** Along or against the order of a way's nodes. */
export type Direction = 'forward' | 'backward';

const parseOneway = oneOf<Direction | 'both'>({
  yes: 'forward',
  true: 'forward',
  1: 'forward',
  '-1': 'backward',
  no: 'both',
  alternating: 'both',
  reversible: 'both',
});

/** Only `no` is a ban: a driver on a private or delivery road most likely belongs there. */
const parseAccess = (text: string): string | null =>
  /^[a-z_]+$/.test(text) ? text : null;

/** Two-lane expressways are often mapped as trunk roads for motor traffic only. */
export const isExpressway = (tags: Tags): boolean =>
  /^motorway(_link)?$/.test(tags.highway ?? '') ||
  (tags.motorroad === 'yes' && /^CT/.test(tags.ref ?? ''));

/** Which way traffic of these modes flows; with no modes, traffic in general. */
export function flowOf(
  reader: TagReader,
  modes: readonly string[] = [],
): Direction | 'both' {
  const keys = modes.flatMap(mode => [`oneway:${mode}`, `${mode}:oneway`]);
  for (const key of [...keys, 'oneway']) {
    const flow = reader.read(key, parseOneway);
    if (flow) return flow;
  }
  const { highway, junction } = reader.tags;
  return highway === 'motorway' || junction === 'roundabout'
    ? 'forward'
    : 'both';
}

/** Whether one-way rules let the category travel in this direction. */
export function flows(
  reader: TagReader,
  category: VehicleCategory,
  direction: Direction,
): boolean {
  const modes = MODES[category];
  return (
    [direction, 'both'].includes(flowOf(reader, modes)) ||
    modes.some(mode => reader.tags[`${mode}:${direction}`] === 'yes')
  );
}

/** When a category may not use a road: null is always, and undefined is never. */
export function bannedHours(
  reader: TagReader,
  category: VehicleCategory,
  direction: Direction,
): string | null | undefined {
  const { tags } = reader;
  let banned =
    !vehicleOf(category).expressway &&
    (isExpressway(tags) || tags.motorroad === 'yes');
  // A general `access=yes` does not open an expressway to motorbikes.
  const modes = banned
    ? MODES[category].filter(mode => !MODES.car_under9.includes(mode))
    : MODES[category];

  const clauses: Clause[] = [];
  for (const key of modes.flatMap(mode => [`${mode}:${direction}`, mode])) {
    const conditional = `${key}:conditional`;
    const read = reader.read(conditional, parseConditional);
    const mayBeExemption = read === null && !/^no\b/.test(tags[conditional]!);
    if (mayBeExemption) return undefined;
    clauses.push(
      ...(read ?? []).filter(
        ({ trucks }) => trucks?.includes(category) ?? true,
      ),
    );
    if (reader.read(key, parseAccess) !== undefined) {
      banned = tags[key] === 'no';
      break;
    }
  }

  if (banned) {
    const lifts = clauses.filter(({ value }) => value !== 'no');
    return lifts.length === 0 ? null : (hoursOutside(lifts) ?? undefined);
  }
  return joinHours(
    clauses.filter(({ value }) => value === 'no').map(({ hours }) => hours),
  );
}

/** The times that any of these covers: null is always, and undefined is never. */
export function joinHours(
  all: readonly (string | null | undefined)[],
): string | null | undefined {
  if (all.includes(null)) return null;
  return [...new Set(all)].filter(Boolean).join('; ') || undefined;
}
