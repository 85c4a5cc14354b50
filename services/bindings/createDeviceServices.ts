import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../Services';
import { getDeviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { nativeDpad } from './nativeDpad';
import { nativeInputService } from './nativeInputService';
import { privateFiles } from './privateFiles';
import { shareSheet } from './shareSheet';

export function createDeviceServices(): Services {
  return {
    input: nativeInputService,
    storage: AsyncStorage,
    files: privateFiles,
    picker: filePicker,
    share: shareSheet,
    dpad: nativeDpad,
    device: getDeviceInfo(),
  };
}
