// The keys and values of the store on disk. docs/data-formats.md describes them.
import { createEmptyRecords, type MutableRecords } from '@/domain/changes';
import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/pro';
import { RECORD_TYPES, type BaseRecord, type RecordByType, type RecordType } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { RecordRef, StoreState, SyncQueueEntry } from './state';

export const STORE_VERSION = 1;

export const VERSION_KEY = 'version';
export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
const METADATA_PREFIX = 'metadata';

/** A record and its sync queue entry share one value, so neither is ever written without the other. */
export interface StoredRecord<T extends BaseRecord = BaseRecord> {
  record: T;
  queued?: Pick<SyncQueueEntry, 'updatedAtBeforeTap'>;
}

export interface StoreContents {
  state: StoreState;
  syncQueue: Map<string, SyncQueueEntry>;
  metadata: Map<string, unknown>;
}

export class NewerStoreVersionError extends Error {}

export function getRecordKey({ type, id }: RecordRef): string {
  return `${type}:${id}`;
}

export function getMetadataKey(name: string): string {
  return `${METADATA_PREFIX}:${name}`;
}

/** Throws if a value is not JSON or a later app version wrote the store. Records are not validated: that is slow. */
export function decodeStore(values: Record<string, string | null>): StoreContents {
  const version = Number(values[VERSION_KEY] ?? STORE_VERSION);
  if (version > STORE_VERSION) {
    throw new NewerStoreVersionError(`Store version ${version} is newer than supported version ${STORE_VERSION}.`);
  }

  const records = createEmptyRecords();
  const syncQueue = new Map<string, SyncQueueEntry>();
  const metadata = new Map<string, unknown>();
  for (const key of Object.keys(values)) {
    const value = JSON.parse(values[key] ?? 'null');
    const prefix = key.slice(0, key.indexOf(':'));
    if (isRecordType(prefix)) {
      const { record, queued }: StoredRecord<RecordByType[RecordType]> = value;
      insertRecord(records, prefix, record);
      if (queued) syncQueue.set(key, { type: prefix, id: record.id, updatedAtBeforeTap: queued.updatedAtBeforeTap });
    } else if (prefix === METADATA_PREFIX) {
      metadata.set(key, value);
    }
  }

  const settings: Settings = { ...DEFAULT_SETTINGS, ...JSON.parse(values[SETTINGS_KEY] ?? '{}') };
  const entitlement: Entitlement = { ...FREE_ENTITLEMENT, ...JSON.parse(values[ENTITLEMENT_KEY] ?? '{}') };
  return { state: { records, settings, entitlement }, syncQueue, metadata };
}

function isRecordType(prefix: string): prefix is RecordType {
  return (RECORD_TYPES as readonly string[]).includes(prefix);
}

function insertRecord<Type extends RecordType>(records: MutableRecords, type: Type, record: RecordByType[Type]): void {
  records[type].set(record.id, record);
}
