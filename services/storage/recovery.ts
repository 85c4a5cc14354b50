import type { AppData } from '../model/appData';
import { getNextUid } from '../model/factories';
import type { PrivateFiles } from '../Services';
import { getRecoverableFileName } from './fileNames';
import { SECTIONS } from './storedFormat';

function findLostRecords<Item extends { id: string }>(copies: Item[], records: Item[]): Item[] {
  const ids = new Set(records.map(({ id }) => id));
  return copies.filter(({ id }) => !ids.has(id));
}

/** Puts the recovered records before those that the user created since the failed read. */
export function addRecoveredData(data: AppData, recoverableData: Partial<AppData>): AppData {
  const { keyMaps, layouts, settings = data.settings } = recoverableData;
  const recoveredData = { ...data, settings };
  if (keyMaps) {
    const lostKeyMaps = findLostRecords(keyMaps, data.keyMaps);
    const firstUid = getNextUid(lostKeyMaps);
    const newKeyMaps = data.keyMaps.map((keyMap, index) => ({ ...keyMap, uid: firstUid + index }));
    recoveredData.keyMaps = [...lostKeyMaps, ...newKeyMaps];
  }
  if (layouts) recoveredData.layouts = [...findLostRecords(layouts, data.layouts), ...data.layouts];
  return recoveredData;
}

export async function deleteRecoverableFiles(files: PrivateFiles): Promise<void> {
  for (const section of SECTIONS) await files.deleteFile(getRecoverableFileName(section));
}
