const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function isLauncherFilter(intentFilter) {
  return intentFilter.action.some(
    (action) => action.$['android:name'] === 'android.intent.action.MAIN',
  );
}

/** Removes the intent filter that Expo adds for `scheme`, so that a web page cannot open a route. */
module.exports = function withoutDeepLinks(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['intent-filter'] = activity['intent-filter'].filter(isLauncherFilter);
    return modConfig;
  });
};
