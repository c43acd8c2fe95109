import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';
import { colors } from '../../src/shared/constants/theme';
import { LOGO } from '../../src/shared/drawings/logo';
import { box, disc, moved, svg } from '../../src/shared/drawings/svg';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/VungLai/Images.xcassets';
const ANDROID_DENSITIES = { hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The logo, centred on a ground and taking this share of the width. */
function render(pixels: number, share: number, ground = ''): Buffer {
  const margin = 50 * (1 - share);
  const logo = moved(`translate(${margin} ${margin}) scale(${share})`, LOGO);
  return new Resvg(svg(ground + logo), {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** The App Store refuses an icon that has an alpha channel. */
const withoutAlpha = (png: Buffer) =>
  PNG.sync.write(PNG.sync.read(png), { colorType: 2 });

function write(file: string, png: Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, png);
}

export function writeIcons(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
    write(
      `${launcher}.png`,
      render(48 * scale, 0.7, disc(50, 50, 48, colors.page)),
    );
    // A launcher may mask all but the middle 66 of an adaptive icon's 108 dp.
    write(`${launcher}_foreground.png`, render(108 * scale, 0.5));
    write(
      `${ANDROID}/drawable-${density}/ic_notification.png`,
      render(24 * scale, 0.95),
    );
  }

  const square = box([0, 0, 100, 100], 0, colors.page);
  write(
    `${IOS}/AppIcon.appiconset/icon.png`,
    withoutAlpha(render(1024, 0.74, square)),
  );
  for (const scale of [2, 3]) {
    write(
      `${IOS}/LaunchLogo.imageset/logo@${scale}x.png`,
      render(108 * scale, 1),
    );
  }
}
