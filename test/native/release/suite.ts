import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { travel } from '../../../src/core/geo/point';
import { encodeBlock } from '../../../src/core/hazards/codec';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { read, run, scratchDir } from '../tools';
import { findLacking, HERMESC } from './hermes';
import { launch } from './launch';

const BUILD_TIMEOUT_MS = 600_000;

/** Read a new mention before adding it here. */
const HARMLESS = [
  // Libraries may use these two: Expo installs them, and index.js loads it first.
  /^(@[^/]+\/)?[^/]+: (TextDecoder|structuredClone)$/,
  // In a hashing helper that neither Auth nor Functions calls.
  /^@firebase\/util: crypto$/,
  // For plurals, lists, relative times and text direction, none of which the strings use.
  /^i18next: Intl\./,
];

const CAMERA = makeHazard({
  id: '6f1c0a52-3b7d-4e19-8a44-0d2f9c5e7b11',
  kind: 'camera',
  subtype: 'violation',
  lat: 10.7769,
  lon: 106.7009,
  bearingDeg: 0,
});

function serve(url: string) {
  if (url !== 'https://functions.test/hazardsDelta') throw new Error('offline');
  const patches = [
    { cell: HAZARD_GRID.cellAt(CAMERA), block: encodeBlock([CAMERA]) },
  ];
  const page = {
    series: 's',
    version: 1,
    reset: true,
    allNew: true,
    cursor: null,
    progress: 1,
  };
  return { body: { result: { ...page, patches } } };
}

function setUpDriver(phone) {
  phone.server.mockImplementation(serve);
  phone.permissions = {
    ACCESS_FINE_LOCATION: 'granted',
    LOCATION_WHEN_IN_USE: 'granted',
  };
  phone.databases.vunglai.set(
    'onboarding',
    JSON.stringify({ state: { done: true }, version: 1 }),
  );
}

export function testRelease(os: string): void {
  const bundle = join(scratchDir(), 'index.bundle');
  let code, map;

  beforeAll(async () => {
    await run('node', [
      'node_modules/react-native/cli.js',
      ...`bundle --platform ${os} --entry-file index.js --dev false --minify false`.split(
        ' ',
      ),
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ]);
    [code, map] = [read(bundle), JSON.parse(read(`${bundle}.map`))];
  }, BUILD_TIMEOUT_MS);

  test('holds only the app and its libraries: nothing from dev/ or test/', () => {
    const tops = map.sources
      .filter(
        file => !file.startsWith('__prelude__') && !file.startsWith('require-'),
      )
      .map(file => relative('.', file).split('/')[0]);
    expect(new Set(tops)).toEqual(
      new Set(['index.js', 'App.tsx', 'app.json', 'src', 'node_modules']),
    );
  });

  test(
    'compiles to Hermes bytecode',
    async () => {
      // Optimising takes six times as long, and accepts the same code.
      await run(HERMESC, [
        '-O0',
        '-w',
        '-emit-binary',
        '-out',
        `${bundle}.hbc`,
        bundle,
      ]);
      expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS,
  );

  test('uses nothing that Hermes lacks', () => {
    expect(
      findLacking(code, map).filter(
        use => !HARMLESS.some(known => known.test(use)),
      ),
    ).toEqual([]);
  });

  test('starts, downloads a camera, and speaks of it from GPS fixes with no screen mounted', async () => {
    jest.useFakeTimers();
    const { phone, errors, screens } = launch(os, code, setUpDriver);
    await jest.advanceTimersByTimeAsync(1000);
    expect(errors).toEqual([]);
    expect(screens).toContain('VungLai');

    const { TextToSpeech, RNSound } = phone.native;
    async function drive(fromM: number, toM: number) {
      for (let metres = fromM; metres >= toM; metres -= 10) {
        const { lat, lon } = travel(CAMERA, metres, 180);
        phone.sendPosition({
          latitude: lat,
          longitude: lon,
          accuracy: 5,
          speed: 10,
          heading: 0,
        });
        await jest.advanceTimersByTimeAsync(1000);
      }
    }
    await drive(800, 620);
    expect(TextToSpeech.speak).not.toHaveBeenCalled();
    await drive(610, 100);
    expect(TextToSpeech.speak.mock.calls.map(([text]) => text)).toEqual([
      expect.stringMatching(/(?=.*camera)(?=.*sáu trăm mét)/i),
    ]);
    expect(
      RNSound.prepare.mock.calls.map(([file]) => /camera\w*/.exec(file)[0]),
    ).toEqual(['camera', 'camera_near']);
    expect(errors).toEqual([]);
  });
}
