import { useEffect } from 'react';

import { useAppState } from '../../hooks/useAppState';
import { useStorageStatus } from '../../hooks/useStorageStatus';
import { useToast } from '../../hooks/useToast';
import { describeUnreadableSections, SYNC_FAILURE_MESSAGES } from './storageMessages';

/** Reports failed reads and writes on whichever screen is open. Draws nothing itself. */
export function StorageToasts() {
  const { dataStore, synchronizer } = useAppState();
  const { syncFailure, unreadableSections } = useStorageStatus();
  const showToast = useToast();

  useEffect(() => {
    if (unreadableSections.length > 0) showToast(describeUnreadableSections(unreadableSections));
  }, [unreadableSections, showToast]);

  useEffect(() => {
    if (!syncFailure) return;
    showToast({
      ...SYNC_FAILURE_MESSAGES[syncFailure.target],
      action: { label: 'Retry', onPress: () => void synchronizer.synchronizeData() },
    });
  }, [syncFailure, synchronizer, showToast]);

  useEffect(
    () =>
      dataStore.subscribe((state, previousState) => {
        if (previousState.syncFailure && !state.syncFailure) showToast({ title: 'Changes saved' });
      }),
    [dataStore, showToast],
  );

  return null;
}
