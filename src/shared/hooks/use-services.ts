import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import type { Day } from '@/domain/clock';
import type { Observable } from '@/services/emitter';
import type { Services } from '@/services/services';
import type { StoreState } from '@/services/store/state';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders when the selected value changes. Two arrays with the same items count as the same value. */
export function useStoreSelector<Value>(select: (state: StoreState) => Value): Value {
  const { store } = useServices();
  return useSyncExternalStoreWithSelector(store.subscribe, store.getState, null, select, isSameSelection);
}

export function useToday(): Day {
  return useObservable(useServices().today);
}

function isSameSelection(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
