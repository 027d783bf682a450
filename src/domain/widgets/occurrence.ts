import { getNextOccurrenceId } from '@/domain/completion';
import { isLive, type Records, type Todo } from '@/domain/records';
import type { OccurrenceRef } from './queue-entry';

/**
 * Follows the series from `ref.todoId` towards `ref.dueDate`, and returns the last occurrence that is not after that
 * date. It is an earlier one than `ref` names while that one is still open, or if the series skipped the date.
 * Returns null if the occurrence is deleted.
 */
export function findOccurrence(records: Records, ref: OccurrenceRef): Todo | null {
  let todo = findFirstOccurrence(records, ref.todoId);
  while (todo && isBeforeOccurrence(todo, ref)) {
    const next = records.todos.get(getNextOccurrenceId(todo.id));
    if (!next || isAfterOccurrence(next, ref)) break;
    // Unchecking `todo` withdrew `next`, and completing it again restores `next`.
    if (!isLive(next) && todo.completedAt === null) break;
    todo = next;
  }
  return todo && isLive(todo) ? todo : null;
}

/** True if `todo` repeats and `ref` names a later date of its series. */
export function isBeforeOccurrence(todo: Todo, { dueDate }: OccurrenceRef): boolean {
  return todo.repeatRuleId !== null && dueDate !== null && (todo.dueDate === null || todo.dueDate < dueDate);
}

/** A reminder can name an occurrence that was withdrawn when the previous one was unchecked in a widget. */
function findFirstOccurrence(records: Records, todoId: string): Todo | undefined {
  const todo = records.todos.get(todoId);
  if (!todo || isLive(todo) || todo.repeatRuleId === null) return todo;
  const reopenedTodo = [...records.todos.values()].find(
    (other) =>
      other.repeatRuleId === todo.repeatRuleId &&
      other.completedAt === null &&
      getNextOccurrenceId(other.id) === todoId,
  );
  return reopenedTodo ?? todo;
}

function isAfterOccurrence(todo: Todo, { dueDate }: OccurrenceRef): boolean {
  return dueDate !== null && todo.dueDate !== null && todo.dueDate > dueDate;
}
