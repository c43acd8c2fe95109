import {
  VEHICLE_CLASSES,
  type ByClass,
  type VehicleClass,
} from '../vehicles/vehicles';
import { ROAD_CLASSES, type Road, type RoadEdge } from './road';

const FORMAT = 1;

/** Positions are stored in steps of about 0.55 m. */
const STEPS_PER_DEGREE = 200_000;

const ZONES = [null, 'populated', 'outside', 'street_grid'] as const;

type RoadRow = [
  roadClass: number,
  flags: number,
  zone: number,
  forward: number,
  backward: number,
  name: string,
  ref: string,
  limitKmh: number | null,
  limitsByClass: ByClass | null,
];

/**
 * A cell is JSON, the one parser that a phone runs natively, holding columns of small integers.
 * A chain is a run of edges that follow each other along one way.
 */
type Cell = [
  format: number,
  roads: RoadRow[],
  /** For each chain: its way id less the one before, its row in `roads`, its number of edges. */
  chains: number[],
  /** For each chain's start and each edge's end: 0 for a new node, else how many nodes ago it was new. */
  ends: number[],
  /** For each new node, its id less the one before. */
  nodeIds: number[],
  /** For each edge, the number of points between its ends. */
  bends: number[],
  /** For each new node and bend, the steps north and east from the point before. */
  moves: number[],
];

const toMask = (bits: boolean[]): number =>
  bits.reduce((mask, on, i) => (on ? mask | (1 << i) : mask), 0);

const classMask = (classes: readonly VehicleClass[]): number =>
  toMask(VEHICLE_CLASSES.map(name => classes.includes(name)));

const CLASSES_BY_MASK = Array.from(
  { length: 1 << VEHICLE_CLASSES.length },
  (_, mask) => VEHICLE_CLASSES.filter((_name, i) => mask & (1 << i)),
);

function corrupt(): never {
  throw new Error('The road cell is corrupt.');
}

const toRow = (road: Road): RoadRow => [
  ROAD_CLASSES.indexOf(road.class),
  toMask([
    road.link,
    road.roundabout,
    road.tunnel,
    road.bridge,
    road.expressway,
    road.wide,
  ]),
  ZONES.indexOf(road.zone),
  classMask(road.forward),
  classMask(road.backward),
  road.name,
  road.ref,
  road.limitKmh,
  road.limitsByClass,
];

const fromRow = (row: RoadRow): Road => ({
  class: ROAD_CLASSES[row[0]] ?? corrupt(),
  link: (row[1] & 1) !== 0,
  roundabout: (row[1] & 2) !== 0,
  tunnel: (row[1] & 4) !== 0,
  bridge: (row[1] & 8) !== 0,
  expressway: (row[1] & 16) !== 0,
  wide: (row[1] & 32) !== 0,
  zone: ZONES[row[2]] ?? null,
  forward: CLASSES_BY_MASK[row[3]] ?? corrupt(),
  backward: CLASSES_BY_MASK[row[4]] ?? corrupt(),
  name: row[5] ?? corrupt(),
  ref: row[6] ?? corrupt(),
  limitKmh: row[7],
  limitsByClass: row[8],
});

/** Keeps the order of the edges, and is smallest when they come way by way. */
export function encodeRoadCell(edges: readonly RoadEdge[]): string {
  const cell: Cell = [FORMAT, [], [], [], [], [], []];
  const [, roads, chains, ends, nodeIds, bends, moves] = cell;
  const roadRows = new Map<string, number>();
  const nodes = new Map<number, number>();
  let north = 0;
  let east = 0;
  let nodeId = 0;

  function moveTo(coords: readonly number[], at: number): number[] {
    const from = { north, east };
    north = Math.round(coords[at]! * STEPS_PER_DEGREE);
    east = Math.round(coords[at + 1]! * STEPS_PER_DEGREE);
    return [north - from.north, east - from.east];
  }

  function addEnd(id: number, move: number[]): void {
    const known = nodes.get(id);
    ends.push(known === undefined ? 0 : nodes.size - known);
    if (known !== undefined) return;
    nodes.set(id, nodes.size);
    nodeIds.push(id - nodeId);
    nodeId = id;
    moves.push(...move);
  }

  function rowOf(road: Road): number {
    const row = toRow(road);
    const key = JSON.stringify(row);
    if (!roadRows.has(key)) roadRows.set(key, roads.push(row) - 1);
    return roadRows.get(key)!;
  }

  let last: RoadEdge | undefined;
  for (const edge of edges) {
    const { wayId, fromNode, road, coords } = edge;
    if (
      last?.wayId === wayId &&
      last.toNode === fromNode &&
      last.road === road
    ) {
      chains[chains.length - 1]!++;
    } else {
      chains.push(wayId - (last?.wayId ?? 0), rowOf(road), 1);
      addEnd(fromNode, moveTo(coords, 0));
    }
    const end = coords.length - 2;
    bends.push(end / 2 - 1);
    for (let at = 2; at < end; at += 2) moves.push(...moveTo(coords, at));
    addEnd(edge.toNode, moveTo(coords, end));
    last = edge;
  }
  return JSON.stringify(cell);
}

/** Throws on a text that is cut off, inconsistent or in another format. */
export function decodeRoadCell(text: string): RoadEdge[] {
  const [format, rows, chains, ends, nodeIds, bends, moves] = JSON.parse(
    text,
  ) as Cell;
  if (format !== FORMAT) {
    throw new Error(`The road cell is in format ${format}, not ${FORMAT}.`);
  }
  const roads = rows.map(fromRow);
  const edges: RoadEdge[] = [];
  /** Id, north, east of each node met so far. */
  const nodes: number[] = [];
  let end = 0;
  let move = 0;
  let north = 0;
  let east = 0;
  let nodeId = 0;
  let wayId = 0;

  function nextEnd(): number {
    const at = nodes.length - 3 * ends[end++]!;
    if (at === nodes.length) {
      nodeId += nodeIds[at / 3]!;
      nodes.push(nodeId, north + moves[move++]!, east + moves[move++]!);
    }
    north = nodes[at + 1]!;
    east = nodes[at + 2]!;
    return nodes[at] ?? corrupt();
  }

  for (let chain = 0; chain < chains.length; chain += 3) {
    wayId += chains[chain]!;
    const road = roads[chains[chain + 1]!] ?? corrupt();
    let fromNode = nextEnd();
    for (let left = chains[chain + 2]!; left > 0; left--) {
      const coords = [north / STEPS_PER_DEGREE, east / STEPS_PER_DEGREE];
      const bendsEnd = move + 2 * bends[edges.length]!;
      if (!(bendsEnd <= moves.length)) corrupt();
      while (move < bendsEnd) {
        north += moves[move++]!;
        east += moves[move++]!;
        coords.push(north / STEPS_PER_DEGREE, east / STEPS_PER_DEGREE);
      }
      const toNode = nextEnd();
      coords.push(north / STEPS_PER_DEGREE, east / STEPS_PER_DEGREE);
      edges.push({ wayId, fromNode, toNode, road, coords });
      fromNode = toNode;
    }
  }
  const allRead =
    end === ends.length &&
    move === moves.length &&
    edges.length === bends.length &&
    nodes.length === 3 * nodeIds.length;
  return allRead ? edges : corrupt();
}
