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

/** What a place is found by. */
export function termsOf({
  kind,
  name,
  aliases,
  houseNumber,
  street = '',
}: Entry) {
  const streetWords = withoutStreetTitle(wordsOf(street));
  const names = new Set(
    [...new Set([name, ...aliases])].flatMap(each => spellingsOf(each, kind)),
  );
  if (houseNumber)
    names.add(wordsOf([houseNumber, ...streetWords].join(' ')).join(' '));
  names.delete('');

  const tokens = new Set(streetWords);
  for (const each of names) {
    const words = each.split(' ');
    for (const word of words) tokens.add(word);
    tokens.add(wholeNameToken(words));
  }
  if (kind === 'locality') tokens.add(LOCALITY_TOKEN);
  return {
    names: [...names].join('|'),
    street: streetWords.join(' '),
    tokens: [...tokens].join(' '),
  };
}

/** What a place is shown as. */
export function labelOf(
  { kind, name, houseNumber, street }: Entry,
  areas: readonly string[],
) {
  const house = houseNumber ? `${houseNumber} ${street}` : street;
  const parts = [kind !== 'address' && house, ...areas];
  return {
    name: name.normalize().slice(0, MAX_NAME_LENGTH),
    address: [...new Set(parts)]
      .filter(Boolean)
      .join(', ')
      .normalize()
      .slice(0, MAX_ADDRESS_LENGTH),
  };
}
