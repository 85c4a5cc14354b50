import { useStore } from 'zustand';

import type { ButtonIndex } from '../services/model/missingButtons';
import { useAppState } from './useAppState';

export function useButtonIndex(): ButtonIndex {
  return useStore(useAppState().dataStore, (state) => state.buttonIndex);
}
