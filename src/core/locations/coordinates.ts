import type { LatLon } from '../geo/point';
import { UNREADABLE, type Clue } from './clue';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then perhaps minutes and seconds, with their marks or with spaces. */
const ANGLE = `([+-]?${NUMBER}(?:(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER}"?|'?)|°?))`;
/** English, or Vietnamese: Bắc, Nam, Đông, Tây. */
const LETTER = '([NSEWBĐT])';
const GAP = '(?: ?[,;] ?| )';

const LETTERS_BEFORE = new RegExp(
  `^${LETTER} ?${ANGLE}${GAP}?${LETTER} ?${ANGLE}$`,
);
const LETTERS_AFTER = new RegExp(
  `^${ANGLE} ?${LETTER}${GAP}?${ANGLE} ?${LETTER}$`,
);
const NO_LETTERS = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);
const PLAIN_PAIR = new RegExp(`^[+-]?${NUMBER} ?, ?[+-]?${NUMBER}$`);
/** `34,31` is a decimal and `35,000` a price. */
const ONE_NUMBER = /^\d+,(?:\d\d?|0\d+)$/;

// Inside a sentence a pair needs four decimals, or degree marks and letters: `10.500, 106.000` is two prices.
const FINE = String.raw`(?:[NSEW] ?)?-?\d{1,3}[.,]\d{4,}°?(?: ?[NSEW](?![A-ZÀ-Ỹ]))?`;
const MARKED = String.raw`\d{1,3}(?:[.,]\d+)?°[\d.,'" ]{0,24}${LETTER}(?![A-ZÀ-Ỹ])`;
const IN_SENTENCE = new RegExp(
  String.raw`(?<![\dA-ZÀ-Ỹ-]|\d[.,])(?:${FINE}${GAP}${FINE}|${MARKED}${GAP}?${MARKED})(?![\dA-Z]|\.\d)`,
);

const tidy = (text: string): string =>
  text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[*º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[″”“]/g, '"');

/** NaN where minutes or seconds are out of range, or follow a fraction. */
function degreesOf(angle: string): number {
  const parts = angle.match(/[\d.]+/g)!;
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  if (parts.slice(0, -1).some(part => part.includes('.'))) return NaN;
  const value = degrees! + minutes / 60 + seconds / 3600;
  return angle.startsWith('-') ? -value : value;
}

function fromLetters(letters: string[], angles: string[]): LatLon {
  // Beside a Vietnamese letter, N is Nam: south.
  const negative = /[ĐT]/.test(letters.join('')) ? 'NST' : 'SW';
  const along = (axis: string) => {
    const i = letters.findIndex(letter => axis.includes(letter));
    if (i < 0 || angles[i]!.startsWith('-')) return NaN;
    return degreesOf(angles[i]!) * (negative.includes(letters[i]!) ? -1 : 1);
  };
  return { lat: along('NSB'), lon: along('EWĐT') };
}

/** Whole numbers, as in `12 34` or `B2 T3`, are more likely an address. */
const arePrecise = (angles: string[]) =>
  angles.every(angle => /[.°]/.test(angle));

function readPair(text: string): LatLon | null {
  const lettered = LETTERS_BEFORE.exec(text) ?? LETTERS_AFTER.exec(text);
  if (lettered) {
    const parts = lettered.slice(1);
    const angles = parts.filter(part => /\d/.test(part));
    const letters = parts.filter(part => !angles.includes(part));
    return arePrecise(angles) ? fromLetters(letters, angles) : null;
  }
  const [, lat, lon] = NO_LETTERS.exec(text) ?? [];
  if (!lat || !lon) return null;
  if (!arePrecise([lat, lon]) && !PLAIN_PAIR.test(text)) return null;
  return { lat: degreesOf(lat), lon: degreesOf(lon) };
}

const inVietnam = ({ lat, lon }: LatLon) =>
  lat >= 6 && lat <= 24 && lon >= 102 && lon <= 118;

/** A pin if the point is on the globe. One that is in Vietnam the other way round is offered, not assumed. */
export function pinClue({ lat, lon }: LatLon): Clue {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
    return { type: 'pin', point: { lat, lon } };
  }
  const point = { lat: lon, lon: lat };
  return inVietnam(point) ? { type: 'swapped', point } : UNREADABLE;
}

/** Reads a text that is a pair of coordinates and nothing else; null if it has another shape. */
export function readCoordinates(text: string): Clue | null {
  const pair = tidy(text).replace(/^ ?[([]? ?| ?[)\]]? ?$/g, '');
  if (ONE_NUMBER.test(pair)) return UNREADABLE;
  const point =
    readPair(pair) ?? readPair(pair.replace(/\b(\d{1,3}),(\d+)/g, '$1.$2'));
  return point && pinClue(point);
}

export function findCoordinates(message: string): Clue | null {
  const found = IN_SENTENCE.exec(tidy(message));
  return readCoordinates(message) ?? (found && readCoordinates(found[0]));
}
