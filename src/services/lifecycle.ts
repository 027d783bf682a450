import type { Unsubscribe } from './emitter';

export interface Lifecycle {
  /** Calls `listener` when the app enters the foreground or the background. */
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
  /** Sets the work for a background refresh or a silent push. The system task ends when the promise settles. */
  setBackgroundTask(task: () => Promise<void>): void;
}

/** Work that runs outside React, after the store has loaded. */
export interface BackgroundService {
  /** Subscribes to the service's own triggers, such as store changes. Returns the function that stops the service. */
  start(): Unsubscribe;
  /** Brings the service up to date. Called at launch, on foreground and in a background task. Never rejects. */
  refresh(): Promise<void>;
}
