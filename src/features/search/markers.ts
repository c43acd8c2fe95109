import type { Place } from '../../core/api/common';
import type { Plan } from '../../core/guidance/journey';
import type { MapMarker } from '../../shared/services/mapView';

export const placeMarker = (
  { name, lat, lon }: Place,
  icon: MapMarker['icon'],
  index = 0,
): MapMarker => ({ id: `${icon}-${index}`, icon, label: name, lat, lon });

export const planMarkers = ({ destination, waypoints }: Plan): MapMarker[] => [
  ...waypoints.map((stop, index) => placeMarker(stop, 'waypoint', index)),
  placeMarker(destination, 'destination'),
];
