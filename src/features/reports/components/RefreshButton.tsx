import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../shared/components/RoundButton';
import type { PagedListHandle } from '../../../store/reports/pagedList';

export function RefreshButton({ list }: { list: PagedListHandle }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      kind="plain"
      icon="refresh"
      label={t('reports.list.refresh')}
      disabled={list.use().loading}
      onPress={list.refresh}
    />
  );
}
