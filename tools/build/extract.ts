import type { OsmNode, OsmRelation, Tags } from '../osm/elements';
import { NodeCollector, type NodeIndex } from '../osm/nodeIndex';
import { readOsm } from '../osm/read';
import { isTollBooth, readWay } from '../osm/roadTags';
import { Omissions } from './omissions';
import { NetworkCollector, type Network } from './roads/network';

export type Tagged<Element> = Element & { tags: Tags };

/** What road cells and hazards need from an OSM file. */
export interface Extract {
  nodes: NodeIndex;
  network: Network;
  /** The nodes that may be hazards, in id order. */
  features: Tagged<OsmNode>[];
  /** Turn restrictions and enforcement relations, in id order. */
  relations: Tagged<OsmRelation>[];
  /** The nodes at which ferry routes end. */
  ferryLandings: number[];
  omissions: Omissions;
}

const FEATURE_KEY = /^(traffic_sign|max(height|width|weight)|enforcement)/;

const isFeature = (tags: Tags): boolean =>
  tags.highway === 'speed_camera' ||
  isTollBooth(tags) ||
  tags.railway === 'level_crossing' ||
  tags.man_made === 'surveillance' ||
  Object.keys(tags).some(key => FEATURE_KEY.test(key));

const inIdOrder = <T extends { id: number }>(byId: Map<number, T>): T[] =>
  [...byId.values()].sort((a, b) => a.id - b.id);

/** Reads the file once. Its elements may come in any order. */
export async function readExtract(file: string): Promise<Extract> {
  const positions = new NodeCollector();
  const roads = new NetworkCollector();
  const features = new Map<number, Tagged<OsmNode>>();
  const relations = new Map<number, Tagged<OsmRelation>>();
  const ferryLandings: number[] = [];
  const omissions = new Omissions();

  for await (const batch of readOsm(file, 'Reading roads')) {
    for (const element of batch) {
      const { id, tags } = element;
      if (element.type === 'node') positions.add(element);
      if (!tags) continue;
      if (element.type === 'node') {
        if (isFeature(tags)) features.set(id, { ...element, tags });
        if (tags.amenity === 'ferry_terminal') ferryLandings.push(id);
      } else if (element.type === 'way') {
        const { refs } = element;
        if (tags.route === 'ferry')
          ferryLandings.push(...refs.slice(0, 1), ...refs.slice(-1));
        const rules = readWay(tags);
        if (!rules) continue;
        roads.add(element, rules);
        omissions.addTags(element, rules.unread);
      } else if (/^(restriction|enforcement)/.test(tags.type ?? '')) {
        relations.set(id, { ...element, tags });
      }
    }
  }

  const nodes = positions.finish();
  return {
    nodes,
    network: roads.finish(nodes, wayId =>
      omissions.add('stretch of road with missing nodes', `way ${wayId}`),
    ),
    features: inIdOrder(features),
    relations: inIdOrder(relations),
    ferryLandings,
    omissions,
  };
}
