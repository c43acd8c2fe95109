import type { LatLon } from '../../../src/core/geo/point';
import { makeHazard, type Hazard } from '../../../src/core/hazards/hazard';
import { SIZE_FIELDS } from '../../../src/core/hazards/signs';
import {
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../../src/core/vehicles/vehicles';
import type { SizeLimit } from '../../osm/restrictions';
import { stableId } from '../../survey/stableId';

export type Meaning = Pick<Hazard, 'kind'> & Partial<Hazard>;
export type Place = LatLon & Pick<Hazard, 'bearingDeg'>;

/** `source` names the OSM elements behind the hazard. Its id outlasts a change of position or figure. */
export const osmHazard = (
  source: string,
  { lat, lon, bearingDeg }: Place,
  meaning: Meaning,
): Hazard =>
  makeHazard({
    id: stableId(
      ['osm', source, meaning.kind, meaning.subtype, meaning.hours].join('/'),
    ),
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
    bearingDeg: bearingDeg === null ? null : Math.round(bearingDeg) % 360,
    ...meaning,
  });

export const sizeSign = ({ subtype, value }: SizeLimit): Meaning => ({
  kind: 'sign',
  subtype,
  [SIZE_FIELDS[subtype]]: value,
});

export function banSign(
  subtype: Hazard['subtype'],
  categories: readonly VehicleCategory[],
  hours: string | null,
): Meaning {
  const bound = VEHICLE_CATEGORIES.filter(c => categories.includes(c));
  const everyone = bound.length === VEHICLE_CATEGORIES.length;
  return { kind: 'sign', subtype, appliesTo: everyone ? [] : bound, hours };
}
