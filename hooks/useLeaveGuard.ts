import { useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useGoBack } from './useGoBack';

export type LeaveGuard = {
  /** The user tried to leave with unsaved changes and has yet to answer. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without the question, for use after saving. */
  leaveScreen(): void;
};

/** Blocks every way of leaving the screen while `hasChanges`. Pair it with `DiscardDialog`. */
export function useLeaveGuard(hasChanges: boolean, fallbackHref?: Href): LeaveGuard {
  const navigation = useNavigation();
  const goBack = useGoBack(fallbackHref);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== undefined,
    confirmLeave() {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(undefined),
    leaveScreen() {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      goBack();
    },
  };
}
