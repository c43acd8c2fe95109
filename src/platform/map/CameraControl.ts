import type { RefObject } from 'react';
import type { LayoutRectangle } from 'react-native';
import type MapView from 'react-native-maps';
import type { Bounds } from '../../core/geo/point';
import type { MapCamera, MapViewProps } from '../../shared/services/mapView';
import { cameraFitting, googleCameraOf } from './camera';

/** Holds camera moves back until the map is ready and measured: Android drops earlier ones. */
export class CameraControl {
  private ready = false;
  private size: LayoutRectangle | null = null;
  private bounds: Bounds | null = null;
  private camera: Partial<MapCamera> | null = null;
  /** All that was sent since the driver last moved the map by hand. */
  private sent: Partial<MapCamera> | null = null;

  constructor(
    private readonly map: RefObject<MapView | null>,
    private readonly padding: RefObject<MapViewProps['padding']>,
  ) {}

  /** Android is ready again after each spell behind another screen, having lost the moves made then. */
  markReady(): void {
    this.ready = true;
    this.camera ??= this.sent;
    this.flush(0);
  }

  markGesture(): void {
    this.sent = null;
  }

  /** The centre and zoom that were last set; null if a gesture has moved the map since. */
  getKnownView(): Pick<MapCamera, 'centre' | 'zoom'> | null {
    const { centre, zoom } = this.sent ?? {};
    return centre && zoom !== undefined ? { centre, zoom } : null;
  }

  resize(size: LayoutRectangle): void {
    this.size = size;
    this.flush(0);
  }

  move(camera: Partial<MapCamera>, durationMs: number): void {
    this.camera = { ...this.camera, ...camera };
    this.flush(durationMs);
  }

  /** It jumps, since on Android a change of padding would stop an animation halfway. */
  fit(bounds: Bounds): void {
    this.bounds = bounds;
    this.camera = {};
    this.flush(0);
  }

  private flush(duration: number): void {
    const { ready, size, bounds, camera } = this;
    if (!ready || !size || !camera) return;
    this.bounds = this.camera = null;

    const { top, right, bottom, left } = this.padding.current;
    const [width, height] = [
      size.width - left - right,
      size.height - top - bottom,
    ];
    const fitted = bounds && cameraFitting(bounds, width, height);
    this.sent = { ...this.sent, ...fitted, ...camera };
    const target = googleCameraOf({ ...fitted, ...camera });
    // The library would take a duration of 0 for half a second.
    if (duration === 0) this.map.current?.setCamera(target);
    else this.map.current?.animateCamera(target, { duration });
  }
}
