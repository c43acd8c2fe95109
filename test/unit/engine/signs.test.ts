import {
  VEHICLE_CATEGORIES,
  vehicleOf,
} from '../../../src/core/vehicles/vehicles';
import {
  AUTOMOBILES,
  between,
  crossing,
  drifting,
  drive,
  EXPRESSWAY,
  hazard,
  north,
  ONE_WAY,
  sign,
  track,
  Trip,
  way,
} from './fixtures';

const ways = [way(north(0, 1500, 2500)), crossing(1500)];
const passing = (hazards, more = {}, kmh = 36) =>
  drive({ ways, hazards, ...more }, north(0, 2000), kmh).of('sign', 'toll');
const whoHears = one =>
  VEHICLE_CATEGORIES.filter(
    vehicle =>
      drive({ ways, hazards: [one], vehicle }, north(850, 950)).of('sign')
        .length > 0,
  );

test.each([
  ['a ban', sign('no_overtaking', 1200), 36, between(189, 200)],
  ['a ban at speed', sign('no_overtaking', 1200), 108, between(300, 330)],
  ['a level crossing', sign('level_crossing', 1200), 36, between(189, 200)],
  [
    'a size limit',
    sign('max_height', 1200, { restrictHeightM: 3.5 }),
    36,
    between(489, 500),
  ],
  [
    'a size limit at speed',
    sign('max_width', 1200, { restrictWidthM: 2 }),
    108,
    between(750, 780),
  ],
  ['a toll station', hazard('toll', 'toll', 1200), 108, between(969, 1000)],
])('%s is spoken once, in time', (_, one, kmh, distanceM) => {
  expect(passing([one], { vehicle: 'truck_heavy' }, kmh)).toMatchObject([
    { type: one.kind, distanceM, spoken: true },
  ]);
});

test.each(['no_stopping', 'no_parking'])('%s is only shown', subtype => {
  expect(passing([sign(subtype, 1000)])).toMatchObject([{ spoken: false }]);
});

describe('who a sign binds', () => {
  test('those that it names', () => {
    const appliesTo = ['car_under9', 'truck_heavy'];
    expect(whoHears(sign('no_left_turn', 1000, { appliesTo }))).toEqual(
      appliesTo,
    );
  });
  test('everyone, for a turn ban that names nobody', () => {
    expect(whoHears(sign('no_left_turn', 1000))).toEqual(VEHICLE_CATEGORIES);
  });
  test('every motor vehicle, for an overtaking ban', () => {
    expect(whoHears(sign('no_overtaking', 1000))).toEqual(
      VEHICLE_CATEGORIES.slice(0, -1),
    );
  });
  test('only those too heavy among those that a weight limit names', () => {
    const fields = {
      restrictWeightT: 10,
      appliesTo: ['truck_light', 'truck_heavy'],
    };
    expect(whoHears(sign('max_weight', 1000, fields))).toEqual(['truck_heavy']);
  });

  test.each([
    ['max_height', 'restrictHeightM', 'heightM'],
    ['max_width', 'restrictWidthM', 'widthM'],
    ['max_weight', 'restrictWeightT', 'weightT'],
  ])('%s spares a vehicle exactly at the limit', (subtype, field, size) => {
    const hazards = [sign(subtype, 1000, { [field]: 3.5 })];
    expect(passing(hazards, { own: { [size]: 3.5 } })).toEqual([]);
    expect(passing(hazards, { own: { [size]: 3.51 } })).toHaveLength(1);
  });

  test.each([
    ['09:00-11:00', 1],
    ['Mo-Fr 22:00-10:30', 1],
    ['06:00-09:00 16:00-19:00', 0],
    ['Sa-Su 09:00-11:00', 0],
  ])('at 10:00 on a Thursday, hours of %s', (hours, alerts) => {
    expect(passing([sign('no_entry', 1000, { hours })])).toHaveLength(alerts);
  });

  test('a change of vehicle counts at once', () => {
    const fixes = track(north(0, 1000));
    const trip = new Trip({
      ways,
      hazards: [sign('max_height', 900, { restrictHeightM: 3 })],
    });
    trip.drive(fixes.slice(0, 40));
    trip.engine.configure({
      vehicle: vehicleOf('truck_heavy'),
      cameraWarnM: 600,
    });
    expect(trip.drive(fixes.slice(40)).of('sign')).toMatchObject([{ t: 40 }]);
  });
});

