import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { boundsOf, travel, type LatLon } from '../../../core/geo/point';
import { colors, radius } from '../../../shared/constants/theme';
import type { MapHandle, MapMarker } from '../../../shared/services/mapView';
import { AppMap } from '../../map/components/AppMap';

/** Shows the streets round a lone marker. */
const SURROUNDINGS_M = 120;
const SHARE_OF_SCREEN = 0.3;

const surroundings = (point: LatLon) =>
  [45, 225].map(bearing => travel(point, SURROUNDINGS_M, bearing));

/** Half a marker, so that none is cut by the edge. */
const PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

interface Props {
  /** At least one. */
  markers: readonly MapMarker[];
  onMarkerPress?(id: string): void;
}

export function MiniMap({ markers, onMarkerPress }: Props) {
  const map = useRef<MapHandle>(null);
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  useEffect(
    () => map.current?.fit(boundsOf(markers.flatMap(surroundings))),
    [markers],
  );
  return (
    <View style={[styles.frame, { height }]}>
      <AppMap
        inset
        ref={map}
        padding={PADDING}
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
