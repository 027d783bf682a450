import { getNextOccurrenceId } from '@/domain/completion';
import { launchTwoDevices, syncDevices } from '../../support/sync';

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
});
