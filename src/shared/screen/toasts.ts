import { createContext, useContext } from 'react';
import { createObservable, type Observable } from '@/services/emitter';

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Holds the current toast above the screens, so that it survives going back. */
export interface Toasts {
  current: Observable<Toast | null>;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToasts(): Toasts {
  const current = createObservable<Toast | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const hideToast = (): void => current.setValue(null);

  function showToast(toast: Toast): void {
    current.setValue(toast);
    clearTimeout(timer);
    timer = setTimeout(hideToast, TOAST_DURATION_MS);
  }

  return { current, showToast, hideToast };
}

export const ToastsContext = createContext(createToasts());

export function useToasts(): Toasts {
  return useContext(ToastsContext);
}
