import type { LatLon } from '../../src/core/geo/point';
import { CHO_LON_MAIN_STREET } from './choLon';
import {
  FRONTAGE_CAMERA_M,
  FRONTAGE_ROAD,
  ON_RAMP,
  TO_COAST,
} from './expressway';
import { latLon, lengthM, post, slice, type Line } from './geometry';
import {
  NATIONAL_ROAD,
  NHON_TRACH_M,
  PASS,
  PASS_CAMERA_M,
  TOLL_35000_M,
  TOWN_HALF_M,
} from './nationalRoad';
import {
  CAMERA,
  CAR_TURN_BAN,
  grid,
  LIMIT_50,
  LOW_BRIDGE_M,
  MAI_CHI_THO,
  NGUYEN_HUU_CANH,
  RIVERSIDE_BEND,
  TUNNEL,
} from './saigon';
import { peninsula } from './vungTau';

export interface PreparedDrive {
  title: string;
  /** What to expect, and with which vehicle. */
  hint: string;
  speedKmh: number;
  path: readonly LatLon[];
  /** The stretch with no GPS, in metres along the path. */
  tunnelM?: readonly [from: number, to: number];
}

/** Named points of the sample region. */
export const SPOTS = {
  cityHall: latLon(grid(0, 0)),
  benThanhMarket: latLon(grid(-520, -90)),
  vungTau: latLon(peninsula(-60, 0)),
  camera: latLon(CAMERA.at),
  carTurnBan: latLon(CAR_TURN_BAN.at),
  limit50: latLon(LIMIT_50.at),
  lowBridge: latLon(post(NGUYEN_HUU_CANH, LOW_BRIDGE_M).at),
  toll35000: latLon(post(NATIONAL_ROAD, TOLL_35000_M).at),
};

const path = (...lines: Line[]) => lines.flat().map(latLon);
const TUNNEL_APPROACH_M = 400;

export const DRIVES = {
  camera: {
    title: 'Camera on Điện Biên Phủ',
    hint: 'A sentence at 600 m, and a tone at 150 m.',
    speedKmh: 60,
    path: path([grid(-1290, 1420), grid(-430, 1420)]),
  },
  turnBan: {
    title: 'No left turn for cars',
    hint: 'A car is warned. A motorbike hears nothing.',
    speedKmh: 40,
    path: path([grid(380, -100), grid(380, 400)]),
  },
  lowBridge: {
    title: 'Bridge with 3.5 m of headroom',
    hint: 'A heavy truck is warned at 500 m. A car hears nothing.',
    speedKmh: 45,
    path: path(slice(NGUYEN_HUU_CANH, LOW_BRIDGE_M - 650, LOW_BRIDGE_M + 80)),
  },
  speeding: {
    title: '58 km/h where the limit is 50',
    hint: 'An alert after 3 s, and again every 15 s.',
    speedKmh: 58,
    path: path([grid(-1080, 380), grid(-1080, 1100)]),
  },
  toll: {
    title: 'Toll station, 35,000 đ for a car',
    hint: 'Enter a lower ETC balance in Settings to hear that it falls short.',
    speedKmh: 60,
    path: path(slice(NATIONAL_ROAD, TOLL_35000_M - 1200, TOLL_35000_M + 100)),
  },
  city: {
    title: 'Round the old town',
    hint: 'All three kinds of camera, a U-turn ban and a lower limit.',
    speedKmh: 40,
    path: path([grid(-1050, 760), grid(950, 760)], RIVERSIDE_BEND, [
      grid(0, -600),
      grid(0, 0),
    ]),
  },
  quietStreet: {
    title: 'A street with no hazards',
    hint: 'Report one here, publish it, and drive past again.',
    speedKmh: 40,
    path: path([grid(-1800, 200), grid(-1800, 1350)]),
  },
  streetGrid: {
    title: 'Chợ Lớn, with no signs',
    hint: 'The limit is estimated from the street grid, and speeding counts.',
    speedKmh: 58,
    path: path(CHO_LON_MAIN_STREET),
  },
  town: {
    title: 'Through Nhơn Trạch',
    hint: 'Slow down, a populated area and its limit, a camera, then the open road.',
    speedKmh: 70,
    path: path(
      slice(
        NATIONAL_ROAD,
        NHON_TRACH_M - TOWN_HALF_M - 600,
        NHON_TRACH_M + TOWN_HALF_M + 300,
      ),
    ),
  },
  tunnel: {
    title: 'Thủ Thiêm tunnel',
    hint: 'There is no GPS inside, and a camera stands just past the exit.',
    speedKmh: 55,
    path: path(
      [grid(-520 - TUNNEL_APPROACH_M, -600)],
      TUNNEL,
      slice(MAI_CHI_THO, 1, 400),
    ),
    tunnelM: [TUNNEL_APPROACH_M + 100, TUNNEL_APPROACH_M + lengthM(TUNNEL)],
  },
  expressway: {
    title: 'Onto the expressway',
    hint: 'A motorbike is warned off the ramp. The frontage road’s camera stays silent.',
    speedKmh: 60,
    path: path(
      slice(MAI_CHI_THO, lengthM(MAI_CHI_THO) - 500),
      ON_RAMP.slice(1),
      slice(TO_COAST, 1, 3400),
    ),
  },
  frontageRoad: {
    title: 'Frontage road',
    hint: 'Its own camera alerts. The expressway’s, 25 m away, stays silent.',
    speedKmh: 50,
    path: path(slice(FRONTAGE_ROAD, FRONTAGE_CAMERA_M - 800, 3700)),
  },
  pass: {
    title: 'Núi Dinh pass',
    hint: 'A camera behind two hairpins is announced 600 m before it by road.',
    speedKmh: 35,
    path: path(slice(PASS, 30, PASS_CAMERA_M + 1100)),
  },
  coast: {
    title: 'To Vũng Tàu by Quốc lộ 51',
    hint: 'Three towns, two tolls and a level crossing. Try fast-forward.',
    speedKmh: 50,
    path: path(NATIONAL_ROAD, [peninsula(0, 0)]),
  },
} satisfies Record<string, PreparedDrive>;

export type DriveName = keyof typeof DRIVES;
