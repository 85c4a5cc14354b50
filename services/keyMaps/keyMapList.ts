import { createId } from '../common/createId';
import { omitExistingRecords } from '../common/list';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';
import { replaceReferences } from '../model/references';
import { createTimestamp } from '../model/timestamp';

/** Raises each `uid` that does not exceed the one before it. Other key maps keep their identity. */
function renumberKeyMaps(keyMaps: readonly KeyMap[]): KeyMap[] {
  let previousUid = -Infinity;
  return keyMaps.map((keyMap) => {
    const uid = Math.max(keyMap.uid, previousUid + 1);
    previousUid = uid;
    return uid === keyMap.uid ? keyMap : { ...keyMap, uid };
  });
}

function assignNewIds<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return items.map((item) => ({ ...item, id: createId() }));
}

function copyKeyMap(keyMap: KeyMap, id: string): KeyMap {
  const timestamp = createTimestamp();
  return {
    ...keyMap,
    id,
    name: `${getKeyMapTitle(keyMap)} copy`,
    // Key maps that share a trigger all run, so an enabled copy would undo a toggle.
    enabled: false,
    trigger: { ...keyMap.trigger, keys: assignNewIds(keyMap.trigger.keys) },
    actions: assignNewIds(keyMap.actions),
    constraints: assignNewIds(keyMap.constraints),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function setKeyMapsEnabled(
  keyMaps: readonly KeyMap[],
  ids: ReadonlySet<string>,
  enabled: boolean,
): KeyMap[] {
  const updatedAt = createTimestamp();
  return keyMaps.map((keyMap) =>
    ids.has(keyMap.id) && keyMap.enabled !== enabled ? { ...keyMap, enabled, updatedAt } : keyMap,
  );
}

/** Inserts a disabled copy after each of `ids`. References among the originals move to the copies. */
export function duplicateKeyMaps(keyMaps: readonly KeyMap[], ids: ReadonlySet<string>): KeyMap[] {
  const keyMapIds = new Map([...ids].map((id) => [id, createId()]));
  const replacements = { keyMapIds, layoutIds: new Map(), buttonIds: new Map() };
  return renumberKeyMaps(
    keyMaps.flatMap((keyMap) => {
      const copyId = keyMapIds.get(keyMap.id);
      return copyId
        ? [keyMap, replaceReferences(copyKeyMap(keyMap, copyId), replacements)]
        : keyMap;
    }),
  );
}

/** Puts `deletedKeyMaps` back in their positions, except those whose id exists again. */
export function restoreKeyMaps(
  keyMaps: readonly KeyMap[],
  deletedKeyMaps: readonly KeyMap[],
): KeyMap[] {
  const restoredKeyMaps = omitExistingRecords(deletedKeyMaps, keyMaps);
  return renumberKeyMaps(
    [...restoredKeyMaps, ...keyMaps].sort((first, second) => first.uid - second.uid),
  );
}
