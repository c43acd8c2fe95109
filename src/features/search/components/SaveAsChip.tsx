import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../core/api/common';
import type { PlaceLabel } from '../../../core/sync/profile';
import { Chip } from '../../../shared/components/Chip';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { removePlace, savePlace, useSavedPlace } from '../../../store/places';
import { PLACE_ICONS } from './placeIcons';

export function SaveAsChip({
  label,
  place,
}: {
  label: PlaceLabel;
  place: Place;
}) {
  const { t } = useTranslation();
  const saved = useSavedPlace(label);
  const [replacing, setReplacing] = useState(false);
  const isSaved = saved?.lat === place.lat && saved.lon === place.lon;
  const name = t(`search.${label}`);

  function toggle() {
    if (isSaved) removePlace(label);
    else if (saved) setReplacing(true);
    else savePlace(label, place);
  }

  return (
    <>
      <Chip
        role="checkbox"
        icon={PLACE_ICONS[label]}
        label={name}
        selected={isSaved}
        onPress={toggle}
      />
      <ConfirmDialog
        visible={replacing}
        title={t('search.place.replaceTitle', { label: name })}
        message={t('search.place.replaceMessage', { name: saved?.name })}
        confirmLabel={t('search.place.replace')}
        onCancel={() => setReplacing(false)}
        onConfirm={() => {
          setReplacing(false);
          savePlace(label, place);
        }}
      />
    </>
  );
}
