import { useAppState } from '../../hooks/useAppState';
import { useStorageStatus } from '../../hooks/useStorageStatus';
import { Banner } from '../ui';
import { RecoveryCard } from './RecoveryCard';
import { describeRecoverableData, SYNC_FAILURE_MESSAGES } from './storageMessages';

/** Shows a failed save and the offer to recover data, for as long as either lasts. */
export function StorageBanners() {
  const { synchronizer } = useAppState();
  const { syncFailure, recoverableData } = useStorageStatus();
  const recoverableContents = describeRecoverableData(recoverableData);

  return (
    <>
      {syncFailure && (
        <Banner
          tone="danger"
          {...SYNC_FAILURE_MESSAGES[syncFailure.target]}
          action={{
            label: 'Retry',
            accessibilityLabel: 'Retry saving',
            onPress: () => void synchronizer.synchronizeData(),
          }}
        />
      )}
      {recoverableContents ? <RecoveryCard contents={recoverableContents} /> : null}
    </>
  );
}
