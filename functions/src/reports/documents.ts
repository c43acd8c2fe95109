import {
  FieldPath,
  type CollectionReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { ApiError } from '../../../src/core/api/errors';
import type { Case, Cursor, Page, Report } from '../../../src/core/api/reports';
import { db } from '../firestore';

const PAGE_SIZE = 30;

export interface ReportDoc extends Report {
  format: number;
  userId: string;
  /** Null once decided, so that nothing leads from a hazard back to a driver. */
  caseId: string | null;
}

/** It exists only while its reports are pending, and holds no user id. */
export interface CaseDoc extends Omit<Case, 'reportCount'> {
  format: number;
  /** Oldest first. */
  reportIds: string[];
  mergeKey: string;
}

export const reports = () =>
  db().collection('reports') as CollectionReference<ReportDoc>;

export const cases = () =>
  db().collection('cases') as CollectionReference<CaseDoc>;

/** A photo has its report's id. */
export const photos = () =>
  db().collection('photos') as CollectionReference<{
    format: number;
    jpeg: Buffer;
  }>;

/** Fields are named one by one, so that a new stored field is private until added here. */
export const reportOf = (doc: ReportDoc): Report => ({
  id: doc.id,
  clientId: doc.clientId,
  createdAt: doc.createdAt,
  sighting: doc.sighting,
  note: doc.note,
  hasPhoto: doc.hasPhoto,
  status: doc.status,
  rejectReason: doc.rejectReason,
});

export const caseOf = (doc: CaseDoc): Case => ({
  id: doc.id,
  createdAt: doc.createdAt,
  sighting: doc.sighting,
  reportCount: doc.reportIds.length,
});

/** The case that a pending report belongs to. */
export async function readCase(
  tx: Transaction,
  reportId: string,
): Promise<CaseDoc> {
  const caseId = (await tx.get(reports().doc(reportId))).data()?.caseId;
  const open = caseId && (await tx.get(cases().doc(caseId))).data();
  if (!open) throw new ApiError('already_decided');
  return open;
}

export async function readPage<Doc, Item>(
  query: Query<Doc>,
  order: 'asc' | 'desc',
  after: Cursor | null,
  itemOf: (doc: Doc) => Item,
): Promise<Page<Item>> {
  const ordered = query
    .orderBy('createdAt', order)
    .orderBy(FieldPath.documentId(), order)
    .limit(PAGE_SIZE + 1);
  const page = after ? ordered.startAfter(after.createdAt, after.id) : ordered;
  const { docs } = await page.get();
  return {
    items: docs.slice(0, PAGE_SIZE).map(doc => itemOf(doc.data())),
    more: docs.length > PAGE_SIZE,
  };
}
