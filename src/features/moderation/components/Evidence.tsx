import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../core/api/reports';
import { formatDateTime } from '../../../i18n/format';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { SentPhoto } from '../../reports/components/SentPhoto';
import { subjectTitle } from '../../reports/wording';

interface Props {
  report: Report;
  photoAtOnce: boolean;
}

/** What one driver sent. Their name never reaches a moderator. */
export function Evidence({ report, photoAtOnce }: Props) {
  const { t } = useTranslation();
  const { id, sighting, note, hasPhoto, createdAt } = report;
  return (
    <View style={styles.evidence}>
      <View>
        <Text variant="caption" color="secondary">
          {formatDateTime(createdAt)}
          {sighting.value !== null && ` · ${subjectTitle(sighting)}`}
        </Text>
        <Text color={note ? 'text' : 'secondary'}>
          {note || t('reports.review.noNote')}
        </Text>
      </View>
      {hasPhoto && <SentPhoto reportId={id} atOnce={photoAtOnce} />}
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: space.sm, padding: space.md },
});
