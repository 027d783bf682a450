import type { Instant } from '@/domain/clock';
import type { Records, Todo } from '@/domain/records';
import { partitionTodos } from '@/domain/todo-order';
import { getReminderOffset } from './reminder-offset';

/**
 * Returns true if the user set or changed a reminder between `before` and `after`, no earlier than `since`.
 * `since` excludes what a launch merges: voice adds, migrated to-dos and next occurrences all carry earlier stamps.
 */
export function hasNewReminder(
  before: Records['todos'],
  after: Records['todos'],
  since: Instant,
  isLocalEdit: (todo: Todo) => boolean,
): boolean {
  return partitionTodos(after).open.some((todo) => {
    const previous = before.get(todo.id);
    if (todo === previous || getReminderOffset(todo) === null || !isLocalEdit(todo)) return false;
    if (!previous) return todo.createdAt >= since;
    const isSameSchedule =
      todo.dueDate === previous.dueDate &&
      todo.dueTime === previous.dueTime &&
      todo.reminderOffsetMin === previous.reminderOffsetMin;
    return !isSameSchedule && todo.updatedAt >= since;
  });
}
