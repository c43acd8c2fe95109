import { ApiError } from '../../core/api/errors';
import type { Route } from '../../core/api/geo';
import type { LatLon } from '../../core/geo/point';
import type { Plan } from '../../core/guidance/journey';
import { vehicleFrom } from '../../core/settings/settings';
import { services } from '../../shared/services';
import { useDrive } from '../drive/state';
import { useSettings } from '../settings';

/** Names such as "Home" stay on the phone. */
const pointOf = ({ lat, lon }: LatLon) => ({ lat, lon });

/** Routes from here for the driver's own vehicle, starting in its direction of travel if it is under way. */
export async function findRoutes(plan: Plan): Promise<Route[]> {
  const { state, underWay } = useDrive.getState();
  if (!state.position) throw new ApiError('no_position');
  const vehicle = vehicleFrom(useSettings.getState());
  const { routes } = await services().backend.call('routes', {
    origin: pointOf(state.position),
    destination: pointOf(plan.destination),
    waypoints: plan.waypoints.map(pointOf),
    headingDeg: underWay ? state.headingDeg : null,
    vehicleClass: vehicle.class,
    category: vehicle.category,
    heightM: vehicle.heightM,
    widthM: vehicle.widthM,
    weightT: vehicle.weightT,
    tollGroup: vehicle.tollGroup,
  });
  return routes;
}
