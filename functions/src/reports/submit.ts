import type { Transaction } from 'firebase-admin/firestore';
import { v5 as uuidFrom } from 'uuid';
import type { ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import {
  REPORTS_PER_DAY,
  type Report,
  type Sighting,
} from '../../../src/core/api/reports';
import {
  isSameThing,
  mergeKeyOf,
  mergeKeysAround,
} from '../../../src/core/reports/duplicates';
import { DAY_MS, vietnamTime } from '../../../src/core/time';
import { userRef, userTransaction } from '../account/userDoc';
import { DOCUMENT_FORMAT } from '../firestore';
import { readCaseIds, saveCase } from './caseIndex';
import { cases, photos, reportOf, reports, type ReportDoc } from './documents';

const REPORT_NAMESPACE = '0b6f1c52-7d0e-4a39-9c41-52f0e3a8d7b6';
/** Bounds the writes of one decision. Further reports open a second case. */
const MAX_REPORTS_PER_CASE = 100;
/** Bounds the reads of one submission. A cell gets far fewer distinct cases of one type in a day. */
const MAX_CASES_PER_KEY = 50;

/** Returns the newest case that `sighting` duplicates, if there is one. */
async function findCase(tx: Transaction, sighting: Sighting, nowMs: number) {
  const caseIdsByKey = await Promise.all(
    mergeKeysAround(sighting).map(mergeKey => readCaseIds(tx, mergeKey)),
  );
  const caseIds = caseIdsByKey.flatMap(ids => ids.slice(-MAX_CASES_PER_KEY));
  if (caseIds.length === 0) return undefined;

  const snapshots = await tx.getAll(...caseIds.map(id => cases().doc(id)));
  return snapshots
    .flatMap(snapshot => snapshot.data() ?? [])
    .sort((a, b) => b.createdAt - a.createdAt)
    .find(
      candidate =>
        candidate.createdAt >= nowMs - DAY_MS &&
        candidate.reportIds.length < MAX_REPORTS_PER_CASE &&
        isSameThing(candidate.sighting, sighting),
    );
}

export function submit(
  userId: string,
  { clientId, sighting, note, photo }: ValidRequest<'submitReport'>,
  nowMs: number,
): Promise<Report> {
  const id = uuidFrom(`${userId}/${clientId}`, REPORT_NAMESPACE);
  const { date } = vietnamTime(nowMs);

  return userTransaction(userId, async (tx, user) => {
    const sent = (await tx.get(reports().doc(id))).data();
    if (sent) return reportOf(sent);

    // A call that began before midnight must not wipe the count of the new day.
    const day =
      user.reportDay && user.reportDay.date >= date
        ? user.reportDay
        : { date, ids: [] as string[] };
    if (day.ids.includes(id)) throw new ApiError('not_found');
    if (day.ids.length >= REPORTS_PER_DAY) throw new ApiError('daily_limit');

    const open = (await findCase(tx, sighting, nowMs)) ?? {
      format: DOCUMENT_FORMAT,
      id,
      sighting,
      mergeKey: mergeKeyOf(sighting),
      createdAt: nowMs,
      reportIds: [],
    };
    const report: ReportDoc = {
      format: DOCUMENT_FORMAT,
      id,
      clientId,
      userId,
      caseId: open.id,
      sighting,
      note,
      hasPhoto: photo !== null,
      status: 'pending',
      rejectReason: null,
      createdAt: nowMs,
    };
    tx.create(reports().doc(id), report);
    if (photo) {
      const jpeg = Buffer.from(photo, 'base64');
      tx.set(photos().doc(id), { format: DOCUMENT_FORMAT, jpeg });
    }
    saveCase(tx, { ...open, reportIds: [...open.reportIds, id] });
    tx.set(userRef(userId), {
      ...user,
      reportDay: { ...day, ids: [...day.ids, id] },
    });
    return reportOf(report);
  });
}
