import { createEmitter } from '@/services/emitter';
import { SyncError, type SyncErrorCode, type SyncEvent, type SyncStore } from '@/services/sync/sync-store';
import { createFakeZone, type FakeZone } from './fake-zone';

export const FAKE_SYNC_MODES = ['online', 'offline', 'signedOut', 'accountUnavailable', 'refuse', 'full'] as const;
export type FakeSyncMode = (typeof FAKE_SYNC_MODES)[number];

export type SyncMethod = Exclude<keyof SyncStore, 'subscribe'>;

/** One device's connection to the cloud. */
export interface FakeSyncStore extends SyncStore {
  readonly mode: FakeSyncMode;
  readonly accountId: string;
  /** The retry delay of the errors in the `refuse` mode. */
  retryAfterMs: number | null;
  /** Runs around each call, to add latency or a fault. `sendRequest` performs the call. */
  interceptCall: <Result>(method: SyncMethod, sendRequest: () => Result) => Promise<Result>;
  /** Emits the event that the system would. */
  setMode(mode: FakeSyncMode): void;
  setAccountId(accountId: string): void;
}

export interface FakeCloud {
  createSyncStore(): FakeSyncStore;
  /** Throws if the account has no zone. */
  getZone(accountId?: string): FakeZone;
  /** `userDeletedZone` is the user's action in system settings. `zoneNotFound` follows a reset of encryption keys. */
  deleteZone(errorCode: 'userDeletedZone' | 'zoneNotFound', accountId?: string): void;
}

export const DEFAULT_ACCOUNT_ID = 'account-1';

const ERROR_CODE_BY_MODE: Partial<Record<FakeSyncMode, SyncErrorCode>> = {
  offline: 'offline',
  signedOut: 'signedOut',
  accountUnavailable: 'accountUnavailable',
  refuse: 'refused',
};

export function createFakeCloud(): FakeCloud {
  const zones = new Map<string, FakeZone>();
  const missingZoneErrorCodes = new Map<string, SyncErrorCode>();
  const pushes = createEmitter<{ accountId: string; sender: FakeSyncStore }>();

  function getZone(accountId = DEFAULT_ACCOUNT_ID): FakeZone {
    const zone = zones.get(accountId);
    if (!zone) throw new SyncError(missingZoneErrorCodes.get(accountId) ?? 'zoneNotFound');
    return zone;
  }

  function createSyncStore(): FakeSyncStore {
    const events = createEmitter<SyncEvent>();
    let mode: FakeSyncMode = 'online';
    let accountId = DEFAULT_ACCOUNT_ID;

    function performCall<Result>(method: SyncMethod, handleRequest: () => Result): Promise<Result> {
      return syncStore.interceptCall(method, () => {
        const errorCode = ERROR_CODE_BY_MODE[mode];
        if (errorCode) throw new SyncError(errorCode, mode === 'refuse' ? syncStore.retryAfterMs : null);
        if (mode === 'full' && method === 'saveRecords') throw new SyncError('quotaExceeded');
        return handleRequest();
      });
    }

    const syncStore: FakeSyncStore = {
      get mode() {
        return mode;
      },
      get accountId() {
        return accountId;
      },
      retryAfterMs: null,
      interceptCall: async (_method, sendRequest) => sendRequest(),
      subscribe: events.subscribe,
      getAccountId: () => performCall('getAccountId', () => accountId),
      createZone: () =>
        performCall('createZone', () => void zones.set(accountId, zones.get(accountId) ?? createFakeZone())),
      fetchChanges: (token, limit) => performCall('fetchChanges', () => getZone(accountId).fetchChanges(token, limit)),
      saveRecords: (requests) =>
        performCall('saveRecords', () => {
          const result = getZone(accountId).saveRecords(requests);
          if (result.savedIds.length > 0) pushes.emit({ accountId, sender: syncStore });
          return result;
        }),
      deleteRecords: (ids) =>
        performCall('deleteRecords', () => {
          getZone(accountId).deleteRecords(ids);
          pushes.emit({ accountId, sender: syncStore });
        }),
      setMode(nextMode) {
        const modes = [mode, nextMode];
        mode = nextMode;
        if (modes.includes('signedOut') || modes.includes('accountUnavailable')) events.emit('accountChanged');
        else if (modes[0] === 'offline') events.emit('reconnected');
      },
      setAccountId(nextAccountId) {
        accountId = nextAccountId;
        events.emit('accountChanged');
      },
    };

    pushes.subscribe((push) => {
      const isReachable = mode !== 'offline' && mode !== 'signedOut';
      if (isReachable && push.accountId === accountId && push.sender !== syncStore) events.emit('zoneChanged');
    });
    return syncStore;
  }

  return {
    createSyncStore,
    getZone,
    deleteZone(errorCode, accountId = DEFAULT_ACCOUNT_ID) {
      zones.delete(accountId);
      missingZoneErrorCodes.set(accountId, errorCode);
    },
  };
}
