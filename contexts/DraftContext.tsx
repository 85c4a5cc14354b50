import { createContext, type ReactNode, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { KeyMap } from '../services/model/keyMap';

/** A store, not a value, so that an edit re-renders only the components that select what changed. */
export const DraftContext = createContext<StoreApi<KeyMap> | undefined>(undefined);
DraftContext.displayName = 'DraftContext';

type DraftProviderProps = { initialDraft: KeyMap; children: ReactNode };

export function DraftProvider({ initialDraft, children }: DraftProviderProps) {
  const [store] = useState(() => createStore<KeyMap>(() => initialDraft));
  return <DraftContext value={store}>{children}</DraftContext>;
}
