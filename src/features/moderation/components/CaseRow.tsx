import { useTranslation } from 'react-i18next';
import type { Case } from '../../../core/api/reports';
import { formatDateTime } from '../../../i18n/format';
import { Row } from '../../../shared/components/Row';
import { SubjectSign } from '../../reports/components/SubjectSign';
import { directionText, subjectTitle } from '../../reports/wording';

export function CaseRow({ item, onPress }: { item: Case; onPress?(): void }) {
  const { t } = useTranslation();
  const { sighting, reportCount: reports, createdAt } = item;
  const title = subjectTitle(sighting);
  return (
    <Row
      leading={<SubjectSign subject={sighting} size={44} />}
      title={
        reports > 1 ? t('reports.queue.merged', { title, reports }) : title
      }
      subtitle={`${directionText(sighting.bearingDeg)}\n${formatDateTime(createdAt)}`}
      onPress={onPress}
    />
  );
}
