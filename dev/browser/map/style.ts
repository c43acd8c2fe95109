import type { FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification as Expression,
  LineLayerSpecification as LineLayer,
  StyleSpecification,
} from 'maplibre-gl';
import { colors } from '../../../src/shared/constants/theme';
import type { MapLine } from '../../../src/shared/services/mapView';
import {
  BASE_SOURCES,
  labelLayers,
  landLayers,
  roadLayers,
  ROUND,
} from './baseMap';
import type { Palette } from './palettes';

export const ROUTE_LAYER = 'route-casing';

// prettier-ignore
const routeWidth = (edge: number): Expression =>
  ['interpolate', ['linear'], ['zoom'], 10, 4 + edge, 17, 10 + edge];

const route = (
  id: string,
  color: string | Expression,
  edge: number,
): LineLayer => ({
  id,
  type: 'line',
  source: 'routes',
  layout: { ...ROUND, 'line-sort-key': ['to-number', ['get', 'selected']] },
  paint: { 'line-color': color, 'line-width': routeWidth(edge) },
});

const ROUTE_LAYERS = [
  route(ROUTE_LAYER, colors.routeCasing, 4),
  route(
    'route',
    ['case', ['get', 'selected'], colors.route, colors.routeOther],
    0,
  ),
];

const routesOf = (lines: readonly MapLine[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: lines.map(({ points, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: {
      type: 'LineString',
      coordinates: points.map(({ lat, lon }) => [lon, lat]),
    },
  })),
});

export function mapStyle(
  palette: Palette,
  lines: readonly MapLine[],
  tiles: boolean,
): StyleSpecification {
  const routes = { type: 'geojson', data: routesOf(lines) } as const;
  if (!tiles) return { version: 8, sources: { routes }, layers: ROUTE_LAYERS };
  return {
    version: 8,
    sources: { ...BASE_SOURCES, routes },
    layers: [
      ...landLayers(palette),
      ...roadLayers(palette),
      ...ROUTE_LAYERS,
      ...labelLayers(palette),
    ],
  };
}
