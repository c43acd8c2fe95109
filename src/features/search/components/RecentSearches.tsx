import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../core/api/common';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { StateView } from '../../../shared/components/StateView';
import {
  clearHistory,
  recordSearch,
  removeSearch,
  useHistory,
} from '../../../store/places';

export function RecentSearches({ onPick }: { onPick(place: Place): void }) {
  const { t } = useTranslation();
  const history = useHistory();
  const [clearing, setClearing] = useState(false);
  if (history.length === 0) {
    return (
      <StateView
        kind="empty"
        icon="magnify"
        title={t('search.start')}
        message={t('search.startHint')}
      />
    );
  }
  return (
    <>
      <Section title={t('search.recent')}>
        {history.map(({ id, query, place }) => (
          <Row
            key={id}
            icon="history"
            title={place.name}
            subtitle={place.address}
            onPress={() => {
              recordSearch(query, place);
              onPick(place);
            }}
            trailing={
              <RoundButton
                kind="plain"
                icon="close"
                label={t('search.remove', { name: place.name })}
                onPress={() => removeSearch(id)}
              />
            }
          />
        ))}
      </Section>
      <Button
        kind="plain"
        label={t('search.clearHistory')}
        onPress={() => setClearing(true)}
      />
      <ConfirmDialog
        danger
        visible={clearing}
        title={t('search.clearHistoryTitle')}
        message={t('search.clearHistoryMessage')}
        confirmLabel={t('common.delete')}
        onCancel={() => setClearing(false)}
        onConfirm={() => {
          setClearing(false);
          clearHistory();
        }}
      />
    </>
  );
}
