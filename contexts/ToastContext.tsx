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
  /** The toasts with an Undo that other such toasts have replaced in turn, oldest first. */
  replacedToasts: Toast[];
  /** The open modals, bottom first. Each is its own window, so the top one draws the toast. */
  modalIds: string[];
  showToast(toast: Toast): void;
  /** Does nothing if another toast has replaced `toast`. */
  hideToast(toast: Toast): void;
  /** Hides the toast and performs its action. The toast that it replaced shows again. */
  performToastAction(): void;
  /** Returns the function that unregisters the modal. */
  registerModal(modalId: string): () => void;
};

function hasUndo(toast: Toast): boolean {
  return toast.action?.label === 'Undo';
}

function createToastStore() {
  return createStore<ToastState>((set, get) => ({
    toast: undefined,
    replacedToasts: [],
    modalIds: [],
    showToast(newToast) {
      const { toast, replacedToasts } = get();
      const keepsUndo = toast && hasUndo(toast) && hasUndo(newToast);
      set({ toast: newToast, replacedToasts: keepsUndo ? [...replacedToasts, toast] : [] });
    },
    hideToast: (toast) => set((state) => (state.toast === toast ? { toast: undefined } : state)),
    performToastAction() {
      const { toast, replacedToasts } = get();
      set({ toast: replacedToasts.at(-1), replacedToasts: replacedToasts.slice(0, -1) });
      toast?.action?.onPress();
    },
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
