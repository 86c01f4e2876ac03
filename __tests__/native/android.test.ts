import { basename, dirname } from 'node:path';
import {
  ANDROID_MAIN,
  attributes,
  captures,
  elements,
  exists,
  filesUnder,
  KOTLIN,
  read,
  readXml,
} from './support/files';

const RES = `${ANDROID_MAIN}/res`;
const SITE_MANIFEST = 'android/app/src/site/AndroidManifest.xml';
const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');

/** As "kind/name". */
function resourcesIn(path) {
  const [kind] = basename(dirname(path)).split('-');
  return kind === 'values'
    ? [...readXml(path).documentElement.children].map(
        value => `${value.tagName}/${value.getAttribute('name')}`,
      )
    : [`${kind}/${basename(path, '.xml')}`];
}

test('every resource that is named exists', () => {
  const defined = filesUnder(RES, /\.xml$/).flatMap(resourcesIn);
  const named = [
    ...filesUnder(ANDROID_MAIN, /\.xml$/).flatMap(path =>
      captures(read(path), /[">]@(\w+\/\w+)/g),
    ),
    ...filesUnder(KOTLIN, /\.kt$/)
      .flatMap(path => captures(read(path), /\bR\.(\w+\.\w+)/g))
      .map(name => name.replace('.', '/')),
  ];
  const fromAppCompat = name => name.includes('/abc_');
  expect(named).toContain('mipmap/ic_launcher');
  expect(
    named.filter(name => !defined.includes(name) && !fromAppCompat(name)),
  ).toEqual([]);
});

test('the manifest names classes that exist', () => {
  const classes = ['application', 'activity'].flatMap(tag =>
    attributes(manifest, tag, 'android:name'),
  );
  expect(classes).toEqual(['.MainApplication', '.MainActivity']);
  expect(gradle).toContain('namespace "com.billcalculator"');
  classes.forEach(name =>
    expect(exists(`${KOTLIN}/${name.slice(1)}.kt`)).toBe(true),
  );
});

test('one Activity takes every intent and resizes for the keyboard', () => {
  const of = name => attributes(manifest, 'activity', `android:${name}`);
  expect(of('launchMode')).toEqual(['singleTask']);
  expect(of('windowSoftInputMode')).toEqual(['adjustResize']);
  expect(of('screenOrientation')).toEqual([]);
});

test('no data goes into a backup or to another phone', () => {
  const of = name => attributes(manifest, 'application', `android:${name}`);
  expect(of('allowBackup')).toEqual(['false']);
  expect(of('dataExtractionRules')).toEqual(['@xml/data_extraction_rules']);

  const rules = readXml(`${RES}/xml/data_extraction_rules.xml`);
  ['cloud-backup', 'device-transfer'].forEach(route =>
    expect(attributes(elements(rules, route)[0], 'exclude', 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]),
  );
});

test('App Links claim only Replay links, on the site of release.json', () => {
  const site = readXml(SITE_MANIFEST);
  const data = name => attributes(site, 'data', `android:${name}`);
  expect(attributes(site, 'intent-filter', 'android:autoVerify')).toEqual([
    'true',
  ]);
  expect(['scheme', 'host', 'path', 'pathPrefix'].flatMap(data)).toEqual([
    'https',
    '${linkSite}',
    '/r',
    '/r/',
  ]);
  expect(gradle).toContain('["linkSite"] = releaseSettings.site');
  expect(
    captures(gradle, /srcFile\("(.+)"\)/g).map(path => `android/app/${path}`),
  ).toEqual([SITE_MANIFEST]);
});

test('a release is signed with the upload key or not at all', () => {
  expect(captures(gradle, /signingConfig\b[ =]+(\S+)/g)).toEqual(['upload']);
});

test('a right-to-left phone does not mirror the keypad', () => {
  expect(attributes(manifest, 'application', 'android:supportsRtl')).toEqual([
    'false',
  ]);
});

test('every Android version draws edge to edge', () => {
  expect(read('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});
