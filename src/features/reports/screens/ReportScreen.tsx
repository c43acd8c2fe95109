import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../shared/components/Page';
import { StateView } from '../../../shared/components/StateView';
import type { ScreenProps } from '../../../shared/navigation';
import { services } from '../../../shared/services';
import { useUser } from '../../../store/account/state';
import { useDrive } from '../../../store/drive/state';
import { usePermissions } from '../../../store/permissions';
import { queueReport, type Draft } from '../../../store/reports/outbox';
import { SignInPrompt } from '../../account/components/SignInPrompt';
import { QuickReport } from '../components/QuickReport';
import { ReportForm } from '../components/ReportForm';
import { useReportSpot } from '../hooks/useReportSpot';

/** One glance. */
const THANKS_MS = 1500;

function AwaitingPosition() {
  const { t } = useTranslation();
  const allowed = usePermissions(({ location }) => location === 'granted');
  return allowed ? (
    <StateView
      kind="loading"
      title={t('reports.position.waiting')}
      message={t('reports.position.waitingHint')}
    />
  ) : (
    <StateView
      kind="error"
      icon="crosshairs-off"
      title={t('reports.position.denied')}
      message={t('reports.position.deniedHint')}
      action={{
        label: t('reports.position.openSettings'),
        onPress: () => services().permissions.openSettings('location'),
      }}
    />
  );
}

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const user = useUser();
  const spot = useReportSpot();
  const [step, setStep] = useState<'quick' | 'form' | 'done'>('quick');

  // During a drive the road comes back by itself: a list would hide the next alert.
  useEffect(() => {
    if (step !== 'done') return;
    if (!useDrive.getState().driving) return navigation.replace('MyReports');
    const timer = setTimeout(navigation.goBack, THANKS_MS);
    return () => clearTimeout(timer);
  }, [step, navigation]);

  if (step === 'done') {
    return (
      <Page title={t('reports.title')}>
        <StateView
          kind="empty"
          icon="check-bold"
          title={t('reports.thanks.title')}
          message={t('reports.thanks.message')}
        />
      </Page>
    );
  }
  if (!user || !spot) {
    return (
      <Page title={t('reports.title')}>
        {user ? <AwaitingPosition /> : <SignInPrompt />}
      </Page>
    );
  }

  const send = async (draft: Draft) => {
    await queueReport(user.id, draft);
    setStep('done');
  };
  return step === 'quick' ? (
    <QuickReport spot={spot} onSend={send} onMore={() => setStep('form')} />
  ) : (
    <ReportForm spot={spot} onSend={send} />
  );
}
