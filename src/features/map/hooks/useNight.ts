import { useSyncExternalStore } from 'react';
import { MINUTE_MS, vietnamTime } from '../../../core/time';
import { services } from '../../../shared/services';
import { useSettings } from '../../../store/settings';

// This near the equator, the sun rises and sets within an hour of six all year.
const DAWN_MINUTE = 6 * 60;
const DUSK_MINUTE = 18 * 60;

function isDark(): boolean {
  const { minuteOfDay } = vietnamTime(services().clock.now());
  return minuteOfDay < DAWN_MINUTE || minuteOfDay >= DUSK_MINUTE;
}

const everyMinute = (task: () => void) =>
  services().clock.every(MINUTE_MS, task);

export function useNight(): boolean {
  const theme = useSettings(settings => settings.mapTheme);
  const dark = useSyncExternalStore(everyMinute, isDark);
  return theme === 'auto' ? dark : theme === 'night';
}
