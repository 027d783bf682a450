import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastWeekdayOfMonth,
  getWeekday,
  getWeekdayOnOrAfter,
  type LocalDate,
} from './calendar';

/** `weekdays` is ascending, with 0 for Sunday. `weekly` and `monthlyLastWeekday` hold one weekday. */
export type Repeat =
  | { kind: 'daily' | 'weekdays' }
  | { kind: 'weekly' | 'weekdaySet' | 'monthlyLastWeekday'; weekdays: number[] }
  | { kind: 'monthlyDay'; dayOfMonth: number }
  | { kind: 'everyNDays'; interval: number };

export const MIN_REPEAT_INTERVAL = 2;
export const MAX_REPEAT_INTERVAL = 365;

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function isAdvancedRepeat({ kind }: Repeat): boolean {
  return kind === 'weekdaySet' || kind === 'everyNDays' || kind === 'monthlyLastWeekday';
}

/** Returns the most basic repeat that falls on `days`, which must not be empty. */
export function createWeekdayRepeat(days: readonly number[]): Repeat {
  const weekdays = [...new Set(days)].sort();
  if (weekdays.length === 7) return { kind: 'daily' };
  if (weekdays.join() === MONDAY_TO_FRIDAY.join()) return { kind: 'weekdays' };
  return { kind: weekdays.length === 1 ? 'weekly' : 'weekdaySet', weekdays };
}

/** Returns the first date of `repeat` that is not before `from`. `everyNDays` takes its phase from `from`. */
export function getFirstOccurrence(repeat: Repeat, from: LocalDate): LocalDate {
  switch (repeat.kind) {
    case 'daily':
    case 'everyNDays':
      return from;
    case 'weekdays':
      return findWeekdayInSet(from, MONDAY_TO_FRIDAY);
    case 'weekly':
    case 'weekdaySet':
      return findWeekdayInSet(from, repeat.weekdays);
    case 'monthlyDay':
      return findMonthlyDate(from, (month) => addMonths(month, 0, repeat.dayOfMonth));
    case 'monthlyLastWeekday':
      return findMonthlyDate(from, (month) => getLastWeekdayOfMonth(month, repeat.weekdays[0] ?? getWeekday(from)));
  }
}

/** Returns the first date of `repeat` that is after `dueDate` and not before `completionDate`. */
export function getNextOccurrence(repeat: Repeat, dueDate: LocalDate, completionDate: LocalDate): LocalDate {
  const dayCount = Math.max(1, countDaysBetween(dueDate, completionDate));
  if (repeat.kind === 'everyNDays') return addDays(dueDate, Math.ceil(dayCount / repeat.interval) * repeat.interval);
  return getFirstOccurrence(repeat, addDays(dueDate, dayCount));
}

function findWeekdayInSet(from: LocalDate, weekdays: readonly number[]): LocalDate {
  const fromWeekday = getWeekday(from);
  const weekday = weekdays.find((candidate) => candidate >= fromWeekday) ?? weekdays[0] ?? fromWeekday;
  return getWeekdayOnOrAfter(from, weekday);
}

function findMonthlyDate(from: LocalDate, getDateInMonth: (month: LocalDate) => LocalDate): LocalDate {
  const date = getDateInMonth(from);
  return date >= from ? date : getDateInMonth(addMonths(from, 1));
}
