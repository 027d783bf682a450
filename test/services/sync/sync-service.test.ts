import { EDIT_DELAY_MS, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/services/sync/sync-scheduler';
import { launchReminderService, waitForReconciliation } from '../../support/reminders';
import { createSyncService } from '@/services/sync/sync-service';
import { launchTwoDevices, recordCalls, runDuringCall, syncDevices } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function launchStartedDevices() {
  const devices = await launchTwoDevices();
  await syncDevices(devices.phone, devices.tablet);
  const stopPhone = devices.phone.service.start();
  devices.tablet.service.start();

  async function advanceTime(durationMs: number) {
    devices.phone.clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { ...devices, stopPhone, advanceTime };
}

describe('triggers', () => {
  it('uploads a burst of edits once, and the silent push makes the other device fetch them', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    const calls = recordCalls(phone.syncStore);
    phone.addTodo('First');
    phone.addTodo('Second');
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(calls).toEqual(['getAccountId', 'fetchChanges', 'saveRecords']);
    expect(tablet.getTitles()).toEqual(['First', 'Second']);
  });

  it('uploads at once when the app enters the background', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    phone.addTodo('Report');
    phone.lifecycle.setState('background');
    await advanceTime(0);
    expect(tablet.getTitles()).toEqual(['Report']);
  });

  it.each(['offline', 'signedOut', 'accountUnavailable'] as const)('syncs at once when %s ends', async (mode) => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    phone.syncStore.setMode(mode);
    phone.addTodo('Report');
    await advanceTime(EDIT_DELAY_MS);
    phone.syncStore.setMode('online');
    await advanceTime(0);
    expect(tablet.getTitles()).toEqual(['Report']);
  });

  it('uploads an edit that was made during an upload without another trigger', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'response' }, () => phone.addTodo('Second'));
    phone.addTodo('First');
    await advanceTime(2 * EDIT_DELAY_MS);
    expect(tablet.getTitles()).toEqual(['First', 'Second']);
  });

  it('runs one sync at a time, and takes edits while a call hangs', async () => {
    const { phone, advanceTime } = await launchStartedDevices();
    const interceptCall = jest.fn(() => new Promise<never>(() => undefined));
    phone.syncStore.interceptCall = interceptCall;
    void phone.runSync();
    await advanceTime(0);
    void phone.runSync();
    phone.addTodo('Report');
    await advanceTime(EDIT_DELAY_MS);
    expect(interceptCall).toHaveBeenCalledTimes(1);
    expect(phone.getTitles()).toEqual(['Report']);
  });

  it('makes no call after it was stopped', async () => {
    const { phone, stopPhone, advanceTime } = await launchStartedDevices();
    const calls = recordCalls(phone.syncStore);
    phone.addTodo('Report');
    stopPhone();
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(calls).toEqual([]);
  });

  it('moves a reminder for a pulled change', async () => {
    const { tablet, cloud } = await launchTwoDevices();
    const phone = await launchReminderService();
    const phoneSync = createSyncService({ ...phone, syncStore: cloud.createSyncStore() });
    const todoId = await phone.addTodo({ time: '15:00' });
    await phoneSync.refresh();
    await tablet.runSync();
    tablet.editTodo(todoId, { dueTime: '18:30' });
    await tablet.runSync();
    await phoneSync.refresh();
    await waitForReconciliation();
    expect(phone.getFireTimes()).toEqual(['2027-01-12 18:30']);
  });
});

