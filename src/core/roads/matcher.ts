import { Estimate, type Motion } from './estimate';
import type { Arc, RoadGraph } from './graph';
import { VERGE_M } from './ownership';
import type { Place, Trail } from './path';
import { rankOf, type StraightOn } from './straightOn';
import { distanceM } from '../geo/point';

// Costs are minus the log of a chance: each 1 makes a guess e times less likely.
const MOST_GUESSES = 8;
/** A guess this much worse than the best is dropped. */
const HOPELESS = 11;
/** Being on a road that no guess leads to: a U-turn, an unmapped link, or an earlier mistake. */
const LEAP = 6.5;
const TURN = 1.7;
/** For each class that a turn goes down, and each that a road leapt to is below the largest. */
const LOWER_CLASS = 0.25;
const MINOR_ROAD = 0.12;
/** What tells an elevated expressway from the street beneath: few drive over 80 km/h on the street. */
const STREET_MPS = 22;
const TOO_FAST_PER_M = 0.05;
// Drivers do break bans and maps do get them wrong, so these are costs and not walls.
const ENTER_CLOSED = 2;
const ENTER_WRONG_WAY = 5;
const CLOSED_PER_M = 0.01;
const WRONG_WAY_PER_M = 0.04;
const LEAVE_ROUTE = 3;

/** Roads that no guess leads to are tried this often, and whenever the best guess fits worse than `POOR_FIT`. */
const LEAP_EVERY_M = 60;
const POOR_FIT = 5;
/** After a longer gap there are too many ways round to try. */
const LONGEST_STEP_M = 400;
/** Bounds the work for one fix among tiny edges. */
const MOST_ARCS_TRIED = 150;
/** More arcs than two guesses stay apart for. */
const TRAIL_ARCS = 30;

interface Guess {
  trail: Trail;
  estimate: Estimate;
  cost: number;
}

/** What is known beforehand of the roads that this driver will take. */
interface Habits {
  straightOn: StraightOn;
  /** Whether an arc is off the route being followed. */
  strays(arc: Arc): boolean;
}

function entryCost(arc: Arc, { straightOn, strays }: Habits): number {
  if (straightOn.isWrongWay(arc)) return ENTER_WRONG_WAY;
  return (
    (straightOn.allows(arc) ? 0 : ENTER_CLOSED) +
    (strays(arc) ? LEAVE_ROUTE : 0)
  );
}

function turnCost(from: Arc, to: Arc, habits: Habits): number {
  const branch = habits.straightOn.from(from).find(({ arc }) => arc === to);
  return (
    (branch ? Math.min(TURN, -Math.log(branch.share)) : TURN) +
    LOWER_CLASS * Math.max(0, rankOf(to.road) - rankOf(from.road)) +
    Math.max(0, entryCost(to, habits) - entryCost(from, habits))
  );
}

/** The guesses for one fix: the best on each arc. */
class Round {
  readonly guesses: Guess[] = [];
  leastCost = Infinity;
  private arcsTried = 0;

  constructor(
    private readonly motion: Motion,
    private readonly habits: Habits,
  ) {}

  /** Tries a guess's own arc, and each that the vehicle could have reached from it. */
  follow(guess: Guess): void {
    const expected = guess.estimate.advanced(this.motion);
    const { alongM, reachM } = expected;
    const queue = [{ trail: guess.trail, startM: 0, cost: guess.cost }];
    for (let i = 0; i < queue.length && this.arcsTried < MOST_ARCS_TRIED; i++) {
      const { trail, startM, cost } = queue[i]!;
      if (cost > this.leastCost + HOPELESS) continue;
      this.arcsTried++;
      const endM = startM + trail.arc.line.lengthM;
      if (endM >= alongM - reachM) this.attempt(trail, expected, startM, cost);
      if (endM > alongM + reachM) continue;
      trail.arc.exits.forEach(arc =>
        queue.push({
          trail: { arc, fromM: 0, previous: trail },
          startM: endM,
          cost: cost + turnCost(trail.arc, arc, this.habits),
        }),
      );
    }
  }

