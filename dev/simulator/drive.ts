import { create } from 'zustand';
import type { Fix } from '../../src/core/alerts/types';
import type { LatLon } from '../../src/core/geo/point';
import type { LocationService } from '../../src/shared/services/device';
import { SPOTS, type PreparedDrive } from '../sample/drives';
import { TICK_MS, tickClock } from './clock';
import { createEmitter } from './emitter';
import {
  alongPath,
  alongTrack,
  parkedAt,
  type Moment,
  type Motion,
} from './motion';
import { caughtUp, sleep } from './pace';

/** The app takes a jump for a GPS fault until a few fixes agree with it. */
const SETTLE_S = 5;

interface Simulator {
  /** The drive in progress; null while parked. */
  title: string | null;
  moment: Moment;
  speedKmh: number;
  /** Simulated seconds in a real one. */
  rate: number;
  /** Stops time itself, so the screen keeps what it shows. */
  paused: boolean;
  gps: boolean;
}

/** Controls set `speedKmh`, `rate`, `paused` and `gps` directly. */
export const useSimulator = create<Simulator>(() => ({
  title: null,
  moment: parkedAt(SPOTS.cityHall),
  speedKmh: 50,
  rate: 1,
  paused: false,
  gps: true,
}));

const fixes = createEmitter<Fix>();
let motion: Motion | null = null;

export const location: LocationService = { watch: fixes.subscribe };

function tick(): void {
  const { moment: last, title, gps } = useSimulator.getState();
  const next = motion?.next().value;
  const moment = next ?? parkedAt(last, last.courseDeg);
  useSimulator.setState({ moment, title: next ? title : null });

  // A parked vehicle lets a clock that fell behind catch up with the server's.
  tickClock(next ? 0 : Date.now(), nowMs => {
    const { lat, lon, speedMps, courseDeg, accuracyM, ageMs } = moment;
    if (!gps || ageMs === null) return;
    const timeMs = nowMs - ageMs;
    fixes.emit({ lat, lon, timeMs, speedMps, courseDeg, accuracyM });
  });
}

/** Runs simulated time as fast as the app keeps up, until `done` or for so many seconds. */
export async function advance(
  seconds: number,
  done = () => false,
): Promise<void> {
  await caughtUp();
  for (let second = 0; second < seconds && !done(); second++) {
    tick();
    await caughtUp();
  }
}

export async function park(at: LatLon, courseDeg: number | null = null) {
  motion = null;
  useSimulator.setState({ title: null, moment: parkedAt(at, courseDeg) });
  await advance(SETTLE_S);
}

function move(title: string, next: Motion): void {
  motion = next;
  useSimulator.setState({ title });
}

/** Drives on from where the vehicle is, at the speed that is set. */
export function steer(
  drive: Pick<PreparedDrive, 'title' | 'path' | 'tunnelM'>,
) {
  move(
    drive.title,
    alongPath(drive, () => useSimulator.getState().speedKmh),
  );
}

export async function playDrive(drive: PreparedDrive): Promise<void> {
  await park(drive.path[0]!);
  useSimulator.setState({ speedKmh: drive.speedKmh });
  steer(drive);
}

export async function playTrack(title: string, track: readonly Fix[]) {
  await park(track[0]!);
  move(title, alongTrack(track));
}

/** Keeps simulated time running. An entry point calls it once. */
export async function runSimulator(): Promise<never> {
  for (;;) {
    const { paused, rate, title } = useSimulator.getState();
    const due = sleep(title === null ? TICK_MS : TICK_MS / rate);
    const overdue = sleep(TICK_MS);
    if (!paused) tick();
    await Promise.all([due, Promise.race([caughtUp(), overdue])]);
  }
}
