// What the sync engine needs from one custom zone of the user's private CloudKit database. docs/sync.md has the rules.
import type { Instant } from '@/domain/clock';
import type { Unsubscribe } from '@/services/emitter';

/**
 * One `CKRecord`. The store never reads `payload`.
 * In a fetched record, a field that is absent or has another data type is returned as 0 or ''.
 */
export interface CloudRecord {
  /** The record name: ASCII, at most 255 characters and unique in the zone. */
  id: string;
  /** The record type: Todo, Subtask, Tag, RepeatRule or ZoneMarker. A later app version may add others. */
  type: string;
  /** An Int64 field. */
  updatedAt: Instant;
  /** An Int64 field: the format version of `payload`. */
  version: number;
  /** A String field in `encryptedValues`, holding JSON. */
  payload: string;
}

/**
 * Saves `record` if the zone has no record with its id, or if the zone's copy has both
 * `updatedAt <= maxUpdatedAt` and `version <= record.version`. Any other copy is a conflict.
 */
export interface SaveRequest {
  record: CloudRecord;
  maxUpdatedAt: Instant;
}

/** A record that is in neither list failed on its own. The engine sends it again later. */
export interface SaveResult {
  savedIds: string[];
  /** The zone's copy of each record that was not saved because of its condition. */
  conflicts: CloudRecord[];
}

export interface ChangePage {
  /** The current version of each changed record, in any order. Includes this device's own saves. */
  records: CloudRecord[];
  deletedIds: string[];
  /** The archived `CKServerChangeToken` in Base64, from which the next call continues. */
  token: string;
  /** Can be true on an empty page. */
  hasMore: boolean;
}

export const SYNC_ERROR_CODES = [
  /** `networkUnavailable`, `networkFailure`, or a timeout. */
  'offline',
  /** `notAuthenticated`, `managedAccountRestricted`, or the account status `noAccount` or `restricted`. */
  'signedOut',
  /** `accountTemporarilyUnavailable`, or the account status `temporarilyUnavailable` or `couldNotDetermine`. */
  'accountUnavailable',
  /** `quotaExceeded`. */
  'quotaExceeded',
  /** `limitExceeded`: the request has too many items or bytes. */
  'limitExceeded',
  /** `changeTokenExpired`, or a token that cannot be unarchived. */
  'tokenExpired',
  /** `zoneNotFound`. */
  'zoneNotFound',
  /** `userDeletedZone`. */
  'userDeletedZone',
  /** Every other failure, such as `requestRateLimited`, `zoneBusy` and `serviceUnavailable`. */
  'refused',
] as const;

export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

export class SyncError extends Error {
  readonly code: SyncErrorCode;
  /** `CKError.retryAfterSeconds` in milliseconds. An error with any code can have it. */
  readonly retryAfterMs: number | null;

  constructor(code: SyncErrorCode, retryAfterMs: number | null = null) {
    super(`Sync request failed with code ${code}.`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export type SyncEvent =
  /** The network path became usable. */
  | 'reconnected'
  /** `CKAccountChanged`. */
  | 'accountChanged'
  /** A silent push from the zone subscription arrived. */
  | 'zoneChanged';

/**
 * Every method rejects with a `SyncError`, and fails instead of waiting while the device is offline. A failure of a
 * single item (also inside `partialFailure`) rejects the whole call, unless `saveRecords` says otherwise.
 * A rejected call may have taken effect in part or in full.
 */
export interface SyncStore {
  /** Returns the record name of `userRecordID()` if the account status is `available`. */
  getAccountId(): Promise<string>;
  /** Creates the zone and its silent-push subscription. Changes nothing that exists already. */
  createZone(): Promise<void>;
  /** Returns one page of at most `limit` changes since `token`, or since the zone was created if `token` is null. */
  fetchChanges(token: string | null, limit: number): Promise<ChangePage>;
  /**
   * Not atomic. The check of each condition and the save must not be separated by another device's write: fetch the
   * records, write onto them and save with `.ifServerRecordUnchanged`. On `serverRecordChanged`, return the server's
   * record as a conflict. A record whose own error maps to `refused` or `limitExceeded` is left out of the result.
   */
  saveRecords(requests: SaveRequest[]): Promise<SaveResult>;
  /** Deletes without a condition. An id that is not in the zone is no error. */
  deleteRecords(ids: string[]): Promise<void>;
  subscribe(listener: (event: SyncEvent) => void): Unsubscribe;
}
