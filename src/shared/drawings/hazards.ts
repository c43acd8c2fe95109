import type { Hazard } from '../../core/hazards/hazard';
import { postedLimit } from '../../core/limits/posted';
import type { Vehicle } from '../../core/vehicles/vehicles';
import { formatDecimal } from '../../i18n/format';
import { BADGES } from './badges';
import { hazardIconOf, type HazardIcon } from './markers';
import { limitEndSign, limitSign, SIGNS, SIZE_SIGNS } from './signs';

export const HAZARD_DRAWINGS: Record<HazardIcon, string> = {
  ...SIGNS,
  ...BADGES,
  limit: limitSign(null),
  limit_end: limitEndSign(null),
  max_height: SIZE_SIGNS.max_height('m'),
  max_width: SIZE_SIGNS.max_width('m'),
  max_weight: SIZE_SIGNS.max_weight('t'),
};

const SIZES = {
  max_height: ['restrictHeightM', 'm'],
  max_width: ['restrictWidthM', 'm'],
  max_weight: ['restrictWeightT', 't'],
} as const;

/** The hazard's sign, with the figure that holds for this vehicle. */
export function drawHazard(hazard: Hazard, vehicle: Vehicle): string {
  const icon = hazardIconOf(hazard, vehicle);
  switch (icon) {
    case 'limit':
      return limitSign(postedLimit(hazard, vehicle));
    case 'limit_end':
      return limitEndSign(hazard.valueKmh);
    case 'max_height':
    case 'max_width':
    case 'max_weight': {
      const [field, unit] = SIZES[icon];
      const figure = hazard[field];
      return SIZE_SIGNS[icon](
        figure === null ? unit : `${formatDecimal(figure)} ${unit}`,
      );
    }
    default:
      return HAZARD_DRAWINGS[icon];
  }
}
