import { fonts, paint } from '../constants/theme';

// A drawing is SVG markup, so that the screen and the marker generator draw the same one.

export const svg = (body: string, width = 100, height = 100): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;

/** What a drawing holds, for placing inside another. */
export const bodyOf = (drawing: string): string =>
  drawing.slice(drawing.indexOf('>') + 1, drawing.lastIndexOf('<'));

export const shape = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}"/>`;

export const line = (
  path: string,
  stroke: string,
  width: number,
  cap: 'round' | 'butt' = 'round',
): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="${cap}" stroke-linejoin="round"/>`;

export const disc = (x: number, y: number, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

export const box = (
  [x, y, width, height]: readonly [number, number, number, number],
  corner: number,
  fill: string,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const moved = (transform: string, body: string): string =>
  `<g transform="${transform}">${body}</g>`;

export const mirrored = (body: string): string =>
  moved('translate(100 0) scale(-1 1)', body);

/** Half the height of a digit, as a share of the font size. */
const HALF_DIGIT = 0.37;

/**
 * An SVG text element centred on `[x, y]`. `text` is not escaped: never pass user input.
 * On iOS, react-native-svg selects the Regular face unless `font-weight` is set.
 */
export const lettering = (
  text: string,
  size: number,
  [x, y]: readonly [number, number] = [50, 50],
  fill: string = paint.black,
): string =>
  `<text x="${x}" y="${y + size * HALF_DIGIT}" text-anchor="middle" font-family="${fonts.extraBold}" font-weight="800" font-size="${size}" fill="${fill}">${text}</text>`;
