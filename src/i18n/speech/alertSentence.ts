import { t } from '..';
import type { Hazard } from '../../core/hazards/hazard';
import { vehicleFrom, type Settings } from '../../core/settings/settings';
import type { Message } from '../../core/speech/message';
import { tollFeeVnd } from '../../core/tolls/fee';
import { VEHICLE_CATEGORIES, type Vehicle } from '../../core/vehicles/vehicles';
import { formatRoughDistance } from '../format';
import { hazardTitle, tollText } from '../hazardText';
import {
  lowerFirst,
  MIN_SPOKEN_DISTANCE_M,
  spoken,
  upperFirst,
} from './spoken';

/** Joins as `a, b và c`. */
const joinList = (items: readonly string[]): string =>
  [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(t('speech.and'));

/** An entry ban for some categories names the driver's own, since other traffic will drive on. */
function describeHazard(hazard: Hazard, vehicle: Vehicle): string {
  const { subtype, appliesTo } = hazard;
  const isSelective =
    appliesTo.length > 0 && appliesTo.length < VEHICLE_CATEGORIES.length;
  if (subtype !== 'no_entry' || !isSelective) {
    return lowerFirst(hazardTitle(hazard, vehicle));
  }
  const { category } = vehicle;
  const key =
    category === 'tricycle' || category === 'rudimentary'
      ? category
      : vehicle.class;
  return t('speech.noEntryFor', { vehicles: t(`speech.vehicles.${key}`) });
}

function describeHazards({ type, hazards }: Message, vehicle: Vehicle): string {
  const titles = hazards.map(hazard => describeHazard(hazard, vehicle));
  return joinList(
    [...new Set(titles)].map(title => {
      const count = titles.filter(other => other === title).length;
      return type === 'camera' && count > 1 ? `${count} ${title}` : title;
    }),
  );
}

function describeDistance({ distanceM, brief }: Message): string {
  if (distanceM <= MIN_SPOKEN_DISTANCE_M) return t('speech.justAhead');
  const distance = formatRoughDistance(distanceM);
  return t(brief ? 'speech.remaining' : 'speech.ahead', { distance });
}

function composeSentence(message: Message, settings: Settings): string {
  const { type, hazards, limitKmh: kmh } = message;
  const vehicle = vehicleFrom(settings);
  const what = describeHazards(message, vehicle);
  const withLimit = (news: string) =>
    kmh === null
      ? `${news}.`
      : `${news}, ${lowerFirst(t('alerts.limit', { kmh }))}.`;

  switch (type) {
    case 'camera':
    case 'sign':
      return t(`speech.${message.brief ? 'brief' : type}`, {
        what,
        where: lowerFirst(describeDistance(message)),
      });
    case 'camera_near':
      return t('speech.near', { what });
    case 'toll': {
      const distance = formatRoughDistance(message.distanceM);
      const station = t('speech.toll', { what, distance });
      if (vehicle.tollGroup === null) return station;
      const feeVnd = hazards[0] ? tollFeeVnd(hazards[0], vehicle) : null;
      return `${station} ${tollText(feeVnd, settings.etcBalanceVnd)}.`;
    }
    case 'speeding':
      return kmh === null
        ? t('speech.speeding')
        : t('speech.speedingOver', { kmh });
    case 'slow_down':
      return t('speech.slowDown', { kmh });
    case 'limit':
    case 'limit_repeat':
      if (hazards[0]?.subtype === 'end')
        return withLimit(t('alerts.subtype.end'));
      return kmh === null
        ? t('speech.limitUnknown')
        : `${t('alerts.limit', { kmh })}.`;
    case 'zone_entry':
    case 'zone_exit':
      return withLimit(t(`alerts.kind.${type}`));
    case 'gps_lost':
      return t('speech.gpsLost');
  }
}

export const alertSentence = (message: Message, settings: Settings): string =>
  upperFirst(spoken(composeSentence(message, settings)));
