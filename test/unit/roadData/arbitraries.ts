import fc from 'fast-check';
import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  makeHazard,
  SIGN_SUBTYPES,
} from '../../../src/core/hazards/hazard';
import { VEHICLE_CATEGORIES } from '../../../src/core/vehicles/vehicles';

const type = fc.constantFrom(
  ...HAZARD_KINDS.map(kind => ({ kind })),
  ...CAMERA_SUBTYPES.map(subtype => ({ kind: 'camera', subtype })),
  ...SIGN_SUBTYPES.map(subtype => ({ kind: 'sign', subtype })),
  { kind: 'speed_limit', subtype: 'end' },
);

const size = fc.option(fc.nat(999).map(hundredths => hundredths / 100));
const byClass = fc.option(
  fc.record({ car: fc.nat(), truck: fc.nat() }, { requiredKeys: [] }),
);

/** Any hazard in a square of this many degrees, which starts just inside a cell. */
export function anyHazard(sideDeg: number) {
  const from = (start: number) =>
    fc.nat(1e7).map(part => start + (sideDeg * part) / 1e7);
  const fields = fc.record({
    id: fc.uuid(),
    lat: from(10.7501),
    lon: from(106.7001),
    bearingDeg: fc.option(fc.nat(359)),
    valueKmh: fc.option(fc.nat(120)),
    limitsByClass: byClass,
    appliesTo: fc.shuffledSubarray([...VEHICLE_CATEGORIES]),
    restrictHeightM: size,
    restrictWidthM: size,
    restrictWeightT: size,
    hours: fc.option(fc.constant('Mo-Fr 22:00-05:00')),
    name: fc.option(fc.string({ unit: 'grapheme' })),
    feeByClass: byClass,
    feeByGroup: fc.option(fc.array(fc.nat(), { minLength: 5, maxLength: 5 })),
    source: fc.constantFrom('survey', 'community'),
    version: fc.nat(),
    updatedAt: fc.nat(),
  });
  return fc.tuple(type, fields).map(([a, b]) => makeHazard({ ...a, ...b }));
}
