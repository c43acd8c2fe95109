import fc from 'fast-check';
import { travel } from '../../../src/core/geo/point';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { suggestedEdit } from '../../../src/core/reports/details';
import {
  isSameThing,
  mergeKeyOf,
  mergeKeysAround,
} from '../../../src/core/reports/duplicates';

const CAMERA = {
  kind: 'camera',
  subtype: 'violation',
  lat: 10.8,
  lon: 106.7,
  bearingDeg: 350,
  value: null,
};
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('anywhere in Vietnam, at most four keys find every duplicate', () => {
  fc.assert(
    fc.property(
      between(8, 24),
      between(102, 110),
      between(0, 29.9),
      fc.nat(359),
      (lat, lon, metres, bearing) => {
        const first = { ...CAMERA, lat, lon };
        const second = { ...first, ...travel(first, metres, bearing) };
        expect(isSameThing(first, second)).toBe(true);
        expect(mergeKeysAround(second)).toContain(mergeKeyOf(first));
        expect(mergeKeysAround(second).length).toBeLessThanOrEqual(4);
      },
    ),
    { numRuns: 1000 },
  );
});

test('directions are compared across north', () => {
  expect(isSameThing(CAMERA, { ...CAMERA, bearingDeg: 20 })).toBe(true);
  expect(isSameThing(CAMERA, { ...CAMERA, bearingDeg: 170 })).toBe(false);
});

test('a report of a camera that binds every direction confirms it without narrowing it', () => {
  const known = makeHazard({ ...CAMERA, id: 'known', bearingDeg: null });
  expect(suggestedEdit(CAMERA, [known])).toMatchObject({
    action: 'correct',
    hazardId: 'known',
    details: { bearingDeg: null },
  });
  expect(suggestedEdit(CAMERA, [{ ...known, bearingDeg: 170 }]).action).toBe(
    'add',
  );
});
