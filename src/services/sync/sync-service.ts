import type { Clock } from '@/domain/clock';
import { createObservable, type Observable, type Unsubscribe } from '@/services/emitter';
import type { BackgroundService, Lifecycle } from '@/services/lifecycle';
import { createSerialTask } from '@/services/serial-task';
import type { Store } from '@/services/store/store';
import { runSync } from './run-sync';
import type { SyncContext } from './sync-context';
import { createSyncScheduler } from './sync-scheduler';
import { commitSyncState, getSyncState } from './sync-state';
import { getFailureStatus, isActionStatus, type SyncStatus } from './sync-status';
import { SyncError, type SyncEvent, type SyncStore } from './sync-store';

export interface SyncService extends BackgroundService {
  status: Observable<SyncStatus>;
  /** Edits keep entering the queue while sync is off. */
  setEnabled(isEnabled: boolean): void;
  /** Resumes from `accountChanged` or `cloudDataDeleted`: merges this device's records with the current account's. */
  confirmUpload(): void;
}

interface SyncDependencies {
  store: Store;
  clock: Clock;
  lifecycle: Lifecycle;
  syncStore: SyncStore;
}

export function createSyncService({ store, clock, lifecycle, syncStore }: SyncDependencies): SyncService {
  const isEnabled = () => store.getState().settings.syncEnabled;
  const hasQueuedRecords = () => store.getSyncQueue().size > 0;
  const status = createObservable<SyncStatus>(isEnabled() ? 'syncing' : 'off');
  const refresh = createSerialTask(performRun);
  const scheduler = createSyncScheduler(clock, refresh);
  let currentRun = { isCancelled: false };
  let isStopped = false;

  function createContext(run: typeof currentRun): SyncContext {
    function throwIfCancelled(): void {
      if (run.isCancelled) throw new Error('The sync run was cancelled.');
    }
    async function sendRequest<Result>(request: (syncStore: SyncStore) => Promise<Result>): Promise<Result> {
      throwIfCancelled();
      return request(syncStore).finally(throwIfCancelled);
    }
    return { store, clock, sendRequest };
  }

  async function performRun(): Promise<void> {
    if (isStopped || !isEnabled()) return;
    if (scheduler.deferIfThrottled()) return setProgressStatus('waiting');
    const run = { isCancelled: false };
    currentRun = run;
    scheduler.cancelTimer();
    setProgressStatus('syncing');
    try {
      const outcome = await runSync(createContext(run));
      if (run.isCancelled) return;
      scheduler.resetBackoff();
      if (outcome === 'synced') recordSuccess();
      else status.setValue(outcome);
      await store.flush();
    } catch (error) {
      if (!run.isCancelled) recordFailure(error);
    }
  }

  /** A status that asks the user to act stays until a run has shown that it is over, so its hint does not flicker. */
  function setProgressStatus(value: 'syncing' | 'waiting'): void {
    if (!isActionStatus(status.getValue())) status.setValue(value);
  }

  function recordSuccess(): void {
    store.commit({ settings: { lastSyncAt: clock.getInstant() } });
    if (hasQueuedRecords()) scheduler.scheduleAfterEdit();
    else scheduler.cancelTimer();
    status.setValue(hasQueuedRecords() ? 'syncing' : 'synced');
  }

  function recordFailure(error: unknown): void {
    if (!(error instanceof SyncError)) console.warn('The sync run failed outside the sync store.', error);
    status.setValue(getFailureStatus(error));
    // Signing in emits an event, so that state needs no timer.
    if (status.getValue() === 'signedOut') return;
    scheduler.scheduleRetry(error instanceof SyncError ? error.retryAfterMs : null);
  }

  function cancelRun(): void {
    currentRun.isCancelled = true;
    scheduler.cancelTimer();
  }

  function restartSync(): void {
    cancelRun();
    scheduler.resetBackoff();
    status.setValue(isEnabled() ? 'syncing' : 'off');
    void refresh();
  }

  function handleSyncEvent(event: SyncEvent): void {
    if (event === 'accountChanged') restartSync();
    else void refresh();
  }

  function subscribeToEdits(): Unsubscribe {
    let { records } = store.getState();
    return store.subscribe(() => {
      const hasChanged = records !== store.getState().records;
      records = store.getState().records;
      if (!hasChanged || !hasQueuedRecords() || !isEnabled()) return;
      if (status.getValue() === 'synced') status.setValue('syncing');
      scheduler.scheduleAfterEdit();
    });
  }

  return {
    status,
    refresh,
    start() {
      isStopped = false;
      const subscriptions = [
        subscribeToEdits(),
        syncStore.subscribe(handleSyncEvent),
        // The edit timer does not fire while the app is suspended.
        lifecycle.subscribe((state) => void (state === 'background' && hasQueuedRecords() && refresh())),
      ];
      return () => {
        isStopped = true;
        cancelRun();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    setEnabled(syncEnabled) {
      store.commit({ settings: { syncEnabled } });
      restartSync();
    },
    confirmUpload() {
      const { currentAccountId } = getSyncState(store);
      commitSyncState(store, { accountId: currentAccountId, zone: 'pending', generation: null, token: null });
      restartSync();
    },
  };
}
