import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../../shared/components/Drawing';
import { Text } from '../../../shared/components/Text';
import {
  colors,
  radius,
  shadows,
  space,
} from '../../../shared/constants/theme';
import {
  estimatedLimitSign,
  limitSign,
  UNKNOWN_LIMIT_SIGN,
} from '../../../shared/drawings/signs';
import { useDrive } from '../../../store/drive/state';

/** The limit in force. An estimate never passes for a posted sign. */
export function LimitBadge({ size }: { size: number }) {
  const { t } = useTranslation();
  const kmh = useDrive(({ state }) => state.limit?.kmh);
  const estimated = useDrive(({ state }) => state.limit?.source === 'estimate');
  const [sign, label] =
    kmh === undefined
      ? [UNKNOWN_LIMIT_SIGN, t('map.gauge.noLimit')]
      : estimated
        ? [estimatedLimitSign(kmh), t('map.gauge.estimatedLimit', { kmh })]
        : [limitSign(kmh), t('map.gauge.limit', { kmh })];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="limit"
      style={[styles.badge, { width: size }]}
    >
      <View style={styles.sign}>
        <Drawing svg={sign} width={size} />
      </View>
      {estimated && (
        <Text variant="strong" allowFontScaling={false} style={styles.tag}>
          {t('map.gauge.estimate')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  sign: { borderRadius: radius.pill, boxShadow: shadows.panel },
  tag: {
    // Wider than the sign, and clear of the round disc beside it.
    width: 76,
    marginLeft: -space.sm,
    textAlign: 'center',
    borderRadius: radius.tag,
    backgroundColor: colors.panel,
  },
});
