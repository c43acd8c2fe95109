import type { Vehicle } from '../vehicles/vehicles';
import type { Arc } from './graph';
import { angleBetween } from './line';
import { ROAD_CLASSES, type Road } from './road';

/** A sharper change of direction at a junction is a turn. */
const STRAIGHT_DEG = 45;
/** A road that keeps its name may bend this much at a junction. */
const BEND_DEG = 70;
const DOUBLING_BACK_DEG = 130;
/** A roundabout has a straight-on exit only if one lies this nearly opposite. */
const ACROSS_DEG = 20;

// What makes one way on likelier than another, counted in degrees of turn.
const SAME_NAME_DEG = 20;
const SAME_WAY_DEG = 10;
const LOWER_CLASS_DEG = 12;
const RAMP_DEG = 25;
/** Each such step makes a way on e times less likely. */
const DOUBT_DEG = 10;

/** Where even the likeliest way on veers this much, or is on a roundabout, a comparable road is as good a guess. */
const VEER_DEG = 33;
const VEER_SHARE = 0.4;
const COMPARABLE_CLASSES = 2;
/** Drivers slow down for a roundabout and may leave by any exit, so what lies beyond it can wait. */
const ACROSS_SHARE = 0.15;

/** More pieces than any real roundabout has. */
const RING_ARCS = 40;

export interface Branch {
  arc: Arc;
  /** How much of the belief in a path carries on along it: 1 for a plain straight on. */
  share: number;
}

export const sameName = (a: Road, b: Road): boolean =>
  (a.name !== '' && a.name === b.name) || (a.ref !== '' && a.ref === b.ref);

/** Many country roads have no name, and only their class tells them from a lane. */
const oneRoad = (a: Road, b: Road): boolean =>
  sameName(a, b) ||
  (a.name === b.name && a.class === b.class && a.link === b.link);

export const rankOf = (road: Road): number => ROAD_CLASSES.indexOf(road.class);

function reluctanceDeg(from: Arc, to: Arc, turnDeg: number): number {
  return (
    turnDeg +
    LOWER_CLASS_DEG * Math.max(0, rankOf(to.road) - rankOf(from.road)) +
    (to.road.link && !from.road.link ? RAMP_DEG : 0) -
    (oneRoad(from.road, to.road) ? SAME_NAME_DEG : 0) -
    (from.edge.wayId === to.edge.wayId ? SAME_WAY_DEG : 0)
  );
}

/** Those of the exits that count as straight on, likeliest first. */
function weigh(from: Arc, exits: readonly Arc[]): Branch[] {
  const { endDeg, road } = from;
  const options: { arc: Arc; turnDeg: number; costDeg: number }[] = [];
  exits.forEach(arc => {
    const turnDeg = angleBetween(endDeg, arc.startDeg);
    if (
      turnDeg <= STRAIGHT_DEG ||
      (turnDeg <= BEND_DEG && oneRoad(road, arc.road))
    ) {
      options.push({
        arc,
        turnDeg,
        costDeg: reluctanceDeg(from, arc, turnDeg),
      });
    }
  });
  options.sort((a, b) => a.costDeg - b.costDeg);
  const tempts = (arc: Arc) =>
    rankOf(arc.road) <= rankOf(road) + COMPARABLE_CLASSES;
  return options.map(({ arc, turnDeg, costDeg }) => {
    const veers =
      (turnDeg > VEER_DEG || road.roundabout) &&
      exits.some(other => other !== arc && tempts(other));
    const share = Math.exp((options[0]!.costDeg - costDeg) / DOUBT_DEG);
    return { arc, share: veers ? share * VEER_SHARE : share };
  });
}

const isDriveway = (from: Arc, { road }: Arc): boolean =>
  road.class === 'service' && from.road.class !== 'service';

const roundTheRing = (arc: Arc): Arc | undefined =>
  arc.exits.find(exit => exit.road.roundabout && exit.hasTraffic);

/** Where one vehicle goes at each junction if its driver keeps straight on. */
export class StraightOn {
  private readonly branches = new Map<Arc, readonly Branch[]>();
  private readonly ringExits = new Map<Arc, Arc | undefined>();

