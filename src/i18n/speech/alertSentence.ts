import { t } from '..';
import { vehicleFrom, type Settings } from '../../core/settings/settings';
import type { Message } from '../../core/speech/message';
import { tollFeeVnd } from '../../core/tolls/fee';
import { formatRoughDistance } from '../format';
import { hazardTitle, tollText } from '../hazardText';
import { lowerFirst, spoken, upperFirst } from './spoken';

function written(message: Message, settings: Settings): string {
  const { type, hazards, limitKmh: kmh } = message;
  const vehicle = vehicleFrom(settings);
  const titles = hazards.map(one => lowerFirst(hazardTitle(one, vehicle)));
  const distance = formatRoughDistance(message.distanceM);
  const what = [...new Set(titles)]
    .map(title => {
      const count = titles.filter(other => other === title).length;
      return type === 'camera' && count > 1 ? `${count} ${title}` : title;
    })
    .join(t('speech.and'));
  const withLimit = (news: string) =>
    kmh === null
      ? `${news}.`
      : `${news}, ${lowerFirst(t('alerts.limit', { kmh }))}.`;

  switch (type) {
    case 'camera':
    case 'sign':
      return t(`speech.${message.brief ? 'brief' : type}`, { what, distance });
    case 'camera_near':
      return t('speech.near', { what });
    case 'toll': {
      const feeVnd = hazards[0] ? tollFeeVnd(hazards[0], vehicle) : null;
      const cost = tollText(feeVnd, settings.etcBalanceVnd);
      return t('speech.toll', { what, distance, cost });
    }
    case 'speeding':
      return kmh === null
        ? t('speech.speeding')
        : t('speech.speedingOver', { kmh });
    case 'slow_down':
      return t('speech.slowDown', { kmh });
    case 'limit':
    case 'limit_repeat':
      return kmh === null || hazards[0]?.subtype === 'end'
        ? withLimit(t('alerts.subtype.end'))
        : `${t('alerts.limit', { kmh })}.`;
    case 'zone_entry':
    case 'zone_exit':
      return withLimit(t(`alerts.kind.${type}`));
    case 'gps_lost':
      return t('speech.gpsLost');
  }
}

export const alertSentence = (message: Message, settings: Settings): string =>
  upperFirst(spoken(written(message, settings)));
