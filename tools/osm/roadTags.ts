import {
  ROAD_CLASSES,
  type Road,
  type RoadClass,
  type RoadZone,
} from '../../src/core/roads/road';
import {
  VEHICLE_CATEGORIES,
  VEHICLE_CLASSES,
  vehicleOf,
  type ByClass,
  type VehicleCategory,
  type VehicleClass,
} from '../../src/core/vehicles/vehicles';
import { flowOf, flows, isExpressway, type Direction } from './access';
import type { Tags } from './elements';
import { MODES } from './modes';
import {
  isSet,
  isTruckSign,
  readEntryBans,
  readOvertakingBans,
  readSizeLimits,
  type Ban,
  type SizeLimit,
} from './restrictions';
import { TagReader } from './tagReader';
import { oneOf, parseSpeedKmh } from './values';

/** The rules for one direction of a way. */
export interface Passage {
  /** The categories that one-way rules let through, banned or not. */
  flow: readonly VehicleCategory[];
  /** Those of them that may pass at some time of the week. */
  open: readonly VehicleCategory[];
  bans: readonly Ban[];
  sizeLimits: readonly SizeLimit[];
}

export interface WayRules extends Record<Direction, Passage> {
  road: Omit<Road, 'name'>;
  toll: boolean;
  /** For residents, customers or permit holders. */
  private: boolean;
  /** The tags that could not be read, as `key=value`. */
  unread: readonly string[];
}

const CLASS_ALIASES: Record<string, RoadClass> = {
  living_street: 'residential',
  road: 'unclassified',
};
const OFF_STREET = /^(parking_aisle|driveway|drive-through|emergency_access)$/;

export function roadClassOf(tags: Tags): RoadClass | null {
  const { highway, area, service = '' } = tags;
  if (!highway || area === 'yes') return null;
  if (highway === 'service' && OFF_STREET.test(service)) return null;
  const name = CLASS_ALIASES[highway] ?? highway.replace('_link', '');
  return ROAD_CLASSES.find(roadClass => roadClass === name) ?? null;
}

export const isAtLeast = (roadClass: RoadClass, least: RoadClass): boolean =>
  ROAD_CLASSES.indexOf(roadClass) <= ROAD_CLASSES.indexOf(least);

const parseZone = oneOf<RoadZone>({
  'VN:urban': 'populated',
  'VN:rural': 'outside',
});

const zoneOf = (tags: Tags): RoadZone | null =>
  [
    'maxspeed:type',
    'zone:traffic',
    'zone:maxspeed',
    'source:maxspeed',
    'maxspeed',
  ]
    .map(key => parseZone(tags[key] ?? ''))
    .find(Boolean) ?? null;

/** A road holds one limit for both directions, so two that differ are left unknown. */
function readSpeed(reader: TagReader, ...keys: string[]): number | null {
  const flow = flowOf(reader);
  const directions = flow === 'both' ? ['forward', 'backward'] : [flow];
  const used = directions.map(direction =>
    keys
      .flatMap(key => [`${key}:${direction}`, key])
      .find(key => key in reader.tags && !parseZone(reader.tags[key]!)),
  );
  const speeds = used.map(key => key && reader.read(key, parseSpeedKmh));
  if (new Set(speeds).size === 1) return speeds[0] || null;
  for (const key of used) if (key) reader.reject(key);
  return null;
}

const SPEED_KEYS: Record<VehicleClass, string[]> = {
  motorcycle: ['maxspeed:motorcycle'],
  car: ['maxspeed:motorcar'],
  truck: ['maxspeed:hgv'],
  bus: ['maxspeed:coach', 'maxspeed:bus'],
};

function readClassLimits(reader: TagReader): ByClass | null {
  const limits = VEHICLE_CLASSES.map(
    name => [name, readSpeed(reader, ...SPEED_KEYS[name])] as const,
  ).filter(([, limit]) => limit !== null);
  return limits.length > 0 ? Object.fromEntries(limits) : null;
}

/** A divided road is mapped as two one-way ways, often with no lane count. */
function isWide(reader: TagReader, mainRoad: boolean): boolean {
  if (flowOf(reader) === 'both') return false;
  if (reader.tags.dual_carriageway === 'yes') return true;
  const lanes = reader.read('lanes', text => Number(text) || null);
  return lanes ? lanes >= 2 : mainRoad;
}

function readPassage(reader: TagReader, direction: Direction): Passage {
  const flow = VEHICLE_CATEGORIES.filter(c => flows(reader, c, direction));
  const entryBans = readEntryBans(reader, flow, direction);
  const barred = entryBans.find(ban => ban.hours === null)?.categories;
  return {
    flow,
    open: flow.filter(category => !barred?.includes(category)),
    bans: [...entryBans, ...readOvertakingBans(reader, direction)],
    sizeLimits: readSizeLimits(reader, direction).filter(
      limit => !isTruckSign(reader, limit),
    ),
  };
}

/** A cycle lane does not open a road to the motorcycle class, which bicycles are filed under. */
const classesOf = ({ open }: Passage): VehicleClass[] =>
  VEHICLE_CLASSES.filter(name =>
    open.some(c => c !== 'rudimentary' && vehicleOf(c).class === name),
  );

function readRules(tags: Tags, roadClass: RoadClass): WayRules {
  const reader = new TagReader(tags);
  const forward = readPassage(reader, 'forward');
  const backward = readPassage(reader, 'backward');
  const link = tags.highway!.endsWith('_link');
  const road = {
    class: roadClass,
    ref: tags.ref?.split(';')[0]!.trim() ?? '',
    link,
    roundabout: tags.junction === 'roundabout' || tags.junction === 'circular',
    tunnel: isSet(tags.tunnel),
    bridge: isSet(tags.bridge),
    expressway: isExpressway(tags),
    wide: isWide(reader, !link && isAtLeast(roadClass, 'tertiary')),
    zone: zoneOf(tags),
    forward: classesOf(forward),
    backward: classesOf(backward),
    limitKmh: readSpeed(reader, 'maxspeed:motor_vehicle', 'maxspeed'),
    limitsByClass: readClassLimits(reader),
  };
  return {
    road,
    forward,
    backward,
    toll: tags.toll === 'yes',
    private: /^(private|customers|permit)$/.test(tags.access ?? ''),
    unread: [...reader.unread],
  };
}

const RULE_KEY = new RegExp(
  `^(${[
    ...new Set(Object.values(MODES).flat()),
    'highway|ref|junction|tunnel|bridge|motorroad|toll|lanes|dual_carriageway',
    'oneway|overtaking|max[a-z]+|zone|source:maxspeed',
  ].join('|')})(:|$)`,
);

/** Millions of ways share a few thousand sets of rules. */
const known = new Map<string, WayRules>();

/** What a way's tags mean for drivers, or null if it is no road. Like ways share one object. */
export function readWay(tags: Tags): WayRules | null {
  const roadClass = roadClassOf(tags);
  if (!roadClass) return null;
  const ruleTags = Object.entries(tags).filter(([key]) => RULE_KEY.test(key));
  const key = JSON.stringify(ruleTags);
  if (!known.has(key)) {
    known.set(key, readRules(Object.fromEntries(ruleTags), roadClass));
  }
  return known.get(key)!;
}

export const ALLEY_NAME = /^(hẻm|ngõ|ngách|kiệt) /i;

export const nameOf = (tags: Tags): string =>
  (tags['name:vi'] ?? tags.name ?? '').trim().normalize();

export const isTollBooth = (tags: Tags): boolean =>
  tags.barrier === 'toll_booth' || tags.highway === 'toll_gantry';
