import type { Clock } from '../../src/shared/services/device';

export const TICK_MS = 1000;

interface Timer {
  dueMs: number;
  intervalMs: number;
  task(): void;
}

const timers = new Set<Timer>();
let tickMs = Date.now();
let realTickMs = tickMs;

/** Simulated time. Between ticks it runs as real time does, but never as far as the next. */
export const clock: Clock = {
  now: () => tickMs + Math.min(Date.now() - realTickMs, TICK_MS - 1),
  every(intervalMs, task) {
    const timer = { dueMs: tickMs + intervalMs, intervalMs, task };
    timers.add(timer);
    return () => timers.delete(timer);
  },
};

/** Moves a second on, or to `notBeforeMs`, and runs `first` before the timers that are due. */
export function tickClock(
  notBeforeMs: number,
  first: (nowMs: number) => void,
): void {
  tickMs = Math.max(tickMs + TICK_MS, notBeforeMs);
  realTickMs = Date.now();
  first(tickMs);
  for (const timer of timers) {
    if (timer.dueMs > tickMs) continue;
    timer.dueMs = tickMs + timer.intervalMs;
    timer.task();
  }
}
