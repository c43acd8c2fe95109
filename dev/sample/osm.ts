import { atGroundLevel, type Area, type Street, type Tags } from './area';
import { between, latLon, segments, type Line, type Point } from './geometry';

/** About a centimetre, in degrees: what rounding may leave between a point and its line. */
const TOUCH_DEG = 1e-7;

const cross = (o: Point, a: Point, b: Point) =>
  (a[0] - o[0]) * (b[1] - o[1]) - (a[1] - o[1]) * (b[0] - o[0]);
const span = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);

const liesOn = (point: Point, a: Point, b: Point) =>
  Math.abs(cross(a, b, point)) < TOUCH_DEG * span(a, b) &&
  Math.max(span(a, point), span(b, point)) < span(a, b);

function crossings(streets: Street[]): Point[] {
  const all = streets
    .filter(atGroundLevel)
    .flatMap(({ line }) => segments(line));
  const straddles = (a: Point, b: Point, c: Point, d: Point) =>
    cross(a, b, c) * cross(a, b, d) < -((TOUCH_DEG * span(a, b)) ** 2);
  return all.flatMap(([a, b], i) =>
    all
      .slice(i + 1)
      .filter(([c, d]) => straddles(a, b, c, d) && straddles(c, d, a, b))
      .map(([c, d]) =>
        between(a, b, cross(c, d, a) / (cross(c, d, a) - cross(c, d, b))),
      ),
  );
}

const withStops = (line: Line, stops: Point[]): Line => [
  line[0]!,
  ...segments(line).flatMap(([a, b]) => [
    ...stops
      .filter(stop => liesOn(stop, a, b))
      .sort((p, q) => span(a, p) - span(a, q)),
    b,
  ]),
];

const tagsXml = (tags: Tags) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');

/** Streets share a node where they cross at ground level, and where one ends on another. */
export function osmXml({ streets, points }: Area): string {
  const nodes = new Map<string, { id: number; tags: Tags }>();
  function nodeAt(point: Point) {
    const { lat, lon } = latLon(point);
    const position = `lat="${lat}" lon="${lon}"`;
    const node = nodes.get(position) ?? { id: nodes.size + 1, tags: {} };
    nodes.set(position, node);
    return node;
  }

  const stops = [
    ...crossings(streets),
    ...streets.flatMap(({ line }) => [line[0]!, line[line.length - 1]!]),
    ...points.map(({ at }) => at),
  ];
  const ways = streets.map(({ line, tags }, i) => {
    const ids = new Set(withStops(line, stops).map(point => nodeAt(point).id));
    const refs = [...ids].map(id => `<nd ref="${id}"/>`).join('');
    return `<way id="${i + 1}" version="1">${refs}${tagsXml(tags)}</way>`;
  });
  for (const { at, tags } of points) nodeAt(at).tags = tags;

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="vung-lai sample region">',
    ...[...nodes].map(
      ([position, { id, tags }]) =>
        `<node id="${id}" version="1" ${position}>${tagsXml(tags)}</node>`,
    ),
    ...ways,
    '</osm>\n',
  ].join('\n');
}
