import type { Href } from 'expo-router';
import { useRef } from 'react';

import { useGoBack } from './useGoBack';

/** `leaveScreen` goes back once, after a save. `isLeavingRef` lets it pass the `LeaveGuard`. */
export function useLeaveScreen(fallbackHref?: Href) {
  const goBack = useGoBack(fallbackHref);
  const isLeavingRef = useRef(false);

  function leaveScreen() {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    goBack();
  }

  return { leaveScreen, isLeavingRef };
}
