import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { Problem } from '../problems/problem';
import type { Backup } from './backup';
import type { ImportNote } from './importNote';
import { getSensitiveEffect } from './sensitiveActions';

export type KeyMapEntry = {
  keyMap: KeyMap;
  notes: ImportNote[];
  sensitiveActions: Action[];
  problems: Problem[];
};

export type BackupEntries = {
  /** The key maps that have a note, a sensitive action or a problem. */
  flaggedEntries: KeyMapEntry[];
  unflaggedEntries: KeyMapEntry[];
  /** The notes about layouts, the file as a whole, and key maps that were left out. */
  generalNotes: ImportNote[];
};

function isFlagged({ notes, sensitiveActions, problems }: KeyMapEntry): boolean {
  return notes.length + sensitiveActions.length + problems.length > 0;
}

/** Groups a backup's contents for its preview or its report. */
export function groupBackupEntries(
  backup: Backup,
  findProblems?: (keyMap: KeyMap) => Problem[],
): BackupEntries {
  const entries = backup.keyMaps.map((keyMap): KeyMapEntry => ({
    keyMap,
    notes: [],
    sensitiveActions: keyMap.actions.filter(getSensitiveEffect),
    problems: findProblems?.(keyMap) ?? [],
  }));
  const notesByKeyMapId = new Map(entries.map(({ keyMap, notes }) => [keyMap.id, notes]));
  const generalNotes: ImportNote[] = [];
  for (const note of backup.notes) {
    (notesByKeyMapId.get(note.keyMapId ?? '') ?? generalNotes).push(note);
  }
  return {
    flaggedEntries: entries.filter(isFlagged),
    unflaggedEntries: entries.filter((entry) => !isFlagged(entry)),
    generalNotes,
  };
}
