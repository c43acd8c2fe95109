import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { createStore } from 'zustand';
import type { MapViewProps, Puck } from '../../shared/services/mapView';
import { latLngOf, pointOf } from './camera';
import { CameraControl } from './CameraControl';
import { PointMarker, PuckMarker } from './markers';
import { RouteLine } from './RouteLine';
import { MAP_STYLES } from './style';

export function GoogleMap({ ref, initialCamera, ...props }: MapViewProps) {
  const { markers, onSettle } = props;
  const map = useRef<MapView>(null);
  const padding = useRef(props.padding);
  padding.current = props.padding;
  const [camera] = useState(() => new CameraControl(map, padding));
  const [puck] = useState(() => createStore<Puck | null>(() => null));

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (to, durationMs) => camera.move(to, durationMs),
      fit: bounds => camera.fit(bounds),
      setPuck: to => puck.setState(to, true),
    }),
    [camera, puck],
  );

  function reportGesture() {
    camera.markGesture();
    props.onGesture?.();
  }

  // The region in the event is the box around a tilted view, so its middle is not the camera's.
  async function reportSettled() {
    // Each follow-mode frame fires this event, so a known view skips the native query.
    const knownView = camera.getKnownView();
    if (knownView) return onSettle?.(knownView);
    const view = await map.current?.getCamera().catch(() => null);
    if (view?.zoom)
      onSettle?.({ centre: pointOf(view.center), zoom: view.zoom });
  }

  const satellite = props.layer === 'satellite';
  const time = props.night ? 'night' : 'day';
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Google's `satellite` has no roads or names.
      mapType={satellite ? 'hybrid' : 'standard'}
      customMapStyle={MAP_STYLES[satellite ? 'satellite' : time]}
      userInterfaceStyle="light"
      initialCamera={{
        center: latLngOf(initialCamera.centre),
        zoom: initialCamera.zoom,
        heading: initialCamera.headingDeg,
        pitch: initialCamera.pitchDeg,
      }}
      mapPadding={props.padding}
      paddingAdjustmentBehavior="never"
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => camera.markReady()}
      onLayout={({ nativeEvent }) => camera.resize(nativeEvent.layout)}
      onMarkerPress={({ nativeEvent: { id } }) =>
        markers.some(marker => marker.id === id) && props.onMarkerPress?.(id)
      }
      onLongPress={({ nativeEvent }) =>
        props.onLongPress?.(pointOf(nativeEvent.coordinate))
      }
      onRegionChangeStart={(_, { isGesture }) => isGesture && reportGesture()}
      onRegionChangeComplete={onSettle && reportSettled}
    >
      <PuckMarker store={puck} />
      {props.lines.map(line => (
        <RouteLine
          key={line.id}
          {...line}
          onPress={() => props.onLinePress?.(line.id)}
        />
      ))}
      {markers.map(marker => (
        <PointMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
