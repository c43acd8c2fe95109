import { paint } from '../constants/theme';
import { box, disc, line, shape } from './svg';

// The black figures inside road signs, each centred in a 100 × 100 square.

const { black, white } = paint;

export const LEFT_ARROW =
  line('M60 78V53Q60 41 48 41H38', black, 9, 'butt') +
  shape('M21 41L40 28V54Z', black);

export const U_ARROW =
  line('M63 76V42a13 13 0 0 0-26 0V57', black, 9, 'butt') +
  shape('M37 75L25 56H49Z', black);

export const STRAIGHT_ARROW =
  line('M50 80V40', black, 10, 'butt') + shape('M50 19L64 42H36Z', black);

export const carFront = (ink: string): string =>
  shape('M29 47L34 33Q35 30 39 30H61Q65 30 66 33L71 47Z', ink) +
  box([24, 45, 52, 18], 5, ink) +
  box([28, 60, 10, 11], 2, ink) +
  box([62, 60, 10, 11], 2, ink) +
  shape('M35 45L38.5 35H61.5L65 45Z', white) +
  disc(33, 54, 3.6, white) +
  disc(67, 54, 3.6, white);

export const truckRear = (ink: string): string =>
  box([24, 10, 52, 46], 3, ink) +
  box([24, 59, 52, 5], 1, ink) +
  box([27, 60, 13, 11], 2, ink) +
  box([60, 60, 13, 11], 2, ink);

const wheel = (x: number) => disc(x, 64, 8, white) + disc(x, 64, 6, black);

export const TRUCK_SIDE =
  box([42, 33, 37, 30], 1.5, black) +
  shape('M40 40H29L21 51V63H40Z', black) +
  shape('M36 44H31L26 51H36Z', white) +
  wheel(32) +
  wheel(67);

export const BUS_SIDE =
  box([19, 36, 62, 27], 4, black) +
  [23, 37, 51, 65].map(x => box([x, 40, 11.5, 9], 1, white)).join('') +
  wheel(33) +
  wheel(67);

export const MOTORCYCLE_SIDE =
  [31, 69].map(x => disc(x, 63, 10, black) + disc(x, 63, 5.5, white)).join('') +
  shape('M37 49H72V54L58 66H46Z', black) +
  line('M31 63L39 43', black, 4) +
  line('M52 37L59 49', black, 9) +
  line('M51 37L40 44', black, 4.5) +
  disc(48, 26, 5.5, black);

export const SKYLINE = shape(
  'M12 72V55L20 47L28 55V60H32V38H45V54H49V44L55 26L61 44V58H65V43H77V52H88V72Z',
  white,
);

export const LOCOMOTIVE =
  box([34, 58, 24, 13], 4, black) +
  box([54, 51, 13, 20], 1, black) +
  box([57.5, 54.5, 6, 6], 0, paint.yellow) +
  shape('M39 59L38 50H45L44 59Z', black) +
  line('M42 46Q45 40 53 42', black, 3.5) +
  [38, 49].map(x => disc(x, 74, 4, black)).join('') +
  disc(61, 72.5, 5.5, black);
