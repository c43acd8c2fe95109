import polyline from '@mapbox/polyline';
import { SPOTS } from '../../dev/sample/drives';
import { call } from './support/call';

const trip = {
  origin: SPOTS.cityHall,
  destination: SPOTS.vungTau,
  waypoints: [],
  vehicleClass: 'car',
};

test('a class alone gives routes to compare, with the published tolls', async () => {
  const { routes } = await call('routes', trip);
  expect(
    routes.map(route => [
      route.tollIds.length,
      route.tollTotalVnd,
      route.tollKnownVnd,
    ]),
  ).toEqual([
    [2, null, 40_000],
    [2, 55_000, 55_000],
  ]);
});

test('a motorcycle keeps off the expressway and pays nothing', async () => {
  const { routes } = await call('routes', {
    ...trip,
    vehicleClass: 'motorcycle',
    category: null,
    headingDeg: null,
  });
  const streets = routes.flatMap(({ steps }) =>
    steps.map(({ street }) => street),
  );
  expect(streets.join()).not.toMatch(/cao tốc/i);
  expect(routes[0]).toMatchObject({ tollIds: [], tollTotalVnd: 0 });
});

test('a place that is searched for has stops on the way, and a route through one', async () => {
  const { places } = await call('searchPlaces', {
    text: 'vung tau',
    near: SPOTS.cityHall,
  });
  expect(places[0]).toMatchObject({ name: 'Vũng Tàu', kind: 'locality' });
  const there = { ...trip, destination: places[0] };
  const [{ geometry }] = (await call('routes', there)).routes;
  const { stops } = await call('stopsAlongRoute', {
    line: polyline.fromGeoJSON(geometry),
    kinds: ['rest'],
  });
  const [{ steps }] = (
    await call('routes', { ...there, waypoints: [stops[0]] })
  ).routes;
  const waypoint = steps.find(({ maneuver }) => maneuver === 'waypoint');
  expect(Math.abs(waypoint.alongM - stops[0].alongM)).toBeLessThan(500);
});

test.each([
  ['outside_data', 'routes', { ...trip, destination: { lat: 21, lon: 105.8 } }],
  [
    'too_many_waypoints',
    'routes',
    { ...trip, waypoints: Array(11).fill(SPOTS.camera) },
  ],
  ['invalid_input', 'routes', { ...trip, origin: { lat: 106.7, lon: 10.7 } }],
  ['invalid_input', 'routes', { ...trip, category: 'motorbike' }],
  ['text_too_long', 'searchPlaces', { text: 'a'.repeat(201) }],
  ['invalid_input', 'stopsAlongRoute', { line: '1 2', kinds: ['fuel'] }],
])('%s from %s (%#)', (code, name, request) =>
  expect(call(name, request)).rejects.toMatchObject({ code }),
);
