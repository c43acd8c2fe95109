import { useTranslation } from 'react-i18next';
import type { Stop } from '../../../core/api/geo';
import { formatDistance } from '../../../i18n/format';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Row } from '../../../shared/components/Row';
import { PLACE_ICONS } from '../../search/components/placeIcons';

export function StopRow({ stop, onAdd }: { stop: Stop; onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={PLACE_ICONS[stop.kind]}
      title={stop.name}
      subtitle={t('trip.stops.where', {
        along: formatDistance(stop.alongM),
        off: formatDistance(stop.offRouteM),
      })}
      trailing={
        <RoundButton
          icon="plus"
          label={t('trip.stops.addNamed', { name: stop.name })}
          onPress={onAdd}
        />
      }
    />
  );
}
