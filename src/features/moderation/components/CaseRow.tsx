import { useTranslation } from 'react-i18next';
import type { Case } from '../../../core/api/reports';
import { formatDateTime } from '../../../i18n/format';
import { Row } from '../../../shared/components/Row';
import { SubjectSign } from '../../reports/components/SubjectSign';
import { directionText, subjectTitle } from '../../reports/wording';

export function CaseRow({ item, onPress }: { item: Case; onPress?(): void }) {
  const { t } = useTranslation();
  const { sighting, reportCount, createdAt } = item;
  return (
    <Row
      leading={<SubjectSign subject={sighting} size={44} />}
      title={subjectTitle(sighting)}
      subtitle={t('reports.queue.summary', {
        reports: reportCount,
        direction: directionText(sighting.bearingDeg),
        time: formatDateTime(createdAt),
      })}
      onPress={onPress}
    />
  );
}
