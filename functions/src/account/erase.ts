import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/core/time';
import { db, DOCUMENT_FORMAT } from '../firestore';
import { removeReportsOf } from '../reports/remove';
import { auth, nullIfNoUser } from './caller';
import { PROFILE_PARTS, syncedRef, userRef } from './userDoc';

/** If the last step fails and no retry comes, the lock expires and takes the id with it. */
const LOCK_MS = 7 * DAY_MS;

/**
 * Every step can run twice. The sign-in record goes after the data, so that a
 * driver whose deletion broke off can still sign in and finish it.
 */
export async function eraseAccount(userId: string): Promise<void> {
  const lock = db().batch();
  lock.set(userRef(userId), {
    format: DOCUMENT_FORMAT,
    lockedUntil: Timestamp.fromMillis(Date.now() + LOCK_MS),
  });
  PROFILE_PARTS.forEach(part => lock.delete(syncedRef(userId, part)));
  await lock.commit();

  await removeReportsOf(userId);
  await auth().deleteUser(userId).catch(nullIfNoUser);
  await userRef(userId).delete();
}
