import { createContext, useContext } from 'react';
import { createObservable, type Observable } from '@/services/emitter';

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
  return { current, showToast: current.setValue, hideToast: () => current.setValue(null) };
}

export const ToastsContext = createContext(createToasts());

export function useToasts(): Toasts {
  return useContext(ToastsContext);
}
