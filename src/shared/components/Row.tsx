import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** A short figure or state at the right. */
  value?: string;
  /** A control at the right. It is outside the row's own touch target. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  danger,
  onPress,
}: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'dangerText' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={danger ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="label" color="secondary" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={styles.main}>
          {content}
          {!trailing && !value && (
            <Icon name="chevron-right" size={20} color="secondary" />
          )}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  main: {
    flex: 1,
    minHeight: sizes.primaryTouch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, paddingVertical: space.xs },
  value: { maxWidth: '40%', textAlign: 'right' },
});
