import { MS_PER_MINUTE } from '@/domain/calendar';
import type { Clock } from '@/domain/clock';

export const EDIT_DELAY_MS = 1_000;
export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

/** Holds the one timer for the next run. No run is scheduled before the server's retry delay has passed. */
export interface SyncScheduler {
  /** Waits briefly, so that a burst of edits is one upload. */
  scheduleAfterEdit(): void;
  /** Doubles the delay with each consecutive failure. */
  scheduleRetry(retryAfterMs: number | null): void;
  resetBackoff(): void;
  cancelTimer(): void;
  /** If the server's retry delay has not passed, schedules a run for its end and returns true. */
  deferIfThrottled(): boolean;
}

export function createSyncScheduler(clock: Clock, startRun: () => void): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let throttle = { startedAt: 0, durationMs: 0 };

  /** Reads the clock, because timers stop while the app is suspended. A clock that was set back ends the delay. */
  function getRemainingThrottleMs(): number {
    const elapsedMs = clock.getInstant() - throttle.startedAt;
    return elapsedMs < 0 ? 0 : Math.max(0, throttle.durationMs - elapsedMs);
  }

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        throttle = { startedAt: 0, durationMs: 0 };
        startRun();
      },
      Math.max(delayMs, getRemainingThrottleMs()),
    );
  }

  return {
    scheduleAfterEdit: () => scheduleRun(EDIT_DELAY_MS),
    scheduleRetry(retryAfterMs) {
      throttle = { startedAt: clock.getInstant(), durationMs: retryAfterMs ?? 0 };
      scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS));
    },
    resetBackoff() {
      failureCount = 0;
    },
    cancelTimer: () => clearTimeout(timer),
    deferIfThrottled() {
      const isThrottled = getRemainingThrottleMs() > 0;
      if (isThrottled) scheduleRun(0);
      return isThrottled;
    },
  };
}
