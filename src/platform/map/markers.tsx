import { memo } from 'react';
import { Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { useStore, type StoreApi } from 'zustand';
import { markerImages } from '../../shared/assets/markers';
import type { MapMarker, Puck } from '../../shared/services/mapView';
import { latLngOf } from './camera';

const CENTRE = { x: 0.5, y: 0.5 };
/** Android reads only `image`. On iOS that makes a view of each marker, and `icon` does not. */
const IMAGE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

/** Markers with child views are slow, and on Android can be clipped. */
const ImageMarker = ({
  name,
  ...props
}: MapMarkerProps & { name: keyof typeof markerImages }) => (
  <Marker
    {...props}
    {...{ [IMAGE_PROP]: markerImages[name] }}
    anchor={CENTRE}
    tracksViewChanges={false}
  />
);

export const PointMarker = memo((marker: MapMarker) => (
  <ImageMarker
    identifier={marker.id}
    name={marker.icon}
    title={marker.label}
    coordinate={latLngOf(marker)}
  />
));

/** Reads its own store, so that a move renders nothing else. */
export function PuckMarker({ store }: { store: StoreApi<Puck | null> }) {
  const puck = useStore(store);
  if (!puck) return null;
  return (
    <ImageMarker
      name={puck.headingDeg === null ? 'puck_still' : 'puck'}
      coordinate={latLngOf(puck)}
      rotation={puck.headingDeg ?? 0}
      zIndex={1}
      tappable={false}
      flat
    />
  );
}
