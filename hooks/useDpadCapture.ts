import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { FocusEvent } from 'react-native';

import type { DpadKey } from '../services/Services';
import { useServices } from './useServices';

/**
 * Returns the handlers of a view that receives `keys` while it has the focus. Other keys move the
 * focus as usual. `keys` must be a stable reference, and `undefined` captures nothing.
 */
export function useDpadCapture(
  keys: readonly DpadKey[] | undefined,
  onKeyDown: (key: DpadKey) => void,
) {
  const { dpad } = useServices();
  const [focusedViewTag, setFocusedViewTag] = useState<number>();

  // React 19.2 does not update a useEffectEvent callback inside a memoised component.
  const onKeyDownRef = useRef(onKeyDown);
  useLayoutEffect(() => {
    onKeyDownRef.current = onKeyDown;
  });

  useEffect(() => {
    if (focusedViewTag === undefined || !keys) return undefined;
    const subscription = dpad.captureKeys(focusedViewTag, keys, (key) => onKeyDownRef.current(key));
    return () => subscription.remove();
  }, [dpad, focusedViewTag, keys]);

  return {
    isFocused: focusedViewTag !== undefined,
    handleFocus: ({ nativeEvent }: FocusEvent) => setFocusedViewTag(nativeEvent.target),
    handleBlur: () => setFocusedViewTag(undefined),
  };
}
