import type {
  Permission,
  Permissions,
  PermissionState,
} from '../../../src/shared/services/device';
import { ask } from './prompt';
import { awayFromApp, useDevice } from './state';

export const PERMISSIONS: {
  [P in Permission]: { label: string; states: PermissionState[P][] };
} = {
  location: {
    label: 'Location',
    states: ['granted', 'approximate', 'denied', 'off'],
  },
  backgroundLocation: {
    label: 'Background location',
    states: ['granted', 'denied'],
  },
  notifications: { label: 'Notifications', states: ['granted', 'denied'] },
  overlay: {
    label: 'Draw over apps',
    states: ['granted', 'denied', 'unsupported'],
  },
  battery: {
    label: 'Battery exemption',
    states: ['granted', 'denied', 'unsupported'],
  },
};

function store(change: Partial<PermissionState>): void {
  useDevice.setState(device => ({
    permissions: { ...device.permissions, ...change },
  }));
}

export const changePermissions = (change: Partial<PermissionState>) =>
  awayFromApp(() => store(change));

const askFor = async (permission: Permission, where: string) => ({
  [permission]: await ask(`${where}: ${PERMISSIONS[permission].label}`, {
    Allow: 'granted',
    Deny: 'denied',
  }),
});

export const permissions: Permissions = {
  check: async () => useDevice.getState().permissions,
  request: async permission => store(await askFor(permission, 'Permission')),
  openSettings: async permission =>
    changePermissions(await askFor(permission, 'System settings')),
};
