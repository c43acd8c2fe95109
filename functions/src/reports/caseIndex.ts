import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import { db, DOCUMENT_FORMAT } from '../firestore';
import { cases, type CaseDoc } from './documents';

/**
 * The ids of the cases that have one merge key, in insertion order. Reading it
 * locks only that key, whereas a query on `cases` locks the emulator's whole collection.
 */
interface CaseIndexDoc {
  format: number;
  caseIds: string[];
}

const getIndexRef = (mergeKey: string) =>
  db().collection('caseIndex').doc(mergeKey) as DocumentReference<CaseIndexDoc>;

export async function readCaseIds(
  tx: Transaction,
  mergeKey: string,
): Promise<string[]> {
  const snapshot = await tx.get(getIndexRef(mergeKey));
  return snapshot.data()?.caseIds ?? [];
}

/** Creates or replaces `caseDoc`, and adds it to the index. */
export function saveCase(tx: Transaction, caseDoc: CaseDoc): void {
  tx.set(cases().doc(caseDoc.id), caseDoc);
  tx.set(
    getIndexRef(caseDoc.mergeKey),
    { format: DOCUMENT_FORMAT, caseIds: FieldValue.arrayUnion(caseDoc.id) },
    { merge: true },
  );
}

/** `indexedIds` is the result of `readCaseIds` for `caseDoc.mergeKey`, in the same transaction. */
export function deleteCase(
  tx: Transaction,
  caseDoc: CaseDoc,
  indexedIds: string[],
): void {
  const indexRef = getIndexRef(caseDoc.mergeKey);
  const caseIds = indexedIds.filter(id => id !== caseDoc.id);
  tx.delete(cases().doc(caseDoc.id));
  if (caseIds.length > 0) tx.update(indexRef, { caseIds });
  else tx.delete(indexRef);
}
