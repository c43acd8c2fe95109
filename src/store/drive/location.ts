import { services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';
import { refreshPermissions, usePermissions } from '../permissions';
import { useOnboarding } from '../settings';
import { pauseAlerts, takeFix } from './alerts';
import { useDrive } from './state';

/** Android says nothing when location is switched off mid-watch, so silence is looked into. */
const SILENCE_CHECK_MS = 5000;

let stopWatch: Unsubscribe | null = null;
let listening = false;
let failed = false;
let heardFix = false;

function shouldListen(): boolean {
  const inBackground =
    useDrive.getState().driving &&
    usePermissions.getState().backgroundLocation === 'granted';
  return (
    useOnboarding.getState().done &&
    (services().foreground.get() || inBackground)
  );
}

function endWatch(): void {
  stopWatch?.();
  stopWatch = null;
  failed = false;
}

/** Starts or stops the app's one location watch. */
function updateWatch(): void {
  const wasListening = listening;
  listening = shouldListen();
  if (wasListening && !listening) pauseAlerts();
  if (!listening || usePermissions.getState().location !== 'granted') {
    endWatch();
    return;
  }
  stopWatch ??= services().location.watch(
    fix => {
      heardFix = true;
      failed = false;
      takeFix(fix);
    },
    () => {
      failed = true;
      void refreshPermissions();
    },
  );
}

async function lookIntoSilence(): Promise<void> {
  const silent = listening && !heardFix;
  heardFix = false;
  if (!silent) return;
  await refreshPermissions();
  if (failed) endWatch();
  updateWatch();
}

export function startLocation(): void {
  const { foreground, clock } = services();
  foreground.subscribe(updateWatch);
  usePermissions.subscribe(updateWatch);
  useOnboarding.subscribe(updateWatch);
  useDrive.subscribe(
    (now, before) => now.driving !== before.driving && updateWatch(),
  );
  clock.every(SILENCE_CHECK_MS, lookIntoSilence);
  updateWatch();
}
