import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { captures, exists, read, readJson, ROOT } from './support/files';
import { objectsOf } from './support/xcodeProject';

const FINGERPRINT = Array(32).fill('AB').join(':');
const COMPLETE = {
  site: 'bills.example',
  appId: 'example.bills',
  appleTeamId: 'ABCDE12345',
  androidCertFingerprints: [FINGERPRINT],
};
const UNSET = { site: '', appleTeamId: '', androidCertFingerprints: [] };

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'release-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const written = path => readFileSync(join(folder, path), 'utf8');

const configure = changes =>
  writeFileSync(
    join(folder, 'release.json'),
    JSON.stringify({ ...COMPLETE, ...changes }),
  );

function run(script, changes = {}) {
  configure(changes);
  return spawnSync(
    join(ROOT, 'node_modules/.bin/tsx'),
    [join(ROOT, 'scripts', `${script}.ts`)],
    { cwd: folder, encoding: 'utf8' },
  );
}

describe('the release check', () => {
  const demanded = changes => {
    const { status, stderr } = run('check-release', changes);
    expect(status).toBe(1);
    return captures(stderr, /^Set "(\w+)" in release\.json to \w/gm);
  };

  test('passes complete settings', () => {
    expect(run('check-release')).toMatchObject({
      status: 0,
      stdout: 'example.bills shares links to https://bills.example/r/\n',
    });
  });

  test('names every empty setting', () => {
    expect(demanded(UNSET)).toEqual(Object.keys(UNSET));
  });

  test.each([
    ['site', 'https://bills.example'],
    ['site', 'bills.example/app'],
    ['site', 'bills.example:8443'],
    ['site', 'Bills.example'],
    ['site', 'localhost'],
    ['site', undefined],
    ['appId', 'bills'],
    ['appId', 'example.my-bills'],
    ['appleTeamId', 'ABC'],
    ['androidCertFingerprints', FINGERPRINT],
    ['androidCertFingerprints', [FINGERPRINT.slice(36)]],
  ])('refuses %s = %p', (name, value) => {
    expect(demanded({ [name]: value })).toEqual([name]);
  });
});

describe('the .well-known files', () => {
  const FOLDER = 'dist/.well-known';

  test('tie Replay links to both apps', () => {
    expect(run('well-known').status).toBe(0);
    expect(JSON.parse(written(`${FOLDER}/apple-app-site-association`))).toEqual(
      {
        applinks: {
          details: [
            {
              appIDs: ['ABCDE12345.example.bills'],
              components: [{ '/': '/r' }, { '/': '/r/*' }],
            },
          ],
        },
      },
    );
    expect(JSON.parse(written(`${FOLDER}/assetlinks.json`))).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'example.bills',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  test('leave out a platform that is not set up, and say so', () => {
    const { status, stderr } = run('well-known', { appleTeamId: '' });
    expect(status).toBe(0);
    expect(stderr).toContain('"appleTeamId" is not set');
    expect(readdirSync(join(folder, FOLDER))).toEqual(['assetlinks.json']);
  });

  test('are absent without a site, also after a build with one', () => {
    run('well-known');
    expect(run('well-known', { site: '' }).status).toBe(0);
    expect(existsSync(join(folder, FOLDER))).toBe(false);
  });
});

describe("Xcode's settings", () => {
  const [included] = captures(read('ios/Settings.xcconfig'), /include "(.+)"/g);

  test('can be written from the checked-in release.json', () => {
    expect(read('ios/Podfile')).toContain("'scripts/ios-settings.ts'");
    expect(run('ios-settings', readJson('release.json')).status).toBe(0);
  });

  test('claim the site', () => {
    run('ios-settings');
    expect(written(`ios/${included}`).split('\n')).toEqual([
      'PRODUCT_BUNDLE_IDENTIFIER = example.bills',
      'DEVELOPMENT_TEAM = ABCDE12345',
      'LINK_SITE = bills.example',
      'CODE_SIGN_ENTITLEMENTS = BillCalculator/Site.entitlements',
      '',
    ]);
    expect(exists('ios/BillCalculator/Site.entitlements')).toBe(true);
  });

  test('need no entitlement without one', () => {
    run('ios-settings', UNSET);
    expect(written(`ios/${included}`)).toBe(
      'PRODUCT_BUNDLE_IDENTIFIER = example.bills\n',
    );
  });

  test('stop the build once release.json has changed', () => {
    const { shellScript } = objectsOf('PBXShellScriptBuildPhase').find(
      ({ name }) => name.includes('release.json'),
    );
    const buildPhase = () =>
      spawnSync('sh', ['-c', JSON.parse(shellScript)], {
        env: { ...process.env, SRCROOT: join(folder, 'ios') },
        encoding: 'utf8',
      });
    run('ios-settings');
    expect(buildPhase().status).toBe(0);
    configure({ site: 'other.example' });
    expect(buildPhase()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('pod install'),
    });
  });
});
