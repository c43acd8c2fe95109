import { useCallback, useEffect, useRef } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { distanceM, turnDeg } from '../../../core/geo/point';
import type { Lens } from '../lens';

type Course = { lat: number; lon: number; puckDeg: number; cameraDeg: number };
export type Pose = Course & Lens;

/** The map is moved from the JavaScript thread, so 30 times a second is the budget. */
const FRAME_MS = 33;
/** A little over the usual second between fixes, so that the vehicle never halts between two. */
const MAX_GLIDE_MS = 1100;
const LENS_EASING = { duration: 2000, easing: Easing.out(Easing.quad) };
/** No vehicle goes this far between fixes: jump there, and don't fly. */
const JUMP_M = 300;

const compass = (deg: number) => ((deg % 360) + 360) % 360;

/** The same direction as `to`, the short way round from `from`. */
const unwound = (from: number, to: number) => from + turnDeg(compass(from), to);

/** Turns one pose per fix into smooth motion, and calls `draw` with each frame of it. */
export function useGlide(draw: (pose: Pose) => void): (target: Pose) => void {
  const course = useSharedValue<Course | null>(null);
  const lens = useSharedValue<Lens | null>(null);
  const aim = useRef<{ course: Course; atMs: number }>(null);
  const frame = useRef<{ pose: Pose; timer: ReturnType<typeof setTimeout> }>(
    null,
  );

  const queueFrame = useCallback(
    (pose: Pose) => {
      const flush = () => {
        const due = frame.current?.pose ?? pose;
        frame.current = null;
        draw({
          ...due,
          puckDeg: compass(due.puckDeg),
          cameraDeg: compass(due.cameraDeg),
        });
      };
      frame.current = {
        pose,
        timer: frame.current?.timer ?? setTimeout(flush, FRAME_MS),
      };
    },
    [draw],
  );
  useEffect(() => () => clearTimeout(frame.current?.timer), []);

  useAnimatedReaction(
    () => {
      const [place, view] = [course.get(), lens.get()];
      return place && view && { ...place, ...view };
    },
    pose => {
      if (pose) scheduleOnRN(queueFrame, pose);
    },
    [course, lens, queueFrame],
  );

  return useCallback(
    ({ zoom, pitchDeg, ...target }: Pose) => {
      const before = aim.current;
      const atMs = Date.now();
      if (!before || distanceM(before.course, target) > JUMP_M) {
        aim.current = { course: target, atMs };
        course.set(target);
        lens.set({ zoom, pitchDeg });
        return;
      }
      const next = {
        ...target,
        puckDeg: unwound(before.course.puckDeg, target.puckDeg),
        cameraDeg: unwound(before.course.cameraDeg, target.cameraDeg),
      };
      aim.current = { course: next, atMs };
      const duration = Math.min(MAX_GLIDE_MS, (atMs - before.atMs) * 1.1);
      course.set(withTiming(next, { duration, easing: Easing.linear }));
      lens.set(withTiming({ zoom, pitchDeg }, LENS_EASING));
    },
    [course, lens],
  );
}
