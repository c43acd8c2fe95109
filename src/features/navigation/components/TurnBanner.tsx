import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Maneuver } from '../../../core/api/geo';
import { formatDistance } from '../../../i18n/format';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useTrip } from '../../../store/trip';

const ARROWS: Record<Maneuver, IconName> = {
  depart: 'arrow-up-bold',
  straight: 'arrow-up-bold',
  slight_left: 'arrow-top-left-thick',
  left: 'arrow-left-top-bold',
  sharp_left: 'arrow-bottom-left-thick',
  slight_right: 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  sharp_right: 'arrow-bottom-right-thick',
  u_turn: 'arrow-u-down-left-bold',
  keep_left: 'arrow-top-left-thick',
  keep_right: 'arrow-top-right-thick',
  ramp_left: 'arrow-top-left-thick',
  ramp_right: 'arrow-top-right-thick',
  merge: 'merge',
  roundabout: 'rotate-left',
  ferry: 'ferry',
  waypoint: 'map-marker-check',
  arrive: 'flag-checkered',
};

function DistanceToTurn() {
  const distance = useTrip(trip => formatDistance(trip.progress?.toStepM ?? 0));
  return <Text variant="title">{distance}</Text>;
}

function Status() {
  const { t } = useTranslation();
  const status = useTrip(({ arrivedAt, rerouteError }) => {
    if (arrivedAt !== null) return 'arrived';
    return rerouteError ? 'offRoute' : 'rerouting';
  });
  return (
    <Panel role="status" aria-live="polite" style={styles.banner}>
      {status === 'arrived' ? (
        <Icon name={ARROWS.arrive} size={40} color="good" />
      ) : (
        <Icon name="map-marker-path" size={40} color="caution" />
      )}
      <Text variant="heading" style={styles.texts}>
        {t(`trip.navigation.${status}`)}
      </Text>
    </Panel>
  );
}

export function TurnBanner() {
  const { t } = useTranslation();
  const step = useTrip(trip => trip.progress?.step);
  const following = useTrip(trip => trip.progress?.following);
  if (!step) return <Status />;
  return (
    <Panel style={styles.banner}>
      <Icon name={ARROWS[step.maneuver]} size={48} color="edge" />
      <View style={styles.texts}>
        <View style={styles.figures}>
          <DistanceToTurn />
          {following && (
            <View
              accessible
              role="img"
              aria-label={`${t('trip.navigation.following')}: ${following.instructionVi}`}
              style={styles.figures}
            >
              <Text color="secondary">{t('trip.navigation.following')}</Text>
              <Icon name={ARROWS[following.maneuver]} />
            </View>
          )}
        </View>
        <Text variant="strong" numberOfLines={2}>
          {step.instructionVi}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  texts: { flex: 1 },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
