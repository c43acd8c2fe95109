import type { LatLon } from '../../../src/core/geo/point';
import { Arm } from './arm';
import type { Network } from './network';

/** The country is judged in squares of about 275 m. */
const SQUARES_PER_DEGREE = 400;
const SQUARE_KM2 = 0.074;
const COLUMNS = 360 * SQUARES_PER_DEGREE;

/** Junctions are averaged over this many squares each way, about 1.4 km across. */
const WINDOW_RADIUS = 2;
/** A city has a core this dense and this large. */
const CORE_POINTS_PER_KM2 = 50;
const CORE_KM2 = 1;
/** It reaches out from the core for as long as streets stay this dense. */
const EDGE_POINTS_PER_KM2 = 25;

export type StreetGrid = (point: LatLon) => boolean;

const rowOf = ({ lat }: LatLon) => (lat + 90) * SQUARES_PER_DEGREE;
const columnOf = ({ lon }: LatLon) => (lon + 180) * SQUARES_PER_DEGREE;
const squareAt = (row: number, column: number) =>
  Math.floor(row) * COLUMNS + Math.floor(column);

function around(square: number, radius: number): number[] {
  const squares: number[] = [];
  for (let row = -radius; row <= radius; row++) {
    for (let column = -radius; column <= radius; column++) {
      squares.push(square + row * COLUMNS + column);
    }
  }
  return squares;
}

function cityPoints(arms: Arm[]): number {
  const streets = arms
    .map(arm => arm.way)
    .filter(
      ({ name, rules: { road } }) =>
        !road.link && !road.expressway && (name || road.class !== 'service'),
    );
  if (streets.length < 3) return 0;
  const names = new Set(streets.map(way => way.name).filter(Boolean));
  return names.size >= 2 || streets.length >= 4 ? 1 : names.size / 4;
}

export function pointsBySquare(network: Network): Map<number, number> {
  const points = new Map<number, number>();
  for (const { first, last } of network.ways) {
    for (let vertex = first; vertex <= last; vertex++) {
      if (!network.isShared(vertex)) continue;
      const vertices = network.verticesWith(vertex);
      if (vertices[0] !== vertex) continue;
      const score = cityPoints(Arm.allAt(network, vertices));
      if (score === 0) continue;
      const point = network.pointAt(vertex);
      const square = squareAt(rowOf(point), columnOf(point));
      points.set(square, (points.get(square) ?? 0) + score);
    }
  }
  return points;
}

export function averaged(
  values: Iterable<[number, number]>,
  radius: number,
): Map<number, number> {
  const means = new Map<number, number>();
  for (const [centre, value] of values) {
    const squares = around(centre, radius);
    for (const square of squares) {
      means.set(square, (means.get(square) ?? 0) + value / squares.length);
    }
  }
  return means;
}

function citySquares(means: Map<number, number>): number[] {
  const density = (square: number) => (means.get(square) ?? 0) / SQUARE_KM2;
  const left = new Set(
    [...means.keys()].filter(s => density(s) >= EDGE_POINTS_PER_KM2),
  );
  const cities: number[][] = [];
  for (const seed of left) {
    left.delete(seed);
    const patch = [seed];
    for (const square of patch) {
      patch.push(...around(square, 1).filter(next => left.delete(next)));
    }
    const core = patch.filter(s => density(s) >= CORE_POINTS_PER_KM2);
    if (core.length * SQUARE_KM2 >= CORE_KM2) cities.push(patch);
  }
  return cities.flat();
}

export function findStreetGrid(network: Network): StreetGrid {
  const city = citySquares(averaged(pointsBySquare(network), WINDOW_RADIUS));
  const cover = averaged(
    city.map(square => [square, 1]),
    1,
  );
  return point => {
    const row = rowOf(point) - 0.5;
    const column = columnOf(point) - 0.5;
    const across = (west: number) =>
      (cover.get(west) ?? 0) * (1 - (column % 1)) +
      (cover.get(west + 1) ?? 0) * (column % 1);
    const southWest = squareAt(row, column);
    return (
      across(southWest) * (1 - (row % 1)) +
        across(southWest + COLUMNS) * (row % 1) >=
      0.5
    );
  };
}
