import type { KeyMap } from './keyMap';
import type { FloatingButton, FloatingLayout } from './layout';
import type { KeyIdentity } from './trigger';

export type ButtonIndex = ReadonlyMap<string, FloatingButton>;

export function indexButtons(layouts: readonly FloatingLayout[]): ButtonIndex {
  return new Map(layouts.flatMap(({ buttons }) => buttons.map((button) => [button.id, button])));
}

export function isMissingButton(key: KeyIdentity, buttons: ButtonIndex): boolean {
  return key.source === 'FLOATING_BUTTON' && !buttons.has(key.floatingButtonId ?? '');
}

export function hasMissingButton(keyMap: KeyMap, buttons: ButtonIndex): boolean {
  return keyMap.trigger.keys.some((key) => isMissingButton(key, buttons));
}
