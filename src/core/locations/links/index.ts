import { UNREADABLE, type Clue } from '../clue';
import * as apps from './apps';
import { readGoogle, readGoogleMaps } from './google';
import { parseLink, type Link, type LinkReader } from './link';

const GOOGLE = /^(maps\.)?google\.(com|(com?\.)?[a-z]{2})$/;

/** Each pattern matches a whole host name or scheme. */
const READERS: readonly [RegExp, LinkReader][] = [
  [/^geo:$/, apps.readGeoUri],
  [GOOGLE, readGoogle],
  [/^comgooglemaps:$/, readGoogleMaps],
  [/^google\.navigation:$/, apps.readGoogleNavigation],
  [/^plus\.codes$/, apps.readPlusCodes],
  [/^(maps\.apple\.com|maps:)$/, apps.readAppleMaps],
  [/^((ul\.)?waze\.com|waze:)$/, apps.readWaze],
  [/^(download\.)?osmand\.net$/, apps.readOsmAnd],
  [/^(omaps\.app|comaps\.at|ge0\.me|ge0:|om:)$/, apps.readOrganicMaps],
  [/^(openstreetmap|osm)\.org$/, apps.readOpenStreetMap],
  [/^((share|wego)\.)?here\.com$/, apps.readHere],
  [/^bing\.com$/, apps.readBing],
];

/** The only addresses that reading a link ever sends a request to. */
const SHORT_LINKS = [
  'maps.app.goo.gl/',
  'goo.gl/maps/',
  'app.goo.gl/maps/',
  'g.co/kgs/',
  'maps.apple/p/',
];

/** A Messenger link round Google's consent page round a map link is two deep. */
const MAX_WRAPPERS = 3;

/** The link that a tracking or consent page carries; empty for any other. */
function wrappedIn({ url, source, path, param }: Link): string {
  if (/^((lm?\.)?facebook|l\.messenger|l\.instagram)\.com$/.test(source)) {
    return param('u');
  }
  if (source === 'maps.app.goo.gl') return param('link');
  if (source === 'consent.google.com') return param('continue');
  if (GOOGLE.test(source) && path === '/url') return param('q', 'url');
  if (source === 'intent:') {
    const extras = parseLink(`geo:?${url.hash.slice(1).replace(/;/g, '&')}`);
    return extras?.param('S.browser_fallback_url') ?? '';
  }
  return '';
}

function shortLink({ url, source }: Link): Clue | null {
  const address = source + url.pathname;
  const listed = SHORT_LINKS.some(
    start => address.startsWith(start) && address !== start,
  );
  // Rebuilt from its parts, so that it goes over https and carries no credentials.
  return listed
    ? { type: 'short_link', url: `https://${address}${url.search}` }
    : null;
}

export function readLink(text: string, wrappers = 0): Clue {
  const link = parseLink(text);
  if (!link || wrappers > MAX_WRAPPERS) return UNREADABLE;
  const inner = wrappedIn(link);
  if (inner) return readLink(inner, wrappers + 1);
  const reader = READERS.find(([source]) => source.test(link.source))?.[1];
  return shortLink(link) ?? reader?.(link) ?? UNREADABLE;
}
