import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts, type Color } from '../constants/theme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { fontSize: size, lineHeight: size, color: colors[color] },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, userSelect: 'none' },
});
