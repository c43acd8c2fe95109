import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { ResponseOf, ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import {
  EMPTY_PROFILE,
  mergeProfiles,
  profileSchema,
  type Profile,
} from '../../../src/core/sync/profile';
import { PROFILE_PARTS, syncedRef, userRef, userTransaction } from './userDoc';

/** The rules let an owner write these too, and cannot check every entry. */
async function readProfile(tx: Transaction, userId: string): Promise<Profile> {
  const docs = await tx.getAll(
    ...PROFILE_PARTS.map(part => syncedRef(userId, part)),
  );
  return Object.fromEntries(
    PROFILE_PARTS.map((part, i) => [
      part,
      profileSchema.shape[part].safeParse(docs[i]?.data()).data ??
        EMPTY_PROFILE[part],
    ]),
  ) as Profile;
}

export const sync = (userId: string, request: ValidRequest<'syncProfile'>) =>
  userTransaction<ResponseOf<'syncProfile'>>(userId, async (tx, user) => {
    const now = Date.now();

    if (!user.consent) {
      if (request.action === 'merge') throw new ApiError('consent_required');
      if (request.action !== 'consent') return null;
      const consent = { at: now, textVersion: request.textVersion };
      tx.set(userRef(userId), { ...user, consent });
      return { consentedAt: now, profile: EMPTY_PROFILE };
    }

    if (request.action === 'withdraw') {
      tx.update(userRef(userId), { consent: null, consentWithdrawnAt: now });
      PROFILE_PARTS.forEach(part => tx.delete(syncedRef(userId, part)));
      return null;
    }

    const stored = await readProfile(tx, userId);
    const profile =
      request.action === 'merge'
        ? mergeProfiles(stored, request.profile)
        : stored;
    for (const part of PROFILE_PARTS) {
      if (!isDeepStrictEqual(profile[part], stored[part])) {
        tx.set(syncedRef(userId, part), profile[part]);
      }
    }
    return { consentedAt: user.consent.at, profile };
  });
