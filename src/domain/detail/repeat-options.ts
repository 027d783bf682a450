import { getDateParts, getWeekday, type LocalDate } from '@/domain/calendar';
import type { Todo } from '@/domain/records';
import { MAX_REPEAT_INTERVAL, MIN_REPEAT_INTERVAL, type Repeat } from '@/domain/repeat';

/** Returns the date from which a new repeat runs: the due date, or `today` if that is missing or past. */
export function getRepeatStart({ dueDate }: Pick<Todo, 'dueDate'>, today: LocalDate): LocalDate {
  return dueDate !== null && dueDate > today ? dueDate : today;
}

/** Identifies a repeat by its dates, whether or not it is a stored rule. */
export function getRepeatKey(repeat: Repeat): string {
  switch (repeat.kind) {
    case 'daily':
    case 'weekdays':
      return repeat.kind;
    case 'weekly':
    case 'weekdaySet':
    case 'monthlyLastWeekday':
      return `${repeat.kind}:${repeat.weekdays.join()}`;
    case 'monthlyDay':
      return `${repeat.kind}:${repeat.dayOfMonth}`;
    case 'everyNDays':
      return `${repeat.kind}:${repeat.interval}`;
  }
}

export function isSameRepeat(a: Repeat | null, b: Repeat | null): boolean {
  return a === null || b === null ? a === b : getRepeatKey(a) === getRepeatKey(b);
}

/**
 * Returns the repeats that need no further input, derived from `start`. If `current` is of such a kind but falls on
 * other dates, it precedes the preset of its kind.
 */
export function getRepeatPresets(start: LocalDate, current: Repeat | null): Repeat[] {
  const weekdays = [getWeekday(start)];
  const presets: Repeat[] = [
    { kind: 'daily' },
    { kind: 'weekdays' },
    { kind: 'weekly', weekdays },
    { kind: 'monthlyDay', dayOfMonth: getDateParts(start).day },
    { kind: 'monthlyLastWeekday', weekdays },
  ];
  return presets.flatMap((preset) =>
    current?.kind === preset.kind && !isSameRepeat(current, preset) ? [current, preset] : preset,
  );
}

/** Returns null unless `text` is a whole number of days that a repeat can have. */
export function parseInterval(text: string): number | null {
  const interval = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return interval >= MIN_REPEAT_INTERVAL && interval <= MAX_REPEAT_INTERVAL ? interval : null;
}
