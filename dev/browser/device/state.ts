import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  BubbleContent,
  Notice,
  PermissionState,
} from '../../../src/shared/services/device';

interface Device {
  online: boolean;
  permissions: PermissionState;
  /** A Vietnamese voice is installed. */
  voice: boolean;
  /** Off, sounds are only logged. */
  aloud: boolean;
  /** Off, the map is blank beneath its markers and routes, as when its provider fails. */
  tiles: boolean;
  /** It has a status bar, a notch and a home bar for the app to stay clear of. */
  framed: boolean;
}

/** The phone's own settings, which outlast a restart of the app. */
export const useDevice = create<Device>()(
  persist(
    (): Device => ({
      online: true,
      permissions: {
        location: 'denied',
        backgroundLocation: 'denied',
        notifications: 'denied',
        overlay: 'denied',
        battery: 'denied',
      },
      voice: true,
      aloud: true,
      tiles: true,
      framed: false,
    }),
    { name: 'preview.device', version: 1 },
  ),
);

interface Display {
  foreground: boolean;
  awake: boolean;
  /** Makes the map throw as it renders. */
  mapBroken: boolean;
  bubble: BubbleContent | null;
  service: { notice: Notice; onStopPressed(): void } | null;
  notification: Notice | null;
}

export const useDisplay = create<Display>(() => ({
  foreground: true,
  awake: false,
  mapBroken: false,
  bubble: null,
  service: null,
  notification: null,
}));

/** On a phone, the driver leaves the app to change a system setting, and then comes back. */
export function awayFromApp(change: () => void): void {
  const { foreground } = useDisplay.getState();
  useDisplay.setState({ foreground: false });
  change();
  useDisplay.setState({ foreground });
}
