import { editRecord, findRepeatRule } from '@/domain/records';
import { createSubtask } from '../../support/records';
import { launchTwoDevices, runDuringCall, syncDevices } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The phone has deleted a repeating to-do with a subtask, and the tablet has not pulled the tombstone. */
async function launchWithDeletedTodo() {
  const devices = await launchTwoDevices();
  const { phone, tablet, cloud } = devices;
  const todoId = phone.addTodo('Deleted', { date: '2027-01-11', repeat: { kind: 'daily' } });
  phone.addSubtask(todoId, 'Step');
  await syncDevices(phone, tablet);
  phone.deleteTodo(todoId);
  const getCloudTypes = () =>
    cloud
      .getZone()
      .getRecords()
      .map(({ type }) => type)
      .sort();
  return { ...devices, todoId, getCloudTypes };
}

const countRecords = (device) =>
  Object.values<Map<string, unknown>>(device.getRecords()).reduce((sum, { size }) => sum + size, 0);

it('keeps a tombstone for 29 days', async () => {
  const { phone, advanceDays, getCloudTypes } = await launchWithDeletedTodo();
  await phone.runSync();
  advanceDays(29);
  await phone.runSync();
  expect(getCloudTypes()).toEqual(['RepeatRule', 'Subtask', 'Todo', 'ZoneMarker']);
});

it('purges a tombstone and its subtasks after 30 days, on the device and in the cloud', async () => {
  const { phone, advanceDays, getCloudTypes } = await launchWithDeletedTodo();
  await phone.runSync();
  advanceDays(31);
  await phone.runSync();
  expect(getCloudTypes()).toEqual(['ZoneMarker']);
  expect(countRecords(phone)).toBe(0);
  expect([...phone.storage.values.keys()].filter((key) => key.startsWith('todos'))).toEqual([]);
});

it('does not purge a tombstone that waits for upload', async () => {
  const { phone, todoId, advanceDays } = await launchWithDeletedTodo();
  phone.syncStore.setMode('full');
  advanceDays(40);
  await phone.runSync();
  expect(phone.getTodo(todoId)).toBeDefined();
});

it('does not purge a deleted rule that a live to-do refers to', async () => {
  const { phone, tablet, todoId, advanceMinutes, advanceDays } = await launchWithDeletedTodo();
  advanceMinutes(1);
  tablet.editTodo(todoId, { title: 'Edited' });
  await syncDevices(phone, tablet);
  advanceDays(40);
  await syncDevices(phone, tablet);
  expect(findRepeatRule(phone.getRecords(), phone.getTodo(todoId)!)).toMatchObject({ kind: 'daily' });
});

it('keeps a to-do that the user restores during its purge', async () => {
  const { phone, tablet, todoId, advanceDays } = await launchWithDeletedTodo();
  await phone.runSync();
  advanceDays(31);
  runDuringCall(phone.syncStore, { method: 'deleteRecords', phase: 'request' }, () =>
    phone.commitChanges({ todos: [editRecord(phone.getTodo(todoId)!, { deletedAt: null }, phone.clock.getInstant())] }),
  );
  await syncDevices(phone, tablet);
  expect(tablet.getTitles()).toEqual(['Deleted']);
  expect(tablet.getSubtaskTitles(todoId)).toEqual(['Step']);
});

it('keeps an edit that is uploaded just before the other device purges the to-do', async () => {
  const { phone, tablet, todoId, advanceDays } = await launchWithDeletedTodo();
  await phone.runSync();
  advanceDays(1);
  tablet.editTodo(todoId, { title: 'Edited' });
  advanceDays(30);
  runDuringCall(phone.syncStore, { method: 'deleteRecords', phase: 'request' }, tablet.runSync);
  await phone.runSync();
  await syncDevices(tablet, phone);
  expect(phone.getTitles()).toEqual(['Edited']);
  expect(phone.getSubtaskTitles(todoId)).toEqual(['Step']);
});

it('keeps the queued subtask of a deleted to-do through a full fetch', async () => {
  const { phone, cloud, todoId } = await launchWithDeletedTodo();
  phone.commitChanges({ subtasks: [createSubtask(phone.getTodo(todoId)!, { title: 'Not uploaded', sortIndex: 1 })] });
  cloud.getZone().expireTokens();
  await phone.runSync();
  expect(phone.getSubtaskTitles(todoId)).toEqual(['Step', 'Not uploaded']);
});

it('gives other devices time to see a tombstone that waited 40 days for its upload', async () => {
  const { phone, tablet, advanceDays } = await launchWithDeletedTodo();
  advanceDays(40);
  await tablet.runSync();
  await syncDevices(phone);
  await syncDevices(tablet, phone);
  expect([phone.getTitles(), tablet.getTitles()]).toEqual([[], []]);
});

describe.each(['valid', 'expired'])('a device that returns after 40 days with its token %s', (tokenState) => {
  async function launchAfterPurge() {
    const devices = await launchWithDeletedTodo();
    await devices.phone.runSync();
    devices.advanceDays(40);
    await devices.phone.runSync();
    if (tokenState === 'expired') devices.cloud.getZone().expireTokens();
    return devices;
  }

  it('does not bring a deleted to-do back', async () => {
    const { phone, tablet } = await launchAfterPurge();
    await syncDevices(tablet, phone);
    expect([countRecords(phone), countRecords(tablet)]).toEqual([0, 0]);
  });

  it('uploads what it added', async () => {
    const { phone, tablet } = await launchAfterPurge();
    tablet.addTodo('Added offline');
    await syncDevices(tablet, phone);
    expect(phone.getTitles()).toEqual(['Added offline']);
  });

  it('uploads a purged to-do that it edited, with its subtasks and rule', async () => {
    const { phone, tablet, todoId } = await launchAfterPurge();
    tablet.editTodo(todoId, { title: 'Edited' });
    await syncDevices(tablet, phone);
    expect(phone.getSubtaskTitles(todoId)).toEqual(['Step']);
    expect(findRepeatRule(phone.getRecords(), phone.getTodo(todoId)!)).toMatchObject({ kind: 'daily' });
  });
});
