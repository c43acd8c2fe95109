import { charger, fuel, place, street, surveyed, type Area } from './area';
import { curve, frame, km, post, type Line, type Post } from './geometry';

const NORTH_EAST = 45;
const SOUTH_EAST = 135;
const SOUTH_WEST = 225;
const NORTH_WEST = 315;

/** The old town's grid: metres north-east of the city hall, then north-west of it. */
export const grid = frame({ at: km(0, 0), bearingDeg: NORTH_EAST });

const across = (northWest: number, from: number, to: number): Line => [
  grid(from, northWest),
  grid(to, northWest),
];
const inland = (northEast: number, from: number, to: number): Line => [
  grid(northEast, from),
  grid(northEast, to),
];
const facing = (bearingDeg: number, ...at: [number, number]): Post => ({
  at: grid(...at),
  bearingDeg,
});

const ONE_WAY = { oneway: 'yes', lanes: 2 };
const BRIDGE = { bridge: 'yes', layer: 1 };
const BOULEVARD = { maxspeed: 60, lanes: 6 };
const AVENUE = { maxspeed: 50, lanes: 4 };

/** Where the expressway and the national road leave the city. */
export const AN_PHU = km(5.6, 1.8);

// prettier-ignore
export const RIVERSIDE_BEND = curve(grid(950, 0), grid(950, -600), grid(380, -600));
// prettier-ignore
export const TUNNEL = curve(grid(-520, -600), grid(-330, -680), grid(-130, -950), grid(0, -1350));
// prettier-ignore
export const MAI_CHI_THO = curve(grid(0, -1350), grid(250, -2000), km(3, -0.7), km(4.4, 0.9), AN_PHU);
// prettier-ignore
export const NGUYEN_HUU_CANH = curve(grid(950, 0), grid(1700, 0), grid(2400, -150), grid(3300, -100));
// prettier-ignore
export const CANAL_STREET = curve(grid(-1080, 2350), grid(-300, 2250), grid(500, 2500), grid(1400, 1900), grid(1550, 760));
// prettier-ignore
const VO_NGUYEN_GIAP = curve(grid(3700, -700), km(4.4, 2.5), AN_PHU);

