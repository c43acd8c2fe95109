import type { Route } from '../../src/core/api/geo';
import { bearingDeg, travel, turnDeg } from '../../src/core/geo/point';
import { geometryFrom, lineOf } from '../../src/core/guidance/journey';
import { useDrive } from '../../src/store/drive/state';
import { useTrip } from '../../src/store/trip';
import { steer, useSimulator } from './drive';

const FOLLOWING = 'Following the route';
const STRAYING = 'Missing the next turn';
const TURN_DEG = 40;
/** Well past the distance at which the app gives a route up. */
const STRAY_M = 400;

function lineAhead(route: Route) {
  const alongM = useDrive.getState().state.route?.alongM ?? 0;
  return lineOf({ ...route, geometry: geometryFrom(route, alongM) });
}

/** Drives the app's route, and each one that replaces it. */
export function followRoute(): void {
  const route = useTrip.getState().journey?.route;
  if (route) steer({ title: FOLLOWING, path: lineAhead(route) });
}

/** Goes straight on at the route's next turn, or off to the right if it has none. */
export function leaveRoute(): void {
  const route = useTrip.getState().journey?.route;
  if (!route) return;
  const line = lineAhead(route);
  const bearings = line.slice(1).map((to, i) => bearingDeg(line[i]!, to));
  const turn = bearings.findIndex(
    (after, i) =>
      i > 0 && Math.abs(turnDeg(bearings[i - 1]!, after)) > TURN_DEG,
  );
  const corner = Math.max(turn, 0);
  const away = bearings[corner - 1] ?? bearings[0]! + 90;
  steer({
    title: STRAYING,
    path: [...line.slice(0, corner + 1), travel(line[corner]!, STRAY_M, away)],
  });
}

useTrip.subscribe(({ journey }, before) => {
  const { title } = useSimulator.getState();
  const guided = title === FOLLOWING || title === STRAYING;
  if (guided && journey && journey.route !== before.journey?.route) {
    steer({ title: FOLLOWING, path: lineOf(journey.route) });
  }
});
