import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppState } from './useAppState';

export function useStorageStatus() {
  return useStore(
    useAppState().dataStore,
    useShallow(({ syncFailure, unreadableSections, recoverableData }) => ({
      syncFailure,
      unreadableSections,
      recoverableData,
    })),
  );
}
