import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../shared/components/Page';
import { Pending } from '../../../shared/components/Pending';
import { useRequest } from '../../../shared/hooks/useRequest';
import type { ScreenProps } from '../../../shared/navigation';
import { callAsUser } from '../../../store/account/state';
import { Review } from '../components/Review';

export function ModerationReviewScreen({
  navigation,
  route,
}: ScreenProps<'ModerationReview'>) {
  const { t } = useTranslation();
  const id = route.params.caseId;
  const { data, error, retry } = useRequest(
    useCallback(() => callAsUser('moderationCase', { id }), [id]),
  );

  // The form has to be gone first, or leaving would ask about unsaved edits.
  const [decided, setDecided] = useState(false);
  useEffect(() => {
    if (decided) navigation.goBack();
  }, [decided, navigation]);

  if (data && !decided)
    return <Review item={data} onDecided={() => setDecided(true)} />;
  return (
    <Page title={t('reports.review.title')}>
      <Pending
        loading={t('reports.list.loading')}
        failed={t('reports.list.failed')}
        error={error}
        onRetry={retry}
      />
    </Page>
  );
}
