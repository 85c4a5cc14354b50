import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { StorageBanners } from '../storage/StorageBanners';
import { Banner, Button, EmptyState, Screen } from '../ui';
import { RestorePointList } from './RestorePointList';
import { RestorePreview } from './RestorePreview';
import { RestoreReport } from './RestoreReport';

export function RestoreScreen() {
  const goBack = useGoBack('/settings');
  const flow = useRestoreFlow();
  const { step, error } = flow;
  useAnnouncement(error && `${error.title}. ${error.message}`);

  if (step.name === 'PREVIEW') return <RestorePreview flow={flow} chosen={step} />;
  if (step.name === 'REPORT') return <RestoreReport flow={flow} receipt={step} />;
  return (
    <Screen title="Restore" onBack={goBack}>
      <StorageBanners />
      {error && <Banner tone="danger" {...error} />}
      <EmptyState
        icon="archive-restore"
        title="Open a backup"
        message="Choose a file from Knurl or Key Mapper. Nothing changes until you have seen it."
      >
        <Button
          icon="folder-open"
          label="Choose file"
          isDisabled={flow.isBusy}
          onPress={flow.chooseFile}
        />
      </EmptyState>
      <RestorePointList flow={flow} />
    </Screen>
  );
}
