import {
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hazard } from '../../../core/hazards/hazard';
import { hazardTitle } from '../../../i18n/hazardText';
import { space } from '../../../shared/constants/theme';
import { markerIconOf } from '../../../shared/drawings/markers';
import { services } from '../../../shared/services';
import type { MapHandle, MapViewProps } from '../../../shared/services/mapView';
import { useDrive } from '../../../store/drive/state';
import { useSettings, useVehicle } from '../../../store/settings';
import { cameraOver } from '../camera';
import { ARCHIPELAGOS, COUNTRY_CAMERA } from '../country';
import { useNearbyHazards } from '../hooks/useNearbyHazards';
import { useNight } from '../hooks/useNight';
import { MapCredit } from './MapCredit';
import { MapStatusBar } from './MapStatusBar';

interface Props extends Partial<
  Omit<MapViewProps, 'layer' | 'night' | 'onSettle'>
> {
  /** Marks the hazards around the view that concern the driver's vehicle. */
  hazards?: boolean;
  /** Marks where the driver is. */
  puck?: boolean;
  /** The map sits inside a page, not under the status bar. */
  inset?: boolean;
  /** False where the screen places `MapCredit` itself. */
  credit?: boolean;
  onHazardPress?(hazard: Hazard): void;
}

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const NONE = [] as const;

function cameraOverDriver() {
  const { position } = useDrive.getState().state;
  return position ? cameraOver(position) : COUNTRY_CAMERA;
}

/** The map of every screen, in the driver's chosen layer. It fills its parent. */
export const AppMap = memo(function AppMapView({
  ref,
  initialCamera,
  padding = NO_PADDING,
  markers = NONE,
  lines = NONE,
  hazards: withHazards = false,
  puck,
  inset,
  credit = true,
  onHazardPress,
  onMarkerPress,
  ...events
}: Props) {
  const { MapView } = services();
  const map = useRef<MapHandle>(null);
  const layer = useSettings(settings => settings.mapLayer);
  const night = useNight();
  const vehicle = useVehicle();
  const [firstCamera] = useState(initialCamera ?? cameraOverDriver);
  const { hazards, lookAt } = useNearbyHazards(firstCamera, withHazards);

  useImperativeHandle(
    ref,
    () => ({
      // A map that follows the vehicle never settles, so each move is looked at too.
      moveCamera(camera, durationMs) {
        map.current?.moveCamera(camera, durationMs);
        lookAt(camera);
      },
      fit: bounds => map.current?.fit(bounds),
      setPuck: place => map.current?.setPuck(place),
    }),
    [lookAt],
  );

  useEffect(() => {
    if (!puck) return;
    const show = () => {
      const { position, headingDeg } = useDrive.getState().state;
      map.current?.setPuck(position && { ...position, headingDeg });
    };
    show();
    return useDrive.subscribe(show);
  }, [puck]);

  const allMarkers = useMemo(
    () => [
      ...ARCHIPELAGOS,
      ...hazards.map(hazard => ({
        id: hazard.id,
        lat: hazard.lat,
        lon: hazard.lon,
        icon: markerIconOf(hazard, vehicle),
        label: hazardTitle(hazard, vehicle),
      })),
      ...markers.filter(({ id }) => !hazards.some(hazard => hazard.id === id)),
    ],
    [hazards, markers, vehicle],
  );

  const pressMarker = (id: string) => {
    const hazard = hazards.find(shown => shown.id === id);
    if (hazard) onHazardPress?.(hazard);
    else onMarkerPress?.(id);
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={map}
        layer={layer}
        night={night}
        initialCamera={firstCamera}
        padding={padding}
        markers={allMarkers}
        lines={lines}
        onMarkerPress={pressMarker}
        onSettle={lookAt}
        {...events}
      />
      {!inset && !night && layer === 'standard' && <MapStatusBar />}
      {credit && (
        <MapCredit
          right={padding.right + space.sm}
          bottom={padding.bottom + space.xs}
        />
      )}
    </View>
  );
});
