import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  empty: { name: 'map-marker-question-outline', color: 'accent' },
  error: { name: 'alert-circle-outline', color: 'caution' },
} as const;

interface Props {
  kind: 'loading' | keyof typeof LOOKS;
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: Action;
}

/** Stands in for content that is loading, absent or failed. */
export function StateView({ kind, title, message, icon, action }: Props) {
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.view}
    >
      {kind === 'loading' ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      ) : (
        <View style={styles.disc}>
          <Icon
            name={icon ?? LOOKS[kind].name}
            size={32}
            color={LOOKS[kind].color}
          />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  disc: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  texts: { alignSelf: 'stretch', gap: space.xs },
  action: { paddingHorizontal: space.lg },
});
