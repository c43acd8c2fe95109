import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes } from '../constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const INK = {
  panel: 'text',
  primary: 'onAccent',
  caution: 'onAccent',
  danger: 'text',
  plain: 'text',
} as const;

interface Props extends Action {
  icon: IconName;
  kind?: keyof typeof INK;
  disabled?: boolean;
}

/** An icon alone; `label` is what a screen reader says. */
export function RoundButton({
  icon,
  label,
  onPress,
  kind = 'panel',
  disabled,
}: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, kind !== 'plain' && [styles.raised, styles[kind]]]}
    >
      <Icon name={icon} color={INK[kind]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: { boxShadow: shadows.panel },
  panel: {
    backgroundColor: colors.panel,
    borderWidth: sizes.edge,
    borderColor: colors.edge,
  },
  primary: { backgroundColor: colors.accent },
  caution: { backgroundColor: colors.caution },
  danger: { backgroundColor: colors.dangerFill },
});
