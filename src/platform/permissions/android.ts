import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Permission,
  Permissions,
  PermissionState,
} from '../../shared/services/device';
import Bubble from '../specs/NativeBubbleAndroid';
import LocationSwitch from '../specs/NativeLocationSwitch';
import { grantedIf } from './grantedIf';

const {
  ACCESS_FINE_LOCATION: FINE,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
} = PERMISSIONS.ANDROID;

async function checkLocation(): Promise<
  Pick<PermissionState, 'location' | 'backgroundLocation'>
> {
  const status = await checkMultiple([FINE, COARSE, BACKGROUND]);
  const fine = status[FINE] === 'granted';
  const approximate = !fine && status[COARSE] === 'granted';
  const allowed = approximate ? 'approximate' : grantedIf(fine);
  return {
    location: (await LocationSwitch.isOn()) ? allowed : 'off',
    // Before Android 10 it is `unavailable`, and comes with location itself.
    backgroundLocation: grantedIf(
      allowed !== 'denied' && status[BACKGROUND] !== 'denied',
    ),
  };
}

/** Android 12 ignores a request for precise location alone. */
const promptForLocation = async () =>
  (await requestMultiple([FINE, COARSE]))[FINE];

/** `blocked` means that the system has no prompt to show. */
async function prompt(permission: Permission): Promise<PermissionStatus> {
  switch (permission) {
    case 'location': {
      const status = await promptForLocation();
      const off = status === 'granted' && !(await LocationSwitch.isOn());
      return off ? 'blocked' : status;
    }
    case 'backgroundLocation': {
      const status = await promptForLocation();
      return status === 'granted' ? request(BACKGROUND) : status;
    }
    case 'notifications':
      return (await requestNotifications()).status;
    default:
      return 'blocked';
  }
}

const SETTINGS_PAGES: Record<Permission, () => Promise<void>> = {
  location: async () =>
    (await LocationSwitch.isOn())
      ? openSettings()
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  backgroundLocation: openSettings,
  notifications: () => openSettings('notifications'),
  overlay: () =>
    Linking.sendIntent('android.settings.action.MANAGE_OVERLAY_PERMISSION'),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

/** Some makers leave a page out; every phone has the app's own. */
const openPage = (permission: Permission) =>
  SETTINGS_PAGES[permission]().catch(() => openSettings());

export const androidPermissions: Permissions = {
  check: async () => ({
    ...(await checkLocation()),
    notifications: grantedIf((await checkNotifications()).status === 'granted'),
    overlay: grantedIf(Bubble?.isAllowed() === true),
    battery: grantedIf(!(await notifee.isBatteryOptimizationEnabled())),
  }),
  async request(permission) {
    if ((await prompt(permission)) === 'blocked') await openPage(permission);
  },
  openSettings: openPage,
};
