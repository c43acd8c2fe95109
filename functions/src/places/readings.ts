import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { fold } from '../../../src/core/locations/fold';
import { largeCity } from '../../../src/core/locations/locality';
import { LOCALITY_TOKEN, wholeNameToken, type PlaceRow } from './layout';
import type { PlaceIndex } from './placeIndex';
import {
  withoutAreaTitle,
  withoutPlaceTitle,
  withoutStreetTitle,
  wordsOf,
} from './words';

/** One way to understand a text: these words, looked for round this point. */
export interface Reading {
  words: string[];
  near: LatLon;
}

/** Ward, district and province. */
const MAX_AREAS = 3;
/** As in "thành phố Hồ Chí Minh". */
const MAX_AREA_WORDS = 5;
const NAMESAKES = 20;
const COUNTRY_OR_POSTCODE = /,\s*viet ?nam\s*$|(?<=,.*)\b\d{5,6}\b/g;

const NEARBY = /\sgan (day|nhat|toi)\s*$/;

function findArea(index: PlaceIndex, words: string[], near: LatLon) {
  const name = withoutAreaTitle(words);
  const remoteness = (area: PlaceRow) => distanceM(near, area) / area.reachKm;
  return (
    index
      .nearest(`"${LOCALITY_TOKEN}" "${wholeNameToken(name)}"`, near, NAMESAKES)
      .sort((a, b) => remoteness(a) - remoteness(b))[0] ??
    largeCity(name.join(' '))
  );
}

/** "Lê Lợi Vũng Tàu" is Lê Lợi, looked for round Vũng Tàu. */
function withoutLastArea(
  index: PlaceIndex,
  { words, near }: Reading,
): Reading | null {
  for (
    let at = Math.max(1, words.length - MAX_AREA_WORDS);
    at < words.length;
    at++
  ) {
    const area = findArea(index, words.slice(at), near);
    if (area) return { words: words.slice(0, at), near: area };
  }
  return null;
}

/** House 12/3/4 is in alley 12/3, which is off alley 12, which is off the street. */
function* outwardFromHouse({ words, near }: Reading): Generator<Reading> {
  const [, number, street] =
    /^(?:(?:so nha|so|hem|ngo|ngach|kiet) )?([a-z]?\d\S*) (?!thang \d)(.+)/.exec(
      words.join(' '),
    ) ?? [];
  if (!number || !street) return;
  const alleys = number.split('/');
  const onStreet = withoutStreetTitle(street.split(' '));
  for (let depth = alleys.length; depth > 0; depth--) {
    yield { words: [alleys.slice(0, depth).join('/'), ...onStreet], near };
  }
  const rest = { words: street.split(' '), near };
  yield rest;
  yield* outwardFromHouse(rest);
}

/** The ways to read a text, most literal first. Each is worked out only if the search asks for it. */
export function* readingsOf(
  index: PlaceIndex,
  text: string,
  near: LatLon,
): Generator<Reading> {
  const parts = fold(text)
    .replace(COUNTRY_OR_POSTCODE, '')
    .replace(NEARBY, '')
    .split(',')
    .map(wordsOf)
    .filter(words => words.length > 0);
  const [first, ...others] = parts;
  if (!first) return;
  const readings = [{ words: parts.flat(), near }];
  yield readings[0]!;

  if (others.length > 0) {
    const area = others
      .slice(-MAX_AREAS)
      .reduceRight<LatLon>(
        (wider, part) => findArea(index, part, wider) ?? wider,
        near,
      );
    readings.push(
      { words: [...first, ...others[0]!], near: area },
      { words: first, near: area },
    );
    yield* readings.slice(1);
  } else {
    while (readings.length <= MAX_AREAS) {
      const shorter = withoutLastArea(index, readings.at(-1)!);
      if (!shorter) break;
      readings.push(shorter);
      yield shorter;
    }
  }
  for (const reading of readings) {
    yield* outwardFromHouse(reading);
    const words = withoutPlaceTitle(reading.words);
    // A brand such as Bitexco stands alone; "Bạch Mai" without "bệnh viện" is another place.
    if (words.length === 1 && reading.words.length > 1)
      yield { ...reading, words };
  }
}
