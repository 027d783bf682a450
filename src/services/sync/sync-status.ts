import type { SyncOutcome } from './run-sync';
import { SyncError } from './sync-store';

export type SyncStatus = SyncOutcome | 'off' | 'syncing' | 'waiting' | 'signedOut' | 'storageFull';

type ConfirmationStatus = 'accountChanged' | 'cloudDataDeleted';
export type ActionStatus = ConfirmationStatus | 'signedOut' | 'storageFull' | 'updateRequired';

/** Whether sync is paused until the user confirms an upload. */
export function isConfirmationStatus(status: SyncStatus): status is ConfirmationStatus {
  return status === 'accountChanged' || status === 'cloudDataDeleted';
}

/** Whether the status lasts until the user does something. */
export function isActionStatus(status: SyncStatus): status is ActionStatus {
  return isConfirmationStatus(status) || ['signedOut', 'storageFull', 'updateRequired'].includes(status);
}

export function getFailureStatus(error: unknown): SyncStatus {
  const code = error instanceof SyncError ? error.code : null;
  if (code === 'signedOut') return 'signedOut';
  return code === 'quotaExceeded' ? 'storageFull' : 'waiting';
}
