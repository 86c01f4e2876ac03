import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANDROID_MAIN,
  attributes,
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

const libraries = Object.keys(readJson('package.json').dependencies).filter(
  name =>
    readdirSync(join(ROOT, 'node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ) && name !== 'react-native',
);

const autolinking = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    { cwd: ROOT, encoding: 'utf8' },
  ),
);

test('the command line finds both projects', () => {
  const { ios, android } = autolinking.project;
  expect(ios.sourceDir).toBe(join(ROOT, 'ios'));
  expect(android).toMatchObject({
    packageName: 'com.billcalculator',
    mainActivity: '.MainActivity',
  });
});

test('only the native libraries that the app depends on are linked', () => {
  expect(Object.keys(autolinking.dependencies).sort()).toEqual(
    [...libraries].sort(),
  );
});

test.each(libraries)('%s autolinks on both platforms', name => {
  const { ios, android } = autolinking.dependencies[name].platforms;
  expect(ios.podspecPath).toMatch(/\.podspec$/);
  expect(android.packageInstance).toMatch(/^new \w+\(/);
});

test('Android ends up with only the permissions in use', () => {
  const asked = libraries
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(exists)
    .flatMap(path =>
      attributes(readXml(path), 'uses-permission', 'android:name'),
    );
  const merged = new Set(asked);
  const own = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
  elements(own, 'uses-permission').forEach(permission => {
    const removed = permission.getAttribute('tools:node') === 'remove';
    merged[removed ? 'delete' : 'add'](permission.getAttribute('android:name'));
  });
  expect([...merged].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('the privacy manifest gives every reason that a library gives', () => {
  const reasonsIn = path =>
    (readPlist(path).NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
      api.NSPrivacyAccessedAPITypeReasons.map(
        reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
      ),
    );
  const needed = [...libraries, 'react-native']
    .flatMap(name => filesUnder(`node_modules/${name}`, /\.xcprivacy$/))
    .flatMap(reasonsIn);
  expect(new Set(reasonsIn(`${IOS_APP}/PrivacyInfo.xcprivacy`))).toEqual(
    new Set(needed),
  );
});

test('the fragment factory is set before fragments are restored', () => {
  const activity = read(`${KOTLIN}/MainActivity.kt`);
  const [, factory] = activity.match(/import (\S+RNScreensFragmentFactory)/);
  const sources = 'node_modules/react-native-screens/android/src/main/java';
  expect(exists(`${sources}/${factory.replaceAll('.', '/')}.kt`)).toBe(true);
  expect(activity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)[^]*super\.onCreate/,
  );
});

test('no library declares right-to-left support, which would fail the manifest merge', () => {
  expect(
    libraries
      .flatMap(name =>
        filesUnder(
          `node_modules/${name}/android/src`,
          /^AndroidManifest.*\.xml$/,
        ),
      )
      .filter(path => read(path).includes('supportsRtl')),
  ).toEqual([]);
});
