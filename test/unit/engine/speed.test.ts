import {
  between,
  drive,
  EXPRESSWAY,
  limit,
  north,
  way,
  zone,
} from './fixtures';

const on = (road, more = {}) => ({
  ways: [way(north(0, 4000), road)],
  ...more,
});
const alertTimes = (scene, kmh, metres = 700) =>
  drive(scene, north(0, metres), kmh)
    .of('speeding')
    .map(({ t }) => t);

describe('speeding', () => {
  const fifty = on({ limitKmh: 50 });

  test('sounds after 3 s, then every 15 s', () => {
    expect(alertTimes(fifty, 58)).toEqual([3, 18, 33]);
  });
  test('starts above 3 km/h over', () => {
    expect(alertTimes(fifty, 53)).toEqual([]);
    expect(alertTimes(fifty, 53.2, 100)).toEqual([3]);
  });
  test('ignores a burst of 2 s', () => {
    expect(
      alertTimes(fifty, (_m, t) => (t >= 10 && t <= 12 ? 60 : 50)),
    ).toEqual([]);
  });
  test('starts afresh once the driver has come down to the limit', () => {
    expect(alertTimes(fifty, (_m, t) => (t === 6 ? 49 : 58), 250)).toEqual([
      3, 10,
    ]);
  });
  test('does not nag a driver who hovers around the tolerance', () => {
    expect(alertTimes(fifty, (_m, t) => (t % 5 === 4 ? 52 : 55), 400)).toEqual([
      3, 18,
    ]);
  });

  test.each([
    ['a narrow road', on({}), 80],
    ['a wide road', on({ wide: true }), 90],
    ['an expressway', on(EXPRESSWAY), 120],
    [
      'a wide road, by motorbike',
      on({ wide: true }, { vehicle: 'motorbike' }),
      70,
    ],
    ['an unknown road, which may be an expressway', {}, 120],
    ['an unknown road, by motorbike', { vehicle: 'motorbike' }, 70],
  ])(
    'with no limit known, counts above the most that %s could allow',
    (_, scene, most) => {
      expect(alertTimes(scene, most + 3, 200)).toEqual([]);
      expect(drive(scene, north(0, 200), most + 4).events).toMatchObject([
        { type: 'speeding', limitKmh: null },
      ]);
    },
  );
});

describe('a lower limit ahead', () => {
  const signed = (...hazards) => on({ limitKmh: 80 }, { hazards });

  test('is shown, then the driver is told to slow down, then it is spoken at the sign', () => {
    const trip = drive(signed(limit(50, 1500)), north(0, 1530), 72);
    expect(trip.stateAt(1100).nextLimit).toEqual({
      kmh: 50,
      distanceM: between(379, 401),
    });
    expect(trip.events.slice(1)).toMatchObject([
      {
        type: 'slow_down',
        id: '50@1500',
        distanceM: between(189, 210),
        limitKmh: 80,
      },
      { type: 'limit', limitKmh: 50, drivenM: between(1499, 1521) },
    ]);
    expect(trip.state.nextLimit).toBeNull();
  });

  test('needs no warning at a speed that it allows', () => {
    expect(
      drive(signed(limit(50, 1500)), north(0, 1600), 52).of('slow_down'),
    ).toEqual([]);
  });

  test.each([
    ['a town', on({ zone: 'outside' }, { hazards: [zone('entry', 1500)] })],
    [
      'a mapped limit',
      { ways: [way(north(0, 1500)), way(north(1500, 3000), { limitKmh: 50 })] },
    ],
    ['a sign where no road is known', { hazards: [limit(50, 1500)] }],
  ])('may be %s', (_, scene) => {
    expect(drive(scene, north(0, 1600), 72).of('slow_down')).toMatchObject([
      { distanceM: between(189, 210) },
    ]);
  });

  test('each of several steps down gets its own warning', () => {
    const trip = drive(
      signed(limit(60, 1500), limit(40, 1650)),
      north(0, 1700),
      72,
    );
    expect(trip.of('slow_down').map(({ id }) => id)).toEqual([
      '60@1500',
      '40@1650',
    ]);
  });

  test('is warned of once, though the driver slows and speeds up again', () => {
    const kmh = m => (m > 1330 && m < 1380 ? 50 : 72);
    expect(
      drive(signed(limit(50, 1500)), north(0, 1600), kmh).of('slow_down'),
    ).toHaveLength(1);
  });
});
