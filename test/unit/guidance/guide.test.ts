import { WAITING_FOR_GPS } from '../../../src/core/alerts/types';
import { distanceM, travel } from '../../../src/core/geo/point';
import { Guide } from '../../../src/core/guidance/guide';
import { geometryFrom, withStop } from '../../../src/core/guidance/journey';
import { directionSentence } from '../../../src/i18n/speech/directionSentence';

const LEFT = ['left', 'Rẽ trái vào QL.1A'];
const RIGHT = ['right', 'Rẽ phải vào đường Lê Lợi'];

/** A route driven at 10 m/s, from manoeuvres by their distance along it. */
function routeOf(turns, lengthM, tolls = []) {
  const all = Object.entries({
    0: ['depart'],
    ...turns,
    [lengthM]: ['arrive'],
  });
  const steps = all.map(([along, [maneuver, instructionVi = maneuver]], i) => ({
    maneuver,
    instructionVi,
    alongM: Number(along),
    timeS: ((all[i + 1]?.[0] ?? along) - along) / 10,
  }));
  return { steps, tolls };
}

const stateAt = (alongM, speedKmh = 36, offRoute = false) => ({
  ...WAITING_FOR_GPS,
  speedKmh,
  route: { alongM, offRoute },
});
const hear = (guide, state) =>
  guide.update(state).map(prompt => prompt.sound(state, false)?.text);

function drive(guide, fromM, toM, kmh = 36) {
  const heard = {};
  for (let along = fromM; along <= toM; along += 10) {
    hear(guide, stateAt(along, kmh)).forEach(text => (heard[along] = text));
  }
  return heard;
}
const guideOn = (...route) => new Guide(routeOf(...route), directionSentence);

test('each turn is told early and at the last moment, and nothing else is said', () => {
  const guide = guideOn({ 1000: LEFT }, 2000);
  expect(drive(guide, 0, 2000)).toEqual({
    600: 'Sau bốn trăm mét, rẽ trái vào quốc lộ một A.',
    900: 'Sau một trăm mét, rẽ trái vào quốc lộ một A.',
    1600: 'Sau bốn trăm mét, bạn sẽ đến nơi.',
    1900: 'Sau một trăm mét, bạn sẽ đến nơi.',
    1970: 'Bạn đã đến nơi.',
  });
  expect(guide.arrived).toBe(true);
});

test('a faster vehicle hears it sooner', () => {
  expect(
    Object.keys(drive(guideOn({ 5000: RIGHT }, 9000), 0, 5000, 108)),
  ).toEqual(['3800', '4700']);
});

test('two turns close together are chained in one sentence', () => {
  const heard = drive(guideOn({ 1000: RIGHT, 1030: LEFT }, 3000), 850, 1100);
  expect(heard).toEqual({
    900: 'Sau một trăm mét, rẽ phải vào đường Lê Lợi, sau đó rẽ trái vào quốc lộ một A.',
    1000: 'Rẽ trái vào quốc lộ một A.',
  });
});

test('leaving the route gives one reroute prompt, and drops a turn that was waiting', () => {
  const guide = guideOn({ 1000: LEFT }, 2000);
  const [waiting] = guide.update(stateAt(900));
  const away = stateAt(950, 36, true);
  expect(hear(guide, away)).toEqual([
    'Bạn đã đi lệch tuyến, đang tìm đường mới.',
  ]);
  expect(hear(guide, away)).toEqual([]);
  expect(waiting.sound(away, false)).toBeNull();
});

test('a refreshed route does not repeat the turn that was just told', () => {
  const guide = guideOn({ 1000: LEFT }, 2000);
  drive(guide, 0, 620);
  guide.follow(routeOf({ 380: LEFT, 900: ['waypoint'] }, 1500));
  expect(Object.keys(drive(guide, 0, 380))).toEqual(['280']);
});

test('a route with an added stop replaces the step and the remaining distance together', () => {
  const guide = guideOn({ 1000: LEFT }, 2000);
  drive(guide, 0, 300);
  guide.follow(routeOf({ 200: RIGHT, 900: ['waypoint'] }, 2600));
  expect(guide.progress).toMatchObject({
    step: { maneuver: 'right' },
    toStepM: 200,
    remainingM: 2600,
    waypointsLeft: 1,
  });
});

test('progress counts down distance, time, stops and tolls', () => {
  const tolls = [
    { id: 'a', alongM: 500 },
    { id: 'b', alongM: 2500 },
  ];
  const guide = guideOn({ 1000: ['waypoint'], 2000: LEFT }, 3000, tolls);
  expect(guide.progress).toMatchObject({
    remainingM: 3000,
    remainingS: 300,
    waypointsLeft: 1,
    nextToll: { id: 'a' },
  });
  expect(drive(guide, 0, 1500)[970]).toBe('Bạn đã đến điểm dừng.');
  expect(guide.progress).toMatchObject({
    remainingM: 1500,
    remainingS: 150,
    toStepM: 500,
    waypointsLeft: 0,
    nextToll: { id: 'b' },
  });
});

test('a trip resumed midway says nothing of what lies behind', () => {
  const guide = guideOn({ 500: RIGHT, 1000: ['waypoint'], 5000: LEFT }, 6000);
  expect(hear(guide, stateAt(3000))).toEqual([]);
  expect(guide.progress).toMatchObject({ toStepM: 2000, waypointsLeft: 0 });
});

test.each([
  [500, 'new a b'],
  [1500, 'a new b'],
  [2500, 'a b new'],
])('a stop at %d m takes its place: %s', (alongM, order) => {
  const route = routeOf(
    { 200: ['waypoint'], 1000: ['waypoint'], 2000: ['waypoint'] },
    3000,
  );
  const plan = withStop(
    { route, waypoints: [{ name: 'a' }, { name: 'b' }] },
    { name: 'new', alongM },
  );
  expect(plan.waypoints.map(({ name }) => name).join(' ')).toBe(order);
});

test('the rest of a route starts where the vehicle is', () => {
  const start = { lat: 10.7, lon: 106.7 };
  const coordinates = [0, 1000, 2000, 3000]
    .map(m => travel(start, m, 90))
    .map(({ lat, lon }) => [lon, lat]);
  const [[lon, lat], ...rest] = geometryFrom(
    { geometry: { coordinates } },
    1400,
  ).coordinates;
  expect(distanceM(start, { lat, lon })).toBeCloseTo(1400, 0);
  expect(rest).toEqual(coordinates.slice(2));
});
