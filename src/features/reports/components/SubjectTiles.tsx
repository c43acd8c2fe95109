import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReportType } from '../../../core/reports/types';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { subjectTitle } from '../wording';
import { SubjectSign } from './SubjectSign';

/** The largest font scale at which "Camera" fits a tile on a 320-point screen. */
const MAX_LABEL_SCALE = 1.4;

interface Props<Choice> {
  subjects: readonly Choice[];
  /** Grows the tiles to fill the screen, for a driver who cannot aim. */
  fill?: boolean;
  onPick(subject: Choice): void;
}

export function SubjectTiles<Choice extends ReportType>({
  subjects,
  fill,
  onPick,
}: Props<Choice>) {
  const { height } = useWindowDimensions();
  const signSize = fill ? Math.min(80, Math.round(height / 12)) : 52;
  return (
    <View style={[styles.grid, fill && styles.filling]}>
      {subjects.map(subject => {
        const title = subjectTitle(subject);
        return (
          <View key={title} style={styles.cell}>
            <Tappable
              aria-label={title}
              onPress={() => onPick(subject)}
              style={[styles.tile, fill && styles.centred]}
            >
              <SubjectSign subject={subject} size={signSize} />
              <Text
                variant="label"
                centered
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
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
  filling: { flexGrow: 1, alignContent: 'stretch' },
  centred: { justifyContent: 'center' },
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
