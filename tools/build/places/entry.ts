import {
  LOCALITY_TOKEN,
  wholeNameToken,
} from '../../../functions/src/places/layout';
import {
  withoutAreaTitle,
  withoutPlaceTitle,
  withoutStreetTitle,
  wordsOf,
} from '../../../functions/src/places/words';
import { placeSchema } from '../../../src/core/api/common';
import type { LatLon } from '../../../src/core/geo/point';
import { ALLEY_NAME } from '../../osm/roadTags';
import type { Description } from './describe';

export interface Entry extends Description, LatLon {
  /** Shared by the stretches of one long road. */
  road?: number;
}

const MAX_NAME_LENGTH = placeSchema.shape.name.maxLength!;
const MAX_ADDRESS_LENGTH = placeSchema.shape.address.maxLength!;
const LATIN_OR_DIGIT = /[\p{Script=Latin}\d]/u;

function spellingsOf(name: string, kind: Entry['kind']): string[] {
  const words = wordsOf(name);
  const full = words.join(' ');
  if (kind === 'locality') return [full, withoutAreaTitle(words).join(' ')];
  if (kind !== 'street') return [full, withoutPlaceTitle(words).join(' ')];
  // An alley bears the house number of its mouth.
  const [title, number = '', ...street] = words;
  if (ALLEY_NAME.test(name) && /^\d/.test(number) && street.length > 0) {
    const mouth = [number, ...withoutStreetTitle(street)].join(' ');
    return [full, mouth, `${title} ${mouth}`];
  }
  const bare = withoutStreetTitle(words).join(' ');
  return [bare, full, `duong ${bare.replace(/^so /, '')}`];
}

/** Returns the searchable columns of a place's row, and its FTS5 tokens. */
export function getSearchTerms({
  kind,
  name,
  aliases,
  keywords = [],
  houseNumber,
  street = '',
}: Entry) {
  const streetWords = withoutStreetTitle(wordsOf(street));
  const getSpellings = (texts: string[]) =>
    new Set(texts.flatMap(text => spellingsOf(text, kind)).filter(Boolean));
  const names = getSpellings([name, ...keywords]);
  if (houseNumber)
    names.add(wordsOf([houseNumber, ...streetWords].join(' ')).join(' '));
  const aliasSpellings = [
    ...getSpellings(aliases.filter(alias => alias !== name)),
  ].filter(spelling => !names.has(spelling));

  const tokens = new Set(streetWords);
  for (const spelling of [...names, ...aliasSpellings]) {
    const words = spelling.split(' ');
    for (const word of words) tokens.add(word);
    tokens.add(wholeNameToken(words));
  }
  if (kind === 'locality') tokens.add(LOCALITY_TOKEN);
  return {
    names: [...names].join('|'),
    aliases: aliasSpellings.join('|'),
    street: streetWords.join(' '),
    tokens: [...tokens].join(' '),
  };
}

/** Returns the displayed name and address. A name in another script gives way to a Latin alias. */
export function getLabel(
  { kind, name, aliases, houseNumber, street = '' }: Entry,
  areas: readonly string[],
) {
  const displayName =
    [name, ...aliases].find(text => LATIN_OR_DIGIT.test(text)) ?? name;
  const house = houseNumber ? `${houseNumber} ${street}` : street;
  // `addr:street` often holds a whole address, which repeats the areas.
  const parts = (kind === 'address' ? areas : [house, ...areas]).flatMap(part =>
    part.normalize().split(', '),
  );
  return {
    name: displayName.normalize().slice(0, MAX_NAME_LENGTH),
    address: [...new Set(parts)]
      .filter(Boolean)
      .join(', ')
      .slice(0, MAX_ADDRESS_LENGTH),
  };
}
