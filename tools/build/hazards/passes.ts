import type { Direction } from '../../osm/access';
import type { Passage } from '../../osm/roadTags';
import { Arm, turnedRound, type Pose } from '../roads/arm';
import type { Network, Way } from '../roads/network';

/** One stream of traffic through a node. */
export interface Pass extends Pose {
  key: string;
  way: Way;
  direction: Direction;
}

export const carriesMotorTraffic = ({ open }: Passage): boolean =>
  open.some(category => category !== 'rudimentary');

/** The traffic that arrives at a node and, where the mapped road starts there, that leaves it. */
export function passesThrough(network: Network, nodeId: number): Pass[] {
  const arms = Arm.allAt(network, network.verticesOfNode(nodeId));
  const arriving = arms
    .filter(arm => carriesMotorTraffic(arm.inbound))
    .map(arm => ({
      ...turnedRound(arm.poseAt(0)),
      key: arm.key,
      way: arm.way,
      direction: arm.arrival,
    }));
  if (arms.length > 1 && arriving.length > 0) return arriving;
  const leaving = arms
    .filter(arm => carriesMotorTraffic(arm.outbound))
    .map(arm => ({
      ...arm.poseAt(0),
      key: `${arm.key}/leaving`,
      way: arm.way,
      direction: arm.departure,
    }));
  return [...arriving, ...leaving];
}
