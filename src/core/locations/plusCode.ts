import { OpenLocationCode } from 'open-location-code';
import type { LatLon } from '../geo/point';
import { UNREADABLE, type Clue } from './clue';

const codec = new OpenLocationCode();

/**
 * Four, six or eight characters before the plus. Fewer would take in phone numbers,
 * and such a code repeats every 5 km, so that no reader could tell which is meant.
 */
export const PLUS_CODE = '(?:[02-9CFGHJMPQRVWX]{2}){2,4}\\+[2-9CFGHJMPQRVWX]*';
const IN_TEXT = new RegExp(
  `(?<![\\w+À-ỹ])(${PLUS_CODE})(?![\\w+À-ỹ])(.*)`,
  'i',
);

/** Where the locality after a short code gives way to the rest of a message. */
const LOCALITY_END =
  /[!?;()"]|\.$|(?<=\S{3})\. | (?:nhé|nhe|nha(?! trang)|ạ|lúc)(?![\wÀ-ỹ])/i;

const FULL_PREFIX_LENGTH = 8;
/** Ten digits name a cell of 14 m; eight, one of 275 m. */
const EXACT_LENGTH = 10;
/** 15 digits and the plus. The specification ignores further digits, but the library decodes them. */
const MAX_SIGNIFICANT_LENGTH = 16;

function decode(code: string) {
  const { latitudeCenter, longitudeCenter, codeLength } = codec.decode(
    code.slice(0, MAX_SIGNIFICANT_LENGTH),
  );
  return {
    type: codeLength >= EXACT_LENGTH ? 'pin' : 'approximate',
    point: { lat: latitudeCenter, lon: longitudeCenter },
  } as const;
}

export function findPlusCode(text: string): Clue | null {
  const [, found, rest = ''] = IN_TEXT.exec(text) ?? [];
  if (!found) return null;
  // Digits alone in mid-sentence are a sum.
  if (!/[a-z]/i.test(found) && !text.trim().startsWith(found)) return null;
  const code = found.toUpperCase();
  if (codec.isFull(code)) return decode(code);
  if (!codec.isShort(code) || code.includes('0')) return UNREADABLE;
  const locality = rest
    .split(LOCALITY_END)[0]!
    .replace(/^[\s,]+/, '')
    .trim();
  return { type: 'short_code', code, locality };
}

/** The nearest place with this short code. The library's own recovery goes wrong at cell edges and near the poles. */
export function recoverPlusCode(code: string, near: LatLon) {
  const missing = FULL_PREFIX_LENGTH - code.indexOf('+');
  const repeatsDeg = 20 ** (2 - missing / 2);
  const { type, point } = decode(
    codec.encode(near.lat, near.lon).slice(0, missing) + code,
  );
  const nearest = (value: number, target: number) =>
    value + Math.round((target - value) / repeatsDeg) * repeatsDeg;
  const lat = nearest(point.lat, near.lat);
  const lon = nearest(point.lon, near.lon);
  return {
    type,
    point: {
      lat: Math.abs(lat) <= 90 ? lat : point.lat,
      lon: Math.abs(lon) <= 180 ? lon : lon - Math.sign(lon) * 360,
    },
  };
}
