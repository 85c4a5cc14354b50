import { useCallback } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { DraftContext } from '../contexts/DraftContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { KeyMap } from '../services/model/keyMap';

/** For event handlers that read the draft with `getState()` and need no subscription. */
export function useDraftStore(): StoreApi<KeyMap> {
  return useRequiredContext(DraftContext);
}

/** Subscribes to part of the key map being edited. `selector` must return a stable reference. */
export function useDraft<Selected>(selector: (draft: KeyMap) => Selected): Selected {
  return useStore(useDraftStore(), selector);
}

export function useUpdateDraft(): (recipe: (draft: KeyMap) => KeyMap) => void {
  const store = useDraftStore();
  return useCallback((recipe) => store.setState(recipe, true), [store]);
}
