import { Resvg } from '@resvg/resvg-js';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { t } from '../../src/i18n';
import { HAZARD_DRAWINGS } from '../../src/shared/drawings/hazards';
import { MARKER_LIMITS_KMH } from '../../src/shared/drawings/markers';
import { archipelago, PINS, PUCKS } from '../../src/shared/drawings/pins';
import { limitSign } from '../../src/shared/drawings/signs';

const FOLDER = 'src/shared/assets/markers';
const FONT =
  'node_modules/@expo-google-fonts/be-vietnam-pro/800ExtraBold/BeVietnamPro_800ExtraBold.ttf';
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

const DRAWINGS: Record<string, string> = {
  ...HAZARD_DRAWINGS,
  ...PINS,
  ...PUCKS,
  ...Object.fromEntries(
    MARKER_LIMITS_KMH.map(kmh => [`limit_${kmh}`, limitSign(kmh)]),
  ),
  hoang_sa: archipelago(t('map.islands.kind'), t('map.islands.hoang_sa')),
  truong_sa: archipelago(t('map.islands.kind'), t('map.islands.truong_sa')),
};

const USUAL_SIZE_PT = 34;
/** What a city is full of is smaller, so that what can cost a fine stands out. */
const SIZES_PT: Record<string, number> = {
  camera_monitoring: 26,
  no_parking: 26,
  no_stopping: 26,
  waypoint: 24,
  place: 80,
  destination: 88,
  puck: 72,
  puck_still: 52,
  hoang_sa: 76,
  truong_sa: 76,
};

const render = (drawing: string, pixels: number) =>
  new Resvg(drawing, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false, fontFiles: [FONT] },
  })
    .render()
    .asPng();

const indexOf = (names: string[]) => `// Written by \`npm run assets\`.
import type { ImageRequireSource } from 'react-native';
import type { MarkerIcon } from '../../drawings/markers';
${names.map(name => `import ${name} from './${name}.png';`).join('\n')}

type Name = MarkerIcon | 'puck' | 'puck_still';

export const markerImages: Record<Name, ImageRequireSource> = {
${names.map(name => `  ${name},`).join('\n')}
};
`;

/** Turns the drawings into the bundled PNGs that the phone's map needs. */
export async function writeMarkers(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    for (const [suffix, density] of Object.entries(DENSITIES)) {
      const pixels = (SIZES_PT[name] ?? USUAL_SIZE_PT) * density;
      await writeFile(
        join(FOLDER, `${name}${suffix}.png`),
        render(drawing, pixels),
      );
    }
  }
  await writeFile(
    join(FOLDER, 'index.ts'),
    indexOf(Object.keys(DRAWINGS).sort()),
  );
}
