import { getChangedRecords, type Changes } from '@/domain/changes';
import type { Clock } from '@/domain/clock';
import { RECORD_TYPES, type RecordByType, type Records, type RecordType } from '@/domain/records';
import type { RecordRef, SyncQueueEntry } from '@/services/store/state';
import { getRecordKey } from '@/services/store/storage-format';
import type { Store } from '@/services/store/store';
import { SyncError, type SyncStore } from './sync-store';

/** Half of CloudKit's limit, and few enough records to process without a visible pause. */
export const BATCH_SIZE = 200;

/** What the steps of one sync run share. */
export interface SyncContext {
  store: Store;
  clock: Clock;
  /** Rejects without a request, or discards the response, once the run is cancelled. */
  sendRequest<Result>(request: (syncStore: SyncStore) => Promise<Result>): Promise<Result>;
}

export function findQueueEntry(store: Store, type: RecordType, id: string): SyncQueueEntry | undefined {
  return store.getSyncQueue().get(getRecordKey({ type, id }));
}

/** Whether the to-do's last change is a widget or notification tap that has not been uploaded. */
export function isTapped(store: Store, todoId: string): boolean {
  return findQueueEntry(store, 'todos', todoId)?.updatedAtBeforeTap !== undefined;
}

/** Returns the existing records of `type` among `refs`. */
export function findRecords<Type extends RecordType>(
  records: Records,
  type: Type,
  refs: readonly RecordRef[],
): RecordByType[Type][] {
  return refs.filter((ref) => ref.type === type).flatMap(({ id }) => records[type].get(id) ?? []);
}

export function getRecordRefs(changes: Changes): RecordRef[] {
  return RECORD_TYPES.flatMap((type) => getChangedRecords(changes, type).map(({ id }) => ({ type, id })));
}

/** Calls `processBatch` for consecutive batches of `items`. A batch that exceeds a server limit is halved. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  batchSize: number = BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    try {
      await processBatch(batch);
    } catch (error) {
      if (!(error instanceof SyncError && error.code === 'limitExceeded')) throw error;
      // A single item that is too large is skipped, so that it does not block the others.
      if (batch.length > 1) await processInBatches(batch, processBatch, Math.ceil(batch.length / 2));
    }
  }
}
