import type { Hazard } from '../../core/hazards/hazard';
import { postedLimit } from '../../core/limits/posted';
import { tollFeeVnd } from '../../core/tolls/fee';
import {
  categoriesWhere,
  VEHICLE_CLASSES,
  type Vehicle,
  type VehicleCategory,
} from '../../core/vehicles/vehicles';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { tollText } from '../../i18n/hazardText';

const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const hoursText = (hours: string): string =>
  DAYS.reduce(
    (text, day) => text.replaceAll(day, t(`map.days.${day}`)),
    hours.replace(/(\d) (?=\d)|,/g, '$1, '),
  ).replaceAll('-', '–');

export const compassText = (bearingDeg: number): string =>
  t(`map.compass.${COMPASS[Math.round(bearingDeg / 45)] ?? 'n'}`);

/** Names a whole class where it can, so that eight categories read as three. */
const vehiclesText = (bound: readonly VehicleCategory[]): string =>
  VEHICLE_CLASSES.flatMap(kind => {
    const members = categoriesWhere(vehicle => vehicle.class === kind);
    const named = members.filter(category => bound.includes(category));
    return named.length === members.length
      ? [t(`vehicles.classes.${kind}`)]
      : named.map(category => t(`vehicles.${category}.name`));
  })
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');

/** What is known of a hazard, as labelled lines. */
export function hazardFacts(
  hazard: Hazard,
  vehicle: Vehicle,
  balanceVnd: number | null,
): { label: string; value: string }[] {
  const { kind, appliesTo, hours, bearingDeg, source, updatedAt } = hazard;
  const kmh = kind === 'camera' ? postedLimit(hazard, vehicle) : null;
  const facts = [
    [
      'fee',
      kind === 'toll' && tollText(tollFeeVnd(hazard, vehicle), balanceVnd),
    ],
    ['limit', kmh !== null && `${kmh} ${t('map.gauge.unit')}`],
    ['vehicles', appliesTo.length > 0 && vehiclesText(appliesTo)],
    ['hours', hours !== null && hoursText(hours)],
    [
      'direction',
      bearingDeg === null
        ? t('map.hazard.everyDirection')
        : compassText(bearingDeg),
    ],
    ['source', t(`map.hazard.${source}`)],
    ['updated', updatedAt > 0 && formatDateTime(updatedAt)],
  ] as const;
  return facts.flatMap(([name, value]) =>
    value ? [{ label: t(`map.hazard.${name}`), value }] : [],
  );
}
