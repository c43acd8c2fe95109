import type { MapStyleElement } from 'react-native-maps';
import { mapColors } from '../../shared/constants/theme';

const rule = (featureType: string, elementType: string, styler: object) => ({
  featureType,
  elementType,
  stylers: [styler],
});

/** Google's shop and bus icons would compete with the hazards. */
const UNCLUTTERED = [
  rule('poi.business', 'all', { visibility: 'off' }),
  rule('poi', 'labels.icon', { visibility: 'off' }),
  rule('transit', 'labels', { visibility: 'off' }),
];

function painted(time: keyof typeof mapColors): MapStyleElement[] {
  const { land, water, street, mainRoad, casing, label } = mapColors[time];
  return [
    rule('all', 'geometry', { color: land }),
    rule('all', 'labels.text.fill', { color: label }),
    rule('all', 'labels.text.stroke', { color: land }),
    rule('administrative.country', 'geometry.stroke', { color: label }),
    rule('water', 'geometry', { color: water }),
    rule('transit.line', 'geometry', { color: casing }),
    rule('road', 'geometry.fill', { color: street }),
    rule('road', 'geometry.stroke', { color: casing }),
    rule('road.highway', 'geometry.fill', { color: mainRoad }),
    ...UNCLUTTERED,
  ];
}

export const MAP_STYLES = {
  day: painted('day'),
  night: painted('night'),
  satellite: UNCLUTTERED,
};
