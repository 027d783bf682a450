import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar';
import { getMoment } from '@/domain/clock';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import { createWidgetService } from '@/services/widgets/widget-service';
import { performVoiceIntent } from '../../dev/fakes/fake-voice-intent';
import { createWidgetExtension } from '../../dev/widgets/widget-extension';
import { launchReminderService, waitForReconciliation } from '../support/reminders';

beforeEach(() => jest.useFakeTimers());

/** The widget service is not started, so the queue is merged only by `openApp`. */
async function createDevice(permission = 'granted') {
  const app = await launchReminderService(permission);
  const widgetService = createWidgetService(app);
  app.lifecycle.setState('background');
  return {
    ...app,
    getTodos: () => [...app.store.getState().records.todos.values()],
    addByVoice: (text) => performVoiceIntent(text, { ...app, locale: app.formatter.locale }),
    async openApp() {
      app.lifecycle.setState('foreground');
      await widgetService.refresh();
      await waitForReconciliation();
    },
  };
}

it('keeps the date of a to-do for "tomorrow" when the app first opens three days later', async () => {
  const device = await createDevice();
  await device.addByVoice('send the report tomorrow');

  device.clock.advanceTime(3 * MS_PER_DAY);
  await device.openApp();

  expect(device.getTodos()).toMatchObject([{ title: 'send the report', dueDate: '2027-01-12' }]);
});

it('shows the to-do in the widget before the app opens', async () => {
  const device = await createDevice();
  await device.openApp();

  await device.addByVoice('buy milk');

  const content = createWidgetExtension(device.appGroup, device.clock).getContent({ kind: 'today' });
  expect(content).toMatchObject({ items: [{ title: 'buy milk' }] });
});

it('queues nothing when it asks again', async () => {
  const device = await createDevice();
  await device.addByVoice('tomorrow');
  expect(device.appGroup.getQueueFiles()).toEqual([]);
});

it('gives new tags the colours that the confirmation showed', async () => {
  const device = await createDevice();
  await device.addTodo({ tags: ['home'] });
  await device.openApp();

  const { confirmation } = await device.addByVoice('report #home #work #urgent');
  await device.openApp();

  expect([...device.store.getState().records.tags.values()]).toMatchObject(confirmation.tags);
});

describe('the reminder of a voice add', () => {
  it('survives a reconciliation that runs before the merge', async () => {
    const device = await createDevice();
    await device.addByVoice('report tomorrow 3pm');

    await device.service.refresh();

    expect(device.getFireTimes()).toEqual(['2027-01-12 15:00']);
  });

  it('equals the one that the app plans after the merge', async () => {
    const device = await createDevice();
    const { reminders } = await device.addByVoice('bins every Tuesday 8pm');

    await device.openApp();

    expect(device.notifier.pendingReminders).toEqual(reminders.scheduled);
  });

  it('does not make the app ask for permission when it opens', async () => {
    const device = await createDevice('notDetermined');
    await device.addByVoice('report tomorrow 3pm');

    device.clock.advanceTime(MS_PER_MINUTE);
    await device.openApp();

    expect(device.notifier.promptCount).toBe(0);
  });

  it('keeps firing daily when the to-do is only completed from its notifications', async () => {
    const device = await createDevice();
    await device.addByVoice('vitamins every day 11am');

    for (let dayCount = 0; dayCount < 3; dayCount++) {
      device.clock.setLocalTime(`2027-01-1${1 + dayCount}T11:05`);
      const { todoId, occurrenceDate } = device.notifier.deliveredReminders.at(-1);
      const ref = { todoId, dueDate: occurrenceDate };
      device.appGroup.appendEntry(createCompletionEntry(ref, true, getMoment(device.clock)));
    }
    await device.openApp();

    expect(device.getTodos().filter((todo) => todo.completedAt === null)).toMatchObject([{ dueDate: '2027-01-14' }]);
    expect(device.getFireTimes()[0]).toBe('2027-01-14 11:00');
  });
});
