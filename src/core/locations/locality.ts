import type { FoundPlace } from '../api/geo';
import { distanceM, type LatLon } from '../geo/point';
import { fold } from './fold';

export type PlaceSearch = (
  text: string,
  near: LatLon | null,
) => Promise<FoundPlace[]>;

/** The centrally run cities, which most shared codes name: these need no network. */
const CITIES: readonly [RegExp, LatLon][] = [
  [/^(ho chi minh( city)?|hcm|tphcm|sai ?gon)$/, { lat: 10.78, lon: 106.7 }],
  [/^(ha ?noi|hn)$/, { lat: 21.03, lon: 105.85 }],
  [/^hai ?phong$/, { lat: 20.86, lon: 106.68 }],
  [/^hue$/, { lat: 16.46, lon: 107.59 }],
  [/^da ?nang$/, { lat: 16.05, lon: 108.21 }],
  [/^can tho$/, { lat: 10.03, lon: 105.78 }],
];

export const largeCity = (foldedName: string): LatLon | undefined =>
  CITIES.find(([pattern]) => pattern.test(foldedName))?.[1];

/** Ward, district and province. */
const MAX_PARTS = 3;
/** No part of a province is further than this from its capital. */
const PROVINCE_REACH_M = 250_000;

const bareName = (name: string): string =>
  fold(name)
    .replace(/\b\d{5,6}\b/, '')
    .trim()
    .replace(
      /^(thanh pho |tp\b\.? ?|tinh |quan |q\.? ?(?=\d)|huyen |thi xa |thi tran |phuong |xa )/,
      '',
    );

/** A street or a restaurant named after a city says nothing of where that city is. */
function liesIn(place: FoundPlace, name: string): boolean {
  const areas = place.address.split(',').slice(1);
  if (place.kind === 'locality') areas.push(place.name);
  return areas.some(area => bareName(area) === name);
}

/** Where `Quận 1, Thành phố Hồ Chí Minh` is, narrowing from the last part to the first. */
export async function findLocality(
  locality: string,
  near: LatLon | null,
  search: PlaceSearch,
): Promise<LatLon | null> {
  const parts = locality
    .split(',')
    .filter(part => !/^(viet ?nam)?$/.test(bareName(part)))
    .slice(-MAX_PARTS)
    .reverse();
  let found: LatLon | null = null;
  let narrowed = parts.length === 1;
  for (const [depth, part] of parts.entries()) {
    const name = bareName(part);
    const wider: LatLon | null = found;
    const point: LatLon | undefined =
      largeCity(name) ??
      (await search(part.trim(), wider ?? near)).find(place =>
        liesIn(place, name),
      );
    if (!point || (wider && distanceM(wider, point) > PROVINCE_REACH_M))
      continue;
    found = point;
    narrowed ||= depth > 0;
  }
  // A province is too large to stand in for a ward of it that was not found.
  return narrowed ? found : null;
}
