import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

/** Stands in for a screen that crashed. */
export function Recovery({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <StateView
      kind="error"
      title={t('map.crash.title')}
      message={t('map.crash.message')}
      action={{ label: t('map.crash.action'), onPress: resetErrorBoundary }}
    />
  );
}
