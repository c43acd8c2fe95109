import { StyleSheet, View } from 'react-native';
import { balanceFallsShort } from '../../../core/tolls/fee';
import { formatDistance } from '../../../i18n/format';
import { tollLines, tollTitle } from '../../../i18n/hazardText';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useDrive } from '../../../store/drive/state';
import { useSettings } from '../../../store/settings';
import { useTrip } from '../../../store/trip';

/** The next station on the route, until it is near enough to have an alert of its own. */
export function NextToll() {
  const toll = useTrip(trip => trip.progress?.nextToll);
  const distance = useTrip(({ progress }) =>
    formatDistance((toll?.alongM ?? 0) - (progress?.alongM ?? 0)),
  );
  const alerted = useDrive(({ state }) =>
    state.ahead.some(item => item.alerted && item.hazard.id === toll?.id),
  );
  const balanceVnd = useSettings(settings => settings.etcBalanceVnd);
  if (!toll || alerted) return null;

  const [fee, balance] = tollLines(toll.feeVnd, balanceVnd);
  const short = balanceFallsShort(balanceVnd, toll.feeVnd);
  return (
    <Panel
      accessible
      role="group"
      aria-label={[tollTitle(toll.name), distance, fee, balance].join('. ')}
      style={styles.toll}
    >
      <Icon name="boom-gate" color="accent" />
      <View style={styles.cost}>
        <Text variant="strong">{`${distance} · ${fee}`}</Text>
        {balance && (
          <Text color={short ? 'caution' : 'secondary'}>{balance}</Text>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  toll: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  cost: { flexShrink: 1 },
});
