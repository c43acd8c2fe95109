import {
  createNodeMatcher,
  createRoadMatcher,
} from '../../../bench/routes/roadMatcher';
import { pointAt } from '../data/fixtures';

const createLine = eastingsM =>
  eastingsM.map(eastM => pointAt(eastM, 0)).map(({ lat, lon }) => [lon, lat]);

describe('a road from 0 m to 100 m', () => {
  const matches = createRoadMatcher([
    { tags: {}, nodes: [pointAt(0, 0), pointAt(100, 0)] },
  ]);

  test.each([
    ['drives along it', [-50, 0, 100, 150]],
    ['drives against its node order', [150, 100, 0, -50]],
    ['starts on it', [40, 100, 150]],
    ['ends on it', [-50, 0, 60]],
  ])('matches a route that %s', (_, eastingsM) => {
    expect(matches(createLine(eastingsM))).toBe(true);
  });

  test.each([
    ['ends at its first node', [-50, 0]],
    ['follows another way drawn over it', [-50, 0, 99, 150]],
  ])('does not match a route that %s', (_, eastingsM) => {
    expect(matches(createLine(eastingsM))).toBe(false);
  });
});

describe('a node at 0 m', () => {
  const matches = createNodeMatcher([pointAt(0, 0)]);

  test('matches a route through it', () => {
    expect(matches(createLine([-50, 0, 50]))).toBe(true);
  });

  test('does not match a route that ends at it', () => {
    expect(matches(createLine([-50, 0]))).toBe(false);
  });
});
