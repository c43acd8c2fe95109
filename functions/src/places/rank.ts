import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { fold } from '../../../src/core/locations/fold';
import type { PlaceRow } from './layout';

/** A perfect fit is worth being a thousand times further away: ten doublings. */
const FIT_POINTS = 10;
const POINTS_PER_DOUBLED_REACH = 0.25;
/** A name that has other diacritics than those typed ranks lower, but is not hidden. */
const DIACRITIC_POINTS = 3;

/** Below 1, so that a place with this name outranks one that has it only as `name:en` or `old_name`. */
const EXACT_ALIAS_FIT = 0.85;
const PART_OF_NAME = 0.35;
const PER_SHARE_OF_NAME = 0.4;
const START_OF_NAME = 0.1;
const UNFINISHED_WORD = 0.12;
const PER_EXTRA_PHRASE = 0.08;
/** Part of an old name or of a category counts for less than part of the name on the screen. */
const OTHER_NAME_SHARE = 0.85;
/** One syllable, apart from the rest of the query, is mostly a coincidence. */
const LONE_SYLLABLE_SHARE = 0.4;
const SYLLABLE_LETTERS = 5;
/** A shop on Lê Lợi is a poor answer to "Lê Lợi". */
const STREET_ONLY_SHARE = 0.3;

const parseNames = (column: string): string[][] =>
  column.split('|').map(name => name.split(' '));

/** The longest run of the query's words, from `from` on, that a name holds in the same order. */
function phraseIn(
  name: readonly string[],
  query: readonly string[],
  from: number,
) {
  let best = { length: 0, fit: 0 };
  for (let start = 0; start < name.length; start++) {
    let length = 0;
    while (
      from + length < query.length &&
      name[start + length] === query[from + length]
    ) {
      length++;
    }
    const unfinished =
      from + length === query.length - 1 &&
      name[start + length]?.startsWith(query[from + length]!);
    if (unfinished) length++;
    if (length <= best.length) continue;
    const fit =
      length === name.length && !unfinished
        ? 1
        : PART_OF_NAME +
          (PER_SHARE_OF_NAME * length) / name.length +
          (start === 0 ? START_OF_NAME : 0) -
          (unfinished ? UNFINISHED_WORD : 0);
    best = { length, fit };
  }
  return best;
}

/**
 * How well a query names a place, up to 1. Vietnamese words are single syllables that
 * recur everywhere, so it is phrases that count: "Hà Nội" hardly fits "Nội thất Thanh Hà".
 */
export function fitOf(place: PlaceRow, query: readonly string[]): number {
  const ownNames = parseNames(place.names);
  const aliases = parseNames(place.aliases);
  const joined = query.join('');
  const equalsQuery = (name: string[]) => name.join('') === joined;
  if (ownNames.some(equalsQuery)) return 1;
  if (aliases.some(equalsQuery)) return EXACT_ALIAS_FIT;

  const names = [...ownNames, ...aliases];
  const street = place.street.split(' ');
  let fit = PER_EXTRA_PHRASE;
  let named = false;
  for (let from = 0; from < query.length;) {
    let phrase = { length: 0, fit: 0 };
    let ofStreet = false;
    for (const name of [...names, street]) {
      const next = phraseIn(name, query, from);
      if (next.fit < 1 && name !== names[0]) next.fit *= OTHER_NAME_SHARE;
      if (next.length + next.fit <= phrase.length + phrase.fit) continue;
      phrase = next;
      ofStreet = name === street;
    }
    named ||= !ofStreet;
    const lone =
      phrase.length === 1 &&
      query.length > 1 &&
      query[from]!.length <= SYLLABLE_LETTERS;
    if (lone && phrase.fit < 1) phrase.fit *= LONE_SYLLABLE_SHARE;
    fit += (phrase.fit * phrase.length) / query.length - PER_EXTRA_PHRASE;
    from += phrase.length || 1;
  }
  const runTogether = names.some(name => name.join('').startsWith(joined));
  return Math.max(
    named ? fit : fit * STREET_ONLY_SHARE,
    runTogether ? PART_OF_NAME : 0,
  );
}

/** Each word that carries diacritics, spelt so that `hoà` equals `hòa`, with its folded form. */
export function markedWords(text: string): Map<string, string> {
  const words =
    text
      .toLowerCase()
      .replaceAll('ð', 'đ')
      .normalize('NFD')
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return new Map(
    words
      .filter(word => /[^a-z]/.test(word))
      .map(word => [[...word].sort().join(''), fold(word)]),
  );
}

function shareMarkedOtherwise(
  name: string,
  typed: Map<string, string>,
): number {
  if (typed.size === 0) return 0;
  const own = markedWords(name);
  const folded = [...own.values()];
  const clashes = [...typed].filter(
    ([marked, plain]) => !own.has(marked) && folded.includes(plain),
  );
  return clashes.length / typed.size;
}

export const scoreOf = (
  place: PlaceRow,
  fit: number,
  near: LatLon,
  typedMarks: Map<string, string>,
): number =>
  FIT_POINTS * fit -
  DIACRITIC_POINTS * shareMarkedOtherwise(place.name, typedMarks) +
  POINTS_PER_DOUBLED_REACH * Math.log2(place.reachKm) -
  Math.log2(1 + distanceM(near, place) / 1000 / place.reachKm);
