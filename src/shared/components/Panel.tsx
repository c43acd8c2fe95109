import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../constants/theme';

/** The dark, cyan-edged surface that floats over a map. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: sizes.edge,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel,
  },
});
