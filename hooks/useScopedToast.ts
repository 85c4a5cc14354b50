import { useCallback, useEffect, useRef } from 'react';

import { useToastState, type Toast } from '../contexts/ToastContext';
import { useToast } from './useToast';

/** Like `useToast`, but hides the toast on unmount. For an Undo that edits a draft. */
export function useScopedToast(): (toast: Toast) => void {
  const showToast = useToast();
  const hideToast = useToastState((state) => state.hideToast);
  const lastToastRef = useRef<Toast>(undefined);

  useEffect(
    () => () => {
      if (lastToastRef.current) hideToast(lastToastRef.current);
    },
    [hideToast],
  );

  return useCallback(
    (toast) => {
      lastToastRef.current = toast;
      showToast(toast);
    },
    [showToast],
  );
}
