import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left by button, gesture or back key. */
export function DiscardGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      danger
      visible={leaving !== null}
      title={t('reports.discard.title')}
      message={t('reports.discard.message')}
      confirmLabel={t('reports.discard.leave')}
      cancelLabel={t('reports.discard.stay')}
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
