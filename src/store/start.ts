import { create } from 'zustand';
import { MINUTE_MS } from '../core/time';
import { provideServices, type Services } from '../shared/services';
import { startAccount } from './account';
import { startDriveSession, takeInterruptedFlag } from './drive/session';
import { useDrive } from './drive/state';
import { startIncoming } from './incoming';
import { startPermissions } from './permissions';
import { startReports } from './reports';
import { startRoadData } from './roadData';
import { loadStored, retryUnsaved } from './stored';
import { startTrips } from './trip';

/** True once stored state is loaded and screens can show it. */
export const useStarted = create<boolean>(() => false);

/** Starts everything that runs with or without a screen. An entry point calls it once. */
export async function startApp(services: Services): Promise<void> {
  const { clock, push, background } = services;
  provideServices(services);
  await Promise.all([loadStored(), startPermissions()]);
  clock.every(MINUTE_MS, retryUnsaved);

  void startRoadData();
  const interrupted = takeInterruptedFlag();
  startDriveSession();
  startTrips();
  // Set last, because resuming a trip starts a drive, which resets `interrupted`.
  useDrive.setState({ interrupted });
  startIncoming();
  void startAccount();
  void startReports();
  useStarted.setState(true);

  push?.onMessage(
    message => message.type === 'alert' && background.notify(message),
  );
  await push?.register();
}
