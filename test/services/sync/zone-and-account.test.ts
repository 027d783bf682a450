import { launchTwoDevices, recordCalls, relaunchDevice, runDuringCall, syncDevices } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The to-do is older than any tombstone lifetime, so only the zone's generation can protect it. */
async function launchWithOldTodo() {
  const devices = await launchTwoDevices();
  const todoId = devices.phone.addTodo('Shared');
  await syncDevices(devices.phone, devices.tablet);
  devices.advanceDays(60);
  const countCloudTodos = (accountId?: string) =>
    devices.cloud
      .getZone(accountId)
      .getRecords()
      .filter(({ type }) => type === 'Todo').length;
  return { ...devices, todoId, countCloudTodos };
}

describe('a zone that lost its records', () => {
  it('is filled again after it was emptied', async () => {
    const { phone, tablet, cloud, countCloudTodos } = await launchWithOldTodo();
    cloud.getZone().deleteRecords(
      cloud
        .getZone()
        .getRecords()
        .map(({ id }) => id),
    );
    await syncDevices(phone, tablet);
    expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Shared'], ['Shared']]);
    expect(countCloudTodos()).toBe(1);
  });

  it('deletes nothing on a device that finds it re-created by another', async () => {
    const { phone, tablet, cloud, advanceDays } = await launchWithOldTodo();
    tablet.addTodo('Only on the tablet');
    await tablet.runSync();
    advanceDays(60);
    cloud.deleteZone('zoneNotFound');
    await syncDevices(phone, tablet);
    expect(phone.getTitles()).toEqual(['Only on the tablet', 'Shared']);
  });

  it('gets the later version when another device filled it with an earlier one', async () => {
    const { phone, tablet, cloud, todoId } = await launchWithOldTodo();
    tablet.editTodo(todoId, { title: 'Edited' });
    await tablet.runSync();
    cloud.deleteZone('zoneNotFound');
    await syncDevices(phone, tablet);
    expect(phone.getTitles()).toEqual(['Edited']);
  });
});

describe('after the user deleted the iCloud data', () => {
  it('keeps the local data and uploads nothing, also after a relaunch', async () => {
    const { phone, cloud } = await launchWithOldTodo();
    cloud.deleteZone('userDeletedZone');
    await phone.runSync();
    const relaunchedPhone = await relaunchDevice(phone);
    const calls = recordCalls(phone.syncStore);
    await relaunchedPhone.runSync();
    expect(relaunchedPhone.getStatus()).toBe('cloudDataDeleted');
    expect(relaunchedPhone.getTitles()).toEqual(['Shared']);
    expect(calls).toEqual(['getAccountId']);
  });

  it('uploads everything once the user confirms', async () => {
    const { phone, cloud, countCloudTodos } = await launchWithOldTodo();
    cloud.deleteZone('userDeletedZone');
    await phone.runSync();
    phone.service.confirmUpload();
    await phone.runSync();
    expect(phone.getStatus()).toBe('synced');
    expect(countCloudTodos()).toBe(1);
  });
});

describe('after the account changed', () => {
  it('neither fetches nor uploads', async () => {
    const { phone } = await launchWithOldTodo();
    phone.syncStore.setAccountId('account-2');
    const calls = recordCalls(phone.syncStore);
    await phone.runSync();
    expect(phone.getStatus()).toBe('accountChanged');
    expect(calls).toEqual(['getAccountId']);
  });

  it('combines the device with the new account once the user confirms', async () => {
    const { phone, tablet, countCloudTodos } = await launchWithOldTodo();
    tablet.addTodo('From the tablet');
    for (const device of [tablet, phone]) {
      device.syncStore.setAccountId('account-2');
      await device.runSync();
      device.service.confirmUpload();
      await device.runSync();
    }
    expect(phone.getTitles()).toEqual(['From the tablet', 'Shared']);
    expect(countCloudTodos('account-2')).toBe(2);
  });

  it('resumes without a question when the first account returns', async () => {
    const { phone } = await launchWithOldTodo();
    phone.syncStore.setAccountId('account-2');
    await phone.runSync();
    phone.syncStore.setAccountId('account-1');
    await phone.runSync();
    expect(phone.getStatus()).toBe('synced');
  });

  it('stops a run that is in progress', async () => {
    const { phone, cloud } = await launchWithOldTodo();
    const otherUser = cloud.createSyncStore();
    otherUser.setAccountId('account-2');
    await otherUser.createZone();
    phone.service.start();
    phone.addTodo('Private');
    runDuringCall(phone.syncStore, { method: 'fetchChanges', phase: 'response' }, () =>
      phone.syncStore.setAccountId('account-2'),
    );
    await syncDevices(phone);
    expect(cloud.getZone('account-2').getRecords()).toEqual([]);
  });
});
