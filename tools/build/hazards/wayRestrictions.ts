import type { Hazard } from '../../../src/core/hazards/hazard';
import type { RoadClass } from '../../../src/core/roads/road';
import type { VehicleCategory } from '../../../src/core/vehicles/vehicles';
import { withProgress } from '../../cli/progress';
import type { Ban } from '../../osm/restrictions';
import { ALLEY_NAME, isAtLeast, type Passage } from '../../osm/roadTags';
import { Arm } from '../roads/arm';
import type { Network, Way } from '../roads/network';
import { Lanes } from './lanes';
import { banSign, osmHazard, sizeSign, type Meaning } from './osmHazard';
import { carriesMotorTraffic } from './passes';

/** Far enough in to belong to this road and not to the junction. */
const SIGN_INSIDE_M = 10;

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
  warned: (feeder: Arm) => boolean,
  repeatFor: RoadClass | null,
): boolean {
  const unwarned = feeders.filter(feeder => !warned(feeder));
  return (
    unwarned.length === feeders.length ||
    unwarned.some(
      ({ way }) => repeatFor && isAtLeast(way.rules.road.class, repeatFor),
    )
  );
}

const isUnder = (ban: Ban, category: VehicleCategory) => (feeder: Arm) =>
  feeder.inbound.bans.some(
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
        ({ inbound }) =>
          inbound.sizeLimits.some(
            l => l.subtype === subtype && l.value <= value,
          ),
        isAtLeast(own, 'tertiary') ? 'tertiary' : own,
      ),
    )
    .map(sizeSign);
}

const feedersOf = (others: Arm[], category: VehicleCategory): Arm[] =>
  others.filter(other => other.inbound.flow.includes(category));

function overtakingBanBegins(arm: Arm, others: Arm[], ban: Ban) {
  if (!carriesMotorTraffic(arm.outbound)) return [];
  return ban.categories.filter(category =>
    needsSign(feedersOf(others, category), isUnder(ban, category), null),
  );
}

function entryBanBegins(arm: Arm, others: Arm[], ban: Ban) {
  const barsCars = ban.categories.includes('car_under9');
  if (barsCars && ban.hours === null && isAlley(arm.way)) return [];
  const { expressway } = arm.way.rules.road;
  return ban.categories.filter(category => {
    const feeders = feedersOf(others, category);
    // Car lanes often get no sign, so a rider who comes by one still needs the expressway's.
    const warned = (feeder: Arm) =>
      isUnder(ban, category)(feeder) &&
      (!expressway || feeder.way.rules.road.expressway);
    const repeatFor = expressway ? 'residential' : 'tertiary';
    return feeders.length > 0 && needsSign(feeders, warned, repeatFor);
  });
}

function signsOn(arm: Arm, others: Arm[], lanes: Lanes): Meaning[] {
  const banSigns = arm.outbound.bans.flatMap(ban => {
    const bound =
      ban.subtype === 'no_entry'
        ? entryBanBegins(arm, others, ban).filter(
            category => !lanes.carriesOnBeside(arm, others, ban, category),
          )
        : overtakingBanBegins(arm, others, ban);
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
  if (restricted.length === 0) return hazards;
  const lanes = new Lanes(network);
  for (const { first, last } of withProgress('Placing signs', restricted)) {
    for (let vertex = first; vertex <= last; vertex++) {
      const inside = vertex > first && vertex < last;
      if (inside && !network.isShared(vertex)) continue;
      const arms = Arm.allAt(network, network.verticesWith(vertex));
      for (const arm of arms.filter(one => one.vertex === vertex)) {
        const others = arms.filter(other => other !== arm);
        for (const sign of signsOn(arm, others, lanes)) {
          const place = arm.poseAt(SIGN_INSIDE_M);
          hazards.push(osmHazard(`${arm.key}/way`, place, sign));
        }
      }
    }
  }
  return hazards;
}
