import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  SIGN_SUBTYPES,
  type HazardKind,
  type HazardSubtype,
} from '../hazards/hazard';
import { SIZE_FIELDS } from '../hazards/signs';

/** What a driver can say of something that is already on the map. */
export const CHANGE_SUBTYPES = ['removed', 'incorrect', 'other'] as const;
export type ChangeSubtype = (typeof CHANGE_SUBTYPES)[number];

export interface HazardType {
  kind: HazardKind;
  subtype: HazardSubtype;
}

export type ReportType =
  HazardType | { kind: 'change'; subtype: ChangeSubtype };

const SUBTYPES: Record<HazardKind, readonly HazardSubtype[]> = {
  speed_limit: ['', 'end'],
  camera: CAMERA_SUBTYPES,
  sign: SIGN_SUBTYPES,
  zone_entry: [''],
  zone_exit: [''],
  toll: [''],
};

export const HAZARD_TYPES: readonly HazardType[] = HAZARD_KINDS.flatMap(kind =>
  SUBTYPES[kind].map(subtype => ({ kind, subtype })),
);

/** A toll station needs a name and fees, so drivers report one as a change. */
export const REPORT_TYPES: readonly ReportType[] = [
  ...HAZARD_TYPES.filter(type => type.kind !== 'toll'),
  ...CHANGE_SUBTYPES.map(subtype => ({ kind: 'change' as const, subtype })),
];

export const sameType = (a: ReportType, b: ReportType): boolean =>
  a.kind === b.kind && a.subtype === b.subtype;

/** The figures that a sign can carry, by the hazard field that holds each. */
export const MEASURES = {
  valueKmh: { min: 5, max: 120, whole: true },
  restrictHeightM: { min: 1, max: 10, whole: false },
  restrictWidthM: { min: 1, max: 10, whole: false },
  restrictWeightT: { min: 0.5, max: 100, whole: false },
} as const;
export type Measure = keyof typeof MEASURES;

const SIGN_MEASURES: Partial<Record<HazardSubtype, Measure>> = SIZE_FIELDS;

/** The figure without which this type gives no alert; null when it needs none. */
export function measureOf({ kind, subtype }: ReportType): Measure | null {
  if (kind === 'sign') return SIGN_MEASURES[subtype] ?? null;
  return kind === 'speed_limit' && subtype === '' ? 'valueKmh' : null;
}

export function isPlausible(measure: Measure, value: number): boolean {
  const { min, max, whole } = MEASURES[measure];
  return value >= min && value <= max && (!whole || Number.isInteger(value));
}
