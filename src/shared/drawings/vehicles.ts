import type { VehicleCategory } from '../../core/vehicles/vehicles';
import { paint } from '../constants/theme';
import { box, disc, line, moved, shape, svg } from './svg';

// Side views, facing right, with every wheel on one ground line.

const WIDTH = 160;
const HEIGHT = 90;
const GROUND = 84;
export const VEHICLE_ASPECT = WIDTH / HEIGHT;

const { cyan, deepCyan, glass, navy, orange, red, silver, steel, yellow } =
  paint;

const picture = (...parts: string[]) => svg(parts.join(''), WIDTH, HEIGHT);

const each = (xs: number[], draw: (x: number) => string) =>
  xs.map(draw).join('');

const wheels = (r: number, ...xs: number[]) =>
  each(xs, x => {
    const y = GROUND - r;
    return (
      disc(x, y, r + 1, steel) +
      disc(x, y, r - 0.5, navy) +
      disc(x, y, r * 0.45, silver)
    );
  });

const windows = (xs: number[], y: number, width: number, height: number) =>
  each(xs, x => box([x, y, width, height], 2, glass));

const lamps = (rearX: number, frontX: number, y: number) =>
  box([rearX, y, 4, 6], 1.5, red) + box([frontX - 6, y + 1, 6, 5], 2, yellow);

/** A truck's cab, 32 wide, from its back wall at `x` and its roof at `top`. */
const cab = (x: number, top: number) =>
  shape(`M${x} 74V${top + 3}q0-3 3-3h18q4 0 5 4l6 17V71q0 3-3 3Z`, cyan) +
  shape(`M${x + 8} ${top + 5}h13l5 15h-18Z`, glass) +
  box([x + 27, 63, 5, 5], 1.5, yellow);

const chassis = (from: number, to: number) =>
  box([from, 67, to - from, 6], 2, steel);

const ribs = (xs: number[], top: number, bottom: number, ink: string) =>
  each(xs, x => line(`M${x} ${top}V${bottom}`, ink, 1.5));

const STEP_THROUGH_FRONT =
  line('M112 71L100 30', silver, 4) +
  shape('M97 34h8l5 20q-11 4-13 17H76v-7h12q9-8 9-30Z', cyan) +
  line('M101 29L90 26', silver, 4) +
  disc(106, 31, 4, yellow);

