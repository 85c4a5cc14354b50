import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { followLog } from '../services/input/followLog';
import { appendEntries } from '../services/log/appendEntries';
import type { KeyMapSource, LogCard } from '../services/log/logCard';
import type { KeyMap } from '../services/model/keyMap';
import type { LogEntry } from '../services/model/logEntry';
import { AppStateContext } from './AppStateContext';
import { useRequiredContext } from './useRequiredContext';

export type LogState = {
  /** Newest first. */
  cards: LogCard[];
  /** Names the entries of a test, whose actions may never have been saved. */
  testedDraft: KeyMap | undefined;
  setTestedDraft(draft: KeyMap): void;
  addEntries(entries: LogEntry[]): void;
  clearCards(): void;
};

function createLogStore(getStoredKeyMaps: () => readonly KeyMap[]) {
  return createStore<LogState>((set, get) => {
    const source: KeyMapSource = {
      getStoredKeyMap: (keyMapId) => getStoredKeyMaps().find(({ id }) => id === keyMapId),
      getTestedDraft(keyMapId) {
        const { testedDraft } = get();
        return testedDraft?.id === keyMapId ? testedDraft : undefined;
      },
    };
    return {
      cards: [],
      testedDraft: undefined,
      setTestedDraft: (testedDraft) => set({ testedDraft }),
      addEntries: (entries) => set({ cards: appendEntries(get().cards, entries, source) }),
      clearCards: () => set({ cards: [] }),
    };
  });
}

export const LogContext = createContext<StoreApi<LogState> | undefined>(undefined);
LogContext.displayName = 'LogContext';

/** Follows the log from app start, so that a card keeps a key map that is deleted later. */
export function LogProvider({ children }: PropsWithChildren) {
  const { services, dataStore } = useRequiredContext(AppStateContext);
  const [store] = useState(() => createLogStore(() => dataStore.getState().data.keyMaps));

  useEffect(() => {
    const subscription = followLog(services.input, store.getState().addEntries);
    return () => subscription.remove();
  }, [services, store]);

  return <LogContext value={store}>{children}</LogContext>;
}
