import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import type { MapEdit, Sighting } from '../../../src/core/api/reports';
import { makeHazard, type Hazard } from '../../../src/core/hazards/hazard';
import {
  isComplete,
  suggestedEdit,
  withDetails,
} from '../../../src/core/reports/details';
import { isSameThing } from '../../../src/core/reports/duplicates';
import { db } from '../firestore';
import { changeCommunityHazard, hazardsNear } from '../hazards/community';
import type { HazardChange } from '../hazards/revise';
import { openPublished } from '../hazards/store';
import { deleteCase, readCaseIds } from './caseIndex';
import { caseOf, readCase, reportOf, reports } from './documents';

/** A driver at 100 km/h who taps Report ten seconds late is this far on. */
const NEARBY_M = 300;

export const describeCase = (reportId: string) =>
  db().runTransaction(
    async tx => {
      const open = await readCase(tx, reportId);
      const [members, published] = await Promise.all([
        tx.getAll(...open.reportIds.map(id => reports().doc(id))),
        openPublished(tx),
      ]);
      return {
        ...caseOf(open),
        reports: members.map(doc => reportOf(doc.data()!)),
        nearby: await hazardsNear(published, open.sighting, NEARBY_M),
      };
    },
    { readOnly: true },
  );

/** One post can carry the same sign twice, for other vehicles or other hours. */
const isSameHazard = (a: Hazard, b: Hazard): boolean =>
  isSameThing(a, b) &&
  a.hours === b.hours &&
  isDeepStrictEqual(new Set(a.appliesTo), new Set(b.appliesTo));

function changeOf(
  edit: MapEdit | null,
  { lat, lon }: Sighting,
  nearby: Hazard[],
): HazardChange {
  if (!edit || (edit.action !== 'remove' && !isComplete(edit.details))) {
    throw new ApiError('details_required');
  }
  if (edit.action === 'add') {
    const { details } = edit;
    const blank = makeHazard({
      id: randomUUID(),
      kind: details.kind,
      lat,
      lon,
    });
    const added = withDetails(blank, details);
    const before = nearby.find(known => isSameHazard(known, added)) ?? null;
    return { before, after: before ? withDetails(before, details) : added };
  }
  const before = nearby.find(known => known.id === edit.hazardId);
  if (!before) throw new ApiError('hazard_gone');
  if (edit.action === 'remove') return { before, after: null };
  const placed = edit.move ? { ...before, lat, lon } : before;
  return { before, after: withDetails(placed, edit.details) };
}

async function publish(
  tx: Transaction,
  sighting: Sighting,
  edit: MapEdit | null,
) {
  const published = await openPublished(tx);
  const nearby = await hazardsNear(published, sighting, NEARBY_M);
  const change = changeOf(
    edit ?? suggestedEdit(sighting, nearby),
    sighting,
    nearby,
  );
  await changeCommunityHazard(tx, published, change);
  return change.after?.id ?? null;
}

/** The hazard, the statuses and the end of the case are one commit, so a case is decided once. */
export const decide = (request: ValidRequest<'decideReport'>) =>
  db().runTransaction(async tx => {
    const open = await readCase(tx, request.id);
    const indexedIds = await readCaseIds(tx, open.mergeKey);
    const accepted = request.decision === 'publish';
    const hazardId = accepted
      ? await publish(tx, open.sighting, request.edit)
      : null;
    for (const id of open.reportIds) {
      tx.update(reports().doc(id), {
        caseId: null,
        status: accepted ? 'published' : 'rejected',
        rejectReason: accepted ? null : request.reason,
      });
    }
    deleteCase(tx, open, indexedIds);
    return { hazardId };
  });