describe('back-off', () => {
  async function launchRefusedPhone(retryAfterMs: number | null) {
    const devices = await launchStartedDevices();
    devices.phone.syncStore.retryAfterMs = retryAfterMs;
    devices.phone.syncStore.setMode('refuse');
    await devices.phone.runSync();
    return { ...devices, calls: recordCalls(devices.phone.syncStore) };
  }

  it('doubles the delay after each failure', async () => {
    const { calls, advanceTime } = await launchRefusedPhone(null);
    for (const [index, factor] of [1, 2, 4, 8].entries()) {
      await advanceTime(factor * FIRST_RETRY_DELAY_MS - 1);
      expect(calls).toHaveLength(index);
      await advanceTime(1);
      expect(calls).toHaveLength(index + 1);
    }
  });

  it('never waits longer than the maximum', async () => {
    const { phone, advanceTime } = await launchRefusedPhone(null);
    await advanceTime(20 * MAX_RETRY_DELAY_MS);
    phone.syncStore.setMode('online');
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(phone.getStatus()).toBe('synced');
  });

  it('waits for the retry delay of the server, whatever triggers a run', async () => {
    const { phone, calls, advanceTime } = await launchRefusedPhone(60_000);
    phone.syncStore.setMode('online');
    phone.addTodo('Report');
    await phone.runSync();
    await advanceTime(59_999);
    expect(calls).toEqual([]);
    await advanceTime(1);
    expect(phone.getStatus()).toBe('synced');
  });

  it('counts the time for which the app was suspended towards the retry delay', async () => {
    const { phone } = await launchRefusedPhone(60_000);
    phone.syncStore.setMode('online');
    phone.clock.advanceTime(60_000);
    await phone.runSync();
    expect(phone.getStatus()).toBe('synced');
  });
});

describe('status', () => {
  it.each([
    ['offline', 'waiting'],
    ['refuse', 'waiting'],
    ['accountUnavailable', 'waiting'],
    ['signedOut', 'signedOut'],
    ['full', 'storageFull'],
  ] as const)('in the %s mode is %s, and the edit stays queued', async (mode, status) => {
    const { phone, advanceTime } = await launchStartedDevices();
    phone.syncStore.setMode(mode);
    phone.addTodo('Report');
    await advanceTime(EDIT_DELAY_MS);
    expect(phone.getStatus()).toBe(status);
    expect(phone.store.getSyncQueue().size).toBe(1);
  });

  it('is syncing from an edit until its upload, and records the time', async () => {
    const { phone, advanceTime } = await launchStartedDevices();
    phone.addTodo('Report');
    expect(phone.getStatus()).toBe('syncing');
    await advanceTime(EDIT_DELAY_MS);
    expect(phone.getStatus()).toBe('synced');
    expect(phone.store.getState().settings.lastSyncAt).toBe(phone.clock.getInstant());
  });

  it('stays storageFull during retries, which still pull changes', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    phone.syncStore.setMode('full');
    phone.addTodo('From the phone');
    await advanceTime(EDIT_DELAY_MS);
    const listener = jest.fn();
    phone.service.status.subscribe(listener);
    tablet.addTodo('From the tablet');
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(listener).not.toHaveBeenCalled();
    expect(phone.getTitles()).toContain('From the tablet');
  });
});

describe('setEnabled', () => {
  it('makes no call while sync is off', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    phone.service.setEnabled(false);
    const calls = recordCalls(phone.syncStore);
    phone.addTodo('From the phone');
    tablet.addTodo('From the tablet');
    await phone.runSync();
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(calls).toEqual([]);
    expect(phone.getStatus()).toBe('off');
  });

  it('exchanges the changes from the meantime when sync is turned on again', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    phone.service.setEnabled(false);
    phone.addTodo('From the phone');
    tablet.addTodo('From the tablet');
    await advanceTime(EDIT_DELAY_MS);
    phone.service.setEnabled(true);
    await advanceTime(0);
    expect(phone.getTitles()).toEqual(['From the phone', 'From the tablet']);
    expect(tablet.getTitles()).toEqual(phone.getTitles());
  });

  it('stops a run that is in progress', async () => {
    const { phone, tablet, advanceTime } = await launchStartedDevices();
    runDuringCall(phone.syncStore, { method: 'fetchChanges', phase: 'response' }, () =>
      phone.service.setEnabled(false),
    );
    phone.addTodo('Private');
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(tablet.getTitles()).toEqual([]);
    expect(phone.getStatus()).toBe('off');
  });
});
