import type { LatLon } from '../geo/point';
import { SpeedRules } from '../limits/speedRules';
import { nextJunctionM } from '../roads/junctions';
import { FixFilter } from './fixFilter';
import { HazardAlerts, reachAt } from './hazardAlerts';
import { Locator, type Situation } from './locator';
import { pathsAhead, reckon } from './lookahead';
import { sight, type Sighting } from './sightings';
import { Signal } from './signal';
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

/** After a turn, the new road is read at this pace: about 400 m of city street a second. */
const JUNCTIONS_PER_S = 6;

/**
 * fix → filter → match to a road → paths ahead → hazards on them → rules → events.
 * It reads no clock and words nothing, so a recorded drive replays as it was driven.
 */
export class AlertEngine {
  private readonly filter = new FixFilter();
  private readonly signal = new Signal();
  private readonly locator: Locator;
  private readonly hazardAlerts = new HazardAlerts();
  private readonly speedRules: SpeedRules;
  private around: Surroundings;
  private situation: Situation | null = null;
  private sightings: readonly Sighting[] = [];
  private state = WAITING_FOR_GPS;

  constructor(
    world: World,
    private options: EngineOptions,
    memory: EngineMemory | null = null,
  ) {
    this.locator = new Locator(world.roads);
    this.speedRules = new SpeedRules(memory);
    this.around = new Surroundings(world, options.vehicle, null);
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
    // New surroundings are read whole, or what was in sight would blink.
    const newJunctions = this.renewSurroundings()
      ? Infinity
      : JUNCTIONS_PER_S * Math.max(1, motion.elapsedS);
    return this.assess(this.locator.update(motion, this.around), newJunctions);
  }

  /** To be called about once a second, by any clock: it carries the drive through a gap in the fixes. */
  tick(nowMs: number): EngineOutput {
    const { situation, state } = this;
    if (!situation) return this.output(state);
    const timeMs = this.signal.timeAt(nowMs);
    const gps = this.signal.statusAt(timeMs, situation);
    if (gps === 'good' || timeMs <= situation.timeMs) return this.output(state);
    if (gps === 'coasting') {
      this.renewSurroundings();
      const reckoned = reckon(situation, this.around, timeMs);
      return reckoned
        ? this.assess(reckoned, Infinity)
        : this.output({ ...state, timeMs, gps, speeding: false });
    }

    this.hazardAlerts.handleGpsLoss(situation.odometerM);
    this.situation = null;
    const { position, headingDeg, route } = state;
    return this.output(
      { ...WAITING_FOR_GPS, timeMs, gps, position, headingDeg, route },
      [{ type: 'gps_lost', hazard: null, distanceM: null, spoken: true }],
    );
  }

  /** JSON to hand to the next engine, after a restart. */
  memory(): EngineMemory | null {
    return this.speedRules.memory();
  }

  /** Whether they had to be renewed. */
  private renewSurroundings(): boolean {
    const { vehicle } = this.options;
    const route = this.locator.route?.line ?? null;
    if (this.situation && this.around.holdFor(vehicle, route)) return false;
    this.around = new Surroundings(this.around.world, vehicle, route);
    return true;
  }

  private assess(now: Situation, newJunctions: number): EngineOutput {
    const { around } = this;
    const { cameraWarnM } = this.options;
    const reach = reachAt(now.speedMps, cameraWarnM);
    // Until the vehicle has moved, nothing says which way is ahead.
    const paths =
      now.headingDeg === null
        ? []
        : pathsAhead(now, around, reach.horizonM, newJunctions);
    const path = paths[0] ?? [];
    const sightings = sight(now, around, paths, reach, this.sightings);
    this.situation = now;
    this.sightings = sightings;

    const hazards = this.hazardAlerts.update(
      now,
      around,
      path,
      sightings,
      cameraWarnM,
    );
    const speed = this.speedRules.update(now, around, path, sightings);
    const { route } = this.locator;
    return this.output(
      {
        timeMs: now.timeMs,
        gps: now.coasting ? 'coasting' : 'good',
        position: now.position,
        headingDeg: now.headingDeg,
        speedKmh: now.speedMps * 3.6,
        road: now.places[0]?.trail.arc.road ?? null,
        junctionM: nextJunctionM(path),
        populated: speed.populated,
        limit: speed.limit,
        nextLimit: speed.nextLimit,
        speeding: speed.speeding,
        ahead: hazards.ahead,
        route: route && {
          alongM: Math.min(now.routeM ?? route.alongM, route.line.lengthM),
          offRoute: route.offRoute,
        },
      },
      hazards.alerts.concat(speed.alerts),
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
