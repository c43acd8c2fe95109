import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { existsSync, readdirSync } from 'node:fs';
import { displayName, name as component } from '../../../app.json';
import { colors, fonts, paint } from '../../../src/shared/constants/theme';
import { matches, read } from '../tools';

const MAIN = 'android/app/src/main';
const files = readdirSync(MAIN, { recursive: true }).filter(file =>
  /\.\w+$/.test(file),
);
const textOf = (ending: string) =>
  files.filter(file => file.endsWith(ending)).map(file => read(MAIN, file));

const parse = (xml: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    xml,
    'text/xml',
  );
const all = (parent, tag: string) => [...parent.getElementsByTagName(tag)];
const attributesOf = element =>
  Object.fromEntries(
    [...element.attributes].map(({ localName, value }) => [localName, value]),
  );
const each = (parent, tag: string) => all(parent, tag).map(attributesOf);

const manifest = parse(read(MAIN, 'AndroidManifest.xml'));
const gradle = read('android/app/build.gradle');
const kotlin = textOf('.kt').join('');

test('declares each permission that the code asks for or needs, and no other', () => {
  const asked = matches(
    read('src/platform/permissions/android.ts'),
    /(ACCESS_\w+):/g,
  );
  const needed = [
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SYSTEM_ALERT_WINDOW',
    'WAKE_LOCK',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
  ];
  const declared = each(manifest, 'uses-permission')
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(declared.sort()).toEqual([...asked, ...needed].sort());
});

test('Notifee’s service is of type location, and speech engines are visible', () => {
  expect(each(manifest, 'service')).toEqual([
    {
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: 'location',
      replace: 'android:foregroundServiceType',
    },
  ]);
  expect(each(all(manifest, 'queries')[0], 'action')).toEqual([
    { name: 'android.intent.action.TTS_SERVICE' },
  ]);
});

test('one activity shows the app, and takes shared text, geo: and vunglai: links', () => {
  const accepted = all(manifest, 'intent-filter').flatMap(filter =>
    each(filter, 'data').map(data => [each(filter, 'action')[0].name, data]),
  );
  expect(accepted).toEqual(
    expect.arrayContaining([
      ['android.intent.action.SEND', { mimeType: 'text/plain' }],
      ['android.intent.action.VIEW', { scheme: 'geo' }],
      ['android.intent.action.VIEW', { scheme: 'vunglai' }],
    ]),
  );
  expect(each(manifest, 'activity')).toMatchObject([
    { name: '.MainActivity', launchMode: 'singleTask' },
  ]);
  expect(kotlin).toContain(`getMainComponentName(): String = "${component}"`);
  expect(read(MAIN, 'res/values/strings.xml')).toContain(displayName);
});

test('every resource file parses, and every resource that is named exists', () => {
  const xml = textOf('.xml');
  const defined = [
    ...files.map(file =>
      file.replace(/^res\/([a-z]+).*\/(\w+)\.\w+$/, '$1/$2'),
    ),
    ...xml
      .map(parse)
      .flatMap(document =>
        ['color', 'string', 'style'].flatMap(kind =>
          each(document, kind).map(({ name }) => `${kind}/${name}`),
        ),
      ),
    ...matches(xml.join(''), /@\+(id\/\w+)/g),
    ...matches(read('.env.example'), /^(\w+)=/gm).map(key => `string/${key}`),
  ];
  const named = [
    ...matches(
      xml.join('').replace(/<!--.*?-->/gs, ''),
      /@([a-z]+\/(?!abc_)\w+)/g,
    ),
    ...matches(kotlin, /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ...matches(read('src/platform/background.ts'), /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
  expect(named).toContain('drawable/ic_notification');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('the colours are the theme’s', () => {
  const opaque = matches(read(MAIN, 'res/values/colors.xml'), />(#\w{6})</g);
  expect(opaque).toContain(colors.page);
  expect(Object.values({ ...colors, ...paint })).toEqual(
    expect.arrayContaining(opaque),
  );
});

test('Gradle copies each font that the theme and the bubble use, from paths that exist', () => {
  const copied = matches(gradle, /"\d00(\w+)"/g).map(
    weight => `BeVietnamPro-${weight}`,
  );
  const used = [
    ...Object.values(fonts),
    ...matches(kotlin, /"fonts\/(.*)\.ttf"/g),
  ];
  expect(new Set(used)).toEqual(new Set([...copied, fonts.icons]));

  const scripts =
    gradle + read('android/build.gradle') + read('android/settings.gradle');
  const paths = matches(scripts, /\b((node_modules|src|tools)\/[^"$]+)/g);
  expect(paths).toContain('src/shared/assets/tones');
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('a release has its own key, no cleartext and no backups', () => {
  expect(matches(gradle, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
    'release',
  ]);
  expect(each(manifest, 'application')).toMatchObject([
    {
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
      usesCleartextTraffic: '${usesCleartextTraffic}',
    },
  ]);
  const rules = parse(read(MAIN, 'res/xml/data_extraction_rules.xml'));
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(each(all(rules, way)[0], 'exclude')).toContainEqual({
      domain: 'database',
      path: '.',
    });
  }
});
