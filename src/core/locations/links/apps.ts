import { toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import geohash from 'ngeohash';
import { asCentre, best, labelled, type Clue } from '../clue';
import { pinClue } from '../coordinates';
import { findPlusCode } from '../plusCode';
import {
  parseLink,
  pinOf,
  pinOfPair,
  readTarget,
  type Link,
  type LinkReader,
} from './link';

const LETTERS_AND_DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
/** Twenty halvings of the globe leave a cell of under 40 m; twelve, of 10 km. */
const EXACT_BITS = 40;
const USABLE_BITS = 24;

function cellClue(lat: number, lon: number, bits: number): Clue | null {
  if (bits < USABLE_BITS) return null;
  const clue = pinClue({ lat, lon });
  return bits < EXACT_BITS ? asCentre(clue) : clue;
}

/** Decodes characters of six bits each, whose bits halve the two axes in turn. */
function readInterleaved(
  code: string,
  lastTwoDigits: string,
  firstAxis: 'lat' | 'lon',
): Clue | null {
  const alphabet = LETTERS_AND_DIGITS + lastTwoDigits;
  let first = 0;
  let second = 0;
  let size = 1;
  for (const character of code) {
    const value = alphabet.indexOf(character);
    if (value < 0) return null;
    for (const shift of [4, 2, 0]) {
      size /= 2;
      first += ((value >> (shift + 1)) & 1) * size;
      second += ((value >> shift) & 1) * size;
    }
  }
  const [y, x] = firstAxis === 'lat' ? [first, second] : [second, first];
  return cellClue(
    (y + size / 2) * 180 - 90,
    (x + size / 2) * 360 - 180,
    code.length * 6,
  );
}

/** A point, which a query beside it either replaces or names. */
function pointWithQuery(point: Clue | null, query: string): Clue | null {
  const target = readTarget(query);
  return target?.type === 'name'
    ? (labelled(point, target.name) ?? target)
    : (target ?? point);
}

/** `#map=ZOOM/LAT/LON` or `#ZOOM/LAT/LON`. */
function fragmentCentre({ fragment }: Link): Clue | null {
  const [, lat, lon] = fragment.split(/[/&]/);
  return asCentre(pinOf(lat, lon));
}

export const readGeoUri: LinkReader = link => {
  const [pair] = link.path.split(/[;&(]/);
  const query = Array.from(link.url.searchParams).flat().join('');
  const [, label] = /\(([^()]+)\)$/.exec(link.path + query) ?? [];
  if (/;crs=(?!wgs84)/i.test(link.path)) return null;
  return labelled(
    pointWithQuery(pinOfPair(pair?.trim()), link.param('q')),
    label,
  );
};

/** Its query has no `?` before it. */
export const readGoogleNavigation: LinkReader = ({ url }) =>
  readTarget(
    parseLink(`geo:?${url.pathname}${url.search.slice(1)}`)?.param('q'),
  );

/** `parseLink` decodes the plus of an all-digit code as a space, so it is restored here. */
export const readPlusCodes: LinkReader = ({ segments: [code = ''] }) =>
  findPlusCode(code.replace(/^(\d+) /, '$1+'));

export const readAppleMaps: LinkReader = ({ param }) => {
  const destination = readTarget(param('daddr', 'destination'));
  const name = param('name', 'address', 'q', 'query');
  const pin = pinOfPair(param('ll', 'coordinate'));
  if (destination && (destination.type !== 'name' || !pin)) return destination;
  return (
    labelled(pin, param('name', 'q', 'address')) ??
    pointWithQuery(asCentre(pinOfPair(param('sll', 'center'))), name)
  );
};

export const readWaze: LinkReader = ({ param, path }) => {
  const hash = /^\/ul\/h(\w+)/.exec(path)?.[1] ?? param('h');
  if (/^[0-9b-hjkmnp-z]+$/.test(hash)) {
    const { latitude, longitude } = geohash.decode(hash);
    return cellClue(latitude, longitude, hash.length * 5);
  }
  const pair = param('ll', 'latlng') || /^ll\.(.*)/.exec(param('to'))?.[1];
  return pointWithQuery(pinOfPair(pair), param('q'));
};

export const readOsmAnd: LinkReader = link =>
  labelled(
    pinOfPair(link.param('pin', 'finish', 'end')) ??
      pinOf(link.param('lat'), link.param('lon')) ??
      fragmentCentre(link),
    link.param('name'),
  );

export const readOrganicMaps: LinkReader = link => {
  const { url, source, segments, param } = link;
  if (param('ll')) return labelled(pinOfPair(param('ll')), param('n'));
  const [code = '', name = ''] = source.endsWith(':')
    ? [url.host, ...segments]
    : segments;
  // The first character is the zoom. Any other length is one of the site's own pages.
  if (code.length !== 10) return null;
  return labelled(
    readInterleaved(code.slice(1), '-_', 'lat'),
    name.replace(/_/g, ' '),
  );
};

export const readOpenStreetMap: LinkReader = link => {
  const { segments, param } = link;
  const [page, code = ''] = segments;
  if (page === 'go') {
    const digits = code.split('-')[0]!.replace(/@/g, '~');
    return readInterleaved(digits, '_~', 'lon');
  }
  if (page === 'directions') {
    return best(
      readTarget(param('to')),
      pinOfPair(param('route').split(';')[1]),
    );
  }
  return (
    pinOf(param('mlat'), param('mlon')) ??
    pointWithQuery(
      fragmentCentre(link) ?? asCentre(pinOf(param('lat'), param('lon'))),
      param('query'),
    )
  );
};

/** Base 64 of either `lat=…;lon=…;n=Name` or JSON. */
function readHerePlace(code: string): Clue | null {
  const padded = code.padEnd(Math.ceil(code.length / 4) * 4, '=');
  const text = strFromU8(toByteArray(padded));
  const field = (name: string) =>
    new RegExp(`\\b${name}"?[=:] ?"?([^;,"}]+)`).exec(text)?.[1];
  return labelled(
    pinOf(field('lat(?:itude)?'), field('lon(?:gitude)?')),
    parseLink(`geo:?n=${field('n') ?? ''}`)?.param('n'),
  );
}

export const readHere: LinkReader = ({ segments, path, param }) => {
  const [page, value = ''] = segments;
  if (page === 'l') {
    return labelled(pinOfPair(value), value.split(',').slice(2).join(','));
  }
  const code = /^\/p\/[se]-([\w-]+)/.exec(path)?.[1];
  return (
    (code ? readHerePlace(code) : null) ??
    labelled(
      page === 'location'
        ? pinOfPair(param('map'))
        : asCentre(pinOfPair(param('map'))),
      param('msg'),
    )
  );
};

export const readBing: LinkReader = ({ segments, param }) =>
  segments[0] === 'maps' ? readTarget(param('where1', 'q')) : null;
