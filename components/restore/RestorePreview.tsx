import { useMemo, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useBackButton } from '../../hooks/useBackButton';
import type { ChosenBackup, RestoreFlow } from '../../hooks/useRestoreFlow';
import { mergeBackup, type RestoreMode } from '../../services/backup/applyBackup';
import type { Backup } from '../../services/backup/backup';
import { groupBackupEntries } from '../../services/backup/backupEntries';
import { formatCount } from '../../services/common/format';
import { findLimitViolation } from '../../services/model/limitViolation';
import { Banner, Button, ChoiceRow, Column, ListCard, ListRow, Screen } from '../ui';
import { BackupContentsList } from './BackupContentsList';
import { describeCounts, describeMerge, describeReplace, formatTimestamp } from './restoreTexts';

function describeBackup({ source, exportedAt, keyMaps, layouts }: Backup): string {
  const appName = source === 'KNURL' ? 'Knurl' : 'Key Mapper';
  const origin = exportedAt ? `${appName}, ${formatTimestamp(exportedAt)}` : appName;
  return `${describeCounts(keyMaps.length, layouts.length)}\nFrom ${origin}`;
}

export function RestorePreview({ flow, chosen }: { flow: RestoreFlow; chosen: ChosenBackup }) {
  const { backup, fileName } = chosen;
  const { dataStore } = useAppState();
  // A subscription would merge the backup again when the restore itself changes the data.
  const [data] = useState(() => dataStore.getState().data);
  const [mode, setMode] = useState<RestoreMode>('MERGE');
  const merge = useMemo(() => mergeBackup(data, backup), [data, backup]);
  const mergeViolation = useMemo(() => findLimitViolation(merge.data), [merge]);
  const imported = mode === 'MERGE' ? merge.imported : backup;
  const entries = useMemo(() => groupBackupEntries(imported), [imported]);
  useAnnouncement(describeBackup(backup));
  useBackButton(true, flow.closePreview);

  const sensitiveEntries = entries.flaggedEntries.filter(
    (entry) => entry.sensitiveActions.length > 0,
  );
  const isOverLimit = mode === 'MERGE' && mergeViolation !== undefined;

  const listHeader = (
    <Column>
      <ListCard>
        <ListRow icon="file-braces" title={fileName} subtitle={describeBackup(backup)} />
      </ListCard>
      {sensitiveEntries.length > 0 && (
        <Banner
          tone="warning"
          title="Restore only a file that you trust"
          message={`${formatCount(sensitiveEntries.length, 'key map')} below can send intents, place calls or type text.`}
        />
      )}
      <ListCard role="radiogroup" aria-label="How to restore">
        <ChoiceRow
          role="radio"
          title="Merge"
          subtitle={describeMerge(merge.duplicateCount)}
          isChecked={mode === 'MERGE'}
          onPress={() => setMode('MERGE')}
        />
        <ChoiceRow
          role="radio"
          title="Replace"
          subtitle={describeReplace(data, backup)}
          isChecked={mode === 'REPLACE'}
          onPress={() => setMode('REPLACE')}
        />
      </ListCard>
      {isOverLimit && <Banner tone="danger" title="Too much to merge" message={mergeViolation} />}
    </Column>
  );

  return (
    <Screen
      title="Restore"
      onBack={flow.closePreview}
      isScrollable={false}
      header={flow.error && <Banner tone="danger" {...flow.error} />}
      footer={
        <Button
          label={mode === 'MERGE' ? 'Merge' : 'Replace'}
          isDisabled={flow.isBusy || isOverLimit}
          onPress={() => flow.applyBackup(chosen, mode)}
        />
      }
    >
      <BackupContentsList header={listHeader} entries={entries} layouts={imported.layouts} />
    </Screen>
  );
}
