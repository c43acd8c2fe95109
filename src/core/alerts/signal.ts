import type { Motion } from '../roads/estimate';
import { MINUTE_MS } from '../time';
import type { Situation } from './locator';

/** Fixes are overdue after this long, or after two of the receiver's own intervals. */
const OVERDUE_MS = 3000;
const SLOWEST_RECEIVER_MS = 6000;
/** In the open the vehicle may turn off anywhere, so an estimate is soon worthless. */
const COAST_MS = 20_000;
/** Enough for Hải Vân, the country's longest tunnel, at 50 km/h. */
const COAST_IN_TUNNEL_MS = 8 * MINUTE_MS;
const TICK_MS = 1000;

/** Tells from the silence since the last fix whether to wait, to coast or to give up. */
export class Signal {
  private fixMs = 0;
  private intervalMs = SLOWEST_RECEIVER_MS;
  /** How far the caller's clock is ahead of the receiver's. */
  private skewMs: number | null = null;
  private coveredMs = 0;

  heard({ timeMs, elapsedS }: Motion): void {
    this.fixMs = this.coveredMs = timeMs;
    if (elapsedS > 0)
      this.intervalMs = Math.min(elapsedS * 1000, SLOWEST_RECEIVER_MS);
    this.skewMs = null;
  }

  /** The time of a tick on the receiver's clock. The first after a fix comes within a second of it. */
  timeAt(nowMs: number): number {
    const sinceFixMs = nowMs - this.fixMs;
    this.skewMs ??= sinceFixMs - Math.max(0, Math.min(sinceFixMs, TICK_MS));
    return nowMs - this.skewMs;
  }

  statusAt(timeMs: number, last: Situation): 'good' | 'coasting' | 'lost' {
    const silentMs = timeMs - this.fixMs;
    if (silentMs < Math.max(OVERDUE_MS, 2 * this.intervalMs)) return 'good';
    if (last.places[0]?.trail.arc.road.tunnel) this.coveredMs = timeMs;
    return timeMs - this.coveredMs <= COAST_MS && silentMs <= COAST_IN_TUNNEL_MS
      ? 'coasting'
      : 'lost';
  }
}
