const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Only a development build needs the network, to load its bundle. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

function editMainManifest(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  // A keyboard or a page-turning pedal changes `navigation`, which would recreate the activity.
  const configChanges = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
  activity['android:configChanges'] = [...configChanges].join('|');

  // A right-to-left system language would mirror the chart and the keys, but not their gestures.
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  application['android:supportsRtl'] = 'false';
  return config;
}

function writeReleaseManifest(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return config;
}

/** An Expo config plugin for the manifest entries that app.json has no field for. */
module.exports = function withAndroidManifests(config) {
  return withDangerousMod(withAndroidManifest(config, editMainManifest), [
    'android',
    writeReleaseManifest,
  ]);
};
