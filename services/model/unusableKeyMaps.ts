import type { KeyMap } from './keyMap';
import { hasMissingButton, type ButtonIndex } from './missingButtons';
import { findTriggerDefect } from './triggerDefect';

/** Explains why a key map must stay disabled, or returns `undefined` if it may be enabled. */
export function findUnusableReason(keyMap: KeyMap, buttons: ButtonIndex): string | undefined {
  if (hasMissingButton(keyMap, buttons)) return 'Its floating button is missing.';
  return findTriggerDefect(keyMap.trigger);
}

/** Returns `keyMaps` itself if none of `uncheckedKeyMaps` is both enabled and unusable. */
export function disableUnusableKeyMaps(
  keyMaps: KeyMap[],
  buttons: ButtonIndex,
  uncheckedKeyMaps: KeyMap[],
): KeyMap[] {
  const mustDisable = (keyMap: KeyMap) =>
    keyMap.enabled && findUnusableReason(keyMap, buttons) !== undefined;
  if (!uncheckedKeyMaps.some(mustDisable)) return keyMaps;
  return keyMaps.map((keyMap) => (mustDisable(keyMap) ? { ...keyMap, enabled: false } : keyMap));
}
