import type { LocalDate, LocalTime } from '@/domain/calendar';
import type { Moment } from '@/domain/clock';

/** iOS keeps at most this many pending notifications for an app. */
export const SYSTEM_REMINDER_LIMIT = 64;

/** The system's provisional and ephemeral states count as `granted`. */
export type NotificationPermission = 'notDetermined' | 'granted' | 'denied';

/** The local notification for one occurrence of a to-do. */
export interface Reminder {
  /** `<todoId>:<occurrenceDate>`. The widget derives the same id to cancel the reminder of a checked item. */
  id: string;
  todoId: string;
  /** The to-do's due date, or a later date of its repeat. */
  occurrenceDate: LocalDate;
  title: string;
  body: string;
  /** `fireDate` and `fireTime` are wall-clock values in whichever time zone the device is in. */
  fireDate: LocalDate;
  fireTime: LocalTime;
}

export function getReminderId(todoId: string, occurrenceDate: LocalDate): string {
  return `${todoId}:${occurrenceDate}`;
}

export function compareFireTimes(a: Reminder, b: Reminder): number {
  if (a.fireDate !== b.fireDate) return a.fireDate < b.fireDate ? -1 : 1;
  return a.fireTime === b.fireTime ? 0 : a.fireTime < b.fireTime ? -1 : 1;
}

export function firesAfter(reminder: Reminder, moment: Pick<Moment, 'date' | 'time'>): boolean {
  return reminder.fireDate === moment.date ? reminder.fireTime > moment.time : reminder.fireDate > moment.date;
}
