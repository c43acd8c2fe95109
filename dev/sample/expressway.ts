import {
  charger,
  fuel,
  place,
  restStop,
  street,
  surveyed,
  tollBooth,
  type Area,
} from './area';
import {
  beside,
  curve,
  frame,
  km,
  lengthM,
  parallel,
  post,
  reversed,
  slice,
  type Line,
} from './geometry';
import { LONG_THANH_TURN_M, NATIONAL_ROAD } from './nationalRoad';
import { AN_PHU } from './saigon';

const RAMP_M = 400;
const HALF_MEDIAN_M = 9;
const INTERCHANGE_M = 23_000;
const LONG_PHUOC_M = 9000;
const HOA_LONG_M = 66_000;

const END = post(NATIONAL_ROAD, 61_000).at;
// prettier-ignore
const AXIS = curve(
  AN_PHU, km(9, 2.2), km(15, 1.5), km(22, 1.8), km(30, -0.5), km(39, -6), km(47, -14),
  km(52, -23), km(53, -31), END,
);
const MEDIAN = slice(AXIS, RAMP_M, lengthM(AXIS) - RAMP_M);

export const TO_COAST = parallel(MEDIAN, HALF_MEDIAN_M);
/** Drawn from the city like its twin, so that one distance names a place on both. */
const FROM_COAST = parallel(MEDIAN, -HALF_MEDIAN_M);
export const ON_RAMP = [AN_PHU, post(TO_COAST, 0).at];

/** It runs 25 m from the carriageway: near enough to fool a rule that ignores roads. */
export const FRONTAGE_ROAD = [
  post(NATIONAL_ROAD, 500).at,
  ...parallel(slice(TO_COAST, 300, 4000), 25),
  post(NATIONAL_ROAD, 4500).at,
];
export const FRONTAGE_CAMERA_M = 1800;

const ramp = (line: Line) =>
  street('motorway_link', '', line, { oneway: 'yes', maxspeed: 60 });

const carriageway = (line: Line) =>
  street('motorway', 'Cao tốc Sài Gòn - Vũng Tàu', line, {
    ref: 'CT.28',
    oneway: 'yes',
    lanes: 2,
    maxspeed: 100,
    toll: 'yes',
  });

const interchange = frame(post(MEDIAN, INTERCHANGE_M));

/** An exit and an entry between one carriageway and the road that passes under it. */
function diamond(side: Line, leftM: number): Line[] {
  const foot = interchange(0, leftM);
  const leg = (aheadM: number) =>
    curve(
      foot,
      interchange(aheadM / 2, leftM / 4),
      post(side, INTERCHANGE_M + aheadM).at,
    );
  return [reversed(leg(-RAMP_M)), leg(RAMP_M)];
}

// prettier-ignore
export const expressway: Area = {
  streets: [
    carriageway(TO_COAST),
    carriageway(reversed(FROM_COAST)),
    ramp(ON_RAMP),
    ramp([post(FROM_COAST, 0).at, AN_PHU]),
    ramp([post(TO_COAST, Infinity).at, END]),
    ramp([END, post(FROM_COAST, Infinity).at]),
    ...diamond(TO_COAST, -160).map(ramp),
    ...diamond(FROM_COAST, 160).map(reversed).map(ramp),
    street('secondary', 'Đường tỉnh 769', [post(NATIONAL_ROAD, LONG_THANH_TURN_M).at, interchange(0, -2000), interchange(0, 1500)], { ref: 'ĐT.769' }),
    street('tertiary', 'Đường Song Hành', FRONTAGE_ROAD, { maxspeed: 50 }),
  ],
  points: [
    place('Long Thành', interchange(30, 1400), { place: 'town' }),
    ...[TO_COAST, FROM_COAST].flatMap(side => [
      tollBooth('Trạm thu phí Long Phước', post(side, LONG_PHUOC_M)),
      // No survey row gives this station a fee.
      tollBooth('Trạm thu phí Hòa Long', post(side, HOA_LONG_M)),
    ]),
    restStop('Tân Hiệp', beside(TO_COAST, 41_000, 45)),
    fuel('Petrolimex', 'Tân Hiệp', beside(TO_COAST, 41_120, 40)),
    charger('Tân Hiệp', beside(TO_COAST, 41_200, 40)),
  ],
  survey: [
    surveyed('toll', '', post(MEDIAN, LONG_PHUOC_M), { name: 'Trạm thu phí Long Phước', feeByGroup: '40000 60000 80000 100000 160000', bearingDeg: '' }),
    surveyed('camera', 'violation', post(FRONTAGE_ROAD, FRONTAGE_CAMERA_M), { name: 'Đường Song Hành' }),
    surveyed('camera', 'violation', post(TO_COAST, 3200), { name: 'Cao tốc, km 3' }),
    surveyed('speed_limit', '', post(TO_COAST, 12_000), { limitsByClass: 'car=120 bus=100 truck=90' }),
    surveyed('camera', 'violation', post(TO_COAST, 32_000), { name: 'Cao tốc, km 32' }),
    surveyed('speed_limit', '', post(TO_COAST, 64_500), { valueKmh: 80 }),
  ],
};
