import { addToGroup } from './groups';
import { memoizeByIdentity } from './memoize';
import { isLive, type Records, type Subtask } from './records';

const NO_SUBTASKS: readonly Subtask[] = [];

const getSubtasksByTodoId = memoizeByIdentity((table: Records['subtasks']) => {
  const subtasksByTodoId = new Map<string, Subtask[]>();
  for (const subtask of table.values()) {
    if (isLive(subtask)) addToGroup(subtasksByTodoId, subtask.todoId, subtask);
  }
  return subtasksByTodoId;
});

/** Returns the live subtasks of a to-do in the user's order. Cached, so not for a `Draft`. */
export function getSubtasks(table: Records['subtasks'], todoId: string): readonly Subtask[] {
  const subtasks = getSubtasksByTodoId(table).get(todoId);
  return subtasks?.sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1)) ?? NO_SUBTASKS;
}
