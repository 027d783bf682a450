import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import type { Entitlement } from '@/domain/pro';
import type { Records, RecordType } from '@/domain/records';
import type { Settings } from '@/domain/settings';

export interface StoreState {
  records: Records;
  settings: Settings;
  entitlement: Entitlement;
}

export interface RecordRef {
  type: RecordType;
  id: string;
}

/** A record whose current version has not been uploaded. */
export interface SyncQueueEntry extends RecordRef {
  /**
   * Set while the last local change is a merged widget or notification tap: the record's `updatedAt` before the tap.
   * A pulled version that is newer than this value holds an edit that the tap must not undo.
   */
  updatedAtBeforeTap?: Instant;
}

/** Names a JSON value that a service stores in the same atomic write as records. */
export interface MetadataKey<Value> {
  name: string;
  defaultValue: Value;
}

export interface MetadataEntry {
  name: string;
  value: unknown;
}

export function createMetadataEntry<Value>(key: MetadataKey<Value>, value: Value): MetadataEntry {
  return { name: key.name, value };
}

/** One atomic write. */
export interface Commit {
  /** Local changes, which enter the sync queue. */
  changes?: Changes;
  /** The ids of the to-dos in `changes` whose only change is a merged widget or notification tap. */
  tappedTodoIds?: ReadonlySet<string>;
  /** Records that equal their cloud version, which leave the sync queue. Applied before `changes`. */
  syncedRecords?: Changes;
  /** Records to remove without a tombstone. Their removal reaches the disk just before the rest of the commit. */
  purgedRecords?: readonly RecordRef[];
  settings?: Partial<Settings>;
  entitlement?: Entitlement;
  metadata?: readonly MetadataEntry[];
}
