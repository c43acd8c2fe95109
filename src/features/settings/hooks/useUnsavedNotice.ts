import { useTranslation } from 'react-i18next';
import type { BannerProps } from '../../../shared/components/Banner';
import { retryUnsaved, useUnsaved } from '../../../store/stored';

export function useUnsavedNotice(): BannerProps | null {
  const { t } = useTranslation();
  const failed = useUnsaved(({ names }) => names.length > 0);
  if (!failed) return null;
  return {
    tone: 'danger',
    icon: 'content-save-alert-outline',
    text: t('settings.unsaved'),
    action: { label: t('common.retry'), onPress: retryUnsaved },
  };
}
