import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance } from '../../../i18n/format';
import { hazardTitle } from '../../../i18n/hazardText';
import { HazardSign } from '../../../shared/components/HazardSign';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { useVehicle } from '../../../store/settings';
import { useScreenShape } from '../hooks/useScreenShape';
import type { Upcoming } from '../upcoming';

export const AheadPill = memo(function AheadPillView({
  hazard,
  distanceM,
  urgency,
  sideRoad,
}: Upcoming) {
  const { t } = useTranslation();
  const { compact } = useScreenShape();
  const vehicle = useVehicle();
  const distance = formatDistance(distanceM);
  const label = [
    hazardTitle(hazard, vehicle),
    distance,
    sideRoad && t('map.sideRoad'),
  ];
  return (
    <Panel
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.pill, styles[urgency]]}
    >
      <HazardSign hazard={hazard} vehicle={vehicle} size={compact ? 26 : 32} />
      {sideRoad && <Icon name="directions-fork" size={18} color="secondary" />}
      <Text variant="strong">{distance}</Text>
    </Panel>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.xs + 1,
    paddingRight: space.sm,
    borderRadius: radius.card,
  },
  calm: { borderColor: colors.outline },
  caution: { borderColor: colors.caution },
  danger: {
    borderColor: colors.dangerText,
    backgroundColor: colors.dangerPanel,
  },
});
