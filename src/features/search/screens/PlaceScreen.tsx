import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/api/common';
import { distanceM } from '../../../core/geo/point';
import { formatDistance } from '../../../i18n/format';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/navigation';
import { services } from '../../../shared/services';
import { useDrive } from '../../../store/drive/state';
import { MapWithSheet } from '../components/MapWithSheet';
import { SaveAsChip } from '../components/SaveAsChip';
import { placeMarker } from '../markers';

/** A link that every map and messaging app opens, ours included. */
const shareText = ({ name, lat, lon }: Place) =>
  `${name}\nhttps://maps.google.com/?q=${lat.toFixed(6)},${lon.toFixed(6)}`;

function Distance({ place }: { place: Place }) {
  const { t } = useTranslation();
  const distance = useDrive(
    ({ state: { position } }) =>
      position && formatDistance(distanceM(position, place)),
  );
  return (
    distance && (
      <Text variant="strong" color="accent">
        {t('search.place.away', { distance })}
      </Text>
    )
  );
}

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const { place, approximate } = route.params;
  const markers = useMemo(() => [placeMarker(place, 'place')], [place]);

  return (
    <MapWithSheet
      markers={markers}
      title={place.name}
      footer={
        <View style={styles.row}>
          <Button
            icon="directions"
            label={t('search.place.route')}
            style={styles.main}
            onPress={() =>
              navigation.push('RouteCompare', {
                destination: place,
                waypoints: [],
              })
            }
          />
          <RoundButton
            icon="share-variant"
            label={t('search.place.share')}
            onPress={() => services().sharing.share(shareText(place))}
          />
        </View>
      }
    >
      <View>
        {place.address !== '' && <Text color="secondary">{place.address}</Text>}
        <Distance place={place} />
      </View>
      {approximate && (
        <Banner tone="caution" text={t('search.place.approximate')} />
      )}
      <View
        role="group"
        aria-label={t('search.place.saveAs')}
        style={styles.save}
      >
        <Text variant="label" color="secondary">
          {t('search.place.saveAs')}
        </Text>
        <View style={styles.row}>
          <SaveAsChip label="home" place={place} />
          <SaveAsChip label="work" place={place} />
        </View>
      </View>
    </MapWithSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  main: { flex: 1 },
  save: { gap: space.xs },
});
