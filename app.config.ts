import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LIGHT_BACKGROUND_COLOR = '#F5F2EC';
const DARK_BACKGROUND_COLOR = '#151412';
const ICON_BACKGROUND_COLOR = '#B93D0B';

const config: ExpoConfig = {
  name: 'Knurl',
  slug: 'knurl',
  version,
  platforms: ['android'],
  // expo-router needs a scheme to resolve its first route. withoutDeepLinks keeps it private.
  scheme: 'knurl',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.knurl',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/withGamepadConfigChanges',
    './plugins/withoutDeepLinks',
    './plugins/withoutInternet',
  ],
};

export default config;
