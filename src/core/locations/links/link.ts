import { URL, URLSearchParams } from 'whatwg-url-minimum';
import { labelled, type Clue } from '../clue';
import { pinClue, readCoordinates } from '../coordinates';
import { findPlusCode, PLUS_CODE } from '../plusCode';

/** A link's parts, decoded. */
export interface Link {
  url: URL;
  /** The host less `www.` for a web link; the scheme, such as `geo:`, for any other. */
  source: string;
  path: string;
  segments: string[];
  fragment: string;
  /** The first of these query values that is not empty. */
  param(...names: string[]): string;
}

export type LinkReader = (link: Link) => Clue | null;

/** Unlike `decodeURIComponent`, this reads `+` as a space and does not throw on a broken escape. */
const decode = (part: string): string =>
  new URLSearchParams(`part=${part.replace(/&/g, '%26')}`).get('part')!;

const UNESCAPED_CODE = new RegExp(
  `(?<=[=/])(?=[\\d+]*[A-Z])${PLUS_CODE}(?![\\w%])`,
  'gi',
);

export function parseLink(text: string): Link | null {
  const absolute = /^[a-z][\w.]*:/i.test(text) ? text : `https://${text}`;
  const url = URL.parse(
    absolute.replace(UNESCAPED_CODE, code => code.replace('+', '%2B')),
  );
  if (!url) return null;
  return {
    url,
    source: /^https?:$/.test(url.protocol)
      ? url.host.replace(/^www\./, '')
      : url.protocol,
    path: decode(url.pathname),
    segments: url.pathname.split('/').slice(1).map(decode),
    fragment: decode(url.hash.slice(1)),
    param: (...names) =>
      names.map(name => url.searchParams.get(name)?.trim()).find(Boolean) ?? '',
  };
}

const DECIMAL = /^ ?-?\d+(\.\d+)?$/;

/** A pin from two numbers of a link. Apps write 0,0 where they have no point. */
export function pinOf(lat = '', lon = ''): Clue | null {
  if (!DECIMAL.test(lat) || !DECIMAL.test(lon)) return null;
  const point = { lat: Number(lat), lon: Number(lon) };
  return point.lat === 0 && point.lon === 0 ? null : pinClue(point);
}

/** A pin from `LAT,LON`, which a zoom or a name may follow. */
export function pinOfPair(pair = ''): Clue | null {
  const [lat, lon] = pair.split(',');
  return pinOf(lat, lon);
}

/** Reads what a link searches for: `loc:LAT,LON (Label)`, `Label@LAT,LON`, a plus code or a name. */
export function readTarget(value = ''): Clue | null {
  const target = value.replace(/^loc:/, '').trim();
  const [, located = target, bracketed] =
    /^([^(]*)\((.*)\)$/.exec(target) ?? [];
  const at = located.lastIndexOf('@');
  const pair = located.slice(at + 1).trim();
  const clue =
    pinOfPair(/^[^,]*,[^,]*$/.test(pair) ? pair : '') ??
    readCoordinates(pair) ??
    findPlusCode(located);
  if (clue)
    return labelled(clue, bracketed ?? located.slice(0, Math.max(at, 0)));
  const opaque = /^place_id:|^[\d\s.,-]*$/.test(target);
  return opaque ? null : { type: 'name', name: target };
}
