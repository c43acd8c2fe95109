import { paint } from '../constants/theme';
import {
  BUS_SIDE,
  carFront,
  LEFT_ARROW,
  LOCOMOTIVE,
  MOTORCYCLE_SIDE,
  SKYLINE,
  STRAIGHT_ARROW,
  TRUCK_SIDE,
  truckRear,
  U_ARROW,
} from './figures';
import { box, disc, lettering, line, mirrored, moved, shape, svg } from './svg';

// The signs of QCVN 41:2024/BGTVT. Comments give each one's code there.

const { black, blue, red, white, yellow } = paint;

/** The white outer edge keeps a sign legible on dark panels and on imagery. */
const round = (rim: string, ground: string, figure: string) =>
  svg(
    disc(50, 50, 50, white) +
      disc(50, 50, 47.5, rim) +
      disc(50, 50, 37.5, ground) +
      figure,
  );

const SLASH = line('M22 22L78 78', red, 6.5, 'butt');
const STRIPES = moved(
  'rotate(45 50 50)',
  line('M42 12V88M46 12V88M50 12V88M54 12V88M58 12V88', black, 1.6, 'butt'),
);

const restriction = (figure: string) => round(red, white, figure);
const ban = (figure: string) => restriction(figure + SLASH);
const ending = (figure: string) => round(blue, white, figure + STRIPES);

const overCar = (arrow: string) =>
  moved('translate(17 3) scale(.66)', arrow) +
  moved('translate(17 35) scale(.66)', carFront(black));

const abreast = (left: string, right: string) =>
  moved('translate(4 20) scale(.59)', left) +
  moved('translate(37 20) scale(.59)', right);

const town = (over: string) =>
  svg(
    box([0, 12, 100, 76], 10, white) +
      box([3, 15, 94, 70], 7.5, blue) +
      SKYLINE +
      over,
  );

const speedFigure = (kmh: number) =>
  lettering(String(kmh), kmh < 100 ? 43 : 34);

/** The largest lettering, up to `most`, at which the text spans no more than `width`. */
const fitted = (text: string, width: number, most: number) =>
  lettering(text, Math.min(most, width / (0.56 * text.length)));

const WEDGES = shape('M37 14H63L50 32ZM37 86H63L50 68Z', black);
const SIDE_WEDGES = shape('M13.5 38V62L27 50ZM86.5 38V62L73 50Z', black);

/** P.127. With no figure it says only that a limit stands there. */
export const limitSign = (kmh: number | null): string =>
  restriction(kmh === null ? lettering('km/h', 23) : speedFigure(kmh));

/** Not signs in law: a broken rim for a limit that is inferred, a grey one for none. */
export const estimatedLimitSign = (kmh: number): string =>
  round(
    white,
    white,
    `<circle cx="50" cy="50" r="42.5" fill="none" stroke="${red}" stroke-width="10" stroke-dasharray="15 7.25"/>` +
      speedFigure(kmh),
  );
export const UNKNOWN_LIMIT_SIGN = round(
  paint.steel,
  paint.navy,
  line('M37 50H63', paint.silver, 8),
);

/** DP.134; with no figure, DP.135. */
export const limitEndSign = (kmh: number | null): string =>
  ending(kmh === null ? '' : `<g opacity=".6">${speedFigure(kmh)}</g>`);

/** Each takes its figure and unit, such as `3,5 m`. */
export const SIZE_SIGNS = {
  max_height: (text: string) => restriction(WEDGES + fitted(text, 66, 30)), // P.117
  max_width: (text: string) => restriction(SIDE_WEDGES + fitted(text, 44, 30)), // P.118
  max_weight: (text: string) => restriction(fitted(text, 66, 44)), // P.115
};

const TRIANGLE = 'M50 11L92 85H8Z';

export const SIGNS = {
  no_left_turn: ban(LEFT_ARROW), // P.123a
  no_right_turn: ban(mirrored(LEFT_ARROW)), // P.123b
  no_u_turn: ban(U_ARROW), // P.124a
  no_left_turn_car: ban(overCar(LEFT_ARROW)), // P.103c
  no_right_turn_car: ban(overCar(mirrored(LEFT_ARROW))), // P.103b
  no_u_turn_car: ban(overCar(U_ARROW)), // P.124b
  no_straight_on: ban(STRAIGHT_ARROW), // P.136
  no_entry: round(red, red, box([16, 41, 68, 18], 1, white)), // P.102
  no_entry_car: ban(carFront(black)), // P.103a
  no_entry_motorcycle: ban(MOTORCYCLE_SIDE), // P.104
  no_entry_truck: ban(TRUCK_SIDE), // P.106a
  no_entry_bus: ban(BUS_SIDE), // P.107a
  no_overtaking: restriction(abreast(carFront(red), carFront(black))), // P.125
  no_overtaking_truck: restriction(abreast(truckRear(red), carFront(black))), // P.126
  no_overtaking_end: ending(
    abreast(carFront(paint.steel), carFront(paint.steel)),
  ), // DP.133
  no_stopping: round(red, blue, SLASH + mirrored(SLASH)), // P.130
  no_parking: round(red, blue, SLASH), // P.131a
  zone_entry: town(''), // R.420
  zone_exit: town(line('M91 21L9 79', red, 8)), // R.421
  // W.211
  level_crossing: svg(
    line(TRIANGLE, white, 14) +
      shape(TRIANGLE, yellow) +
      line(TRIANGLE, red, 9) +
      LOCOMOTIVE,
  ),
};
