import { between, drive, north } from './fixtures';
import {
  createRoadSections,
  getLimitChanges,
  getSpokenLimits,
} from './limitFixtures';

describe('mapped limits', () => {
  const withMiddle = (lengthM, road) =>
    drive(
      {
        ways: createRoadSections(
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
    expect(getLimitChanges(trip)).toEqual([60, null, 60]);
    expect(getSpokenLimits(trip)).toEqual(['limit 60']);
  });

  test('a real change is spoken at the point', () => {
    expect(withMiddle(400, { limitKmh: 80 }).events.slice(1)).toMatchObject([
      { limitKmh: 80, drivenM: between(799, 835), spoken: true },
      { limitKmh: 60, drivenM: between(1199, 1235), spoken: true },
    ]);
  });

  test('a higher limit that lasts 250 m is shown and not spoken', () => {
    const trip = withMiddle(250, { limitKmh: 80 });
    expect(getLimitChanges(trip)).toEqual([60, 80, 60]);
    expect(getSpokenLimits(trip)).toEqual(['limit 60']);
  });
});
