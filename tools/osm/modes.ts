import {
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';

const MOTOR = ['motor_vehicle', 'vehicle', 'access'];
const MOTORCYCLE = ['motorcycle', ...MOTOR];
const AUTOMOBILE = ['motorcar', ...MOTOR];
const COACH = ['coach', 'tourist_bus', 'bus', 'psv', ...AUTOMOBILE];
const TRUCK = ['hgv', 'goods', ...AUTOMOBILE];

/**
 * OSM's names for each category, most specific first. Mappers copy Vietnamese signs, where
 * "ô tô" (`motorcar`) takes in trucks and buses, and "xe tải" (`hgv`) takes in light trucks.
 */
export const MODES: Record<VehicleCategory, readonly string[]> = {
  motorbike_under50: ['moped', 'mofa', ...MOTORCYCLE],
  motorbike: MOTORCYCLE,
  car_under9: AUTOMOBILE,
  car_9_16: AUTOMOBILE,
  bus_16_29: COACH,
  bus_30plus: COACH,
  truck_light: ['goods', 'hgv', ...AUTOMOBILE],
  truck_medium: TRUCK,
  truck_heavy: TRUCK,
  tractor_trailer: ['hgv_articulated', ...TRUCK],
  specialised: TRUCK,
  tricycle: MOTORCYCLE,
  rudimentary: ['bicycle', 'vehicle', 'access'],
};

export const categoriesOfMode = (mode: string): VehicleCategory[] =>
  VEHICLE_CATEGORIES.filter(category => MODES[category].includes(mode));

/** Truck bans go by certified payload, not gross weight. These are usual for each category. */
const PAYLOAD_T: Partial<Record<VehicleCategory, number>> = {
  truck_light: 1.9,
  truck_medium: 7,
  truck_heavy: 15,
  tractor_trailer: 28,
  specialised: 7,
};

export const trucksByPayload = (
  test: (payloadT: number) => boolean,
): VehicleCategory[] =>
  categoriesOfMode('hgv').filter(category => test(PAYLOAD_T[category]!));
