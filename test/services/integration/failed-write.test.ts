import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import { createTodo } from '../../support/records';
import { getTodayWidget, launchRuntime, launchTwoRuntimes, waitForServices } from '../../support/runtime';

jest.useFakeTimers();
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

const todo = createTodo({ title: 'Report', dueDate: '2027-01-11', dueTime: '15:00' });

async function launchWithFailingWrites() {
  const { phone, tablet } = await launchTwoRuntimes();
  phone.store.commit({ changes: { todos: [todo] } });
  await waitForServices();
  phone.platform.storage.failsWrites = true;
  return { phone, tablet };
}

it('pulls a change again after the app exits without having stored it', async () => {
  const { phone, tablet } = await launchWithFailingWrites();
  tablet.editTodo(todo.id, { title: 'Edited' });
  await waitForServices();
  phone.stop();
  phone.platform.storage.failsWrites = false;

  expect((await launchRuntime(phone.platform)).getTitles()).toEqual(['Edited']);
});

it('uploads a widget tap after the app exits without having stored it', async () => {
  const { phone, tablet } = await launchWithFailingWrites();
  getTodayWidget(phone.platform).tapItem(0);
  await waitForServices();
  phone.stop();
  phone.platform.storage.failsWrites = false;

  await launchRuntime(phone.platform);

  expect(tablet.getLiveTodos()).toMatchObject([{ completedAt: phone.clock.getInstant() }]);
});

it('restores the reminder of an unchecked to-do whose merged tap is still in the queue', async () => {
  const { phone } = await launchWithFailingWrites();
  getTodayWidget(phone.platform).tapItem(0);
  await waitForServices();

  phone.store.commit({ changes: setTodoCompleted(phone.getRecords(), todo.id, false, getMoment(phone.clock)) });
  await waitForServices();

  expect(phone.platform.notifier.pendingReminders).toMatchObject([{ todoId: todo.id }]);
});
