import {
  at,
  between,
  camera,
  crossing,
  drifting,
  drive,
  north,
  track,
  Trip,
  way,
} from './fixtures';

const HIGHWAY = way(north(-200, 1000, 4000));

describe.each([
  ['on a road', { ways: [HIGHWAY] }],
  ['on a route', { ways: [HIGHWAY], route: north(0, 3000) }],
  ['on a route with no road cells', { route: north(0, 3000) }],
  ['with no road cells', {}],
])('%s', (_, map) => {
  const passing = (hazards, kmh = 60, more = {}) =>
    drive({ ...map, hazards, ...more }, north(0, 3000), kmh);

  test('a camera sounds at 600 m and again at 150 m, and nothing behind ever does', () => {
    expect(passing([camera(2000)]).events).toMatchObject([
      { type: 'camera', distanceM: between(583, 600), spoken: true },
      { type: 'camera_near', distanceM: between(133, 150), spoken: true },
    ]);
  });

  test('it stays listed, counting down, until it is passed', () => {
    const trip = passing([camera(2000)]);
    expect(trip.stateAt(1100).ahead).toMatchObject([{ alerted: false }]);
    expect(trip.stateAt(1980).ahead).toMatchObject([
      { alerted: true, distanceM: between(0, 21) },
    ]);
    expect(trip.stateAt(2005).ahead).toEqual([]);
  });

  test('120 km/h gets at least 20 s of warning', () => {
    const [alert] = passing([camera(2000)], 120).of('camera');
    expect(alert.distanceM / (120 / 3.6)).toEqual(between(19.99, 21));
  });

  test('the second tone precedes the camera when fixes are 180 m apart', () => {
    const fixes = track(north(0, 3000), 129.6).filter(
      (_fix, index) => index % 5 === 0,
    );
    const trip = new Trip({ ...map, hazards: [camera(1965)] }).drive(fixes);
    expect(trip.of('camera_near')).toMatchObject([
      { distanceM: between(160, 170) },
    ]);
  });

  test.each([300, 1500])('the warning distance can be %i m', cameraWarnM => {
    expect(
      passing([camera(2000)], 36, { cameraWarnM }).of('camera'),
    ).toMatchObject([{ distanceM: between(cameraWarnM - 11, cameraWarnM) }]);
  });

  test.each([
    ['on a verge 35 m wide', [35, 2000], 0, 1],
    ['turned 40° from the road', [4, 2000], 320, 1],
    ['with no bearing', [-10, 2000], null, 1],
    ['45 m from the road', [45, 2000], 0, 0],
    ['turned 50° from the road', [4, 2000], 50, 0],
    ['that watches the other direction', [4, 2000], 180, 0],
    ['just behind the start', [4, -20], 0, 0],
  ])('a camera %s', (_name, where, bearingDeg, alerts) => {
    expect(passing([camera(where, { bearingDeg })]).of('camera')).toHaveLength(
      alerts,
    );
  });

  test.each([1395, 1850, 1998])(
    'waiting in drift at %i m is not a new pass',
    stopM => {
      let waited = 0;
      const kmh = m => (m >= stopM && waited++ < 300 ? 0 : 36);
      const trip = new Trip({ ...map, hazards: [camera(2000)] });
      trip.drive(drifting(track(north(0, 2500), kmh), 8));
      expect(trip.events.map(({ type }) => type)).toEqual([
        'camera',
        'camera_near',
      ]);
    },
  );

  test('a data refresh and a new route in mid-approach are not a new pass', () => {
    const fixes = track(north(0, 2500));
    const trip = new Trip({ ...map, hazards: [camera(2000)] });
    trip.drive(fixes.slice(0, 100)).refresh().drive(fixes.slice(100, 110));
    trip.engine.setRoute(north(1640, 2800).map(at));
    trip.drive(fixes.slice(110, 128)).engine.setRoute(null);
    trip.drive(fixes.slice(128));
    expect(trip.events.map(({ type }) => type)).toEqual([
      'camera',
      'camera_near',
    ]);
  });

  test('a camera published in mid-approach sounds at once, and one removed falls silent', () => {
    const fixes = track(north(0, 2500));
    const trip = new Trip({
      ...map,
      hazards: [camera(2300, { id: 'removed' })],
    });
    trip
      .drive(fixes.slice(0, 110))
      .refresh([camera(2000)])
      .drive(fixes.slice(110));
    expect(trip.of('camera')).toMatchObject([{ id: 'camera', t: 110 }]);
  });

  test('a parked vehicle hears nothing', () => {
    const fixes = track(north(0, 10), (_m, t) => (t < 120 ? 0 : 99)).slice(
      0,
      120,
    );
    const trip = new Trip({
      ...map,
      hazards: [camera(300, { bearingDeg: null })],
    });
    expect(trip.drive(drifting(fixes, 6)).events).toEqual([]);
  });
});

describe('round the block', () => {
  const corners = [
    [0, 1100],
    [100, 1100],
    [100, 900],
    [0, 900],
  ];
  const path = [[0, 0], ...corners, [0, 1500]];
  const ways = [
    way(north(0, 900, 1100, 2000)),
    way(corners, { class: 'residential' }),
  ];

  test.each([
    ['in free driving', { ways }],
    ['on a route', { ways, route: path }],
    ['with no road cells', {}],
  ])('is a new pass %s', (_, map) => {
    const trip = drive({ ...map, hazards: [camera(1050)] }, path, 30);
    expect(trip.of('camera')).toMatchObject([
      { drivenM: between(450, 460) },
      { drivenM: between(1050, 1530) },
    ]);
  });
});

test('after a U-turn, the other side’s camera sounds and the first does not again', () => {
  const hazards = [
    camera(1200),
    camera([-4, 500], { id: 'back', bearingDeg: 180 }),
  ];
  const trip = drive({ ways: [HIGHWAY], hazards }, north(0, 900, 0), 30);
  expect(trip.of('camera')).toMatchObject([
    { id: 'camera' },
    { id: 'back', drivenM: between(900, 945) },
  ]);
});

test('a camera’s own limit is not the road’s', () => {
  const route = [
    [0, 0],
    [0, 1000],
    [600, 1000],
  ];
  const scene = {
    ways: [
      way(north(0, 1000, 2000), { limitKmh: 80 }),
      crossing(1000, { limitKmh: 40 }),
    ],
    hazards: [camera([300, 996], { bearingDeg: 90, valueKmh: 40 })],
    route,
  };
  expect(
    drive(scene, north(0, 780), 75).of('camera', 'speeding'),
  ).toMatchObject([{ type: 'camera', limitKmh: 80 }]);
});

test('a camera with no limit of its own comes with the road’s', () => {
  const scene = {
    ways: [way(north(0, 2000), { limitKmh: 70 })],
    hazards: [camera(1500)],
  };
  expect(drive(scene, north(0, 1000)).of('camera')).toMatchObject([
    { limitKmh: 70 },
  ]);
});
