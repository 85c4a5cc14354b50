const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Connecting a gamepad changes the `navigation` configuration. Unless the activity declares that it
 * handles this change, Android recreates it and the editor loses its draft.
 */
module.exports = function withGamepadConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
