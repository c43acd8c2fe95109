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
  without,
  zone,
} from './fixtures';

const OUTSIDE = { zone: 'outside' };
const changes = trip => trip.of('limit').map(({ limitKmh }) => limitKmh);
const spoken = trip =>
  trip
    .of('limit', 'limit_repeat', 'zone_entry', 'zone_exit')
    .filter(event => event.spoken)
    .map(({ type, limitKmh }) => `${type} ${limitKmh}`);
const limitOn = (road, vehicle, hazards = []) =>
  drive({ ways: [way(north(0, 500), road)], hazards, vehicle }, north(0, 200))
    .state.limit;

/** A straight road in pieces: [where each ends, its tags]. */
const pieces = (...list) =>
  list.map(([toM, road], i) => way(north(list[i - 1]?.[0] ?? 0, toM), road));

describe('the limit in force', () => {
  test.each([
    ['motorbike_under50', 40, 40, 40, 40],
    ['motorbike', 60, 50, 70, 60],
    ['car_under9', 60, 50, 90, 80],
    ['car_9_16', 60, 50, 90, 80],
    ['bus_16_29', 60, 50, 90, 80],
    ['bus_30plus', 60, 50, 80, 70],
    ['truck_light', 60, 50, 90, 80],
    ['truck_medium', 60, 50, 80, 70],
    ['truck_heavy', 60, 50, 80, 70],
    ['tractor_trailer', 60, 50, 70, 60],
    ['specialised', 60, 50, 70, 60],
    ['tricycle', 60, 50, 70, 60],
    ['rudimentary', undefined, undefined, undefined, undefined],
  ])(
    'by law for %s, in and out of town, wide and narrow',
    (vehicle, ...figures) => {
      const roads = ['populated', 'outside'].flatMap(name =>
        [true, false].map(wide => ({ zone: name, wide })),
      );
      expect(roads.map(road => limitOn(road, vehicle)?.kmh)).toEqual(figures);
    },
  );

  test.each([
    ['a car keeps a general figure', { limitKmh: 100 }, 'car_under9', 100],
    [
      'a heavy truck is capped at its own',
      { limitKmh: 100 },
      'truck_heavy',
      70,
    ],
    [
      'which is the outside-town one',
      { limitKmh: 80, zone: 'populated', wide: true },
      'motorbike',
      70,
    ],
    [
      'but not on an expressway',
      { ...EXPRESSWAY, limitKmh: 100 },
      'truck_heavy',
      100,
    ],
    [
      'one for its class wins',
      { limitKmh: 60, limitsByClass: { truck: 80 } },
      'truck_heavy',
      80,
    ],
    [
      'another class’s does not',
      { ...OUTSIDE, limitsByClass: { truck: 40 } },
      'car_under9',
      80,
    ],
    [
      'a moped never gets over 40',
      { limitsByClass: { motorcycle: 60 } },
      'motorbike_under50',
      40,
    ],
    [
      'an expressway has no default',
      { ...EXPRESSWAY, ...OUTSIDE },
      'car_under9',
      undefined,
    ],
    ['nor has a road in no known zone', {}, 'car_under9', undefined],
  ])('mapped: %s', (_, road, vehicle, kmh) => {
    expect(limitOn(road, vehicle)?.kmh).toBe(kmh);
  });

  test.each([
    [
      'beats the mapped limit and the town',
      limit(80, 100),
      'tractor_trailer',
      80,
    ],
    [
      'goes by class',
      limit(80, 100, { limitsByClass: { truck: 60 } }),
      'truck_light',
      60,
    ],
    [
      'falls back on its general figure',
      limit(80, 100, { limitsByClass: { truck: 60 } }),
      'car_9_16',
      80,
    ],
    ['does not lift a moped', limit(80, 100), 'motorbike_under50', 40],
    [
      'for others is ignored',
      limit(30, 100, { appliesTo: ['truck_heavy'] }),
      'car_9_16',
      45,
    ],
    [
      'for the night is ignored by day',
      limit(80, 100, { hours: '22:00-05:00' }),
      'car_9_16',
      45,
    ],
    [
      'for the other direction is ignored',
      limit(30, 100, { bearingDeg: 180 }),
      'car_9_16',
      45,
    ],
  ])('a sign %s', (_, sign, vehicle, kmh) => {
    expect(
      limitOn({ limitKmh: 45, zone: 'populated' }, vehicle, [sign]).kmh,
    ).toBe(kmh);
  });
});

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
    expect(changes(past([other]))).toEqual([80, 40]);
  });

  test('outlasts the cell that its sign is in', () => {
    expect(changes(past([], [], north(0, 8900)))).toEqual([80, 40]);
  });

  test('carries on silently when repeated within 150 m of the junction', () => {
    const trip = past([crossing(1000)], [limit(40, 1140)]);
    expect(changes(trip)).toEqual([80, 40]);
    expect(trip.of('limit_repeat')).toMatchObject([
      { id: '40@1140', spoken: false },
    ]);
  });

  test('lapses until a repeat that is further on', () => {
    expect(changes(past([crossing(1000)], [limit(40, 1200)]))).toEqual([
      80, 40, 80, 40,
    ]);
  });

  test('ends at an end sign', () => {
    const trip = past([], [limit(40, 800, { subtype: 'end' })]);
    expect(spoken(trip)).toEqual(['limit 80', 'limit 40', 'limit 80']);
  });

  test('ends at a zone sign', () => {
    expect(changes(past([], [zone('entry', 800)]))).toEqual([80, 40, 50]);
  });

  test('ends on turning off, even into an alley', () => {
    const alley = crossing(1000, { class: 'residential', limitKmh: 30 });
    expect(
      changes(past([alley], [], [...north(0, 1000), [500, 1000]])),
    ).toEqual([80, 40, 30]);
  });

  test('binds a driver who starts beyond it, unless a junction lies between', () => {
    expect(changes(past([], [], north(1500, 2000)))).toEqual([40]);
    expect(changes(past([crossing(1000)], [], north(1500, 2000)))).toEqual([
      80,
    ]);
  });

  test('binds a driver who joins from an alley beyond it', () => {
    const alley = crossing(1000, { class: 'residential' });
    expect(
      changes(past([alley], [], [[300, 1000], ...north(1000, 1500)])),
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
    changes(drive({ ways, hazards: [limit(60, 300)] }, north(0, 2000))),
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
  expect(changes(drive(scene, [...alley, [0, 1500]], 20))).toEqual([20, 60]);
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
  expect(changes(drive(scene, [...ramp, [0, 2000]], 40))).toEqual([40, 100]);
});

test('the sign behind is found when the hazards load after the first fixes, and dropped when it is withdrawn', () => {
  const fixes = track(north(600, 2000));
  const trip = new Trip({ ways: [way(north(0, 3000), OUTSIDE)] });
  trip
    .drive(fixes.slice(0, 5))
    .refresh([limit(60, 300)])
    .drive(fixes.slice(5, 30));
  trip.refresh([]).drive(fixes.slice(30));
  expect(changes(trip)).toEqual([80, 60, 80]);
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
    expect(spoken(trip)).toEqual(['limit 60', 'zone_entry 40']);
    expect(changes(trip)).toEqual([60, 40]);
  },
);

describe('with no road cells', () => {
  test('signs set and end the limit at the point, also from a wide verge', () => {
    const hazards = [limit(60, [30, 500]), limit(60, 1500, { subtype: 'end' })];
    expect(drive({ hazards }, north(0, 2000), 36).events).toMatchObject([
      { limitKmh: 60, drivenM: between(499, 511), spoken: true },
      { limitKmh: null, drivenM: between(1499, 1511), spoken: true },
    ]);
  });

  test('a sharp turn ends a limit and a bend does not', () => {
    const hazards = [limit(60, 300)];
    expect(
      changes(drive({ hazards }, [...north(0, 800), [500, 800]], 30)),
    ).toEqual([60, null]);
    const bend = [...north(0, 800), [50, 900], [150, 950], [600, 950]];
    expect(changes(drive({ hazards }, bend, 30))).toEqual([60]);
  });

  test('a town is announced, and speeding counts above the most that it could allow', () => {
    const hazards = [zone('entry', 500)];
    expect(drive({ hazards }, north(0, 700), 62).events).toMatchObject([
      { type: 'zone_entry', limitKmh: null },
    ]);
    expect(
      drive({ hazards }, north(0, 700), 70).events.map(e => e.type),
    ).toEqual(['slow_down', 'zone_entry', 'speeding']);
  });
});

describe('a populated area', () => {
  const town = {
    ways: [way(north(0, 1000, 9000), OUTSIDE), crossing(1000, OUTSIDE)],
    hazards: [zone('entry', 500), zone('exit', 8000)],
  };

  test('shares one sentence with its limit, on entry and on exit', () => {
    const trip = drive(town, north(0, 8500), 45);
    expect(spoken(trip)).toEqual(['limit 80', 'zone_entry 50', 'zone_exit 80']);
    expect(changes(trip)).toEqual([80, 50, 80]);
    expect(trip.of('zone_entry')).toMatchObject([
      { id: 'entry@500', drivenM: between(499, 513) },
    ]);
  });

  test('outlasts a turn, and a long loss of GPS', () => {
    expect(
      drive(town, [...north(0, 1000), [900, 1000]], 45).state.limit.kmh,
    ).toBe(50);
    const blind = new Trip(town).drive(
      without(track(north(0, 7000), 45), 5000, 6000),
    );
    expect(blind.state.limit.kmh).toBe(50);
  });

  test('outlasts a restart at the same spot, and not one elsewhere', () => {
    const memory = JSON.parse(
      JSON.stringify(drive(town, north(0, 5000), 45).engine.memory()),
    );
    const restarted = fromM =>
      drive({ ways: town.ways, memory }, north(fromM, fromM + 200), 45);
    expect(restarted(5020).events).toMatchObject([
      { type: 'limit', limitKmh: 50 },
    ]);
    expect(restarted(7000).state.limit.kmh).toBe(80);
  });

  test('holds for a driver who starts beyond its sign, with no announcement of entry', () => {
    expect(spoken(drive(town, north(1200, 1500), 45))).toEqual(['limit 50']);
  });

  test('that is mapped is announced too', () => {
    const ways = pieces(
      [600, OUTSIDE],
      [1500, { zone: 'populated' }],
      [2500, OUTSIDE],
    );
    expect(spoken(drive({ ways }, north(0, 2000), 45))).toEqual([
      'limit 80',
      'zone_entry 50',
      'zone_exit 80',
    ]);
  });

  test('that is inferred is an estimate: never spoken, but speeding counts', () => {
    const ways = pieces(
      [600, { zone: 'street_grid', wide: true }],
      [2000, { zone: 'street_grid' }],
    );
    const trip = drive({ ways }, north(0, 800), 58);
    expect(trip.events).toMatchObject([
      { type: 'limit', limitKmh: 60, spoken: false },
      { type: 'limit', limitKmh: 50, spoken: false },
      { type: 'speeding', limitKmh: 50, spoken: true },
    ]);
    expect(trip.state.limit.source).toBe('estimate');
  });
});

describe('mapped limits', () => {
  const withMiddle = (lengthM, road) =>
    drive(
      {
        ways: pieces(
          [800, { limitKmh: 60 }],
          [800 + lengthM, road],
          [3000, { limitKmh: 60 }],
        ),
      },
      north(0, 2500),
      58,
    );

  test.each([
    ['a gap', 250, {}],
    ['a gap in a town', 250, { zone: 'populated' }],
    ['a flicker down', 80, { limitKmh: 40 }],
    ['a flicker up', 80, { limitKmh: 80 }],
  ])('%s causes no chatter', (_, lengthM, road) => {
    expect(withMiddle(lengthM, road).events).toMatchObject([
      { type: 'limit', limitKmh: 60 },
    ]);
  });

  test('a long gap shows a dash, and the same figure is not said again after it', () => {
    const trip = withMiddle(900, {});
    expect(changes(trip)).toEqual([60, null, 60]);
    expect(spoken(trip)).toEqual(['limit 60']);
  });

  test('a real change is spoken at the point', () => {
    expect(withMiddle(400, { limitKmh: 80 }).events.slice(1)).toMatchObject([
      { limitKmh: 80, drivenM: between(799, 835), spoken: true },
      { limitKmh: 60, drivenM: between(1199, 1235), spoken: true },
    ]);
  });
});
