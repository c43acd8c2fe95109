import { useTranslation } from 'react-i18next';
import type { Place } from '../../../core/api/common';
import { distanceM } from '../../../core/geo/point';
import type { Resolution } from '../../../core/locations/resolve';
import { formatDistance } from '../../../i18n/format';
import { Banner } from '../../../shared/components/Banner';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { StateView } from '../../../shared/components/StateView';
import { useDrive } from '../../../store/drive/state';
import { PLACE_ICONS } from './placeIcons';

interface Props {
  found: Resolution;
  onPick(place: Place): void;
}

export function SearchResults({ found, onPick }: Props) {
  const { t } = useTranslation();
  if (found.type === 'unreadable') {
    return (
      <StateView
        kind="error"
        title={t('directions.unreadable')}
        message={t('search.unreadableHint')}
      />
    );
  }
  if (found.type === 'results' && found.places.length === 0) {
    return (
      <StateView
        kind="empty"
        title={t('search.nothing', { query: found.query })}
        message={t('search.nothingHint')}
      />
    );
  }

  const places =
    found.type === 'results'
      ? found.places
      : [{ ...found.place, kind: 'place' as const }];
  const { position } = useDrive.getState().state;
  return (
    <>
      {found.type === 'swapped' && (
        <Banner tone="caution" text={t('search.swapped')} />
      )}
      <Section>
        {places.map(({ kind, ...place }, index) => (
          <Row
            key={index}
            icon={PLACE_ICONS[kind]}
            title={place.name}
            subtitle={place.address}
            value={position ? formatDistance(distanceM(position, place)) : ''}
            onPress={() => onPick(place)}
          />
        ))}
      </Section>
    </>
  );
}
