import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Route } from '../../../core/api/geo';
import {
  formatClock,
  formatDistance,
  formatDuration,
  formatMoney,
} from '../../../i18n/format';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { colors, radius, sizes, space } from '../../../shared/constants/theme';
import { services } from '../../../shared/services';
import { getRouteLabel } from '../routeLabel';

interface Props {
  route: Route;
  /** All the routes being compared, `route` included. */
  routes: readonly Route[];
  selected: boolean;
  onPress(): void;
}

export function RouteCard({ route, routes, selected, onPress }: Props) {
  const { t } = useTranslation();
  const { timeS, tollIds, tollTotalVnd, tollKnownVnd } = route;
  const maxWidth = useWindowDimensions().width - 2 * space.md;
  const label = getRouteLabel(route, routes);
  const unknownFee =
    tollKnownVnd > 0
      ? t('trip.compare.atLeast', { known: formatMoney(tollKnownVnd) })
      : t('alerts.toll.unknown');
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, { maxWidth }, selected && styles.selected]}
    >
      <Text variant="label" color={label.highlighted ? 'good' : 'secondary'}>
        {label.text}
      </Text>
      <Text variant="heading">{formatDuration(timeS)}</Text>
      <Text variant="caption">
        {t('trip.compare.arrival', {
          distance: formatDistance(route.distanceM),
          clock: formatClock(services().clock.now() + timeS * 1000),
        })}
      </Text>
      <Text variant="caption">
        {tollIds.length > 0
          ? t('trip.compare.tolls', { stations: tollIds.length })
          : t('trip.compare.noTolls')}
      </Text>
      {tollIds.length > 0 && (
        <Text
          variant="label"
          color={tollTotalVnd === null ? 'caution' : 'text'}
        >
          {tollTotalVnd === null ? unknownFee : formatMoney(tollTotalVnd)}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 164,
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radius.card,
    borderWidth: sizes.edge,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.edge, backgroundColor: colors.accentFill },
});
