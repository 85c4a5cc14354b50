const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/** Removes the INTERNET permission from release builds. Debug builds need it to reach Metro. */
module.exports = function withoutInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(modConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
};
