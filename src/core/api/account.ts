import { z } from 'zod';
import { profileSchema, type Profile } from '../sync/profile';

/** Recorded with each consent. Raise it when `account.sync.consent` is reworded. */
export const CONSENT_TEXT_VERSION = 1;

const appleGrantSchema = z.object({
  code: z.string().min(1).max(1000),
  clientId: z.string().min(1).max(200),
});
export type AppleGrant = z.infer<typeof appleGrantSchema>;

export const accountRequests = {
  syncProfile: z.discriminatedUnion('action', [
    z.object({ action: z.literal('read') }),
    z.object({ action: z.literal('merge'), profile: profileSchema }),
    z.object({
      action: z.literal('consent'),
      textVersion: z.int().min(1).max(CONSENT_TEXT_VERSION),
    }),
    z.object({ action: z.literal('withdraw') }),
  ]),
  deleteAccount: z.object({ apple: appleGrantSchema.nullable().default(null) }),
};

export interface AccountResponses {
  /** Null while the account has no consent: the server then holds nothing. */
  syncProfile: { consentedAt: number; profile: Profile } | null;
  deleteAccount: null;
}

export type AccountErrorCode =
  'account_deleted' | 'deletion_unfinished' | 'consent_required';
