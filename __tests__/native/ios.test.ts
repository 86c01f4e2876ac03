import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import {
  attributes,
  captures,
  exists,
  filesUnder,
  IOS_APP,
  read,
  readJson,
  readPlist,
  readXml,
  ROOT,
} from './support/files';
import {
  filesIn,
  objects,
  objectsOf,
  pathOf,
  PROJECT,
} from './support/xcodeProject';

const ASSETS = `${IOS_APP}/Images.xcassets`;
const info = readPlist(`${IOS_APP}/Info.plist`);

describe('the Xcode project', () => {
  test('and its scheme refer only to objects that it defines', () => {
    const text =
      read(`${PROJECT}/project.pbxproj`) +
      read(`${PROJECT}/xcshareddata/xcschemes/BillCalculator.xcscheme`);
    expect(new Set(captures(text, /\b([\dA-F]{24})\b/g))).toEqual(
      new Set(Object.keys(objects)),
    );
  });

  test('names only files that exist, or that a build makes', () => {
    const missing = objectsOf('PBXFileReference')
      .map(pathOf)
      .filter(path => !exists(path));
    expect(missing.map(path => basename(path)).sort()).toEqual([
      'BillCalculator.app',
      'Pods-BillCalculator.debug.xcconfig',
      'Pods-BillCalculator.release.xcconfig',
      'libPods-BillCalculator.a',
    ]);
  });

  test('compiles every source file', () => {
    expect(filesIn('PBXSourcesBuildPhase')).toEqual(
      filesUnder(IOS_APP, /\.(swift|m)$/),
    );
  });

  test('ships the assets, the launch screen and the privacy manifest', () => {
    expect(filesIn('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ASSETS,
        `${IOS_APP}/${info.UILaunchStoryboardName}.storyboard`,
        `${IOS_APP}/PrivacyInfo.xcprivacy`,
      ]),
    );
  });

  test.each(['Debug', 'Release'])('%s is set from release.json', name => {
    const [target, project] = objectsOf('XCBuildConfiguration').filter(
      configuration => configuration.name === name,
    );
    const settings = { ...project.buildSettings, ...target.buildSettings };
    expect(pathOf(objects[project.baseConfigurationReference])).toBe(
      'ios/Settings.xcconfig',
    );
    expect(settings).not.toHaveProperty('PRODUCT_BUNDLE_IDENTIFIER');
    expect(settings).not.toHaveProperty('CODE_SIGN_ENTITLEMENTS');
    expect(exists(`ios/${settings.INFOPLIST_FILE}`)).toBe(true);
    expect(exists(`ios/${settings.SWIFT_OBJC_BRIDGING_HEADER}`)).toBe(true);
  });
});

describe('Info.plist', () => {
  test('adopts the scene lifecycle, with one scene', () => {
    const manifest = info.UIApplicationSceneManifest;
    const [scene] =
      manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(scene.UISceneDelegateClassName).toBe(
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(read(`${IOS_APP}/SceneDelegate.swift`)).toMatch(
      /class SceneDelegate:.*UIWindowSceneDelegate/,
    );
  });

  test('lets an iPhone turn to landscape', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('explains the photo library, which the share library links, and nothing else', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('leaves the status bar to the stacks, so nothing may render StatusBar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
    expect(
      filesUnder('src', /\.tsx?$/).filter(path =>
        /import [^;]*\bStatusBar\b/.test(read(path)),
      ),
    ).toEqual([]);
  });
});

test('every pod target, resource bundles too, is raised to the oldest iOS supported', () => {
  expect(read('ios/Podfile')).toMatch(
    /post_install do[^]*pods_project\.targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});

test('the data is excluded from backups before JavaScript can write any', () => {
  const delegate = read(`${IOS_APP}/AppDelegate.swift`);
  expect(delegate).toMatch(
    / {4}excludeDataFromBackup\(\)[^]*factory\.startReactNative/,
  );
  expect(delegate).toMatch(
    /applicationSupportDirectory[^]*isExcludedFromBackup = true/,
  );
});

test('a held key stops repeating however its press ends', () => {
  const window = read(`${IOS_APP}/KeyboardWindow.swift`);
  expect(
    captures(
      window,
      /func (presses\w+)[^]*?(?:startRepeating|repeater\?\.invalidate)\(/g,
    ),
  ).toEqual(['pressesBegan', 'pressesEnded', 'pressesCancelled']);
});

describe('the asset catalog', () => {
  test.each(filesUnder(ASSETS, /^Contents\.json$/))(
    '%s names only files that exist',
    path => {
      const missing = (readJson(path).images ?? []).filter(
        ({ filename }) => !exists(join(dirname(path), filename)),
      );
      expect(missing).toEqual([]);
    },
  );

  test('holds what the launch screen shows', () => {
    const screen = readXml(`${IOS_APP}/LaunchScreen.storyboard`);
    const sets = [
      ...attributes(screen, 'imageView', 'image').map(n => `${n}.imageset`),
      ...attributes(screen, 'color', 'name').map(n => `${n}.colorset`),
    ];
    expect(sets.filter(set => exists(`${ASSETS}/${set}`))).toEqual([
      'AppTile.imageset',
      'Ground.colorset',
    ]);
  });

  test('has the opaque 1024-pixel icon that the App Store takes', () => {
    const png = readFileSync(
      join(ROOT, ASSETS, 'AppIcon.appiconset/AppIcon.png'),
    );
    const rgbWithoutAlpha = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
      1024,
      1024,
      rgbWithoutAlpha,
    ]);
  });
});

test('the privacy manifest declares no tracking and no collection', () => {
  expect(readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the entitlements claim only the site', () => {
  expect(readPlist(`${IOS_APP}/Site.entitlements`)).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(LINK_SITE)'],
  });
});
