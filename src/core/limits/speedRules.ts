import type { Situation } from '../alerts/locator';
import type { Sighting } from '../alerts/sightings';
import type { Surroundings } from '../alerts/surroundings';
import type { Alert, DriveState, EngineMemory } from '../alerts/types';
import type { Leg } from '../roads/path';
import { LimitAlerts } from './limitAlerts';
import { runsAhead } from './runs';
import { SignReader } from './signReader';
import { SignTracker } from './signTracker';
import { SlowDown } from './slowDown';
import { Speeding } from './speeding';

type Verdict = Pick<
  DriveState,
  'populated' | 'limit' | 'nextLimit' | 'speeding'
> & {
  alerts: Alert[];
};

const NOT_YET: Verdict = {
  populated: null,
  limit: null,
  nextLimit: null,
  speeding: false,
  alerts: [],
};

/** Everything about speed: signs passed → the limit in force and those ahead → their alerts. */
export class SpeedRules {
  private readonly signs: SignTracker;
  private readonly changes = new LimitAlerts();
  private readonly slowDown = new SlowDown();
  private readonly speeding = new Speeding();

  constructor(memory: EngineMemory | null) {
    this.signs = new SignTracker(memory);
  }

  memory(): EngineMemory | null {
    return this.signs.memory();
  }

  update(
    now: Situation,
    around: Surroundings,
    path: readonly Leg[],
    sightings: readonly Sighting[],
  ): Verdict {
    // Which signs apply depends on which way the vehicle is going.
    if (now.headingDeg === null) return NOT_YET;
    const reader = new SignReader(around, now.timeMs);
    const signs = this.signs.update(now, reader, sightings);
    const runs = runsAhead(signs, reader, path, sightings);
    const { rules, alerts } = this.changes.update(now, signs, runs);

    const { nextLimit, alert } = this.slowDown.update(now, runs, rules);
    if (alert) alerts.push(alert);
    // A speed that is only assumed accuses nobody.
    const ceilingKmh = now.coasting ? Infinity : rules.ceilingKmh;
    if (this.speeding.update(now.timeMs, now.speedMps, ceilingKmh)) {
      alerts.push({
        type: 'speeding',
        hazard: null,
        distanceM: null,
        spoken: true,
      });
    }
    const { populated, limit } = rules;
    return {
      populated,
      limit,
      nextLimit,
      speeding: this.speeding.active,
      alerts,
    };
  }
}
