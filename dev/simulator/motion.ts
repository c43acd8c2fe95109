import type { Fix } from '../../src/core/alerts/types';
import {
  bearingDeg,
  distanceM,
  travel,
  type LatLon,
} from '../../src/core/geo/point';
import type { PreparedDrive } from '../sample/drives';
import { TICK_MS } from './clock';

/** Where the vehicle is after one more second. */
export interface Moment extends Omit<Fix, 'timeMs'> {
  /** How long ago the receiver took this reading; null when it has none to give. */
  ageMs: number | null;
  /** 0 to 1. */
  progress: number;
}

export type Motion = Generator<Moment, void>;

const ACCURACY_M = 5;

export const parkedAt = (
  { lat, lon }: LatLon,
  courseDeg: number | null = null,
): Moment => ({
  lat,
  lon,
  courseDeg,
  speedMps: 0,
  accuracyM: ACCURACY_M,
  ageMs: 0,
  progress: 0,
});

/** The speed is asked for anew each second. */
export function* alongPath(
  { path, tunnelM }: Pick<PreparedDrive, 'path' | 'tunnelM'>,
  speedKmh: () => number,
): Motion {
  const legsM = path.slice(1).map((to, i) => distanceM(path[i]!, to));
  const totalM = legsM.reduce((sum, legM) => sum + legM, 0);
  let alongM = 0;
  let legStartM = 0;
  for (const [i, legM] of legsM.entries()) {
    const courseDeg = bearingDeg(path[i]!, path[i + 1]!);
    while (alongM < legStartM + legM) {
      const covered = tunnelM && alongM > tunnelM[0] && alongM < tunnelM[1];
      yield {
        ...travel(path[i]!, alongM - legStartM, courseDeg),
        courseDeg,
        speedMps: speedKmh() / 3.6,
        accuracyM: ACCURACY_M,
        ageMs: covered ? null : 0,
        progress: alongM / totalM,
      };
      alongM += speedKmh() / 3.6;
    }
    legStartM += legM;
  }
}

/** A recorded track at its own pace, gaps included, thinned to a phone's one fix a second. */
export function* alongTrack(fixes: readonly Fix[]): Motion {
  let played = 0;
  for (let nowMs = fixes[0]!.timeMs; played < fixes.length; nowMs += TICK_MS) {
    const before = played;
    while (played < fixes.length && fixes[played]!.timeMs <= nowMs) played++;
    const { timeMs, ...reading } = fixes[played - 1]!;
    yield {
      ...reading,
      ageMs: played > before ? nowMs - timeMs : null,
      progress: played / fixes.length,
    };
  }
}
