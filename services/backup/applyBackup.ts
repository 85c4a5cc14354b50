import type { AppData } from '../model/appData';
import { assignUidsAfter } from '../model/factories';
import { replaceReferences } from '../model/references';
import {
  assignUniqueChildIds,
  assignUniqueRecordIds,
  type ExistingRecords,
} from './assignUniqueIds';
import type { Backup } from './backup';
import { disableDuplicates } from './disableDuplicates';

export type RestoreMode = 'MERGE' | 'REPLACE';

/** `imported` is the backup with the ids that its records have in `data`. */
type AppliedBackup = { data: AppData; imported: Backup };

/** Gives a new id to each record whose id is in `existing`, and rewrites every reference to it. */
export function replaceClashingIds(backup: Backup, existing: ExistingRecords): Backup {
  const { replacements, keyMaps, layouts } = assignUniqueRecordIds(backup, existing);
  // Key maps that keep their identity keep their cached JSON and parsed params.
  const hasClash = Object.values(replacements).some((newIds) => newIds.size > 0);
  if (!hasClash) return { ...backup, layouts };
  return {
    ...backup,
    keyMaps: keyMaps.map((keyMap) => replaceReferences(keyMap, replacements)),
    layouts,
    notes: backup.notes.map((note) => ({
      ...note,
      keyMapId: replacements.keyMapIds.get(note.keyMapId ?? '') ?? note.keyMapId,
    })),
  };
}

/**
 * Appends the file's records and keeps the current settings. `duplicateCount` is the number of key
 * maps that arrive disabled because `data` has them already.
 */
export function mergeBackup(
  data: AppData,
  file: Backup,
): AppliedBackup & { duplicateCount: number } {
  const { backup, duplicateCount } = disableDuplicates(file, data);
  const imported = replaceClashingIds(backup, data);
  const keyMaps = assignUidsAfter(
    assignUniqueChildIds(imported.keyMaps, data.keyMaps),
    data.keyMaps,
  );
  return {
    data: {
      ...data,
      keyMaps: [...data.keyMaps, ...keyMaps],
      layouts: [...data.layouts, ...imported.layouts],
    },
    imported: { ...imported, keyMaps },
    duplicateCount,
  };
}

function replaceWithBackup(data: AppData, backup: Backup): AppliedBackup {
  // Onboarding records consent given on this phone, so a file can neither grant nor revoke it.
  const { onboardingDone } = data.settings;
  const settings = { ...data.settings, ...backup.settings, onboardingDone };
  return { data: { keyMaps: backup.keyMaps, layouts: backup.layouts, settings }, imported: backup };
}

export function applyBackup(data: AppData, backup: Backup, mode: RestoreMode): AppliedBackup {
  return mode === 'MERGE' ? mergeBackup(data, backup) : replaceWithBackup(data, backup);
}
