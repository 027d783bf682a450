import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE, type LocalDate, type LocalTime } from '@/domain/calendar';
import { getMoment, toInstant, toWallClockMs, type Clock } from '@/domain/clock';
import { hasLaterOccurrence } from '@/domain/completion';
import type { Formatter } from '@/domain/formatter';
import { findRepeatRule, type Records, type Todo } from '@/domain/records';
import { getNextOccurrence } from '@/domain/repeat';
import { partitionTodos } from '@/domain/todo-order';
import { getReminderId, type Reminder } from './reminder';
import { getReminderOffset } from './reminder-offset';

/** Below `SYSTEM_REMINDER_LIMIT`, so that the voice intent has room for its own reminders. */
export const MAX_PLANNED_REMINDERS = 60;

export interface PlanContext {
  clock: Clock;
  formatter: Formatter;
  untimedReminderTime: LocalTime;
}

interface Occurrence {
  todo: Todo;
  date: LocalDate;
  time: LocalTime;
  offset: number;
  /** The fire time in wall-clock minutes since 1970, which orders occurrences without a time-zone lookup. */
  fireMinute: number;
}

/** Returns the earliest reminders that fire in the current minute or later, future occurrences of repeats included. */
export function planReminders(records: Records, context: PlanContext): Reminder[] {
  const now = getMoment(context.clock);
  const currentMinute = toWallClockMinute(now.date, now.time);
  const earliest: Occurrence[] = [];

  for (const todo of partitionTodos(records.todos).open) {
    const offset = getReminderOffset(todo);
    if (offset === null) continue;
    const time = todo.dueTime ?? context.untimedReminderTime;
    for (let date = todo.dueDate; date !== null; date = findNextDate(records, todo, date, now.date)) {
      const fireMinute = toWallClockMinute(date, time) - offset;
      if (fireMinute >= (earliest[MAX_PLANNED_REMINDERS - 1]?.fireMinute ?? Infinity)) break;
      if (fireMinute >= currentMinute) insertOccurrence(earliest, { todo, date, time, offset, fireMinute });
    }
  }
  return earliest.map((occurrence) => createReminder(occurrence, context));
}

function toWallClockMinute(date: LocalDate, time: LocalTime): number {
  return toWallClockMs(date, time) / MS_PER_MINUTE;
}

/** Returns null if `todo` does not repeat, or if a later occurrence exists, which has reminders of its own. */
function findNextDate(records: Records, todo: Todo, date: LocalDate, today: LocalDate): LocalDate | null {
  const rule = findRepeatRule(records, todo);
  if (!rule || (date === todo.dueDate && hasLaterOccurrence(records, todo))) return null;
  return getNextOccurrence(rule, date, today);
}

/** Keeps `earliest` sorted by `fireMinute` and no longer than `MAX_PLANNED_REMINDERS`. */
function insertOccurrence(earliest: Occurrence[], occurrence: Occurrence): void {
  const index = earliest.findIndex((other) => other.fireMinute > occurrence.fireMinute);
  earliest.splice(index === -1 ? earliest.length : index, 0, occurrence);
  earliest.splice(MAX_PLANNED_REMINDERS);
}

function createReminder({ todo, date, time, offset }: Occurrence, { clock, formatter }: PlanContext): Reminder {
  // Whole days are calendar days and the remainder is elapsed time, so the result is never a time that DST skips.
  const baseInstant = toInstant(clock, addDays(date, -Math.floor(offset / MINUTES_PER_DAY)), time);
  const fire = getMoment(clock, baseInstant - (offset % MINUTES_PER_DAY) * MS_PER_MINUTE);
  const dateText = formatter.formatRelativeDate(date, fire.date);
  return {
    id: getReminderId(todo.id, date),
    todoId: todo.id,
    occurrenceDate: date,
    title: todo.title,
    body: todo.dueTime === null ? dateText : `${dateText} ${formatter.formatTime(todo.dueTime)}`,
    fireDate: fire.date,
    fireTime: fire.time,
  };
}
