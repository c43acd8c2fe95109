import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../core/api/reports';
import { formatDateTime } from '../../../i18n/format';
import { Icon } from '../../../shared/components/Icon';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { directionText, subjectTitle } from '../wording';
import { SubjectSign } from './SubjectSign';

const STATUSES = {
  unsent: { icon: 'cloud-upload-outline', color: 'accent' },
  refused: { icon: 'cloud-alert-outline', color: 'dangerText' },
  pending: { icon: 'clock-outline', color: 'caution' },
  published: { icon: 'check-circle-outline', color: 'good' },
  rejected: { icon: 'close-circle-outline', color: 'dangerText' },
} as const;

interface Props {
  report: Pick<Report, 'sighting' | 'note' | 'createdAt'>;
  status: keyof typeof STATUSES;
  onDelete?(): void;
  children?: ReactNode;
}

export function ReportCard({ report, status, onDelete, children }: Props) {
  const { t } = useTranslation();
  const { sighting, note, createdAt } = report;
  const { icon, color } = STATUSES[status];
  const title = subjectTitle(sighting);
  return (
    <Section padded>
      <View style={styles.top}>
        <SubjectSign subject={sighting} size={44} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <View style={styles.status}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="label" color={color}>
              {t(`reports.status.${status}`)}
            </Text>
          </View>
        </View>
        {onDelete && (
          <View style={styles.delete}>
            <RoundButton
              kind="plain"
              icon="trash-can-outline"
              label={t('reports.mine.delete', { title })}
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      <View>
        {note !== '' && <Text>{note}</Text>}
        <Text variant="caption" color="secondary">
          {formatDateTime(createdAt)} · {directionText(sighting.bearingDeg)}
        </Text>
      </View>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  delete: { marginHorizontal: -space.sm },
});
