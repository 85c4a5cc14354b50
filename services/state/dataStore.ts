import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';
import { haveSameIndexEntry, indexKeyMaps, type KeyMapIndex } from '../model/keyMapIndex';
import { findLimitViolation } from '../model/limitViolation';
import { indexButtons, type ButtonIndex } from '../model/missingButtons';
import { disableUnusableKeyMaps } from '../model/unusableKeyMaps';
import type { LoadedData } from '../storage/loadStoredData';
import type { Section } from '../storage/storedFormat';
import { findInvalidChange, haveSameNestedFields, omitIdentical } from './findInvalidChange';

/** Each failed attempt creates a new object. */
export type SyncFailure = { target: 'STORAGE' | 'SERVICE' };

export type DataState = {
  data: AppData;
  buttonIndex: ButtonIndex;
  /** Keeps its identity while its content is unchanged. */
  keyMapIndex: KeyMapIndex;
  /** The sections that could not be read at launch. */
  unreadableSections: Section[];
  recoverableData: Partial<AppData>;
  syncFailure?: SyncFailure;
};

export type DataStore = StoreApi<DataState>;

export type DataRecipe = (data: AppData) => AppData;

/** `cause` is shown to the user. */
export type UpdateResult = { ok: true } | { ok: false; cause: string };

export function createDataStore({
  data,
  unreadableSections,
  recoverableData,
}: LoadedData): DataStore {
  return createStore<DataState>(() => ({
    data,
    buttonIndex: indexButtons(data.layouts),
    keyMapIndex: indexKeyMaps(data.keyMaps),
    unreadableSections,
    recoverableData,
  }));
}

function areListsEquivalent(
  first: readonly KeyMap[],
  second: readonly KeyMap[],
  areEquivalent: (first: KeyMap, second: KeyMap) => boolean,
): boolean {
  return (
    first.length === second.length &&
    first.every(
      (keyMap, index) => keyMap === second[index] || areEquivalent(keyMap, second[index]!),
    )
  );
}

function haveSameContent(first: KeyMap, second: KeyMap): boolean {
  return (
    first.id === second.id && first.name === second.name && haveSameNestedFields(first, second)
  );
}

/** Applies `recipe`, which must not mutate its argument, unless the result is invalid or too large. */
export function updateData(store: DataStore, recipe: DataRecipe): UpdateResult {
  const state = store.getState();
  const data = recipe(state.data);
  // Switches change no size, and the size of the previous key maps is cached.
  const hasSameSize = areListsEquivalent(state.data.keyMaps, data.keyMaps, haveSameContent);
  const measuredData = hasSameSize ? { ...data, keyMaps: state.data.keyMaps } : data;
  const cause = findLimitViolation(measuredData) ?? findInvalidChange(state.data, data);
  if (cause) return { ok: false, cause };

  const hasSameLayouts = data.layouts === state.data.layouts;
  if (hasSameLayouts && data.keyMaps === state.data.keyMaps) {
    store.setState({ data });
    return { ok: true };
  }

  const buttonIndex = hasSameLayouts ? state.buttonIndex : indexButtons(data.layouts);
  // A button that can still be recovered was not deleted, so its key maps keep their switch.
  const recoverableButtons = indexButtons(state.recoverableData.layouts ?? []);
  const knownButtons = new Map([...recoverableButtons, ...buttonIndex]);
  const uncheckedKeyMaps = hasSameLayouts
    ? omitIdentical(data.keyMaps, state.data.keyMaps)
    : data.keyMaps;
  const keyMaps = disableUnusableKeyMaps(data.keyMaps, knownButtons, uncheckedKeyMaps);
  const keyMapIndex = areListsEquivalent(state.data.keyMaps, data.keyMaps, haveSameIndexEntry)
    ? state.keyMapIndex
    : indexKeyMaps(data.keyMaps);

  store.setState({ data: { ...data, keyMaps }, buttonIndex, keyMapIndex });
  return { ok: true };
}
