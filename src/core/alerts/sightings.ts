import type { LatLon } from '../geo/point';
import { binds, closesRoad, isSizeLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import { VERGE_M } from '../roads/ownership';
import { EVEN_FORK, type Leg } from '../roads/path';
import type { Situation } from './locator';
import type { Mark } from './roadside';
import { findHazardsNearLine } from './straightLine';
import type { Surroundings } from './surroundings';

/** A turn into a closed road shows only once the vehicle is past the sign at its mouth. */
const JUST_ENTERED_M = 40;

/** A hazard that concerns the vehicle, on a path that it may take. */
export interface Sighting {
  hazard: Hazard;
  /** Along the likeliest of those paths. Negative for the sign of a closed road just entered. */
  distanceM: number;
  /** Summed over those paths. */
  belief: number;
  /** It is on the likeliest path of all. */
  likeliest: boolean;
  sideRoad: boolean;
}

class Sightings {
  private readonly found = new Map<Hazard, Sighting>();
  likeliest = true;

  constructor(
    private readonly around: Surroundings,
    private readonly timeMs: number,
    private readonly horizonM: number,
  ) {}

  nearestFirst(): Sighting[] {
    return Array.from(this.found.values()).sort(
      (a, b) => a.distanceM - b.distanceM,
    );
  }

  addMarks(marks: readonly Mark[], startM: number, belief: number): void {
    for (let i = 0; i < marks.length; i++) {
      const { hazard, alongM } = marks[i]!;
      this.add(hazard, startM + alongM, belief, false);
    }
  }

  addPath(path: readonly Leg[]): void {
    const { roadside } = this.around;
    for (let i = 0; i < path.length; i++) {
      const { arc, startM, belief } = path[i]!;
      const fromM = -JUST_ENTERED_M - startM;
      const marks = roadside.onArc(arc, fromM, this.horizonM - startM);
      if (marks.length > 0) this.addMarks(marks, startM, belief);
    }
  }

  /** A size limit up a side road is only shown, but a rider is told of an expressway ramp that forks off. */
  addSideRoads(path: readonly Leg[], withinM: number): void {
    const { roadside, straightOn } = this.around;
    path.forEach(({ arc, startM, belief }, i) => {
      const endM = startM + arc.line.lengthM;
      if (endM > withinM || endM < 0) return;
      roadside.justBeyond(arc).forEach(mark => {
        if (mark.arc === path[i + 1]?.arc || this.found.has(mark.hazard))
          return;
        const isEvenFork = straightOn
          .from(arc)
          .some(branch => branch.arc === mark.arc && branch.share >= EVEN_FORK);
        const sideRoad = isSizeLimit(mark.hazard) && !isEvenFork;
        this.add(mark.hazard, endM + mark.alongM, belief, sideRoad);
      });
    });
  }

  /** Where the map of a road runs out, the road is taken to go straight on. */
  addBeyondMap({ arc, startM, belief }: Leg): void {
    const endM = startM + arc.line.lengthM;
    if (endM >= this.horizonM || arc.exits.length > 0) return;
    const { world } = this.around;
    const lengthM = this.horizonM - endM;
    findHazardsNearLine(world, arc.end, arc.endDeg, lengthM).forEach(seen => {
      if (
        seen.inCorridor &&
        world.roads.near(seen.hazard, VERGE_M).length === 0
      ) {
        this.add(seen.hazard, endM + seen.aheadM, belief, false);
      }
    });
  }

  /** A heading wavers, so a hazard already in sight is kept while it meets either test. */
  addStraightAhead(
    from: LatLon,
    headingDeg: number,
    before: readonly Sighting[],
  ): void {
    const { world } = this.around;
    findHazardsNearLine(world, from, headingDeg, this.horizonM).forEach(
      seen => {
        const { hazard, aheadM, inCone, inCorridor } = seen;
        if (inCone && inCorridor) {
          this.add(hazard, aheadM, 1, false);
        } else if (inCone || inCorridor) {
          const wasInSight = before.some(old => old.hazard.id === hazard.id);
          if (wasInSight) this.add(hazard, aheadM, 0, false);
        }
      },
    );
  }

  private add(
    hazard: Hazard,
    aheadM: number,
    belief: number,
    sideRoad: boolean,
  ): void {
    if (aheadM > this.horizonM) return;
    if (aheadM < 0 && (aheadM < -JUST_ENTERED_M || !closesRoad(hazard))) return;
    const known = this.found.get(hazard);
    if (known) {
      known.belief += belief;
    } else if (binds(hazard, this.around.vehicle, this.timeMs)) {
      const { likeliest } = this;
      this.found.set(hazard, {
        hazard,
        distanceM: aheadM,
        belief,
        likeliest,
        sideRoad,
      });
    }
  }
}

export interface Reach {
  horizonM: number;
  sideRoadsM: number;
}

/** The hazards ahead, nearest first: along the route, else along the roads, else in a straight line. */
export function sight(
  { timeMs, position, headingDeg, routeM }: Situation,
  around: Surroundings,
  paths: readonly Leg[][],
  { horizonM, sideRoadsM }: Reach,
  before: readonly Sighting[],
): Sighting[] {
  if (headingDeg === null) return [];
  const sightings = new Sightings(around, timeMs, horizonM);
  const [likeliest, ...others] = paths;
  if (around.route && routeM !== null) {
    const marks = around.roadside.onRoute(
      around.route,
      routeM,
      routeM + horizonM,
    );
    sightings.addMarks(marks, -routeM, 1);
  } else if (likeliest) {
    sightings.addPath(likeliest);
    sightings.addBeyondMap(likeliest[likeliest.length - 1]!);
    sightings.addSideRoads(likeliest, sideRoadsM);
    sightings.likeliest = false;
    others.forEach(path => sightings.addPath(path));
  } else {
    sightings.addStraightAhead(position, headingDeg, before);
  }
  return sightings.nearestFirst();
}
