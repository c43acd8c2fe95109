import { rulerAt, type LatLon } from '../../src/core/geo/point';

export type Point = [lon: number, lat: number];
export type Line = Point[];

/** A place on a road, facing the way that its traffic runs. */
export interface Post {
  at: Point;
  bearingDeg: number;
}

const CITY_HALL: Point = [106.7009, 10.7769];
const ruler = rulerAt(CITY_HALL[1]);

export const latLon = ([lon, lat]: Point): LatLon => ({
  lat: Number(lat.toFixed(6)),
  lon: Number(lon.toFixed(6)),
});

/** Kilometres east and north of Ho Chi Minh City's hall. */
export const km = (east: number, north: number): Point =>
  ruler.offset(CITY_HALL, east * 1000, north * 1000);

/** Local coordinates: metres ahead of a post, and to its left. */
export const frame =
  ({ at, bearingDeg }: Post) =>
  (aheadM: number, leftM: number): Point =>
    ruler.destination(
      ruler.destination(at, aheadM, bearingDeg),
      leftM,
      bearingDeg - 90,
    );

export const lengthM = (line: Line): number => ruler.lineDistance(line);

export const slice = (line: Line, fromM: number, toM = Infinity): Line =>
  ruler.lineSliceAlong(fromM, toM, line);

export const reversed = (line: Line): Line => [...line].reverse();

export function post(line: Line, alongM: number): Post {
  const bearing = ruler.bearing(
    ruler.along(line, alongM - 1),
    ruler.along(line, alongM + 1),
  );
  return { at: ruler.along(line, alongM), bearingDeg: (bearing + 360) % 360 };
}

export const oncoming = ({ at, bearingDeg }: Post): Post => ({
  at,
  bearingDeg: (bearingDeg + 180) % 360,
});

export const beside = (line: Line, alongM: number, rightM: number): Point =>
  frame(post(line, alongM))(0, -rightM);

export const parallel = (line: Line, rightM: number): Line =>
  line.map((at, i) =>
    ruler.destination(
      at,
      rightM,
      ruler.bearing(line[i - 1] ?? at, line[i + 1] ?? at) + 90,
    ),
  );

export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const segments = (line: Line): [Point, Point][] =>
  line.slice(1).map((end, i) => [line[i]!, end]);

/** Rounds every corner by Chaikin's method. The ends stay where they are. */
export function curve(...corners: Line): Line {
  let line = corners;
  for (let round = 0; round < 3; round++) {
    const cut = segments(line).flatMap(([a, b]) => [
      between(a, b, 0.25),
      between(a, b, 0.75),
    ]);
    line = [line[0]!, ...cut.slice(1, -1), line[line.length - 1]!];
  }
  return line;
}
