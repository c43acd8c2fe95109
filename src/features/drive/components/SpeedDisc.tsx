import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { DriveState } from '../../../core/alerts/types';
import { Text } from '../../../shared/components/Text';
import { colors, radius, shadows } from '../../../shared/constants/theme';
import { useDrive } from '../../../store/drive/state';

/** The figure's size, as a share of the disc's. */
const FIGURE_SHARE = 0.39;

function reading({ gps, speedKmh, limit, speeding }: DriveState) {
  if (gps === 'waiting' || gps === 'lost')
    return { kmh: null, pace: 'unjudged' } as const;
  const kmh = Math.round(speedKmh);
  if (speeding) return { kmh, pace: 'speeding' } as const;
  if (!limit) return { kmh, pace: 'unjudged' } as const;
  return { kmh, pace: kmh > limit.kmh ? 'over' : 'within' } as const;
}

export function SpeedDisc({ size }: { size: number }) {
  const { t } = useTranslation();
  const { kmh, pace } = useDrive(useShallow(({ state }) => reading(state)));
  const label =
    kmh === null
      ? t('map.gauge.noSpeed')
      : t(pace === 'speeding' ? 'map.gauge.speedTooHigh' : 'map.gauge.speed', {
          kmh,
        });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="speed"
      style={[styles.disc, styles[pace], { width: size, height: size }]}
    >
      <Text
        variant="display"
        allowFontScaling={false}
        style={[styles.figure, { fontSize: size * FIGURE_SHARE }]}
      >
        {kmh ?? '–'}
      </Text>
      <Text
        variant="strong"
        color={pace === 'speeding' ? 'text' : 'secondary'}
        allowFontScaling={false}
      >
        {t('map.gauge.unit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 5,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel,
  },
  unjudged: { borderColor: colors.accent },
  within: { borderColor: colors.good },
  over: { borderColor: colors.caution },
  speeding: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  // Digits have no diacritics, so they can sit closer to the unit than a line would.
  figure: { marginTop: -4, marginBottom: -9 },
});
