import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radius, sizes, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** What a banner, an empty state or the like offers to do. */
export interface Action {
  label: string;
  onPress(): void;
}

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'text',
  plain: 'accent',
} as const;

interface Props extends Action {
  kind?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props) {
  const ink = INK[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.primaryTouch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    minHeight: sizes.touch,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  danger: { backgroundColor: colors.dangerFill },
  plain: { minHeight: sizes.touch },
  label: { flexShrink: 1 },
});
