import { v4 as createUuid } from 'uuid';
import {
  SyncError,
  type ChangePage,
  type CloudRecord,
  type SaveRequest,
  type SaveResult,
} from '@/services/sync/sync-store';

/** A record zone with CloudKit's limits. Sizes count UTF-16 code units in place of bytes. */
export interface FakeZone {
  maxRequestItemCount: number;
  maxPageSize: number;
  getRecords(): CloudRecord[];
  fetchChanges(token: string | null, limit: number): ChangePage;
  saveRecords(requests: SaveRequest[]): SaveResult;
  deleteRecords(ids: string[]): void;
  /** Writes without a condition or a push. */
  setRecord(record: CloudRecord): void;
  /** Invalidates every token and forgets which records were deleted. */
  expireTokens(): void;
}

const MAX_RECORD_SIZE = 1_000_000;
const MAX_REQUEST_SIZE = 2_000_000;
const RECORD_NAME_PATTERN = /^(?!_)[ -~]{1,255}$/;

export function createFakeZone(): FakeZone {
  /** The last change of each id, in ascending `sequence`. `record` is null after a deletion. */
  const changeLog = new Map<string, { id: string; sequence: number; record: CloudRecord | null }>();
  let lastSequence = 0;
  let tokenPrefix = createUuid();

  function logChange(id: string, record: CloudRecord | null): void {
    changeLog.delete(id);
    changeLog.set(id, { id, sequence: ++lastSequence, record });
  }

  const zone: FakeZone = {
    maxRequestItemCount: 400,
    maxPageSize: 200,
    getRecords: () => [...changeLog.values()].flatMap(({ record }) => record ?? []),
    setRecord: (record) => logChange(record.id, record),

    fetchChanges(token, limit) {
      const [prefix, sequence] = (token ?? `${tokenPrefix}/0`).split('/');
      if (prefix !== tokenPrefix) throw new SyncError('tokenExpired');
      const changes = [...changeLog.values()].filter((change) => change.sequence > Number(sequence));
      const page = changes.slice(0, Math.min(limit, zone.maxPageSize));
      return {
        // Reversed, so that no caller can depend on the order of the saves.
        records: page.flatMap(({ record }) => record ?? []).reverse(),
        deletedIds: page.filter(({ record }) => record === null).map(({ id }) => id),
        token: `${tokenPrefix}/${page.at(-1)?.sequence ?? lastSequence}`,
        hasMore: page.length < changes.length,
      };
    },

    saveRecords(requests) {
      const size = requests.reduce((sum, { record }) => sum + record.payload.length, 0);
      if (requests.length > zone.maxRequestItemCount || size > MAX_REQUEST_SIZE) throw new SyncError('limitExceeded');
      const result: SaveResult = { savedIds: [], conflicts: [] };
      for (const { record, maxUpdatedAt } of requests) {
        if (!RECORD_NAME_PATTERN.test(record.id)) throw new Error(`Record name ${record.id} is invalid.`);
        const existing = changeLog.get(record.id)?.record;
        if (existing && (existing.updatedAt > maxUpdatedAt || existing.version > record.version)) {
          result.conflicts.push(existing);
        } else if (record.payload.length <= MAX_RECORD_SIZE) {
          logChange(record.id, record);
          result.savedIds.push(record.id);
        }
      }
      return result;
    },

    deleteRecords(ids) {
      if (ids.length > zone.maxRequestItemCount) throw new SyncError('limitExceeded');
      for (const id of ids) if (changeLog.get(id)?.record) logChange(id, null);
    },

    expireTokens() {
      tokenPrefix = createUuid();
      for (const { id, record } of changeLog.values()) if (record === null) changeLog.delete(id);
    },
  };
  return zone;
}
