import type { Case } from '../../core/api/reports';
import type { Hazard } from '../../core/hazards/hazard';
import { hazardTitle } from '../../i18n/hazardText';
import { markerIconOf } from '../../shared/drawings/markers';
import type { MapMarker } from '../../shared/services/mapView';
import { ANY_VEHICLE, subjectTitle } from '../reports/wording';

export const markerOfCase = ({ id, sighting }: Case): MapMarker => ({
  id,
  lat: sighting.lat,
  lon: sighting.lon,
  icon: 'report',
  label: subjectTitle(sighting),
});

export const markerOfHazard = (hazard: Hazard): MapMarker => ({
  ...hazard,
  icon: markerIconOf(hazard, ANY_VEHICLE),
  label: hazardTitle(hazard, ANY_VEHICLE),
});
