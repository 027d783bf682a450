import { addDays } from '@/domain/calendar';
import { getNextOccurrenceId } from '@/domain/completion';
import { deleteTodo, editTodo } from '@/domain/todos';
import { findOccurrence } from '@/domain/widgets/occurrence';
import { createRepeatingTodo, createWidgetDevice, TODAY, type WidgetDevice } from '../../support/widgets';

const { todo, changes } = createRepeatingTodo({ kind: 'daily' }, { title: 'Stretch' });
const nextTodoId = getNextOccurrenceId(todo.id);

/** Launches the app and returns the day of the month of each occurrence, a completed one as `[x] day`. */
async function getMergedSeries(device: WidgetDevice) {
  const todos = (await device.launchApp()).getLiveTodos();
  return todos.map(({ dueDate, completedAt }) => `${completedAt === null ? '' : '[x] '}${dueDate!.slice(8)}`);
}

describe('a daily to-do in the widget', () => {
  it('can be checked on each of 14 later days with the app closed', async () => {
    const device = await createWidgetDevice(changes);
    const dates = Array.from({ length: 15 }, (_, dayCount) => addDays(TODAY, dayCount));
    for (const date of dates) {
      device.clock.setLocalTime(`${date}T10:00`);
      expect(device.getList().items).toMatchObject([{ id: { dueDate: date }, isCompleted: false }]);
      device.tapItem(0);
    }

    expect(await getMergedSeries(device)).toEqual([...dates.map((date) => `[x] ${date.slice(8)}`), '26']);
  });

  it("continues with today's occurrence after days were missed", async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-15T10:00');
    device.tapItem(0);

    expect(device.getLines()).toEqual(['[x] Stretch', 'Stretch']);
    expect(await getMergedSeries(device)).toEqual(['[x] 11', '15']);
  });

  it('can be unchecked after the occurrence before it was unchecked', async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-12T10:00');
    [0, 1, 0, 1].forEach((index) => device.tapItem(index));

    expect(await getMergedSeries(device)).toEqual(['11', '12']);
  });

  it('leaves an unchecked occurrence open when the one after it is checked', async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-12T10:00');
    [0, 1, 0, 1, 1].forEach((index) => device.tapItem(index));

    expect(device.getLines()).toEqual(['Stretch', '[x] Stretch']);
    expect(await getMergedSeries(device)).toEqual(['11', '[x] 12', '13']);
  });

  it('has one next occurrence after check, uncheck, check', async () => {
    const device = await createWidgetDevice(changes);
    for (let tapCount = 0; tapCount < 3; tapCount++) device.tapItem(0);

    expect(await getMergedSeries(device)).toEqual(['[x] 11', '12']);
  });

  it('loses the next occurrence when it is unchecked after the merge', async () => {
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    await device.launchApp();
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-12T10:00');

    expect(device.getLines()).toEqual(['Stretch']);
    expect(await getMergedSeries(device)).toEqual(['11']);
  });

  it('keeps an edited next occurrence when it is unchecked', async () => {
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    const { store, service } = await device.launchApp();
    const edit = editTodo(store.getState().records, nextTodoId, { title: 'Run' }, device.clock.getInstant());
    store.commit({ changes: edit });
    await service.flushSnapshot();
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-12T10:00');

    expect(device.getLines()).toEqual(['Stretch', 'Run']);
  });

  it('counts the next occurrence from the date of the tap after the user has travelled', async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-14T08:00');
    device.tapItem(0);
    device.clock.setTimeZone('America/Los_Angeles');

    expect(await getMergedSeries(device)).toEqual(['[x] 11', '14']);
  });
});

describe('an entry that names an earlier occurrence and a date', () => {
  it('completes the occurrence of that date after the earlier one was merged', async () => {
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-12T10:00');
    await device.launchApp();
    device.completeOccurrence(todo.id, '2027-01-12');

    expect(device.getLines()).toEqual(['[x] Stretch']);
    expect(await getMergedSeries(device)).toEqual(['[x] 11', '[x] 12', '13']);
  });

  it('also completes an occurrence that was missed', async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-14T10:00');
    device.completeOccurrence(todo.id, '2027-01-14');

    expect(device.getList().openCount).toBe(0);
    expect(await getMergedSeries(device)).toEqual(['[x] 11', '[x] 14', '15']);
  });

  it("leaves today's occurrence open if the date has passed", async () => {
    const device = await createWidgetDevice(changes);
    device.clock.setLocalTime('2027-01-14T10:00');
    device.completeOccurrence(todo.id, '2027-01-12');

    expect(await getMergedSeries(device)).toEqual(['[x] 11', '14']);
  });

  it('completes nothing more when it comes from both the widget and the notification', async () => {
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    await device.launchApp();
    device.completeOccurrence(todo.id, TODAY);

    expect(await getMergedSeries(device)).toEqual(['[x] 11', '12']);
  });

  it('completes an occurrence that an uncheck withdrew after its reminder was scheduled', async () => {
    const device = await createWidgetDevice(changes);
    device.tapItem(0);
    await device.launchApp();
    device.tapItem(0);
    device.clock.setLocalTime('2027-01-12T10:00');
    device.completeOccurrence(nextTodoId, '2027-01-12');

    expect(await getMergedSeries(device)).toEqual(['[x] 11', '[x] 12', '13']);
  });
});

describe('findOccurrence', () => {
  const ref = { todoId: todo.id, dueDate: '2027-01-12' };
  const launchApp = async () => (await createWidgetDevice(changes)).launchApp();

  it('returns the open occurrence while the named one does not exist', async () => {
    const { store } = await launchApp();

    expect(findOccurrence(store.getState().records, ref)?.id).toBe(todo.id);
  });

  it('passes over a deleted earlier occurrence', async () => {
    const { store, setCompleted } = await launchApp();
    setCompleted(todo.id, true);
    store.commit({ changes: deleteTodo(store.getState().records, todo.id, 0) });

    expect(findOccurrence(store.getState().records, ref)?.id).toBe(nextTodoId);
  });

  it('returns null if the named occurrence was deleted', async () => {
    const { store, setCompleted } = await launchApp();
    setCompleted(todo.id, true);
    store.commit({ changes: deleteTodo(store.getState().records, nextTodoId, 0) });

    expect(findOccurrence(store.getState().records, ref)).toBeNull();
  });
});
