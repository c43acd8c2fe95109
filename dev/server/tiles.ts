import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, LineString } from 'geojson';
import type { RoadCells } from '../../functions/src/dataset';
import { ROAD_GRID } from '../../src/core/geo/grid';
import type { Bounds } from '../../src/core/geo/point';
import { decodeRoadCell } from '../../src/core/roads/cellCodec';
import { ROAD_CLASSES, type RoadEdge } from '../../src/core/roads/road';
import { DETAIL_ZOOM } from '../browser/map/tiling';

function boundsOf(z: number, x: number, y: number): Bounds {
  const lon = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return { west: lon(x), east: lon(x + 1), north: lat(y), south: lat(y + 1) };
}

function smallestClassAt(zoom: number): number {
  if (zoom >= DETAIL_ZOOM) return ROAD_CLASSES.length;
  return ROAD_CLASSES.indexOf(
    zoom >= DETAIL_ZOOM - 2 ? 'tertiary' : 'secondary',
  );
}

/** Edges that follow each other along a way become one line, long enough to carry its name. */
function linesOf(edges: readonly RoadEdge[]): Feature<LineString>[] {
  const lines: Feature<LineString>[] = [];
  let coordinates: number[][] = [];
  edges.forEach(({ road, fromNode, coords }, i) => {
    const before = edges[i - 1];
    if (before?.road !== road || before.toNode !== fromNode) {
      coordinates = [];
      lines.push({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates },
        properties: {
          name: road.name || road.ref,
          rank: ROAD_CLASSES.indexOf(road.class),
          tunnel: road.tunnel,
        },
      });
    }
    for (let at = 0; at < coords.length; at += 2) {
      coordinates.push([coords[at + 1]!, coords[at]!]);
    }
  });
  return lines;
}

/** A vector tile, drawn from the same road cells that the alert engine gets. */
export function roadTile(cells: RoadCells, z: number, x: number, y: number) {
  const drawn = new Set(ROAD_CLASSES.slice(0, smallestClassAt(z) + 1));
  const features = ROAD_GRID.cellsIn(boundsOf(z, x, y)).flatMap(id => {
    const cell = cells.get(id);
    const edges = cell ? decodeRoadCell(cell.text) : [];
    return linesOf(edges.filter(({ road }) => drawn.has(road.class)));
  });
  const roads = geoJSONToTile(
    { type: 'FeatureCollection', features },
    z,
    x,
    y,
    {
      clip: true,
      tolerance: 1,
    },
  );
  return fromGeojsonVt(roads ? { roads } : {}, { version: 2, extent: 4096 });
}
