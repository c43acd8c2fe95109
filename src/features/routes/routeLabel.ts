import type { Route } from '../../core/api/geo';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';

type TimedRoute = Pick<Route, 'timeS'>;

const roundToMinutes = (seconds: number) => Math.round(seconds / 60);

/**
 * Describes `route` relative to `routes`. `routes[0]` is the router's first
 * choice, which weighs road class and turns as well as time.
 */
export function getRouteLabel(
  route: TimedRoute,
  routes: readonly TimedRoute[],
) {
  const minTimeS = Math.min(...routes.map(({ timeS }) => timeS));
  if (route.timeS === minTimeS) {
    return { text: t('trip.compare.fastest'), highlighted: true };
  }
  if (route === routes[0]) {
    return { text: t('trip.compare.recommended'), highlighted: true };
  }
  // Subtracts rounded values, so the label agrees with the durations on the cards.
  const extraMinutes = roundToMinutes(route.timeS) - roundToMinutes(minTimeS);
  const text =
    extraMinutes === 0
      ? t('trip.compare.similar')
      : t('trip.compare.slower', {
          duration: formatDuration(extraMinutes * 60),
        });
  return { text, highlighted: false };
}
