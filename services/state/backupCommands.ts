import { applyBackup, replaceClashingIds, type RestoreMode } from '../backup/applyBackup';
import type { Backup } from '../backup/backup';
import { getBackupFileName, serializeBackup } from '../backup/writeBackup';
import type { AppData } from '../model/appData';
import { NEW_RECORD_ID } from '../model/factories';
import { findLimitViolation } from '../model/limitViolation';
import {
  addRestorePoint,
  pruneRestorePoints,
  readRestorePoint,
  type RestorePoint,
} from '../storage/restorePoints';
import { updateData, type UpdateResult } from './dataStore';
import type { AppState } from './loadAppState';

type Failure = { ok: false; cause: string };

type RestoreRequest = { backup: Backup; fileName: string; mode: RestoreMode };
export type RestoreReceipt = { imported: Backup; restorePoint: RestorePoint };

/** No editor could open a record whose id is `NEW_RECORD_ID`. */
const RESERVED_RECORDS = {
  keyMaps: [{ id: NEW_RECORD_ID }],
  layouts: [{ id: NEW_RECORD_ID, buttons: [] }],
};

const STORAGE_FAILURE: Failure = {
  ok: false,
  cause: "Knurl couldn't write to this phone's storage. Free some space and try again.",
};

/** Includes the switches that macros changed, and changes that storage failed to save. */
export async function exportBackup({ services, dataStore, synchronizer }: AppState): Promise<void> {
  await synchronizer.synchronizeData();
  const date = new Date();
  const json = serializeBackup(dataStore.getState().data, date);
  await services.share.shareJsonFile(getBackupFileName(date), json);
}

/** Saves a restore point, then replaces all data. Rolls back if storage fails. */
async function replaceAllData(
  { services: { files }, dataStore, synchronizer }: AppState,
  nextData: AppData,
  source: { backupFileName?: string; restorePoint?: RestorePoint },
): Promise<{ ok: true; restorePoint: RestorePoint } | Failure> {
  const cause = findLimitViolation(nextData);
  if (cause) return { ok: false, cause };

  const { data, buttonIndex, keyMapIndex } = dataStore.getState();
  const restorePoint = await addRestorePoint(files, data, source.backupFileName).catch(() => null);
  if (!restorePoint) return STORAGE_FAILURE;

  const storeData = async () => (await synchronizer.synchronizeData())?.target !== 'STORAGE';
  // A point that survives a failed prune is still a valid copy, so the failure is not reported.
  const prunePoints = (point?: RestorePoint) => pruneRestorePoints(files, point).catch(() => {});

  updateData(dataStore, () => nextData);
  if (await storeData()) {
    await prunePoints(source.restorePoint);
    return { ok: true, restorePoint };
  }
  dataStore.setState({ data, buttonIndex, keyMapIndex });
  if (await storeData()) await prunePoints(restorePoint);
  return STORAGE_FAILURE;
}

export async function restoreBackup(
  appState: AppState,
  { backup, fileName, mode }: RestoreRequest,
): Promise<({ ok: true } & RestoreReceipt) | Failure> {
  // Drains the journal, whose entries would otherwise change restored key maps with the same ids.
  await appState.synchronizer.synchronizeData();
  const openableBackup = replaceClashingIds(backup, RESERVED_RECORDS);
  const { data, imported } = applyBackup(appState.dataStore.getState().data, openableBackup, mode);
  const result = await replaceAllData(appState, data, { backupFileName: fileName });
  return result.ok ? { ...result, imported } : result;
}

/** The data that this replaces becomes a restore point itself, so an undo loses no later edits. */
export async function revertToRestorePoint(
  appState: AppState,
  restorePoint: RestorePoint,
): Promise<UpdateResult> {
  await appState.synchronizer.synchronizeData();
  const data = await readRestorePoint(appState.services.files, restorePoint).catch(() => null);
  if (!data) return { ok: false, cause: "The copy of your earlier data couldn't be read." };
  return replaceAllData(appState, data, { restorePoint });
}
