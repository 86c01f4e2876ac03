import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { QUICK_ACTIONS } from '../../src/core/launch';
import { APP_LINK_BASE } from '../../src/core/link/address';
import { indigo } from '../../src/theme/palettes';
import { font } from '../../src/theme/tokens';
import {
  ANDROID_MAIN,
  attributes,
  captures,
  elements,
  exists,
  filesUnder,
  IOS_APP,
  KOTLIN,
  read,
  readJson,
  readPlist,
  readXml,
  ROOT,
} from './support/files';
import { filesIn, objectsOf } from './support/xcodeProject';

const SHORTCUTS = 'node_modules/react-native-quick-actions';
const info = readPlist(`${IOS_APP}/Info.plist`);
const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const found = (path, pattern) => captures(read(path), pattern);

const androidValues = (file, tag) =>
  Object.fromEntries(
    elements(readXml(`${ANDROID_MAIN}/res/values/${file}`), tag).map(value => [
      value.getAttribute('name'),
      value.textContent,
    ]),
  );

test('the app has one name', () => {
  const { name, displayName } = readJson('app.json');
  expect([
    ...found(`${IOS_APP}/AppDelegate.swift`, /withModuleName: "(\w+)"/g),
    ...found(`${KOTLIN}/MainActivity.kt`, /getMainComponentName.*"(\w+)"/g),
  ]).toEqual([name, name]);
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(androidValues('strings.xml', 'string').app_name).toBe(displayName);
});

test('the app has one version', () => {
  const { version } = readJson('package.json');
  expect([
    ...captures(gradle, /versionName "(.+)"/g),
    ...objectsOf('XCBuildConfiguration').flatMap(
      ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
    ),
  ]).toEqual([version, version, version]);
});

test('both phones claim the scheme that the app writes', () => {
  const schemes = [
    ...info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
    ...attributes(manifest, 'data', 'android:scheme'),
  ];
  expect(schemes.map(scheme => `${scheme}://`)).toEqual([
    APP_LINK_BASE,
    APP_LINK_BASE,
  ]);
  expect(attributes(manifest, 'data', 'android:host')).toEqual(['r']);
});

