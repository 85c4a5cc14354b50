import { act, fireEvent } from '@testing-library/react-native';

import type { Dpad, DpadKey } from '../../../services/Services';

const FOCUSED_VIEW_TAG = 42;

const capturesByViewTag = new Map();

export const dpad: Dpad = {
  captureKeys(viewTag, keys, onKeyDown) {
    capturesByViewTag.set(viewTag, { keys, onKeyDown });
    return { remove: () => capturesByViewTag.delete(viewTag) };
  },
};

export function focusWithDpad(element): void {
  fireEvent(element, 'focus', { nativeEvent: { target: FOCUSED_VIEW_TAG } });
}

/** Returns whether the focused view captured `key`. Android handles a key that is not captured. */
export function pressDpadKey(key: DpadKey): boolean {
  const capture = capturesByViewTag.get(FOCUSED_VIEW_TAG);
  if (!capture?.keys.includes(key)) return false;
  act(() => capture.onKeyDown(key));
  return true;
}
