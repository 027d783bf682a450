import { CLOUD_FORMAT_VERSION } from './cloud-format';
import { purgeExpiredRecords } from './missing-records';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './sync-context';
import { commitSyncState, getSyncState } from './sync-state';
import { SyncError } from './sync-store';

/** Enough for an expired token, a missing zone and a few conflicts. Beyond that the run fails and backs off. */
const MAX_ATTEMPT_COUNT = 5;

export type SyncOutcome = 'synced' | 'updateRequired' | 'accountChanged' | 'cloudDataDeleted';

/** Checks the account, pulls, pushes and purges. Rejects if the run has to be repeated later. */
export async function runSync(context: SyncContext): Promise<SyncOutcome> {
  const { store, sendRequest } = context;
  const currentAccountId = await sendRequest((syncStore) => syncStore.getAccountId());
  const accountId = getSyncState(store).accountId ?? currentAccountId;
  commitSyncState(store, { accountId, currentAccountId });
  if (accountId !== currentAccountId) return 'accountChanged';

  const { skippedVersion } = getSyncState(store);
  const canReadSkippedRecords = skippedVersion !== null && skippedVersion <= CLOUD_FORMAT_VERSION;
  if (canReadSkippedRecords) commitSyncState(store, { token: null, skippedVersion: null });

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (getSyncState(store).zone === 'deletedByUser') return 'cloudDataDeleted';
    try {
      const outcome = await exchangeChanges(context);
      if (outcome !== 'conflict') return outcome;
    } catch (error) {
      const code = error instanceof SyncError ? error.code : null;
      if (code === 'tokenExpired') commitSyncState(store, { token: null });
      else if (code === 'zoneNotFound') commitSyncState(store, { token: null, zone: 'pending' });
      else if (code === 'userDeletedZone') commitSyncState(store, { token: null, zone: 'deletedByUser' });
      else throw error;
    }
  }
  throw new SyncError('refused');
}

async function exchangeChanges(context: SyncContext): Promise<'synced' | 'updateRequired' | 'conflict'> {
  const { store, sendRequest } = context;
  if (getSyncState(store).zone === 'pending') {
    await sendRequest((syncStore) => syncStore.createZone());
    commitSyncState(store, { zone: 'created', skippedVersion: null });
  }

  await pullChanges(context);
  // Deletions are unconditional, so they follow the fetch directly. An unreadable record may have replaced a tombstone.
  if (getSyncState(store).skippedVersion === null) await purgeExpiredRecords(context);
  const { hasConflicts, hasFailures } = await pushChanges(context);

  if (hasConflicts) return 'conflict';
  if (hasFailures) throw new SyncError('refused');
  return getSyncState(store).skippedVersion === null ? 'synced' : 'updateRequired';
}
