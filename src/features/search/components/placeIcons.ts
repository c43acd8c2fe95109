import type { FoundPlace } from '../../../core/api/geo';
import type { PlaceLabel } from '../../../core/sync/profile';
import type { IconName } from '../../../shared/components/Icon';

export const PLACE_ICONS: Record<FoundPlace['kind'] | PlaceLabel, IconName> = {
  place: 'map-marker-outline',
  address: 'home-map-marker',
  street: 'road-variant',
  locality: 'city-variant-outline',
  fuel: 'gas-station',
  rest: 'coffee',
  charging: 'ev-station',
  home: 'home',
  work: 'briefcase',
};
