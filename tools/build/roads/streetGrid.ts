import type { LatLon } from '../../../src/core/geo/point';
import { withProgress } from '../../cli/progress';
import { Arm } from './arm';
import type { Network, Way } from './network';

/** The country is judged in squares of about 275 m. */
const SQUARES_PER_DEGREE = 400;
const SQUARE_KM2 = 0.074;
const COLUMNS = 360 * SQUARES_PER_DEGREE;

/** Junctions are averaged this many squares each way: 1.4 km across, which thins out a village. */
const WINDOW_SQUARES = 2;
/** A city has a core this dense and this large. Small provincial cities reach it; market towns do not. */
const CORE_JUNCTIONS_PER_KM2 = 50;
const CORE_KM2 = 1;
/** It reaches out from its core for as long as streets stay this dense. */
const EDGE_JUNCTIONS_PER_KM2 = 22;
/** Rivers, parks and lakes up to twice this many squares across do not interrupt a city. */
const GAP_SQUARES = 2;

/** Whether a point lies in an unmistakable city. */
export type StreetGrid = (point: LatLon) => boolean;

type Raster = Map<number, number>;

const rowOf = ({ lat }: LatLon) => (lat + 90) * SQUARES_PER_DEGREE;
const columnOf = ({ lon }: LatLon) => (lon + 180) * SQUARES_PER_DEGREE;
const squareAt = (row: number, column: number) =>
  Math.floor(row) * COLUMNS + Math.floor(column);

function addTo(raster: Raster, square: number, value: number): void {
  raster.set(square, (raster.get(square) ?? 0) + value);
}

function around(square: number, radius: number): number[] {
  const squares: number[] = [];
  for (let row = -radius; row <= radius; row++) {
    for (let column = -radius; column <= radius; column++) {
      squares.push(square + row * COLUMNS + column);
    }
  }
  return squares;
}

function blur(raster: Raster, radius: number): Raster {
  const means: Raster = new Map();
  for (const [centre, value] of raster) {
    const squares = around(centre, radius);
    for (const square of squares) addTo(means, square, value / squares.length);
  }
  return means;
}

const isStreet = ({ name, rules: { road } }: Way): boolean =>
  !road.link && !road.expressway && (name !== '' || road.class !== 'service');

/** Village lanes are as dense as city streets, but they have no names and meet in threes. */
function junctionWeight(arms: Arm[]): number {
  const streets = arms.map(arm => arm.way).filter(isStreet);
  if (streets.length !== 3) return streets.length > 3 ? 1 : 0;
  const names = new Set(streets.map(way => way.name).filter(Boolean));
  return names.size >= 2 ? 1 : names.size / 4;
}

function countJunctions(network: Network): Raster {
  const junctions: Raster = new Map();
  for (const { first, last } of withProgress('Finding cities', network.ways)) {
    for (let vertex = first; vertex <= last; vertex++) {
      if (!network.isShared(vertex)) continue;
      const vertices = network.verticesWith(vertex);
      if (vertices[0] !== vertex) continue;
      const weight = junctionWeight(Arm.allAt(network, vertices));
      if (weight === 0) continue;
      const point = network.pointAt(vertex);
      addTo(junctions, squareAt(rowOf(point), columnOf(point)), weight);
    }
  }
  return junctions;
}

function citySquares(means: Raster): number[] {
  const asDenseAs = (perKm2: number) => (square: number) =>
    means.get(square)! >= perKm2 * SQUARE_KM2;
  const left = new Set(
    [...means.keys()].filter(asDenseAs(EDGE_JUNCTIONS_PER_KM2)),
  );
  const cities: number[][] = [];
  for (const seed of left) {
    left.delete(seed);
    const patch = [seed];
    for (const square of patch) {
      patch.push(...around(square, 1).filter(next => left.delete(next)));
    }
    const core = patch.filter(asDenseAs(CORE_JUNCTIONS_PER_KM2));
    if (core.length * SQUARE_KM2 >= CORE_KM2) cities.push(patch);
  }
  return cities.flat();
}

/** Growing a shape and shrinking it again fills its holes and inlets, and keeps its outer edge. */
function closeGaps(squares: number[]): number[] {
  const grown = new Set(squares.flatMap(square => around(square, GAP_SQUARES)));
  return [...grown].filter(square =>
    around(square, GAP_SQUARES).every(near => grown.has(near)),
  );
}

/** The edge is rounded off, since a road along a staircase of squares would flicker in and out. */
export function findStreetGrid(network: Network): StreetGrid {
  const city = citySquares(blur(countJunctions(network), WINDOW_SQUARES));
  const cover = blur(new Map(closeGaps(city).map(square => [square, 1])), 1);
  const mix = (a = 0, b = 0, part: number) => a + (b - a) * (part % 1);
  return point => {
    const row = rowOf(point) - 0.5;
    const column = columnOf(point) - 0.5;
    const south = squareAt(row, column);
    const north = south + COLUMNS;
    const below = mix(cover.get(south), cover.get(south + 1), column);
    const above = mix(cover.get(north), cover.get(north + 1), column);
    return mix(below, above, row) >= 0.5;
  };
}