export const VEHICLES: Record<VehicleCategory, string> = {
  motorbike_under50: picture(
    wheels(12, 50, 112),
    shape('M34 66q2-17 20-17h18l7 15v7H64q-6-13-30-5Z', silver),
    STEP_THROUGH_FRONT,
    box([54, 41, 24, 7], 3.5, steel),
    line('M35 45H50', steel, 3),
    shape('M109 38h16l-3 12h-10Z', steel),
  ),
  motorbike: picture(
    wheels(15, 40, 120),
    line('M120 69L104 26L93 23', silver, 4.5),
    line('M40 69L72 62', steel, 5),
    box([68, 53, 27, 19], 5, steel),
    shape('M20 37l46 7q10-14 32-9l7 9-9 12H60Z', cyan),
    shape('M28 32l42 6-4 7-40-6Z', steel),
    shape('M103 25q13 2 15 15l-10 3Z', cyan),
    disc(115, 37, 3.5, yellow),
    line('M82 74H62L34 63', silver, 4.5),
  ),
  car_under9: picture(
    shape(
      'M14 68V56q0-5 6-6l14-2 16-15q3-3 8-3h32q5 0 9 3l17 15 23 4q8 2 8 9v7q0 5-5 5H19q-5 0-5-5Z',
      cyan,
    ),
    shape('M43 48l12-12h17v12ZM76 36h16l14 12H76Z', glass),
    line('M60 66H100', deepCyan, 3),
    lamps(14, 147, 54),
    wheels(11, 42, 119),
  ),
  car_9_16: picture(
    shape(
      'M14 69V28q0-7 7-7h86q6 0 10 5l16 21 9 4q5 2 5 8v10q0 5-5 5H19q-5 0-5-5Z',
      silver,
    ),
    windows([21, 47, 73], 28, 22, 17),
    shape('M100 28h10l14 19h-24Z', glass),
    box([14, 53, 131, 6], 0, cyan),
    lamps(14, 147, 53),
    wheels(10.5, 42, 120),
  ),
  bus_16_29: picture(
    shape('M10 69V24q0-7 7-7h116q7 0 9 7l8 25v20q0 5-5 5H15q-5 0-5-5Z', cyan),
    box([50, 12, 40, 6], 3, silver),
    windows([17, 39, 61, 83], 24, 18, 19),
    box([106, 24, 13, 42], 2, glass),
    shape('M124 24h12l7 23h-19Z', glass),
    box([10, 50, 92, 4], 0, silver),
    lamps(10, 150, 58),
    wheels(10, 38, 130),
  ),
  bus_30plus: picture(
    box([2, 9, 156, 65], 8, cyan),
    windows([8, 29, 50, 71, 92, 113], 16, 18, 21),
    shape('M135 16h14q5 0 5 5v31h-9l-10-15Z', glass),
    shape('M2 44h122l10 12H96l-6-6H2Z', silver),
    lamps(2, 158, 59),
    wheels(10, 28, 51, 127),
  ),
  truck_light: picture(
    chassis(28, 104),
    box([35, 35, 24, 17], 2, orange),
    box([62, 40, 20, 12], 2, yellow),
    box([26, 51, 73, 15], 2, silver),
    ribs([44, 62, 80], 54, 63, steel),
    cab(102, 33),
    wheels(9, 48, 116),
  ),
  truck_medium: picture(
    chassis(18, 114),
    box([16, 19, 93, 47], 3, silver),
    box([16, 51, 93, 5], 0, cyan),
    cab(112, 28),
    wheels(10.5, 42, 126),
  ),
  truck_heavy: picture(
    chassis(6, 126),
    box([4, 9, 117, 36], 7, deepCyan),
    box([4, 38, 117, 28], 2, silver),
    ribs([23, 43, 63, 83, 103], 41, 63, steel),
    cab(124, 19),
    wheels(10, 26, 49, 113, 138),
  ),
  tractor_trailer: picture(
    box([2, 60, 112, 5], 1, steel),
    chassis(88, 128),
    box([2, 14, 114, 45], 2, orange),
    ribs([12, 24, 36, 48, 59, 70, 82, 94, 106], 19, 54, navy),
    line('M122 66V18', silver, 3),
    shape('M127 23V13q15 0 21 10Z', deepCyan),
    cab(126, 24),
    wheels(8.5, 15, 34, 53, 94, 113, 143),
  ),
  specialised: picture(
    chassis(14, 116),
    box([12, 55, 99, 11], 2, silver),
    box([78, 36, 24, 19], 3, orange),
    line('M52 21L27 10', silver, 5),
    line('M92 39L52 21', orange, 10),
    line('M27 10V33a5 5 0 1 1-5 5', silver, 2.5),
    box([122, 23, 10, 6], 3, orange),
    cab(114, 28),
    wheels(10, 34, 57, 128),
  ),
  tricycle: picture(
    line('M70 68H104', steel, 5),
    box([20, 43, 58, 23], 2, silver),
    ribs([34, 49, 64], 46, 63, steel),
    line('M22 43V34H76V43', steel, 3),
    box([82, 50, 17, 18], 3, deepCyan),
    box([80, 43, 22, 7], 3.5, steel),
    wheels(11, 55, 45),
    moved('translate(20 0)', wheels(12, 112) + STEP_THROUGH_FRONT),
  ),
  rudimentary: picture(
    each([46, 114], x =>
      line(`M${x} 46a19 19 0 0 0 0 38a19 19 0 0 0 0-38`, silver, 3.5),
    ),
    line('M46 65L65 38H104L76 65ZM76 65L62 30M114 65L100 24', cyan, 4),
    line('M55 29H69M100 24L90 21', silver, 4.5),
    shape('M106 28h18l-3 13h-11Z', orange),
    disc(76, 65, 5, steel),
  ),
};
