import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { atGroundLevel, type Area, type Street } from './area';
import {
  curve,
  frame,
  km,
  lengthM,
  parallel,
  post,
  type Line,
} from './geometry';
import { hillside, NATIONAL_ROAD } from './nationalRoad';
import { CANAL_STREET, grid } from './saigon';
import { peninsula } from './vungTau';

const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const river = (widthM: number, coordinates: Line) =>
  feature({ type: 'LineString', coordinates }, { kind: 'river', widthM });
const patch = (kind: 'sea' | 'park' | 'house', ring: Line) =>
  feature({ type: 'Polygon', coordinates: [[...ring, ring[0]!]] }, { kind });
const block = (a: number, b: number, c: number, d: number) =>
  patch('park', [grid(a, b), grid(c, b), grid(c, d), grid(a, d)]);

const catLaiBridge = frame(post(NATIONAL_ROAD, 6500));

// prettier-ignore
const LANDSCAPE = [
  river(240, curve(
    km(-2, 14), km(1, 8), km(3.5, 5), grid(3900, -100), grid(3300, -520), grid(2400, -520), grid(1400, -350), grid(850, -780),
    grid(-200, -780), grid(-500, -1600), grid(-200, -2600), km(4, -1.8), km(4.6, -4.5), km(7, -7),
  )),
  river(700, curve(
    km(11, 20), km(15, 10), km(13.5, 2), catLaiBridge(0, 1500), catLaiBridge(0, -1500), km(6, -7.5), km(8, -13),
    km(17, -18), km(19, -28), km(29, -34), km(33, -40),
  )),
  river(45, curve(grid(-3500, -900), grid(-2100, -660), grid(-700, -660), grid(-330, -1000))),
  river(35, [...parallel(CANAL_STREET, -45), ...curve(grid(1620, 600), grid(1600, 100), grid(1750, -400))]),
  patch('sea', [
    ...curve(
      km(-30, -140), km(8, -80), km(6, -48), km(24, -45), km(30, -37), km(40, -36.5), peninsula(-4000, -1800),
      peninsula(-1000, -850), peninsula(1900, -850), peninsula(2500, 250), peninsula(1600, 860),
      peninsula(-3000, 860), km(52, -41.5), km(59, -45), km(70, -35), km(100, -26), km(170, 15),
    ),
    km(300, 15), km(300, -300), km(-30, -300),
  ]),
  block(-680, 320, -300, 740),
  block(-1060, 320, -720, 740),
  block(-260, 420, -150, 580),
  block(-1780, -140, -720, -20),
  block(400, 1440, 680, 1680),
  block(1270, 60, 1560, 740),
  patch('park', curve(hillside(900, 200), hillside(-500, 300), hillside(-400, 2200), hillside(2600, 2300), hillside(2900, 300), hillside(900, 200))),
  patch('park', curve(peninsula(800, 0), peninsula(800, -600), peninsula(1800, -500), peninsula(1900, 500), peninsula(800, 600), peninsula(800, 0))),
];

const PLOT_M = 38;
/** Longer roads run through open country. */
const LONGEST_STREET_M = 7000;

/** A row of houses down each side. Parks, water and cross streets are drawn over them. */
function housesAlong({ line }: Street): Feature[] {
  const streetM = lengthM(line);
  const plots = streetM > LONGEST_STREET_M ? 0 : Math.floor(streetM / PLOT_M);
  return Array.from({ length: 2 * plots }, (_, house) => {
    const plot = frame(post(line, Math.floor(house / 2) * PLOT_M));
    const side = house % 2 ? 1 : -1;
    const width = 22 + ((house * 7) % 13);
    const back = side * (34 + ((house * 11) % 23));
    return patch('house', [
      plot(0, 0),
      plot(width, 0),
      plot(width, back),
      plot(0, back),
    ]);
  });
}

/** Water, parks, houses and names for the preview's map. Road data has no place for them. */
export const sceneryOf = ({ streets, points }: Area): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [
    ...LANDSCAPE,
    ...streets.filter(atGroundLevel).flatMap(housesAlong),
    ...points
      .filter(({ tags }) => tags.name && !tags.barrier)
      .map(({ at, tags }) =>
        feature(
          { type: 'Point', coordinates: at },
          { kind: tags.place ?? 'landmark', name: tags.name },
        ),
      ),
  ],
});
