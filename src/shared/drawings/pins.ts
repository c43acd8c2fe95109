import { paint } from '../constants/theme';
import { box, disc, lettering, line, shape, svg } from './svg';

const { cyan, navy, red, white } = paint;

/** Markers are centred on their point, so the tip is in the middle and the lower half is clear. */
const PIN = 'M50 50C44 41 34 31 34 19a16 16 0 0 1 32 0C66 31 56 41 50 50Z';
const pin = (ground: string, figure: string) =>
  svg(line(PIN, white, 4) + shape(PIN, ground) + figure);

export const PINS = {
  place: pin(red, disc(50, 19, 6, white)),
  destination: pin(
    navy,
    line('M44 30V11', white, 2.4) + shape('M45 10L60 16L45 22Z', cyan),
  ),
};

const HALO = `<g opacity=".22">${disc(50, 50, 50, cyan)}</g>`;
const ARROW = 'M50 20L73 74L50 62L27 74Z';

export const PUCKS = {
  puck: svg(
    HALO +
      line(ARROW, navy, 14) +
      line(ARROW, white, 9) +
      shape(ARROW, cyan) +
      shape('M50 20L73 74L50 62Z', paint.deepCyan),
  ),
  puck_still: svg(
    HALO +
      disc(50, 50, 23, navy) +
      disc(50, 50, 21, white) +
      disc(50, 50, 15, cyan),
  ),
};

/** An archipelago too small for a map of the country to show: its islets over its name. */
export const archipelago = (kind: string, name: string): string =>
  svg(
    line('M38 30h0M50 24h0M61 31h0M46 38h0M57 42h0', white, 9) +
      line('M38 30h0M50 24h0M61 31h0M46 38h0M57 42h0', red, 6) +
      box([2, 52, 96, 42], 10, navy) +
      lettering(kind, 13, [50, 64], white) +
      lettering(name, 15, [50, 81], white),
  );
