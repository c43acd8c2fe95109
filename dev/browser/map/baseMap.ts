import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  LineLayerSpecification as LineLayer,
  StyleSpecification,
  SymbolLayerSpecification as SymbolLayer,
} from 'maplibre-gl';
import { fonts } from '../../../src/shared/constants/theme';
import { OUTLINE } from './outline';
import type { Palette } from './palettes';
import { DETAIL_ZOOM, OVERVIEW_ZOOM, SCENERY_PATH, TILES_PATH } from './tiling';

/** At zoom 0 and Vietnam's latitudes. */
const METRES_PER_PIXEL = 76_000;

export const BASE_SOURCES: StyleSpecification['sources'] = {
  outline: { type: 'geojson', data: OUTLINE },
  scenery: { type: 'geojson', data: location.origin + SCENERY_PATH },
  roads: {
    type: 'vector',
    tiles: [`${location.origin}${TILES_PATH}/{z}/{x}/{y}`],
    minzoom: OVERVIEW_ZOOM,
    maxzoom: DETAIL_ZOOM + 1,
  },
};

const ROADS = { source: 'roads', 'source-layer': 'roads' };
export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

const ofKind = (source: string, ...kinds: string[]) => ({
  source,
  filter: ['in', ['get', 'kind'], ['literal', kinds]] as Expression,
});

/** `rank` is the position in ROAD_CLASSES. */
// prettier-ignore
const byRank = <T extends string | number>(expressway: T, main: T, middle: T, small: T): Expression =>
  ['step', ['get', 'rank'], expressway, 1, main, 3, middle, 5, small];

// prettier-ignore
const roadWidth = (edge: number): Expression => [
  'interpolate', ['exponential', 1.6], ['zoom'],
  8, byRank(2 + edge, 1.5 + edge / 2, 0.5, 0),
  13, byRank(4 + edge, 4.5 + edge, 3 + edge, 1.2 + edge / 2),
  18, byRank(48 + edge, 52 + edge, 38 + edge, 24 + edge),
];

// prettier-ignore
const metresWide = (metres: number | Expression): Expression => [
  'interpolate', ['exponential', 2], ['zoom'],
  0, ['/', metres, METRES_PER_PIXEL],
  20, ['/', metres, METRES_PER_PIXEL / 2 ** 20],
];

export function landLayers(palette: Palette): Layer[] {
  const fill = (source: string, kind: string, color: string | Expression) =>
    ({
      id: kind,
      type: 'fill',
      ...ofKind(source, kind),
      ...(source === 'outline'
        ? { maxzoom: OVERVIEW_ZOOM }
        : { minzoom: OVERVIEW_ZOOM }),
      paint: { 'fill-color': color },
    }) satisfies Layer;
  return [
    {
      id: 'background',
      type: 'background',
      paint: {
        'background-color': [
          'step',
          ['zoom'],
          palette.water,
          OVERVIEW_ZOOM,
          palette.land,
        ],
      },
    },
    fill('outline', 'neighbours', palette.land),
    fill('outline', 'vietnam', palette.street),
    { ...fill('scenery', 'house', palette.house), minzoom: DETAIL_ZOOM },
    {
      id: 'pavement',
      type: 'line',
      ...ROADS,
      minzoom: DETAIL_ZOOM,
      paint: { 'line-color': palette.land, 'line-width': metresWide(28) },
    },
    fill('scenery', 'sea', palette.water),
    fill('scenery', 'park', palette.park),
    {
      id: 'river',
      type: 'line',
      ...ofKind('scenery', 'river'),
      minzoom: OVERVIEW_ZOOM,
      layout: ROUND,
      paint: {
        'line-color': palette.water,
        'line-width': metresWide(['get', 'widthM']),
      },
    },
  ];
}

export function roadLayers({
  casing,
  expressway,
  mainRoad,
  street,
}: Palette): Layer[] {
  const road = (
    id: string,
    color: string | Expression,
    edge: number,
  ): LineLayer => ({
    id,
    type: 'line',
    ...ROADS,
    layout: { ...ROUND, 'line-sort-key': ['-', ['get', 'rank']] },
    paint: {
      'line-color': color,
      'line-width': roadWidth(edge),
      'line-opacity': ['case', ['get', 'tunnel'], 0.4, 1],
    },
  });
  return [
    road('road-casing', casing, 2),
    road('road', byRank(expressway, mainRoad, street, street), 0),
  ];
}

/** The style names no `glyphs`, so MapLibre draws these in the page's own fonts. */
export function labelLayers(palette: Palette): Layer[] {
  const label = (
    layer: Omit<SymbolLayer, 'type'>,
    layout: SymbolLayer['layout'],
  ): SymbolLayer => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      ...layout,
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.land,
      'text-halo-width': 1.2,
    },
  });
  const town = { 'text-size': 13, 'text-font': [fonts.semiBold] };
  return [
    label(
      { id: 'landmarks', ...ofKind('scenery', 'landmark'), minzoom: 14 },
      { 'text-size': 10.5, 'text-max-width': 7 },
    ),
    label(
      { id: 'street-names', ...ROADS, minzoom: DETAIL_ZOOM },
      {
        'symbol-placement': 'line',
        'symbol-sort-key': ['get', 'rank'],
        'text-pitch-alignment': 'viewport',
        'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 17, 14],
      },
    ),
    label(
      {
        id: 'towns',
        ...ofKind('scenery', 'city', 'town'),
        minzoom: OVERVIEW_ZOOM,
        maxzoom: 13,
      },
      town,
    ),
    label(
      { id: 'cities', ...ofKind('outline', 'city'), maxzoom: OVERVIEW_ZOOM },
      town,
    ),
  ];
}
