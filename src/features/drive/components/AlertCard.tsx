import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { postedLimit } from '../../../core/limits/posted';
import { balanceFallsShort, tollFeeVnd } from '../../../core/tolls/fee';
import { formatDistance } from '../../../i18n/format';
import { hazardTitle, tollText } from '../../../i18n/hazardText';
import { Drawing } from '../../../shared/components/Drawing';
import { HazardSign } from '../../../shared/components/HazardSign';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { limitSign } from '../../../shared/drawings/signs';
import { useDrive } from '../../../store/drive/state';
import { useSettings, useVehicle } from '../../../store/settings';
import { useScreenShape } from '../hooks/useScreenShape';
import type { Upcoming } from '../upcoming';

export const AlertCard = memo(function AlertCardView({
  hazard,
  distanceM,
  urgency,
  sideRoad,
}: Upcoming) {
  const { t } = useTranslation();
  const { compact } = useScreenShape();
  const vehicle = useVehicle();
  const balanceVnd = useSettings(settings => settings.etcBalanceVnd);
  const enforcedKmh = useDrive(({ state: { limit, nextLimit } }) => {
    if (hazard.subtype !== 'violation') return undefined;
    const atCamera =
      nextLimit && nextLimit.distanceM <= distanceM ? nextLimit : limit;
    return postedLimit(hazard, vehicle) ?? atCamera?.kmh;
  });
  const feeVnd = tollFeeVnd(hazard, vehicle);
  const title = hazardTitle(hazard, vehicle);

  return (
    <Panel
      accessible
      testID="alert-card"
      style={[styles.card, styles[urgency]]}
    >
      <View style={styles.main}>
        <HazardSign
          hazard={hazard}
          vehicle={vehicle}
          size={compact ? 52 : 68}
        />
        <View style={styles.texts}>
          <Text variant={compact ? 'title' : 'display'}>
            {formatDistance(distanceM)}
          </Text>
          <Text
            variant={compact ? 'strong' : 'heading'}
            numberOfLines={compact && hazard.kind === 'toll' ? 1 : 2}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {enforcedKmh !== undefined && (
          <View role="img" aria-label={t('alerts.limit', { kmh: enforcedKmh })}>
            <Drawing svg={limitSign(enforcedKmh)} width={compact ? 44 : 56} />
          </View>
        )}
      </View>
      {sideRoad && (
        <Text variant="strong" style={styles.detail}>
          {t('map.sideRoad')}
        </Text>
      )}
      {hazard.kind === 'toll' && (
        <Text
          variant="strong"
          color={balanceFallsShort(balanceVnd, feeVnd) ? 'caution' : 'text'}
          style={styles.detail}
        >
          {tollText(feeVnd, balanceVnd)}
        </Text>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    borderRadius: radius.sheet,
  },
  calm: {},
  caution: { borderColor: colors.caution },
  danger: {
    borderColor: colors.dangerText,
    backgroundColor: colors.dangerPanel,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  texts: { flex: 1, paddingBottom: space.xs },
  title: { marginTop: -space.xs },
  detail: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
