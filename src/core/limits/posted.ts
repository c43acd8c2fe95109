import type { Hazard } from '../hazards/hazard';
import type { Vehicle } from '../vehicles/vehicles';
import { cappedFor } from './statutory';

/** The figure that a sign or a camera carries for this vehicle, if any. */
export function postedLimit(hazard: Hazard, vehicle: Vehicle): number | null {
  if (hazard.subtype === 'end') return null;
  const kmh = hazard.limitsByClass?.[vehicle.class] ?? hazard.valueKmh;
  return kmh === null ? null : cappedFor(vehicle.speedGroup, kmh);
}
