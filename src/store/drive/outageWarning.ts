import { t } from '../../i18n';
import { services } from '../../shared/services';
import type { PermissionState } from '../../shared/services/device';
import { usePermissions } from '../permissions';
import { showNotification } from './backgroundService';
import { useDrive } from './state';
import { say } from './voice';

const allowsBackgroundAlerts = (permissions: PermissionState) =>
  permissions.location === 'granted' &&
  permissions.backgroundLocation === 'granted';

function announceOutage(): void {
  showNotification({
    title: t('phone.outage.title'),
    body: t('phone.outage.body'),
  });
  say({
    key: 'outage',
    group: 'camera',
    priority: 'enforcement',
    sound: () => ({ tone: 'danger', text: t('phone.outage.speech') }),
  });
}

/**
 * Announces a loss of location access during a background drive, when no banner is visible.
 * iOS suspends the app within seconds of it, before the engine would report a GPS loss.
 */
export function startOutageWarning(): void {
  usePermissions.subscribe((current, previous) => {
    const accessLost =
      allowsBackgroundAlerts(previous) && !allowsBackgroundAlerts(current);
    const drivingInBackground =
      useDrive.getState().driving && !services().foreground.get();
    if (accessLost && drivingInBackground) announceOutage();
  });
}