  leapTo(arc: Arc, alongM: number, cost: number): void {
    this.attempt(
      { arc, fromM: alongM, previous: null },
      Estimate.around(alongM, this.motion),
      0,
      cost + entryCost(arc, this.habits) + MINOR_ROAD * rankOf(arc.road),
    );
  }

  private attempt(
    trail: Trail,
    expected: Estimate,
    startM: number,
    costSoFar: number,
  ): void {
    const { motion, guesses } = this;
    const { arc } = trail;
    let cost = costSoFar;
    if (!this.habits.straightOn.allows(arc)) {
      const perM = this.habits.straightOn.isWrongWay(arc)
        ? WRONG_WAY_PER_M
        : CLOSED_PER_M;
      cost += perM * motion.travelledM;
    }
    if (motion.speedMps > STREET_MPS && !arc.road.expressway) {
      cost += TOO_FAST_PER_M * (motion.speedMps - STREET_MPS) * motion.elapsedS;
    }
    let slot = 0;
    while (slot < guesses.length && guesses[slot]!.trail.arc !== arc) slot++;
    const toBeat = Math.min(
      guesses[slot]?.cost ?? Infinity,
      this.leastCost + HOPELESS,
    );
    if (cost >= toBeat) return;
    const estimate = expected.fit(arc.line, startM, motion, toBeat - cost);
    if (!estimate) return;
    const offsetM = distanceM(motion, arc.line.pointAt(estimate.alongM));
    if (offsetM > searchRadiusM(motion)) return;
    cost += estimate.cost;
    guesses[slot] = { trail, estimate, cost };
    if (cost < this.leastCost) this.leastCost = cost;
  }
}

const searchRadiusM = ({ driftM }: Motion): number =>
  Math.max(VERGE_M, 3.5 * driftM);

function shorten(trail: Trail): void {
  let last: Trail | null = trail;
  for (let i = 0; last && i < TRAIL_ARCS; i++) last = last.previous;
  if (last) last.previous = null;
}

/** Works out which road the vehicle is on, by carrying several guesses along the road graph. */
export class Matcher {
  private guesses: Guess[] = [];
  private revision: number;
  private sinceLeapM = 0;

  constructor(private readonly graph: RoadGraph) {
    this.revision = graph.revision;
  }

  /** Where the vehicle may be, likeliest first. Empty where no road is known. */
  update(motion: Motion, habits: Habits): Place[] {
    if (this.revision !== this.graph.revision) this.findArcsAgain();
    const round = new Round(motion, habits);
    if (motion.travelledM <= LONGEST_STEP_M) {
      this.guesses.forEach(guess => round.follow(guess));
    }

    this.sinceLeapM += motion.travelledM;
    const lost = round.guesses.length === 0;
    const doubtful =
      round.leastCost > POOR_FIT || this.sinceLeapM > LEAP_EVERY_M;
    if (lost || (doubtful && motion.headingDeg !== null)) {
      // However badly one fix fits, it takes a second for a leap to win.
      const cost = lost ? 0 : Math.max(LEAP, round.leastCost + 1);
      this.sinceLeapM = 0;
      this.graph
        .near(motion, searchRadiusM(motion))
        .forEach(({ arc, foot }) => {
          round.leapTo(arc, foot.alongM, cost);
          round.leapTo(arc.reverse, arc.line.lengthM - foot.alongM, cost);
        });
    }

    const { leastCost } = round;
    this.guesses = round.guesses
      .filter(({ cost }) => cost <= leastCost + HOPELESS)
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_GUESSES);
    let total = 0;
    this.guesses.forEach(guess => {
      guess.cost -= leastCost;
      total += Math.exp(-guess.cost);
    });
    if (this.guesses[0]) shorten(this.guesses[0].trail);
    return this.guesses.map(({ trail, estimate, cost }) => ({
      trail,
      alongM: estimate.alongM,
      belief: Math.exp(-cost) / total,
    }));
  }

  private findArcsAgain(): void {
    this.revision = this.graph.revision;
    this.guesses = this.guesses.flatMap(guess => {
      const arc = this.graph.current(guess.trail.arc);
      const fromM = guess.estimate.alongM;
      return arc
        ? { ...guess, trail: { arc, fromM, previous: guess.trail } }
        : [];
    });
  }
}