test('a ban repeated along a road is spoken once, and again after it has ended', () => {
  const hazards = [
    sign('no_overtaking', 400, { id: 'a' }),
    sign('no_overtaking', 800, { id: 'b' }),
    sign('no_overtaking_end', 1100),
    sign('no_overtaking', 1400, { id: 'c' }),
  ];
  expect(passing(hazards).map(({ spoken }) => spoken)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

describe('a low bridge just inside a side road', () => {
  const scene = {
    ways,
    hazards: [
      sign('max_height', [10, 1500], { bearingDeg: 90, restrictHeightM: 3 }),
    ],
    vehicle: 'truck_heavy',
  };
  const turningIn = [
    [0, 0],
    [0, 1500],
    [300, 1500],
  ];

  test('is shown to a driver going past', () => {
    const trip = drive(scene, north(0, 2000));
    expect(trip.of('sign')).toMatchObject([{ spoken: false }]);
    expect(trip.stateAt(1300).ahead).toMatchObject([{ sideRoad: true }]);
  });
  test('is spoken to one who turns in', () => {
    expect(drive(scene, turningIn, 20).of('sign')).toMatchObject([
      { spoken: false },
      { spoken: true, drivenM: between(1499, 1525) },
    ]);
  });
  test('is spoken 500 m ahead on a route that turns in, and left out of one that does not', () => {
    expect(
      drive({ ...scene, route: turningIn }, turningIn).of('sign'),
    ).toMatchObject([{ spoken: true, distanceM: between(484, 500) }]);
    expect(
      drive({ ...scene, route: north(0, 2000) }, north(0, 2000)).of('sign'),
    ).toEqual([]);
  });
});

describe.each([15, 60])('turn bans %i m before a junction', beforeM => {
  const BANS = ['no_left_turn', 'no_right_turn', 'no_u_turn', 'no_straight_on'];
  const hazards = BANS.map(ban => sign(ban, 1500 - beforeM));
  const spokenOf = trip =>
    trip
      .of('sign')
      .filter(e => e.spoken)
      .map(e => e.id);

  test('are all spoken with no route', () => {
    expect(spokenOf(drive({ ways, hazards }, north(0, 1400)))).toEqual(BANS);
  });

  test.each([
    ['no_left_turn', [[-500, 1500]]],
    ['no_right_turn', [[500, 1500]]],
    ['no_u_turn', [[0, 0]]],
    [
      'no_u_turn',
      [
        [-15, 1500],
        [-15, 0],
      ],
    ],
    [
      'no_straight_on',
      [
        [0, 1650],
        [-500, 1650],
      ],
    ],
  ])(
    'on a route, only %s is spoken when that is the turn it makes',
    (ban, rest) => {
      const route = [...north(0, 1500), ...rest];
      for (const map of [ways, []]) {
        const trip = drive({ ways: map, hazards, route }, north(0, 1400));
        expect(trip.of('sign')).toHaveLength(4);
        expect(spokenOf(trip)).toEqual([ban]);
      }
    },
  );
});

describe('a motorbike', () => {
  const noRiders = (where, bearingDeg) =>
    sign('no_entry', where, { bearingDeg, appliesTo: ['motorbike'] });

  test('is warned before an expressway ramp forks off, and a car is not', () => {
    const scene = {
      ways: [
        way(north(0, 1000, 2000)),
        way(
          [
            [0, 1000],
            [100, 1300],
          ],
          { ...EXPRESSWAY, link: true },
        ),
      ],
      hazards: [noRiders([3, 1009], 18)],
    };
    expect(
      drive({ ...scene, vehicle: 'motorbike' }, north(0, 1500)).of('sign'),
    ).toMatchObject([{ spoken: true, distanceM: between(184, 200) }]);
    expect(drive(scene, north(0, 1500)).of('sign')).toEqual([]);
  });

  test('in the lane beside car-only lanes gets its own limit and no ban', () => {
    const lane = [
      [0, 500],
      [7, 560],
      [7, 3000],
    ];
    const scene = {
      ways: [
        way(north(0, 500), { ...ONE_WAY, limitKmh: 50 }),
        way(north(500, 3000), {
          ...ONE_WAY,
          forward: AUTOMOBILES,
          limitKmh: 80,
          wide: true,
        }),
        way(lane, { ...ONE_WAY, limitKmh: 50 }),
      ],
      hazards: [
        noRiders([0, 510], 0),
        { ...noRiders([0, 1800], 0), id: 'again' },
      ],
      vehicle: 'motorbike',
    };
    for (const seed of [1, 2, 3, 4, 5]) {
      const trip = new Trip(scene).drive(
        drifting(track([[0, 0], ...lane], 45), 6, seed),
      );
      expect(trip.events).toMatchObject([{ type: 'limit', limitKmh: 50 }]);
    }
  });
});

test('a toll station is on every lane of its plaza, and not on the road beside it', () => {
  const outerLane = [
    [0, 1300],
    [15, 1400],
    [15, 1600],
    [0, 1700],
  ];
  const beside = [
    [-25, 0],
    [-25, 2500],
  ];
  const scene = {
    ways: [
      way(north(0, 1300, 1700, 2500), EXPRESSWAY),
      way(outerLane, EXPRESSWAY),
      way(beside),
    ],
    hazards: [hazard('toll', 'toll', [0, 1500])],
  };
  const route = [[0, 0], ...outerLane, [0, 2500]];
  expect(drive({ ...scene, route }, route).of('toll')).toHaveLength(1);
  expect(drive(scene, beside).of('toll')).toEqual([]);
});
