import polyline from '@mapbox/polyline';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { errorCodeOf, type ErrorCode } from '../../../core/api/errors';
import {
  STOP_KINDS,
  type Route,
  type Stop,
  type StopKind,
} from '../../../core/api/geo';
import { geometryFrom, withStop } from '../../../core/guidance/journey';
import { Banner } from '../../../shared/components/Banner';
import { Chip } from '../../../shared/components/Chip';
import { Page } from '../../../shared/components/Page';
import { Pending } from '../../../shared/components/Pending';
import { StateView } from '../../../shared/components/StateView';
import { space } from '../../../shared/constants/theme';
import { useRequest } from '../../../shared/hooks/useRequest';
import type { ScreenProps } from '../../../shared/navigation';
import { services } from '../../../shared/services';
import { replan, useTrip } from '../../../store/trip';
import { PLACE_ICONS } from '../../search/components/placeIcons';
import { StopRow } from '../components/StopRow';

const findStops = (route: Route, fromM: number, kinds: readonly StopKind[]) =>
  services().backend.call('stopsAlongRoute', {
    line: polyline.fromGeoJSON(geometryFrom(route, fromM)),
    kinds: [...(kinds.length > 0 ? kinds : STOP_KINDS)],
  });

export function StopsScreen({ navigation, route }: ScreenProps<'Stops'>) {
  const { t } = useTranslation();
  const planned = route.params?.planned;
  const underWay = useTrip(trip => trip.journey);
  const journey = planned ?? underWay;
  const [kinds, setKinds] = useState<readonly StopKind[]>([]);
  const [adding, setAdding] = useState(false);
  const [refusal, setRefusal] = useState<ErrorCode | null>(null);

  const { data, error, retry } = useRequest(
    useMemo(
      () =>
        journey &&
        (async () => {
          const fromM = planned
            ? 0
            : (useTrip.getState().progress?.alongM ?? 0);
          return { fromM, ...(await findStops(journey.route, fromM, kinds)) };
        }),
      [journey, planned, kinds],
    ),
  );

  async function add(stop: Stop) {
    if (!journey || !data) return;
    const plan = withStop(journey, {
      ...stop,
      alongM: data.fromM + stop.alongM,
    });
    if (planned) return navigation.popTo('RouteCompare', plan);
    setAdding(true);
    try {
      await replan(plan);
      if (navigation.isFocused()) navigation.goBack();
    } catch (failure) {
      setRefusal(errorCodeOf(failure));
      setAdding(false);
    }
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.chips}>
        {STOP_KINDS.map(kind => (
          <Chip
            key={kind}
            role="checkbox"
            icon={PLACE_ICONS[kind]}
            label={t(`trip.stops.${kind}`)}
            selected={kinds.includes(kind)}
            onPress={() =>
              setKinds(
                kinds.includes(kind)
                  ? kinds.filter(other => other !== kind)
                  : [...kinds, kind],
              )
            }
          />
        ))}
      </View>
      {refusal && <Banner tone="danger" text={t(`errors.${refusal}`)} />}
    </View>
  );

  return (
    <Page title={t('trip.stops.title')} scroll={false}>
      {adding ? (
        <StateView kind="loading" title={t('trip.stops.adding')} />
      ) : (
        <FlatList
          data={data?.stops}
          renderItem={({ item }) => (
            <StopRow stop={item} onAdd={() => add(item)} />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            data ? (
              <StateView
                kind="empty"
                title={t('trip.stops.nothing')}
                message={t('trip.stops.nothingHint')}
              />
            ) : (
              <Pending
                loading={t('trip.stops.loading')}
                failed={t('trip.stops.failed')}
                error={error}
                onRetry={retry}
              />
            )
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.md, gap: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
