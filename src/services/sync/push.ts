import { buildChanges } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { editRecord, type BaseRecord, type RecordType } from '@/domain/records';
import { renewTombstone } from '@/domain/sync/purge';
import type { SyncQueueEntry } from '@/services/store/state';
import { processInBatches } from './batches';
import { createZoneMarker, decodeRecord, encodeRecord, getCloudId, isNewerFormat } from './cloud-format';
import { mergeCloudRecords } from './merge-cloud-records';
import { findRecords } from './record-refs';
import type { SyncContext } from './sync-context';
import { commitSyncState, getSyncState } from './sync-state';
import { SyncError, type SaveRequest, type SaveResult } from './sync-store';

/** A record follows the records that it refers to: a to-do that is completed without its rule does not repeat. */
const UPLOAD_ORDER: readonly RecordType[] = ['repeatRules', 'tags', 'todos', 'subtasks'];

interface Upload extends SyncQueueEntry {
  record: BaseRecord;
}

interface PushResult {
  /** Whether another device wrote one of the records after the last fetch. */
  hasConflicts: boolean;
  /** Whether the server refused a record for a reason other than a conflict. */
  hasFailures: boolean;
}

/** Uploads the queued records as they are now, because a later version can refer to a record that is not among them. */
export async function pushChanges(context: SyncContext): Promise<PushResult> {
  const { store, clock, sendRequest } = context;
  if (getSyncState(store).generation === null) await saveZoneMarker(context);

  const { records } = store.getState();
  const entries = [...store.getSyncQueue().values()];
  const orderedEntries = UPLOAD_ORDER.flatMap((type) => entries.filter((entry) => entry.type === type));
  let answeredCount = 0;
  let hasConflicts = false;

  await processInBatches(orderedEntries, async (batch) => {
    const uploads = batch.flatMap((entry): Upload[] => {
      const record = records[entry.type].get(entry.id);
      return record ? [{ ...entry, record }] : [];
    });
    const requests = uploads.map((upload) => createSaveRequest(upload, clock.getInstant()));
    const result = await sendRequest((syncStore) => syncStore.saveRecords(requests));
    applySaveResult(context, uploads, result);
    await store.flush();
    answeredCount += result.savedIds.length + result.conflicts.length;
    hasConflicts ||= result.conflicts.some((conflict) => !isNewerFormat(conflict));
  });
  return { hasConflicts, hasFailures: answeredCount < entries.length };
}

async function saveZoneMarker({ store, sendRequest }: SyncContext): Promise<void> {
  const marker = createZoneMarker();
  const request: SaveRequest = { record: marker, maxUpdatedAt: marker.updatedAt - 1 };
  const { savedIds, conflicts } = await sendRequest((syncStore) => syncStore.saveRecords([request]));
  const generation = (savedIds.length > 0 ? marker : conflicts[0])?.payload;
  if (generation === undefined) throw new SyncError('refused');
  commitSyncState(store, { generation, fetchedGeneration: generation });
}

/** A record replaces any earlier version. A tap replaces only the versions that it was applied to. */
function createSaveRequest({ type, record, updatedAtBeforeTap }: Upload, now: Instant): SaveRequest {
  return {
    record: encodeRecord(type, renewTombstone(record, now)),
    maxUpdatedAt: updatedAtBeforeTap ?? record.updatedAt - 1,
  };
}

function applySaveResult(context: SyncContext, uploads: Upload[], { savedIds, conflicts }: SaveResult): void {
  const { store } = context;
  const { records } = store.getState();
  const savedIdSet = new Set(savedIds);
  const conflictsById = new Map(conflicts.map((conflict) => [conflict.id, conflict]));

  // A record that was edited during its upload stays in the queue.
  const syncedUploads = uploads.filter(
    ({ type, id, record }) => savedIdSet.has(getCloudId(type, id)) && record === records[type].get(id),
  );
  // A damaged cloud record cannot be merged, so the local version is stamped to replace it.
  const restampedRecords = buildChanges((type) =>
    findRecords(records, type, uploads).flatMap((record) => {
      const conflict = conflictsById.get(getCloudId(type, record.id));
      const isDamaged = conflict && !isNewerFormat(conflict) && !decodeRecord(type, conflict);
      return isDamaged ? [editRecord(record, {}, conflict.updatedAt + 1)] : [];
    }),
  );
  const syncedRecords = buildChanges((type) => findRecords(records, type, syncedUploads));
  store.commit({ syncedRecords, changes: restampedRecords });
  if (conflicts.length > 0) mergeCloudRecords(context, conflicts);
}
