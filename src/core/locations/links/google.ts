import { asCentre, best, labelled, type Clue } from '../clue';
import { pinOf, pinOfPair, readTarget, type Link } from './link';

const lastMatch = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern)).pop() ?? [];

/** The path's segments after `place`, `search` or `dir`, up to the viewport or the data. */
function namedInPath({ segments }: Link): string[] {
  const named = segments.slice(2);
  const end = named.findIndex(segment => /^(@|data=|am=)/.test(segment));
  return end < 0 ? named : named.slice(0, end);
}

/** Only the last stop counts: the viewport is the middle of the route. */
function readDirections(link: Link): Clue | null {
  const stops = namedInPath(link);
  if (stops.length > 2 && stops[stops.length - 1] === '') stops.pop();
  if (stops.length < 2) return null;
  const name = stops.pop();
  const target = readTarget(name);
  // Longitude comes first here. A later `!1m` opens another stop, so the pair is not the last stop's.
  const [, lon, lat] = lastMatch(
    link.path,
    /!1d(-?[\d.]+)!2d(-?[\d.]+)(?!.*!1m)/g,
  );
  return target && best(target, labelled(pinOf(lat, lon), name));
}

function readViewport(link: Link): Clue | null {
  const [, lon, lat] = lastMatch(
    link.path + link.param('pb') + link.fragment,
    /!2d(-?[\d.]+)!3d(-?[\d.]+)/g,
  );
  return asCentre(
    pinOfPair(link.param('ll', 'viewpoint', 'center')) ??
      pinOfPair(link.segments.find(part => part.startsWith('@'))?.slice(1)) ??
      pinOf(lat, lon),
  );
}

export function readGoogleMaps(link: Link): Clue | null {
  const [, mode] = link.segments;
  // Someone's own map or list holds many places.
  if (mode === 'd' || mode === 'placelists') return null;
  const destination = link.param('destination', 'daddr');
  if (destination) return readTarget(destination.split(' to:').pop());
  if (mode === 'dir') return readDirections(link);
  if (link.param('saddr')) return null;

  const inPath = mode === 'place' || mode === 'search';
  const target = readTarget(
    link.param('q', 'query') || (inPath ? namedInPath(link)[0] : ''),
  );
  if (target?.type === 'unreadable') return target;
  const [, lat, lon] = lastMatch(
    link.path + link.param('data'),
    /!3d(-?[\d.]+)!4d(-?[\d.]+)/g,
  );
  return labelled(
    best(pinOf(lat, lon), target, readViewport(link)),
    target?.type === 'name' ? target.name : '',
  );
}

export function readGoogle(link: Link): Clue | null {
  if (link.source.startsWith('maps.') || link.segments[0] === 'maps') {
    return readGoogleMaps(link);
  }
  // A g.co/kgs link leads to a web search for the place's name.
  return link.param('kgmid') ? readTarget(link.param('q')) : null;
}
