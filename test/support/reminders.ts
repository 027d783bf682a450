import { v4 as createUuid } from 'uuid';
import { getMoment } from '@/domain/clock';
import { setTodoCompleted } from '@/domain/completion';
import type { Todo } from '@/domain/records';
import { addTodo, editTodo, type TodoEdit, type TodoInput } from '@/domain/todos';
import type { NotificationPermission } from '@/services/reminders/notifier';
import { createReminderService, RECONCILE_DELAY_MS } from '@/services/reminders/reminder-service';
import { openStore } from '@/services/store/store';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';
import { createFakeNotifier } from '../../dev/fakes/fake-notifier';
import { createFakeAppGroup } from '../fakes/fake-app-group';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeLifecycle } from '../fakes/fake-lifecycle';
import { createFakeStorage } from '../fakes/fake-storage';
import { createTodo, createTodoInput } from './records';

/** By default the to-do is due tomorrow at 15:00. */
export function createTimedTodo(fields: Partial<Todo> = {}): Todo {
  return createTodo({ dueDate: '2027-01-12', dueTime: '15:00', ...fields });
}

/** Needs fake timers. */
export async function waitForReconciliation() {
  await jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);
}

/** A launched reminder service over fakes. The user actions resolve after the reconciliation that they cause. */
export async function launchReminderService(permission: NotificationPermission = 'granted') {
  const clock = createFakeClock();
  const lifecycle = createFakeLifecycle();
  const notifier = createFakeNotifier({ clock, permission });
  const store = await openStore(createFakeStorage());
  const formatter = createFormatter(createI18n('en'), { language: 'en', uses24HourClock: false });
  const dependencies = { store, clock, lifecycle, formatter, notifier, appGroup: createFakeAppGroup() };
  const service = createReminderService(dependencies);
  const stop = service.start();
  await service.refresh();

  async function commitChanges(changes) {
    store.commit({ changes });
    await waitForReconciliation();
  }

  return {
    ...dependencies,
    service,
    stop,
    commitChanges,
    getFireTimes: () => notifier.pendingReminders.map(({ fireDate, fireTime }) => `${fireDate} ${fireTime}`),
    /** By default the to-do is due tomorrow at 15:00. Returns its id. */
    async addTodo(fields: Partial<TodoInput> = {}) {
      const todoId = createUuid();
      const input = createTodoInput({ date: '2027-01-12', time: '15:00', ...fields });
      await commitChanges(addTodo(store.getState().records, todoId, input, clock.getInstant()));
      return todoId;
    },
    editTodo: (todoId: string, edit: TodoEdit) =>
      commitChanges(editTodo(store.getState().records, todoId, edit, clock.getInstant())),
    setTodoCompleted: (todoId: string, isCompleted: boolean) =>
      commitChanges(setTodoCompleted(store.getState().records, todoId, isCompleted, getMoment(clock))),
  };
}
