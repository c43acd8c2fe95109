import {
  charger,
  fuel,
  joined,
  place,
  restStop,
  street,
  surveyed,
  tollBooth,
  type Area,
} from './area';
import { beside, curve, frame, km, oncoming, post, slice } from './geometry';
import { AN_PHU } from './saigon';
import { VUNG_TAU_GATE } from './vungTau';

// prettier-ignore
export const NATIONAL_ROAD = curve(
  AN_PHU, km(7, -0.2), km(10, -2.6), km(14, -4.2), km(20, -7), km(27, -10.5), km(33, -14.5),
  km(38, -21), km(41, -26.5), km(47, -31), km(47.5, -36), km(45, -40.5), VUNG_TAU_GATE,
);

/** Metres along the road from An Phú. */
export const NHON_TRACH_M = 16_000;
export const LONG_THANH_TURN_M = 23_000;
export const TOLL_35000_M = 28_000;
export const TOWN_HALF_M = 800;
const PASS_TURN_M = 49_000;

const at = (alongM: number) => post(NATIONAL_ROAD, alongM);
const TRUNK = { ref: 'QL.51', lanes: 4 };

/** A few blocks astride the road, with a town sign each way at both ends. */
function town(name: string, alongM: number, streetNames: string[]): Area {
  const local = frame(at(alongM));
  const lines = [
    ...[-400, 0, 400].map(ahead => [local(ahead, -450), local(ahead, 450)]),
    ...[-300, 300].map(left => [local(-550, left), local(550, left)]),
  ];
  const first = at(alongM - TOWN_HALF_M);
  const last = at(alongM + TOWN_HALF_M);
  return {
    streets: lines.map((line, i) =>
      street('residential', streetNames[i]!, line),
    ),
    points: [
      place(name, local(60, 60), { place: 'town' }),
      place(`Chợ ${name}`, local(-40, -150), { amenity: 'marketplace' }),
      fuel('Petrolimex', name, beside(NATIONAL_ROAD, alongM + 600, 30)),
      charger(name, beside(NATIONAL_ROAD, alongM - 200, 40)),
    ],
    survey: [
      surveyed('zone_entry', '', first, { name }),
      surveyed('zone_exit', '', last, { name }),
      surveyed('zone_entry', '', oncoming(last), { name }),
      surveyed('zone_exit', '', oncoming(first), { name }),
      surveyed('camera', 'violation', at(alongM + 200), { name }),
    ],
  };
}

function tollStation(name: string, alongM: number, feeByGroup: string): Area {
  return {
    streets: [],
    points: [tollBooth(name, at(alongM))],
    survey: [
      surveyed('toll', '', at(alongM), { name, feeByGroup, bearingDeg: '' }),
    ],
  };
}

export const hillside = frame(at(PASS_TURN_M));
// prettier-ignore
export const PASS = curve(
  hillside(0, 0), hillside(0, 500), hillside(420, 560), hillside(420, 680), hillside(60, 720),
  hillside(60, 840), hillside(480, 880), hillside(480, 1000), hillside(160, 1060), hillside(160, 1200),
  hillside(800, 1400), hillside(1300, 1150), hillside(1700, 1300), hillside(2000, 950), hillside(1650, 800),
  hillside(1700, 650), hillside(2300, 600), at(PASS_TURN_M + 2400).at,
);
export const PASS_CAMERA_M = 1650;

// prettier-ignore
const road: Area = {
  streets: [
    street('trunk', 'Đồng Văn Cống', slice(NATIONAL_ROAD, 0, 5800), { lanes: 6, maxspeed: 60 }),
    street('trunk', 'Cầu Cát Lái', slice(NATIONAL_ROAD, 5800, 7200), { ...TRUNK, maxspeed: 60, bridge: 'yes', layer: 1 }),
    street('trunk', 'Quốc lộ 51', slice(NATIONAL_ROAD, 7200), { ...TRUNK, 'maxspeed:type': 'VN:rural' }),
    street('tertiary', 'Đèo Núi Dinh', PASS, { lanes: 2, maxspeed: 40 }),
  ],
  points: [
    place('Núi Dinh', beside(PASS, 3000, -60), { tourism: 'viewpoint' }),
    restStop('Bò Sữa Long Thành', beside(NATIONAL_ROAD, 25_000, 50)),
    restStop('Bà Rịa', beside(NATIONAL_ROAD, 59_000, 50)),
    fuel('PVOIL', 'Phước Thái', beside(NATIONAL_ROAD, 31_000, 30)),
    fuel('PVOIL', 'Cát Lái', beside(NATIONAL_ROAD, 9000, -30)),
    { at: at(36_000).at, tags: { railway: 'level_crossing' } },
    { at: at(45_000).at, tags: { highway: 'speed_camera' } },
  ],
  survey: [
    surveyed('zone_exit', '', at(7300)),
    surveyed('zone_entry', '', oncoming(at(7300))),
    surveyed('sign', 'max_weight', at(5790), { restrictWeightT: 30 }),
    surveyed('speed_limit', '', at(10_000), { limitsByClass: 'car=70 bus=60 truck=60 motorcycle=50' }),
    surveyed('camera', 'violation', at(11_000), { name: 'Quốc lộ 51 - Phú Hữu' }),
    surveyed('speed_limit', 'end', at(11_600)),
    surveyed('sign', 'no_overtaking', at(33_000)),
    surveyed('sign', 'no_overtaking_end', at(34_200)),
    surveyed('camera', 'violation', oncoming(at(33_600)), { name: 'Quốc lộ 51 - Mỹ Xuân' }),
    surveyed('speed_limit', '', post(PASS, 120), { valueKmh: 40 }),
    surveyed('sign', 'no_overtaking', post(PASS, 600)),
    surveyed('camera', 'violation', post(PASS, PASS_CAMERA_M), { name: 'Đèo Núi Dinh' }),
    surveyed('sign', 'no_overtaking_end', post(PASS, 2600)),
    surveyed('sign', 'max_weight', post(PASS, 3300), { restrictWeightT: 10, bearingDeg: '' }),
  ],
};

// prettier-ignore
export const nationalRoad = joined(
  road,
  town('Nhơn Trạch', NHON_TRACH_M, ['Hùng Vương', 'Trần Phú', 'Nguyễn Ái Quốc', 'Lê Hồng Phong', 'Quách Thị Trang']),
  town('Phú Mỹ', 41_000, ['Trường Chinh', 'Độc Lập', 'Ngô Quyền', 'Nguyễn Tất Thành', 'Bạch Mai']),
  town('Bà Rịa', 56_500, ['Nguyễn Hữu Thọ', 'Bạch Đằng', 'Phạm Văn Đồng', 'Nguyễn Thanh Đằng', 'Lê Thành Duy']),
  tollStation('Trạm thu phí Phước Thái', TOLL_35000_M, '35000 50000 75000 120000 180000'),
  tollStation('Trạm thu phí Tân Hải', 47_000, '20000 30000 45000 80000 160000'),
);
