import { isModifierKey } from '../keys/modifiers';
import { canMatchSamePress, type Trigger, type TriggerKey } from './trigger';

function findKeyDefect(key: TriggerKey): string | undefined {
  if (key.source === 'KEY' && key.keyCode === undefined && key.scanCode === undefined) {
    return 'A key has no key code.';
  }
  if (key.source !== 'FINGERPRINT') return undefined;
  if (key.fingerprintGesture === undefined) return 'A fingerprint swipe has no direction.';
  if (key.clickType === 'LONG') return "A fingerprint swipe can't be held.";
  return undefined;
}

/** Returns the keys of a parallel trigger that are presses: a modifier beside other keys is not. */
export function getParallelPressKeys(keys: readonly TriggerKey[]): readonly TriggerKey[] {
  const otherKeys = keys.filter((key) => key.source !== 'KEY' || !isModifierKey(key.keyCode));
  return otherKeys.length > 0 ? otherKeys : keys;
}

function findParallelDefect(keys: readonly TriggerKey[]): string | undefined {
  if (keys.some((key) => key.clickType === 'DOUBLE')) {
    return "Keys held together can't use a double press.";
  }
  if (new Set(getParallelPressKeys(keys).map((key) => key.clickType)).size > 1) {
    return 'Keys held together must be all Short or all Long.';
  }
  const hasRepeatedKey = keys.some((key, index) =>
    keys
      .slice(0, index)
      .some(
        (earlierKey) => earlierKey.deviceId === key.deviceId && canMatchSamePress(earlierKey, key),
      ),
  );
  if (hasRepeatedKey) return "A key can't be held together with itself.";
  if (keys.filter((key) => key.source === 'FINGERPRINT').length > 1) {
    return "Two fingerprint swipes can't happen together.";
  }
  return undefined;
}

/**
 * Explains why the matching rules give a trigger no meaning, or returns `undefined` if they do.
 * The schema accepts such a trigger so that a backup that holds one still opens.
 */
export function findTriggerDefect({ keys, mode, pressCount }: Trigger): string | undefined {
  const keyDefect = keys.map(findKeyDefect).find((defect) => defect !== undefined);
  if (keyDefect) return keyDefect;
  if (pressCount > 1 && (keys.length > 1 || keys[0]?.clickType !== 'SHORT')) {
    return 'A press count works only with a single Short key.';
  }
  if (keys.length < 2) return undefined;
  if (mode === 'UNDEFINED') return 'Several keys need Parallel or Sequence mode.';
  return mode === 'PARALLEL' ? findParallelDefect(keys) : undefined;
}