test('the native colours are those of the included theme', () => {
  const { accent, tint, ground } = indigo;
  expect(androidValues('colors.xml', 'color')).toEqual({
    accent,
    tint,
    ground,
  });
  const [{ color }] = readJson(
    `${IOS_APP}/Images.xcassets/Ground.colorset/Contents.json`,
  ).colors;
  const { red, green, blue } = color.components;
  expect(`#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()).toBe(
    ground,
  );
});

describe('quick actions', () => {
  test.each(QUICK_ACTIONS)('$title has its icon on both', ({ icon }) => {
    expect(exists(`${IOS_APP}/Images.xcassets/${icon}.imageset`)).toBe(true);
    expect(exists(`${ANDROID_MAIN}/res/drawable/${icon}.xml`)).toBe(true);
  });

  test('the service listens for the event that the library sends', () => {
    const [event] = found(
      'src/services/launch.ts',
      /DeviceEventEmitter\.addListener\(\s*'(\w+)'/g,
    );
    const senders = filesUnder(
      SHORTCUTS,
      /^(RNQuickActionManager\.m|AppShortcutsModule\.java)$/,
    );
    expect(
      senders.flatMap(path => found(path, /(?:WithName:@|emit\()"(\w+)"/g)),
    ).toEqual([event, event]);
  });

  test('Swift calls a method that the bridged header declares', () => {
    const [, pod, header] = read(`${IOS_APP}/BridgingHeader.h`).match(
      /<(\w+)\/(.+)>/,
    );
    const calls = found(
      `${IOS_APP}/SceneDelegate.swift`,
      /RNQuickActionManager\.(\w+)/g,
    );
    expect(exists(`${SHORTCUTS}/${pod}.podspec`)).toBe(true);
    expect([...new Set(calls)]).toEqual(
      found(`${SHORTCUTS}/${pod}/${pod}/${header}`, /^\+\(void\) (\w+):/gm),
    );
  });
});

describe("the app's own modules", () => {
  const KEYS = 'src/services/device/hardwareKeys.ts';
  const KOTLIN_KEYS = `${KOTLIN}/HardwareKeysModule.kt`;
  const modulesUsedBy = path => found(path, /NativeModules\.(\w+)/g);

  test('the key module has one name', () => {
    expect([
      ...modulesUsedBy(KEYS),
      ...found(`${IOS_APP}/HardwareKeys.swift`, /@objc\((\w+)\)/g),
      ...found(`${IOS_APP}/HardwareKeysExport.m`, /_MODULE \((\w+),/g),
      ...found(KOTLIN_KEYS, /NAME = "(\w+)"/g),
    ]).toEqual(Array(4).fill('HardwareKeys'));
  });

  test('the key event has one name', () => {
    expect([
      ...found(KEYS, /addListener\('(\w+)'/g),
      ...found(`${IOS_APP}/HardwareKeys.swift`, /event = "(\w+)"/g),
      ...found(KOTLIN_KEYS, /EVENT = "(\w+)"/g),
    ]).toEqual(Array(3).fill('hardwareKey'));
  });

  test.each([
    [`${IOS_APP}/KeyboardWindow.swift`, /return "(\w+)"/g],
    [KOTLIN_KEYS, /-> "(\w+)"/g],
  ])('%s names keys as the DOM does', (path, pattern) => {
    expect(found(path, pattern)).toEqual([
      'Enter',
      'Backspace',
      'Delete',
      'Escape',
      'ArrowLeft',
      'ArrowRight',
    ]);
  });

  test('the intent module is the one that the service calls', () => {
    const service = 'src/services/launch.ts';
    const kotlin = `${KOTLIN}/ActivityIntentModule.kt`;
    expect(modulesUsedBy(service)).toEqual([
      ...found(kotlin, /NAME = "(\w+)"/g),
      ...found(`${IOS_APP}/LinkRelay.swift`, /@objc\((\w+)\)/g),
    ]);
    expect(found(kotlin, /@ReactMethod\s+fun (\w+)/g)).toEqual(['clear']);
    expect(read(service)).toContain('activityIntent?.clear()');
  });

  test('iOS passes every link through the relay that the service starts', () => {
    const exported = `${IOS_APP}/LinkRelayExport.m`;
    expect(found(exported, /_MODULE \((\w+),/g)).toEqual(['LinkRelay']);
    expect([
      ...found(exported, /_METHOD\((\w+)\)/g),
      ...found(`${IOS_APP}/LinkRelay.swift`, /@objc func (\w+)/g),
      ...found('src/services/launch.ts', /linkRelay\?\.(\w+)/g),
    ]).toEqual(Array(3).fill('start'));
    expect(read(`${IOS_APP}/SceneDelegate.swift`)).not.toContain(
      'RCTLinkingManager',
    );
    expect(read('App.tsx')).toContain("import './src/services/launch';");
  });

  test('Android registers every module', () => {
    expect(found(`${KOTLIN}/AppPackage.kt`, /-> (\w+Module)\(/g)).toEqual(
      filesUnder(KOTLIN, /Module\.kt$/).map(path => basename(path, '.kt')),
    );
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('+ AppPackage()');
  });
});

describe('fonts', () => {
  const iosFonts = filesIn('PBXResourcesBuildPhase').filter(path =>
    path.endsWith('.ttf'),
  );

  /** Record 6 of the TrueType naming table, in its UTF-16 Windows form. */
  function postScriptName(path) {
    const file = readFileSync(join(ROOT, path));
    const table = file.subarray(file.readUInt32BE(file.indexOf('name') + 8));
    const [, , , , length, offset] = Array.from(
      { length: table.readUInt16BE(2) },
      (_, record) =>
        [0, 2, 4, 6, 8, 10].map(at => table.readUInt16BE(6 + record * 12 + at)),
    ).find(([platform, , , id]) => platform === 3 && id === 6);
    const start = table.readUInt16BE(4) + offset;
    return table
      .subarray(start, start + length)
      .swap16()
      .toString('utf16le');
  }

  test('iOS ships the faces that the theme names', () => {
    expect(iosFonts.map(postScriptName)).toEqual(Object.values(font));
  });

  test('iOS registers them', () => {
    expect(info.UIAppFonts).toEqual(iosFonts.map(path => basename(path)));
  });

  test('Android copies each face under its PostScript name', () => {
    const [folder] = captures(gradle, /from\("\.\.\/\.\.\/(.+)\$source"/g);
    const copies = [...gradle.matchAll(/"([\w-]+)": "(.+\.ttf)"/g)];
    expect(
      copies.map(([, name, file]) => [name, postScriptName(folder + file)]),
    ).toEqual(Object.values(font).map(name => [name, name]));
  });
});