  constructor(private readonly vehicle: Vehicle) {}

  allows({ classes, road }: Arc): boolean {
    return (
      classes.includes(this.vehicle.class) &&
      (this.vehicle.expressway || !road.expressway)
    );
  }

  /** Many one-way streets are two-way for motorcycles. */
  isWrongWay(arc: Arc): boolean {
    return !arc.hasTraffic || (!this.allows(arc) && this.allows(arc.reverse));
  }

  /**
   * The ways on from an arc, likeliest first: none at a T-junction or a dead end.
   * On a roundabout they depend on `approach`, the arc that led onto it.
   */
  from(arc: Arc, approach: Arc | null = null): readonly Branch[] {
    let branches = this.branches.get(arc);
    if (!branches) this.branches.set(arc, (branches = this.choose(arc)));
    if (arc.road.roundabout && approach) {
      const exit = this.across(approach);
      const next =
        exit && (arc.exits.includes(exit) ? exit : roundTheRing(arc));
      if (next) return [{ arc: next, share: next === exit ? ACROSS_SHARE : 1 }];
    }
    return branches;
  }

  knows(arc: Arc): boolean {
    return this.branches.has(arc);
  }

  /** Whether going from one arc to the next is staying on a road, as against turning off it. */
  continues(from: Arc, to: Arc): boolean {
    if (from.edge.wayId === to.edge.wayId) return true;
    if (from.road.link !== to.road.link) return false;
    // Where a side street meets a one-way road, the only way on is still a turn.
    const isJunction = from.exits.some(
      arc => arc !== to && !isDriveway(from, arc),
    );
    if (isJunction && angleBetween(from.endDeg, to.startDeg) > BEND_DEG)
      return false;
    return this.from(from).some(
      ({ arc }, i) => arc === to && (i === 0 || sameName(from.road, to.road)),
    );
  }

  /** The arc before this one on the same road. */
  before(arc: Arc): Arc | undefined {
    const feeders = arc.reverse.exits.filter(
      ({ reverse }) => reverse.hasTraffic && this.continues(reverse, arc),
    );
    return (weigh(arc.reverse, feeders)[0]?.arc ?? feeders[0])?.reverse;
  }

  private choose(from: Arc): Branch[] {
    const exits = from.exits.filter(arc => !this.isWrongWay(arc));
    if (exits.length === 1) return [{ arc: exits[0]!, share: 1 }];

    const allowed = exits.filter(arc => this.allows(arc));
    let branches = weigh(from, allowed);
    // A closed road straight ahead is still where the driver is heading, and its sign matters.
    if (branches.length === 0 && allowed.length < exits.length) {
      branches = weigh(from, exits);
    }
    if (branches[0] && !isDriveway(from, branches[0].arc)) return branches;

    // A corner is no turn if the only other choices are a driveway or doubling back.
    const streets = allowed.filter(arc => !isDriveway(from, arc));
    const onward =
      streets.length > 1
        ? streets.filter(
            arc => angleBetween(from.endDeg, arc.startDeg) < DOUBLING_BACK_DEG,
          )
        : streets;
    return onward.length === 1 ? [{ arc: onward[0]!, share: 1 }] : branches;
  }

  /** The exit of a roundabout that best carries on from the road leading onto it. */
  private across(approach: Arc): Arc | undefined {
    if (!this.ringExits.has(approach)) {
      const ring: Arc[] = [];
      let arc = roundTheRing(approach);
      while (arc && !ring.includes(arc) && ring.length < RING_ARCS) {
        ring.push(arc);
        arc = roundTheRing(arc);
      }
      const exits = ring
        .flatMap(piece => piece.exits)
        .filter(
          exit =>
            !exit.road.roundabout &&
            this.allows(exit) &&
            exit.road.name === approach.road.name &&
            angleBetween(approach.endDeg, exit.startDeg) <= ACROSS_DEG,
        );
      this.ringExits.set(approach, weigh(approach, exits)[0]?.arc);
    }
    return this.ringExits.get(approach);
  }
}
