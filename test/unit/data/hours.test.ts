import fc from 'fast-check';
import {
  inForce,
  normaliseHours,
  otherHours,
} from '../../../src/core/hazards/hours';

/** 4 January 2027 is a Monday. */
const at = (day, time) => Date.parse(`2027-01-0${day}T${time}+07:00`);

test.each([
  ['6:00-9:00,16:00 - 19:00', '06:00-09:00 16:00-19:00'],
  ['T2-T6 6h–9h30', 'Mo-Fr 06:00-09:30'],
  ['Fr 19:00-00:00, Sa,Su 07:00-22:00', 'Fr 19:00-24:00; Sa-Su 07:00-22:00'],
  ['Sa-Mo', 'Mo,Sa-Su'],
  ['6-9', null],
  ['06:00-25:00', null],
  ['06:00-06:00', null],
  ['Sep 2 00:00-13:00', null],
  ['Mo-Fr 06:00-09:00; PH off', null],
  [' ; ', null],
])('"%s" is stored as %j', (typed, stored) => {
  expect(normaliseHours(typed)).toBe(stored);
});

test.each([
  [null, at(4, '03:00'), true],
  ['06:00-09:00', at(4, '05:59'), false],
  ['06:00-09:00', at(4, '06:00'), true],
  ['06:00-09:00', at(4, '09:00'), false],
  ['Mo-Fr 22:00-05:00', at(4, '04:00'), false],
  ['Mo-Fr 22:00-05:00', at(9, '04:00'), true],
  ['Mo-Fr 22:00-05:00', at(9, '23:00'), false],
  ['Sa-Su', at(9, '00:00'), true],
  ['Sa-Su', at(8, '23:59'), false],
])('%s at %d is in force: %s', (hours, timeMs, expected) => {
  expect(inForce(hours, timeMs)).toBe(expected);
});

test('the other hours are in force at exactly the other times', () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const span = fc.uniqueArray(hour, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(
      fc.array(span, { minLength: 1, maxLength: 3 }),
      hour,
      (spans, now) => {
        const hours = normaliseHours(
          spans.map(([a, b]) => `${a}h-${b}h`).join(),
        );
        const others = otherHours(hours);
        const timeMs = now * 3_600_000;
        expect(others !== null && inForce(others, timeMs)).toBe(
          !inForce(hours, timeMs),
        );
      },
    ),
    { numRuns: 1000 },
  );
});
