import { useStore } from 'zustand';

import type { KeyMapIndex } from '../services/model/keyMapIndex';
import { useAppState } from './useAppState';

export function useKeyMapIndex(): KeyMapIndex {
  return useStore(useAppState().dataStore, (state) => state.keyMapIndex);
}
