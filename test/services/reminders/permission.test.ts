import { createTodo } from '../../support/records';
import { launchReminderService, waitForReconciliation } from '../../support/reminders';

beforeEach(() => jest.useFakeTimers());

const createTimedTodo = (fields = {}) => createTodo({ dueDate: '2027-01-12', dueTime: '15:00', ...fields });

describe('the system prompt', () => {
  it('appears when the user adds the first timed to-do, whose reminder is then scheduled', async () => {
    const app = await launchReminderService('notDetermined');

    await app.addTodo();

    expect(app.notifier.promptCount).toBe(1);
    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('appears when the user sets a reminder on an untimed to-do', async () => {
    const app = await launchReminderService('notDetermined');
    await app.editTodo(await app.addTodo({ time: null }), { reminderOffsetMin: 0 });
    expect(app.notifier.promptCount).toBe(1);
  });

  it('does not appear for a to-do without a reminder', async () => {
    const app = await launchReminderService('notDetermined');
    await app.addTodo({ time: null });
    expect(app.notifier.promptCount).toBe(0);
  });

  it('does not appear for a to-do that was created before the launch', async () => {
    const app = await launchReminderService('notDetermined');

    await app.commitChanges({ todos: [createTimedTodo()] });
    await app.service.refresh();

    expect(app.notifier.promptCount).toBe(0);
  });

  it('does not appear for a to-do that another device just added', async () => {
    const app = await launchReminderService('notDetermined');
    const now = app.clock.getInstant();

    app.store.commit({ syncedRecords: { todos: [createTimedTodo({ createdAt: now, updatedAt: now })] } });
    await waitForReconciliation();

    expect(app.notifier.promptCount).toBe(0);
  });

  it('does not appear in the background', async () => {
    const app = await launchReminderService('notDetermined');
    app.lifecycle.setState('background');
    await app.addTodo();
    expect(app.notifier.promptCount).toBe(0);
  });
});

describe('the permission', () => {
  it('becomes denied when the user refuses, and nothing is scheduled', async () => {
    const app = await launchReminderService('notDetermined');
    app.notifier.promptAnswer = 'denied';

    await app.addTodo();

    expect(app.service.permission.getValue()).toBe('denied');
    expect(app.getFireTimes()).toEqual([]);
  });

  it('is read again on foreground, and a grant schedules the missing reminders', async () => {
    const app = await launchReminderService('denied');
    await app.addTodo();

    app.notifier.setPermission('granted');
    app.lifecycle.setState('foreground');
    await waitForReconciliation();

    expect(app.service.permission.getValue()).toBe('granted');
    expect(app.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });
});
