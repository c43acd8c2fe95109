import { useTranslation } from 'react-i18next';
import { StateView } from '../../../shared/components/StateView';
import { requestPermission, usePermissions } from '../../../store/permissions';

/** Why there is no starting point yet. */
export function Locating() {
  const { t } = useTranslation();
  const allowed = usePermissions(({ location }) => location === 'granted');
  if (allowed)
    return <StateView kind="loading" title={t('trip.compare.locating')} />;
  return (
    <StateView
      kind="error"
      icon="crosshairs-off"
      title={t('trip.compare.needsLocation')}
      action={{
        label: t('trip.compare.allowLocation'),
        onPress: () => requestPermission('location'),
      }}
    />
  );
}
