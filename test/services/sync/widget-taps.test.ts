import { createDraft } from '@/domain/changes';
import { getMoment } from '@/domain/clock';
import { getNextOccurrenceId, setTodoCompleted } from '@/domain/completion';
import { launchTwoDevices, relaunchDevice, runDuringCall, syncDevices, throwOfflineError } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function launchWithSharedTodo(fields = {}) {
  const devices = await launchTwoDevices();
  const todoId = devices.phone.addTodo('Original', { date: '2027-01-11', ...fields });
  await syncDevices(devices.phone, devices.tablet);
  devices.advanceMinutes(1);
  return { ...devices, todoId, nextId: getNextOccurrenceId(todoId) };
}

const DAILY = { repeat: { kind: 'daily' } };

it('keeps both a tap and an earlier edit from the other device', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  tablet.editTodo(todoId, { title: 'Edited' });
  advanceMinutes(60);
  phone.mergeTap(todoId, true);
  await syncDevices(tablet, phone);
  expect(tablet.getTodo(todoId)).toMatchObject({ title: 'Edited', completedAt: phone.clock.getInstant() });
});

it('keeps both a tap and a later edit from the other device', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  const tappedAt = phone.clock.getInstant();
  phone.mergeTap(todoId, true);
  advanceMinutes(60);
  tablet.editTodo(todoId, { title: 'Edited' });
  await syncDevices(tablet, phone);
  expect(tablet.getTodo(todoId)).toMatchObject({ title: 'Edited', completedAt: tappedAt });
});

it('keeps an edit that is uploaded between the fetch and the upload of the tap', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  tablet.editTodo(todoId, { title: 'Edited' });
  advanceMinutes(60);
  phone.mergeTap(todoId, true);
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'request' }, tablet.runSync);
  await syncDevices(phone, tablet);
  expect(tablet.getTodo(todoId)).toMatchObject({ title: 'Edited', completedAt: expect.any(Number) });
});

it('applies a tap over each pulled edit until it is uploaded, also after a relaunch', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  phone.mergeTap(todoId, true);
  tablet.editTodo(todoId, { title: 'First' });
  await tablet.runSync();
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'request' }, throwOfflineError);
  await phone.runSync();
  advanceMinutes(1);
  tablet.editTodo(todoId, { title: 'Second' });
  await syncDevices(tablet, await relaunchDevice(phone));
  expect(tablet.getTodo(todoId)).toMatchObject({ title: 'Second', completedAt: expect.any(Number) });
});

it('does not restore a to-do that the other device deleted before the tap', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo(DAILY);
  tablet.deleteTodo(todoId);
  advanceMinutes(60);
  phone.mergeTap(todoId, true);
  await syncDevices(tablet, phone);
  expect([phone.getTitles(), tablet.getTitles()]).toEqual([[], []]);
});

it('does not undo a later completion with a tap that unchecked the to-do', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo();
  phone.mergeTap(todoId, true);
  phone.mergeTap(todoId, false);
  advanceMinutes(60);
  tablet.setTodoCompleted(todoId, true);
  await syncDevices(tablet, phone);
  expect(phone.getOpenTodos()).toEqual([]);
});

it('carries the pulled edit into the next occurrence', async () => {
  const { phone, tablet, todoId, advanceMinutes } = await launchWithSharedTodo(DAILY);
  tablet.editTodo(todoId, { title: 'Edited', repeat: { kind: 'everyNDays', interval: 3 } });
  advanceMinutes(60);
  phone.mergeTap(todoId, true);
  await syncDevices(tablet, phone);
  expect(tablet.getOpenTodos()).toMatchObject([{ title: 'Edited', dueDate: '2027-01-14' }]);
});

it('carries a pulled subtask into the next occurrence', async () => {
  const { phone, tablet, todoId, nextId } = await launchWithSharedTodo(DAILY);
  tablet.addSubtask(todoId, 'Step');
  phone.mergeTap(todoId, true);
  await syncDevices(tablet, phone);
  expect(tablet.getSubtaskTitles(nextId)).toEqual(['Step']);
});

it('withdraws the next occurrence when the pulled edit removed the repeat', async () => {
  const { phone, tablet, todoId } = await launchWithSharedTodo(DAILY);
  tablet.editTodo(todoId, { repeat: null });
  phone.mergeTap(todoId, true);
  await syncDevices(tablet, phone);
  expect([phone.getOpenTodos(), tablet.getOpenTodos()]).toEqual([[], []]);
});

it('leaves a next occurrence that the user edited', async () => {
  const { phone, tablet, todoId, nextId } = await launchWithSharedTodo(DAILY);
  tablet.editTodo(todoId, { title: 'Edited source' });
  phone.mergeTap(todoId, true);
  phone.editTodo(nextId, { title: 'Edited occurrence' });
  await syncDevices(tablet, phone);
  expect(tablet.getOpenTodos()).toMatchObject([{ title: 'Edited occurrence' }]);
});

it('keeps a tap on an occurrence that the other device withdrew', async () => {
  const { phone, tablet, todoId, nextId } = await launchWithSharedTodo(DAILY);
  phone.setTodoCompleted(todoId, true);
  await syncDevices(phone, tablet);
  tablet.setTodoCompleted(todoId, false);
  phone.mergeTap(nextId, true);
  await syncDevices(tablet, phone);
  expect(tablet.getTodo(nextId)).toMatchObject({ deletedAt: null, completedAt: expect.any(Number) });
});

it('keeps an edit of an occurrence that one merge both creates and taps', async () => {
  const { phone, tablet, todoId, nextId, advanceMinutes } = await launchWithSharedTodo(DAILY);
  tablet.setTodoCompleted(todoId, true);
  tablet.editTodo(nextId, { title: 'Edited' });
  advanceMinutes(60);
  const draft = createDraft(phone.getRecords());
  for (const id of [todoId, nextId])
    draft.applyChanges(setTodoCompleted(draft.records, id, true, getMoment(phone.clock)));
  phone.store.commit({ changes: draft.getChanges(), tappedTodoIds: new Set([todoId, nextId]) });
  await syncDevices(tablet, phone);
  expect(tablet.getTodo(nextId)).toMatchObject({ title: 'Edited', completedAt: expect.any(Number) });
  expect(tablet.getOpenTodos()).toMatchObject([{ title: 'Edited', dueDate: '2027-01-13' }]);
});
