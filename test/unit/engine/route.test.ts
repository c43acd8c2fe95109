import {
  between,
  camera,
  crossing,
  drifting,
  drive,
  north,
  track,
  Trip,
  way,
  without,
} from './fixtures';

const ways = [way(north(0, 1000, 3000)), crossing(1000)];
const turning = [...north(0, 1000), [900, 1000]];
const hazards = [
  camera(1400, { id: 'straight on' }),
  camera([200, 996], { id: 'round the corner', bearingDeg: 90 }),
];
const worstErrorM = trip =>
  Math.max(
    ...trip.states.map(({ route, drivenM }) =>
      Math.abs(route.alongM - drivenM),
    ),
  );

test('on a route only the route counts', () => {
  expect(
    drive({ ways, hazards, route: turning }, turning).of('camera'),
  ).toMatchObject([{ id: 'round the corner', distanceM: between(584, 600) }]);
});

test('a driver who leaves the route is soon off it, and gets free-driving alerts', () => {
  const trip = drive({ ways, hazards, route: turning }, north(0, 1500));
  expect(trip.states.find(({ route }) => route.offRoute).drivenM).toEqual(
    between(1035, 1100),
  );
  expect(trip.state.route).toEqual({
    offRoute: true,
    alongM: between(990, 1030),
  });
  expect(trip.events.filter(({ drivenM }) => drivenM > 1000)).toMatchObject([
    { type: 'camera', id: 'straight on', distanceM: between(300, 400) },
    { type: 'camera_near', id: 'straight on' },
  ]);
});

test('turning back along the route is leaving it', () => {
  const trip = drive({ ways, route: north(0, 3000) }, north(0, 600, 500), 30);
  expect(trip.state.route.offRoute).toBe(true);
});

test('a detour rejoins further on', () => {
  const detour = [
    ...north(0, 500),
    [200, 500],
    [200, 1500],
    ...north(1500, 1800),
  ];
  const trip = drive({ route: north(0, 3000) }, detour);
  expect(trip.stateAt(1200).route.offRoute).toBe(true);
  expect(trip.state.route).toEqual({
    offRoute: false,
    alongM: between(1780, 1801),
  });
});

test.each([
  ['crosses itself', [...north(0, 1000), [200, 1000], [200, 800], [-500, 800]]],
  ['goes there and back', north(0, 700, 0)],
  [
    'overlaps itself',
    [...north(0, 600), [80, 600], [80, 400], ...north(400, 1200)],
  ],
  [
    'ends where it began',
    [...north(0, 500), [300, 500], [300, -200], ...north(-200, 20)],
  ],
])('progress does not jump on a route that %s', (_, route) => {
  const trip = new Trip({ route }).drive(drifting(track(route, 30), 6));
  expect(worstErrorM(trip)).toBeLessThan(25);
  expect(trip.states.some(state => state.route.offRoute)).toBe(false);
});

test('progress is found in mid-route after a restart, and after a long gap', () => {
  const route = [...turning, [900, 3000]];
  const fixes = track(route);
  const restarted = new Trip({ route }).drive(fixes.slice(100));
  expect(worstErrorM(restarted)).toBeLessThan(5);
  const blind = new Trip({ route }).drive(without(fixes, 500, 2500));
  expect(blind.stateAt(2500).route).toEqual({
    offRoute: false,
    alongM: between(2495, 2520),
  });
});

test('leaving a car park is not leaving the route, but driving away is', () => {
  const route = north(0, 2000);
  const joining = drive(
    { route },
    [
      [200, 0],
      [260, 0],
      [260, 60],
      [0, 60],
      [0, 300],
    ],
    15,
  );
  expect(joining.states.some(state => state.route.offRoute)).toBe(false);
  expect(joining.state.route.alongM).toBeCloseTo(298, -1);
  expect(drive({ route }, north(0, -300)).state.route.offRoute).toBe(true);
});

test('a route drawn 20 m beside its road keeps the road’s cameras', () => {
  const route = [
    [-20, 0],
    [-20, 2000],
  ];
  const scene = { ways: [way(north(0, 2000))], hazards: [camera(1000)], route };
  const trip = new Trip(scene).drive(track(north(0, 1200)));
  expect(trip.of('camera')).toMatchObject([{ distanceM: between(584, 600) }]);
});
