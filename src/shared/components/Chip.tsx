import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  selected: boolean;
  icon?: IconName;
  /** `checkbox` where several may be chosen at once. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = 'radio',
}: Props) {
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
