import { useToastState } from '../contexts/ToastContext';

/** Returns a stable `showToast`. A new toast replaces the visible one. */
export function useToast() {
  return useToastState((state) => state.showToast);
}
