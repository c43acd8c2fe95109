import { Map as MapLibre, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { MapViewProps } from '../../../src/shared/services/mapView';
import { useDevice, useDisplay } from '../device/state';
import { cameraOptions, handleOf, ZOOM_OFFSET } from './handle';
import { MarkerButton } from './markers';
import { PALETTES } from './palettes';
import { mapStyle, ROUTE_LAYER } from './style';

const LONG_PRESS_MS = 600;
const FINGER_PX = 12;

/** One for each map screen on the stack, the topmost last. */
export const openMaps = new Set<MapLibre>();

function listen(map: MapLibre, props: () => MapViewProps): void {
  let holding: ReturnType<typeof setTimeout> | undefined;
  const release = () => clearTimeout(holding);
  const hold = ({ lngLat }: Pick<MapMouseEvent, 'lngLat'>) => {
    release();
    const point = { lat: lngLat.lat, lon: lngLat.lng };
    holding = setTimeout(() => props().onLongPress?.(point), LONG_PRESS_MS);
  };
  map.on('mousedown', hold);
  map.on('touchstart', hold);
  map.on('mouseup', release);
  map.on('touchend', release);

  map.on('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    release();
    props().onGesture?.();
  });
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    const zoom = map.getZoom() + ZOOM_OFFSET;
    props().onSettle?.({ centre: { lat, lon: lng }, zoom });
  });
  map.on('click', ({ point: { x, y } }) => {
    const [line] = map.queryRenderedFeatures(
      [
        [x - FINGER_PX, y - FINGER_PX],
        [x + FINGER_PX, y + FINGER_PX],
      ],
      { layers: [ROUTE_LAYER] },
    );
    if (line) props().onLinePress?.(line.properties.id);
  });
}

/** Stands in for Google's map, and draws the roads of the data that the preview loaded. */
export function MapView(props: MapViewProps) {
  const { ref, layer, night, padding, markers, lines, onMarkerPress } = props;
  const { top, right, bottom, left } = padding;
  const theme = night ? 'night' : 'day';
  const palette = PALETTES[layer === 'satellite' ? layer : theme];
  const tiles = useDevice(device => device.tiles);
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const map = useRef<MapLibre>(null);
  const [ready, setReady] = useState<MapLibre>();

  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      ...cameraOptions(latest.current.initialCamera),
      maxPitch: 70,
      fadeDuration: matchMedia('(prefers-reduced-motion)').matches ? 0 : 300,
      attributionControl: false,
      locale: { 'Map.Title': 'Bản đồ' },
    });
    listen(created, () => latest.current);
    map.current = created;
    setReady(created);
    openMaps.add(created);
    return () => {
      openMaps.delete(created);
      created.remove();
    };
  }, []);

  useLayoutEffect(() => {
    map.current?.setPadding({ top, right, bottom, left });
  }, [top, right, bottom, left]);

  useImperativeHandle(ref, () => handleOf(map.current!), []);

  useEffect(() => {
    map.current?.setStyle(mapStyle(palette, lines, tiles));
  }, [palette, lines, tiles]);

  if (useDisplay(display => display.mapBroken)) {
    throw new Error('The simulator broke the map.');
  }

  return (
    <div
      className="map"
      data-testid="map"
      data-layer={layer}
      data-theme={theme}
    >
      <div ref={container} />
      {ready &&
        markers.map(marker => (
          <MarkerButton
            key={marker.id}
            map={ready}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
      {layer === 'satellite' && (
        <p className="no-imagery" style={padding}>
          Bản xem trước không có ảnh vệ tinh
        </p>
      )}
    </div>
  );
}
