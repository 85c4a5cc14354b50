import { getConstraintIdentity } from '../constraints/constraintIdentity';
import type { AppData } from '../model/appData';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';
import { indexButtons, type ButtonIndex } from '../model/missingButtons';
import { getReferencedKeyMapIds } from '../model/references';
import { getKeyIdentity, type Trigger, type TriggerKey } from '../model/trigger';
import type { Backup } from './backup';

/** A merged button gets a new id, so buttons are compared by label and position. */
function getKeySignature(key: TriggerKey, buttons: ButtonIndex): string {
  const button = buttons.get(key.floatingButtonId ?? '');
  const input = button
    ? [button.label, button.xPct, button.yPct]
    : [getKeyIdentity(key), key.deviceId];
  return JSON.stringify([input, key.clickType]);
}

/** Omits the timings: one press fires both of two triggers that differ only in those. */
function getTriggerSignature({ keys, mode, pressCount }: Trigger, buttons: ButtonIndex): string {
  const keySignatures = keys.map((key) => getKeySignature(key, buttons));
  const presses = mode === 'PARALLEL' ? keySignatures.sort().join('+') : keySignatures.join();
  return `${pressCount}*${presses}`;
}

function getBehaviorSignature({ actions, constraints, constraintMode }: KeyMap): string {
  return JSON.stringify([
    actions.map(({ type, params }) => [type, params]),
    constraints.map(getConstraintIdentity).sort(),
    constraints.length > 1 && constraintMode,
  ]);
}

/**
 * Key maps that share a signature are duplicates. They have the same trigger, and either the same
 * actions and constraints or, if one was edited after the backup, the same id.
 */
function getSignatures(keyMap: KeyMap, buttons: ButtonIndex): string[] {
  const trigger = getTriggerSignature(keyMap.trigger, buttons);
  return [`${trigger} behavior:${getBehaviorSignature(keyMap)}`, `${trigger} id:${keyMap.id}`];
}

function findDuplicateIds(backup: Backup, data: AppData): Set<string> {
  const existingButtons = indexButtons(data.layouts);
  const existingSignatures = new Set(
    data.keyMaps.flatMap((keyMap) => getSignatures(keyMap, existingButtons)),
  );
  const buttons = indexButtons(backup.layouts);
  const isDuplicate = (keyMap: KeyMap) =>
    getSignatures(keyMap, buttons).some((signature) => existingSignatures.has(signature));
  return new Set(backup.keyMaps.filter(isDuplicate).map(({ id }) => id));
}

function findDisableReason(
  { id, actions }: KeyMap,
  duplicateIds: ReadonlySet<string>,
): string | undefined {
  if (duplicateIds.has(id)) {
    return "You already have this key map, or a version of it. The copy is off so that they don't both run.";
  }
  const switchesDuplicate = actions
    .filter(({ type }) => type === 'KEYMAP_ENABLE')
    .flatMap(getReferencedKeyMapIds)
    .some((targetId) => duplicateIds.has(targetId));
  return switchesDuplicate
    ? 'It enables or disables the copy of a key map that you already have. Choose yours in that action, then turn it on.'
    : undefined;
}

/**
 * Disables, with a note, each key map of `backup` that duplicates one in `data` or switches such a
 * duplicate. Key maps that share a trigger all run (rule 10), so an enabled copy would undo a
 * toggle. A disabled original counts too, because a macro can enable it. `backup` must still have
 * the file's ids.
 */
export function disableDuplicates(
  backup: Backup,
  data: AppData,
): { backup: Backup; duplicateCount: number } {
  const duplicateIds = findDuplicateIds(backup, data);
  const notes = [...backup.notes];
  const keyMaps = backup.keyMaps.map((keyMap) => {
    const message = keyMap.enabled && findDisableReason(keyMap, duplicateIds);
    if (!message) return keyMap;
    const subject = getKeyMapTitle(keyMap);
    notes.push({ kind: 'SWITCHED_OFF', subject, keyMapId: keyMap.id, message });
    return { ...keyMap, enabled: false };
  });
  return { backup: { ...backup, keyMaps, notes }, duplicateCount: duplicateIds.size };
}