// prettier-ignore
const streets = [
  street('trunk', 'Võ Văn Kiệt', across(-600, -2100, -520), BOULEVARD),
  street('primary', 'Tôn Đức Thắng', [grid(950, 500), ...RIVERSIDE_BEND, grid(-520, -600)], AVENUE),
  street('secondary', 'Hàm Nghi', across(-400, -700, 0)),
  street('residential', 'Ngô Đức Kế', across(-400, 0, 380)),
  street('residential', 'Cô Giang', across(-400, -2100, -700)),
  street('primary', 'Trần Hưng Đạo', across(-160, -2100, -520), AVENUE),
  street('primary', 'Lê Lợi', across(-160, -520, 380), AVENUE),
  street('tertiary', 'Lê Thánh Tôn', across(0, -1080, 950)),
  street('tertiary', 'Phạm Ngũ Lão', across(0, -1800, -1080)),
  street('tertiary', 'Lý Tự Trọng', across(140, -1080, 950), ONE_WAY),
  street('secondary', 'Nguyễn Trãi', curve(grid(-1080, 140), grid(-1600, 140), grid(-2100, 380))),
  street('tertiary', 'Nguyễn Du', across(300, -1080, 950)),
  street('primary', 'Lê Duẩn', across(500, -280, 1250), AVENUE),
  street('residential', 'Bùi Thị Xuân', across(500, -1800, -1080)),
  street('primary', 'Nguyễn Thị Minh Khai', across(760, -2100, 1750), AVENUE),
  street('tertiary', 'Võ Văn Tần', across(950, -1800, 130), ONE_WAY),
  street('residential', 'Trần Cao Vân', across(950, 130, 700)),
  street('secondary', 'Nguyễn Đình Chiểu', across(1120, 1250, -2100), ONE_WAY),
  street('residential', 'Ngô Thời Nhiệm', across(1270, -1080, -400)),
  street('primary', 'Điện Biên Phủ', [grid(-2100, 1420), ...curve(grid(1750, 1420), grid(2700, 1420), grid(3300, -100))], BOULEVARD),
  street('residential', 'Tú Xương', across(1560, -1080, -280)),
  street('secondary', 'Võ Thị Sáu', across(1700, 950, -1080), ONE_WAY),
  street('primary', 'Đường 3 Tháng 2', across(1700, -2100, -1080), AVENUE),
  street('residential', 'Trần Quốc Toản', across(1900, -700, 380)),
  street('tertiary', 'Lý Chính Thắng', across(2100, -1080, 380)),
  street('secondary', 'Trần Quang Khải', curve(grid(380, 2100), grid(700, 2150), grid(950, 1950))),

  street('tertiary', 'Nguyễn Bỉnh Khiêm', inland(1250, 0, 1420)),
  street('secondary', 'Đinh Tiên Hoàng', inland(950, 500, 2500)),
  street('residential', 'Mạc Đĩnh Chi', inland(700, 500, 1420)),
  street('residential', 'Thái Văn Lung', inland(600, -400, 140)),
  street('residential', 'Nguyễn Siêu', across(-400, 380, 600)),
  street('primary', 'Hai Bà Trưng', inland(380, -600, 2700), AVENUE),
  street('tertiary', 'Đồng Khởi', inland(130, 500, -600), ONE_WAY),
  street('tertiary', 'Phạm Ngọc Thạch', inland(130, 500, 1900)),
  street('secondary', 'Nguyễn Huệ', inland(0, -600, 0), { maxspeed: 40 }),
  street('secondary', 'Pasteur', inland(-130, -600, 1900), ONE_WAY),
  street('primary', 'Nam Kỳ Khởi Nghĩa', inland(-280, 2700, 1700), AVENUE),
  street('primary', 'Nam Kỳ Khởi Nghĩa', inland(-280, 1700, -600), ONE_WAY),
  street('residential', 'Lê Quý Đôn', inland(-400, 760, 1700)),
  street('residential', 'Thủ Khoa Huân', inland(-520, 0, 300)),
  street('tertiary', 'Phó Đức Chính', inland(-520, -600, -160)),
  street('tertiary', 'Calmette', inland(-700, -600, -160)),
  street('tertiary', 'Trương Định', inland(-700, -160, 2100)),
  street('residential', 'Bà Huyện Thanh Quan', inland(-880, 760, 2100)),
  street('secondary', 'Nguyễn Thái Học', inland(-1080, -600, 140)),
  street('primary', 'Cách Mạng Tháng Tám', inland(-1080, 140, 2700), AVENUE),
  street('residential', 'Đề Thám', inland(-1400, -600, 0)),
  street('residential', 'Tôn Thất Tùng', inland(-1400, 0, 760)),
  street('residential', 'Nguyễn Thượng Hiền', inland(-1400, 760, 1700)),
  street('tertiary', 'Cống Quỳnh', inland(-1800, -600, 760)),
  street('tertiary', 'Cao Thắng', inland(-1800, 760, 1700)),
  street('secondary', 'Nguyễn Văn Cừ', inland(-2100, -600, 760)),
  street('secondary', 'Lý Thái Tổ', inland(-2100, 760, 1700)),
  street('tertiary', 'Hoàng Sa', CANAL_STREET),

  street('primary', 'Xô Viết Nghệ Tĩnh', curve(grid(1750, 760), grid(2300, 760), grid(3000, 1500)), AVENUE),
  street('secondary', 'Nguyễn Hữu Cảnh', NGUYEN_HUU_CANH, AVENUE),
  street('trunk', 'Cầu Sài Gòn', [grid(3300, -100), grid(3700, -700)], { ...BOULEVARD, ...BRIDGE }),
  street('trunk', 'Võ Nguyên Giáp', VO_NGUYEN_GIAP, BOULEVARD),
  street('trunk', 'Hầm Thủ Thiêm', TUNNEL, { ...BOULEVARD, tunnel: 'yes', layer: -1, maxheight: 4.2 }),
  street('trunk', 'Mai Chí Thọ', MAI_CHI_THO, BOULEVARD),
  street('secondary', 'Cầu Ba Son', [grid(950, 0), grid(1450, -1000)], { ...AVENUE, ...BRIDGE }),
  street('secondary', 'Tố Hữu', curve(grid(1450, -1000), grid(1600, -1600), post(MAI_CHI_THO, 1900).at)),
  street('tertiary', 'Trần Bạch Đằng', curve(grid(1450, -1000), grid(700, -1250), post(MAI_CHI_THO, 900).at)),
  street('secondary', 'Trần Não', curve(post(VO_NGUYEN_GIAP, 300).at, km(3.2, 1), post(MAI_CHI_THO, 3300).at)),
];

