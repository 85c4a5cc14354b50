import { useCallback, useEffect, useState } from 'react';

import { useToastState, type Toast } from '../contexts/ToastContext';
import { useToast } from './useToast';

/** Like `useToast`, but hides its toasts on unmount. For an Undo that edits a draft. */
export function useScopedToast(): (toast: Toast) => void {
  const showToast = useToast();
  const hideToast = useToastState((state) => state.hideToast);
  const [shownToasts] = useState(() => new Set<Toast>());

  useEffect(() => () => shownToasts.forEach(hideToast), [shownToasts, hideToast]);

  return useCallback(
    (toast) => {
      shownToasts.add(toast);
      showToast(toast);
    },
    [shownToasts, showToast],
  );
}
