/** Run by the Podfile, since Xcode cannot read release.json itself. */
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings, SETTINGS_FILE } from './release/settings';

const FOLDER = 'ios/generated';

const { site, appId, appleTeamId } = readSettings();
const buildSettings = {
  PRODUCT_BUNDLE_IDENTIFIER: appId,
  DEVELOPMENT_TEAM: appleTeamId,
  LINK_SITE: site,
  // Associated domains need a site, and a paid developer account to sign them.
  CODE_SIGN_ENTITLEMENTS: site && 'BillCalculator/Site.entitlements',
};

mkdirSync(FOLDER, { recursive: true });
writeFileSync(
  join(FOLDER, 'release.xcconfig'),
  Object.entries(buildSettings)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name} = ${value}\n`)
    .join(''),
);
// A build phase compares this copy with the original, to catch stale settings.
copyFileSync(SETTINGS_FILE, join(FOLDER, SETTINGS_FILE));