const address = (housenumber: string, streetName: string) => ({
  'addr:housenumber': housenumber,
  'addr:street': streetName,
  'addr:city': 'Thành phố Hồ Chí Minh',
});

// prettier-ignore
const points = [
  place('Thành phố Hồ Chí Minh', grid(0, 20), { place: 'city', alt_name: 'Sài Gòn' }),
  place('Bến Thành', grid(-850, 60), { place: 'suburb' }),
  place('Tân Định', grid(600, 1850), { place: 'suburb' }),
  place('Thủ Thiêm', grid(900, -1600), { place: 'suburb' }),
  place('Ủy ban nhân dân Thành phố Hồ Chí Minh', grid(0, 45), { amenity: 'townhall', ...address('86', 'Lê Thánh Tôn') }),
  place('Chợ Bến Thành', grid(-520, -90), { amenity: 'marketplace', 'addr:street': 'Lê Lợi' }),
  place('Nhà thờ Đức Bà', grid(90, 420), { amenity: 'place_of_worship', tourism: 'attraction' }),
  place('Bưu điện Thành phố', grid(230, 400), { amenity: 'post_office', tourism: 'attraction' }),
  place('Dinh Độc Lập', grid(-380, 520), { tourism: 'attraction', ...address('135', 'Nam Kỳ Khởi Nghĩa') }),
  place('Nhà hát Thành phố', grid(190, -120), { amenity: 'theatre' }),
  place('Hồ Con Rùa', grid(160, 980), { tourism: 'attraction' }),
  place('Bảo tàng Chứng tích Chiến tranh', grid(-470, 990), { tourism: 'museum', ...address('28', 'Võ Văn Tần') }),
  place('Thảo Cầm Viên Sài Gòn', grid(1320, 480), { tourism: 'zoo', ...address('2', 'Nguyễn Bỉnh Khiêm') }),
  place('Công viên Tao Đàn', grid(-850, 540), { leisure: 'park' }),
  place('Bến Bạch Đằng', grid(200, -640), { amenity: 'ferry_terminal' }),
  place('Tòa nhà Bitexco', grid(-70, -480), { tourism: 'attraction' }),
  place('Landmark 81', grid(2900, -230), { shop: 'mall' }),
  place('Ga Sài Gòn', grid(-1020, 2550), { railway: 'station' }),
  place('Bệnh viện Từ Dũ', grid(-1740, 700), { amenity: 'hospital', ...address('284', 'Cống Quỳnh') }),
  place('Bệnh viện Nhi Đồng 2', grid(650, 200), { amenity: 'hospital', ...address('14', 'Lý Tự Trọng') }),
  place('Đại học Kiến trúc', grid(-90, 1160), { amenity: 'university', ...address('196', 'Pasteur') }),
  place('Chợ Tân Định', grid(420, 1980), { amenity: 'marketplace' }),
  fuel('Petrolimex', 'Hai Bà Trưng', grid(405, 640)),
  fuel('Comeco', 'Võ Văn Kiệt', grid(-1250, -575)),
  fuel('Petrolimex', 'Mai Chí Thọ', frame(post(MAI_CHI_THO, 4000))(0, -35)),
  charger('Đồng Khởi', grid(165, 70)),
  charger('Landmark 81', grid(2850, -170)),
];

