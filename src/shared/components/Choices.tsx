import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  hint?: string;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few, as a labelled row of chips that wraps. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  hint,
  onChange,
}: Props<Value>) {
  return (
    <View style={styles.group}>
      <Text variant="strong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.xs,
  },
});
