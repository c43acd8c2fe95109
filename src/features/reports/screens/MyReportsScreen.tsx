import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../../core/api/reports';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { Banner } from '../../../shared/components/Banner';
import { Page } from '../../../shared/components/Page';
import { StateView } from '../../../shared/components/StateView';
import { Text } from '../../../shared/components/Text';
import { useUser } from '../../../store/account/state';
import { deleteReport, myReports } from '../../../store/reports/myReports';
import {
  discardUnsent,
  resend,
  useOutbox,
  type Unsent,
} from '../../../store/reports/outbox';
import { SignInPrompt } from '../../account/components/SignInPrompt';
import { PagedListView } from '../components/PagedListView';
import { RefreshButton } from '../components/RefreshButton';
import { ReportCard } from '../components/ReportCard';
import { SentPhoto } from '../components/SentPhoto';

interface RowProps<Row> {
  report: Row;
  onDelete(): void;
}

function UnsentRow({ report, onDelete }: RowProps<Unsent>) {
  const { t } = useTranslation();
  const { refusal, clientId } = report;
  return (
    <ReportCard
      report={report}
      status={refusal ? 'refused' : 'unsent'}
      onDelete={onDelete}
    >
      {refusal ? (
        <Banner
          tone="caution"
          text={t(`errors.${refusal}`)}
          action={{
            label: t('reports.mine.resend'),
            onPress: () => resend(clientId),
          }}
        />
      ) : (
        <Text variant="caption">{t('reports.mine.kept')}</Text>
      )}
    </ReportCard>
  );
}

function SentRow({ report, onDelete }: RowProps<Report>) {
  const { t } = useTranslation();
  const { id, status, rejectReason: reason, hasPhoto } = report;
  return (
    <ReportCard
      report={report}
      status={status}
      onDelete={status === 'pending' ? onDelete : undefined}
    >
      {reason !== null && (
        <Text color="dangerText">{t('reports.mine.reason', { reason })}</Text>
      )}
      {hasPhoto && <SentPhoto reportId={id} />}
    </ReportCard>
  );
}

function OwnReports({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const sent = myReports.use().items;
  const unsent = useOutbox()
    .reports.filter(
      ({ ownerId, clientId }) =>
        ownerId === userId &&
        !sent.some(report => report.clientId === clientId),
    )
    .reverse();
  const [deleting, setDeleting] = useState<string | null>(null);

  // It is looked up on confirming, as it may have been sent while the dialog was open.
  async function remove(clientId: string) {
    const stored = sent.find(report => report.clientId === clientId);
    if (stored) await deleteReport(stored.id);
    discardUnsent(clientId);
  }

  return (
    <>
      <PagedListView
        list={myReports}
        rows={[...unsent, ...sent]}
        keyOf={row => row.clientId}
        renderRow={row => {
          const onDelete = () => setDeleting(row.clientId);
          return 'id' in row ? (
            <SentRow report={row} onDelete={onDelete} />
          ) : (
            <UnsentRow report={row} onDelete={onDelete} />
          );
        }}
        empty={
          <StateView
            kind="empty"
            icon="flag-outline"
            title={t('reports.mine.empty')}
            message={t('reports.mine.emptyHint')}
          />
        }
      />
      {deleting !== null && (
        <ActionDialog
          danger
          title={t('reports.mine.deleteTitle')}
          message={t('reports.mine.deleteMessage')}
          confirmLabel={t('common.delete')}
          action={() => remove(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

export function MyReportsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page
      scroll={!user}
      title={t('reports.mine.title')}
      action={user && <RefreshButton list={myReports} />}
    >
      {user ? <OwnReports userId={user.id} /> : <SignInPrompt />}
    </Page>
  );
}
