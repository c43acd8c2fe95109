import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography, type Color } from '../constants/theme';

/** How far the system's text size may enlarge text. Views that cannot scroll lower it. */
export const MaxTextScale = createContext(2);

/** Titles grow less than small text does, so that a word still fits on a line. */
const LARGEST_SIZE = 40;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        use(MaxTextScale),
        LARGEST_SIZE / typography[variant].fontSize,
      )}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
