import { createDraft } from '@/domain/changes';
import { RECORD_TYPES } from '@/domain/records';
import { rebuildNextOccurrence, reconcileNextOccurrence } from '@/domain/sync/occurrences';
import type { Store } from '@/services/store/store';
import { isTapped } from '@/services/store/sync-queue';
import { BATCH_SIZE, processInBatches } from './batches';
import { getCloudId, ZONE_MARKER_ID } from './cloud-format';
import { mergeCloudRecords } from './merge-cloud-records';
import { resolveMissingRecords } from './missing-records';
import type { SyncContext } from './sync-context';
import { commitSyncState, getSyncState } from './sync-state';
import type { ChangePage } from './sync-store';

/** Reconciling one to-do hashes its id and reads every subtask, so these batches are smaller than `BATCH_SIZE`. */
const RECONCILE_BATCH_SIZE = 10;

/** Fetches and merges every change. What depends on several records waits until the last page has arrived. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { store, clock, sendRequest } = context;
  let page: ChangePage;
  do {
    const { token } = getSyncState(store);
    page = await sendRequest((syncStore) => syncStore.fetchChanges(token, BATCH_SIZE));
    mergePage(context, page);
    await store.flush();
  } while (page.hasMore);

  await resolveMissingRecords(context);
  commitSyncState(store, { fetchedAt: clock.getInstant() });
  await reconcileOccurrences(context);
}

function mergePage(context: SyncContext, page: ChangePage): void {
  const { store } = context;
  const state = getSyncState(store);
  const isFirstPageOfFullFetch = state.token === null;

  const missingIds = new Set([...(isFirstPageOfFullFetch ? getCloudIds(store) : state.missingIds), ...page.deletedIds]);
  for (const { id } of page.records) missingIds.delete(id);

  const marker = page.records.find(({ id }) => id === ZONE_MARKER_ID);
  const isMarkerMissing = isFirstPageOfFullFetch || page.deletedIds.includes(ZONE_MARKER_ID);
  const fetchedGeneration = marker?.payload ?? (isMarkerMissing ? null : state.fetchedGeneration);

  mergeCloudRecords(context, page.records, { token: page.token, missingIds: [...missingIds], fetchedGeneration });
}

function getCloudIds(store: Store): string[] {
  const { records } = store.getState();
  return RECORD_TYPES.flatMap((type) => [...records[type].keys()].map((id) => getCloudId(type, id)));
}

function reconcileOccurrences({ store, clock }: SyncContext): Promise<void> {
  async function reconcileBatch(todoIds: string[]): Promise<void> {
    const draft = createDraft(store.getState().records);
    for (const todoId of todoIds) {
      const source = draft.records.todos.get(todoId);
      const getChanges = isTapped(store, todoId) ? rebuildNextOccurrence : reconcileNextOccurrence;
      if (source) draft.applyChanges(getChanges(draft.records, source, clock));
    }
    const unreconciledTodoIds = getSyncState(store).unreconciledTodoIds.slice(todoIds.length);
    commitSyncState(store, { unreconciledTodoIds }, { changes: draft.getChanges() });
    await store.flush();
  }

  return processInBatches(getSyncState(store).unreconciledTodoIds, reconcileBatch, RECONCILE_BATCH_SIZE);
}
