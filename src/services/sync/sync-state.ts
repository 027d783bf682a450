import type { Instant } from '@/domain/clock';
import { createMetadataEntry, type Commit, type MetadataKey } from '@/services/store/state';
import type { Store } from '@/services/store/store';

/** The engine's bookkeeping, stored in the same atomic write as the records that it describes. */
export interface SyncState {
  /** The iCloud account that this device syncs with. Null before the first sync. */
  accountId: string | null;
  /** The account that was signed in during the last run. */
  currentAccountId: string | null;
  /** `pending` waits for `createZone`. `deletedByUser` waits for the user's confirmation. */
  zone: 'created' | 'pending' | 'deletedByUser';
  /** The generation of the zone that holds this device's uploaded records. */
  generation: string | null;
  /** The generation in the fetched zone marker. Null if the zone has none. */
  fetchedGeneration: string | null;
  /** Null makes the next fetch a full one. */
  token: string | null;
  /** When the last fetch finished. */
  fetchedAt: Instant | null;
  /** The cloud ids of local records that the unfinished fetch found deleted, or has not found yet. */
  missingIds: string[];
  /** The to-dos whose next occurrence must be checked when the fetch has finished. */
  unreconciledTodoIds: string[];
  /** The lowest format version among the fetched records that were too new to read. */
  skippedVersion: number | null;
}

const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  currentAccountId: null,
  zone: 'created',
  generation: null,
  fetchedGeneration: null,
  token: null,
  fetchedAt: null,
  missingIds: [],
  unreconciledTodoIds: [],
  skippedVersion: null,
};

const SYNC_STATE_KEY: MetadataKey<SyncState> = { name: 'sync', defaultValue: INITIAL_SYNC_STATE };

export function getSyncState(store: Store): SyncState {
  return store.getMetadata(SYNC_STATE_KEY);
}

export function commitSyncState(store: Store, fields: Partial<SyncState>, commit: Commit = {}): void {
  store.commit({ ...commit, metadata: [createMetadataEntry(SYNC_STATE_KEY, { ...getSyncState(store), ...fields })] });
}
