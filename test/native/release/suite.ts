import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { approachCamera, getSpokenTexts, setUpDriver } from '../phone/driver';
import { read, run, scratchDir } from '../tools';
import { findLacking, HERMESC } from './hermes';
import { launch } from './launch';

/** Read a new mention before adding it here. */
const HARMLESS = [
  // Libraries may use these two: Expo installs them, and index.js loads it first.
  /^(@[^/]+\/)?[^/]+: (TextDecoder|structuredClone)$/,
  // In a hashing helper that neither Auth nor Functions calls.
  /^@firebase\/util: crypto$/,
  // For plurals, lists, relative times and text direction, none of which the strings use.
  /^i18next: Intl\./,
];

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
  });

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

  test('compiles to Hermes bytecode', async () => {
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
  });

  test('compiles the camera animation as a worklet', () => {
    // The worklets plugin names each serialized function after its source file.
    expect(/function useGlideTs\d+\(/.test(code)).toBe(true);
  });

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

    await approachCamera(phone, 800, 620);
    expect(getSpokenTexts(phone)).toEqual([]);
    await approachCamera(phone, 610, 100);
    expect(getSpokenTexts(phone)).toEqual([
      expect.stringMatching(/(?=.*camera)(?=.*sáu trăm mét)/i),
    ]);
    expect(
      phone.native.RNSound.prepare.mock.calls.map(
        ([file]) => /camera\w*/.exec(file)[0],
      ),
    ).toEqual(['camera', 'camera_near']);
    expect(errors).toEqual([]);
  });
}
