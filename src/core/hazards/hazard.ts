import type { LatLon } from '../geo/point';
import type { ByClass, VehicleCategory } from '../vehicles/vehicles';

// Stored data refers to these by position: add new entries at the end.

export const HAZARD_KINDS = [
  'speed_limit',
  'camera',
  'sign',
  'zone_entry',
  'zone_exit',
  'toll',
] as const;

export const CAMERA_SUBTYPES = [
  'violation',
  'red_light',
  'monitoring',
] as const;

export const SIGN_SUBTYPES = [
  'no_left_turn',
  'no_right_turn',
  'no_u_turn',
  'no_straight_on',
  'no_entry',
  'no_overtaking',
  'no_overtaking_end',
  'max_height',
  'max_width',
  'max_weight',
  'no_stopping',
  'no_parking',
  'level_crossing',
] as const;

export type HazardKind = (typeof HAZARD_KINDS)[number];
export type CameraSubtype = (typeof CAMERA_SUBTYPES)[number];
type SignSubtype = (typeof SIGN_SUBTYPES)[number];
/** `end` is a speed limit's end sign; limits, zones and tolls have none. */
export type HazardSubtype = CameraSubtype | SignSubtype | 'end' | '';

export interface Hazard extends LatLon {
  id: string;
  kind: HazardKind;
  subtype: HazardSubtype;
  /** Direction of the traffic that it binds; null binds every direction. */
  bearingDeg: number | null;
  valueKmh: number | null;
  limitsByClass: ByClass | null;
  /** Empty means every vehicle that such a sign binds by law. */
  appliesTo: readonly VehicleCategory[];
  restrictHeightM: number | null;
  restrictWidthM: number | null;
  restrictWeightT: number | null;
  /** Such as `Mo-Fr 06:00-09:00 16:00-19:00`, Vietnam time; null means always. */
  hours: string | null;
  name: string | null;
  /** Đồng. 0 is free; a missing entry is unknown. */
  feeByClass: ByClass | null;
  /** Đồng for toll groups 1 to 5. Wins over `feeByClass`. */
  feeByGroup: readonly number[] | null;
  source: 'survey' | 'community';
  /** The data version that last changed it; 0 until published. */
  version: number;
  /** Milliseconds since 1970; 0 until published. */
  updatedAt: number;
}

export const makeHazard = (
  fields: Pick<Hazard, 'id' | 'kind' | 'lat' | 'lon'> & Partial<Hazard>,
): Hazard => ({
  subtype: '',
  bearingDeg: null,
  valueKmh: null,
  limitsByClass: null,
  appliesTo: [],
  restrictHeightM: null,
  restrictWidthM: null,
  restrictWeightT: null,
  hours: null,
  name: null,
  feeByClass: null,
  feeByGroup: null,
  source: 'survey',
  version: 0,
  updatedAt: 0,
  ...fields,
});
