import { MS_PER_DAY } from '@/domain/calendar';
import { editTag, getTagIndex, getTodoTags } from '@/domain/tags';
import { launchTwoDevices, runDuringCall, syncDevices, throwOfflineError } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function launchWithSharedTodo() {
  const devices = await launchTwoDevices();
  const todoId = devices.phone.addTodo('Original');
  await syncDevices(devices.phone, devices.tablet);
  devices.advanceMinutes(1);
  return { ...devices, todoId };
}

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('when the %s syncs before the %s', (first, second) => {
  it('keeps the later of two edits', async () => {
    const devices = await launchWithSharedTodo();
    const { phone, tablet, todoId, advanceMinutes } = devices;
    phone.editTodo(todoId, { title: 'Earlier' });
    advanceMinutes(1);
    tablet.editTodo(todoId, { title: 'Later' });
    await syncDevices(devices[first], devices[second]);
    expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Later'], ['Later']]);
  });

  it('resolves a tie to the first upload on both devices', async () => {
    const devices = await launchWithSharedTodo();
    const { phone, tablet, todoId } = devices;
    phone.editTodo(todoId, { title: 'phone' });
    tablet.editTodo(todoId, { title: 'tablet' });
    await syncDevices(devices[first], devices[second]);
    expect([phone.getTitles(), tablet.getTitles()]).toEqual([[first], [first]]);
  });

  it('lets a later delete win over an edit', async () => {
    const devices = await launchWithSharedTodo();
    const { phone, tablet, todoId, advanceMinutes } = devices;
    phone.editTodo(todoId, { title: 'Edited' });
    advanceMinutes(1);
    tablet.deleteTodo(todoId);
    await syncDevices(devices[first], devices[second]);
    expect([phone.getTitles(), tablet.getTitles()]).toEqual([[], []]);
  });

  it('restores a deleted to-do with its subtasks for a later edit', async () => {
    const devices = await launchWithSharedTodo();
    const { phone, tablet, todoId, advanceMinutes } = devices;
    phone.addSubtask(todoId, 'Step');
    phone.deleteTodo(todoId);
    advanceMinutes(1);
    tablet.editTodo(todoId, { title: 'Edited' });
    await syncDevices(devices[first], devices[second]);
    expect(phone.getTitles()).toEqual(['Edited']);
    expect(tablet.getSubtaskTitles(todoId)).toEqual(['Step']);
  });
});

it('keeps an edit from a device whose clock is a day slow', async () => {
  const { phone, tablet, todoId } = await launchWithSharedTodo();
  tablet.clock.advanceTime(-MS_PER_DAY);
  tablet.editTodo(todoId, { title: 'Edited' });
  await syncDevices(tablet, phone);
  expect(phone.getTitles()).toEqual(['Edited']);
});

it('shows one tag when both devices create the same name', async () => {
  const { phone, tablet } = await launchTwoDevices();
  phone.addTodo('Report', { tags: ['Café'] });
  tablet.addTodo('Invoice', { tags: ['café'.normalize('NFD')] });
  await syncDevices(phone, tablet);

  const index = getTagIndex(phone.getRecords().tags);
  expect(index.tags).toHaveLength(1);
  expect(getTagIndex(tablet.getRecords().tags).tags).toEqual(index.tags);
  expect(phone.getOpenTodos().map((todo) => getTodoTags(index, todo))).toEqual([index.tags, index.tags]);
});

it('renames a tag that both devices created as one tag', async () => {
  const { phone, tablet } = await launchTwoDevices();
  phone.addTodo('Report', { tags: ['work'] });
  tablet.addTodo('Invoice', { tags: ['work'] });
  await syncDevices(phone, tablet);
  const [tag] = getTagIndex(phone.getRecords().tags).tags;
  phone.commitChanges(editTag(phone.getRecords(), tag!.id, { name: 'office' }, phone.clock.getInstant()));
  await syncDevices(phone, tablet);
  expect(getTagIndex(tablet.getRecords().tags).tags.map(({ name }) => name)).toEqual(['office']);
});

it('keeps an edit that is made during the upload of the same to-do', async () => {
  const { phone, tablet, todoId } = await launchWithSharedTodo();
  phone.editTodo(todoId, { title: 'First' });
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'response' }, () =>
    phone.editTodo(todoId, { title: 'Second' }),
  );
  await syncDevices(phone, tablet);
  expect([phone.getTitles(), tablet.getTitles()]).toEqual([['Second'], ['Second']]);
});

it('does not overwrite a later edit that is uploaded between the fetch and the save', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  phone.editTodo(todoId, { title: 'Earlier' });
  advanceMinutes(1);
  tablet.editTodo(todoId, { title: 'Later' });
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'request' }, tablet.runSync);
  await phone.runSync();
  expect(phone.getTitles()).toEqual(['Later']);
  expect(phone.getStatus()).toBe('synced');
});

it('empties the queue after the response to an upload was lost', async () => {
  const { phone, todoId } = await launchWithSharedTodo();
  phone.editTodo(todoId, { title: 'Edited' });
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'response' }, throwOfflineError);
  await phone.runSync();
  expect(phone.store.getSyncQueue().size).toBe(1);
  await phone.runSync();
  expect(phone.store.getSyncQueue().size).toBe(0);
});
