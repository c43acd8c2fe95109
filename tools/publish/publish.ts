import { readHazards } from '../../functions/src/dataset/folder';
import { db } from '../../functions/src/firestore';
import { removalDocs } from '../../functions/src/hazards/community';
import { hazardsOf, readEntries } from '../../functions/src/hazards/pages';
import {
  pageIdsOf,
  revise,
  versionOfPage,
  type Revision,
} from '../../functions/src/hazards/revise';
import {
  moveHead,
  openPublished,
  pageDocs,
  readPublished,
} from '../../functions/src/hazards/store';
import type { Hazard } from '../../src/core/hazards/hazard';
import { startProgress } from '../cli/progress';
import { planPublish, type Counts } from './plan';

const MAX_ATTEMPTS = 10;
/** A removal that reaches both thresholds suggests a missing survey sheet or a partial extract. */
const MASS_REMOVAL_COUNT = 1000;
const MASS_REMOVAL_FRACTION = 0.1;

export interface PublishOptions {
  dryRun?: boolean;
  allowMassRemoval?: boolean;
}

interface PublishResult extends Counts {
  /** The version that phones now get. */
  version: number;
  published: boolean;
}

const readCurrent = () =>
  readPublished(async ({ head, readPage }) => {
    // Kept, as a moderator may replace any of them before `revise` asks for it.
    const refs = [...head.hazards, ...head.tolls, ...head.log.slice(-1)];
    const pages = new Map(refs.map(ref => [ref, readPage(ref)]));
    await Promise.all(pages.values());
    const removals = await removalDocs().select().get();
    return {
      head,
      readPage: (ref => pages.get(ref)!) satisfies typeof readPage,
      removedIds: new Set(removals.docs.map(doc => doc.id)),
    };
  });

function refuseMassRemoval({ removed, changed, unchanged }: Counts): void {
  const total = removed + changed + unchanged;
  if (removed < Math.max(MASS_REMOVAL_COUNT, MASS_REMOVAL_FRACTION * total)) {
    return;
  }
  throw new Error(
    `This build would remove ${removed} of the ${total} surveyed hazards, so nothing was published. Check that it has every survey sheet, or add --allow-mass-removal.`,
  );
}

async function writePages(pages: Revision['newPages']): Promise<void> {
  const progress = startProgress('Uploading', pages.size);
  let done = 0;
  try {
    for (const [id, text] of pages) {
      await pageDocs().doc(id).set({ text });
      progress.update(++done);
    }
  } finally {
    progress.stop();
  }
}

/** False when another version came first. */
const commit = (revision: Revision) =>
  db().runTransaction(async transaction => {
    const { head } = await openPublished(transaction);
    if (head.version !== revision.head.version - 1) return false;
    moveHead(transaction, revision);
    return true;
  });

/** Removes the pages of publishes that were cut off or overtaken, but not of one under way. */
async function sweep(): Promise<void> {
  const { docs } = await pageDocs().select().get();
  const head = await readPublished(async published => published.head);
  const live = pageIdsOf(head);
  await Promise.all(
    docs
      .filter(({ id }) => !live.has(id) && versionOfPage(id) <= head.version)
      .map(doc => doc.ref.delete()),
  );
}

/** Publishes what changed as one new version, in the project that firebase-admin points at. */
export async function publishHazards(
  built: readonly Hazard[],
  { dryRun, allowMassRemoval }: PublishOptions = {},
): Promise<PublishResult> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const current = await readCurrent();
    const { head, readPage, removedIds } = current;
    const { changes, counts } = planPublish(
      built,
      hazardsOf(await readEntries(readPage, head.hazards)),
      removedIds,
    );
    if (dryRun || (changes.length === 0 && head.version > 0)) {
      return { ...counts, version: head.version, published: false };
    }
    if (!allowMassRemoval) refuseMassRemoval(counts);

    const revision = await revise(current, changes);
    await writePages(revision.newPages);
    const published = await commit(revision);
    await sweep();
    if (published) {
      return { ...counts, version: revision.head.version, published };
    }
  }
  throw new Error(
    `The hazards changed during each of ${MAX_ATTEMPTS} attempts, so nothing was published. Try again when the moderators pause.`,
  );
}

export const publishData = (dataDir: string, options?: PublishOptions) =>
  publishHazards(readHazards(dataDir), options);
