import { makeHazard } from '../../../src/core/hazards/hazard';
import { withDetails } from '../../../src/core/reports/details';
import { formFor, readForm } from '../../../src/features/moderation/editForm';

const AT = {
  id: '5f0c1a52-7d0e-4a39-9c41-52f0e3a8d7b6',
  lat: 10.8,
  lon: 106.7,
  source: 'community',
};
const CHANGE = {
  ...AT,
  kind: 'change',
  subtype: 'incorrect',
  bearingDeg: 10,
  value: null,
};
const TOLL = makeHazard({
  ...AT,
  kind: 'toll',
  name: 'Phước Thái',
  feeByGroup: [35000, 50000, 75000, 120000, 0],
});
const LIMIT = makeHazard({
  ...AT,
  kind: 'speed_limit',
  limitsByClass: { car: 80, truck: 60 },
  bearingDeg: 217,
});

test.each([
  TOLL,
  LIMIT,
  makeHazard({ ...AT, kind: 'toll', feeByClass: { car: 35000 } }),
  makeHazard({
    ...AT,
    kind: 'camera',
    subtype: 'violation',
    valueKmh: 60,
    limitsByClass: { truck: 50 },
  }),
  makeHazard({ ...AT, kind: 'speed_limit', subtype: 'end', valueKmh: 40 }),
  makeHazard({
    ...AT,
    kind: 'sign',
    subtype: 'max_height',
    restrictHeightM: 4.25,
  }),
  makeHazard({
    ...AT,
    kind: 'sign',
    subtype: 'no_entry',
    appliesTo: ['bus_30plus'],
    hours: 'Mo-Fr,Su 06:00-09:00 16:00-19:00',
  }),
])('a $kind $subtype passes through the untouched form unchanged', hazard => {
  expect(
    withDetails(hazard, readForm(formFor(CHANGE, hazard)).edit.details),
  ).toEqual(hazard);
});

test('a change of type drops the old figures', () => {
  const { edit } = readForm({
    ...formFor(CHANGE, LIMIT),
    type: { kind: 'zone_entry', subtype: '' },
  });
  expect(withDetails(LIMIT, edit.details)).toMatchObject({
    kind: 'zone_entry',
    limitsByClass: null,
  });
});

test.each([
  [
    LIMIT,
    { limits: ['', 'tám mươi', '', '500'] },
    ['limitsByClass.car', 'limitsByClass.bus'],
  ],
  [LIMIT, { limits: ['', '', '', ''] }, ['value']],
  [LIMIT, { value: '60,5' }, ['value']],
  [LIMIT, { hours: 'buổi sáng' }, ['hours']],
  [TOLL, { fees: ['40.000', '', '1', '1', '1'] }, ['feeByGroup.1']],
])('wrong fields are named: %#', (hazard, typed, wrong) => {
  expect(readForm({ ...formFor(CHANGE, hazard), ...typed })).toEqual({ wrong });
});
