import type { SyncOutcome } from './run-sync';
import { SyncError } from './sync-store';

export type SyncStatus = SyncOutcome | 'off' | 'syncing' | 'waiting' | 'signedOut' | 'storageFull';

const ACTION_STATUSES = ['signedOut', 'storageFull', 'accountChanged', 'cloudDataDeleted', 'updateRequired'] as const;

/** A status that lasts until the user does something. */
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export function isActionStatus(status: SyncStatus): status is ActionStatus {
  return (ACTION_STATUSES as readonly SyncStatus[]).includes(status);
}

export function getFailureStatus(error: unknown): SyncStatus {
  const code = error instanceof SyncError ? error.code : null;
  if (code === 'signedOut') return 'signedOut';
  return code === 'quotaExceeded' ? 'storageFull' : 'waiting';
}
