import type { Limit } from '../alerts/types';
import { binds } from '../hazards/binds';
import type { Road } from '../roads/road';
import type { Vehicle } from '../vehicles/vehicles';
import { postedLimit } from './posted';
import type { Signs } from './signs';
import { cappedFor, EXPRESSWAY_CEILING_KMH, statutoryKmh } from './statutory';

/** The speed rules for one vehicle at one spot. */
export interface Rules {
  limit: Limit | null;
  /** Speeding counts above this: the limit, or else the most that the law could allow. */
  ceilingKmh: number;
  populated: boolean | null;
  /** `populated` is only inferred from the street grid. */
  zoneEstimated: boolean;
}

function mappedKmh(road: Road, vehicle: Vehicle): number | null {
  const group = vehicle.speedGroup;
  if (group === null) return null;
  const own = road.limitsByClass?.[vehicle.class];
  if (own !== undefined) return cappedFor(group, own);
  if (road.limitKmh === null) return null;
  // A general figure is a car's.
  return road.expressway || group === 'A'
    ? cappedFor(group, road.limitKmh)
    : Math.min(road.limitKmh, statutoryKmh(group, false, road.wide));
}

/** The first that is known of the posted sign, the road's mapped limit and the statutory limit. */
export function rulesAt(
  road: Road | null,
  signs: Signs,
  vehicle: Vehicle,
  timeMs: number,
): Rules {
  const zone = road?.zone ?? null;
  const populated = signs.populated ?? (zone && zone !== 'outside');
  const zoneEstimated = signs.populated === null && zone === 'street_grid';
  const rules = (
    ceilingKmh: number,
    source: Limit['source'] | null,
  ): Rules => ({
    limit: source && { kmh: ceilingKmh, source },
    ceilingKmh,
    populated,
    zoneEstimated,
  });

  const { last } = signs;
  const posted =
    last && binds(last, vehicle, timeMs) && postedLimit(last, vehicle);
  if (posted) return rules(posted, 'sign');
  const mapped = road && mappedKmh(road, vehicle);
  if (mapped) return rules(mapped, 'road');

  const group = vehicle.speedGroup;
  if (group === null) return rules(Infinity, null);
  // A road that is not known may be an expressway, unless a town sign was passed on it.
  if (road ? road.expressway : vehicle.expressway && !populated) {
    return rules(cappedFor(group, EXPRESSWAY_CEILING_KMH), null);
  }
  // The law's figure is known if whatever is unknown of the zone and the road cannot change it.
  const most = statutoryKmh(group, populated ?? false, road?.wide ?? true);
  const least = statutoryKmh(group, populated ?? true, road?.wide ?? false);
  if (most !== least) return rules(most, null);
  const guessed =
    zoneEstimated && most !== statutoryKmh(group, false, road?.wide ?? true);
  return rules(most, guessed ? 'estimate' : 'law');
}
