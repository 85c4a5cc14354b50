import type { ActionContext } from '../actions/types';
import { findFirstActionError } from '../model/action';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';
import { indexButtons } from '../model/missingButtons';
import {
  getReferencedKeyMapIds,
  getReferencedLayoutIds,
  type IdReplacements,
} from '../model/references';
import { findUnusableReason } from '../model/unusableKeyMaps';
import { assignUniqueChildIds, assignUniqueRecordIds } from './assignUniqueIds';
import type { Backup } from './backup';
import type { ImportNote } from './importNote';

/** Leaves room for `getNextUid` to stay a safe integer. */
const MAX_UID = 2 ** 52;

/** Sorts by `uid`, with ties in file order, and renumbers unless every `uid` is usable as it is. */
function sortKeyMaps(keyMaps: readonly KeyMap[]): KeyMap[] {
  const sorted = [...keyMaps].sort((first, second) => first.uid - second.uid);
  const isUsable = sorted.every(
    ({ uid }, index) => uid <= MAX_UID && uid !== sorted[index - 1]?.uid,
  );
  return isUsable ? sorted : sorted.map((keyMap, uid) => ({ ...keyMap, uid }));
}

/** `duplicates` has an entry for each id that several records of the file share. */
function findAmbiguousReference(keyMap: KeyMap, duplicates: IdReplacements): string | undefined {
  const buttonIds = keyMap.trigger.keys.flatMap((key) => key.floatingButtonId ?? []);
  const references = [
    ['floating buttons', buttonIds, duplicates.buttonIds],
    ['key maps', keyMap.actions.flatMap(getReferencedKeyMapIds), duplicates.keyMapIds],
    ['layouts', keyMap.actions.flatMap(getReferencedLayoutIds), duplicates.layoutIds],
  ] as const;
  for (const [recordName, ids, duplicateIds] of references) {
    if (ids.some((id) => duplicateIds.has(id))) {
      return `It uses an id that several ${recordName} in the file share. It now uses the first.`;
    }
  }
  return undefined;
}

/** Validation depends on the phone, such as its screen size, so a failure does not refuse a file. */
function findInvalidAction(keyMap: KeyMap, context: ActionContext): string | undefined {
  const error = findFirstActionError(keyMap.actions, context);
  return error && `${error.label}: ${error.message}`;
}

/** Makes ids unique, orders the key maps, and disables each that cannot work as the file says. */
export function normalizeBackup(backup: Backup, context: ActionContext): Backup {
  const sortedKeyMaps = sortKeyMaps(backup.keyMaps);
  const { replacements, layouts, ...records } = assignUniqueRecordIds({
    // Keys, actions and constraints need ids that are unique only within their key map.
    keyMaps: sortedKeyMaps.flatMap((keyMap) => assignUniqueChildIds([keyMap])),
    layouts: backup.layouts,
  });
  const buttons = indexButtons(layouts);
  const notes: ImportNote[] = [...backup.notes];

  const keyMaps = records.keyMaps.map((keyMap) => {
    if (!keyMap.enabled) return keyMap;
    const message =
      findUnusableReason(keyMap, buttons) ??
      findAmbiguousReference(keyMap, replacements) ??
      findInvalidAction(keyMap, context);
    if (!message) return keyMap;
    const subject = getKeyMapTitle(keyMap);
    notes.push({ kind: 'SWITCHED_OFF', subject, keyMapId: keyMap.id, message });
    return { ...keyMap, enabled: false };
  });
  return { ...backup, keyMaps, layouts, notes };
}
