import type { HazardKind, HazardSubtype } from '../../src/core/hazards/hazard';
import { latLon, type Line, type Point, type Post } from './geometry';

export type Tags = Record<string, string | number>;

export interface Street {
  line: Line;
  tags: Tags;
}

export interface TaggedPoint {
  at: Point;
  tags: Tags;
}

/** One row of the survey sheet, by column. */
export type SurveyRow = Record<string, string | number>;

/** A part of the sample region. Streets that cross on one level get a junction. */
export interface Area {
  streets: Street[];
  /** One that lies on a street becomes a node of it. */
  points: TaggedPoint[];
  survey: SurveyRow[];
}

export const street = (
  highway: string,
  name: string,
  line: Line,
  tags: Tags = {},
): Street => ({ line, tags: { highway, ...(name && { name }), ...tags } });

export const atGroundLevel = ({ tags }: Street) =>
  !tags.layer && !String(tags.highway).startsWith('motorway');

export const place = (name: string, at: Point, tags: Tags): TaggedPoint => ({
  at,
  tags: { name, ...tags },
});

export const fuel = (brand: string, branch: string, at: Point) =>
  place(`${brand} ${branch}`, at, { amenity: 'fuel', brand });

export const charger = (branch: string, at: Point) =>
  place(`Trạm sạc V-Green ${branch}`, at, {
    amenity: 'charging_station',
    brand: 'V-Green',
    operator: 'V-Green',
  });

export const restStop = (name: string, at: Point) =>
  place(`Trạm dừng nghỉ ${name}`, at, { highway: 'rest_area' });

export const tollBooth = (name: string, { at }: Post) =>
  place(name, at, { barrier: 'toll_booth' });

export const surveyed = (
  kind: HazardKind,
  subtype: HazardSubtype,
  { at, bearingDeg }: Post,
  columns: SurveyRow = {},
): SurveyRow => ({
  kind,
  subtype,
  ...latLon(at),
  bearingDeg: Math.round(bearingDeg) % 360,
  ...columns,
});

export const joined = (...areas: Area[]): Area => ({
  streets: areas.flatMap(area => area.streets),
  points: areas.flatMap(area => area.points),
  survey: areas.flatMap(area => area.survey),
});