export const CAMERA = facing(NORTH_EAST, -550, 1420);
export const CAR_TURN_BAN = facing(NORTH_WEST, 380, 285);
export const LIMIT_50 = facing(NORTH_WEST, -1080, 360);
export const LOW_BRIDGE_M = 1300;

// prettier-ignore
const survey = [
  surveyed('camera', 'violation', CAMERA, { name: 'Điện Biên Phủ - Trương Định' }),
  surveyed('sign', 'no_left_turn', CAR_TURN_BAN, { appliesTo: 'car truck bus' }),
  surveyed('speed_limit', '', LIMIT_50, { valueKmh: 50 }),
  surveyed('sign', 'max_height', post(NGUYEN_HUU_CANH, LOW_BRIDGE_M), { restrictHeightM: 3.5, bearingDeg: '' }),

  surveyed('camera', 'red_light', facing(NORTH_EAST, -300, 760), { name: 'Nguyễn Thị Minh Khai - Nam Kỳ Khởi Nghĩa' }),
  surveyed('camera', 'red_light', facing(SOUTH_WEST, -1060, -160), { name: 'Trần Hưng Đạo - Nguyễn Thái Học' }),
  surveyed('camera', 'red_light', facing(SOUTH_WEST, 20, -160), { name: 'Lê Lợi - Nguyễn Huệ' }),
  surveyed('camera', 'monitoring', facing(0, 950, 760), { name: 'Nguyễn Thị Minh Khai - Đinh Tiên Hoàng', bearingDeg: '' }),
  surveyed('camera', 'monitoring', facing(0, -130, 140), { name: 'Pasteur - Lý Tự Trọng', bearingDeg: '' }),
  surveyed('camera', 'monitoring', facing(0, 380, 2100), { name: 'Hai Bà Trưng - Lý Chính Thắng', bearingDeg: '' }),
  surveyed('camera', 'violation', facing(SOUTH_WEST, 260, -600), { name: 'Tôn Đức Thắng - Bến Bạch Đằng' }),
  surveyed('camera', 'violation', post(MAI_CHI_THO, 250), { name: 'Cửa hầm Thủ Thiêm' }),
  surveyed('speed_limit', '', facing(NORTH_WEST, 0, -540), { valueKmh: 40 }),
  surveyed('sign', 'no_parking', facing(NORTH_WEST, 0, -290)),
  surveyed('sign', 'no_stopping', facing(NORTH_EAST, 0, 500)),
  surveyed('sign', 'no_u_turn', facing(NORTH_EAST, 365, 760)),
  surveyed('sign', 'no_right_turn', facing(NORTH_EAST, -145, 300)),
  surveyed('sign', 'no_straight_on', facing(SOUTH_WEST, 145, 950)),
  surveyed('sign', 'no_left_turn', facing(SOUTH_EAST, -280, 1915), { appliesTo: 'car truck bus', hours: '06:00-09:00 16:00-19:00' }),
  surveyed('sign', 'no_entry', facing(SOUTH_EAST, 130, -30), { appliesTo: 'truck', hours: '06:00-22:00' }),
  surveyed('sign', 'max_width', facing(NORTH_WEST, -1400, 790), { restrictWidthM: 2.2 }),
];

export const saigon: Area = {
  streets: streets.map(({ line, tags }) => ({
    line,
    tags: { ...tags, 'maxspeed:type': 'VN:urban' },
  })),
  points,
  survey,
};
