import type { Situation } from '../alerts/locator';
import type { Alert } from '../alerts/types';
import { distanceM } from '../geo/point';
import type { Hazard } from '../hazards/hazard';
import { MINUTE_MS } from '../time';
import type { Rules } from './inForce';
import { isFleeting, isShortIncrease, sameRules, type Run } from './runs';
import type { Signs } from './signs';

/** A sign that comes into force is one just passed, if it is within this of the distance just driven. */
const JUST_PASSED_M = 80;
/** Within this distance, passing a sign "again" is drift, and a second town sign is the first one's twin. */
const SAME_PASS_M = 150;
/** A change with no sign waits until the road is this sure, or has been driven this far. */
const SURE = 0.9;
const SETTLE_M = 50;
/** A figure with no sign is not said again this soon, unless another was said in between. */
const SAID_LATELY_MS = 5 * MINUTE_MS;

function beliefInRoad({ places }: Situation): number {
  const road = places[0]?.trail.arc.road;
  return places.reduce(
    (doubt, place) =>
      place.trail.arc.road === road ? doubt : doubt - place.belief,
    1,
  );
}

/** Holds the rules in force steady, and announces each change of limit or zone at the point. */
export class LimitAlerts {
  private rules: Rules | null = null;
  private signs: Signs | null = null;
  private odometerM = 0;
  /** The odometer's reading when the road last agreed with the rules held. */
  private agreedAtM = 0;
  private passed: { sign: Hazard; atM: number }[] = [];
  private said: { kmh: number | null; timeMs: number } | null = null;
  /** The last zone that was signed or mapped. */
  private populated: boolean | null = null;

  update(
    now: Situation,
    signs: Signs,
    runs: readonly Run[],
  ): { rules: Rules; alerts: Alert[] } {
    if (now.odometerM < this.odometerM - SETTLE_M)
      this.rewindOdometer(now.odometerM);
    const { rules: held, signs: before } = this;
    const here = runs[0]!;
    const zoneSign =
      before && this.ifJustPassed(signs.zoneSign, before.zoneSign, now);
    const limitSign =
      before && signs.last?.kind === 'speed_limit'
        ? this.ifJustPassed(signs.last, before.last, now)
        : null;
    this.signs = signs;
    this.odometerM = now.odometerM;
    if (held && !zoneSign && !limitSign && !this.hasChanged(held, runs, now)) {
      return { rules: held, alerts: [] };
    }
    this.rules = here;
    this.agreedAtM = now.odometerM;

    const zone = this.zoneAlert(here, zoneSign);
    const alerts = zone ? [zone] : [];
    const kmh = here.limit?.kmh ?? null;
    if (kmh !== (held?.limit?.kmh ?? null)) {
      const isTransient = held !== null && isShortIncrease(runs, held);
      const spoken =
        limitSign !== null || (!isTransient && this.isNews(here, now));
      const hazard = limitSign;
      // A zone and its limit share one sentence, which is the zone's.
      alerts.push({
        type: 'limit',
        hazard,
        distanceM: 0,
        spoken: spoken && !zone?.spoken,
      });
    } else if (limitSign) {
      alerts.push({
        type: 'limit_repeat',
        hazard: limitSign,
        distanceM: 0,
        spoken: false,
      });
    }
    if (alerts.some(alert => alert.spoken))
      this.said = { kmh, timeMs: now.timeMs };
    for (const sign of [zoneSign, limitSign]) {
      if (sign) this.passed.push({ sign, atM: now.odometerM });
    }
    return { rules: here, alerts };
  }

  /** Discards what was recorded beyond `odometerM`, after dead reckoning overshot the real position. */
  private rewindOdometer(odometerM: number): void {
    this.passed = this.passed.filter(({ atM }) => atM <= odometerM);
    this.odometerM = odometerM;
    this.agreedAtM = odometerM;
  }

  private ifJustPassed(
    sign: Hazard | null,
    before: Hazard | null,
    now: Situation,
  ): Hazard | null {
    if (!sign || sign.id === before?.id) return null;
    const movedM = Math.abs(now.odometerM - this.odometerM);
    this.passed = this.passed.filter(
      ({ atM }) => now.odometerM - atM < SAME_PASS_M,
    );
    const fresh =
      distanceM(sign, now.position) <= movedM + JUST_PASSED_M &&
      !this.passed.some(old => old.sign.id === sign.id);
    return fresh ? sign : null;
  }

  private hasChanged(
    held: Rules,
    runs: readonly Run[],
    now: Situation,
  ): boolean {
    if (sameRules(held, runs[0]!)) {
      this.agreedAtM = now.odometerM;
      return false;
    }
    const drivenM = now.odometerM - this.agreedAtM;
    const atSign = this.passed.some(
      ({ atM }) => now.odometerM - atM < SETTLE_M,
    );
    const sure =
      now.places.length > 0 &&
      now.speedMps > 0 &&
      !atSign &&
      beliefInRoad(now) >= SURE;
    return (sure || drivenM >= SETTLE_M) && !isFleeting(runs, 0, held, drivenM);
  }

  private zoneAlert(here: Rules, sign: Hazard | null): Alert | null {
    if (here.populated === null || here.zoneEstimated) return null;
    const crossed = this.populated === !here.populated;
    this.populated = here.populated;
    if (!sign && !crossed) return null;
    const type = here.populated ? 'zone_entry' : 'zone_exit';
    const spoken = crossed || !this.passed.some(old => old.sign.kind === type);
    return { type, hazard: sign, distanceM: 0, spoken };
  }

  private isNews({ limit }: Rules, { timeMs }: Situation): boolean {
    if (!limit || limit.source === 'estimate') return false;
    return (
      limit.kmh !== this.said?.kmh || timeMs - this.said.timeMs > SAID_LATELY_MS
    );
  }
}
