import type { Line } from '../roads/line';
import { RouteRoads } from '../roads/routeRoads';
import { StraightOn } from '../roads/straightOn';
import type { Vehicle } from '../vehicles/vehicles';
import { Roadside } from './roadside';
import type { World } from './world';

/**
 * All that has been worked out from the loaded cells for one vehicle and route.
 * It is thrown away whole when a cell that it drew on changes. Cells are let go
 * as the vehicle leaves them, so this is also what keeps a long drive's memory flat.
 */
export class Surroundings {
  readonly straightOn: StraightOn;
  readonly roadside: Roadside;
  readonly routeRoads: RouteRoads | null;
  private readonly revision: number;

  constructor(
    readonly world: World,
    readonly vehicle: Vehicle,
    readonly route: Line | null,
  ) {
    this.straightOn = new StraightOn(vehicle);
    this.roadside = new Roadside(world);
    this.routeRoads = route && new RouteRoads(route);
    this.revision = world.revision;
  }

  holdFor(vehicle: Vehicle, route: Line | null): boolean {
    return (
      vehicle === this.vehicle &&
      route === this.route &&
      this.world.revision === this.revision
    );
  }
}
