import type { Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../../../src/core/api/errors';
import { mergeKeyOf } from '../../../src/core/reports/duplicates';
import { db } from '../firestore';
import { deleteCase, readCaseIds, saveCase } from './caseIndex';
import { cases, photos, readCase, reports, type ReportDoc } from './documents';

const REPORTS_PER_SWEEP = 200;

/** A case has the id, place and time of its oldest report. When that goes, the next takes over. */
async function leaveCase(tx: Transaction, reportId: string) {
  const open = await readCase(tx, reportId);
  const reportIds = open.reportIds.filter(id => id !== reportId);
  const [oldestId] = reportIds;
  if (oldestId === open.id) {
    tx.update(cases().doc(open.id), { reportIds });
    return;
  }
  const oldest = oldestId && (await tx.get(reports().doc(oldestId))).data();
  const indexedIds = await readCaseIds(tx, open.mergeKey);
  deleteCase(tx, open, indexedIds);
  if (!oldest) return;
  const { id, sighting, createdAt } = oldest;
  const mergeKey = mergeKeyOf(sighting);
  saveCase(tx, { ...open, id, sighting, createdAt, mergeKey, reportIds });
  reportIds.forEach(each => tx.update(reports().doc(each), { caseId: id }));
}

const remove = (id: string, check?: (report: ReportDoc) => void) =>
  db().runTransaction(async tx => {
    const report = (await tx.get(reports().doc(id))).data();
    if (!report) return;
    check?.(report);
    if (report.caseId) await leaveCase(tx, id);
    tx.delete(reports().doc(id)).delete(photos().doc(id));
  });

/** A report that is already gone counts as deleted, so that a retry succeeds. */
export const removePendingReport = (userId: string, id: string) =>
  remove(id, report => {
    if (report.userId !== userId) throw new ApiError('forbidden');
    if (report.status !== 'pending') throw new ApiError('already_decided');
  });

export async function removeReportsOf(userId: string): Promise<void> {
  const own = reports().where('userId', '==', userId).limit(REPORTS_PER_SWEEP);
  for (let page = await own.get(); !page.empty; page = await own.get()) {
    const decided = db().batch();
    for (const doc of page.docs) {
      if (doc.data().caseId) await remove(doc.id);
      else decided.delete(doc.ref).delete(photos().doc(doc.id));
    }
    await decided.commit();
  }
}
