import { MS_PER_DAY } from '@/domain/calendar';
import { getNextOccurrenceId } from '@/domain/completion';
import { launchTwoDevices, runDuringCall, syncDevices } from '../../support/sync';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('when the %s syncs before the %s', (first, second) => {
  async function launchWithDailyTodo() {
    const devices = await launchTwoDevices();
    const todoId = devices.phone.addTodo('Stretch', { date: '2027-01-11', repeat: { kind: 'daily' } });
    devices.phone.addSubtask(todoId, 'Neck');
    devices.phone.addSubtask(todoId, 'Back');
    await syncDevices(devices.phone, devices.tablet);
    devices.advanceMinutes(1);

    /** Syncs, checks that the devices agree, and returns their open to-dos. */
    async function syncOpenTodos() {
      await syncDevices(devices[first], devices[second]);
      await devices[first].runSync();
      expect(devices.phone.getRecords()).toEqual(devices.tablet.getRecords());
      return devices.phone.getOpenTodos().map(({ title, dueDate }) => `${title} ${dueDate}`);
    }
    return { ...devices, todoId, nextId: getNextOccurrenceId(todoId), syncOpenTodos };
  }

  it('creates one next occurrence with one set of subtasks when both complete a to-do', async () => {
    const { phone, tablet, todoId, nextId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    advanceMinutes(1);
    tablet.setTodoCompleted(todoId, true);
    expect(await syncOpenTodos()).toEqual(['Stretch 2027-01-12']);
    expect(phone.getSubtaskTitles(nextId)).toEqual(['Neck', 'Back']);
  });

  it('keeps an edit of the next occurrence over a late duplicate', async () => {
    const { phone, tablet, todoId, nextId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    phone.editTodo(nextId, { title: 'Yoga' });
    advanceMinutes(1);
    tablet.setTodoCompleted(todoId, true);
    expect(await syncOpenTodos()).toEqual(['Yoga 2027-01-12']);
  });

  it('continues the series when a check follows a check and uncheck on the other device', async () => {
    const { phone, tablet, todoId, nextId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    phone.setTodoCompleted(todoId, false);
    advanceMinutes(1);
    tablet.setTodoCompleted(todoId, true);
    expect(await syncOpenTodos()).toEqual(['Stretch 2027-01-12']);
    expect(phone.getSubtaskTitles(nextId)).toEqual(['Neck', 'Back']);
  });

  it('does not restart a series that the user ended by deleting the next occurrence', async () => {
    const { phone, tablet, todoId, nextId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    phone.deleteTodo(nextId);
    advanceMinutes(1);
    tablet.setTodoCompleted(todoId, true);
    expect(await syncOpenTodos()).toEqual([]);
  });

  it('leaves one open occurrence when an edit wins over a completion', async () => {
    const { phone, tablet, todoId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    advanceMinutes(1);
    tablet.editTodo(todoId, { title: 'Yoga' });
    expect(await syncOpenTodos()).toEqual(['Yoga 2027-01-11']);
  });

  it('ends the series when a delete wins over a completion', async () => {
    const { phone, tablet, todoId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    advanceMinutes(1);
    tablet.deleteTodo(todoId);
    expect(await syncOpenTodos()).toEqual([]);
  });

  it('keeps an edited next occurrence when the other device unchecks its source later', async () => {
    const { phone, tablet, todoId, nextId, advanceMinutes, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    await syncDevices(phone, tablet);
    tablet.editTodo(nextId, { title: 'Yoga' });
    advanceMinutes(1);
    phone.setTodoCompleted(todoId, false);
    expect(await syncOpenTodos()).toEqual(['Stretch 2027-01-11', 'Yoga 2027-01-12']);
  });

  it('keeps a subtask that was added to the next occurrence while the other device unchecked and checked', async () => {
    const { phone, tablet, todoId, nextId, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    await syncDevices(phone, tablet);
    tablet.addSubtask(nextId, 'Legs');
    phone.setTodoCompleted(todoId, false);
    await syncOpenTodos();
    phone.setTodoCompleted(todoId, true);
    expect(phone.getSubtaskTitles(nextId)).toEqual(['Neck', 'Back', 'Legs']);
  });

  it('keeps an edit of the next occurrence from a slow clock when its source is unchecked', async () => {
    const { phone, tablet, todoId, nextId, syncOpenTodos } = await launchWithDailyTodo();
    phone.setTodoCompleted(todoId, true);
    await syncDevices(phone, tablet);
    tablet.clock.advanceTime(-MS_PER_DAY);
    tablet.editTodo(nextId, { title: 'Yoga' });
    phone.setTodoCompleted(todoId, false);
    expect(await syncOpenTodos()).toContain('Yoga 2027-01-12');
  });
});

it('counts a subtask that was added on a slow clock as an edit of the next occurrence', async () => {
  const { phone } = await launchTwoDevices();
  const todoId = phone.addTodo('Stretch', { date: '2027-01-11', repeat: { kind: 'daily' } });
  phone.setTodoCompleted(todoId, true);
  phone.clock.advanceTime(-MS_PER_DAY);
  phone.addSubtask(getNextOccurrenceId(todoId), 'Legs');
  phone.setTodoCompleted(todoId, false);
  expect(phone.getOpenTodos()).toHaveLength(2);
});

it('does not create a deleted occurrence again when the series has gone past it', async () => {
  const { phone } = await launchTwoDevices();
  const todoId = phone.addTodo('Stretch', { date: '2027-01-11', repeat: { kind: 'daily' } });
  const nextId = getNextOccurrenceId(todoId);
  phone.setTodoCompleted(todoId, true);
  phone.setTodoCompleted(nextId, true);
  phone.deleteTodo(nextId);
  phone.setTodoCompleted(todoId, false);
  phone.setTodoCompleted(todoId, true);
  expect(phone.getOpenTodos()).toMatchObject([{ dueDate: '2027-01-13' }]);
});

it('never uploads a to-do before a rule that it gained during the upload', async () => {
  const { phone, tablet, cloud } = await launchTwoDevices();
  await phone.runSync();
  cloud.getZone().maxRequestItemCount = 1;
  phone.addTodo('First');
  const todoId = phone.addTodo('Second');
  runDuringCall(phone.syncStore, { method: 'saveRecords', phase: 'request' }, () =>
    phone.editTodo(todoId, { repeat: { kind: 'daily' } }),
  );
  await phone.runSync();
  await tablet.runSync();
  expect(tablet.getTodo(todoId)).toMatchObject({ repeatRuleId: null });
});
