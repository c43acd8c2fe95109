import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_WAYPOINTS } from '../../../core/api/geo';
import { lineOf } from '../../../core/guidance/journey';
import { Button } from '../../../shared/components/Button';
import { Pending } from '../../../shared/components/Pending';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/navigation';
import { beginTrip } from '../../../store/trip';
import { MapWithSheet } from '../../search/components/MapWithSheet';
import { planMarkers } from '../../search/markers';
import { BalanceWarning } from '../components/BalanceWarning';
import { Locating } from '../components/Locating';
import { RouteCard } from '../components/RouteCard';
import { useRoutes } from '../hooks/useRoutes';

export function RouteCompareScreen({
  navigation,
  route: { params: plan },
}: ScreenProps<'RouteCompare'>) {
  const { t } = useTranslation();
  const { located, data: routes, error, retry } = useRoutes(plan);
  const [chosenId, choose] = useState<string>();
  const route = routes?.find(({ id }) => id === chosenId) ?? routes?.[0];

  const markers = useMemo(() => planMarkers(plan), [plan]);
  const paths = useMemo(
    () => (routes ?? []).map(one => ({ id: one.id, points: lineOf(one) })),
    [routes],
  );
  const lines = useMemo(
    () => paths.map(path => ({ ...path, selected: path.id === route?.id })),
    [paths, route],
  );

  const actions = route && (
    <View style={styles.row}>
      <Button
        icon="navigation-variant"
        label={t('trip.compare.start')}
        style={styles.main}
        onPress={() => {
          beginTrip({ ...plan, route });
          // The Map hands over to the trip, and leaves no planning screen behind it.
          navigation.popTo('Map');
        }}
      />
      <RoundButton
        icon="gas-station"
        label={t('trip.stops.add')}
        disabled={plan.waypoints.length >= MAX_WAYPOINTS}
        onPress={() =>
          navigation.push('Stops', { planned: { ...plan, route } })
        }
      />
    </View>
  );

  return (
    <MapWithSheet
      title={t('trip.compare.title', { name: plan.destination.name })}
      markers={markers}
      lines={lines}
      onLinePress={choose}
      footer={actions}
    >
      {!located && <Locating />}
      {located && !routes && (
        <Pending
          loading={t('trip.compare.loading')}
          failed={t('trip.compare.failed')}
          error={error}
          onRetry={retry}
        />
      )}
      {routes && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('trip.compare.routes')}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {routes.map(one => (
            <RouteCard
              key={one.id}
              route={one}
              routes={routes}
              selected={one === route}
              onPress={() => choose(one.id)}
            />
          ))}
        </ScrollView>
      )}
      {route && <BalanceWarning route={route} />}
      {plan.waypoints.map((stop, index) => (
        <View key={index} style={styles.row}>
          <Text numberOfLines={2} style={styles.main}>
            {t('trip.compare.via', { name: stop.name })}
          </Text>
          <RoundButton
            kind="plain"
            icon="minus-circle-outline"
            label={t('trip.compare.removeStop', { name: stop.name })}
            onPress={() =>
              navigation.setParams({
                waypoints: plan.waypoints.filter(other => other !== stop),
              })
            }
          />
        </View>
      ))}
    </MapWithSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1 },
  // Runs to the screen's edge, so that a card cut off there shows that the row scrolls.
  strip: { marginHorizontal: -space.md },
  cards: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
});
