import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Small print under the card. */
  note?: string;
  /** For fields and free content. Without it, the children are rows with a line between each. */
  padded?: boolean;
  children: ReactNode;
}

export function Section({ title, note, padded, children }: Props) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="label"
          color="accent"
          style={styles.aside}
        >
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {padded ? (
          <View style={styles.padded}>{children}</View>
        ) : (
          <View style={styles.rows}>
            {Children.map(
              children,
              row => row && <View style={styles.row}>{row}</View>,
            )}
          </View>
        )}
      </View>
      {note !== undefined && (
        <Text variant="caption" color="secondary" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  padded: { gap: space.md, padding: space.md },
  // Every row has a line above it; the card clips the first.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.divider },
});
