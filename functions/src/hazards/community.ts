import type { Transaction } from 'firebase-admin/firestore';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import {
  boundsAround,
  distanceM,
  type LatLon,
} from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { db } from '../firestore';
import { hazardsOf, holdsCell, readEntries, type Published } from './pages';
import { revise, type HazardChange } from './revise';
import { moveHead, pageDocs } from './store';

/** What moderators have removed, by hazard id, so that a publish does not bring it back. */
export const removalDocs = () => db().collection('hazardRemovals');

/** Nearest first. Within a few kilometres that is one to four pages. */
export async function hazardsNear(
  { head, readPage }: Published,
  point: LatLon,
  radiusM: number,
): Promise<Hazard[]> {
  const cells = HAZARD_GRID.cellsIn(boundsAround(point, radiusM));
  const entries = await readEntries(
    readPage,
    head.hazards.filter(ref => cells.some(cell => holdsCell(ref, cell))),
  );
  return hazardsOf(entries.filter(({ patch }) => cells.includes(patch.cell)))
    .filter(hazard => distanceM(point, hazard) <= radiusM)
    .sort((a, b) => distanceM(point, a) - distanceM(point, b));
}

/**
 * Adds, corrects or removes one hazard as a new version. `published` and
 * `before` come from the same transaction. It reads and then writes, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function changeCommunityHazard(
  transaction: Transaction,
  published: Published,
  { before, after }: HazardChange,
): Promise<void> {
  const revision = await revise(published, [
    { before, after: after && { ...after, source: 'community' } },
  ]);
  for (const [id, text] of revision.newPages) {
    transaction.create(pageDocs().doc(id), { text });
  }
  if (before && !after) {
    transaction.set(removalDocs().doc(before.id), {
      version: revision.head.version,
    });
  }
  moveHead(transaction, revision);
}
