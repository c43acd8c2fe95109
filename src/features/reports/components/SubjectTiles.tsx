import { StyleSheet, View } from 'react-native';
import type { ReportType } from '../../../core/reports/types';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { subjectTitle } from '../wording';
import { SubjectSign } from './SubjectSign';

interface Props<Choice> {
  subjects: readonly Choice[];
  onPick(subject: Choice): void;
}

export function SubjectTiles<Choice extends ReportType>({
  subjects,
  onPick,
}: Props<Choice>) {
  return (
    <View style={styles.grid}>
      {subjects.map(subject => {
        const title = subjectTitle(subject);
        return (
          <View key={title} style={styles.cell}>
            <Tappable
              aria-label={title}
              onPress={() => onPick(subject)}
              style={styles.tile}
            >
              <SubjectSign subject={subject} size={52} />
              <Text variant="label" centered>
                {title}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
