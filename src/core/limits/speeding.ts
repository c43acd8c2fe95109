/** Just under the lowest bracket of fines, which starts at 5 km/h over. */
const TOLERANCE_KMH = 3;
const AFTER_MS = 3000;
const REPEAT_MS = 15_000;
/** Fixes come a little more or less than a second apart. */
const JITTER_MS = 100;

/** Speed is rounded as a receiver's metres a second are, so that exactly 3 over is not more than 3 over. */
export const breaks = (speedMps: number, limitKmh: number): boolean =>
  Math.round(speedMps * 36) / 10 > limitKmh + TOLERANCE_KMH;

export class Speeding {
  active = false;
  private sinceMs: number | null = null;
  private alertedMs: number | null = null;

  /** Whether an alert is due. */
  update(timeMs: number, speedMps: number, limitKmh: number): boolean {
    this.sinceMs = breaks(speedMps, limitKmh)
      ? Math.min(this.sinceMs ?? timeMs, timeMs)
      : null;
    this.active = timeMs - (this.sinceMs ?? timeMs) >= AFTER_MS - JITTER_MS;
    // Hovering around the tolerance is one offence; coming down to the limit ends it.
    if (!breaks(speedMps, limitKmh - TOLERANCE_KMH)) this.alertedMs = null;
    const due =
      this.active &&
      Math.abs(timeMs - (this.alertedMs ?? -Infinity)) >= REPEAT_MS - JITTER_MS;
    if (due) this.alertedMs = timeMs;
    return due;
  }
}
