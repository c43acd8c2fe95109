import { between, drive, limit, north, zone } from './fixtures';
import { getLimitChanges } from './limitFixtures';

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
      getLimitChanges(drive({ hazards }, [...north(0, 800), [500, 800]], 30)),
    ).toEqual([60, null]);
    const bend = [...north(0, 800), [50, 900], [150, 950], [600, 950]];
    expect(getLimitChanges(drive({ hazards }, bend, 30))).toEqual([60]);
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

  test('a drive that starts between signs gets the nearest sign behind', () => {
    const hazards = [limit(60, 100), limit(40, 400), limit(80, 1200)];
    expect(getLimitChanges(drive({ hazards }, north(700, 1400), 36))).toEqual([
      40, 80,
    ]);
  });

  test('a drive that starts 5 m before a sign gets its limit', () => {
    const trip = drive({ hazards: [limit(40, 400)] }, north(395, 600), 36);
    expect(getLimitChanges(trip)).toEqual([40]);
  });

  test.each([
    ['faces the other way', limit(40, 400, { bearingDeg: 180 })],
    ['is 60 m to the side', limit(40, [60, 400])],
    ['binds other vehicles', limit(40, 400, { appliesTo: ['truck_heavy'] })],
  ])('a sign behind the start is ignored if it %s', (_, sign) => {
    expect(drive({ hazards: [sign] }, north(700, 900), 36).events).toEqual([]);
  });
});
