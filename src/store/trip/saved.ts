import polyline from '@mapbox/polyline';
import type { Route } from '../../core/api/geo';
import type { Journey, Plan } from '../../core/guidance/journey';
import { HOUR_MS } from '../../core/time';
import { services } from '../../shared/services';
import { createStored } from '../stored';

/** Room for jams and a night's rest, beyond twice the driving time. Later, the trip was given up. */
const GRACE_MS = 12 * HOUR_MS;
const POLYLINE_DECIMALS = 6;

interface SavedTrip extends Plan {
  /** As a polyline, so that the longest route fits one storage row. */
  route: Omit<Route, 'geometry'> & { geometry: string };
  expiresAt: number;
}

const useSavedTrip = createStored<{ trip: SavedTrip | null }>(
  { name: 'trip', version: 1 },
  { trip: null },
);

export function saveJourney(journey: Journey | null): void {
  useSavedTrip.setState({
    trip: journey && {
      ...journey,
      route: {
        ...journey.route,
        geometry: polyline.fromGeoJSON(
          journey.route.geometry,
          POLYLINE_DECIMALS,
        ),
      },
      expiresAt: services().clock.now() + 2000 * journey.route.timeS + GRACE_MS,
    },
  });
}

export function savedJourney(): Journey | null {
  const { trip } = useSavedTrip.getState();
  if (!trip || trip.expiresAt < services().clock.now()) return null;
  const { destination, waypoints, route } = trip;
  const geometry = polyline.toGeoJSON(
    route.geometry,
    POLYLINE_DECIMALS,
  ) as Route['geometry'];
  return { destination, waypoints, route: { ...route, geometry } };
}
