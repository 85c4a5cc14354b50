import { useStore } from 'zustand';

import { LogContext, type LogState } from '../contexts/LogContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import { getErrorMessage } from '../services/common/errorMessage';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useLog<Selected>(selector: (state: LogState) => Selected): Selected {
  return useStore(useRequiredContext(LogContext), selector);
}

/** Also clears the service's copy, which would otherwise return at the next app start. */
export function useClearLog(): () => void {
  const { input } = useServices();
  const clearCards = useLog((state) => state.clearCards);
  const showToast = useToast();
  return () =>
    input
      .clearLog()
      .then(clearCards, (error) =>
        showToast({ title: "Couldn't clear the log", message: getErrorMessage(error) }),
      );
}
