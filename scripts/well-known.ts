/** Writes the files by which the site lets the phone apps open its links. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings, type Settings } from './release/settings';

const FOLDER = 'dist/.well-known';

const appleAssociation = ({ appleTeamId, appId }: Settings) => ({
  applinks: {
    details: [
      {
        appIDs: [`${appleTeamId}.${appId}`],
        components: [{ '/': '/r' }, { '/': '/r/*' }],
      },
    ],
  },
});

const assetLinks = ({ appId, androidCertFingerprints }: Settings) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidCertFingerprints,
    },
  },
];

const FILES = [
  ['apple-app-site-association', 'appleTeamId', appleAssociation],
  ['assetlinks.json', 'androidCertFingerprints', assetLinks],
] as const;

const settings = readSettings();
rmSync(FOLDER, { recursive: true, force: true });

if (settings.site) {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, needed, content] of FILES) {
    if (settings[needed].length === 0) {
      console.warn(`Left out ${name}, because "${needed}" is not set.`);
    } else {
      const json = JSON.stringify(content(settings), null, 2);
      writeFileSync(join(FOLDER, name), `${json}\n`);
    }
  }
}
