import { charger, fuel, place, street, surveyed, type Area } from './area';
import { curve, frame, km, oncoming, post } from './geometry';

/** Metres down the peninsula from the town centre, then towards the Back Beach. */
export const peninsula = frame({ at: km(41.8, -46.6), bearingDeg: 210 });

export const VUNG_TAU_GATE = peninsula(-2500, 0);

const MAIN_STREET = [VUNG_TAU_GATE, peninsula(-800, 0)];
const across = (ahead: number) => [
  peninsula(ahead, -700),
  peninsula(ahead, 700),
];
const down = (left: number) => [peninsula(-800, left), peninsula(700, left)];

// prettier-ignore
export const vungTau: Area = {
  streets: [
    street('trunk', 'Đường 2 Tháng 9', MAIN_STREET, { lanes: 4 }),
    street('primary', 'Lê Hồng Phong', down(0)),
    street('secondary', 'Thùy Vân', down(700)),
    street('secondary', 'Quang Trung', down(-700)),
    street('residential', 'Võ Thị Sáu', down(350)),
    street('tertiary', 'Ba Cu', down(-350)),
    street('secondary', 'Nguyễn An Ninh', across(-800)),
    street('residential', 'Nguyễn Thái Học', across(-400)),
    street('tertiary', 'Trương Công Định', across(0)),
    street('residential', 'Đồ Chiểu', across(350)),
    street('secondary', 'Hoàng Hoa Thám', across(700)),
    street('secondary', 'Hạ Long', curve(peninsula(700, -700), peninsula(1700, -600), peninsula(2200, 200), peninsula(1500, 700), peninsula(700, 700))),
  ],
  points: [
    place('Vũng Tàu', peninsula(-60, 15), { place: 'city' }),
    place('Bãi Sau', peninsula(100, 760), { tourism: 'attraction', natural: 'beach' }),
    place('Bãi Trước', peninsula(450, -760), { tourism: 'attraction', natural: 'beach' }),
    place('Hải đăng Vũng Tàu', peninsula(1300, -450), { tourism: 'attraction' }),
    place('Chợ Vũng Tàu', peninsula(-360, -60), { amenity: 'marketplace' }),
    fuel('Petrolimex', 'Vũng Tàu', peninsula(-1200, -30)),
    charger('Bãi Sau', peninsula(-200, 665)),
  ],
  survey: [
    surveyed('zone_entry', '', post(MAIN_STREET, 200), { name: 'Vũng Tàu' }),
    surveyed('zone_exit', '', oncoming(post(MAIN_STREET, 200)), { name: 'Vũng Tàu' }),
    surveyed('camera', 'red_light', post(MAIN_STREET, 1680), { name: 'Đường 2 Tháng 9 - Nguyễn An Ninh' }),
    surveyed('sign', 'no_parking', post(down(700), 600)),
  ],
};
