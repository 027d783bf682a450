import type { EventSubscription } from 'react-native';
import type { Lifecycle } from '@/services/lifecycle';
import NativeLifecycle from './specs/NativeLifecycle';
import { toUnsubscribe } from './subscription';

let taskSubscription: EventSubscription | undefined;

async function runBackgroundTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
    NativeLifecycle.finishBackgroundTask(taskId, true);
  } catch (error) {
    console.warn('The background task failed.', error);
    NativeLifecycle.finishBackgroundTask(taskId, false);
  }
}

export const lifecycle: Lifecycle = {
  subscribe: (listener) =>
    toUnsubscribe(
      NativeLifecycle.onForegroundChange((isInForeground) => listener(isInForeground ? 'foreground' : 'background')),
    ),
  setBackgroundTask(task) {
    taskSubscription?.remove();
    taskSubscription = NativeLifecycle.onBackgroundTask((taskId) => runBackgroundTask(taskId, task));
    NativeLifecycle.startBackgroundTaskEvents();
  },
};
