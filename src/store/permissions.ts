import { dequal } from 'dequal';
import { create } from 'zustand';
import { services } from '../shared/services';
import type { Permission, PermissionState } from '../shared/services/device';

export const usePermissions = create<PermissionState>(() => ({
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
  overlay: 'denied',
  battery: 'denied',
}));

/** If the check fails, the last known state stays, so that start-up and the location watch continue. */
export async function refreshPermissions(): Promise<void> {
  const current = await services().permissions.check().catch(console.warn);
  if (current && !dequal(current, usePermissions.getState())) {
    usePermissions.setState(current);
  }
}

export async function requestPermission(name: Permission): Promise<void> {
  await services().permissions.request(name);
  await refreshPermissions();
}

/** The driver may change a permission in the system's settings whenever the app is away. */
export async function startPermissions(): Promise<void> {
  services().foreground.subscribe(visible => visible && refreshPermissions());
  await refreshPermissions();
}
