import { fromByteArray, toByteArray } from 'base64-js';
import { VEHICLE_CATEGORIES } from '../vehicles/vehicles';
import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  makeHazard,
  SIGN_SUBTYPES,
  type Hazard,
  type HazardKind,
  type HazardSubtype,
} from './hazard';

/*
 * A block is some hazards of one grid cell, as the JSON text
 * [format, south, west, details[], stamps[], base64 of records].
 * A record is the id (16 bytes), kind and subtype (1), then five 16-bit numbers:
 * millionths of a degree north and east of the corner, the bearing, and its
 * places in `details` and `stamps`. That is about as small as gzip would make
 * it, and a phone stores it as it arrives, with nothing to inflate.
 */
const FORMAT = 1;
const RECORD_BYTES = 27;
const [ID_BYTES, TYPE, LAT, LON, BEARING, DETAILS, STAMP] = [
  16, 16, 17, 19, 21, 23, 25,
];
const NO_BEARING = 360;
const STEPS_PER_DEGREE = 1e6;
const SUBTYPES_PER_KIND = 32;
const SUBTYPES: Record<HazardKind, readonly HazardSubtype[]> = {
  speed_limit: ['', 'end'],
  camera: ['', ...CAMERA_SUBTYPES],
  sign: ['', ...SIGN_SUBTYPES],
  zone_entry: [''],
  zone_exit: [''],
  toll: [''],
};

/** A phone decodes or encodes this many within one screen frame or two. */
const BLOCK_HAZARDS = 500;

/** Commonest first, as trailing nulls are left out. */
const DETAIL_FIELDS = [
  'valueKmh',
  'restrictHeightM',
  'restrictWeightT',
  'restrictWidthM',
  'limitsByClass',
  'hours',
  'name',
  'feeByClass',
  'feeByGroup',
] as const;

type Details = [categoryBits: number, ...fields: unknown[]];
type Stamp = [version: number, updatedAt: number, community?: 1];
type Block = [number, number, number, Details[], Stamp[], string];

const HEX = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, '0'),
);
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const toSteps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);

/** The hazard as a block gives it back: to 11 cm and a whole degree. */
export function asStored(hazard: Hazard): Hazard {
  const { id, kind, subtype, lat, lon, bearingDeg, appliesTo } = hazard;
  if (!UUID.test(id)) throw new Error(`Hazard id "${id}" is not a UUID.`);
  if (!SUBTYPES[kind].includes(subtype)) {
    throw new Error(`Hazard ${id}: "${subtype}" is not a subtype of ${kind}.`);
  }
  return {
    ...hazard,
    id: id.toLowerCase(),
    lat: toSteps(lat) / STEPS_PER_DEGREE,
    lon: toSteps(lon) / STEPS_PER_DEGREE,
    bearingDeg: bearingDeg === null ? null : Math.round(bearingDeg) % 360,
    appliesTo: VEHICLE_CATEGORIES.filter(name => appliesTo.includes(name)),
  };
}

function packDetails(hazard: Hazard): Details {
  const details: Details = [0];
  for (const name of hazard.appliesTo) {
    details[0] |= 1 << VEHICLE_CATEGORIES.indexOf(name);
  }
  for (const field of DETAIL_FIELDS) details.push(hazard[field]);
  while (details[details.length - 1] === null) details.pop();
  return details;
}

const unpackDetails = ([bits, ...values]: Details): Hazard =>
  makeHazard({
    ...Object.fromEntries(values.map((value, i) => [DETAIL_FIELDS[i], value])),
    appliesTo: VEHICLE_CATEGORIES.filter((_, i) => bits & (1 << i)),
    id: '',
    kind: 'sign',
    lat: 0,
    lon: 0,
  });

function writeId(view: DataView, at: number, id: string): void {
  const hex = id.replaceAll('-', '');
  for (let i = 0; i < ID_BYTES; i += 4) {
    view.setUint32(at + i, parseInt(hex.slice(2 * i, 2 * i + 8), 16));
  }
}

