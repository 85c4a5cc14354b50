import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type RefObject } from 'react';

import { DiscardDialog } from './Dialog';

/** Asks before every way of leaving the screen. Mount it while there are unsaved changes. */
export function LeaveGuard({ isLeavingRef }: { isLeavingRef: RefObject<boolean> }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const closeDialog = () => setBlockedAction(undefined);

  usePreventRemove(true, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        closeDialog();
        navigation.dispatch(blockedAction);
      }}
      onClose={closeDialog}
    />
  );
}
