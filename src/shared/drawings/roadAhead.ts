import { colors, paint } from '../constants/theme';
import { BADGES } from './badges';
import { PUCKS } from './pins';
import { limitSign, SIGNS } from './signs';
import { bodyOf, disc, line, moved, shape, svg } from './svg';

const fade = (id: string, ink: string) =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="50" x2="0" y2="400">` +
  `<stop offset="0" stop-color="${ink}" stop-opacity="0"/><stop offset=".3" stop-color="${ink}"/>` +
  `<stop offset=".75" stop-color="${ink}"/><stop offset="1" stop-color="${ink}" stop-opacity="0"/></linearGradient>`;

const GLOW =
  `<radialGradient id="glow"><stop offset="0" stop-color="${paint.cyan}" stop-opacity=".22"/>` +
  `<stop offset="1" stop-color="${paint.cyan}" stop-opacity="0"/></radialGradient>`;

const EDGES = 'M40 400C130 250 130 140 268 50M360 400C262 260 204 150 278 50';

/** A sign on its post, whose foot is at the point. */
const posted = (sign: string, x: number, y: number, size: number) =>
  line(`M${x} ${y}v${-size}`, paint.steel, size / 18) +
  moved(
    `translate(${x - size / 2} ${y - size * 1.65}) scale(${size / 100})`,
    bodyOf(sign),
  );

/** The picture that greets a new driver. */
export const ROAD_AHEAD = svg(
  `<defs>${GLOW}${fade('tarmac', colors.card)}${fade('edge', colors.edge)}${fade('paint', paint.white)}</defs>` +
    disc(200, 200, 200, 'url(#glow)') +
    shape(
      'M40 400C130 250 130 140 268 50H278C204 150 262 260 360 400Z',
      'url(#tarmac)',
    ) +
    `<g opacity=".16">${line(EDGES, 'url(#edge)', 10)}</g>` +
    line(EDGES, 'url(#edge)', 2.5) +
    line('M195.5 262L195.8 232', 'url(#paint)', 6) +
    line('M197 206L199.8 184', 'url(#paint)', 4.5) +
    line('M203.6 164L208 148', 'url(#paint)', 3.5) +
    line('M214.5 131L220.3 119M227.5 106L233.5 97', 'url(#paint)', 2.5) +
    posted(SIGNS.zone_entry, 178, 104, 38) +
    posted(BADGES.camera_violation, 276, 176, 60) +
    posted(limitSign(60), 76, 270, 96) +
    moved('translate(132 270) scale(1.3 1.1)', bodyOf(PUCKS.puck)),
  400,
  400,
);
