import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveExpoModules } from './checkAutolinking';
import { compareSets } from './compareSets';
import { runJsonCommand } from './runJsonCommand';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  // expo-dev-client adds this key, and its build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  // Bluetooth MIDI on Android 12 and later.
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  // Bluetooth MIDI up to Android 11.
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'ACCESS_FINE_LOCATION',
  // Playback with the screen locked.
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  // Haptics.
  'VIBRATE',
  // A development build loads its bundle over the network. A release build's manifest removes it.
  'INTERNET',
].map((name) => `android.permission.${name}`);

interface GeneratedConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] };
    };
  };
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Gradle merges these into the app's manifest. Maven dependencies' manifests are not read. */
function listLibraryPermissions(): string[] {
  const { dependencies } = runJsonCommand<ReactNativeConfig>(
    ...['expo-modules-autolinking', 'react-native-config', '--platform', 'android'],
  );
  const projects = [
    ...resolveExpoModules('android').flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map((match) => `${match[1]}`);
}

/** Requires exactly the permissions that the app uses, in the files that prebuild generates. */
export function checkPermissions(): string[] {
  const { ios, android } = runJsonCommand<{ _internal: { modResults: GeneratedConfig } }>(
    ...['expo', 'config', '--type', 'introspect'],
  )._internal.modResults;

  const appEntries = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const removedPermissions = appEntries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const permissions = [
    ...appEntries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ].filter((name) => !removedPermissions.includes(name));
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  return [
    ...compareSets('Info.plist', EXPECTED_USAGE_DESCRIPTIONS, usageKeys),
    ...compareSets('AndroidManifest.xml', EXPECTED_ANDROID_PERMISSIONS, permissions),
  ];
}
