import { use, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typography } from '../constants/theme';
import { MaxTextScale, Text } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  /** Shown after the text, such as `m`. */
  unit?: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string | null;
}

export function Field({ label, unit, hint, error, onBlur, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      <View
        style={[styles.box, focused && styles.focused, !!error && styles.wrong]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={use(MaxTextScale)}
          keyboardAppearance="dark"
          // iOS does not move a self-scrolling multiline input above the keyboard.
          scrollEnabled={!input.multiline}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {unit !== undefined && <Text color="secondary">{unit}</Text>}
      </View>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="dangerText"
        >
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.gutter,
    borderRadius: radius.tag,
    borderWidth: sizes.edge,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.edge },
  wrong: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingLeft: space.gutter,
    paddingRight: 0,
    paddingVertical: space.sm,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 2 * sizes.touch, textAlignVertical: 'top' },
});
