import { MINUTE_MS } from '../../core/time';
import { services } from '../../shared/services';
import { onDeletedElsewhere, onUserChange } from '../account/state';
import { moderationQueue } from './moderation';
import { myReports } from './myReports';
import { discardWhere, dropPhotosWithTheirReports, sendOutbox } from './outbox';

export function startReports(): void {
  const { online, clock } = services();
  dropPhotosWithTheirReports();
  onUserChange(() => {
    myReports.clear();
    moderationQueue.clear();
    void sendOutbox();
  });
  onDeletedElsewhere(id => discardWhere(report => report.ownerId === id));
  online.subscribe(connected => connected && sendOutbox());
  clock.every(MINUTE_MS, sendOutbox);
  void sendOutbox();
}
