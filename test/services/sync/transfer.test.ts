import { CLOUD_FORMAT_VERSION, encodeRecord } from '@/services/sync/cloud-format';
import { commitSyncState } from '@/services/sync/sync-state';
import { createSubtask, createTodo } from '../../support/records';
import {
  launchTwoDevices,
  recordCalls,
  relaunchDevice,
  runDuringCall,
  syncDevices,
  throwOfflineError,
} from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createTodos = (count: number) => Array.from({ length: count }, () => createTodo());

async function launchWithEmptyZone() {
  const devices = await launchTwoDevices();
  await syncDevices(devices.phone, devices.tablet);
  return { ...devices, zone: devices.cloud.getZone() };
}

describe('batches and pages', () => {
  it('uploads every existing record in the first sync', async () => {
    const { phone, tablet } = await launchTwoDevices();
    phone.commitChanges({ todos: createTodos(900) });
    await syncDevices(phone, tablet);
    expect(tablet.getRecords()).toEqual(phone.getRecords());
  });

  it('keeps settings and the entitlement on the device', async () => {
    const { phone, cloud } = await launchTwoDevices();
    phone.store.commit({
      settings: { accentIndex: 3 },
      entitlement: { ...phone.store.getState().entitlement, proUnlocked: true },
    });
    await phone.runSync();
    expect(cloud.getZone().getRecords()).toMatchObject([{ type: 'ZoneMarker' }]);
  });

  it('uploads only the edited record', async () => {
    const { phone } = await launchTwoDevices();
    const todos = createTodos(50);
    phone.commitChanges({ todos });
    await phone.runSync();
    const saveRecords = jest.spyOn(phone.syncStore, 'saveRecords');
    phone.editTodo(todos[0]!.id, { title: 'Edited' });
    await phone.runSync();
    expect(saveRecords.mock.calls).toMatchObject([[[{ record: { id: `Todo-${todos[0]!.id}` } }]]]);
  });

  it('changes no record for the echo of its own upload', async () => {
    const { phone } = await launchTwoDevices();
    phone.addTodo('Report', { tags: ['work'] });
    const records = phone.getRecords();
    await syncDevices(phone);
    expect(phone.getRecords()).toBe(records);
  });

  it('halves a batch that exceeds the server limit', async () => {
    const { phone, tablet, zone } = await launchWithEmptyZone();
    zone.maxRequestItemCount = 3;
    phone.commitChanges({ todos: createTodos(20) });
    await syncDevices(phone, tablet);
    expect(tablet.getTitles()).toHaveLength(20);
  });

  it.each([1_500_000, 2_500_000])(
    'uploads the rest and keeps waiting when notes have %i characters',
    async (length) => {
      const { phone, tablet } = await launchTwoDevices();
      phone.commitChanges({ todos: [createTodo({ notes: 'x'.repeat(length) }), createTodo({ title: 'Small' })] });
      await syncDevices(phone, tablet);
      expect(tablet.getTitles()).toEqual(['Small']);
      expect(phone.getStatus()).toBe('waiting');
    },
  );

  it('continues at the next page after a crash between pages', async () => {
    const { phone, tablet, zone } = await launchWithEmptyZone();
    phone.commitChanges({ todos: createTodos(6) });
    await phone.runSync();
    zone.maxPageSize = 2;
    runDuringCall(tablet.syncStore, { method: 'fetchChanges', phase: 'response', callNumber: 2 }, throwOfflineError);
    await tablet.runSync();

    const relaunchedTablet = await relaunchDevice(tablet);
    expect(relaunchedTablet.getTitles()).toHaveLength(2);
    const calls = recordCalls(tablet.syncStore);
    await relaunchedTablet.runSync();
    expect(relaunchedTablet.getRecords()).toEqual(phone.getRecords());
    expect(calls).toEqual(['getAccountId', 'fetchChanges', 'fetchChanges']);
  });

  it('deletes nothing when a full fetch is interrupted', async () => {
    const { phone, zone, advanceDays } = await launchWithEmptyZone();
    phone.commitChanges({ todos: createTodos(6) });
    await phone.runSync();
    advanceDays(60);
    zone.expireTokens();
    zone.maxPageSize = 2;
    runDuringCall(phone.syncStore, { method: 'fetchChanges', phase: 'request', callNumber: 3 }, throwOfflineError);
    await phone.runSync();
    const relaunchedPhone = await relaunchDevice(phone);
    await relaunchedPhone.runSync();
    expect(relaunchedPhone.getTitles()).toHaveLength(6);
  });

  it('uploads the queue after a relaunch', async () => {
    const { phone, tablet } = await launchTwoDevices();
    phone.addTodo('Added offline');
    await phone.store.flush();
    await syncDevices(await relaunchDevice(phone), tablet);
    expect(tablet.getTitles()).toEqual(['Added offline']);
  });

  it('keeps a subtask that arrives before its to-do', async () => {
    const { phone, zone } = await launchWithEmptyZone();
    const todo = createTodo();
    zone.setRecord(encodeRecord('subtasks', createSubtask(todo, { title: 'Step' })));
    await phone.runSync();
    zone.setRecord(encodeRecord('todos', todo));
    await phone.runSync();
    expect(phone.getSubtaskTitles(todo.id)).toEqual(['Step']);
  });
});

