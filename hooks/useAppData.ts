import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppData } from '../services/model/appData';
import { useAppState } from './useAppState';

/** Re-renders when the selected value changes, compared shallowly. */
export function useAppData<Value>(selector: (data: AppData) => Value): Value {
  const selectShallowly = useShallow(selector);
  return useStore(useAppState().dataStore, (state) => selectShallowly(state.data));
}
