import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { useDrive } from '../../../store/drive/state';
import { LimitBadge } from './LimitBadge';
import { SpeedDisc } from './SpeedDisc';

/** Speed beside limit. Speeding is said in words too, for a muted phone and for colour-blind eyes. */
export function Gauge() {
  const { t } = useTranslation();
  const speeding = useDrive(({ state }) => state.speeding);
  return (
    <View style={styles.gauge}>
      {speeding && (
        <Panel role="alert" aria-live="assertive" style={styles.warning}>
          <Icon name="speedometer" size={20} />
          <Text variant="strong">{t('map.gauge.speeding')}</Text>
        </Panel>
      )}
      <View style={styles.dials}>
        <SpeedDisc />
        <LimitBadge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { pointerEvents: 'none', alignItems: 'flex-start', gap: space.xs },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderColor: colors.dangerText,
    backgroundColor: colors.dangerFill,
  },
  dials: { flexDirection: 'row' },
});
