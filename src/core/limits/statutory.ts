import type { SpeedGroup, Vehicle } from '../vehicles/vehicles';

type ByWidth = { wide: number; narrow: number };

// Thông tư 38/2024/TT-BGTVT, Điều 6 to 9.
const MOPED_KMH = 40;
const POPULATED_KMH: ByWidth = { wide: 60, narrow: 50 };
const OUTSIDE_KMH: Record<SpeedGroup, ByWidth> = {
  A: { wide: 90, narrow: 80 },
  B: { wide: 80, narrow: 70 },
  C: { wide: 70, narrow: 60 },
  D: { wide: 60, narrow: 50 },
  E: { wide: MOPED_KMH, narrow: MOPED_KMH },
};
export const EXPRESSWAY_CEILING_KMH = 120;

/** Whether a higher sign lifts a moped's limit is unsettled, so nothing does. */
export const cappedFor = (group: Vehicle['speedGroup'], kmh: number): number =>
  group === 'E' ? Math.min(kmh, MOPED_KMH) : kmh;

/** The limit where no sign stands, off expressways. */
export function statutoryKmh(
  group: SpeedGroup,
  populated: boolean,
  wide: boolean,
): number {
  const row = populated ? POPULATED_KMH : OUTSIDE_KMH[group];
  return cappedFor(group, wide ? row.wide : row.narrow);
}
