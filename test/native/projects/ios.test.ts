import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PNG } from 'pngjs';
import { displayName, name as component } from '../../../app.json';
import { TONE_MS } from '../../../src/core/speech/prompt';
import { fonts } from '../../../src/shared/constants/theme';
import { xcodeSettings } from '../../../tools/keys/check';
import { matches, read } from '../tools';

const pbxproj = read('ios/VungLai.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(pbxproj);
const readPlist = (path: string) => plist.parse(read('ios', path));

function pathOf(id: string): string {
  const parent = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  return join(parent ? pathOf(parent) : 'ios', objects[id].path ?? '');
}

function targetOf(id: string) {
  const { name, buildPhases, buildConfigurationList, dependencies } =
    objects[id];
  const filesOf = (phase: string) =>
    buildPhases
      .filter(key => objects[key].isa === `PBX${phase}BuildPhase`)
      .flatMap(key =>
        objects[key].files.map(file => pathOf(objects[file].fileRef)),
      );
  const release = objects[buildConfigurationList].buildConfigurations
    .map(key => objects[key])
    .find(configuration => configuration.name === 'Release').buildSettings;
  return {
    name,
    filesOf,
    needs: dependencies.map(key => objects[objects[key].target].name),
    bundleId: release.PRODUCT_BUNDLE_IDENTIFIER,
    info: readPlist(release.INFOPLIST_FILE),
    entitlements: readPlist(release.CODE_SIGN_ENTITLEMENTS),
    code: filesOf('Sources')
      .map(file => read(file))
      .join(''),
  };
}
const targets = objects[rootObject].targets.map(targetOf);
const [app, extension] = targets;
const classOf = (setting: string) =>
  `class ${setting.replace('$(PRODUCT_MODULE_NAME).', '')}:`;

test('the project refers to no missing object', () => {
  expect(
    matches(pbxproj, /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
  ).toEqual([]);
});

test.each(targets)(
  '$name compiles all its sources, and its resources exist',
  ({ name, filesOf, info }) => {
    const sources = readdirSync(`ios/${name}`).filter(file =>
      /\.(swift|mm)$/.test(file),
    );
    expect(filesOf('Sources').sort()).toEqual(
      sources.map(file => `ios/${name}/${file}`),
    );
    expect(filesOf('Resources').filter(path => !existsSync(path))).toEqual([]);
    expect(filesOf('Resources')).toContain('ios/VungLai/PrivacyInfo.xcprivacy');
    expect(info.CFBundleDisplayName).toBe(displayName);
  },
);

test('every tone and font is bundled', () => {
  const bundled = app.filesOf('Resources').map(path => basename(path));
  const tones = Object.keys(TONE_MS).map(tone => `${tone}.wav`);
  // The icon font's own pod copies it.
  expect([...bundled, `${fonts.icons}.ttf`]).toEqual(
    expect.arrayContaining([...tones, ...app.info.UIAppFonts]),
  );
  expect(
    app.info.UIAppFonts.map(file =>
      basename(file, '.ttf').replace(/_\d+/, '-'),
    ),
  ).toEqual(Object.values(fonts));
});

test('the app embeds its share extension, and they share an app group and its key', () => {
  expect(app.needs).toEqual([extension.name]);
  expect(app.filesOf('CopyFiles')).toEqual([`ios/${extension.name}.appex`]);
  expect(extension.bundleId).toBe(`${app.bundleId}.share`);
  expect(extension.code).toContain(
    classOf(extension.info.NSExtension.NSExtensionPrincipalClass),
  );
  for (const { info, entitlements, code } of targets) {
    expect(entitlements['com.apple.security.application-groups']).toEqual([
      app.info.AppGroup,
    ]);
    expect(info.AppGroup).toBe(app.info.AppGroup);
    expect(code).toContain('"sharedText"');
  }
});

test('each build setting that a plist names is defined, and each plist key that the code reads', () => {
  const ours = [
    ...matches(read('ios/Project.xcconfig'), /^(\w+) =/gm),
    ...Object.keys(xcodeSettings({})),
  ];
  for (const { info, code } of targets) {
    const named = matches(
      JSON.stringify(info),
      /\$\((?!PRODUCT_|EXECUTABLE_)(\w+)\)/g,
    );
    expect(ours).toEqual(expect.arrayContaining(named));
    const keys = matches(
      code,
      /(?:InfoDictionaryKey: ?@?|infoValue\()"(\w+)"/g,
    );
    expect(keys).toContain('AppGroup');
    expect(Object.keys(info)).toEqual(expect.arrayContaining(keys));
  }
});

test('the app starts in a scene, opens its links, and drives on in the background', () => {
  const { UISceneConfigurations: scenes } = app.info.UIApplicationSceneManifest;
  expect(app.code).toContain(
    classOf(
      scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    ),
  );
  expect(app.code).toContain(`reactNativeFactoryModuleName = "${component}"`);
  expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['vunglai']);
  expect(app.info.UIBackgroundModes).toEqual(['audio', 'location']);
  expect(read('src/platform/providerTokens.ts')).toContain(`'${app.bundleId}'`);
  expect(app.entitlements).toHaveProperty(['com.apple.developer.applesignin']);
});

test('each permission that the code asks for has its handler and its Vietnamese reason', () => {
  const handlers = matches(
    read('ios/Podfile'),
    /setup_permissions\(%w\[(.*)\]\)/g,
  )[0].split(' ');
  expect(handlers).toEqual([
    'LocationAccuracy',
    'LocationAlways',
    'LocationWhenInUse',
    'Notifications',
  ]);
  const reasons = handlers.flatMap(name =>
    matches(
      read(
        `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
      ),
      /"(NS\w+UsageDescription\w*)"/g,
    ),
  );
  for (const key of [
    ...reasons,
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]) {
    expect(JSON.stringify(app.info[key])).toContain(displayName);
  }
});

test('the project and the pods ask for the iOS version that Expo needs', () => {
  const [version] = matches(
    read('node_modules/expo/Expo.podspec'),
    /:ios => '(.*)'/g,
  );
  expect(read('ios/Podfile')).toContain(`platform :ios, '${version}'`);
  expect(
    new Set(matches(pbxproj, /IPHONEOS_DEPLOYMENT_TARGET = (.*);/g)),
  ).toEqual(new Set([version]));
});

test('the launch screen’s assets exist, and the icon is one that the App Store takes', () => {
  const catalogue = 'ios/VungLai/Images.xcassets';
  const { UIColorName, UIImageName } = app.info.UILaunchScreen;
  expect(readdirSync(catalogue)).toEqual(
    expect.arrayContaining([
      `${UIColorName}.colorset`,
      `${UIImageName}.imageset`,
    ]),
  );
  const [{ filename }] = JSON.parse(
    read(catalogue, 'AppIcon.appiconset/Contents.json'),
  ).images;
  const { width, alpha } = PNG.sync.read(
    readFileSync(join(catalogue, 'AppIcon.appiconset', filename)),
  );
  expect([width, alpha]).toEqual([1024, false]);
});

test('a release allows no cleartext and declares no tracking', () => {
  expect(Object.values(app.info.NSAppTransportSecurity)).toEqual([
    false,
    false,
  ]);
  expect(readPlist('VungLai/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(
    false,
  );
});
