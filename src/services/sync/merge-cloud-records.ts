import { createEmptyRecords, toChanges } from '@/domain/changes';
import { RECORD_TYPES, type RecordByType, type RecordType, type Subtask, type Todo } from '@/domain/records';
import { isCloudVersionWinner, isCompletionDifferent, isSameVersion, mergeQueuedTodo } from '@/domain/sync/merge';
import { isExpiredTombstone } from '@/domain/sync/purge';
import { findQueueEntry, isQueued, isTapped } from '@/services/store/sync-queue';
import { decodeRecord, isNewerFormat } from './cloud-format';
import type { SyncContext } from './sync-context';
import { commitSyncState, getSyncState, type SyncState } from './sync-state';
import type { CloudRecord } from './sync-store';

/** Merges `cloudRecords` into the store, in one write with `stateFields`. Skips the records that cannot be read. */
export function mergeCloudRecords(
  { store, clock }: SyncContext,
  cloudRecords: readonly CloudRecord[],
  stateFields: Partial<SyncState> = {},
): void {
  const { records } = store.getState();
  const state = getSyncState(store);
  const now = clock.getInstant();
  const synced = createEmptyRecords();
  const queued = createEmptyRecords();
  const unreconciledTodoIds = new Set(state.unreconciledTodoIds);
  const tappedTodoIds = new Set<string>();

  function mergeRecord<Type extends RecordType>(type: Type, cloud: RecordByType[Type]): void {
    const local = records[type].get(cloud.id);
    const isLocalQueued = isQueued(store, type, cloud.id);
    // Another device may have purged such a tombstone and then imported the record with an earlier `updatedAt`.
    const isPurgeable = local !== undefined && !isLocalQueued && isExpiredTombstone(local, now);
    if (local && isSameVersion(local, cloud)) {
      if (isLocalQueued) synced[type].set(cloud.id, local);
    } else if (isPurgeable || isCloudVersionWinner(local, cloud)) {
      synced[type].set(cloud.id, cloud);
    } else if (local && !isLocalQueued) {
      // Another device filled a re-created zone with an earlier version.
      queued[type].set(cloud.id, local);
    }
  }

  function mergeTodo(cloud: Todo): void {
    const local = records.todos.get(cloud.id);
    const entry = findQueueEntry(store, 'todos', cloud.id);
    if (local && isCompletionDifferent(local, cloud)) unreconciledTodoIds.add(cloud.id);
    if (!local || !entry || isSameVersion(local, cloud)) return mergeRecord('todos', cloud);

    const merged = mergeQueuedTodo(local, cloud, entry.updatedAtBeforeTap);
    if (merged === local) return;
    synced.todos.set(cloud.id, cloud);
    if (merged === cloud) return;
    queued.todos.set(cloud.id, merged);
    if (entry.updatedAtBeforeTap !== undefined) tappedTodoIds.add(cloud.id);
  }

  function mergeSubtask(cloud: Subtask): void {
    mergeRecord('subtasks', cloud);
    const isChanged = synced.subtasks.get(cloud.id) === cloud;
    if (isChanged && isTapped(store, cloud.todoId)) unreconciledTodoIds.add(cloud.todoId);
  }

  const mergeFunctions: { [Type in RecordType]: (cloud: RecordByType[Type]) => void } = {
    todos: mergeTodo,
    subtasks: mergeSubtask,
    tags: (cloud) => mergeRecord('tags', cloud),
    repeatRules: (cloud) => mergeRecord('repeatRules', cloud),
  };

  function mergeType<Type extends RecordType>(type: Type): void {
    for (const cloudRecord of cloudRecords) {
      const cloud = decodeRecord(type, cloudRecord);
      if (cloud) mergeFunctions[type](cloud);
    }
  }

  RECORD_TYPES.forEach(mergeType);
  commitSyncState(
    store,
    {
      ...stateFields,
      unreconciledTodoIds: [...unreconciledTodoIds],
      skippedVersion: getLowestSkippedVersion(cloudRecords, state.skippedVersion),
    },
    { syncedRecords: toChanges(synced), changes: toChanges(queued), tappedTodoIds },
  );
}

function getLowestSkippedVersion(cloudRecords: readonly CloudRecord[], previous: number | null): number | null {
  const versions = cloudRecords.filter(isNewerFormat).map(({ version }) => version);
  return versions.length === 0 ? previous : Math.min(previous ?? Infinity, ...versions);
}
