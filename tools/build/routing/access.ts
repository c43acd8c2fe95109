import type { Closure } from '../../../functions/src/routing/files';
import { costingOf, PROFILES } from '../../../functions/src/routing/profiles';
import {
  VEHICLE_CATEGORIES,
  vehicleOf,
  type VehicleCategory,
} from '../../../src/core/vehicles/vehicles';
import type { Direction } from '../../osm/access';
import type { Tags } from '../../osm/elements';
import type { SizeLimit } from '../../osm/restrictions';
import type { WayRules } from '../../osm/roadTags';

export const DIRECTIONS = ['forward', 'backward'] as const;

/** Everything that keeps a vehicle off a stretch of road, one-way rules included. */
export type Closures = Record<Direction, readonly Closure[]>;

const SIZES = {
  max_height: { key: 'maxheight', field: 'restrictHeightM' },
  max_width: { key: 'maxwidth', field: 'restrictWidthM' },
  max_weight: { key: 'maxweight', field: 'restrictWeightT' },
} as const;

/** Valhalla cuts 4.2 down to 4.19, which would bar a vehicle that is exactly at the limit. */
const ROUNDING = 0.01;

export const sizeClosure = ({ subtype, value }: SizeLimit): Closure => ({
  subtype,
  [SIZES[subtype].field]: value,
});

export function closedUnless(
  open: (category: VehicleCategory) => boolean,
): Closure[] {
  const appliesTo = VEHICLE_CATEGORIES.filter(category => !open(category));
  return appliesTo.length > 0 ? [{ subtype: 'no_entry', appliesTo }] : [];
}

export function closuresOf(rules: WayRules): Closures {
  const along = (direction: Direction): Closure[] => {
    const { open, bans, sizeLimits } = rules[direction];
    return [
      // The law bars motorbikes from an expressway, whatever is mapped.
      ...closedUnless(
        c =>
          open.includes(c) &&
          (vehicleOf(c).expressway || !rules.road.expressway),
      ),
      ...bans
        .filter(({ subtype, hours }) => subtype === 'no_entry' && hours)
        .map(({ subtype, categories, hours }) => ({
          subtype,
          appliesTo: categories,
          hours,
        })),
      ...sizeLimits.map(sizeClosure),
    ];
  };
  return { forward: along('forward'), backward: along('backward') };
}

/** Our `Mo-Fr 06:00-09:00 16:00-19:00` with OSM's comma between the spans. */
export const osmHours = (hours: string): string =>
  hours.replace(/(?<=\d) (?=\d)/g, ',');

const entryBans = (closures: readonly Closure[], category: VehicleCategory) =>
  closures.filter(
    ({ subtype, appliesTo }) =>
      subtype === 'no_entry' &&
      (!appliesTo?.length || appliesTo.includes(category)),
  );

function sizeTags(closures: Closures): Tags {
  const tags: Tags = {};
  for (const direction of DIRECTIONS) {
    for (const { key, field } of Object.values(SIZES)) {
      const limits = closures[direction]
        .filter(({ appliesTo }) => !appliesTo?.length)
        .flatMap(closure => closure[field] ?? []);
      if (limits.length > 0)
        tags[`${key}:${direction}`] = (Math.min(...limits) + ROUNDING).toFixed(
          2,
        );
    }
  }
  return tags;
}

/**
 * Splits the rules of a stretch into the tags that Valhalla understands, and the closures that a
 * route along it must still be checked against. Null where no vehicle may pass.
 */
export function encodeAccess(
  closures: Closures,
): { tags: Tags; toCheck: Closures } | null {
  const profiles = Object.entries(PROFILES).map(([costing, profile]) => ({
    ...profile,
    costing,
    open: DIRECTIONS.filter(d =>
      entryBans(closures[d], profile.category).every(ban => ban.hours),
    ),
  }));
  const allowed = profiles.filter(({ open }) => open.length > 0);
  const motorcycle = allowed.find(({ costing }) => costing === 'motorcycle');
  // Valhalla has one direction for all automobiles, and can only exempt motorcycles from it.
  const flow = (allowed.find(profile => profile !== motorcycle) ?? motorcycle)
    ?.open;
  if (!flow) return null;
  const contraflow = motorcycle?.open.some(d => !flow.includes(d));

  const tags = sizeTags(closures);
  tags.oneway = flow.length === 2 ? 'no' : flow[0] === 'forward' ? 'yes' : '-1';
  if (contraflow) tags['motorcycle:backward'] = 'yes';

  for (const { key, category, open } of profiles) {
    tags[key] = open.length > 0 ? 'yes' : 'no';
    const [hours, otherWay = hours] = open.map(d =>
      entryBans(closures[d], category)
        .map(ban => ban.hours)
        .join('; '),
    );
    // Its timed bans bind both directions.
    if (hours && hours === otherWay)
      tags[`${key}:conditional`] = `no @ (${osmHours(hours)})`;
  }

  const inTiles = (category: VehicleCategory, direction: Direction) => {
    const costing = costingOf(vehicleOf(category));
    return (
      allowed.some(profile => profile.costing === costing) &&
      (flow.includes(direction) || (contraflow && costing === 'motorcycle'))
    );
  };
  const toCheck = (direction: Direction) =>
    closures[direction].filter(({ subtype, appliesTo }) =>
      (subtype === 'no_entry' && appliesTo?.length
        ? appliesTo
        : VEHICLE_CATEGORIES
      ).some(c => inTiles(c, direction)),
    );
  return {
    tags,
    toCheck: { forward: toCheck('forward'), backward: toCheck('backward') },
  };
}
