import type { Hazard } from '../../core/hazards/hazard';
import { postedLimit } from '../../core/limits/posted';
import { vehicleOf, type Vehicle } from '../../core/vehicles/vehicles';
import type { BADGES } from './badges';
import type { PINS } from './pins';
import type { SIGNS } from './signs';

/** The limits that have a picture of their own. Any other gets one with no figure. */
// prettier-ignore
export const MARKER_LIMITS_KMH = [
  5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70, 80, 90, 100, 110, 120,
] as const;

/** A hazard's picture, before any figure is written on it. */
export type HazardIcon =
  | keyof typeof SIGNS
  | keyof typeof BADGES
  | 'limit'
  | 'limit_end'
  | 'max_height'
  | 'max_width'
  | 'max_weight';

export type MarkerIcon =
  | HazardIcon
  | `limit_${(typeof MARKER_LIMITS_KMH)[number]}`
  | keyof typeof PINS
  | 'hoang_sa'
  | 'truong_sa';

/** A ban on some vehicles only has its own sign, which pictures them. */
function signIconOf(
  { subtype, appliesTo }: Hazard,
  vehicle: Vehicle,
): HazardIcon {
  const [first] = appliesTo;
  const cars = !first || appliesTo.includes('car_under9');
  const riders = !first || appliesTo.includes('motorbike');
  switch (subtype) {
    case 'no_left_turn':
    case 'no_right_turn':
    case 'no_u_turn':
      return cars && !riders ? `${subtype}_car` : subtype;
    case 'no_overtaking':
      return first &&
        appliesTo.every(bound => vehicleOf(bound).class === 'truck')
        ? 'no_overtaking_truck'
        : subtype;
    case 'no_entry': {
      if (!first || (cars && riders)) return subtype;
      const pictured = appliesTo.includes(vehicle.category)
        ? vehicle
        : vehicleOf(first);
      return `no_entry_${cars ? 'car' : pictured.class}`;
    }
    case 'violation':
    case 'red_light':
    case 'monitoring':
    case 'end':
    case '':
      return 'report';
    default:
      return subtype;
  }
}

export function hazardIconOf(hazard: Hazard, vehicle: Vehicle): HazardIcon {
  const { kind, subtype } = hazard;
  switch (kind) {
    case 'camera':
      return subtype === 'red_light' || subtype === 'monitoring'
        ? `camera_${subtype}`
        : 'camera_violation';
    case 'speed_limit':
      return subtype === 'end' ? 'limit_end' : 'limit';
    case 'sign':
      return signIconOf(hazard, vehicle);
    default:
      return kind;
  }
}

/** The phone's map takes only bundled pictures, so a marker shows the exact figure or none. */
export function markerIconOf(hazard: Hazard, vehicle: Vehicle): MarkerIcon {
  const icon = hazardIconOf(hazard, vehicle);
  if (icon !== 'limit') return icon;
  const posted = postedLimit(hazard, vehicle);
  const pictured = MARKER_LIMITS_KMH.find(kmh => kmh === posted);
  return pictured ? `limit_${pictured}` : icon;
}
