import type { Mark } from '../alerts/roadside';
import type { Surroundings } from '../alerts/surroundings';
import { boundsAround, distanceM, type LatLon } from '../geo/point';
import { binds, setsLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Arc } from '../roads/graph';
import { isMainJunction } from '../roads/junctions';
import { VERGE_M } from '../roads/ownership';
import { postedLimit } from './posted';
import { afterSign, expired, NO_SIGNS, type Signs } from './signs';

/** A limit carries on over a junction if its sign is repeated this soon after. */
const REPEAT_M = 150;
/** The search for the sign behind the vehicle stops after this many arcs, or where the loaded roads do. */
const MOST_ARCS_BEHIND = 60;
/** A sign further off may be missing only because its cell was let go. */
const SURELY_LOADED_M = 1500;

/** A spot on a road, and the signs in force there. */
export interface Known {
  arc: Arc;
  alongM: number;
  signs: Signs;
}

/** Reads the limit and zone signs along roads, for one vehicle at one moment. */
export class SignReader {
  constructor(
    readonly around: Surroundings,
    readonly timeMs: number,
  ) {}

  /** Those after `fromM`, up to and including `toM`. */
  on(arc: Arc, fromM: number, toM: number): readonly Mark[] {
    const marks = this.around.roadside.onArc(arc, fromM, toM);
    if (marks.length === 0) return marks;
    return marks.filter(
      ({ hazard, alongM }) =>
        alongM > fromM &&
        alongM <= toM &&
        setsLimit(hazard) &&
        binds(hazard, this.around.vehicle, this.timeMs),
    );
  }

  /** Further along the same arc. */
  onTo({ arc, alongM, signs }: Known, toM: number): Known {
    for (const { hazard } of this.on(arc, alongM, toM)) {
      signs = afterSign(signs, hazard);
    }
    return { arc, alongM: Math.max(alongM, toM), signs };
  }

  /** To the end of the arc, and into the next. */
  into(known: Known, next: Arc): Known {
    const { signs } = this.onTo(known, Infinity);
    return {
      arc: next,
      alongM: -Infinity,
      signs: this.across(signs, known.arc, next),
    };
  }

  /** What is left in force after going from the end of one arc into the next. */
  across(signs: Signs, from: Arc, to: Arc): Signs {
    if (!this.around.straightOn.continues(from, to)) {
      const last = this.limitSignBehind(to, -Infinity);
      return last === signs.last ? signs : { ...signs, last };
    }
    const ends =
      signs.last &&
      isMainJunction(from, to) &&
      !this.isRepeated(signs.last, to);
    return ends ? expired(signs) : signs;
  }

  /** What a driver would have passed who came along this road to a spot, from `known` if that is on the way. */
  behind(arc: Arc, alongM: number, known: Known | null): Signs {
    const arcs = this.roadBehind(arc, (_, first) => !known?.arc.sameAs(first));
    const isOnTheWay =
      known?.arc.sameAs(arcs[0]!) &&
      (arcs.length > 1 || known.alongM < alongM + VERGE_M);
    return this.read(arcs, alongM, isOnTheWay ? known : null);
  }

  /** The same for the limit alone, which needs no search beyond the last junction. */
  limitSignBehind(arc: Arc, alongM: number): Hazard | null {
    const arcs = this.roadBehind(arc, (from, to) => !isMainJunction(from, to));
    return this.read(arcs, alongM, null).last;
  }

  /** A sign as the data now has it, or null if it has been withdrawn. */
  stillStanding(sign: Hazard | null, vehicleAt: LatLon): Hazard | null {
    if (!sign || distanceM(sign, vehicleAt) > SURELY_LOADED_M) return sign;
    const near = this.around.world.hazards.search(boundsAround(sign, VERGE_M));
    return near.find(({ id }) => id === sign.id) ?? null;
  }

  private roadBehind(arc: Arc, goesOn: (from: Arc, to: Arc) => boolean): Arc[] {
    const arcs = [arc];
    while (arcs.length < MOST_ARCS_BEHIND) {
      const before = this.around.straightOn.before(arcs[0]!);
      if (!before || before === arc || !goesOn(before, arcs[0]!)) break;
      arcs.unshift(before);
    }
    return arcs;
  }

  private read(
    [first, ...rest]: Arc[],
    alongM: number,
    from: Known | null,
  ): Signs {
    const start = { alongM: -Infinity, signs: NO_SIGNS, ...from, arc: first! };
    const last = rest.reduce((known, arc) => this.into(known, arc), start);
    return this.onTo(last, alongM).signs;
  }

  private isRepeated(sign: Hazard, after: Arc): boolean {
    const { straightOn, vehicle } = this.around;
    let arc: Arc | undefined = after;
    let leftM = REPEAT_M;
    while (arc && leftM > 0) {
      const [next] = this.on(arc, -Infinity, leftM);
      if (next) {
        return postedLimit(next.hazard, vehicle) === postedLimit(sign, vehicle);
      }
      leftM -= Math.max(1, arc.line.lengthM);
      arc = straightOn.from(arc)[0]?.arc;
    }
    return false;
  }
}
