import type { Hazard } from '../hazards/hazard';
import type { Vehicle } from '../vehicles/vehicles';

/** What this vehicle pays at a station, in đồng: 0 is free and null is unknown. */
export function tollFeeVnd(
  station: Pick<Hazard, 'feeByClass' | 'feeByGroup'>,
  vehicle: Vehicle,
): number | null {
  if (vehicle.tollGroup === null) return 0;
  return (
    station.feeByGroup?.[vehicle.tollGroup - 1] ??
    station.feeByClass?.[vehicle.class] ??
    null
  );
}

/** A balance that was never entered, or a fee that is unknown, is not a shortfall. */
export const balanceFallsShort = (
  balanceVnd: number | null,
  feeVnd: number | null,
): boolean => balanceVnd !== null && feeVnd !== null && balanceVnd < feeVnd;
