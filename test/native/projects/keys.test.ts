import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { findFaults } from '../../../tools/keys/check';
import { matches, read, run, scratchDir } from '../tools';

const dir = scratchDir();
const example = parseEnv(read('.env.example'));
const full = Object.fromEntries(
  Object.keys(example).map(name => [name, 'a.b.c']),
);
const namesIn = faults => faults.map(fault => fault.split(' ')[0]);

function checkKeys(keys, args: string[], env = {}) {
  const ENVFILE = join(dir, 'env');
  writeFileSync(
    ENVFILE,
    Object.entries(keys)
      .map(pair => pair.join('='))
      .join('\n'),
  );
  return run('node', ['--import', 'tsx', 'tools/keys/main.ts', ...args], {
    ENVFILE,
    ...env,
  });
}

test('.env.example lists every key that the code reads, with no value', () => {
  const files = readdirSync('src/platform').filter(file =>
    file.endsWith('.ts'),
  );
  const code =
    read('index.js') + files.map(file => read('src/platform', file)).join('');
  const maps = ['GOOGLE_MAPS_KEY_ANDROID', 'GOOGLE_MAPS_KEY_IOS'];
  const used = [...matches(code, /\bkey\('(\w+)'\)/g), ...maps];
  expect({ ...example }).toEqual(
    Object.fromEntries(used.map(name => [name, ''])),
  );
});

test('a debug build needs only its map key, and a release every key of its phone', () => {
  expect(namesIn(findFaults({}, example, { platform: 'ios' }))).toEqual([
    'GOOGLE_MAPS_KEY_IOS',
  ]);
  const keys = { ...full, FUNCTIONS_URL: '', GOOGLE_CLIENT_ID_IOS: '' };
  expect(
    namesIn(findFaults(keys, example, { platform: 'android', release: true })),
  ).toEqual(['FUNCTIONS_URL']);
});

test('a signing secret in .env stops the build, and is not printed', async () => {
  const keys = { ...full, VUNGLAI_KEY_PASSWORD: 'hunter2' };
  const { code, stderr } = await checkKeys(keys, ['android']).catch(
    failure => failure,
  );
  expect(code).toBe(1);
  expect(stderr).toContain(
    'error: VUNGLAI_KEY_PASSWORD is not in .env.example',
  );
  expect(stderr).not.toContain('hunter2');
});

test('a release refuses another entry file', async () => {
  const building = checkKeys(full, ['android', '--release'], {
    ENTRY_FILE: 'dev/phone/index.ts',
  });
  await expect(building).rejects.toThrow('ENTRY_FILE is set');
});

test('writes Xcode’s settings, and stops a build that has read older ones', async () => {
  const args = ['ios', '--xcconfig', join(dir, 'Keys.xcconfig')];
  await checkKeys(full, args);
  expect(read(dir, 'Keys.xcconfig')).toBe(
    'GOOGLE_MAPS_KEY = a.b.c\nGOOGLE_URL_SCHEME = c.b.a\n',
  );
  await expect(
    checkKeys(full, args, { GOOGLE_MAPS_KEY: 'old' }),
  ).rejects.toThrow('Build again');
});
