// Generates the Android and iOS projects, which takes no SDK, and checks what the stores will see.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

// A copy, so that a developer's own `android` and `ios` directories are left alone.
const PROJECT_DIRECTORY = '.expo/native-check';
const PROJECT_FILES = ['app.config.ts', 'assets', 'link-paths.json', 'locales', 'package.json'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function generateNativeProjects(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const path of PROJECT_FILES)
    cpSync(path, join(PROJECT_DIRECTORY, path), { recursive: true });
  execSync('expo prebuild --no-install', {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://kennel.example',
    },
  });
}

function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

/** Gradle merges these into the app's manifest. Libraries that come from Maven are not visible. */
function readLibraryManifests(): string[] {
  const lockfile = JSON.parse(readFileSync('../package-lock.json', 'utf8')) as { packages: object };
  return Object.keys(lockfile.packages)
    .map((packagePath) => join('..', packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

function listAndroidPermissions(manifests: string[]): Set<string | undefined> {
  const tags = manifests.join('').match(/<uses-permission[^>]+>/g) ?? [];
  const getName = (tag: string): string | undefined => /android:name="([^"]+)"/.exec(tag)?.[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return new Set(tags.map(getName).filter((name) => !removedNames.includes(name)));
}

function listIosPermissions(path: string): Set<string> {
  return new Set(readProjectFile(`ios/KennelLog/${path}`).match(/NS\w+UsageDescription/g));
}

generateNativeProjects();
const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

test('Android asks only for the expected permissions', () => {
  const permissions = listAndroidPermissions([androidManifest, ...readLibraryManifests()]);
  assert.deepEqual(permissions, new Set(EXPECTED_ANDROID_PERMISSIONS));
});

test('Android keeps the local database out of cloud backups', () => {
  assert.match(androidManifest, /android:allowBackup="false"/);
});

test("Android opens the server's links", () => {
  assert.match(androidManifest, /android:host="kennel.example" android:pathPrefix="\/outings\/"/);
});

test('iOS asks only for the expected permissions', () => {
  const permissions = listIosPermissions('Info.plist');
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  permissions.delete('NSLocalNetworkUsageDescription');
  assert.deepEqual(permissions, new Set(EXPECTED_IOS_PERMISSIONS));
});

for (const language of ['en', 'fr']) {
  test(`iOS explains every permission in "${language}"`, () => {
    const permissions = listIosPermissions(`Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(permissions, new Set(EXPECTED_IOS_PERMISSIONS));
  });
}

test('iOS may run the background task', () => {
  const infoPlist = readProjectFile('ios/KennelLog/Info.plist');
  assert.match(infoPlist, /<string>processing</);
  assert.match(infoPlist, /<string>com.expo.modules.backgroundtask.processing</);
});

test("iOS opens the server's links", () => {
  assert.match(readProjectFile('ios/KennelLog/KennelLog.entitlements'), /applinks:kennel.example/);
});

test('Android allows plain HTTP, which the development API uses, in debug builds only', () => {
  const debugManifest = readProjectFile('android/app/src/debug/AndroidManifest.xml');
  assert.match(debugManifest, /usesCleartextTraffic="true"/);
  assert.doesNotMatch(androidManifest, /usesCleartextTraffic="true"/);
});

test('iOS allows plain HTTP on the local network only', () => {
  const infoPlist = readProjectFile('ios/KennelLog/Info.plist');
  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<true/);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
});
