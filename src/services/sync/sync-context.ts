import type { Clock } from '@/domain/clock';
import type { Store } from '@/services/store/store';
import type { SyncStore } from './sync-store';

/** What the steps of one sync run share. */
export interface SyncContext {
  store: Store;
  clock: Clock;
  /** Rejects without a request, or discards the response, once the run is cancelled. */
  sendRequest<Result>(request: (syncStore: SyncStore) => Promise<Result>): Promise<Result>;
}
