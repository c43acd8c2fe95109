import { MINUTE_MS } from '../../core/time';
import { services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';
import { refreshHazards } from '../roadData';
import { useOnboarding } from '../settings';
import { createStored } from '../stored';
import { startAlerts } from './alerts';
import { startBackgroundService } from './backgroundService';
import { startCells } from './cells';
import { startGlance } from './glance';
import { startLocation } from './location';
import { startOutageWarning } from './outageWarning';
import { useDrive } from './state';
import { startVoice } from './voice';

const REFRESH_WHILE_DRIVING_MS = 5 * MINUTE_MS;

/** Still open at the next launch only if the app was killed mid-drive. */
const useLastDrive = createStored(
  { name: 'drive', version: 1 },
  { open: false },
);

let stopRefreshing: Unsubscribe | undefined;

export function startDrive(): void {
  if (useDrive.getState().driving) return;
  useDrive.setState({ driving: true, interrupted: false });
  useLastDrive.setState({ open: true });
  void refreshHazards();
  stopRefreshing = services().clock.every(
    REFRESH_WHILE_DRIVING_MS,
    refreshHazards,
  );
}

export function stopDrive(): void {
  stopRefreshing?.();
  useDrive.setState({ driving: false });
  useLastDrive.setState({ open: false });
}

/** Returns whether the previous process ended mid-drive, and clears that flag. */
export function takeInterruptedFlag(): boolean {
  const { open } = useLastDrive.getState();
  if (open) useLastDrive.setState({ open: false });
  return open;
}

/** Connects location, engine, voice and the phone's background features. None of it needs a screen. */
export function startDriveSession(): void {
  useOnboarding.subscribe(({ done }) => done || stopDrive());
  useDrive.subscribe((now, before) => {
    const awake = now.driving || now.underWay;
    if (awake !== (before.driving || before.underWay)) {
      services().keepAwake.set(awake);
    }
  });
  startCells();
  startVoice();
  startAlerts();
  startGlance();
  startBackgroundService(stopDrive);
  startLocation();
  // After startLocation, whose subscriber clears the speech queue when the watch stops.
  startOutageWarning();
}
