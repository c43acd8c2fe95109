import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../core/api/common';
import type { PlaceLabel } from '../../../core/sync/profile';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Row } from '../../../shared/components/Row';
import { removePlace, useSavedPlace } from '../../../store/places';
import { PLACE_ICONS } from './placeIcons';

interface Props {
  label: PlaceLabel;
  onPick(place: Place): void;
}

export function SavedPlaceRow({ label, onPick }: Props) {
  const { t } = useTranslation();
  const place = useSavedPlace(label);
  const [removing, setRemoving] = useState(false);
  const name = t(`search.${label}`);
  if (!place) {
    return (
      <Row
        icon={PLACE_ICONS[label]}
        title={name}
        subtitle={t('search.notSaved')}
      />
    );
  }
  return (
    <>
      <Row
        icon={PLACE_ICONS[label]}
        title={name}
        subtitle={place.name}
        onPress={() => onPick(place)}
        trailing={
          <RoundButton
            kind="plain"
            icon="close"
            label={t('search.remove', { name })}
            onPress={() => setRemoving(true)}
          />
        }
      />
      <ConfirmDialog
        danger
        visible={removing}
        title={t('search.removeTitle', { name })}
        message={t('search.removeMessage')}
        confirmLabel={t('common.delete')}
        onCancel={() => setRemoving(false)}
        onConfirm={() => {
          setRemoving(false);
          removePlace(label);
        }}
      />
    </>
  );
}
