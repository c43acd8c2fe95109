import { ApiError } from '../../../src/core/api/errors';
import { MAX_QUERY_LENGTH, type FoundPlace } from '../../../src/core/api/geo';
import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { wholeNameToken, type PlaceRow } from './layout';
import type { PlaceIndex } from './placeIndex';
import { fitOf, markedWords, scoreOf } from './rank';
import { readingsOf, type Reading } from './readings';
import { withoutKeystrokes, wordsOf } from './words';

const MAX_RESULTS = 10;
const NEAREST_CANDIDATES = 30;
/** A full address with an alley and three areas has about a dozen. */
const MAX_READINGS = 20;
/** A reading that fits some place this well is what was meant. */
const CONVINCING_FIT = 0.8;
/** Each looser reading starts this far behind the last one that found anything. */
const LOOSER_READING_POINTS = 1.5;
/** A place is often mapped twice, as a point and as a building. */
const SAME_PLACE_M = 150;
/** The shortest name of a street or an area, in syllables. */
const MIN_NAME_WORDS = 2;
/** As in "so 5 ngo 120 duong hoang quoc viet". */
const MAX_STREET_ADDRESS_WORDS = 8;

interface Hit {
  place: PlaceRow;
  fit: number;
  score: number;
}

/** Words hold only letters, digits and slashes, so quoting them keeps FTS5's syntax out of a user's reach. */
function candidates(index: PlaceIndex, { words, near }: Reading): PlaceRow[] {
  const terms = words.map(
    (word, i) => `"${word}"${i === words.length - 1 ? '*' : ''}`,
  );
  const allWords = [...new Set(terms)].join(' ');
  const wholeName = `"${wholeNameToken(words)}"`;
  const nearest = index.nearest(allWords, near, NEAREST_CANDIDATES);
  if (nearest.length < NEAREST_CANDIDATES) {
    // The words may have been run together, or split otherwise than in the name.
    return nearest.concat(index.nearest(`${wholeName}*`, near, MAX_RESULTS));
  }
  // Near matches must not crowd out an exact name, a landmark or a far city.
  return nearest.concat(
    index.nearest(wholeName, near, MAX_RESULTS),
    index.nearestLandmarks(allWords, near, MAX_RESULTS),
    index.nearestFarKnown(allWords, near, MAX_RESULTS),
  );
}

function findHits(index: PlaceIndex, text: string, near: LatLon): Hit[] {
  const typedMarks = markedWords(text);
  const hits: Hit[] = [];
  let handicap = 0;
  let tried = 0;
  for (const reading of readingsOf(index, text, near)) {
    const places = candidates(index, reading);
    let convinced = false;
    for (const place of places) {
      const fit = fitOf(place, reading.words);
      convinced ||= fit >= CONVINCING_FIT;
      hits.push({
        place,
        fit,
        score: scoreOf(place, fit, reading.near, typedMarks) - handicap,
      });
    }
    if (convinced || ++tried === MAX_READINGS) break;
    if (places.length > 0) handicap += LOOSER_READING_POINTS;
  }
  return hits;
}

/** Finds the street or house that `text` starts with, for an address that ends in an unmapped area. */
function findLeadingStreet(
  index: PlaceIndex,
  text: string,
  near: LatLon,
): Hit[] {
  const words = wordsOf(text)
    .slice(0, -MIN_NAME_WORDS)
    .slice(0, MAX_STREET_ADDRESS_WORDS);
  for (let length = words.length; length >= MIN_NAME_WORDS; length--) {
    const hits = findHits(index, words.slice(0, length).join(' '), near).filter(
      ({ place, fit }) =>
        fit === 1 && (place.kind === 'street' || place.kind === 'address'),
    );
    if (hits.length > 0) return hits;
  }
  return [];
}

const isSamePlace = (a: PlaceRow, b: PlaceRow): boolean =>
  (a.road !== null && a.road === b.road) ||
  (a.name === b.name &&
    distanceM(a, b) < SAME_PLACE_M * Math.max(1, Math.sqrt(a.reachKm)));

/** The places that a text most likely means, best first. */
export function findPlaces(
  index: PlaceIndex,
  text: string,
  near: LatLon,
): FoundPlace[] {
  if (text.length > MAX_QUERY_LENGTH) {
    throw new ApiError(
      'text_too_long',
      `A search takes at most ${MAX_QUERY_LENGTH} characters.`,
    );
  }
  let hits = findHits(index, text, near);
  if (hits.length === 0) {
    hits = findHits(
      index,
      text.toLowerCase().replace(/\w{3,}/g, withoutKeystrokes),
      near,
    );
  }
  if (hits.length === 0) hits = findLeadingStreet(index, text, near);
  const best: PlaceRow[] = [];
  for (const { place } of hits.sort((a, b) => b.score - a.score)) {
    if (!best.some(other => isSamePlace(place, other))) best.push(place);
    if (best.length === MAX_RESULTS) break;
  }
  return best.map(({ name, address, kind, lat, lon }) => ({
    name,
    address,
    kind,
    lat,
    lon,
  }));
}
