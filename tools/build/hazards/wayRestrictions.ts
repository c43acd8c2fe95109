import type { Hazard } from '../../../src/core/hazards/hazard';
import type { RoadClass } from '../../../src/core/roads/road';
import type { VehicleCategory } from '../../../src/core/vehicles/vehicles';
import type { Ban } from '../../osm/restrictions';
import { isAtLeast, type Passage } from '../../osm/roadTags';
import { withProgress } from '../../cli/progress';
import { Arm } from '../roads/arm';
import type { Network, Way } from '../roads/network';
import { servedBeside } from './laneBeside';
import { banSign, osmHazard, sizeSign, type Meaning } from './osmHazard';
import { carriesMotorTraffic } from './passes';

/** Far enough in to belong to this road and not to the junction. */
const SIGN_INSIDE_M = 10;

const ALLEY_NAME = /^(hẻm|ngõ|ngách|kiệt)\s/i;

/** Thousands of alleys are tagged as closed to cars because no car fits. None has a sign. */
const isAlley = ({ name, rules: { road } }: Way): boolean =>
  road.class === 'service' ||
  (road.class === 'residential' && (!name || ALLEY_NAME.test(name)));

/**
 * Whether a restriction needs a sign here, given the roads that lead in: where its run begins,
 * and again within the run only where a road of the given class brings drivers who saw none.
 */
function needsSign(
  feeders: Arm[],
  holdsOn: (passage: Passage) => boolean,
  repeatFor: RoadClass | null,
): boolean {
  const unwarned = feeders.filter(feeder => !holdsOn(feeder.inbound));
  return (
    unwarned.length === feeders.length ||
    unwarned.some(
      ({ way }) => repeatFor && isAtLeast(way.rules.road.class, repeatFor),
    )
  );
}

const bans = (ban: Ban, category: VehicleCategory) => (passage: Passage) =>
  passage.bans.some(
    ({ subtype, categories, hours }) =>
      subtype === ban.subtype &&
      categories.includes(category) &&
      (hours === null || hours === ban.hours),
  );

function sizeSigns(arm: Arm, others: Arm[]): Meaning[] {
  if (!carriesMotorTraffic(arm.outbound)) return [];
  const feeders = others.filter(other => carriesMotorTraffic(other.inbound));
  const own = arm.way.rules.road.class;
  return arm.outbound.sizeLimits
    .filter(({ subtype, value }) =>
      needsSign(
        feeders,
        ({ sizeLimits }) =>
          sizeLimits.some(l => l.subtype === subtype && l.value <= value),
        isAtLeast(own, 'tertiary') ? 'tertiary' : own,
      ),
    )
    .map(sizeSign);
}

/** Those whom a ban newly binds on this arm. */
function newlyBound(
  network: Network,
  arm: Arm,
  others: Arm[],
  ban: Ban,
): VehicleCategory[] {
  const feedersOf = (category: VehicleCategory) =>
    others.filter(other => other.inbound.flow.includes(category));
  if (ban.subtype === 'no_overtaking') {
    if (!carriesMotorTraffic(arm.outbound)) return [];
    return ban.categories.filter(c =>
      needsSign(feedersOf(c), bans(ban, c), null),
    );
  }

  if (
    ban.hours === null &&
    ban.categories.includes('car_under9') &&
    isAlley(arm.way)
  )
    return [];
  const bound = ban.categories.filter(category => {
    const feeders = feedersOf(category);
    return (
      feeders.length > 0 && needsSign(feeders, bans(ban, category), 'tertiary')
    );
  });
  if (bound.length === 0 || ban.hours || arm.way.rules.road.expressway) {
    return bound;
  }
  const served = servedBeside(network, arm);
  return bound.filter(category => !served.includes(category));
}

function signsOn(network: Network, arm: Arm, others: Arm[]): Meaning[] {
  const banSigns = arm.outbound.bans.flatMap(ban => {
    const bound = newlyBound(network, arm, others, ban);
    return bound.length > 0 ? banSign(ban.subtype, bound, ban.hours) : [];
  });
  return [...sizeSigns(arm, others), ...banSigns];
}

const isRestricted = (passage: Passage): boolean =>
  passage.bans.length + passage.sizeLimits.length > 0;

/** Size limits, entry bans and overtaking bans that are mapped on ways, as signs where they begin. */
export function findWayRestrictions(network: Network): Hazard[] {
  const hazards: Hazard[] = [];
  const restricted = network.ways.filter(
    ({ rules }) => isRestricted(rules.forward) || isRestricted(rules.backward),
  );
  for (const { first, last } of withProgress('Placing signs', restricted)) {
    for (let vertex = first; vertex <= last; vertex++) {
      if (vertex > first && vertex < last && !network.isShared(vertex))
        continue;
      const arms = Arm.allAt(network, network.verticesWith(vertex));
      for (const arm of arms.filter(one => one.vertex === vertex)) {
        const others = arms.filter(other => other !== arm);
        for (const sign of signsOn(network, arm, others)) {
          const place = arm.poseAt(SIGN_INSIDE_M);
          hazards.push(osmHazard(`${arm.key}/way`, place, sign));
        }
      }
    }
  }
  return hazards;
}
