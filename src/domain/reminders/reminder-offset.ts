import { MINUTES_PER_DAY } from '@/domain/calendar';
import { NO_REMINDER, type Todo } from '@/domain/records';

/** The offsets that the user can choose besides `NO_REMINDER`, in minutes before the due time. */
export const REMINDER_OFFSETS: readonly number[] = [0, 5, 15, 30, 60, MINUTES_PER_DAY];

/**
 * Returns the minutes between the reminder and the due time, or null if `todo` has no reminder.
 * An untimed to-do counts from `Settings.untimedReminderTime`, and a to-do without a date has no reminder.
 */
export function getReminderOffset(todo: Pick<Todo, 'dueDate' | 'dueTime' | 'reminderOffsetMin'>): number | null {
  if (todo.dueDate === null || todo.reminderOffsetMin === NO_REMINDER) return null;
  return todo.reminderOffsetMin ?? (todo.dueTime === null ? null : 0);
}
