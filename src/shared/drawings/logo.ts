import { paint } from '../constants/theme';
import { line, shape, svg } from './svg';

const ARROW = 'M50 29L65 64L50 56L35 64Z';

/** A steering wheel whose hub is the arrow that marks the driver on the map. */
export const LOGO = svg(
  `<circle cx="50" cy="50" r="42" fill="none" stroke="${paint.cyan}" stroke-width="10"/>` +
    line('M10 47L28 51M90 47L72 51M50 90V71', paint.cyan, 9) +
    line(ARROW, paint.white, 5) +
    shape(ARROW, paint.white),
);
