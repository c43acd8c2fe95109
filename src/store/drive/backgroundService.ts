import pLimit from 'p-limit';
import { t } from '../../i18n';
import { services } from '../../shared/services';
import type { Notice } from '../../shared/services/device';
import { usePermissions } from '../permissions';
import { nextAlertText } from './glance';
import { useDrive } from './state';

/** The text of the service's notification; null while it is not running. */
let shownBody: string | null = null;
const inTurn = pLimit(1);

async function reconcile(onStopPressed: () => void): Promise<void> {
  const { background, foreground } = services();
  const { driving, state } = useDrive.getState();
  const { location, backgroundLocation } = usePermissions.getState();

  if (!driving || backgroundLocation !== 'granted') {
    if (shownBody !== null) await background.stop();
    shownBody = null;
    return;
  }
  const body = nextAlertText(state) || t('alerts.notice.clear');
  const notice = { title: t('alerts.notice.driving'), body };
  if (shownBody === null) {
    // Android kills an app that starts a location service unseen or without permission.
    if (!foreground.get() || location !== 'granted') return;
    await background.start(notice, onStopPressed);
  } else if (body !== shownBody) {
    await background.update(notice);
  }
  shownBody = body;
}

/** Queued behind any pending `background.stop()`, which on iOS would cancel the notification. */
export function showNotification(notice: Notice): void {
  inTurn(() => services().background.notify(notice)).catch(console.warn);
}

/** Runs the background service for as long as the drive, with the next alert in its notification. */
export function startBackgroundService(onStopPressed: () => void): void {
  // In turn, so that a late update never revives a stopped service. A failed call is made again at the next fix.
  const update = () => {
    inTurn(() => reconcile(onStopPressed)).catch(console.warn);
  };
  useDrive.subscribe(update);
  usePermissions.subscribe(update);
  services().foreground.subscribe(update);
}
