import type { RecordedKeyEvent } from '../input/InputService';
import type { DeviceInfo } from '../Services';
import type { PhoneState } from './phoneStore';

function describeKey(key: RecordedKeyEvent | undefined): string {
  if (!key) return 'none seen';
  return `key code ${key.keyCode}, scan code ${key.scanCode}, from ${key.deviceName}`;
}

/** Holds no key map, no app name and no device descriptor. */
export function createDeviceReport(
  device: DeviceInfo,
  { serviceState, lastUnrecognisedKey }: PhoneState,
): string {
  return [
    'Knurl device problem',
    '',
    `Phone: ${device.model}`,
    `Android: ${device.androidVersion} (API ${serviceState.apiLevel})`,
    `Knurl: ${device.appVersion}`,
    `Service: ${serviceState.accessibility.toLowerCase()}`,
    `Last unrecognised key: ${describeKey(lastUnrecognisedKey)}`,
    '',
    'Which device and button:',
    'What happens when you press it:',
  ].join('\n');
}
