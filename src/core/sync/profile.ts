import { z } from 'zod';
import { placeSchema } from '../api/common';
import { settingsSchema } from '../settings/settings';
import {
  EMPTY_HISTORY,
  historySchema,
  mergeHistories,
  stampSchema,
} from './history';
import { mergeStamped, NOTHING_SET } from './stamped';

const savedPlacesSchema = z.object({
  home: placeSchema.nullable(),
  work: placeSchema.nullable(),
});
export type PlaceLabel = keyof z.infer<typeof savedPlacesSchema>;

/** All that syncs. firestore.rules repeats this shape. */
export const profileSchema = z.object({
  settings: z.object({
    values: settingsSchema.partial(),
    changedAt: z.partialRecord(settingsSchema.keyof(), stampSchema),
  }),
  places: z.object({
    values: savedPlacesSchema.partial(),
    changedAt: z.partialRecord(savedPlacesSchema.keyof(), stampSchema),
  }),
  history: historySchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  settings: NOTHING_SET,
  places: NOTHING_SET,
  history: EMPTY_HISTORY,
};

/** The server and the phones run the same merge, with the server's copy first. */
export const mergeProfiles = (server: Profile, phone: Profile): Profile => ({
  settings: mergeStamped(server.settings, phone.settings),
  places: mergeStamped(server.places, phone.places),
  history: mergeHistories(server.history, phone.history),
});
