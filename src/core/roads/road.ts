import type { ByClass, VehicleClass } from '../vehicles/vehicles';

/** Largest first. Stored cells refer to these by position. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** `street_grid` is a populated area that the build inferred, not one that is mapped. */
export type RoadZone = 'populated' | 'outside' | 'street_grid';

/** What the edges of one stretch of road have in common. */
export interface Road {
  class: RoadClass;
  name: string;
  /** The route number, such as `QL.1`. */
  ref: string;
  /** A ramp or slip road. */
  link: boolean;
  roundabout: boolean;
  tunnel: boolean;
  bridge: boolean;
  /** Expressway law applies, ramps included. */
  expressway: boolean;
  /** In the law's sense: it has a median, or is one-way with two or more lanes. */
  wide: boolean;
  zone: RoadZone | null;
  /** The classes that may drive from an edge's start to its end. */
  forward: readonly VehicleClass[];
  backward: readonly VehicleClass[];
  limitKmh: number | null;
  limitsByClass: ByClass | null;
}

/** A piece of road with no junction inside it. Edges meet where they share an OSM node id. */
export interface RoadEdge {
  wayId: number;
  fromNode: number;
  toNode: number;
  road: Road;
  /** Latitude, longitude, latitude, … from `fromNode` to `toNode`. */
  coords: readonly number[];
}
