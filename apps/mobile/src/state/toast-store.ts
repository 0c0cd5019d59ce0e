import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastContent {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastContent {
  id: number;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast: (content: ToastContent) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let toastCount = 0;
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (content) => {
      toastCount += 1;
      setState({ toast: { ...content, id: toastCount } });
    },
    dismissToast: () => setState({ toast: null }),
  }));
}
