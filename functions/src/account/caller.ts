import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { ApiError } from '../../../src/core/api/errors';
import type { Caller } from '../callable';
import { adminApp } from '../firestore';

const PROVIDERS = ['google.com', 'apple.com'];

export const auth = () => getAuth(adminApp());

/** Turns "no such user" into null, for use in a `catch`. */
export function nullIfNoUser(error: { code?: string }): null {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Whom the token names. That user may have been deleted since. */
export function tokenUserId(caller: Caller): string {
  if (!caller || !PROVIDERS.includes(caller.token.firebase.sign_in_provider)) {
    throw new ApiError('sign_in_required');
  }
  return caller.uid;
}

export async function signInRecord(userId: string): Promise<UserRecord> {
  const record = await auth().getUser(userId).catch(nullIfNoUser);
  if (!record) throw new ApiError('account_deleted');
  if (record.disabled) throw new ApiError('forbidden');
  return record;
}

/** A token outlives its user and their role by up to an hour, so both are looked up. */
export async function requireUser(caller: Caller) {
  const { uid, customClaims } = await signInRecord(tokenUserId(caller));
  return { userId: uid, isModerator: customClaims?.role === 'moderator' };
}

export async function requireModerator(caller: Caller): Promise<void> {
  const { isModerator } = await requireUser(caller);
  if (!isModerator) throw new ApiError('forbidden');
}
