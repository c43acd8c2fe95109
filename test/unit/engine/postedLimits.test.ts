import {
  between,
  crossing,
  drifting,
  drive,
  EXPRESSWAY,
  limit,
  north,
  ONE_WAY,
  track,
  Trip,
  way,
  zone,
} from './fixtures';
import { getLimitChanges, getSpokenLimits, OUTSIDE } from './limitFixtures';

describe.each(['free driving', 'a route'])('a posted limit, in %s,', mode => {
  const MAIN = way(north(0, 1000, 9000), OUTSIDE);
  const past = (others, signs = [], path = north(0, 2000)) =>
    drive(
      {
        ways: [MAIN, ...others],
        hazards: [limit(40, 500), ...signs],
        route: mode === 'a route' ? path : null,
      },
      path,
      36,
    );

  test('is spoken at the sign, and ends at a main junction', () => {
    expect(past([crossing(1000)]).events).toMatchObject([
      { type: 'limit', limitKmh: 80 },
      { limitKmh: 40, id: '40@500', drivenM: between(499, 511), spoken: true },
      { limitKmh: 80, drivenM: between(999, 1021), spoken: true },
    ]);
  });

  test.each([
    ['an alley', crossing(1000, { class: 'residential' })],
    ['a flyover', crossing(1000, { level: 1 })],
    [
      'a ramp',
      way(
        [
          [0, 1000],
          [200, 1400],
        ],
        { link: true },
      ),
    ],
  ])('outlasts %s', (_, other) => {
    expect(getLimitChanges(past([other]))).toEqual([80, 40]);
  });

  test('outlasts the cell that its sign is in', () => {
    expect(getLimitChanges(past([], [], north(0, 8900)))).toEqual([80, 40]);
  });

  test('carries on silently when repeated within 150 m of the junction', () => {
    const trip = past([crossing(1000)], [limit(40, 1140)]);
    expect(getLimitChanges(trip)).toEqual([80, 40]);
    expect(trip.of('limit_repeat')).toMatchObject([
      { id: '40@1140', spoken: false },
    ]);
  });

  test('lapses until a repeat that is further on', () => {
    expect(getLimitChanges(past([crossing(1000)], [limit(40, 1200)]))).toEqual([
      80, 40, 80, 40,
    ]);
  });

  test('ends at an end sign', () => {
    const trip = past([], [limit(40, 800, { subtype: 'end' })]);
    expect(getSpokenLimits(trip)).toEqual(['limit 80', 'limit 40', 'limit 80']);
  });

  test('ends at a zone sign', () => {
    expect(getLimitChanges(past([], [zone('entry', 800)]))).toEqual([
      80, 40, 50,
    ]);
  });

  test('ends on turning off, even into an alley', () => {
    const alley = crossing(1000, { class: 'residential', limitKmh: 30 });
    expect(
      getLimitChanges(past([alley], [], [...north(0, 1000), [500, 1000]])),
    ).toEqual([80, 40, 30]);
  });

  test('binds a driver who starts beyond it, unless a junction lies between', () => {
    expect(getLimitChanges(past([], [], north(1500, 2000)))).toEqual([40]);
    expect(
      getLimitChanges(past([crossing(1000)], [], north(1500, 2000))),
    ).toEqual([80]);
  });

  test('binds a driver who joins from an alley beyond it', () => {
    const alley = crossing(1000, { class: 'residential' });
    expect(
      getLimitChanges(past([alley], [], [[300, 1000], ...north(1000, 1500)])),
    ).toEqual([40]);
  });
});

test('a posted limit outlasts the start and the end of a median', () => {
  const ways = [
    way(north(0, 800)),
    way(
      [
        [0, 800],
        [6, 850],
        [6, 1200],
        [0, 1250],
      ],
      ONE_WAY,
    ),
    way(
      [
        [0, 1250],
        [-6, 1200],
        [-6, 850],
        [0, 800],
      ],
      ONE_WAY,
    ),
    way(north(1250, 2000)),
  ];
  expect(
    getLimitChanges(drive({ ways, hazards: [limit(60, 300)] }, north(0, 2000))),
  ).toEqual([60]);
});

test('turning from an alley into a one-way road swaps the alley’s sign for the road’s', () => {
  const alley = [
    [400, 1000],
    [0, 1000],
  ];
  const scene = {
    ways: [
      way(north(0, 1000, 2000), ONE_WAY),
      way(alley, { class: 'residential' }),
    ],
    hazards: [limit(60, 500), limit(20, [300, 1003], { bearingDeg: 270 })],
  };
  expect(getLimitChanges(drive(scene, [...alley, [0, 1500]], 20))).toEqual([
    20, 60,
  ]);
});

test('a ramp’s limit ends where it joins the expressway', () => {
  const ramp = [
    [200, 400],
    [0, 1000],
  ];
  const scene = {
    ways: [
      way(north(0, 1000, 3000), EXPRESSWAY),
      way(ramp, { ...EXPRESSWAY, link: true }),
    ],
    hazards: [limit(100, 200), limit(40, [168, 500], { bearingDeg: 342 })],
  };
  expect(getLimitChanges(drive(scene, [...ramp, [0, 2000]], 40))).toEqual([
    40, 100,
  ]);
});

test('the sign behind is found when the hazards load after the first fixes, and dropped when it is withdrawn', () => {
  const fixes = track(north(600, 2000));
  const trip = new Trip({ ways: [way(north(0, 3000), OUTSIDE)] });
  trip
    .drive(fixes.slice(0, 5))
    .refresh([limit(60, 300)])
    .drive(fixes.slice(5, 30));
  trip.refresh([]).drive(fixes.slice(30));
  expect(getLimitChanges(trip)).toEqual([80, 60, 80]);
});

test.each([1, 2, 3])(
  'waiting in drift beside a sign announces it once (seed %i)',
  seed => {
    let waited = 0;
    const fixes = track(north(0, 900), m =>
      m >= 500 && waited++ < 200 ? 0 : 18,
    );
    const scene = {
      ways: [way(north(0, 1000))],
      hazards: [limit(60, 100), zone('entry', 500), limit(40, 500)],
    };
    const trip = new Trip(scene).drive(drifting(fixes, 8, seed));
    expect(getSpokenLimits(trip)).toEqual(['limit 60', 'zone_entry 40']);
    expect(getLimitChanges(trip)).toEqual([60, 40]);
  },
);
