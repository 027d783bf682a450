import type { RecordType } from '@/domain/records';
import type { SyncQueueEntry } from './state';
import { getRecordKey } from './storage-format';
import type { Store } from './store';

export function findQueueEntry(store: Store, type: RecordType, id: string): SyncQueueEntry | undefined {
  return store.getSyncQueue().get(getRecordKey({ type, id }));
}

export function isQueued(store: Store, type: RecordType, id: string): boolean {
  return findQueueEntry(store, type, id) !== undefined;
}

/** Whether the to-do's last change is a widget or notification tap that has not been uploaded. */
export function isTapped(store: Store, todoId: string): boolean {
  return findQueueEntry(store, 'todos', todoId)?.updatedAtBeforeTap !== undefined;
}
