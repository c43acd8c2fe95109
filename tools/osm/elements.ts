import type { LatLon } from '../../src/core/geo/point';

export type Tags = Record<string, string>;

export interface OsmNode extends LatLon {
  type: 'node';
  id: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmMember {
  type: OsmElement['type'];
  ref: number;
  role: string;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: OsmMember[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
