import { SyncError, type SyncErrorCode, type SyncStore } from '@/services/sync/sync-store';
import NativeCloud from './specs/NativeCloud';
import { toUnsubscribe } from './subscription';

interface NativeError {
  /** From ios/Hanjul/Sync/SyncFailure.swift. An error that is not a request's own has no `syncErrorCode`. */
  userInfo?: { syncErrorCode?: SyncErrorCode; retryAfterMs?: number } | null;
}

function throwSyncError({ userInfo }: NativeError): never {
  throw new SyncError(userInfo?.syncErrorCode ?? 'refused', userInfo?.retryAfterMs);
}

export const syncStore: SyncStore = {
  getAccountId: () => NativeCloud.getAccountId().catch(throwSyncError),
  createZone: () => NativeCloud.createZone().catch(throwSyncError),
  fetchChanges: (token, limit) => NativeCloud.fetchChanges(token, limit).catch(throwSyncError),
  saveRecords: (requests) => NativeCloud.saveRecords(JSON.stringify(requests)).catch(throwSyncError),
  deleteRecords: (ids) => NativeCloud.deleteRecords(ids).catch(throwSyncError),
  subscribe: (listener) => toUnsubscribe(NativeCloud.onEvent(listener)),
};
