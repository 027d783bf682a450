import { getMoment } from '@/domain/clock';
import { getReminderId } from '@/domain/reminders/reminder';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import { createTimedTodo, launchReminderService, waitForReconciliation } from '../../support/reminders';

beforeEach(() => jest.useFakeTimers());

describe('reconciliation', () => {
  it('runs once for a burst of commits', async () => {
    const app = await launchReminderService();
    const getPendingReminders = jest.spyOn(app.notifier, 'getPendingReminders');

    for (let index = 0; index < 10; index++) {
      app.store.commit({ changes: { todos: [createTimedTodo()] } });
      await jest.advanceTimersByTimeAsync(16);
    }
    await waitForReconciliation();

    expect(getPendingReminders).toHaveBeenCalledTimes(1);
  });

  it('does not wait for its delay when the app enters the background', async () => {
    const app = await launchReminderService();
    app.store.commit({ changes: { todos: [createTimedTodo()] } });

    app.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('does not reschedule an unchanged reminder', async () => {
    const app = await launchReminderService();
    await app.addTodo();
    const scheduleReminder = jest.spyOn(app.notifier, 'scheduleReminder');

    await app.addTodo({ title: 'Second' });

    expect(scheduleReminder.mock.calls).toMatchObject([[{ title: 'Second' }]]);
  });

  it('completes a failed run at the next refresh', async () => {
    const app = await launchReminderService();
    jest.spyOn(app.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('Simulated failure.'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await app.addTodo();

    await app.service.refresh();

    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it.each([
    ['does not restore the reminder of an item that is checked', [true], []],
    ['keeps the reminder of an item that is checked and unchecked', [true, false], ['2027-01-12 15:00']],
  ])('%s in the pending queue', async (_, taps, expected) => {
    const app = await launchReminderService();
    const ref = { todoId: await app.addTodo(), dueDate: '2027-01-12' };
    await app.notifier.cancelReminder(getReminderId(ref.todoId, ref.dueDate));
    for (const isCompleted of taps)
      app.appGroup.appendEntry(createCompletionEntry(ref, isCompleted, getMoment(app.clock)));

    await app.service.refresh();

    expect(app.getFireTimes()).toEqual(expected);
  });

  it('continues while the pending queue is unreadable', async () => {
    const app = await launchReminderService();
    app.appGroup.failingMethod = 'readQueueEntries';
    await app.addTodo();
    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('ends when the service stops', async () => {
    const app = await launchReminderService();
    app.stop();
    await app.addTodo();
    expect(app.getFireTimes()).toEqual([]);
  });
});
