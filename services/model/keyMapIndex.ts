import { getKeyMapTitle, type KeyMap } from './keyMap';
import { getSwitchedLayers } from './references';

/** What one key map needs to know about all the others. */
export type KeyMapIndex = {
  ids: ReadonlySet<string>;
  titlesById: ReadonlyMap<string, string>;
  switchableLayers: ReadonlySet<string>;
};

export function indexKeyMaps(keyMaps: readonly KeyMap[]): KeyMapIndex {
  return {
    ids: new Set(keyMaps.map(({ id }) => id)),
    titlesById: new Map(keyMaps.map((keyMap) => [keyMap.id, getKeyMapTitle(keyMap)])),
    switchableLayers: new Set(keyMaps.flatMap(getSwitchedLayers)),
  };
}

/** Whether replacing `first` with `second` leaves a `KeyMapIndex` as it is. */
export function haveSameIndexEntry(first: KeyMap, second: KeyMap): boolean {
  if (first.id !== second.id || first.name !== second.name) return false;
  if (first.actions === second.actions) return true;
  return (
    getKeyMapTitle(first) === getKeyMapTitle(second) &&
    JSON.stringify(getSwitchedLayers(first)) === JSON.stringify(getSwitchedLayers(second))
  );
}
