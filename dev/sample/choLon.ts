import { place, street, type Area } from './area';
import type { Line } from './geometry';
import { grid } from './saigon';

const BLOCK_SIZE_M = 110;
const BLOCK_COUNT = 14;
const GRID_SIZE_M = BLOCK_COUNT * BLOCK_SIZE_M;
/** The south corner, in the coordinates of `grid`. */
const MIN_X = -3800;
const MIN_Y = -545;

/** Crosses the district and joins the city centre's street of the same name. */
export const CHO_LON_MAIN_STREET: Line = [grid(-2100, -160), grid(MIN_X, -160)];

const streetOffsetsM = Array.from(
  { length: BLOCK_COUNT + 1 },
  (_, index) => index * BLOCK_SIZE_M,
);

const sideStreets = streetOffsetsM.flatMap(offsetM => [
  street('residential', '', [
    grid(MIN_X + offsetM, MIN_Y),
    grid(MIN_X + offsetM, MIN_Y + GRID_SIZE_M),
  ]),
  street('residential', '', [
    grid(MIN_X, MIN_Y + offsetM),
    grid(MIN_X + GRID_SIZE_M, MIN_Y + offsetM),
  ]),
]);

/** A dense street grid with no zone or speed tags, so the build infers a populated area. */
export const choLon: Area = {
  streets: [
    street('secondary', 'Trần Hưng Đạo', CHO_LON_MAIN_STREET),
    ...sideStreets,
  ],
  points: [place('Chợ Lớn', grid(-3000, 60), { place: 'suburb' })],
  survey: [],
};
