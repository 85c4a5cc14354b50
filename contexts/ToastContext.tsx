import { createContext, useState, type PropsWithChildren } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

export type Toast = {
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
};

type ToastState = {
  toast: Toast | undefined;
  /** The open modals, bottom first. Each is its own window, so the top one draws the toast. */
  modalIds: string[];
  showToast(toast: Toast): void;
  /** Does nothing if another toast has replaced `toast`. */
  hideToast(toast: Toast): void;
  /** Returns the function that unregisters the modal. */
  registerModal(modalId: string): () => void;
};

function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: undefined,
    modalIds: [],
    showToast: (toast) => set({ toast }),
    hideToast: (toast) => set((state) => (state.toast === toast ? { toast: undefined } : state)),
    registerModal(modalId) {
      set(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
      return () => set(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
    },
  }));
}

const ToastContext = createContext<StoreApi<ToastState> | undefined>(undefined);
ToastContext.displayName = 'ToastContext';

export function ToastProvider({ children }: PropsWithChildren) {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<Selected>(selector: (state: ToastState) => Selected): Selected {
  return useStore(useRequiredContext(ToastContext), selector);
}
