export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Vietnam keeps UTC+7 all year. */
const UTC_OFFSET_MS = 7 * HOUR_MS;

/** The calendar and clock in Vietnam, whatever zone the phone or server is set to. */
export function vietnamTime(timeMs: number) {
  const shifted = new Date(timeMs + UTC_OFFSET_MS);
  const iso = shifted.toISOString();
  return {
    /** `YYYY-MM-DD` */
    date: iso.slice(0, 10),
    /** `HH:MM` */
    clock: iso.slice(11, 16),
    /** 0 is Monday. */
    weekday: (shifted.getUTCDay() + 6) % 7,
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}
