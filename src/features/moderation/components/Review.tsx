import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RequestOf, ResponseOf } from '../../../core/api/contract';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Page } from '../../../shared/components/Page';
import { space } from '../../../shared/constants/theme';
import { useAction } from '../../../shared/hooks/useAction';
import { decideReport } from '../../../store/reports/moderation';
import { readForm } from '../editForm';
import { useEditForm } from '../hooks/useEditForm';
import { CaseFile } from './CaseFile';
import { ReasonField } from './ReasonField';

type Decision = RequestOf<'decideReport'>['decision'];

interface Props {
  item: ResponseOf<'moderationCase'>;
  onDecided(): void;
}

export function Review({ item, onDecided }: Props) {
  const { t } = useTranslation();
  const { form, edited, change, pickTarget } = useEditForm(
    item.sighting,
    item.nearby,
  );
  const [decision, setDecision] = useState<Decision>('publish');
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState<Decision | null>(null);
  const { busy, error, run } = useAction();

  const { id } = item;
  const { edit, wrong } = readForm(form);
  const rejecting = decision === 'reject';
  const request = rejecting
    ? reason.trim() && { id, decision, reason }
    : edit && { id, decision, edit };
  const unfinished = tried === decision && !request;

  async function send() {
    setTried(decision);
    if (request && (await run(() => decideReport(request)))) onDecided();
  }

  const footer = (
    <>
      {unfinished && !rejecting && (
        <Banner
          tone="caution"
          text={
            form.action ? t('reports.form.check') : t('reports.review.noTarget')
          }
        />
      )}
      {error && <Banner tone="danger" text={t(`errors.${error}`)} />}
      <View style={styles.buttons}>
        {!rejecting && (
          <Button
            kind="secondary"
            label={t('reports.review.reject')}
            disabled={busy}
            style={styles.button}
            onPress={() => setDecision('reject')}
          />
        )}
        <Button
          kind={rejecting || form.action === 'remove' ? 'danger' : 'primary'}
          label={
            rejecting
              ? t('reports.reject.title')
              : t(`reports.review.publish.${form.action ?? 'add'}`)
          }
          busy={busy}
          style={styles.button}
          onPress={send}
        />
      </View>
    </>
  );

  return (
    <>
      {rejecting ? (
        <Page
          key="reject"
          title={t('reports.reject.title')}
          footer={footer}
          onBack={() => setDecision('publish')}
        >
          <ReasonField
            reason={reason}
            missing={unfinished}
            onChange={setReason}
          />
        </Page>
      ) : (
        <Page title={t('reports.review.title')} footer={footer}>
          <CaseFile
            item={item}
            form={form}
            wrong={unfinished ? wrong : []}
            onChange={change}
            onPickTarget={pickTarget}
          />
        </Page>
      )}
      <DiscardGuard
        when={(edited || reason !== '') && error !== 'already_decided'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
