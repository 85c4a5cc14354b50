import { getKeyCodeByName, getKeyDefinition } from '../../../services/keys/catalogue';
import { KEY_CODES } from '../../../services/keys/keyCodes';
import type { KeyGroup } from '../../../services/keys/types';
import type { KeyInput } from '../engine/protocol';
import { DEVICES } from './devices';

export type PhysicalKey = Omit<KeyInput, 'edge'>;

const DEVICE_IDS: Partial<Record<KeyGroup, string>> = {
  Gamepad: DEVICES.gamepad.id,
  Media: DEVICES.headset.id,
  Keyboard: DEVICES.keyboard.id,
  'Mouse and stylus': DEVICES.mouse.id,
};

/** `key` is Android's name or a key code. The default device is the one that usually has the key. */
export function createKey(
  key: string | number,
  { scanCode = 0, deviceId }: Partial<PhysicalKey> = {},
): PhysicalKey {
  const keyCode = typeof key === 'number' ? key : getKeyCodeByName(key);
  if (keyCode === undefined) throw new Error(`Unknown key name: ${key}`);
  const { group } = getKeyDefinition(keyCode, scanCode);
  return { keyCode, scanCode, deviceId: deviceId ?? DEVICE_IDS[group] ?? DEVICES.builtIn.id };
}

export function getKeyId({ keyCode, scanCode, deviceId }: PhysicalKey): string {
  return `${deviceId}:${keyCode}:${scanCode}`;
}

/** Returns an empty string for a key code that Android gives no name. */
export function getAndroidName(keyCode: number): string {
  return getKeyDefinition(keyCode).androidName ?? '';
}

export function isVolumeKey(keyCode: number): boolean {
  return keyCode === KEY_CODES.VOLUME_UP || keyCode === KEY_CODES.VOLUME_DOWN;
}
