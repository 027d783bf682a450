import { createEmitter } from '@/services/emitter';
import type { Lifecycle } from '@/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setState(state: 'foreground' | 'background'): void;
  runBackgroundTask(): Promise<void>;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emit } = createEmitter<'foreground' | 'background'>();
  let backgroundTask = (): Promise<void> => Promise.reject(new Error('setBackgroundTask was not called.'));
  return {
    subscribe,
    setState: emit,
    setBackgroundTask(task) {
      backgroundTask = task;
    },
    runBackgroundTask: () => backgroundTask(),
  };
}
