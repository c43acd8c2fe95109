import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  info: { color: 'accent', name: 'information-outline' },
  good: { color: 'good', name: 'check-circle-outline' },
  caution: { color: 'caution', name: 'alert-outline' },
  danger: { color: 'dangerText', name: 'alert-circle-outline' },
} as const;

export interface BannerProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
  onDismiss?(): void;
}

/** A notice in the flow of a page, or over a map. */
export function Banner({
  text,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const { color, name } = TONES[tone];
  return (
    <Panel
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { borderColor: colors[color] }]}
    >
      <View style={styles.line}>
        <Icon name={icon ?? name} size={22} color={color} />
      </View>
      <View style={styles.body}>
        <Text variant="strong" style={[styles.line, styles.text]}>
          {text}
        </Text>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="strong" color="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <RoundButton
            kind="plain"
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 0,
    paddingHorizontal: space.gutter,
  },
  line: { paddingVertical: space.sm },
  // The action sits beside a short text, and wraps under a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { flexShrink: 1 },
  action: { flexShrink: 1, justifyContent: 'center', marginTop: -space.sm },
  dismiss: { marginVertical: -5, marginRight: -space.gutter },
});
