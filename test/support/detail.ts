import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Changes } from '@/domain/changes';
import { editRecord, findRepeatRule, type Todo } from '@/domain/records';
import { getSubtasks } from '@/domain/subtask-index';
import { createSubtask, createTodo } from './records';
import { advanceTimers, press, renderApp, type AppOptions } from './render-app';

export const TODAY = '2027-01-11';

interface DetailOptions extends Pick<AppOptions, 'platform' | 'isPro'> {
  todo?: Partial<Todo>;
  subtaskTitles?: string[];
  records?: Pick<Changes, 'tags' | 'repeatRules'>;
}

/** Opens Detail from the list that shows the to-do, which by default is "Report", due today. */
export async function openDetail({ todo: fields, subtaskTitles = [], records, ...options }: DetailOptions = {}) {
  const todo = createTodo({ title: 'Report', dueDate: TODAY, ...fields });
  const subtasks = subtaskTitles.map((title, sortIndex) => createSubtask(todo, { title, sortIndex }));
  const app = await renderApp({ ...options, records: { ...records, todos: [todo], subtasks } });
  if (todo.dueDate !== TODAY) await press(/^Upcoming/, 'tab');
  await press(new RegExp(`^${todo.title}`));
  await advanceTimers();

  const getRecords = () => app.services.store.getState().records;
  const getTodo = () => getRecords().todos.get(todo.id)!;
  return {
    app,
    initialTodo: todo,
    getTodo,
    getRepeat: () => findRepeatRule(getRecords(), getTodo()),
    getSubtasks: () => getSubtasks(getRecords().subtasks, todo.id),
    getSubtaskTitles: () => getSubtasks(getRecords().subtasks, todo.id).map(({ title }) => title),
    getTagNames: () => getTodo().tagIds.map((id) => getRecords().tags.get(id)!.name),
    /** Stores another device's edit, as a sync pull does. */
    mergeRemoteEdit(remoteFields: Partial<Todo>) {
      const pulled = editRecord(getTodo(), remoteFields, app.platform.clock.getInstant());
      act(() => app.services.store.commit({ syncedRecords: { todos: [pulled] } }));
    },
    async enterBackground() {
      act(() => app.platform.lifecycle.setState('background'));
      await advanceTimers(0);
    },
  };
}

export async function typeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

/** Types `text` and presses Return. */
export async function submitText(label: string, text: string) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
  await advanceTimers();
}

export async function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTimers(0);
}
