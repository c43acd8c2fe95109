import * as logger from 'firebase-functions/logger';
import { callable } from '../callable';
import { revokeAppleToken } from './apple';
import { requireUser, tokenUserId } from './caller';
import { eraseAccount } from './erase';
import { sync } from './sync';

export const syncProfile = callable(
  'syncProfile',
  // The largest valid profile, in three-byte letters, is 125 KB.
  { maxRequestBytes: 150_000 },
  async (request, caller) => sync((await requireUser(caller)).userId, request),
);

/** It accepts the token of a user who is already gone, so that a retry can finish the job. */
export const deleteAccount = callable(
  'deleteAccount',
  { timeoutSeconds: 300, secrets: ['APPLE_SIGN_IN_KEY'] },
  async ({ apple }, caller) => {
    const userId = tokenUserId(caller);
    if (apple) {
      // The data goes even when Apple cannot be reached.
      await revokeAppleToken(apple, process.env.APPLE_SIGN_IN_KEY ?? '').catch(
        (error: Error) =>
          logger.warn('Apple token not revoked', { reason: error.message }),
      );
    }
    await eraseAccount(userId);
    return null;
  },
);
