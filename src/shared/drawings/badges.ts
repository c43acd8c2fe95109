import { paint } from '../constants/theme';
import { box, disc, line, moved, shape, svg } from './svg';

// Things that have no sign in law. They are rounded squares, so that none passes for one.

const { blue, cyan, green, navy, orange, red, white, yellow } = paint;

const badge = (ground: string, figure: string) =>
  svg(
    box([2, 2, 96, 96], 28, white) + box([7, 7, 86, 86], 23, ground) + figure,
  );

export const BADGES = {
  camera_violation: badge(
    red,
    shape('M35 35L40 26H60L65 35Z', white) +
      box([19, 33, 62, 40], 8, white) +
      disc(50, 53, 14.5, red) +
      disc(50, 53, 8.5, white) +
      disc(72, 42, 3, red),
  ),
  camera_red_light: badge(
    red,
    box([17, 18, 30, 64], 11, white) +
      box([20, 21, 24, 58], 8, navy) +
      disc(32, 33, 7, red) +
      disc(32, 50, 7, yellow) +
      disc(32, 67, 7, green) +
      box([62, 38, 23, 24], 5, white) +
      shape('M52 40L64 47V53L52 60Z', white),
  ),
  camera_monitoring: badge(
    blue,
    moved(
      'rotate(18 50 42)',
      box([22, 29, 46, 24], 6, white) +
        shape('M71 36L82 31V51L71 46Z', white) +
        disc(32, 41, 3.5, blue),
    ) +
      line('M44 52L39 69H23', white, 6) +
      line('M22 60V78', white, 6),
  ),
  toll: badge(
    green,
    shape('M15 35L33 22L51 35Z', white) +
      box([20, 37, 26, 38], 2, white) +
      box([25, 42, 16, 12], 2, green) +
      line('M48 66L82 45', white, 8) +
      line('M56 61L61 58M68 53.6L73 50.5', red, 8, 'butt') +
      line('M18 76H82', white, 4),
  ),
  fuel: badge(
    orange,
    box([27, 23, 33, 52], 5, navy) +
      box([33, 30, 21, 15], 2, orange) +
      line(
        'M24 76H63M60 52H64Q67 52 67 56V64a5 5 0 0 0 10 0V40L68 31',
        navy,
        5,
      ),
  ),
  rest: badge(
    blue,
    shape('M25 40H64V56a13 13 0 0 1-13 13H38A13 13 0 0 1 25 56Z', white) +
      line('M64 44H68a7 7 0 0 1 0 14H63M24 77H70M37 24V32M51 24V32', white, 5),
  ),
  charging: badge(green, shape('M57 18L29 55H47L42 82L71 43H53Z', white)),
  report: badge(orange, line('M50 27V55', navy, 12) + disc(50, 73, 7, navy)),
  waypoint: svg(
    disc(50, 50, 48, navy) + disc(50, 50, 38, white) + disc(50, 50, 20, cyan),
  ),
};
