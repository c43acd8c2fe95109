import { turnDeg } from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import {
  banOnTurning,
  TURN_BANS,
  type TurnBan,
} from '../../../src/core/hazards/signs';
import { indexInSorted } from '../../osm/column';
import type { OsmRelation } from '../../osm/elements';
import { TagReader } from '../../osm/tagReader';
import { readTurnRules, type TurnRule } from '../../osm/turnRules';
import type { Extract } from '../extract';
import { Arm, turnedRound } from '../roads/arm';
import type { Network } from '../roads/network';
import { banSign, osmHazard } from './osmHazard';

const SIGN_BEFORE_JUNCTION_M = 15;
/** An exit's direction is taken this far out, past the curve of the kerb. */
const EXIT_SEEN_AT_M = 30;

/** Where a restricted manoeuvre starts. */
interface Junction {
  approach: Arm;
  /** The other arms. */
  exits: Arm[];
  /** Those of them that the relation leads into. */
  named: Arm[];
}

const membersOf = (relation: OsmRelation, role: string, type: string) =>
  relation.members
    .filter(member => member.role === role && member.type === type)
    .map(member => member.ref);

function banOnTaking(approach: Arm, exit: Arm): TurnBan {
  return banOnTurning(
    turnDeg(
      turnedRound(approach.poseAt(SIGN_BEFORE_JUNCTION_M)).bearingDeg,
      exit.poseAt(EXIT_SEEN_AT_M).bearingDeg,
    ),
  );
}

function bansOf(
  { restriction, categories }: TurnRule,
  { approach, exits, named }: Junction,
): TurnBan[] {
  const signed = TURN_BANS.find(ban => ban === restriction);
  if (signed) return [signed];
  const turnsInto = (arms: Arm[]) =>
    arms.map(arm => banOnTaking(approach, arm));
  if (!restriction.startsWith('only_')) return turnsInto(named);
  const allowed = [restriction.replace('only_', 'no_'), ...turnsInto(named)];
  const usable = exits.filter(({ outbound }) =>
    outbound.open.some(category => categories.includes(category)),
  );
  return turnsInto(usable).filter(ban => !allowed.includes(ban));
}

/** Null unless the relation singles out one approach along the way with these vertices. */
function junctionOf(
  network: Network,
  relation: OsmRelation,
  fromVertices: number[],
): Junction | null {
  const [viaNode] = membersOf(relation, 'via', 'node');
  const viaWays = membersOf(relation, 'via', 'way');
  const next = viaWays.length > 0 ? viaWays : membersOf(relation, 'to', 'way');

  const junctions = fromVertices.flatMap(vertex => {
    const arms = Arm.allAt(network, network.verticesWith(vertex));
    return arms
      .filter(arm => arm.vertex === vertex && arm.inbound.flow.length > 0)
      .map(approach => {
        const exits = arms.filter(arm => arm !== approach);
        const named = exits.filter(arm => next.includes(arm.way.id));
        return { approach, exits, named };
      })
      .filter(({ named }) =>
        viaNode === undefined
          ? named.length > 0
          : network.nodeIdAt(vertex) === viaNode,
      );
  });
  return junctions.length === 1 ? junctions[0]! : null;
}

/** One sign for each turn and set of hours, however many rules or exits lead to it. */
function signsAt(source: string, junction: Junction, rules: TurnRule[]) {
  const place = turnedRound(junction.approach.poseAt(SIGN_BEFORE_JUNCTION_M));
  return TURN_BANS.flatMap(ban => {
    const causes = rules.filter(rule => bansOf(rule, junction).includes(ban));
    return Array.from(new Set(causes.map(rule => rule.hours)), hours => {
      const categories = causes
        .filter(rule => rule.hours === hours)
        .flatMap(rule => rule.categories);
      return osmHazard(source, place, banSign(ban, categories, hours));
    });
  });
}

export function findTurnBans({
  relations,
  network,
  omissions,
}: Extract): Hazard[] {
  const wayIds = Float64Array.from(network.ways, way => way.id);
  function verticesOfWay(id: number): number[] {
    const vertices: number[] = [];
    for (let at = indexInSorted(wayIds, id); wayIds[at] === id; at++) {
      const { first, last } = network.ways[at]!;
      for (let vertex = first; vertex <= last; vertex++) vertices.push(vertex);
    }
    return vertices;
  }

  return relations.flatMap(relation => {
    const reader = new TagReader(relation.tags);
    const rules = readTurnRules(reader);
    omissions.addTags(relation, reader.unread);
    if (rules.length === 0) return [];
    const signs = membersOf(relation, 'from', 'way').flatMap(from => {
      const junction = junctionOf(network, relation, verticesOfWay(from));
      const source = `${relation.id}/${junction?.approach.key}`;
      return junction ? signsAt(source, junction, rules) : [];
    });
    if (signs.length === 0) {
      omissions.add(
        'turn ban that fits no junction',
        `relation ${relation.id}`,
      );
    }
    return signs;
  });
}
