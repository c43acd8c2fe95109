import type { Hazard } from '../../../src/core/hazards/hazard';
import type { OsmNode } from '../../osm/elements';
import { readSizeLimits } from '../../osm/restrictions';
import { nameOf } from '../../osm/roadTags';
import { TagReader } from '../../osm/tagReader';
import { parseCompassDeg, parseSpeedKmh } from '../../osm/values';
import type { Extract, Tagged } from '../extract';
import { turnedRound, type Pose } from '../roads/arm';
import { faceSameWay } from './nearby';
import { osmHazard, sizeSign, type Meaning } from './osmHazard';
import { passesThrough, type Pass } from './passes';

type Stream = Pose & { key: string };

/** What a sign tells the traffic that faces it and, for a town sign, the traffic behind it. */
interface Faces {
  front: Meaning;
  back?: Meaning;
}

function readFaces(reader: TagReader, key: string): Faces | null {
  const { tags } = reader;
  const sign = tags[key] ?? '';
  const name = nameOf(tags) || null;
  const entry: Meaning = { kind: 'zone_entry', name };
  const exit: Meaning = { kind: 'zone_exit', name };
  if (/R\.?420/.test(sign)) return { front: entry };
  if (/R\.?421/.test(sign)) return { front: exit };
  if (sign.includes('city_limit')) {
    return tags.city_limit === 'end'
      ? { front: exit, back: entry }
      : { front: entry, back: exit };
  }
  if (!/maxspeed|\bP\.?127\b/.test(sign)) return null;
  const valueKmh = reader.read('maxspeed', parseSpeedKmh);
  return valueKmh ? { front: { kind: 'speed_limit', valueKmh } } : null;
}

/** Splits traffic by the side of the sign that it sees. Null where the tags do not tell. */
function readSides(
  node: Tagged<OsmNode>,
  key: string,
  passes: Pass[],
): Record<keyof Faces, Stream[]> | null {
  const { id, lat, lon, tags } = node;
  const direction =
    key.split(':')[1] ?? tags['traffic_sign:direction'] ?? tags.direction ?? '';
  const split = <T extends Stream>(all: T[], faces: (one: T) => boolean) => ({
    front: all.filter(faces),
    back: all.filter(one => !faces(one)),
  });

  if (passes.length > 0 && ['forward', 'backward'].includes(direction)) {
    return split(passes, pass => pass.direction === direction);
  }
  const facingDeg = parseCompassDeg(direction);
  if (facingDeg !== null) {
    // A sign faces the traffic that it binds, so that traffic travels the opposite way.
    const behind = { lat, lon, bearingDeg: facingDeg, key: `${id}/back` };
    const before = { ...turnedRound(behind), key: `${id}/front` };
    const streams = passes.length > 0 ? passes : [before, behind];
    return split(streams, stream => faceSameWay(stream, before));
  }
  const oneWay = passes.length === 1;
  if (!tags[key]!.includes('city_limit')) {
    return oneWay || direction === 'both' ? split(passes, () => true) : null;
  }
  if (oneWay && tags.city_limit) return split(passes, () => true);
  const sides = split(passes, ({ way }) => way.rules.road.zone !== 'populated');
  return sides.front.length > 0 && sides.back.length > 0 ? sides : null;
}

/** Town signs, speed signs, size limits and level crossings that are mapped as nodes. */
export function findNodeSigns({
  features,
  network,
  omissions,
}: Extract): Hazard[] {
  const hazards: Hazard[] = [];
  const add = (streams: Stream[], meaning: Meaning) =>
    hazards.push(...streams.map(one => osmHazard(one.key, one, meaning)));

  for (const node of features) {
    const reader = new TagReader(node.tags);
    const passes = passesThrough(network, node.id);
    // With a bearing, a crossing on a side street stays silent on the road beside the railway.
    if (node.tags.railway === 'level_crossing') {
      add(passes, { kind: 'sign', subtype: 'level_crossing' });
    }
    for (const pass of passes) {
      for (const limit of readSizeLimits(reader, pass.direction)) {
        add([pass], sizeSign(limit));
      }
    }
    for (const suffix of ['', ':forward', ':backward']) {
      const key = `traffic_sign${suffix}`;
      const faces = readFaces(reader, key);
      if (!faces) continue;
      const sides = readSides(node, key, passes);
      if (!sides) {
        omissions.add('sign with no direction', `node ${node.id}`);
        continue;
      }
      add(sides.front, faces.front);
      if (faces.back) add(sides.back, faces.back);
    }
    omissions.addTags(node, reader.unread);
  }
  return hazards;
}