function readId(bytes: Uint8Array, at: number): string {
  const parts = [];
  for (let i = 0; i < ID_BYTES; i++) {
    if (i === 4 || i === 6 || i === 8 || i === 10) parts.push('-');
    parts.push(HEX[bytes[at + i]!]);
  }
  return parts.join('');
}

/** Keeps each different value once. */
class Table<T> {
  readonly values: T[] = [];
  private readonly places = new Map<string, number>();

  placeOf(value: T): number {
    const key = JSON.stringify(value);
    const place = this.places.get(key) ?? this.values.push(value) - 1;
    this.places.set(key, place);
    return place;
  }
}

/** One cell's hazards, in groups that each fit a block. */
export function inBlocks<T>(items: readonly T[]): T[][] {
  const groups = [];
  for (let start = 0; start < items.length; start += BLOCK_HAZARDS) {
    groups.push(items.slice(start, start + BLOCK_HAZARDS));
  }
  return groups;
}

/** Takes one group of `inBlocks`, each hazard `asStored`. */
export function encodeBlock(hazards: readonly Hazard[]): string {
  const south = toSteps(Math.min(...hazards.map(hazard => hazard.lat)));
  const west = toSteps(Math.min(...hazards.map(hazard => hazard.lon)));
  const details = new Table<Details>();
  const stamps = new Table<Stamp>();
  const bytes = new Uint8Array(hazards.length * RECORD_BYTES);
  const view = new DataView(bytes.buffer);

  hazards.forEach((hazard, index) => {
    const at = index * RECORD_BYTES;
    const stamp: Stamp = [hazard.version, hazard.updatedAt];
    if (hazard.source === 'community') stamp.push(1);
    writeId(view, at, hazard.id);
    bytes[at + TYPE] =
      HAZARD_KINDS.indexOf(hazard.kind) * SUBTYPES_PER_KIND +
      SUBTYPES[hazard.kind].indexOf(hazard.subtype);
    view.setUint16(at + LAT, toSteps(hazard.lat) - south);
    view.setUint16(at + LON, toSteps(hazard.lon) - west);
    view.setUint16(at + BEARING, hazard.bearingDeg ?? NO_BEARING);
    view.setUint16(at + DETAILS, details.placeOf(packDetails(hazard)));
    view.setUint16(at + STAMP, stamps.placeOf(stamp));
  });

  return JSON.stringify([
    FORMAT,
    south,
    west,
    details.values,
    stamps.values,
    fromByteArray(bytes),
  ] satisfies Block);
}

/** Throws on a text that is damaged or of another format. */
export function decodeBlock(text: string): Hazard[] {
  const [format, south, west, details, stamps, records]: Block =
    JSON.parse(text);
  if (format !== FORMAT) throw new Error('Unknown format of hazard block.');
  const templates = details.map(unpackDetails);
  const bytes = toByteArray(records);
  const view = new DataView(bytes.buffer);

  const hazards: Hazard[] = [];
  for (let at = 0; at < bytes.length; at += RECORD_BYTES) {
    const type = view.getUint8(at + TYPE);
    const kind = HAZARD_KINDS[Math.floor(type / SUBTYPES_PER_KIND)];
    const subtype = kind && SUBTYPES[kind][type % SUBTYPES_PER_KIND];
    // A type of sign that is newer than this app.
    if (!kind || subtype === undefined) continue;
    const template = templates[view.getUint16(at + DETAILS)];
    const stamp = stamps[view.getUint16(at + STAMP)];
    if (!template || !stamp) throw new Error('Damaged hazard block.');
    const bearing = view.getUint16(at + BEARING);
    hazards.push({
      ...template,
      id: readId(bytes, at),
      kind,
      subtype,
      lat: (south + view.getUint16(at + LAT)) / STEPS_PER_DEGREE,
      lon: (west + view.getUint16(at + LON)) / STEPS_PER_DEGREE,
      bearingDeg: bearing === NO_BEARING ? null : bearing,
      version: stamp[0],
      updatedAt: stamp[1],
      source: stamp[2] ? 'community' : 'survey',
    });
  }
  return hazards;
}
