import Flatbush from 'flatbush';
import { boundsAround } from '../../../src/core/geo/point';
import { angleBetween, Line } from '../../../src/core/roads/line';
import {
  vehicleOf,
  type VehicleCategory,
} from '../../../src/core/vehicles/vehicles';
import type { Ban } from '../../osm/restrictions';
import type { Passage } from '../../osm/roadTags';
import type { Arm, Pose } from '../roads/arm';
import type { Network, Way } from '../roads/network';

/** The lanes of one street, with the islands between them, lie within this of each other. */
const STREET_WIDTH_M = 30;
const PARALLEL_DEG = 25;
/** Lanes are compared at the sign, and again where a fork has finished spreading. */
const COMPARED_AT_M = [10, 60];

/** Whether an entry ban may only be sorting cars and motorbikes into their lanes. */
function mayBeLaneRule(arm: Arm, { categories, hours }: Ban): boolean {
  if (arm.way.rules.road.expressway) return false;
  const barsCars = categories.includes('car_under9');
  const barsRiders = categories.some(c => vehicleOf(c).class === 'motorcycle');
  if (hours === null) return barsCars || barsRiders;
  // Some car lanes take motorbikes in the rush hour.
  return barsRiders && !barsCars && arm.outbound.open.includes('car_under9');
}

function passageBeside(network: Network, way: Way, pose: Pose): Passage | null {
  const line = Line.through(network.pointsBetween(way.first, way.last));
  const foot = line.nearest(pose, null);
  if (!foot || foot.offsetM > STREET_WIDTH_M) return null;
  const aheadOrBehind = foot.alongM < 1 || foot.alongM > line.lengthM - 1;
  if (aheadOrBehind) return null;
  const angle = angleBetween(pose.bearingDeg, foot.bearingDeg);
  if (angle <= PARALLEL_DEG) return way.rules.forward;
  return angle >= 180 - PARALLEL_DEG ? way.rules.backward : null;
}

/** Wide streets are mapped as separate ways for cars and motorbikes, closer than GPS can tell apart. */
export class Lanes {
  private readonly index: Flatbush;

  constructor(private readonly network: Network) {
    this.index = new Flatbush(network.ways.length, undefined, Float32Array);
    for (const { first, last } of network.ways) {
      const { west, south, east, north } = network.boundsBetween(first, last);
      this.index.add(west, south, east, north);
    }
    this.index.finish();
  }

  /** Whether a category that a ban keeps off this arm has a lane of its own beside it. */
  carriesOnBeside(
    arm: Arm,
    others: Arm[],
    ban: Ban,
    category: VehicleCategory,
  ): boolean {
    if (!mayBeLaneRule(arm, ban)) return false;
    const takes = ({ open }: Passage) => open.includes(category);
    // No one-way street leads to a ban with no way out, so its side lane is merely not mapped.
    if (!others.some(other => takes(other.outbound))) return true;
    return COMPARED_AT_M.some(metres =>
      this.passagesBeside(arm, metres).some(takes),
    );
  }

  private passagesBeside(arm: Arm, metres: number): Passage[] {
    const pose = arm.poseAt(metres);
    const { west, south, east, north } = boundsAround(pose, STREET_WIDTH_M);
    return this.index
      .search(west, south, east, north)
      .map(at => this.network.ways[at]!)
      .filter(way => way !== arm.way)
      .flatMap(way => passageBeside(this.network, way, pose) ?? []);
  }
}
