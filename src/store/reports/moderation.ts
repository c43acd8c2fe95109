import type { RequestOf } from '../../core/api/contract';
import { callAsUser } from '../account/state';
import { refreshHazards } from '../roadData';
import { createPagedList } from './pagedList';

/** Oldest first. */
export const moderationQueue = createPagedList(after =>
  callAsUser('moderationQueue', { after }),
);

export async function decideReport(
  request: RequestOf<'decideReport'>,
): Promise<void> {
  await callAsUser('decideReport', request);
  moderationQueue.update(items => items.filter(({ id }) => id !== request.id));
  if (request.decision === 'publish') void refreshHazards();
}
