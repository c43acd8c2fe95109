import type {
  DocumentReference,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { ApiError } from '../../../src/core/api/errors';
import { profileSchema, type Profile } from '../../../src/core/sync/profile';
import { db, DOCUMENT_FORMAT } from '../firestore';
import { signInRecord } from './caller';

/** Made by the first report or consent. Provider, role and creation time are in the sign-in record. */
interface UserDoc {
  format: number;
  consent?: { at: number; textVersion: number } | null;
  consentWithdrawnAt?: number;
  /** The reports sent on one Vietnamese date, deleted ones included. */
  reportDay?: { date: string; ids: string[] };
  /** Set while the account is being deleted. Firestore removes the document after this time. */
  lockedUntil?: Timestamp;
}

export const userRef = (userId: string) =>
  db().collection('users').doc(userId) as DocumentReference<UserDoc>;

export const PROFILE_PARTS = profileSchema.keyof().options;

export const syncedRef = (userId: string, part: keyof Profile) =>
  userRef(userId).collection('synced').doc(part);

/** Deletion locks this document first and removes it last, so no write can slip in behind it. */
async function readLiveUser(tx: Transaction, userId: string): Promise<UserDoc> {
  const user = (await tx.get(userRef(userId))).data();
  if (user?.lockedUntil) throw new ApiError('deletion_unfinished');
  // No document: either a new user, or a deletion that ended during this call.
  if (!user) await signInRecord(userId);
  return user ?? { format: DOCUMENT_FORMAT };
}

/** Dozens of transactions on one document abort each other until all give up, so they queue. */
const queues = new LRUCache<string, pLimit.Limit>({
  max: 1000,
  memoMethod: () => pLimit(1),
});
/** Twice the instances that can still contend. */
const MAX_ATTEMPTS = 10;

/** The transaction in which anything is stored for a user. */
export const userTransaction = <T>(
  userId: string,
  work: (tx: Transaction, user: UserDoc) => Promise<T>,
): Promise<T> =>
  queues.memo(userId)(() =>
    db().runTransaction(async tx => work(tx, await readLiveUser(tx, userId)), {
      maxAttempts: MAX_ATTEMPTS,
    }),
  );
