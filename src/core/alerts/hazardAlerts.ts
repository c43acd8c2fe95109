import { isSizeLimit, setsLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Leg } from '../roads/path';
import type { Situation } from './locator';
import { Passes, type Pass } from './passes';
import { Repeats } from './repeats';
import type { Reach, Sighting } from './sightings';
import type { Surroundings } from './surroundings';
import { banBrokenBy, isTurnBan } from './turnBans';
import type { Alert, HazardAhead } from './types';

const CAMERA_S = 20;
const CAMERA_NEAR_M = 150;
/** Bounds the second tone's distance after a long gap between fixes. */
const MAX_CAMERA_NEAR_M = 250;
/** The next interval between fixes may cover this much more than the last. */
const STEP_MARGIN_M = 20;
const SIGN_M = 200;
const SIGN_S = 10;
/** Room to turn off before a low bridge. */
const SIZE_LIMIT_M = 500;
const SIZE_LIMIT_S = 25;
const TOLL_M = 1000;
/** Hazards come into sight this much before their alert is due. */
const FORESIGHT_M = 60;

// A missed camera costs more than a needless alert, so a modest belief is
// enough, once it has lasted longer than a stray fix or two.
const LIKELY = 0.2;
const LIKELY_FOR_MS = 2000;
const SURE = 0.95;

/** The larger of a distance and a time. The second added is the wait for the next fix. */
const warningM = (leastM: number, seconds: number, speedMps: number): number =>
  Math.max(leastM, (seconds + 1) * speedMps);

function alertDistanceM(
  hazard: Hazard,
  speedMps: number,
  cameraWarnM: number,
): number {
  if (hazard.kind === 'camera')
    return warningM(cameraWarnM, CAMERA_S, speedMps);
  if (hazard.kind === 'toll') return TOLL_M;
  return isSizeLimit(hazard)
    ? warningM(SIZE_LIMIT_M, SIZE_LIMIT_S, speedMps)
    : warningM(SIGN_M, SIGN_S, speedMps);
}

/** The second tone comes early if the next fix, about `stepM` further on, could be past the camera. */
const getCameraNearM = (stepM: number): number =>
  Math.min(Math.max(CAMERA_NEAR_M, stepM + STEP_MARGIN_M), MAX_CAMERA_NEAR_M);

/** How far ahead the rules need to see. */
export function reachAt(speedMps: number, cameraWarnM: number): Reach {
  const sideRoadsM = warningM(SIZE_LIMIT_M, SIZE_LIMIT_S, speedMps);
  return {
    horizonM: Math.max(TOLL_M, cameraWarnM, sideRoadsM) + FORESIGHT_M,
    sideRoadsM,
  };
}

function isBelieved(pass: Pass, belief: number, timeMs: number): boolean {
  pass.likelySinceMs = belief < LIKELY ? null : (pass.likelySinceMs ?? timeMs);
  return (
    belief >= SURE || timeMs - (pass.likelySinceMs ?? timeMs) >= LIKELY_FOR_MS
  );
}

function isSpoken(
  { hazard: { subtype }, distanceM }: Sighting,
  { routeM }: Situation,
  { route }: Surroundings,
  path: readonly Leg[],
): boolean {
  if (subtype === 'no_stopping' || subtype === 'no_parking') return false;
  if (route && routeM !== null && isTurnBan(subtype)) {
    return banBrokenBy(route, routeM, path, distanceM) === subtype;
  }
  return true;
}

/** Decides when each camera, sign and toll station in sight is announced. */
export class HazardAlerts {
  private readonly passes = new Passes();
  private readonly repeats = new Repeats();
  private previousOdometerM = 0;

  /** `odometerM` is the last dead-reckoned reading. */
  handleGpsLoss(odometerM: number): void {
    this.passes.deleteCoastedPasses(odometerM);
  }

  update(
    now: Situation,
    around: Surroundings,
    path: readonly Leg[],
    sightings: readonly Sighting[],
    cameraWarnM: number,
  ): { ahead: HazardAhead[]; alerts: Alert[] } {
    const ahead: HazardAhead[] = [];
    const alerts: Alert[] = [];
    const cameraNearM = getCameraNearM(now.odometerM - this.previousOdometerM);
    this.previousOdometerM = now.odometerM;
    sightings.forEach(sighting => {
      const { hazard, sideRoad } = sighting;
      const distanceM = Math.max(0, sighting.distanceM);
      const pass = this.passes.of(sighting, now.odometerM);
      const due =
        isBelieved(pass, sighting.belief, now.timeMs) &&
        now.aligned &&
        // At rest, drift can carry a vehicle into a side street and under its signs.
        (now.speedMps > 0 || hazard.kind !== 'sign') &&
        !setsLimit(hazard) &&
        distanceM <= alertDistanceM(hazard, now.speedMps, cameraWarnM);
      const near = hazard.kind === 'camera' && distanceM <= cameraNearM;

      if (due && sideRoad && !pass.shown) {
        pass.shown = true;
        alerts.push({ type: 'sign', hazard, distanceM, spoken: false });
      } else if (due && !sideRoad && !pass.alerted) {
        pass.shown = pass.alerted = true;
        pass.alertedNear = near;
        pass.alertedWhileCoasting = now.coasting;
        const { kind } = hazard;
        alerts.push({
          type: kind === 'camera' || kind === 'toll' ? kind : 'sign',
          hazard,
          distanceM,
          spoken:
            isSpoken(sighting, now, around, path) &&
            !this.repeats.isRepeat(hazard, now.odometerM + distanceM),
        });
      } else if (due && near && !pass.alertedNear) {
        pass.alertedNear = true;
        alerts.push({ type: 'camera_near', hazard, distanceM, spoken: true });
      }

      const justRaised = alerts[alerts.length - 1]?.hazard === hazard;
      const listed = pass.shown || (sighting.likeliest && sighting.belief > 0);
      if (justRaised || (listed && sighting.distanceM >= 0)) {
        ahead.push({ hazard, distanceM, alerted: pass.shown, sideRoad });
      }
    });
    return { ahead, alerts };
  }
}
