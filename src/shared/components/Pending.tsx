import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../core/api/errors';
import { StateView } from './StateView';

interface Props {
  /** The titles of the two states. */
  loading: string;
  failed: string;
  error: ErrorCode | null;
  onRetry(): void;
}

/** A request with no data yet: a spinner, or why it failed and a way to try again. */
export function Pending({ loading, failed, error, onRetry }: Props) {
  const { t } = useTranslation();
  if (!error) return <StateView kind="loading" title={loading} />;
  return (
    <StateView
      kind="error"
      icon={error === 'offline' ? 'wifi-off' : undefined}
      title={failed}
      message={t(`errors.${error}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
