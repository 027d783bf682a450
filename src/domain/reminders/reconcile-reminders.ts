import { findLiveTodo, type Records } from '@/domain/records';
import type { Reminder } from './reminder';

export function isSameReminder(a: Reminder, b: Reminder | undefined): boolean {
  return (
    a.id === b?.id && a.title === b.title && a.body === b.body && a.fireDate === b.fireDate && a.fireTime === b.fireTime
  );
}

/** A delivered notification is obsolete once its to-do is completed, deleted or moved to another day. */
export function isObsoleteNotification(records: Records, { todoId, occurrenceDate }: Reminder): boolean {
  const todo = findLiveTodo(records, todoId);
  if (!todo || todo.completedAt !== null || todo.dueDate === null) return true;
  return todo.repeatRuleId === null ? occurrenceDate !== todo.dueDate : occurrenceDate < todo.dueDate;
}
