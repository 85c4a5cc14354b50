import { GAMEPAD_KEYS } from './groups/gamepadKeys';
import { KEYBOARD_KEYS } from './groups/keyboardKeys';
import { MEDIA_KEYS } from './groups/mediaKeys';
import { OTHER_KEYS } from './groups/otherKeys';
import { PHONE_KEYS } from './groups/phoneKeys';
import { POINTER_KEYS } from './groups/pointerKeys';
import { REMOTE_KEYS } from './groups/remoteKeys';
import type { KeyDefinition } from './types';

/** Every key code up to API 36, and the mouse buttons, in the key picker's order. */
export const KEY_DEFINITIONS: readonly KeyDefinition[] = [
  ...PHONE_KEYS,
  ...GAMEPAD_KEYS,
  ...MEDIA_KEYS,
  ...KEYBOARD_KEYS,
  ...POINTER_KEYS,
  ...REMOTE_KEYS,
  ...OTHER_KEYS,
];

const keysByKeyCode = new Map(KEY_DEFINITIONS.map((key) => [key.keyCode, key]));
const keysByScanCode = new Map(KEY_DEFINITIONS.map((key) => [key.scanCode, key]));
const keysByAndroidName = new Map(KEY_DEFINITIONS.map((key) => [key.androidName, key]));

/** Also names a key outside the catalogue. `scanCode` counts only where `keyCode` is 0. */
export function getKeyDefinition(keyCode = 0, scanCode = 0): KeyDefinition {
  const knownKey = keyCode === 0 ? keysByScanCode.get(scanCode) : keysByKeyCode.get(keyCode);
  if (knownKey) return knownKey;

  const unknownKey = { keyCode, group: 'Other', searchWords: '' } as const;
  if (keyCode !== 0) return { ...unknownKey, name: `Key ${keyCode}`, capText: `Key ${keyCode}` };
  if (scanCode === 0) return { ...unknownKey, name: 'Unknown key', capText: 'Key ?' };
  return {
    ...unknownKey,
    scanCode,
    name: `Extra button ${scanCode}`,
    capText: `Extra ${scanCode}`,
  };
}

/** Returns the plain name, such as "Volume down". */
export function getKeyName(keyCode?: number, scanCode?: number): string {
  return getKeyDefinition(keyCode, scanCode).name;
}

/** Looks up Android's name for a key, in any letter case, with or without `KEYCODE_`. */
export function getKeyCodeByName(androidName: string): number | undefined {
  return keysByAndroidName.get(androidName.toUpperCase().replace(/^KEYCODE_/, ''))?.keyCode;
}
