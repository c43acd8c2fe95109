import { Grid } from '../geo/grid';
import { boundsAround, distanceM, turnDeg, type LatLon } from '../geo/point';
import { sameType, type ReportType } from './types';

const MERGE_RADIUS_M = 30;
/** A hazard alerts within this angle of its bearing, so one hazard serves both reporters. */
const SAME_DIRECTION_DEG = 45;
/** About 110 m a side, so that a merge radius touches at most four cells. */
const MERGE_GRID = new Grid(1000);

type Thing = ReportType & LatLon & { bearingDeg: number | null };

/** "Every direction" matches only itself, or it would join two opposite ones. */
const sameDirection = (a: number | null, b: number | null): boolean =>
  a === null || b === null
    ? a === b
    : Math.abs(turnDeg(a, b)) <= SAME_DIRECTION_DEG;

export const isSameThing = (a: Thing, b: Thing): boolean =>
  sameType(a, b) &&
  sameDirection(a.bearingDeg, b.bearingDeg) &&
  distanceM(a, b) <= MERGE_RADIUS_M;

const keyOf = ({ kind, subtype }: ReportType, cell: number) =>
  `${kind}:${subtype}:${cell}`;

export const mergeKeyOf = (thing: Thing): string =>
  keyOf(thing, MERGE_GRID.cellAt(thing));

/** The merge keys that a duplicate of this can have. */
export const mergeKeysAround = (thing: Thing): string[] =>
  MERGE_GRID.cellsIn(boundsAround(thing, MERGE_RADIUS_M)).map(cell =>
    keyOf(thing, cell),
  );
