import { useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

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
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) => setBlockedAction(data.action));

  // Navigating in an effect lets the render that lifts the guard commit first.
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving, goBack]);

  return {
    isConfirming: blockedAction !== undefined,
    confirmLeave() {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(undefined),
    leaveScreen: () => setIsLeaving(true),
  };
}
