import { createContext, use } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const TOAST_DURATION_MS = 5000;

export type ToastRequest = {
  message: string;
  onUndo?: () => void;
  /** The ID of the record that `onUndo` changes. */
  subjectId?: string;
};

export type Toast = ToastRequest & { id: number; expiresAtMs: number };

export type ToastController = {
  store: StoreApi<{ toast: Toast | null }>;
  /** Replaces the current toast, and hides the new one after TOAST_DURATION_MS. */
  showToast: (request: ToastRequest) => void;
  hideToast: () => void;
};

export function createToastController(): ToastController {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let toastCount = 0;

  function hideToast(): void {
    clearTimeout(timeoutId);
    store.setState({ toast: null });
  }

  function showToast(request: ToastRequest): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    toastCount += 1;
    const expiresAtMs = Date.now() + TOAST_DURATION_MS;
    store.setState({ toast: { ...request, id: toastCount, expiresAtMs } });
    AccessibilityInfo.announceForAccessibility(request.message);
  }

  return { store, showToast, hideToast };
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastContext provider');
  return controller;
}
