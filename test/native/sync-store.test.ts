import NativeCloud from '@/native/specs/NativeCloud';
import { syncStore } from '@/native/sync-store';
import { SyncError } from '@/services/sync/sync-store';

jest.mock('@/native/specs/NativeCloud', () => ({}));

function rejectWith(userInfo) {
  return () => Promise.reject(Object.assign(new Error('Simulated native failure.'), { userInfo }));
}

it.each(['getAccountId', 'createZone', 'fetchChanges', 'saveRecords', 'deleteRecords'])(
  '%s rejects with a SyncError that has the native code',
  async (method) => {
    NativeCloud[method] = rejectWith({ syncErrorCode: 'signedOut' });

    const error = await syncStore[method]([]).catch((rejection) => rejection);

    expect(error).toBeInstanceOf(SyncError);
    expect(error).toMatchObject({ code: 'signedOut', retryAfterMs: null });
  },
);

it("keeps the server's retry delay", async () => {
  NativeCloud.createZone = rejectWith({ syncErrorCode: 'refused', retryAfterMs: 30_000 });

  await expect(syncStore.createZone()).rejects.toMatchObject({ code: 'refused', retryAfterMs: 30_000 });
});

it.each([null, {}])('treats an error whose userInfo is %j as refused', async (userInfo) => {
  NativeCloud.createZone = rejectWith(userInfo);

  await expect(syncStore.createZone()).rejects.toMatchObject({ code: 'refused', retryAfterMs: null });
});
