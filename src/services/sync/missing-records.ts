// Decides what happens to local records that are not in the cloud, and purges old tombstones.
import { buildChanges } from '@/domain/changes';
import { findExpiredRecords, findObsoleteRecords, isRecent, type RecordPredicate } from '@/domain/sync/purge';
import type { RecordRef } from '@/services/store/state';
import type { Store } from '@/services/store/store';
import { isQueued } from '@/services/store/sync-queue';
import { processInBatches } from './batches';
import { getCloudId } from './cloud-format';
import { findRecords, getRecordRefs } from './record-refs';
import type { SyncContext } from './sync-context';
import { commitSyncState, getSyncState } from './sync-state';

/**
 * A record that is missing from the generation that held it was purged by another device. In any other generation the
 * zone was emptied or replaced, so nothing is removed and every missing record is uploaded again.
 */
export async function resolveMissingRecords({ store, clock }: SyncContext): Promise<void> {
  const { generation, fetchedGeneration, fetchedAt, missingIds } = getSyncState(store);
  if (missingIds.length === 0 && generation === fetchedGeneration) return;

  const missingIdSet = new Set(missingIds);
  const isMissing: RecordPredicate = (type, { id }) => missingIdSet.has(getCloudId(type, id));
  if (generation !== null && generation === fetchedGeneration) {
    const hasFetchedRecently = isRecent(fetchedAt, clock.getInstant());
    const obsolete = findObsoleteRecords(
      store.getState().records,
      isMissing,
      createQueuePredicate(store),
      hasFetchedRecently,
    );
    store.commit({ purgedRecords: getRecordRefs(obsolete) });
  }
  await store.flush();

  const { records } = store.getState();
  const needsQueueing: RecordPredicate = (type, record) => !isQueued(store, type, record.id) && isMissing(type, record);
  const refs = getRecordRefs(
    buildChanges((type) => [...records[type].values()].filter((record) => needsQueueing(type, record))),
  );
  await processInBatches(refs, (batch) => queueRecords(store, batch));
  commitSyncState(store, { generation: fetchedGeneration, missingIds: [] });
}

export async function purgeExpiredRecords(context: SyncContext): Promise<void> {
  const { store, clock, sendRequest } = context;
  const expired = findExpiredRecords(store.getState().records, createQueuePredicate(store), clock.getInstant());
  // To-dos go last: after an interruption, their tombstones still lead to the remaining subtasks.
  const cloudIds = getRecordRefs(expired)
    .reverse()
    .map(({ type, id }) => getCloudId(type, id));
  if (cloudIds.length === 0) return;

  await processInBatches(cloudIds, (batch) => sendRequest((syncStore) => syncStore.deleteRecords(batch)));
  // The user may have restored one of the records during the requests, so none is removed without a check.
  commitSyncState(store, { missingIds: cloudIds });
  await resolveMissingRecords(context);
}

function createQueuePredicate(store: Store): RecordPredicate {
  return (type, { id }) => isQueued(store, type, id);
}

/** Skips a record that entered the queue since `refs` was listed, because its entry may mark a tap. */
async function queueRecords(store: Store, refs: RecordRef[]): Promise<void> {
  const { records } = store.getState();
  const unqueuedRefs = refs.filter(({ type, id }) => !isQueued(store, type, id));
  store.commit({ changes: buildChanges((type) => findRecords(records, type, unqueuedRefs)) });
  await store.flush();
}
