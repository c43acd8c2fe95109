import type {
  Vehicle,
  VehicleCategory,
  VehicleClass,
} from '../../../src/core/vehicles/vehicles';

/**
 * Valhalla's costings, each with its OSM key and the category whose rules the tiles hold for it.
 * That is the least restricted of those that use it; `Barriers` holds what binds the others too.
 */
export const PROFILES = {
  motorcycle: { key: 'motorcycle', category: 'motorbike' },
  auto: { key: 'motorcar', category: 'car_under9' },
  bus: { key: 'bus', category: 'bus_16_29' },
  truck: { key: 'hgv', category: 'truck_medium' },
  // Cities ban light and heavy trucks at different hours. Valhalla knows one truck, and we have no use for its taxi.
  taxi: { key: 'taxi', category: 'truck_light' },
} as const satisfies Record<string, { key: string; category: VehicleCategory }>;

type Costing = keyof typeof PROFILES;

const COSTING_OF_CLASS: Record<VehicleClass, Costing> = {
  motorcycle: 'motorcycle',
  car: 'auto',
  bus: 'bus',
  truck: 'truck',
};

export const costingOf = (vehicle: Vehicle): Costing =>
  vehicle.category === PROFILES.taxi.category
    ? 'taxi'
    : COSTING_OF_CLASS[vehicle.class];
