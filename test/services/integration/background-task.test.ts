import { startApp } from '@/app/start-app';
import { getMoment } from '@/domain/clock';
import { getNextOccurrenceId } from '@/domain/completion';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import { openStore } from '@/services/store/store';
import type { FakePlatform } from '../../fakes/fake-platform';
import { createRepeatRule, createTodo } from '../../support/records';
import { getTodayWidget, launchTwoRuntimes, waitForServices } from '../../support/runtime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const rule = createRepeatRule({ kind: 'daily' });
const todo = createTodo({ title: 'Stretch', dueDate: '2027-01-11', dueTime: '15:00', repeatRuleId: rule.id });

/** Both devices have `todo`, and the phone's app has exited. */
async function createDevices() {
  const { phone, tablet } = await launchTwoRuntimes();
  phone.store.commit({ changes: { todos: [todo], repeatRules: [rule] } });
  await waitForServices();
  phone.stop();
  return { platform: phone.platform, tablet };
}

/** No timer fires, because the system suspends the app as soon as the task ends. */
async function runBackgroundLaunch(platform: FakePlatform) {
  const runtime = startApp(platform);
  await platform.lifecycle.runBackgroundTask();
  runtime.stop();
}

it('stores and uploads a widget tap', async () => {
  const { platform, tablet } = await createDevices();
  getTodayWidget(platform).tapItem(0);

  await runBackgroundLaunch(platform);
  await waitForServices();

  const { records } = (await openStore(platform.storage)).getState();
  expect(records.todos.get(todo.id)!.completedAt).toBe(platform.clock.getInstant());
  expect(tablet.getRecords()).toEqual(records);
});

it("moves the reminders to the next occurrence after a notification's Complete action", async () => {
  const { platform } = await createDevices();
  const ref = { todoId: todo.id, dueDate: todo.dueDate };
  platform.appGroup.appendEntry(createCompletionEntry(ref, true, getMoment(platform.clock)));

  await runBackgroundLaunch(platform);

  expect(platform.notifier.pendingReminders[0]!.id).toBe(`${getNextOccurrenceId(todo.id)}:2027-01-12`);
});

it('writes a pulled edit to the widgets and the reminders', async () => {
  const { platform, tablet } = await createDevices();
  tablet.editTodo(todo.id, { title: 'Run' });
  await waitForServices();

  await runBackgroundLaunch(platform);

  expect(getTodayWidget(platform).items).toMatchObject([{ title: 'Run' }]);
  expect(platform.notifier.pendingReminders[0]!.title).toBe('Run');
});

it('keeps the queue, the snapshot and the reminders if the store cannot be read', async () => {
  const { platform } = await createDevices();
  getTodayWidget(platform).tapItem(0);
  const files = new Map(platform.appGroup.files);
  const { pendingReminders } = platform.notifier;
  platform.storage.failsReads = true;

  await runBackgroundLaunch(platform);

  expect(platform.appGroup.files).toEqual(files);
  expect(platform.notifier.pendingReminders).toEqual(pendingReminders);
});
