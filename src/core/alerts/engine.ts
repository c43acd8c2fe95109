import type { LatLon } from '../geo/point';
import { LimitAlerts } from '../limits/limitAlerts';
import { runsOf } from '../limits/runs';
import { SignTracker } from '../limits/signTracker';
import { LIMITS_AHEAD_M, SlowDown } from '../limits/slowDown';
import { isMainJunction } from '../roads/junctions';
import type { Leg } from '../roads/path';
import { FixFilter } from './fixFilter';
import { HazardAlerts, reachAt } from './hazardAlerts';
import { Locator, pathsAhead, reckon, type Situation } from './locator';
import { sight, type Sighting } from './sightings';
import { Signal } from './signal';
import { Speeding } from './speeding';
import { Surroundings } from './surroundings';
import {
  WAITING_FOR_GPS,
  type Alert,
  type DriveState,
  type EngineMemory,
  type EngineOptions,
  type EngineOutput,
  type Fix,
} from './types';
import type { World } from './world';

export type { EngineMemory };

const aboutTheDrive = (type: 'speeding' | 'gps_lost'): Alert => ({
  type,
  hazard: null,
  distanceM: null,
  spoken: true,
});

function nextJunctionM(path: readonly Leg[]): number | null {
  const leg = path.find(
    ({ arc }, i) =>
      isMainJunction(arc, path[i + 1]?.arc) && arc.exits.length > 1,
  );
  return leg ? Math.max(0, leg.startM + leg.arc.line.lengthM) : null;
}

/**
 * fix → filter → match to a road → paths ahead → hazards on them → rules → events.
 * It reads no clock and words nothing, so a recorded drive replays as it was driven.
 */
export class AlertEngine {
  private readonly filter = new FixFilter();
  private readonly signal = new Signal();
  private readonly locator: Locator;
  private readonly signs: SignTracker;
  private readonly hazards = new HazardAlerts();
  private readonly limits = new LimitAlerts();
  private readonly slowDown = new SlowDown();
  private readonly speeding = new Speeding();
  private surroundings: Surroundings;
  private situation: Situation | null = null;
  private sightings: readonly Sighting[] = [];
  private state = WAITING_FOR_GPS;

  constructor(
    world: World,
    private options: EngineOptions,
    memory: EngineMemory | null = null,
  ) {
    this.locator = new Locator(world.roads);
    this.signs = new SignTracker(memory);
    this.surroundings = new Surroundings(world, options.vehicle, null);
  }

  configure(options: EngineOptions): void {
    this.options = options;
  }

  setRoute(line: readonly LatLon[] | null): void {
    this.locator.setRoute(line);
    this.situation &&= { ...this.situation, routeM: null };
    this.state = { ...this.state, route: null };
  }

  update(fix: Fix): EngineOutput {
    const motion = this.filter.accept(fix);
    if (!motion) return this.output(this.state);
    this.signal.heard(motion);
    return this.assess(this.locator.update(motion, this.around()), 'good');
  }

  /** To be called about once a second, by any clock: it carries the drive through a gap in the fixes. */
  tick(nowMs: number): EngineOutput {
    const { situation, state } = this;
    if (!situation) return this.output(state);
    const timeMs = this.signal.timeAt(nowMs);
    const gps = this.signal.statusAt(timeMs, situation);
    if (gps === 'good' || timeMs <= situation.timeMs) return this.output(state);
    const reckoned =
      gps === 'coasting' && reckon(situation, this.around(), timeMs);
    if (reckoned) return this.assess(reckoned, gps);
    if (gps === 'coasting') return this.output({ ...state, timeMs, gps });

    this.situation = null;
    const { position, headingDeg, route } = state;
    return this.output(
      { ...WAITING_FOR_GPS, timeMs, gps, position, headingDeg, route },
      [aboutTheDrive('gps_lost')],
    );
  }

  /** JSON to hand to the next engine, after a restart. */
  memory(): EngineMemory | null {
    return this.signs.memory();
  }

  private around(): Surroundings {
    return (this.surroundings = this.surroundings.renewed(
      this.options.vehicle,
      this.locator.route?.line ?? null,
    ));
  }

  private assess(now: Situation, gps: 'good' | 'coasting'): EngineOutput {
    const {
      surroundings: around,
      options: { cameraWarnM },
    } = this;
    const reach = reachAt(now.speedMps, cameraWarnM);
    // Until the vehicle has moved, nothing says which way is ahead.
    const hasMoved = now.headingDeg !== null;
    const paths = hasMoved ? pathsAhead(now, around, reach.horizonM) : [];
    const path = paths[0] ?? [];
    const sightings = sight(now, around, paths, reach, this.sightings);
    this.situation = now;
    this.sightings = sightings;

    const { ahead, alerts } = this.hazards.update(
      now,
      around,
      path,
      sightings,
      cameraWarnM,
    );
    let nextLimit: DriveState['nextLimit'] = null;
    if (hasMoved) {
      const stretches = this.signs.update(
        now,
        around,
        path,
        sightings,
        LIMITS_AHEAD_M,
      );
      const runs = runsOf(stretches, around.vehicle, now.timeMs);
      alerts.push(...this.limits.update(now, stretches[0]!.signs, runs));
      const slowDown = this.slowDown.update(now, runs, this.limits.rules!);
      alerts.push(...slowDown.alerts);
      nextLimit = slowDown.nextLimit;
    }

    const { rules } = this.limits;
    // A speed that is only assumed accuses nobody.
    const ceilingKmh = rules && gps === 'good' ? rules.ceilingKmh : Infinity;
    if (this.speeding.update(now.timeMs, now.speedMps, ceilingKmh)) {
      alerts.push(aboutTheDrive('speeding'));
    }

    const { route } = this.locator;
    return this.output(
      {
        timeMs: now.timeMs,
        gps,
        position: now.position,
        headingDeg: now.headingDeg,
        speedKmh: now.speedMps * 3.6,
        road: now.places[0]?.trail.arc.road ?? null,
        junctionM: nextJunctionM(path),
        populated: rules?.populated ?? null,
        limit: rules?.limit ?? null,
        nextLimit,
        speeding: this.speeding.active,
        ahead,
        route: route && {
          alongM: Math.min(now.routeM ?? route.alongM, route.line.lengthM),
          offRoute: route.offRoute,
        },
      },
      alerts,
    );
  }

  private output(
    state: DriveState,
    alerts: readonly Alert[] = [],
  ): EngineOutput {
    this.state = state;
    const limitKmh = state.limit?.kmh ?? null;
    return { state, events: alerts.map(alert => ({ ...alert, limitKmh })) };
  }
}
