// Wall-clock dates and times. All arithmetic is in UTC, so no result depends on a time zone or on DST.

/** `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createDate(year: number, month: number, day: number): LocalDate {
  return `${String(year).padStart(4, '0')}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isValidDate(year: number, month: number, day: number): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  // ECMAScript reads a date with no time as UTC.
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const midnight = new Date(epochDay * MS_PER_DAY);
  return createDate(midnight.getUTCFullYear(), midnight.getUTCMonth() + 1, midnight.getUTCDate());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayCount === 0 ? date : fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns `dayOfMonth` in the month that is `monthCount` months after `date`, or that month's last day if it is shorter. */
export function addMonths(date: LocalDate, monthCount: number, dayOfMonth = getDateParts(date).day): LocalDate {
  const parts = getDateParts(date);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return createDate(year, month, Math.min(dayOfMonth, getDaysInMonth(year, month)));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekdayOnOrAfter(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getWeekdayOnOrBefore(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - weekday + 7) % 7));
}

export function getLastWeekdayOfMonth(date: LocalDate, weekday: number): LocalDate {
  return getWeekdayOnOrBefore(addMonths(date, 0, 31), weekday);
}

export function createTime(hour: number, minute: number): LocalTime {
  return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
}

export function getTimeParts(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** Swaps AM and PM. */
export function flipMeridiem(time: LocalTime): LocalTime {
  const { hour, minute } = getTimeParts(time);
  return createTime((hour + 12) % 24, minute);
}
