import { addRecoveredData, deleteRecoverableFiles } from '../storage/recovery';
import { updateData, type UpdateResult } from './dataStore';
import type { AppState } from './loadAppState';

/**
 * Saves every section, which replaces the unreadable ones, and ends the offer to recover. The
 * copies are deleted only once the save has succeeded; otherwise the next launch offers them again.
 */
export async function endRecovery({ services, dataStore, synchronizer }: AppState): Promise<void> {
  dataStore.setState({ recoverableData: {} });
  updateData(dataStore, ({ keyMaps, layouts, settings }) => ({
    keyMaps: [...keyMaps],
    layouts: [...layouts],
    settings: { ...settings },
  }));
  const failure = await synchronizer.synchronizeData();
  if (failure?.target !== 'STORAGE') await deleteRecoverableFiles(services.files).catch(() => {});
}

export async function recoverData(appState: AppState): Promise<UpdateResult> {
  const { dataStore } = appState;
  const { recoverableData } = dataStore.getState();
  const result = updateData(dataStore, (data) => addRecoveredData(data, recoverableData));
  if (result.ok) await endRecovery(appState);
  return result;
}