describe('a damaged cloud record', () => {
  it.each([
    ['text that is not JSON', { payload: '{' }],
    ['an invalid field', encodeRecord('todos', createTodo({ title: '' }))],
    ['an unknown type', { type: 'Project' }],
    ['the id of another record', { id: 'Todo-other' }],
    ['an updatedAt that differs from its payload', { updatedAt: 1 }],
  ])('with %s does not stop the others', async (_description, fields) => {
    const { phone, zone } = await launchWithEmptyZone();
    zone.setRecord({ ...encodeRecord('todos', createTodo({ title: 'Damaged' })), ...fields });
    zone.setRecord(encodeRecord('todos', createTodo({ title: 'Valid' })));
    await phone.runSync();
    expect(phone.getTitles()).toEqual(['Valid']);
    expect(phone.getStatus()).toBe('synced');
  });

  it('is replaced by a local edit', async () => {
    const { phone, tablet, zone } = await launchWithEmptyZone();
    const todo = phone.getTodo(phone.addTodo('Edited'))!;
    zone.setRecord({ ...encodeRecord('todos', todo), updatedAt: todo.updatedAt + 1000, payload: '' });
    await syncDevices(phone, tablet);
    expect(tablet.getTitles()).toEqual(['Edited']);
  });
});

describe('a cloud record in a newer format', () => {
  async function launchWithNewerRecord() {
    const devices = await launchWithEmptyZone();
    const todoId = devices.phone.addTodo('Original');
    await devices.phone.runSync();
    const newerRecord = { ...encodeRecord('todos', devices.phone.getTodo(todoId)!), version: CLOUD_FORMAT_VERSION + 1 };
    return { ...devices, todoId, newerRecord };
  }

  it('asks for an update while the other records keep syncing', async () => {
    const { phone, tablet, zone, newerRecord } = await launchWithNewerRecord();
    zone.setRecord(newerRecord);
    phone.addTodo('Added');
    await syncDevices(phone, tablet);
    expect(phone.getStatus()).toBe('updateRequired');
    expect(tablet.getTitles()).toEqual(['Added']);
  });

  it('is not overwritten by a later edit, which stays in the queue', async () => {
    const { phone, zone, todoId, newerRecord } = await launchWithNewerRecord();
    zone.setRecord(newerRecord);
    phone.editTodo(todoId, { title: 'Edited' });
    await phone.runSync();
    expect(zone.getRecords()).toContainEqual(newerRecord);
    expect(phone.store.getSyncQueue().size).toBe(1);
  });

  it('is not purged for the tombstone that it replaced', async () => {
    const { phone, zone, todoId, newerRecord, advanceDays } = await launchWithNewerRecord();
    phone.deleteTodo(todoId);
    await phone.runSync();
    zone.setRecord(newerRecord);
    advanceDays(40);
    await phone.runSync();
    expect(zone.getRecords()).toContainEqual(newerRecord);
  });

  it('is fetched again by the app version that can read it', async () => {
    const { phone, zone } = await launchWithEmptyZone();
    zone.setRecord(encodeRecord('todos', createTodo({ title: 'Skipped' })));
    const { token } = zone.fetchChanges(null, 100);
    commitSyncState(phone.store, { token, skippedVersion: CLOUD_FORMAT_VERSION });
    await phone.runSync();
    expect(phone.getTitles()).toEqual(['Skipped']);
    expect(phone.getStatus()).toBe('synced');
  });
});
