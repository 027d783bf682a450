import { buildChanges } from '@/domain/changes';
import { editRecord, type RecordType } from '@/domain/records';
import type { RecordRef } from '@/services/store/state';
import { createZoneMarker, decodeRecord, encodeRecord, getCloudId, isNewerFormat } from './cloud-format';
import { mergeCloudRecords } from './merge-cloud-records';
import { findQueueEntry, processInBatches, type SyncContext } from './sync-context';
import { commitSyncState, getSyncState } from './sync-state';
import { SyncError, type CloudRecord, type SaveRequest } from './sync-store';

/** A record follows the records that it refers to, so that other devices seldom see it without them. */
const UPLOAD_ORDER: readonly RecordType[] = ['repeatRules', 'tags', 'todos', 'subtasks'];

export interface PushResult {
  /** Whether another device wrote one of the records after the last fetch. */
  hasConflicts: boolean;
  /** Whether the server refused a record for a reason other than a conflict. */
  hasFailures: boolean;
}

/** Uploads the sync queue. A record leaves the queue only if it was not edited during its upload. */
export async function pushChanges(context: SyncContext): Promise<PushResult> {
  if (getSyncState(context.store).generation === null) await saveZoneMarker(context);

  const entries = [...context.store.getSyncQueue().values()];
  const refs = UPLOAD_ORDER.flatMap((type) => entries.filter((entry) => entry.type === type));
  let answeredCount = 0;
  let hasConflicts = false;
  await processInBatches(refs, async (batch) => {
    const { savedCount, conflicts } = await pushBatch(context, batch);
    answeredCount += savedCount + conflicts.length;
    hasConflicts ||= conflicts.some((conflict) => !isNewerFormat(conflict));
  });
  return { hasConflicts, hasFailures: answeredCount < refs.length };
}

async function saveZoneMarker({ store, sendRequest }: SyncContext): Promise<void> {
  const marker = createZoneMarker();
  const request: SaveRequest = { record: marker, maxUpdatedAt: marker.updatedAt - 1 };
  const { savedIds, conflicts } = await sendRequest((syncStore) => syncStore.saveRecords([request]));
  const generation = (savedIds.length > 0 ? marker : conflicts[0])?.payload;
  if (generation === undefined) throw new SyncError('refused');
  commitSyncState(store, { generation, fetchedGeneration: generation });
}

async function pushBatch(
  { store, sendRequest }: SyncContext,
  refs: RecordRef[],
): Promise<{ savedCount: number; conflicts: CloudRecord[] }> {
  const sentRecords = store.getState().records;
  const requests = refs.flatMap(({ type, id }): SaveRequest[] => {
    const record = sentRecords[type].get(id);
    if (!record) return [];
    const maxUpdatedAt = findQueueEntry(store, type, id)?.updatedAtBeforeTap ?? record.updatedAt - 1;
    return [{ record: encodeRecord(type, record), maxUpdatedAt }];
  });
  const { savedIds, conflicts } = await sendRequest((syncStore) => syncStore.saveRecords(requests));

  const { records } = store.getState();
  const getRecords = <Type extends RecordType>(type: Type) =>
    refs.flatMap((ref) => (ref.type === type && records[type].get(ref.id)) || []);
  const savedIdSet = new Set(savedIds);
  const syncedRecords = buildChanges((type) =>
    getRecords(type).filter(
      (record) => savedIdSet.has(getCloudId(type, record.id)) && record === sentRecords[type].get(record.id),
    ),
  );
  const conflictsById = new Map(conflicts.map((conflict) => [conflict.id, conflict]));
  // A damaged cloud record cannot be merged, so the local version is stamped to replace it.
  const restampedRecords = buildChanges((type) =>
    getRecords(type).flatMap((record) => {
      const conflict = conflictsById.get(getCloudId(type, record.id));
      const isDamaged = conflict && !isNewerFormat(conflict) && !decodeRecord(type, conflict);
      return isDamaged ? [editRecord(record, {}, conflict.updatedAt + 1)] : [];
    }),
  );
  store.commit({ syncedRecords, changes: restampedRecords });
  if (conflicts.length > 0) mergeCloudRecords(store, conflicts);
  await store.flush();
  return { savedCount: savedIds.length, conflicts };
}
