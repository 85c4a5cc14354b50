import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppData } from '../model/appData';
import { findLimitViolation } from '../model/limitViolation';
import { indexButtons, type ButtonIndex } from '../model/missingButtons';
import { disableUnusableKeyMaps } from '../model/unusableKeyMaps';
import type { LoadedData } from '../storage/loadStoredData';
import type { Section } from '../storage/storedFormat';
import { findInvalidChange } from './findInvalidChange';

/** Each failed attempt creates a new object. */
export type SyncFailure = { target: 'STORAGE' | 'SERVICE' };

export type DataState = {
  data: AppData;
  buttonIndex: ButtonIndex;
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
    unreadableSections,
    recoverableData,
  }));
}

/** Applies `recipe`, which must not mutate its argument, unless the result is invalid or too large. */
export function updateData(store: DataStore, recipe: DataRecipe): UpdateResult {
  const state = store.getState();
  const data = recipe(state.data);
  const cause = findLimitViolation(data) ?? findInvalidChange(state.data, data);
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
  const usableData = { ...data, keyMaps: disableUnusableKeyMaps(data.keyMaps, knownButtons) };

  store.setState({ data: usableData, buttonIndex });
  return { ok: true };
}
