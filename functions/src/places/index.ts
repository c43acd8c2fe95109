import { callable } from '../callable';
import { dataDir } from '../dataDir';
import { openPlaces, type Places } from './places';

let opened: Places | undefined;
const places = () => (opened ??= openPlaces(dataDir()));

export const searchPlaces = callable(
  'searchPlaces',
  { maxInstances: 20 },
  ({ text, near }) => ({
    places: places().search(text, near),
  }),
);

export const stopsAlongRoute = callable(
  'stopsAlongRoute',
  { maxRequestBytes: 500_000 },
  ({ line, kinds }) => ({ stops: places().stopsAlong(line, kinds) }),
);
