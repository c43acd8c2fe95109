import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { useDrive } from '../../../store/drive/state';
import { useScreenShape } from '../hooks/useScreenShape';
import { LimitBadge } from './LimitBadge';
import { SpeedDisc } from './SpeedDisc';

export const GAUGE_HEIGHTS = { compact: 80, roomy: 96 };
const LIMIT_SHARE = 0.72;

/** Speed beside limit. Speeding is said in words too, for a muted phone and for colour-blind eyes. */
export function Gauge({ height }: { height: number }) {
  const { t } = useTranslation();
  const { landscape } = useScreenShape();
  const speeding = useDrive(({ state }) => state.speeding);
  return (
    <View style={[styles.gauge, landscape && styles.beside]}>
      {speeding && (
        <Panel role="alert" aria-live="assertive" style={styles.warning}>
          <Text variant="strong">{t('map.gauge.speeding')}</Text>
        </Panel>
      )}
      <View style={styles.dials}>
        <SpeedDisc size={height} />
        <LimitBadge size={Math.round(height * LIMIT_SHARE)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { pointerEvents: 'none', alignItems: 'flex-start', gap: space.xs },
  beside: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    alignSelf: 'flex-start',
  },
  warning: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderColor: colors.dangerText,
    backgroundColor: colors.dangerFill,
  },
  dials: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
