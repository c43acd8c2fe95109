import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, space } from '../../../shared/constants/theme';

interface Props {
  /** For screen readers. */
  label: string;
  range: { min: number; max: number };
  step: number;
  value: number;
  format(value: number): string;
  /** Called once, when the thumb is let go. */
  onChange(value: number): void;
  /** Greys it, for a setting that has no effect just now. */
  idle?: boolean;
}

/** The phone's slider works in single precision, and gives 0.800000012 for 0.8. */
const tidy = (value: number) => Number(value.toFixed(2));

export function SliderRow({
  label,
  range,
  step,
  value,
  format,
  onChange,
  idle,
}: Props) {
  const [held, setHeld] = useState<number | null>(null);
  const tint = idle ? colors.secondary : colors.accent;
  return (
    <View style={styles.row}>
      <Slider
        // The native slider view reads only the accessibility* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: format(value) }}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round((range.max - range.min) / step)}
        aria-valuenow={Math.round((value - range.min) / step)}
        aria-valuetext={format(value)}
        tapToSeek
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onSlidingStart={setHeld}
        // A screen reader changes the value with no slide around it.
        onValueChange={next => (held === null ? onChange : setHeld)(tidy(next))}
        onSlidingComplete={next => {
          setHeld(null);
          onChange(tidy(next));
        }}
        minimumTrackTintColor={tint}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={tint}
        style={styles.slider}
      />
      <Text
        variant="strong"
        color={idle ? 'secondary' : 'text'}
        style={styles.value}
      >
        {format(held ?? value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  slider: { flex: 1, height: sizes.touch },
  value: { minWidth: sizes.primaryTouch, textAlign: 'right' },
});
