import { useState, useTransition } from 'react';

import type { RestoreMode } from '../services/backup/applyBackup';
import { BACKUP_REFUSAL_TITLE, type Backup } from '../services/backup/backup';
import { readBackupFile } from '../services/backup/readBackup';
import {
  restoreBackup,
  revertToRestorePoint,
  type RestoreReceipt,
} from '../services/state/backupCommands';
import type { RestorePoint } from '../services/storage/restorePoints';
import { useActionContext } from './useActionContext';
import { useAppState } from './useAppState';
import { useToast } from './useToast';

export type ChosenBackup = { fileName: string; backup: Backup };

type RestoreStep =
  { name: 'START' } | ({ name: 'PREVIEW' } & ChosenBackup) | ({ name: 'REPORT' } & RestoreReceipt);

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

export function useRestoreFlow() {
  const appState = useAppState();
  const actionContext = useActionContext();
  const showToast = useToast();
  const [step, setStep] = useState<RestoreStep>({ name: 'START' });
  const [error, setError] = useState<{ title: string; message: string }>();
  const [isBusy, startTransition] = useTransition();

  function runCommand(command: () => Promise<void>) {
    setError(undefined);
    startTransition(command);
  }

  async function chooseFile() {
    const file = await appState.services.picker.pickFile().catch(() => {
      setError({ title: "Couldn't open the file picker", message: 'Try again.' });
    });
    if (!file) return;
    const result = await readBackupFile(file, actionContext);
    if (result.ok) setStep({ name: 'PREVIEW', fileName: file.name, backup: result.backup });
    else setError({ title: BACKUP_REFUSAL_TITLE, message: result.cause });
  }

  async function applyChosenBackup({ fileName, backup }: ChosenBackup, mode: RestoreMode) {
    const result = await restoreBackup(appState, { fileName, backup, mode });
    if (result.ok) setStep({ ...result, name: 'REPORT' });
    else setError({ title: 'Nothing was restored', message: result.cause });
  }

  async function revertData(restorePoint: RestorePoint) {
    const result = await revertToRestorePoint(appState, restorePoint);
    if (!result.ok) return setError({ title: 'Nothing was undone', message: result.cause });
    setStep({ name: 'START' });
    showToast({ title: 'Your earlier data is back' });
  }

  function closePreview() {
    setError(undefined);
    setStep({ name: 'START' });
  }

  return {
    step,
    error,
    isBusy,
    closePreview,
    chooseFile: () => runCommand(chooseFile),
    applyBackup: (chosen: ChosenBackup, mode: RestoreMode) =>
      runCommand(() => applyChosenBackup(chosen, mode)),
    revertData: (restorePoint: RestorePoint) => runCommand(() => revertData(restorePoint)),
  };
}
