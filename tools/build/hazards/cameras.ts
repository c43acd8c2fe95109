import { bearingDeg } from '../../../src/core/geo/point';
import type { CameraSubtype, Hazard } from '../../../src/core/hazards/hazard';
import { angleBetween } from '../../../src/core/roads/line';
import type { OsmElement, OsmRelation, Tags } from '../../osm/elements';
import { TagReader } from '../../osm/tagReader';
import { oneOf, parseSpeedKmh } from '../../osm/values';
import type { Extract } from '../extract';
import { osmHazard, type Meaning, type Place } from './osmHazard';
import { passesThrough } from './passes';

const parseEnforcement = oneOf<CameraSubtype>({
  maxspeed: 'violation',
  average_speed: 'violation',
  traffic_signals: 'red_light',
});

function subtypeOf(tags: Tags): CameraSubtype | null {
  const enforced = parseEnforcement(tags.enforcement ?? '');
  if (enforced) return enforced;
  if (tags.highway === 'speed_camera') return 'violation';
  return tags['surveillance:zone'] === 'traffic' ? 'monitoring' : null;
}

const nodesIn = ({ members }: OsmRelation, role: string): number[] =>
  members.filter(m => m.type === 'node' && m.role === role).map(m => m.ref);

/** Where a relation's device stands, facing as the traffic that comes from its `from` node. */
function placeOfDevice(
  { nodes, network }: Extract,
  device: number,
  from: number | undefined,
  to = device,
): Place | undefined {
  const at = nodes.get(device);
  const start = from === undefined || from === to ? undefined : nodes.get(from);
  if (!at || !start) return at && { ...at, bearingDeg: null };
  const straight = bearingDeg(start, nodes.get(to) ?? at);
  // The road may bend on the way, so its own direction at the device is the better figure.
  const [alongRoad = straight] = passesThrough(network, device)
    .map(pass => pass.bearingDeg)
    .sort((a, b) => angleBetween(straight, a) - angleBetween(straight, b));
  return { ...at, bearingDeg: alongRoad };
}

export function findCameras(extract: Extract): Hazard[] {
  const { features, relations, network, omissions } = extract;
  const hazards: Hazard[] = [];
  const tagsOfNode = new Map(features.map(node => [node.id, node.tags]));
  const inRelation = new Set<number>();

  function readCamera(element: OsmElement, tags: Tags): Meaning | null {
    const subtype = subtypeOf(tags);
    if (!subtype) return null;
    const reader = new TagReader(tags);
    const valueKmh = reader.read('maxspeed', parseSpeedKmh) ?? null;
    omissions.addTags(element, reader.unread);
    return { kind: 'camera', subtype, valueKmh };
  }

  for (const relation of relations) {
    const froms = nodesIn(relation, 'from');
    const to = froms.length === 1 ? nodesIn(relation, 'to')[0] : undefined;
    for (const device of nodesIn(relation, 'device')) {
      const tags = { ...tagsOfNode.get(device), ...relation.tags };
      const camera = readCamera(relation, tags);
      if (!camera) continue;
      inRelation.add(device);
      for (const from of froms.length > 0 ? froms : [undefined]) {
        const place = placeOfDevice(extract, device, from, to);
        if (place) hazards.push(osmHazard(`${device}<${from}`, place, camera));
      }
    }
  }

  for (const node of features) {
    const camera = !inRelation.has(node.id) && readCamera(node, node.tags);
    if (!camera) continue;
    // A compass direction says where the lens points, not whether it films fronts or backs.
    const passes = passesThrough(network, node.id);
    const watched =
      passes.length === 1
        ? passes[0]
        : passes.find(pass => pass.direction === node.tags.direction);
    const place = watched ?? { ...node, bearingDeg: null };
    hazards.push(osmHazard(String(node.id), place, camera));
  }
  return hazards;
}
