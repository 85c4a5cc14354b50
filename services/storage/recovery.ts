import { omitExistingRecords } from '../common/list';
import type { AppData } from '../model/appData';
import { assignUidsAfter } from '../model/factories';
import type { PrivateFiles } from '../Services';
import { getRecoverableFileName } from './fileNames';
import { SECTIONS } from './storedFormat';

/** Puts the recovered records before those that the user created since the failed read. */
export function addRecoveredData(data: AppData, recoverableData: Partial<AppData>): AppData {
  const { keyMaps, layouts, settings = data.settings } = recoverableData;
  const recoveredData = { ...data, settings };
  if (keyMaps) {
    const lostKeyMaps = omitExistingRecords(keyMaps, data.keyMaps);
    recoveredData.keyMaps = [...lostKeyMaps, ...assignUidsAfter(data.keyMaps, lostKeyMaps)];
  }
  if (layouts)
    recoveredData.layouts = [...omitExistingRecords(layouts, data.layouts), ...data.layouts];
  return recoveredData;
}

export async function deleteRecoverableFiles(files: PrivateFiles): Promise<void> {
  for (const section of SECTIONS) await files.deleteFile(getRecoverableFileName(section));
}
