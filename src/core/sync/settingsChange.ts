import { dequal } from 'dequal';
import type { Settings } from '../settings/settings';

type Key = keyof Settings;

/** These sync as one, or a motorbike chosen on one phone would get another's truck height. */
const VEHICLE_KEYS: readonly Key[] = [
  'vehicle',
  'heightM',
  'widthM',
  'weightT',
  'tollGroup',
];

/** The settings that other phones have to take over after this edit. */
export function settingsChange(
  before: Settings,
  now: Settings,
): Partial<Settings> {
  const keys = (Object.keys(now) as Key[]).filter(
    key => !dequal(before[key], now[key]),
  );
  if (keys.some(key => VEHICLE_KEYS.includes(key))) keys.push(...VEHICLE_KEYS);
  return Object.fromEntries(keys.map(key => [key, now[key]]));
}
