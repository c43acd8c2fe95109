import type { Ref } from 'react';
import type { Bounds, LatLon } from '../../core/geo/point';
import type { Settings } from '../../core/settings/settings';
import type { MarkerIcon } from '../drawings/markers';

export interface MapCamera {
  centre: LatLon;
  /** Google's scale: the world is 256 points wide at 0. */
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
}

export interface MapMarker extends LatLon {
  id: string;
  /** Drawn centred on the point. */
  icon: MarkerIcon;
  /** For screen readers. */
  label: string;
}

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  /** The chosen route is drawn bright and on top. */
  selected: boolean;
}

export interface Puck extends LatLon {
  headingDeg: number | null;
}

/** What changes with every fix goes through here, not through props. */
export interface MapHandle {
  /** A duration of 0 jumps. Calls made before the map is ready take effect when it is. */
  moveCamera(camera: Partial<MapCamera>, durationMs: number): void;
  /** Shows these bounds inside the padding, north up and flat. */
  fit(bounds: Bounds): void;
  setPuck(puck: Puck | null): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  layer: Settings['mapLayer'];
  night: boolean;
  initialCamera: MapCamera;
  /** The edges that panels cover; the camera centres in what is left. */
  padding: { top: number; right: number; bottom: number; left: number };
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  onMarkerPress?(id: string): void;
  onLinePress?(id: string): void;
  onLongPress?(point: LatLon): void;
  /** The driver moved the map by hand. */
  onGesture?(): void;
  /** The view came to rest. */
  onSettle?(view: { centre: LatLon; zoom: number }): void;
}
