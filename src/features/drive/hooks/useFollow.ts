import { useFocusEffect } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { services } from '../../../shared/services';
import type { MapHandle } from '../../../shared/services/mapView';
import { useDrive } from '../../../store/drive/state';
import { cameraOver } from '../../map/camera';
import { drivingLens } from '../lens';
import { useGlide, type Pose } from './useGlide';

/** Long enough to look around; a driver on the move has no hand free to recentre. */
const RECENTRE_AFTER_MS = 10_000;
const MOVING_KMH = 8;

function currentPose(): Pose | null {
  const { state, driving } = useDrive.getState();
  if (!state.position) return null;
  const { zoom, pitchDeg } = driving
    ? drivingLens(state)
    : cameraOver(state.position);
  const { lat, lon } = state.position;
  const puckDeg = state.headingDeg ?? 0;
  return {
    lat,
    lon,
    zoom,
    pitchDeg,
    puckDeg,
    cameraDeg: driving ? puckDeg : 0,
  };
}

/** Keeps the puck, and the camera until the map is moved by hand, on the vehicle. No fix causes a render. */
export function useFollow(map: RefObject<MapHandle | null>, enabled: boolean) {
  const [following, setFollowing] = useState(true);
  const releasedAtMs = useRef<number>(null);
  const drawn = useRef<Pose>(null);
  const active = useRef(false);

  const draw = useCallback(
    (pose: Pose) => {
      if (!active.current) return;
      drawn.current = pose;
      const { puckDeg, cameraDeg, zoom, pitchDeg, ...centre } = pose;
      const pointing = useDrive.getState().state.headingDeg !== null;
      map.current?.setPuck({
        ...centre,
        headingDeg: pointing ? puckDeg : null,
      });
      if (releasedAtMs.current === null) {
        map.current?.moveCamera(
          { centre, zoom, pitchDeg, headingDeg: cameraDeg },
          0,
        );
      }
    },
    [map],
  );
  const glideTo = useGlide(draw);

  const release = useCallback(() => {
    releasedAtMs.current = services().clock.now();
    setFollowing(false);
  }, []);

  const recentre = useCallback(() => {
    releasedAtMs.current = null;
    setFollowing(true);
    if (drawn.current) draw(drawn.current);
  }, [draw]);

  useFocusEffect(
    useCallback(() => {
      if (!enabled) return;
      const { clock, foreground } = services();
      let target: Pose | null = null;
      const aim = () => {
        const pose = currentPose();
        if (!pose || !foreground.get() || dequal(pose, target)) return;
        target = pose;
        glideTo(pose);
      };
      active.current = true;
      recentre();
      aim();
      const stop = useDrive.subscribe(({ state, driving }, before) => {
        const overdue =
          releasedAtMs.current !== null &&
          state.speedKmh > MOVING_KMH &&
          clock.now() - releasedAtMs.current > RECENTRE_AFTER_MS;
        if (overdue || driving !== before.driving) recentre();
        aim();
      });
      return () => {
        active.current = false;
        stop();
      };
    }, [enabled, glideTo, recentre]),
  );

  return { following, release, recentre };
}
