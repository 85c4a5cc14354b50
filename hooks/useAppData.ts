import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppData } from '../services/model/appData';
import type { KeyMap } from '../services/model/keyMap';
import { useAppState } from './useAppState';

/** Re-renders when the selected value changes, compared shallowly. */
export function useAppData<Value>(selector: (data: AppData) => Value): Value {
  const selectShallowly = useShallow(selector);
  return useStore(useAppState().dataStore, (state) => selectShallowly(state.data));
}

/** Compares by identity, because a shallow comparison visits every key map. */
export function useKeyMaps(): KeyMap[] {
  return useStore(useAppState().dataStore, ({ data }) => data.keyMaps);
}

/** Returns `undefined` once the key map is deleted. */
export function useKeyMap(keyMapId: string): KeyMap | undefined {
  return useAppData(({ keyMaps }) => keyMaps.find(({ id }) => id === keyMapId));
}
