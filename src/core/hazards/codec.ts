import { VEHICLE_CATEGORIES } from '../vehicles/vehicles';
import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  SIGN_SUBTYPES,
  type Hazard,
  type HazardKind,
  type HazardSubtype,
} from './hazard';

// Hermes has both, but React Native's types leave them out.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/*
 * A block is some hazards of one grid cell, as the JSON text
 * [format, south, west, details[], stamps[], base64 of records].
 * A record is the id (16 bytes), kind and subtype (1), then five 16-bit numbers:
 * millionths of a degree north and east of the corner, the bearing, and its
 * places in `details` and `stamps`. That is an eighth of the size of plain JSON,
 * so a phone stores it as it arrives.
 */
const FORMAT = 1;
const ID_BYTES = 16;
const RECORD_BYTES = 27;
const [TYPE, LAT, LON, BEARING, DETAILS, STAMP] = [16, 17, 19, 21, 23, 25];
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
const detailsOf = (hazard: Hazard) =>
  [
    hazard.appliesTo.reduce(
      (bits, name) => bits | (1 << VEHICLE_CATEGORIES.indexOf(name)),
      0,
    ),
    hazard.valueKmh,
    hazard.restrictHeightM,
    hazard.restrictWeightT,
    hazard.restrictWidthM,
    hazard.limitsByClass,
    hazard.hours,
    hazard.name,
    hazard.feeByClass,
    hazard.feeByGroup,
  ] as const;

type Details = Partial<ReturnType<typeof detailsOf>>;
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

function packDetails(hazard: Hazard): unknown[] {
  const details = detailsOf(hazard).slice();
  while (details[details.length - 1] === null) details.pop();
  return details;
}

const categoriesOf = ([bits]: Details) =>
  bits ? VEHICLE_CATEGORIES.filter((_, i) => bits & (1 << i)) : [];

function writeId(view: DataView, at: number, id: string): void {
  const hex = id.replaceAll('-', '');
  for (let i = 0; i < ID_BYTES; i += 4) {
    view.setUint32(at + i, parseInt(hex.slice(2 * i, 2 * i + 8), 16));
  }
}

const hexAt = (bytes: string, at: number) =>
  HEX[bytes.charCodeAt(at)]! + HEX[bytes.charCodeAt(at + 1)];

const numberAt = (bytes: string, at: number) =>
  bytes.charCodeAt(at) * 256 + bytes.charCodeAt(at + 1);

const idAt = (bytes: string, at: number) =>
  [
    hexAt(bytes, at) + hexAt(bytes, at + 2),
    hexAt(bytes, at + 4),
    hexAt(bytes, at + 6),
    hexAt(bytes, at + 8),
    hexAt(bytes, at + 10) + hexAt(bytes, at + 12) + hexAt(bytes, at + 14),
  ].join('-');

/** Keeps each different value once. */
class Table {
  readonly values: unknown[] = [];
  private readonly places = new Map<string, number>();

  placeOf(value: unknown): number {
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
  const details = new Table();
  const stamps = new Table();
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
    btoa(String.fromCharCode(...bytes)),
  ]);
}

/** Throws on a text that is damaged or of another format. */
export function decodeBlock(text: string): Hazard[] {
  const [format, south, west, details, stamps, records]: Block =
    JSON.parse(text);
  if (format !== FORMAT) throw new Error('Unknown format of hazard block.');
  const categories = details.map(categoriesOf);
  const bytes = atob(records);
  if (bytes.length % RECORD_BYTES) throw new Error('Damaged hazard block.');

  const hazards: Hazard[] = [];
  for (let at = 0; at < bytes.length; at += RECORD_BYTES) {
    const type = bytes.charCodeAt(at + TYPE);
    const kind = HAZARD_KINDS[Math.floor(type / SUBTYPES_PER_KIND)];
    const subtype = kind && SUBTYPES[kind][type % SUBTYPES_PER_KIND];
    // A type of sign that is newer than this app.
    if (!kind || subtype === undefined) continue;
    const place = numberAt(bytes, at + DETAILS);
    const fields = details[place];
    const stamp = stamps[numberAt(bytes, at + STAMP)];
    if (!fields || !stamp) throw new Error('Damaged hazard block.');
    const bearing = numberAt(bytes, at + BEARING);
    hazards.push({
      id: idAt(bytes, at),
      kind,
      subtype,
      lat: (south + numberAt(bytes, at + LAT)) / STEPS_PER_DEGREE,
      lon: (west + numberAt(bytes, at + LON)) / STEPS_PER_DEGREE,
      bearingDeg: bearing === NO_BEARING ? null : bearing,
      appliesTo: categories[place]!,
      valueKmh: fields[1] ?? null,
      restrictHeightM: fields[2] ?? null,
      restrictWeightT: fields[3] ?? null,
      restrictWidthM: fields[4] ?? null,
      limitsByClass: fields[5] ?? null,
      hours: fields[6] ?? null,
      name: fields[7] ?? null,
      feeByClass: fields[8] ?? null,
      feeByGroup: fields[9] ?? null,
      version: stamp[0],
      updatedAt: stamp[1],
      source: stamp[2] ? 'community' : 'survey',
    });
  }
  return hazards;
}
