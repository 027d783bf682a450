import { addDays, MS_PER_DAY, MS_PER_HOUR } from '@/domain/calendar';
import { getNextOccurrenceId } from '@/domain/completion';
import { NO_REMINDER } from '@/domain/records';
import { deleteTodo } from '@/domain/todos';
import { createTimedTodo, launchReminderService, waitForReconciliation } from '../../support/reminders';

beforeEach(() => jest.useFakeTimers());

describe('after a change', () => {
  it('schedules the reminder of a new to-do', async () => {
    const app = await launchReminderService();
    await app.addTodo();
    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it.each([
    [{ dueTime: '16:00' }, ['2027-01-12 16:00']],
    [{ dueDate: '2027-01-15' }, ['2027-01-15 15:00']],
    [{ reminderOffsetMin: 30 }, ['2027-01-12 14:30']],
    [{ reminderOffsetMin: NO_REMINDER }, []],
  ])('follows the edit %j', async (edit, expected) => {
    const app = await launchReminderService();
    await app.editTodo(await app.addTodo(), edit);
    expect(app.getFireTimes()).toEqual(expected);
  });

  it('follows a new title', async () => {
    const app = await launchReminderService();
    await app.editTodo(await app.addTodo(), { title: 'Renamed' });
    expect(app.notifier.pendingReminders).toMatchObject([{ title: 'Renamed' }]);
  });

  it('follows the time for untimed reminders', async () => {
    const app = await launchReminderService();
    await app.editTodo(await app.addTodo({ time: null }), { reminderOffsetMin: 0 });

    app.store.commit({ settings: { untimedReminderTime: '07:30' } });
    await waitForReconciliation();

    expect(app.getFireTimes()).toEqual(['2027-01-12 07:30']);
  });

  it('schedules a to-do that sync pulled', async () => {
    const app = await launchReminderService();

    app.store.commit({ syncedRecords: { todos: [createTimedTodo()] } });
    await waitForReconciliation();

    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('cancels the reminder of a completed to-do', async () => {
    const app = await launchReminderService();
    await app.setTodoCompleted(await app.addTodo(), true);
    expect(app.getFireTimes()).toEqual([]);
  });

  it('cancels the reminder of a deleted to-do', async () => {
    const app = await launchReminderService();
    const todoId = await app.addTodo();
    await app.commitChanges(deleteTodo(app.store.getState().records, todoId, app.clock.getInstant()));
    expect(app.getFireTimes()).toEqual([]);
  });

  it('cancels the reminder of a to-do that was removed without a tombstone', async () => {
    const app = await launchReminderService();

    app.store.commit({ purgedRecords: [{ type: 'todos', id: await app.addTodo() }] });
    await waitForReconciliation();

    expect(app.getFireTimes()).toEqual([]);
  });

  it('restores the reminder of an unchecked to-do', async () => {
    const app = await launchReminderService();
    const todoId = await app.addTodo();
    await app.setTodoCompleted(todoId, true);
    await app.setTodoCompleted(todoId, false);
    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('moves the reminders of a completed repeat to its next occurrence', async () => {
    const app = await launchReminderService();
    const todoId = await app.addTodo({ repeat: { kind: 'daily' } });

    await app.setTodoCompleted(todoId, true);

    const reminders = app.notifier.pendingReminders;
    expect(new Set(reminders.map((reminder) => reminder.todoId))).toEqual(new Set([getNextOccurrenceId(todoId)]));
    expect(reminders[0]?.fireDate).toBe('2027-01-13');
  });
});

describe('a delivered notification', () => {
  async function deliverNotification() {
    const app = await launchReminderService();
    const todoId = await app.addTodo();
    app.clock.advanceTime(2 * MS_PER_DAY);
    return { app, todoId };
  }

  it('stays while its to-do is open', async () => {
    const { app, todoId } = await deliverNotification();
    await app.service.refresh();
    expect(app.notifier.deliveredReminders).toMatchObject([{ todoId }]);
  });

  it('is removed when its to-do is completed', async () => {
    const { app, todoId } = await deliverNotification();
    await app.setTodoCompleted(todoId, true);
    expect(app.notifier.deliveredReminders).toEqual([]);
  });

  it('is removed when its to-do moves to another day', async () => {
    const { app, todoId } = await deliverNotification();
    await app.editTodo(todoId, { dueDate: '2027-01-20' });
    expect(app.notifier.deliveredReminders).toEqual([]);
  });
});

describe('with 200 reminders', () => {
  const dueDates = Array.from({ length: 200 }, (_, index) => addDays('2027-01-12', index));
  const getFireDates = (reminders) => reminders.map(({ fireDate }) => fireDate);

  async function launchWithTodos() {
    const app = await launchReminderService();
    await app.commitChanges({ todos: dueDates.map((dueDate) => createTimedTodo({ dueDate })).reverse() });
    return app;
  }

  it('schedules the earliest 60', async () => {
    const app = await launchWithTodos();
    expect(getFireDates(app.notifier.pendingReminders)).toEqual(dueDates.slice(0, 60));
  });

  it('delivers all of them when the app refreshes every 50 days', async () => {
    const app = await launchWithTodos();

    for (let refreshCount = 0; refreshCount < 5; refreshCount++) {
      app.clock.advanceTime(50 * MS_PER_DAY);
      await app.service.refresh();
    }

    expect(getFireDates(app.notifier.deliveredReminders)).toEqual(dueDates);
  });

  it('stays within the system limit when 60 earlier ones replace the scheduled ones', async () => {
    const app = await launchWithTodos();
    await app.commitChanges({ todos: Array.from({ length: 60 }, () => createTimedTodo({ dueDate: '2027-01-11' })) });
    expect(getFireDates(app.notifier.pendingReminders)).toEqual(Array(60).fill('2027-01-11'));
  });
});

describe('as time passes', () => {
  it('keeps a daily reminder firing while the app stays closed', async () => {
    const app = await launchReminderService();
    await app.addTodo({ date: '2027-01-11', repeat: { kind: 'daily' } });

    app.clock.advanceTime(30 * MS_PER_DAY);

    expect(app.notifier.deliveredReminders).toHaveLength(30);
  });

  it('keeps the wall-clock time of a daily reminder across DST', async () => {
    const app = await launchReminderService();
    app.clock.setTimeZone('America/New_York');

    await app.addTodo({ date: '2027-03-13', time: '09:00', repeat: { kind: 'daily' } });

    expect(app.getFireTimes().slice(0, 3)).toEqual(['2027-03-13 09:00', '2027-03-14 09:00', '2027-03-15 09:00']);
  });

  it('schedules the same wall-clock time again after a time-zone change', async () => {
    const app = await launchReminderService();
    await app.addTodo();
    const scheduleReminder = jest.spyOn(app.notifier, 'scheduleReminder');

    app.clock.setTimeZone('America/New_York');
    await waitForReconciliation();

    expect(scheduleReminder.mock.calls).toMatchObject([[{ fireDate: '2027-01-12', fireTime: '15:00' }]]);
  });

  it('does not cancel a reminder that the system is about to deliver', async () => {
    const app = await launchReminderService();
    await app.addTodo({ date: '2027-01-11', time: '11:00' });
    jest.spyOn(app.notifier, 'getPendingReminders').mockResolvedValue(app.notifier.pendingReminders);

    app.clock.advanceTime(MS_PER_HOUR);
    await app.service.refresh();

    expect(app.notifier.deliveredReminders).toHaveLength(1);
  });
});
