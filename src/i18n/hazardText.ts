import { t } from '.';
import type { Hazard } from '../core/hazards/hazard';
import { postedLimit } from '../core/limits/posted';
import { balanceFallsShort } from '../core/tolls/fee';
import type { Vehicle } from '../core/vehicles/vehicles';
import { formatDecimal, formatMoney } from './format';

/** Many stations carry these words in their name already. */
const STATION_PREFIX = /^trạm( thu phí)?\s*/i;

export function hazardTitle(hazard: Hazard, vehicle: Vehicle): string {
  const title = hazard.subtype
    ? t(`alerts.subtype.${hazard.subtype}`)
    : t(`alerts.kind.${hazard.kind}`);
  const sized = (unit: 'metres' | 'tonnes', value: number | null) =>
    value === null
      ? title
      : t(`alerts.${unit}`, { title, value: formatDecimal(value) });

  switch (hazard.subtype || hazard.kind) {
    case 'max_height':
      return sized('metres', hazard.restrictHeightM);
    case 'max_width':
      return sized('metres', hazard.restrictWidthM);
    case 'max_weight':
      return sized('tonnes', hazard.restrictWeightT);
    case 'speed_limit': {
      const kmh = postedLimit(hazard, vehicle);
      return kmh === null ? title : t('alerts.limit', { kmh });
    }
    case 'toll':
      return tollTitle(hazard.name);
    default:
      return title;
  }
}

export const tollTitle = (name: string | null): string =>
  t('alerts.toll.named', {
    name: (name ?? '').replace(STATION_PREFIX, ''),
  }).trim();

/** The fee, then the ETC balance where one was entered and there is something to pay. */
export function tollLines(
  feeVnd: number | null,
  balanceVnd: number | null,
): [fee: string, balance?: string] {
  if (feeVnd === 0) return [t('alerts.toll.free')];
  const fee =
    feeVnd === null
      ? t('alerts.toll.unknown')
      : t('alerts.toll.fee', { fee: formatMoney(feeVnd) });
  if (balanceVnd === null) return [fee];
  const key = balanceFallsShort(balanceVnd, feeVnd) ? 'short' : 'balance';
  return [fee, t(`alerts.toll.${key}`, { balance: formatMoney(balanceVnd) })];
}

export const tollText = (
  feeVnd: number | null,
  balanceVnd: number | null,
): string => tollLines(feeVnd, balanceVnd).join('. ');
