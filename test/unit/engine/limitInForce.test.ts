import { drive, EXPRESSWAY, limit, north, way } from './fixtures';
import { OUTSIDE } from './limitFixtures';

const getLimitOnRoad = (road, vehicle, hazards = []) =>
  drive({ ways: [way(north(0, 500), road)], hazards, vehicle }, north(0, 200))
    .state.limit;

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
      expect(roads.map(road => getLimitOnRoad(road, vehicle)?.kmh)).toEqual(
        figures,
      );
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
    expect(getLimitOnRoad(road, vehicle)?.kmh).toBe(kmh);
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
      getLimitOnRoad({ limitKmh: 45, zone: 'populated' }, vehicle, [sign]).kmh,
    ).toBe(kmh);
  });

  test('a sign with a figure for trucks only leaves a car’s posted limit in force', () => {
    const signs = [
      limit(60, 50),
      limit(null, 150, { limitsByClass: { truck: 40 } }),
    ];
    expect(getLimitOnRoad({}, 'car_under9', signs)).toEqual({
      kmh: 60,
      source: 'sign',
    });
  });
});
