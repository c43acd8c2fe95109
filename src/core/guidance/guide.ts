import type { DriveState } from '../alerts/types';
import type { Route, RouteStep, RouteToll } from '../api/geo';
import type { Prompt } from '../speech/prompt';

/** Seconds of travel, kept between two distances for a crawl and an expressway. */
type Lead = { seconds: number; minM: number; maxM: number };
/** Time to change lanes. */
const EARLY: Lead = { seconds: 40, minM: 300, maxM: 2000 };
/** Time to hear the sentence out and brake. */
const FINAL: Lead = { seconds: 10, minM: 60, maxM: 350 };
/** A turn this soon after another is told in the same sentence. */
const CHAINED: Lead = { seconds: 15, minM: 120, maxM: 400 };
/** A stop or the destination counts as reached from here: the car park is seldom at the pin. */
const REACHED_M = 30;

const leadM = ({ seconds, minM, maxM }: Lead, speedKmh: number) =>
  Math.min(maxM, Math.max(minM, (seconds * speedKmh) / 3.6));

const isStop = ({ maneuver }: RouteStep) =>
  maneuver === 'waypoint' || maneuver === 'arrive';

export interface Progress {
  step: RouteStep;
  toStepM: number;
  /** The manoeuvre that follows closely, if one does. */
  following: RouteStep | null;
  remainingM: number;
  remainingS: number;
  nextToll: RouteToll | null;
  alongM: number;
  waypointsLeft: number;
}

/** What one guidance sentence has to convey. */
export type Direction =
  | {
      type: 'turn';
      step: RouteStep;
      distanceM: number;
      following: RouteStep | null;
    }
  | { type: 'waypoint' | 'arrive' | 'reroute' };

/** Follows the engine's progress along a route, and decides when each direction is given. */
export class Guide {
  /** Null while the vehicle is off the route, and once it has arrived. */
  progress: Progress | null = null;
  private route!: Route;
  private next = 0;
  private nextToll = 0;
  private laterS = 0;
  private waypointsLeft = 0;
  private told: 'nothing' | 'early' | 'final' = 'nothing';

  constructor(
    route: Route,
    private readonly word: (direction: Direction) => string,
  ) {
    this.follow(route);
  }

  get arrived(): boolean {
    return this.next >= this.route.steps.length;
  }

  /** Changes route. A turn that both routes make next is not told again. */
  follow(route: Route): void {
    const later = route.steps.slice(1);
    if (later[0]?.instructionVi !== this.progress?.step.instructionVi) {
      this.told = 'nothing';
    }
    this.route = route;
    this.next = 1;
    this.nextToll = 0;
    this.laterS = later.reduce((sum, step) => sum + step.timeS, 0);
    this.waypointsLeft = later.filter(
      step => step.maneuver === 'waypoint',
    ).length;
    this.progress = this.progressAt(0, 0);
  }

  update({ route, speedKmh }: DriveState): Prompt[] {
    if (!route || this.arrived) return [];
    if (route.offRoute) {
      const justLeft = this.progress !== null;
      this.progress = null;
      return justLeft ? [this.news('reroute')] : [];
    }
    const prompts = this.advanceTo(route.alongM);
    this.progress = this.progressAt(route.alongM, speedKmh);
    const turn = this.progress && this.turnPrompt(this.progress, speedKmh);
    return turn ? [...prompts, turn] : prompts;
  }

  private advanceTo(alongM: number): Prompt[] {
    const { steps, tolls } = this.route;
    const prompts: Prompt[] = [];
    for (let step = steps[this.next]; step; step = steps[++this.next]) {
      if (alongM < step.alongM - (isStop(step) ? REACHED_M : 0)) break;
      this.told = 'nothing';
      this.laterS -= step.timeS;
      if (step.maneuver === 'arrive') prompts.push(this.news('arrive'));
      if (step.maneuver !== 'waypoint') continue;
      this.waypointsLeft--;
      // A trip resumed after a restart skips the stops that were made long before.
      if (alongM - step.alongM < FINAL.maxM)
        prompts.push(this.news('waypoint'));
    }
    while ((tolls[this.nextToll]?.alongM ?? Infinity) < alongM) this.nextToll++;
    return prompts;
  }

  private progressAt(alongM: number, speedKmh: number): Progress | null {
    const { steps, tolls } = this.route;
    const [current, step, after] = steps.slice(this.next - 1, this.next + 2);
    if (!current || !step) return null;
    const toStepM = step.alongM - alongM;
    const chained =
      after && after.alongM - step.alongM <= leadM(CHAINED, speedKmh);
    const stretchM = Math.max(1, step.alongM - current.alongM);
    return {
      step,
      toStepM,
      following: chained ? after : null,
      remainingM: steps.at(-1)!.alongM - alongM,
      remainingS: this.laterS + (current.timeS * toStepM) / stretchM,
      nextToll: tolls[this.nextToll] ?? null,
      alongM,
      waypointsLeft: this.waypointsLeft,
    };
  }

  private turnPrompt(
    { step, toStepM }: Progress,
    speedKmh: number,
  ): Prompt | null {
    const finalM = leadM(FINAL, speedKmh);
    const final = toStepM <= finalM && this.told !== 'final';
    // An early prompt just before the final one would only repeat it.
    const early =
      this.told === 'nothing' &&
      toStepM <= leadM(EARLY, speedKmh) &&
      toStepM > 2 * finalM;
    if (!final && !early) return null;
    this.told = final ? 'final' : 'early';
    return {
      key: 'turn',
      group: 'nav',
      priority: final ? 'imminent_turn' : 'other',
      sound: () => {
        if (this.progress?.step.instructionVi !== step.instructionVi)
          return null;
        const { toStepM: distanceM, following } = this.progress;
        return {
          tone: final ? 'turn' : null,
          text: this.word({ type: 'turn', step, distanceM, following }),
        };
      },
    };
  }

  private news(type: 'waypoint' | 'arrive' | 'reroute'): Prompt {
    return {
      key: type,
      group: 'nav',
      priority: 'imminent_turn',
      sound: () => ({ tone: null, text: this.word({ type }) }),
    };
  }
}
