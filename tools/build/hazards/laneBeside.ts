import Flatbush from 'flatbush';
import { boundsAround } from '../../../src/core/geo/point';
import { angleBetween, Line } from '../../../src/core/roads/line';
import type { VehicleCategory } from '../../../src/core/vehicles/vehicles';
import type { Passage } from '../../osm/roadTags';
import type { Arm, Pose } from '../roads/arm';
import type { Network, Way } from '../roads/network';

/** The lanes of one street, with the islands between them, lie within this of each other. */
const STREET_WIDTH_M = 30;
const PARALLEL_DEG = 25;
/** Lanes are compared at the sign, and again where a fork has finished spreading. */
const COMPARED_AT_M = [10, 60];

/** The categories that have a lane of their own beside an arm. */
export type ServedBeside = (arm: Arm) => VehicleCategory[];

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
export function indexLanes(network: Network): ServedBeside {
  const index = new Flatbush(network.ways.length, undefined, Float32Array);
  for (const { first, last } of network.ways) {
    const { west, south, east, north } = network.boundsBetween(first, last);
    index.add(west, south, east, north);
  }
  index.finish();

  return arm =>
    COMPARED_AT_M.flatMap(metres => {
      const pose = arm.poseAt(metres);
      const { west, south, east, north } = boundsAround(pose, STREET_WIDTH_M);
      return index
        .search(west, south, east, north)
        .map(at => network.ways[at]!)
        .filter(way => way !== arm.way)
        .flatMap(way => passageBeside(network, way, pose)?.open ?? []);
    });
}
