import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState as AppLifecycle } from 'react-native';

import { loadAppState, type AppState } from '../services/state/loadAppState';
import { refreshPhoneState, subscribeToPhone } from '../services/state/phoneStore';
import { ServicesContext } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { waitForFrame } from './waitForFrame';

export const AppStateContext = createContext<AppState | undefined>(undefined);
AppStateContext.displayName = 'AppStateContext';

function subscribeStores({ services, phoneStore, synchronizer }: AppState): () => void {
  const unsubscribeFromPhone = subscribeToPhone(phoneStore, services.input);
  const unsubscribeFromChanges = synchronizer.subscribeToChanges();
  const lifecycleSubscription = AppLifecycle.addEventListener('change', (status) => {
    if (status !== 'active') return;
    void refreshPhoneState(phoneStore, services.input);
    void synchronizer.synchronizeData();
  });
  return () => {
    unsubscribeFromPhone();
    unsubscribeFromChanges();
    lifecycleSubscription.remove();
  };
}

/** Holds the stored data and the service's state. Renders `children` once both have loaded. */
export function AppStateProvider({ children }: PropsWithChildren) {
  const services = useRequiredContext(ServicesContext);
  const [appState, setAppState] = useState<AppState>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    loadAppState(services, waitForFrame).then(setAppState, setLoadError);
  }, [services]);

  useEffect(() => appState && subscribeStores(appState), [appState]);

  if (loadError) throw loadError;
  if (!appState) return null;
  return <AppStateContext value={appState}>{children}</AppStateContext>;
}
