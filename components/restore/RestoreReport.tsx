import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { useProblemContext } from '../../hooks/useProblemContext';
import type { RestoreFlow } from '../../hooks/useRestoreFlow';
import { groupBackupEntries } from '../../services/backup/backupEntries';
import { findKeyMapProblems } from '../../services/problems/keyMapProblems';
import type { Problem } from '../../services/problems/problem';
import type { RestoreReceipt } from '../../services/state/backupCommands';
import { Banner, Button, EmptyState, IconTile, MAX_TITLE_FONT_SCALE, Screen } from '../ui';
import { BackupContentsList } from './BackupContentsList';
import { NoteCounts } from './NoteCounts';
import { describeCounts } from './restoreTexts';

/** The import's own notes already report these. */
const NOTED_KINDS: Problem['kind'][] = ['MISSING_BUTTON', 'TRIGGER_DEFECT', 'INVALID_PARAMS'];

export function RestoreReport({ flow, receipt }: { flow: RestoreFlow; receipt: RestoreReceipt }) {
  const { imported, restorePoint } = receipt;
  const router = useRouter();
  const goBack = useGoBack('/settings');
  const problemContext = useProblemContext();
  const entries = useMemo(
    () =>
      groupBackupEntries(imported, (keyMap) =>
        findKeyMapProblems(keyMap, problemContext).filter(
          ({ kind }) => !NOTED_KINDS.includes(kind),
        ),
      ),
    [imported, problemContext],
  );
  const title = `Restored ${describeCounts(imported.keyMaps.length, imported.layouts.length)}`;
  useAnnouncement(title);

  const listHeader = (
    <EmptyState
      title={title}
      message="You can undo this now, or later from Restore."
      illustration={<IconTile icon="circle-check" tone="good" size={56} />}
    >
      <NoteCounts notes={imported.notes} />
    </EmptyState>
  );

  return (
    <Screen
      title="Import report"
      onBack={goBack}
      isScrollable={false}
      header={flow.error && <Banner tone="danger" {...flow.error} />}
      // Not in the footer, where the second tap of a double tap on Merge would land.
      actions={
        <Button
          variant="soft"
          icon="undo-2"
          label="Undo"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          isDisabled={flow.isBusy}
          onPress={() => flow.revertData(restorePoint)}
        />
      }
      footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}
    >
      <BackupContentsList header={listHeader} entries={entries} layouts={imported.layouts} />
    </Screen>
  );
}
