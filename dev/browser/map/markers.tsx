import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, Puck } from '../../../src/shared/services/mapView';

const srcSetOf = (icon: string) =>
  `${new URL(`../../../src/shared/assets/markers/${icon}@3x.png`, import.meta.url)} 3x`;

interface Props {
  map: MapLibre;
  marker: MapMarker;
  onPress?(id: string): void;
}

/** An element of the page, so that screen readers and tests can find it by its label. */
export function MarkerButton({ map, marker, onPress }: Props) {
  const { id, lat, lon, icon, label } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const placed = new Marker({ element }).setLngLat({ lat, lon }).addTo(map);
    return () => void placed.remove();
  }, [map, element, lat, lon]);

  return createPortal(
    <button data-testid={`marker-${icon}`} onClick={() => onPress?.(id)}>
      <img srcSet={srcSetOf(icon)} alt={label} draggable={false} />
    </button>,
    element,
  );
}

export function createPuck(map: MapLibre): (puck: Puck | null) => void {
  const element = new Image();
  element.alt = '';
  const marker = new Marker({
    element,
    className: 'puck',
    rotationAlignment: 'map',
    subpixelPositioning: true,
  });
  const [arrow, dot] = [srcSetOf('puck'), srcSetOf('puck_still')];
  return puck => {
    if (!puck) return void marker.remove();
    const picture = puck.headingDeg === null ? dot : arrow;
    if (element.srcset !== picture) element.srcset = picture;
    marker.setLngLat(puck).setRotation(puck.headingDeg ?? 0);
    if (!element.isConnected) marker.addTo(map);
  };
}
