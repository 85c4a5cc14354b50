import { AppStateContext } from '../contexts/AppStateContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { AppState } from '../services/state/loadAppState';

/** Returns the stores without subscribing to them. The result never changes. */
export function useAppState(): AppState {
  return useRequiredContext(AppStateContext);
}
