import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  /** For screen readers; the row that holds the switch shows it. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A switch with a full-size touch target, which the system's own lacks. */
export function Toggle({ label, value, onChange, disabled }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check-bold" size={14} color="accent" />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 52,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
});
