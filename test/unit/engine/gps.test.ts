import { travel } from '../../../src/core/geo/point';
import {
  between,
  camera,
  drifting,
  limit,
  north,
  START_MS,
  track,
  Trip,
  way,
  without,
} from './fixtures';

const ROAD = { ways: [way(north(0, 4000), { limitKmh: 60 })] };
const clean = track(north(0, 2500), 54);
const bare = fixes =>
  fixes.map(fix => ({ ...fix, speedMps: null, courseDeg: null }));
const everyFifth = fixes => fixes.filter((_, i) => i % 5 === 0);
const jumping = (fixes, metres, bearing) =>
  fixes.map((fix, i) =>
    i % 20 === 10 ? { ...fix, ...travel(fix, metres, bearing) } : fix,
  );

describe.each([
  ['on a road', ROAD],
  ['with no road cells', {}],
])('%s, one camera gives one timely alert and no speeding', (_, map) => {
  test.each([
    ['5 s apart', everyFifth(clean), 520],
    ['with no speed or course', bare(clean), 580],
    ['5 s apart with no speed or course', everyFifth(bare(clean)), 520],
    [
      'with Android’s zeros',
      clean.map(fix => ({ ...fix, speedMps: 0, accuracyM: 0 })),
      580,
    ],
    [
      'with iOS’s negatives',
      clean.map(fix => ({ ...fix, speedMps: -1, courseDeg: -1 })),
      580,
    ],
    ['that jump ahead', jumping(clean, 400, 0), 570],
    ['that jump aside, with no speed', jumping(bare(clean), 80, 90), 570],
    ['that come twice', clean.flatMap(fix => [fix, fix]), 580],
    [
      'mixed with stale ones',
      clean.flatMap((fix, i) => [fix, clean[Math.max(0, i - 30)]]),
      580,
    ],
    [
      'after a first from far away',
      [{ ...clean[0], ...travel(clean[0], 900, 90) }, ...clean.slice(1)],
      580,
    ],
    [
      'mixed with a phone mast’s',
      clean.map((fix, i) =>
        i % 3 ? fix : { ...fix, ...travel(fix, 300, 0), accuracyM: 900 },
      ),
      565,
    ],
  ])('from fixes %s', (_name, fixes, leastM) => {
    const trip = new Trip({ ...map, hazards: [camera(2000)] }).drive(fixes);
    expect(trip.of('camera', 'speeding', 'gps_lost')).toMatchObject([
      { type: 'camera', drivenM: between(1395, 2000 - leastM) },
    ]);
  });
});

test('crawling in drift, with no speed or course, gives one alert', () => {
  const hazards = [
    camera(900),
    camera([-4, 100], { id: 'oncoming', bearingDeg: 180 }),
  ];
  const trip = new Trip({ ...ROAD, hazards }).drive(
    bare(drifting(track(north(0, 1000), 5), 4)),
  );
  expect(trip.of('camera', 'speeding')).toMatchObject([
    { id: 'camera', drivenM: between(280, 330) },
  ]);
});

test('a clock that is set back loses only a few fixes', () => {
  const fixes = clean.map((fix, i) =>
    i < 30 ? fix : { ...fix, timeMs: fix.timeMs - 3.6e6 },
  );
  expect(
    new Trip({ ...ROAD, hazards: [camera(2000)] }).drive(fixes).of('camera'),
  ).toHaveLength(1);
});

describe('when fixes stop', () => {
  const tunnel = toM => [
    way(north(0, 500)),
    way(
      [
        [0, 500],
        [0, 1000],
        [toM, 1000],
      ],
      { tunnel: true },
    ),
    way([
      [toM, 1000],
      [toM + 1000, 1000],
    ]),
  ];
  const statuses = trip =>
    trip.states
      .map(({ gps }) => gps)
      .filter((gps, i, all) => gps !== all[i - 1]);

  test('the vehicle coasts through a tunnel, and hears what is in and beyond it', () => {
    const hazards = [limit(60, 100), camera([1600, 996], { bearingDeg: 90 })];
    const fixes = without(track([...north(0, 1000), [2000, 1000]]), 490, 2520);
    const trip = new Trip({ ways: tunnel(1500), hazards }).drive(fixes);
    expect(statuses(trip)).toEqual(['good', 'coasting', 'good']);
    expect(trip.events).toMatchObject([
      { type: 'limit' },
      { type: 'camera', t: between(133, 135), limitKmh: 60 },
      { type: 'camera_near' },
    ]);
  });

  test('a camera that only the coasted estimate passed is announced again after the tunnel', () => {
    const hazards = [camera([1700, 996], { bearingDeg: 90 })];
    const getSpeedKmh = drivenM => (drivenM > 490 && drivenM < 2500 ? 15 : 54);
    const fixes = without(
      track([...north(0, 1000), [2000, 1000]], getSpeedKmh),
      490,
      2500,
    );
    const trip = new Trip({ ways: tunnel(1500), hazards }).drive(fixes);
    expect(trip.of('camera', 'gps_lost')).toMatchObject([
      { type: 'camera' },
      { type: 'gps_lost' },
      { type: 'camera', drivenM: between(2500, 2540) },
    ]);
  });

  test('a limit sign that only the coasted estimate passed applies again at the sign', () => {
    const getSpeedKmh = drivenM => (drivenM > 500 && drivenM < 560 ? 9 : 54);
    const fixes = without(track(north(0, 1000), getSpeedKmh), 500, 560);
    const trip = new Trip({ ...ROAD, hazards: [limit(40, 750)] }).drive(fixes);
    expect(trip.of('limit').slice(2)).toMatchObject([
      { limitKmh: 60, drivenM: between(560, 600) },
      { limitKmh: 40, id: '40@750', drivenM: between(750, 766) },
    ]);
  });

  test('coasting is bounded, even in a tunnel', () => {
    const trip = new Trip({ ways: tunnel(9000) }).drive(
      track(north(0, 510), 18),
    );
    expect(trip.waitUntil(START_MS + 3.6e6).events).toMatchObject([
      { type: 'gps_lost', t: between(500, 600) },
    ]);
  });

  test('in the open, GPS is lost once, nothing more is claimed, and alerts resume with the fixes', () => {
    const hazards = [camera(1600, { id: 'unseen' }), camera(2400)];
    const trip = new Trip({ ...ROAD, hazards }).drive(
      without(clean, 300, 1900),
    );
    expect(statuses(trip)).toEqual(['good', 'coasting', 'lost', 'good']);
    expect(trip.of('gps_lost', 'camera', 'limit')).toMatchObject([
      { type: 'limit' },
      { type: 'gps_lost', t: between(39, 42), spoken: true },
      { id: 'camera', drivenM: between(1900, 1940) },
    ]);
  });

  test('an assumed speed is never called speeding', () => {
    const trip = new Trip(ROAD).drive(track(north(0, 100), 80));
    expect(trip.waitUntil(START_MS + 60_000).of('speeding')).toHaveLength(1);
  });

  test.each([-90_000, 90_000])(
    'a phone’s clock may be %i ms from the receiver’s',
    skewMs => {
      const { engine } = new Trip({});
      const tickAt = second =>
        engine.tick(START_MS + skewMs + second * 1000 + 400).state.gps;
      const whileFixed = clean
        .slice(0, 10)
        .map((fix, i) => engine.update(fix) && tickAt(i));
      expect(new Set(whileFixed)).toEqual(new Set(['good']));
      expect([15, 40].map(tickAt)).toEqual(['coasting', 'lost']);
    },
  );
});
