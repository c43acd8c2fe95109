import { placeSchema, type Place } from '../api/common';
import type { LatLon } from '../geo/point';

/** Five decimals are about a metre. */
const DECIMALS = 5;

/** A bare point as a place, named by its label or else by its coordinates. */
export function pinAt({ lat, lon }: LatLon, label = ''): Place {
  const coordinates = `${lat.toFixed(DECIMALS)}, ${lon.toFixed(DECIMALS)}`;
  const name = label.trim().slice(0, placeSchema.shape.name.maxLength!);
  return name
    ? { lat, lon, name, address: coordinates }
    : { lat, lon, name: coordinates, address: '' };
}
