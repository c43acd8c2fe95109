import { STATION_LENGTH_M } from '../../../functions/src/routing/tolls';
import type { Hazard } from '../../../src/core/hazards/hazard';
import type { Tags } from '../../osm/elements';
import { isAtLeast, isTollBooth, nameOf } from '../../osm/roadTags';
import type { Extract } from '../extract';
import { faceSameWay, indexPoints, sidewaysM } from './nearby';
import { osmHazard } from './osmHazard';
import { passesThrough, type Pass } from './passes';

/** From one mapped lane of a station to the next. */
const LANE_GAP_M = 40;

const STATION_NAME = /thu phí|\bBOT\b/i;
const GATE_NAME =
  /(^|\s)(chợ|cảng|sân bay|nhà ga|bến xe|phà|(bãi|giữ|gửi|đỗ|đậu) xe|cổng|airport|parking|port)(\s|$)/i;

/** Car parks, ports, markets and airports map their gates as toll booths too. */
function chargesForRoad(tags: Tags, { way }: Pass, atFerry: boolean): boolean {
  const { road, toll } = way.rules;
  if (road.expressway) return true;
  if (road.class === 'service' || way.rules.private) return false;
  const name = nameOf(tags);
  // Stations on national roads bear place names such as Chợ Mới.
  if (road.class !== 'trunk' && GATE_NAME.test(name)) return false;
  if (STATION_NAME.test(name)) return true;
  return !atFerry && (toll || isAtLeast(road.class, 'secondary'));
}

function groupIntoStations(lanes: readonly Pass[]): Pass[][] {
  const lanesNear = indexPoints(lanes);
  const left = new Set(lanes);
  const stations: Pass[][] = [];
  for (const first of left) {
    left.delete(first);
    const station = [first];
    for (const lane of station) {
      const beside = lanesNear(first, STATION_LENGTH_M).filter(
        other =>
          faceSameWay(first, other) &&
          Math.abs(sidewaysM(lane, other)) <= LANE_GAP_M,
      );
      station.push(...beside.filter(other => left.delete(other)));
    }
    stations.push(station);
  }
  return stations;
}

/** The middle one of the lanes that paying vehicles use. */
function middleLane(station: Pass[]): Pass {
  const paying = station.filter(({ way, direction }) =>
    way.rules.road[direction].some(name => name !== 'motorcycle'),
  );
  const lanes = paying.length > 0 ? paying : station;
  const offset = (lane: Pass) => sidewaysM(station[0]!, lane);
  return lanes.toSorted((a, b) => offset(a) - offset(b))[
    (lanes.length - 1) >> 1
  ]!;
}

/** One hazard for each direction of each toll station. */
export function findTolls(extract: Extract): Hazard[] {
  const { features, network, nodes, ferryLandings, omissions } = extract;
  const booths = features.filter(({ tags }) => isTollBooth(tags));
  const ferriesNear = indexPoints(
    ferryLandings.flatMap(id => nodes.get(id) ?? []),
  );
  const gates = new Set<number>();
  const lanes = booths.flatMap(booth => {
    const atFerry = ferriesNear(booth, STATION_LENGTH_M).length > 0;
    const passes = passesThrough(network, booth.id);
    const tolled = passes.filter(p => chargesForRoad(booth.tags, p, atFerry));
    if (tolled.length === 0) {
      omissions.add('toll booth at a gate or off the road', `node ${booth.id}`);
      if (passes.length > 0) gates.add(booth.id);
    }
    return tolled;
  });

  // Often one lane alone bears the name, or a node beside the road does.
  const namedNear = indexPoints(
    booths.filter(({ id, tags }) => nameOf(tags) && !gates.has(id)),
  );
  return groupIntoStations(lanes).map(station => {
    const lane = middleLane(station);
    const [named] = namedNear(lane, STATION_LENGTH_M);
    const name = named ? nameOf(named.tags) : null;
    return osmHazard(station[0]!.key, lane, { kind: 'toll', name });
  });
}
