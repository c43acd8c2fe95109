import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permission,
  Permissions,
  PermissionState,
} from '../../shared/services/device';
import LocationSwitch from '../specs/NativeLocationSwitch';
import { grantedIf } from './grantedIf';

const { LOCATION_WHEN_IN_USE: IN_USE, LOCATION_ALWAYS: ALWAYS } =
  PERMISSIONS.IOS;
/** The library's word for "not asked yet". iOS prompts only once. */
const UNASKED = 'denied';

async function checkLocation(): Promise<PermissionState['location']> {
  if (!(await LocationSwitch.isOn())) return 'off';
  if ((await check(IN_USE)) !== 'granted') return 'denied';
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

/** False when the system has no prompt to show. */
async function prompt(permission: Permission): Promise<unknown> {
  switch (permission) {
    case 'location':
      return (await checkLocation()) === 'approximate'
        ? requestLocationAccuracy({ purposeKey: 'alerts' }).catch(() => false)
        : (await check(IN_USE)) === UNASKED && request(IN_USE);
    case 'backgroundLocation':
      return (await check(ALWAYS)) === UNASKED && request(ALWAYS);
    case 'notifications':
      return (
        (await checkNotifications()).status === UNASKED &&
        requestNotifications(['alert'])
      );
    default:
      return false;
  }
}

const openPage = (permission: Permission) =>
  openSettings(permission === 'notifications' ? permission : 'application');

export const iosPermissions: Permissions = {
  check: async () => ({
    location: await checkLocation(),
    backgroundLocation: grantedIf((await check(ALWAYS)) === 'granted'),
    notifications: grantedIf((await checkNotifications()).status === 'granted'),
    overlay: 'unsupported',
    battery: 'unsupported',
  }),
  async request(permission) {
    if (!(await prompt(permission))) await openPage(permission);
  },
  openSettings: openPage,
};
