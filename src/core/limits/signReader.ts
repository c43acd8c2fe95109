import type { Surroundings } from '../alerts/surroundings';
import type { Mark } from '../alerts/roadside';
import { binds, setsLimit } from '../hazards/binds';
import type { Arc } from '../roads/graph';
import { isMainJunction } from '../roads/junctions';
import { postedLimit } from './posted';
import { afterSign, expired, NO_SIGNS, type Signs } from './signs';

/** A limit carries on over a junction if its sign is repeated this soon after. */
const REPEAT_M = 150;
/** The search for the sign behind the vehicle stops after this many arcs, or where the loaded roads do. */
const MOST_ARCS_BEHIND = 60;

/** A spot whose signs are already known. */
export interface Known {
  arc: Arc;
  alongM: number;
  signs: Signs;
}

/** Reads the limit and zone signs along roads, for one vehicle at one moment. */
export class SignReader {
  constructor(
    private readonly around: Surroundings,
    private readonly timeMs: number,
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

  along(signs: Signs, arc: Arc, fromM: number, toM: number): Signs {
    return this.on(arc, fromM, toM).reduce(
      (before, { hazard }) => afterSign(before, hazard),
      signs,
    );
  }

  /** What is left in force after going from one arc to the next. */
  across(signs: Signs, from: Arc, to: Arc): Signs {
    if (!this.around.straightOn.continues(from, to)) {
      const { last } = this.behind(to, -Infinity, null, 'limit');
      return last === signs.last ? signs : { ...signs, last };
    }
    const ends =
      signs.last && isMainJunction(from, to) && !this.isRepeated(signs, to);
    return ends ? expired(signs) : signs;
  }

  /**
   * What a driver would have passed who came along this road to a spot, from
   * `known` if that is on the way. A search for the limit alone ends at a junction.
   */
  behind(
    arc: Arc,
    alongM: number,
    known: Known | null,
    wanted: 'limit' | 'all',
  ): Signs {
    const arcs = [arc];
    let first = arc;
    while (!known?.arc.sameAs(first) && arcs.length < MOST_ARCS_BEHIND) {
      const before = this.around.straightOn.before(first);
      if (!before || before === arc) break;
      if (wanted === 'limit' && isMainJunction(before, first)) break;
      arcs.unshift((first = before));
    }
    const start = known?.arc.sameAs(first) ? known : null;
    return arcs.reduce((signs, piece, i) => {
      const fromM = i === 0 && start ? start.alongM : -Infinity;
      const next = arcs[i + 1];
      const atEnd = this.along(signs, piece, fromM, next ? Infinity : alongM);
      return next ? this.across(atEnd, piece, next) : atEnd;
    }, start?.signs ?? NO_SIGNS);
  }

  private isRepeated({ last }: Signs, after: Arc): boolean {
    const { straightOn, vehicle } = this.around;
    let arc: Arc | undefined = after;
    for (let leftM = REPEAT_M; arc && last && leftM > 0;) {
      const [next] = this.on(arc, -Infinity, leftM);
      if (next)
        return postedLimit(next.hazard, vehicle) === postedLimit(last, vehicle);
      leftM -= Math.max(1, arc.line.lengthM);
      arc = straightOn.from(arc)[0]?.arc;
    }
    return false;
  }
}
