import { applyChanges, buildChanges, getChangedRecords, type Changes } from '@/domain/changes';
import { RECORD_TYPES, type BaseRecord, type Records, type RecordType } from '@/domain/records';
import { createObservable, type Observable, type Unsubscribe } from '@/services/emitter';
import type { Commit, MetadataKey, RecordRef, StoreState, SyncQueueEntry } from './state';
import {
  decodeStore,
  ENTITLEMENT_KEY,
  getMetadataKey,
  getRecordKey,
  SETTINGS_KEY,
  type StoredRecord,
} from './storage-format';
import { createWriteBuffer, type KeyValueStorage } from './write-buffer';

export interface Store {
  getState(): StoreState;
  /** A live view of the records that wait for upload, by `getRecordKey`. */
  getSyncQueue(): ReadonlyMap<string, SyncQueueEntry>;
  getMetadata<Value>(key: MetadataKey<Value>): Value;
  /** Calls `listener` after each commit. */
  subscribe(listener: () => void): Unsubscribe;
  /** Updates the state at once and starts the write. `hasWriteFailed` reports a failure. */
  commit(commit: Commit): void;
  /** Resolves when every earlier commit is on disk. Retries a failed write, and rejects if it fails again. */
  flush(): Promise<void>;
  /** Starts `flush` without waiting for it. */
  startWrite(): void;
  hasWriteFailed: Observable<boolean>;
}

/** Rejects if `storage` cannot be read, so that an empty store never replaces existing data. */
export async function openStore(storage: KeyValueStorage): Promise<Store> {
  const contents = decodeStore(await storage.getMany(await storage.getAllKeys()));
  const { syncQueue, metadata } = contents;
  const state = createObservable(contents.state);
  const buffer = createWriteBuffer(storage);

  function stageRecord(type: RecordType, record: BaseRecord, queued?: StoredRecord['queued']): void {
    const ref = { type, id: record.id };
    const key = getRecordKey(ref);
    if (queued) syncQueue.set(key, { ...ref, ...queued });
    else syncQueue.delete(key);
    buffer.setValue(key, { record, queued } satisfies StoredRecord);
  }

  /** An occurrence that one commit both creates and taps has no stored version, and was stamped with `createdAt`. */
  function getUpdatedAtBeforeTap(todoId: string, syncedRecords: Changes, changes: Changes): number | undefined {
    const findTodo = ({ todos }: Changes) => todos?.find(({ id }) => id === todoId);
    const entry = syncQueue.get(getRecordKey({ type: 'todos', id: todoId }));
    const previous = findTodo(syncedRecords) ?? state.getValue().records.todos.get(todoId);
    return entry?.updatedAtBeforeTap ?? previous?.updatedAt ?? findTodo(changes)?.createdAt;
  }

  function stageRecords({ changes = {}, tappedTodoIds, syncedRecords = {}, purgedRecords = [] }: Commit): Records {
    for (const key of purgedRecords.map(getRecordKey)) {
      syncQueue.delete(key);
      buffer.removeValue(key);
    }
    for (const type of RECORD_TYPES) {
      for (const record of getChangedRecords(syncedRecords, type)) stageRecord(type, record);
      for (const record of getChangedRecords(changes, type)) {
        const updatedAtBeforeTap = tappedTodoIds?.has(record.id)
          ? getUpdatedAtBeforeTap(record.id, syncedRecords, changes)
          : undefined;
        stageRecord(type, record, { updatedAtBeforeTap });
      }
    }
    const remaining = removeRecords(state.getValue().records, purgedRecords);
    return applyNewVersions(applyNewVersions(remaining, syncedRecords), changes);
  }

  function startWrite(): void {
    // `hasWriteFailed` reports the rejection.
    buffer.flush().catch(() => undefined);
  }

  function commit(update: Commit): void {
    const next = { ...state.getValue(), records: stageRecords(update) };
    if (update.settings) {
      next.settings = { ...next.settings, ...update.settings };
      buffer.setValue(SETTINGS_KEY, next.settings);
    }
    if (update.entitlement) {
      next.entitlement = update.entitlement;
      buffer.setValue(ENTITLEMENT_KEY, next.entitlement);
    }
    for (const { name, value } of update.metadata ?? []) {
      metadata.set(getMetadataKey(name), value);
      buffer.setValue(getMetadataKey(name), value);
    }
    startWrite();
    state.setValue(next);
  }

  return {
    getState: state.getValue,
    getSyncQueue: () => syncQueue,
    getMetadata: <Value>({ name, defaultValue }: MetadataKey<Value>) =>
      (metadata.get(getMetadataKey(name)) as Value | undefined) ?? defaultValue,
    subscribe: state.subscribe,
    commit,
    flush: buffer.flush,
    startWrite,
    hasWriteFailed: buffer.hasFailed,
  };
}

/** A record that only enters or leaves the sync queue keeps its table's identity, so no screen renders again. */
function applyNewVersions(records: Records, changes: Changes): Records {
  const newVersions = buildChanges((type) =>
    getChangedRecords(changes, type).filter((record) => record !== records[type].get(record.id)),
  );
  return applyChanges(records, newVersions);
}

function removeRecords(records: Records, refs: readonly RecordRef[]): Records {
  if (refs.length === 0) return records;
  const keys = new Set(refs.map(getRecordKey));
  const filterTable = <T>(type: RecordType, table: ReadonlyMap<string, T>) =>
    new Map([...table].filter(([id]) => !keys.has(getRecordKey({ type, id }))));
  return {
    todos: filterTable('todos', records.todos),
    subtasks: filterTable('subtasks', records.subtasks),
    tags: filterTable('tags', records.tags),
    repeatRules: filterTable('repeatRules', records.repeatRules),
  };
}
