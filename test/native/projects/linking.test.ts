import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { codegenConfig, dependencies } from '../../../package.json';
import { matches, read, run, scratchDir } from '../tools';

const dir = scratchDir();
const SCRIPTS = 'node_modules/react-native/scripts';

const sourcesIn = (folder: string, ending: string) =>
  readdirSync(folder)
    .filter(file => file.endsWith(ending))
    .map(file => read(folder, file));

test.each(readdirSync('patches'))(
  '%s gives its reasons, and is applied to that version',
  async file => {
    const [, name, version] = /(.*)\+(.*)\.patch/.exec(file);
    expect(dependencies[name.replace('+', '/')]).toBe(version);
    expect(read('patches', file)).not.toMatch(/^diff/);
    await run('git', ['apply', '--reverse', '--check', join('patches', file)]);
  },
);

test.each(['android', 'ios'])(
  'autolinking finds every native library for %s',
  async os => {
    const ask = async (command: string) =>
      JSON.parse(
        await run('node', [
          'node_modules/expo/bin/autolinking',
          command,
          '--json',
          '--platform',
          os,
        ]),
      );
    const linked = [
      ...Object.keys((await ask('react-native-config')).dependencies),
      ...(await ask('resolve')).modules.map(({ packageName }) => packageName),
    ];
    const native = Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android`),
    );
    expect(native).toContain('react-native-tts');
    expect(linked).toEqual(expect.arrayContaining(native));
  },
);

test('codegen succeeds for Android, and the Kotlin modules match what it generates', async () => {
  const { jsSrcsDir, name, android } = codegenConfig;
  const schema = join(dir, 'schema.json');
  await run('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', 'android', schema, jsSrcsDir],
  ]);
  await run('node', [
    `${SCRIPTS}/generate-specs-cli.js`,
    ...['--platform', 'android', '--schemaPath', schema, '--outputDir', dir],
    ...['--libraryName', name, '--javaPackageName', android.javaPackageName],
  ]);

  const kotlin = sourcesIn('android/app/src/main/java/vn/vunglai/app', '.kt');
  const specs = sourcesIn(
    join(dir, 'java', ...android.javaPackageName.split('.')),
    '.java',
  );
  expect(specs).toHaveLength(4);
  for (const spec of specs) {
    const [specName] = matches(spec, /abstract class (\w+)/g);
    expect(kotlin.join('')).toContain(`${specName}.NAME to`);
    const module = kotlin.find(source => source.includes(`: ${specName}(`));
    for (const [, method, parameters] of spec.matchAll(
      /abstract \w+ (\w+)\((.*)\);/g,
    )) {
      const inKotlin = parameters.replace(
        /(\w)(\w*) (\w+)/g,
        (_, first, rest, parameter) =>
          `${parameter}: ${first.toUpperCase()}${rest}`,
      );
      expect(module).toContain(`override fun ${method}(${inKotlin})`);
    }
  }
});

test('codegen succeeds for iOS, and the Objective-C modules match what it generates', async () => {
  await run('node', [
    `${SCRIPTS}/generate-codegen-artifacts.js`,
    '-p',
    '.',
    '-t',
    'ios',
    '-o',
    dir,
  ]);
  const { name } = codegenConfig;
  const header = read(
    dir,
    'build/generated/ios/ReactCodegen',
    name,
    `${name}.h`,
  );
  const protocols = [...header.matchAll(/@protocol (\w+)(.*?)@end/gs)];
  expect(protocols).toHaveLength(3);
  for (const [, protocol, body] of protocols) {
    const module = sourcesIn('ios/VungLai', '.mm').find(source =>
      source.includes(`<${protocol}>`),
    );
    expect(module).toContain(`${protocol}JSI>(params)`);
    for (const method of matches(body, /^(- .*?);/gms)) {
      expect(module).toContain(method.replace(/\s+/g, ' '));
    }
  }
});
