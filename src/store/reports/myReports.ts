import { callAsUser } from '../account/state';
import { createPagedList } from './pagedList';

/** Newest first. */
export const myReports = createPagedList(after =>
  callAsUser('listMyReports', { after }),
);

export async function deleteReport(id: string): Promise<void> {
  await callAsUser('deleteReport', { id });
  myReports.update(items => items.filter(item => item.id !== id));
}
