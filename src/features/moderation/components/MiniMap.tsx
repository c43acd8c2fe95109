import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  boundsOf,
  distanceM,
  travel,
  type LatLon,
} from '../../../core/geo/point';
import { colors, radius } from '../../../shared/constants/theme';
import type { MapHandle, MapMarker } from '../../../shared/services/mapView';
import { AppMap } from '../../map/components/AppMap';

const SHARE_OF_SCREEN = 0.3;
/** Shows the streets round a lone marker. */
const MIN_MARGIN_M = 120;

function boundsWithMargin(points: readonly LatLon[]) {
  const { south, west, north, east } = boundsOf(points);
  const low = { lat: south, lon: west };
  const high = { lat: north, lon: east };
  const marginM = Math.max(MIN_MARGIN_M, distanceM(low, high) / 2);
  return boundsOf([travel(low, marginM, 225), travel(high, marginM, 45)]);
}

interface Props {
  /** At least one. */
  markers: readonly MapMarker[];
  onMarkerPress?(id: string): void;
}

export function MiniMap({ markers, onMarkerPress }: Props) {
  const map = useRef<MapHandle>(null);
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  useEffect(() => {
    map.current?.fit(boundsWithMargin(markers));
  }, [markers]);
  return (
    <View style={[styles.frame, { height }]}>
      <AppMap
        inset
        ref={map}

        markers={markers}
        onMarkerPress={onMarkerPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
});
