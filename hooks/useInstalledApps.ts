import { useStore } from 'zustand';

import type { InstalledApp } from '../services/input/InputService';
import { useAppState } from './useAppState';

/** Returns `undefined` until the list has loaded. */
export function useInstalledApps(): InstalledApp[] | undefined {
  return useStore(useAppState().phoneStore, (state) => state.installedApps);
}
