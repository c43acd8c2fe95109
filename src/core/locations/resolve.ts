import pTimeout from 'p-timeout';
import { URL } from 'whatwg-url-minimum';
import type { Place } from '../api/common';
import { ApiError } from '../api/errors';
import { MAX_QUERY_LENGTH, type FoundPlace } from '../api/geo';
import type { LatLon } from '../geo/point';
import { UNREADABLE, type Clue } from './clue';
import { readLink } from './links';
import { findLocality, type PlaceSearch } from './locality';
import { readMessage } from './message';
import { pinAt } from './pin';
import { recoverPlusCode } from './plusCode';

export type Resolution =
  /** `approximate` is only the middle of a map or an area; `swapped` is an offer with latitude and longitude exchanged. */
  | { type: 'pin' | 'approximate' | 'swapped'; place: Place }
  | { type: 'results'; query: string; places: FoundPlace[] }
  | { type: 'unreadable' };

interface Sources {
  near: LatLon | null;
  /** Where one request to this address points next, without going there. */
  follow(url: string): Promise<string | null>;
  search: PlaceSearch;
}

/** A Google link with a long name is under 1,000 characters, and twice that inside a wrapper. */
const MAX_MESSAGE_LENGTH = 5000;
const MAX_HOPS = 5;
const SHORT_LINK_TIMEOUT_MS = 10_000;

async function expand(url: string, sources: Sources, hop = 1): Promise<Clue> {
  const location = await sources.follow(url).catch(() => {
    throw new ApiError('offline');
  });
  const next = location ? URL.parse(location, url) : null;
  const clue = next ? readLink(next.href) : UNREADABLE;
  // Only a listed host reads as a short link, so no other is ever asked.
  if (clue.type !== 'short_link') return clue;
  return hop < MAX_HOPS ? expand(clue.url, sources, hop + 1) : UNREADABLE;
}

async function resolveClue(clue: Clue, sources: Sources): Promise<Resolution> {
  const { near, search } = sources;
  switch (clue.type) {
    case 'unreadable':
      return clue;
    case 'name': {
      const query = clue.name.slice(0, MAX_QUERY_LENGTH);
      return { type: 'results', query, places: await search(query, near) };
    }
    case 'short_link': {
      const target = await pTimeout(expand(clue.url, sources), {
        milliseconds: SHORT_LINK_TIMEOUT_MS,
        message: new ApiError('timeout'),
      });
      return resolveClue(target, sources);
    }
    case 'short_code': {
      // A short code repeats every 110 km, so the place named with it counts for more than where the driver is.
      const { code, locality } = clue;
      const around = locality
        ? await findLocality(locality, near, search)
        : near;
      if (!around) return UNREADABLE;
      const { type, point } = recoverPlusCode(code, around);
      return { type, place: pinAt(point, `${code} ${locality}`) };
    }
    default:
      return { type: clue.type, place: pinAt(clue.point, clue.label) };
  }
}

/** What the search box makes of a typed or shared text. Rejects only with an `ApiError`, or as `search` does. */
export async function resolveLocation(
  text: string,
  sources: Sources,
): Promise<Resolution> {
  if (text.length > MAX_MESSAGE_LENGTH) throw new ApiError('text_too_long');
  const name = text.normalize('NFC').trim();
  if (!name) return { type: 'results', query: '', places: [] };
  const clue = readMessage(name);
  if (!clue && name.length > MAX_QUERY_LENGTH) {
    throw new ApiError('text_too_long');
  }
  return resolveClue(clue ?? { type: 'name', name }, sources);
}
