// iOS and Android open the server's links in the phone app only if the server publishes these files.
import { mkdirSync, writeFileSync } from 'node:fs';
import appConfig from '../app.config.ts';
import linkPaths from '../link-paths.json';

const appleTeamId = process.env.APPLE_TEAM_ID;
const certificateFingerprints = process.env.ANDROID_CERTIFICATE_SHA256;

function writeWellKnownFile(fileName: string, content: object): void {
  mkdirSync('dist/.well-known', { recursive: true });
  writeFileSync(`dist/.well-known/${fileName}`, JSON.stringify(content));
}

if (appleTeamId) {
  const appIDs = [`${appleTeamId}.${appConfig.ios?.bundleIdentifier}`];
  const components = linkPaths.map((path) => ({ '/': `${path}*` }));
  writeWellKnownFile('apple-app-site-association', {
    applinks: { details: [{ appIDs, components }] },
  });
}

if (certificateFingerprints) {
  writeWellKnownFile('assetlinks.json', [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appConfig.android?.package,
        sha256_cert_fingerprints: certificateFingerprints.split(','),
      },
    },
  ]);
}
