import { useShallow } from 'zustand/react/shallow';
import {
  DEFAULT_SETTINGS,
  vehicleFrom,
  type Settings,
} from '../core/settings/settings';
import type { Vehicle, VehicleCategory } from '../core/vehicles/vehicles';
import { createStored } from './stored';

export const useSettings = createStored<Settings>(
  { name: 'settings', version: 1 },
  DEFAULT_SETTINGS,
);

export const useOnboarding = createStored(
  { name: 'onboarding', version: 1 },
  { done: false },
);

export const useVehicle = (): Vehicle => useSettings(useShallow(vehicleFrom));

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}

/** Corrections belong to the vehicle that they were made for, so a new category drops them. */
export function chooseVehicle(vehicle: VehicleCategory): void {
  if (vehicle === useSettings.getState().vehicle) return;
  changeSettings({
    vehicle,
    heightM: null,
    widthM: null,
    weightT: null,
    tollGroup: null,
  });
}
