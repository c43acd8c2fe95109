import {
  bearingDeg,
  distanceM,
  rulerAt,
  turnDeg,
} from '../../../src/core/geo/point';
import type { VehicleCategory } from '../../../src/core/vehicles/vehicles';
import { Arm, type Pose } from '../roads/arm';
import type { Network } from '../roads/network';

/** The lanes of one street, with the islands between them, lie within this of each other. */
const STREET_WIDTH_M = 30;
const PARALLEL_DEG = 25;
/** Lanes are compared this far in, where a fork has finished spreading. */
const COMPARED_AT_M = 60;
/** A lane beside this one joins the same cross street or fork, so it is a few junctions away. */
const SEARCH_M = 80;

function runsBeside(arm: Arm, pose: Pose): boolean {
  const points = arm.points();
  const { point, index, t } = rulerAt(pose.lat).pointOnLine(
    points.map(({ lat, lon }) => [lon, lat]),
    [pose.lon, pose.lat],
  );
  const endsBefore = index === points.length - 2 && t === 1;
  const bearing = bearingDeg(points[index]!, points[index + 1]!);
  return (
    !endsBefore &&
    distanceM(pose, { lon: point[0], lat: point[1] }) <= STREET_WIDTH_M &&
    Math.abs(turnDeg(pose.bearingDeg, bearing)) <= PARALLEL_DEG
  );
}

/**
 * The categories that have a lane of their own beside this arm. Wide streets are mapped as
 * separate ways for cars and motorbikes, closer together than GPS can tell apart.
 */
export function servedBeside(network: Network, arm: Arm): VehicleCategory[] {
  const pose = arm.poseAt(COMPARED_AT_M);
  const served: VehicleCategory[] = [];
  const junctions = new Set([network.verticesWith(arm.vertex)[0]!]);
  for (const junction of junctions) {
    for (const other of Arm.allAt(network, network.verticesWith(junction))) {
      if (other.way === arm.way) continue;
      if (runsBeside(other, pose)) served.push(...other.outbound.open);
      if (distanceM(pose, network.pointAt(other.end)) <= SEARCH_M) {
        junctions.add(network.verticesWith(other.end)[0]!);
      }
    }
  }
  return served;
}
