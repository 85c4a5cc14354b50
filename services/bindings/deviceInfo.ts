import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import type { DeviceInfo } from '../Services';

export function getDeviceInfo(): DeviceInfo {
  const { Manufacturer, Model, Release } = (Platform as PlatformAndroidStatic).constants;
  return {
    model: `${Manufacturer} ${Model}`,
    androidVersion: Release,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
