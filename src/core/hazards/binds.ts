import { postedLimit } from '../limits/posted';
import type { Vehicle } from '../vehicles/vehicles';
import type { Hazard, HazardSubtype } from './hazard';
import { inForce } from './hours';
import { SIZE_FIELDS } from './signs';

/** QCVN 41:2024 addresses these to motor vehicles; every other sign binds everyone. */
const MOTOR_VEHICLES_ONLY: readonly HazardSubtype[] = [
  'no_overtaking',
  'no_overtaking_end',
  'no_stopping',
  'no_parking',
];

const exceeds = (size: number, most: number | null): boolean =>
  most !== null && size > most;

/** True for a limit sign with no `valueKmh` and no `limitsByClass` entry for the vehicle's class. */
const isLimitForOtherClasses = (hazard: Hazard, vehicle: Vehicle): boolean =>
  hazard.kind === 'speed_limit' &&
  hazard.subtype !== 'end' &&
  postedLimit(hazard, vehicle) === null;

function concerns(hazard: Hazard, vehicle: Vehicle): boolean {
  if (isLimitForOtherClasses(hazard, vehicle)) return false;
  const general = hazard.appliesTo.length === 0;
  const named = !general && hazard.appliesTo.includes(vehicle.category);
  switch (hazard.subtype) {
    // A low bridge stops whatever is too tall, whoever the sign names.
    case 'max_height':
      return named || exceeds(vehicle.heightM, hazard.restrictHeightM);
    case 'max_width':
      return named || exceeds(vehicle.widthM, hazard.restrictWidthM);
    // A weight limit is often a rule for some vehicles only: "trucks over 5 t".
    case 'max_weight':
      return hazard.restrictWeightT === null
        ? named
        : (general || named) && vehicle.weightT > hazard.restrictWeightT;
  }
  if (!general) return named;
  if (vehicle.category !== 'rudimentary') return true;
  return (
    hazard.kind !== 'speed_limit' &&
    !MOTOR_VEHICLES_ONLY.includes(hazard.subtype)
  );
}

/** Whether a hazard concerns this vehicle at this moment. */
export const binds = (
  hazard: Hazard,
  vehicle: Vehicle,
  timeMs: number,
): boolean => concerns(hazard, vehicle) && inForce(hazard.hours, timeMs);

export const isSizeLimit = ({ subtype }: Hazard): boolean =>
  subtype in SIZE_FIELDS;

/** It closes the road beyond it to the vehicles that it binds. */
export const closesRoad = (hazard: Hazard): boolean =>
  hazard.subtype === 'no_entry' || isSizeLimit(hazard);

/** It starts or ends a speed limit. */
export const setsLimit = ({ kind }: Hazard): boolean =>
  kind === 'speed_limit' || kind === 'zone_entry' || kind === 'zone_exit';
