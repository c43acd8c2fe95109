import { z } from 'zod';
import { HAZARD_KINDS, type Hazard } from '../hazards/hazard';
import { normaliseHours } from '../hazards/hours';
import {
  CHANGE_SUBTYPES,
  HAZARD_TYPES,
  isPlausible,
  measureOf,
  sameType,
  type ReportType,
} from '../reports/types';
import {
  TOLL_GROUPS,
  VEHICLE_CATEGORIES,
  VEHICLE_CLASSES,
} from '../vehicles/vehicles';
import { latLonSchema } from './common';

export const REPORTS_PER_DAY = 20;
export const MAX_NOTE_LENGTH = 200;
export const MAX_FEE_VND = 10_000_000;
/** 300 KB of JPEG, in base64. */
export const MAX_PHOTO_LENGTH = 409_600;
/** The bytes FF D8 FF, which open every JPEG, in base64. */
const JPEG_START = '/9j/';

const orNull = <T extends z.ZodType>(schema: T) =>
  schema.nullable().default(null);

const hazardType = {
  kind: z.enum(HAZARD_KINDS),
  subtype: z.enum(HAZARD_TYPES.map(type => type.subtype)),
};

const signFace = {
  /** Direction of the traffic that it binds; null is every direction. */
  bearingDeg: orNull(z.int().min(0).max(359)),
  /** The figure on the sign: see `measureOf`. */
  value: orNull(z.number()),
};

function isCoherent(type: ReportType & { value: number | null }): boolean {
  const measure = measureOf(type);
  return (
    (type.kind === 'change' || HAZARD_TYPES.some(t => sameType(t, type))) &&
    (type.value === null || (!!measure && isPlausible(measure, type.value)))
  );
}

const spot = latLonSchema.extend({
  ...signFace,
  // Nearer the poles, the search for duplicates would span countless grid cells.
  lat: z.number().min(-75).max(75),
});

export const sightingSchema = z
  .discriminatedUnion('kind', [
    spot.extend({ ...hazardType, kind: hazardType.kind.exclude(['toll']) }),
    spot.extend({
      kind: z.literal('change'),
      subtype: z.enum(CHANGE_SUBTYPES),
    }),
  ])
  .refine(isCoherent);
/** What a driver saw, and where. */
export type Sighting = z.infer<typeof sightingSchema>;

const speedKmh = z.number().refine(value => isPlausible('valueKmh', value));

const hazardDetailsSchema = z
  .object({
    ...hazardType,
    ...signFace,
    limitsByClass: orNull(z.partialRecord(z.enum(VEHICLE_CLASSES), speedKmh)),
    appliesTo: z
      .array(z.enum(VEHICLE_CATEGORIES))
      .max(VEHICLE_CATEGORIES.length)
      .default([]),
    hours: orNull(
      z.string().max(200).transform(normaliseHours).pipe(z.string()),
    ),
    feeByGroup: orNull(
      z.array(z.int().min(0).max(MAX_FEE_VND)).length(TOLL_GROUPS.length),
    ),
  })
  .refine(isCoherent, { path: ['value'] });
/** The part of a hazard that a moderator writes. */
export type HazardDetails = z.infer<typeof hazardDetailsSchema>;

export const mapEditSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('add'), details: hazardDetailsSchema }),
  z.object({
    action: z.literal('correct'),
    hazardId: z.guid(),
    details: hazardDetailsSchema,
    /** Also moves the hazard to where the report was made. */
    move: z.boolean().default(false),
  }),
  z.object({ action: z.literal('remove'), hazardId: z.guid() }),
]);
export type MapEdit = z.infer<typeof mapEditSchema>;

const byId = z.object({ id: z.uuid() });

/** The last item of the page before. */
const cursorSchema = byId.extend({ createdAt: z.int().min(0) });
export type Cursor = z.infer<typeof cursorSchema>;
const pageRequest = z.object({ after: orNull(cursorSchema) });

export const reportRequests = {
  submitReport: z.object({
    /** Made by the phone, so that sending twice stores once. */
    clientId: z.string().regex(/^[\w-]{8,40}$/),
    sighting: sightingSchema,
    note: z.string().trim().max(MAX_NOTE_LENGTH).default(''),
    photo: orNull(z.base64().max(MAX_PHOTO_LENGTH).startsWith(JPEG_START)),
  }),
  deleteReport: byId,
  listMyReports: pageRequest,
  reportPhoto: byId,
  moderationQueue: pageRequest,
  moderationCase: byId,
  decideReport: z.discriminatedUnion('decision', [
    byId.extend({
      decision: z.literal('publish'),
      /** Null publishes the sighting as it was reported. */
      edit: orNull(mapEditSchema),
    }),
    byId.extend({
      decision: z.literal('reject'),
      reason: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
    }),
  ]),
};

export interface Report extends Cursor {
  clientId: string;
  sighting: Sighting;
  note: string;
  hasPhoto: boolean;
  status: 'pending' | 'published' | 'rejected';
  rejectReason: string | null;
}

/**
 * Pending reports of one thing, merged, which a moderator decides together. It
 * has the id, time and sighting of the oldest.
 */
export interface Case extends Cursor {
  sighting: Sighting;
  reportCount: number;
}

export interface Page<Item> {
  items: Item[];
  more: boolean;
}

export interface ReportResponses {
  submitReport: Report;
  deleteReport: null;
  listMyReports: Page<Report>;
  reportPhoto: { photo: string };
  moderationQueue: Page<Case>;
  moderationCase: Case & { reports: Report[]; nearby: Hazard[] };
  decideReport: { hazardId: string | null };
}

export type ReportErrorCode =
  'daily_limit' | 'already_decided' | 'details_required' | 'hazard_gone';
