import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const node = (cwd, ...args) => execFileSync(process.execPath, args, { cwd, env, stdio: 'pipe' });
const json = (cwd, bin, ...args) =>
  JSON.parse(node(cwd, resolve('node_modules/expo/bin', bin), ...args, '--json'));
const shortName = ({ $ }) => $['android:name'].replace('android.permission.', '');

/** The folders of the libraries whose native code goes into the app. */
function linkedLibraries(platform) {
  const list = (command) => json('.', 'autolinking', command, '--platform', platform);
  return [
    ...Object.values(list('search')).map(({ path }) => path),
    ...Object.values(list('react-native-config').dependencies).map(({ root }) => root),
  ];
}

/** What is left of a list once Gradle has merged the manifests and applied the app's removals. */
function merged(app, libraries, listOf) {
  const removed = listOf(app).filter(({ $ }) => $['tools:node'] === 'remove');
  // A library may name its own class relatively, with a leading dot.
  const isSame = (full, name) => (name.startsWith('.') ? full.endsWith(name) : full === name);
  const isRemoved = (entry) => removed.some((gone) => isSame(shortName(gone), shortName(entry)));
  return [app, ...libraries].flatMap(listOf).filter((entry) => !isRemoved(entry));
}

// A copy, so that native folders generated in the checkout are neither read nor replaced.
const project = mkdtempSync(join(tmpdir(), 'tracker-native-'));
let config;

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'native', 'assets/icons']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  config = json(project, 'cli', 'config', '--type', 'introspect');
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  let app;
  let libraries;
  const components = (kind) =>
    merged(app, libraries, (manifest) => manifest.application?.[0][kind] ?? []);

  beforeAll(async () => {
    app = config._internal.modResults.android.manifest.manifest;
    const paths = linkedLibraries('android')
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const read = await Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
    libraries = read.map(({ manifest }) => manifest);
  }, 180_000);

  it('has only the permissions that the app uses', () => {
    const permissions = merged(app, libraries, (manifest) => manifest['uses-permission'] ?? []);
    expect([...new Set(permissions.map(shortName))].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(permissions.find((one) => shortName(one) === 'WRITE_EXTERNAL_STORAGE').$).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  it('runs no service, so there is no push and no background playback', () => {
    expect(components('service').filter(({ $ }) => $['android:enabled'] !== 'false')).toEqual([]);
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  it('refuses cleartext traffic and cloud backups', () => {
    expect(app.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
  });

  it('opens nothing to other apps but its launcher activity', () => {
    const open = ['activity', 'provider', 'receiver', 'service']
      .flatMap(components)
      .filter(({ $ }) => $['android:exported'] === 'true');
    expect(open.map(shortName)).toEqual(['.MainActivity']);
    expect(components('provider').length).toBeGreaterThan(0);
  });
});

describe('iOS', () => {
  const infoPlist = () => config._internal.modResults.ios.infoPlist;

  it('explains the camera and the photo picker, and can ask for nothing else', () => {
    const purposes = Object.entries(infoPlist()).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('weight entry'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('weight entry'),
    });
  });

  it('has no push, iCloud or app group, and does nothing in the background', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
    expect(infoPlist().UIBackgroundModes).toBeUndefined();
  });

  it('allows cleartext only on the local network, where a debug build finds Metro', () => {
    expect(infoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('does not show its documents in Files or the Finder', () => {
    expect(infoPlist().UIFileSharingEnabled).toBeFalsy();
    expect(infoPlist().LSSupportsOpeningDocumentsInPlace).toBeFalsy();
  });

  it('declares exactly the required-reason APIs that its libraries declare', () => {
    const reasons = [...linkedLibraries('ios'), 'node_modules/react-native']
      .flatMap((folder) =>
        readdirSync(folder, { recursive: true })
          .filter((name) => name.endsWith('.xcprivacy'))
          .map((name) => readFileSync(join(folder, name), 'utf8')),
      )
      .flatMap((plist) => plist.split('<dict>'))
      .flatMap((entry) =>
        (entry.match(/\b[0-9A-F]{4}\.\d\b/g) ?? []).map(
          (reason) => `${/NSPrivacyAccessedAPICategory\w+/.exec(entry)} ${reason}`,
        ),
      );
    const declared = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((why) => `${api.NSPrivacyAccessedAPIType} ${why}`),
    );
    expect(declared.sort()).toEqual([...new Set(reasons)].sort());
  });

  it('generates a project that keeps its documents out of backups and tracks nobody', () => {
    const manifest = readFileSync('package.json', 'utf8');
    node(project, '--import', 'tsx', resolve('scripts/generate-native.ts'), '--platform', 'ios');
    const generated = (name) =>
      readFileSync(join(project, 'ios/WeightWorkoutTracker', name), 'utf8');

    expect(generated('AppDelegate.swift')).toMatch(
      /didFinishLaunching[^}]+documentDirectory[^}]+isExcludedFromBackup = true[^}]+startReactNative/,
    );
    const privacy = generated('PrivacyInfo.xcprivacy');
    expect(privacy).toContain('NSPrivacyCollectedDataTypeHealth');
    expect(privacy).not.toMatch(/Tracking<\/key>\s*<true/);
    expect(readFileSync(join(project, 'package.json'), 'utf8')).toBe(manifest);
  });
});
