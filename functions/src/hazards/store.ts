import type { Transaction } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { db } from '../firestore';
import { HEAD_FORMAT, type Entry, type Head, type Published } from './pages';
import { emptyHead, type Revision } from './revise';

/** Several times the whole country. A page never changes, so a copy is never stale. */
const CACHE_BYTES = 48_000_000;
export const pageCache = new LRUCache<string, Entry[]>({
  maxSize: CACHE_BYTES,
});

const headDoc = () => db().doc('hazardHead/current');
export const pageDocs = () => db().collection('hazardPages');

/** The hazards as one transaction sees them. */
export async function openPublished(
  transaction: Transaction,
): Promise<Published> {
  const stored = await transaction.get(headDoc());
  const head = (stored.data() as Head | undefined) ?? emptyHead();
  if (head.format !== HEAD_FORMAT) {
    throw new Error(
      `The published hazards have format ${head.format}, and this code reads ${HEAD_FORMAT}.`,
    );
  }

  return {
    head,
    async readPage({ id, bytes }) {
      const cached = pageCache.get(id);
      if (cached) return cached;
      const page = await transaction.get(pageDocs().doc(id));
      const entries: Entry[] = JSON.parse(page.get('text'));
      pageCache.set(id, entries, { size: bytes });
      return entries;
    },
  };
}

/** Reads one version, whatever is published meanwhile, and holds up no writer. */
export const readPublished = <T>(
  read: (published: Published) => Promise<T>,
): Promise<T> =>
  db().runTransaction(
    async transaction => read(await openPublished(transaction)),
    { readOnly: true },
  );

export function moveHead(
  transaction: Transaction,
  { head, stalePageIds }: Revision,
): void {
  transaction.set(headDoc(), head);
  for (const id of stalePageIds) transaction.delete(pageDocs().doc(id));
}
