import { memoizeByIdentity } from './memoize';
import type { Records, Todo } from './records';

function compareWithNullLast(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

/** The order of every list: by date, then by time, each with the missing ones last, then by `sortIndex`. */
export function compareTodos(a: Todo, b: Todo): number {
  return (
    compareWithNullLast(a.dueDate, b.dueDate) || compareWithNullLast(a.dueTime, b.dueTime) || a.sortIndex - b.sortIndex
  );
}

export interface TodoPartition {
  open: readonly Todo[];
  completed: readonly Todo[];
}

/** Splits the live ones of `todos` into the open ones, in list order, and the completed ones. */
export function splitTodos(todos: Iterable<Todo>): TodoPartition {
  const open: Todo[] = [];
  const completed: Todo[] = [];
  for (const todo of todos) {
    if (todo.deletedAt === null) (todo.completedAt === null ? open : completed).push(todo);
  }
  return { open: open.sort(compareTodos), completed };
}

/** The cached `splitTodos` of a whole table. Not for a `Draft`. */
export const partitionTodos = memoizeByIdentity((table: Records['todos']) => splitTodos(table.values()));
