import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ServiceState } from '../services/input/serviceState';
import { useAppState } from './useAppState';

/** Re-renders when the selected value changes, compared shallowly. */
export function useServiceState<Value>(selector: (state: ServiceState) => Value): Value {
  const selectShallowly = useShallow(selector);
  return useStore(useAppState().phoneStore, (state) => selectShallowly(state.serviceState));
}

export function useIsServiceRunning(): boolean {
  return useServiceState((state) => state.accessibility === 'RUNNING');
}
