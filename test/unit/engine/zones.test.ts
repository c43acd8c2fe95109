import {
  between,
  crossing,
  drive,
  north,
  track,
  Trip,
  way,
  without,
  zone,
} from './fixtures';
import {
  createRoadSections,
  getLimitChanges,
  getSpokenLimits,
  OUTSIDE,
} from './limitFixtures';

describe('a populated area', () => {
  const town = {
    ways: [way(north(0, 1000, 9000), OUTSIDE), crossing(1000, OUTSIDE)],
    hazards: [zone('entry', 500), zone('exit', 8000)],
  };

  test('shares one sentence with its limit, on entry and on exit', () => {
    const trip = drive(town, north(0, 8500), 45);
    expect(getSpokenLimits(trip)).toEqual([
      'limit 80',
      'zone_entry 50',
      'zone_exit 80',
    ]);
    expect(getLimitChanges(trip)).toEqual([80, 50, 80]);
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
    expect(getSpokenLimits(drive(town, north(1200, 1500), 45))).toEqual([
      'limit 50',
    ]);
  });

  test('that is mapped is announced too', () => {
    const ways = createRoadSections(
      [600, OUTSIDE],
      [1500, { zone: 'populated' }],
      [2500, OUTSIDE],
    );
    expect(getSpokenLimits(drive({ ways }, north(0, 2000), 45))).toEqual([
      'limit 80',
      'zone_entry 50',
      'zone_exit 80',
    ]);
  });

  test('that is inferred is an estimate: never spoken, but speeding counts', () => {
    const ways = createRoadSections(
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
