import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { Row } from '../../../shared/components/Row';
import { Toggle } from '../../../shared/components/Toggle';
import {
  giveConsent,
  syncNow,
  useSync,
  useSyncError,
  withdrawConsent,
} from '../../../store/account/sync';

export function SyncRow({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { consentedAt, withdrawing } = useSync();
  const behind = useSyncError() !== null;
  const [asking, setAsking] = useState<'consent' | 'withdraw' | null>(null);

  // Another phone may have turned it on or off.
  useEffect(() => void syncNow(), []);

  function status() {
    if (withdrawing.includes(userId)) return t('account.sync.withdrawing');
    if (consentedAt === null) return t('account.sync.off');
    if (behind) return t('account.sync.behind');
    return t('account.sync.on', { time: formatDateTime(consentedAt) });
  }

  return (
    <>
      <Row
        icon="cloud-sync-outline"
        title={t('account.sync.title')}
        subtitle={status()}
        trailing={
          <Toggle
            label={t('account.sync.title')}
            value={consentedAt !== null}
            onChange={on => setAsking(on ? 'consent' : 'withdraw')}
          />
        }
      />
      {asking && (
        <ActionDialog
          danger={asking === 'withdraw'}
          title={t(`account.sync.${asking}.title`)}
          message={t(`account.sync.${asking}.message`)}
          confirmLabel={t(`account.sync.${asking}.confirm`)}
          action={() =>
            (asking === 'consent' ? giveConsent : withdrawConsent)(userId)
          }
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
