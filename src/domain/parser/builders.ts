// Builds the expressions that both languages need.
import { MINUTES_PER_DAY } from '@/domain/calendar';
import { createWeekdayRepeat, MAX_REPEAT_INTERVAL } from '@/domain/repeat';
import type { Condition } from './context';
import {
  LAST,
  type ClockTime,
  type DateExpression,
  type DayInMonth,
  type DayPart,
  type Duration,
  type MonthExpression,
  type RepeatExpression,
  type TimeExpression,
} from './expressions';

const DAYS_PER_MONTH = 30;

export const NOON: TimeExpression = { type: 'clock', hour: 12, minute: 0, meridiem: 'pm' };
export const MIDNIGHT: TimeExpression = { type: 'clock', hour: 24, minute: 0 };

export function createDayOffset(days: number): DateExpression {
  return { type: 'offset', days };
}

export function createClock(
  { hour, minute, meridiem }: ClockTime,
  requires?: Condition,
  dayPart?: DayPart,
): TimeExpression {
  return { type: 'clock', hour, minute, meridiem, requires, dayPart };
}

export function createMonth(month: number, inYear?: MonthExpression): MonthExpression {
  return { month, year: inYear?.year, yearOffset: inYear?.yearOffset };
}

export function createDayInMonth(
  day: DayInMonth,
  { month, year, yearOffset, monthOffset }: MonthExpression = {},
  requires?: Condition,
): DateExpression {
  return { type: 'dayInMonth', day, month, year, yearOffset, monthOffset, requires };
}

export function scaleDuration(
  { months = 0, days = 0, businessDays = 0, minutes = 0 }: Duration,
  factor: number,
): Duration {
  return {
    months: months * factor,
    days: days * factor,
    businessDays: businessDays * factor,
    minutes: minutes * factor,
  };
}

export function sumDurations(durations: readonly Duration[]): Duration {
  return durations.reduce((a, b) => ({
    months: (a.months ?? 0) + (b.months ?? 0),
    days: (a.days ?? 0) + (b.days ?? 0),
    businessDays: (a.businessDays ?? 0) + (b.businessDays ?? 0),
    minutes: (a.minutes ?? 0) + (b.minutes ?? 0),
  }));
}

/** Returns null if `duration` has hours or minutes. Half a week rounds up to 4 days. */
export function createDateOffset(duration: Duration, from?: DateExpression): DateExpression | null {
  const { months = 0, days = 0, businessDays = 0, minutes } = duration;
  if (minutes || !Number.isInteger(businessDays)) return null;
  const dayCount = Math.ceil(days + (months % 1) * DAYS_PER_MONTH);
  return { type: 'offset', months: Math.trunc(months), days: dayCount, businessDays, from, dayPart: from?.dayPart };
}

/** Returns null unless `duration` has hours or minutes. */
export function createTimeOffset({ months, days = 0, businessDays, minutes }: Duration): TimeExpression | null {
  if (!minutes || months || businessDays) return null;
  return { type: 'offset', minutes: Math.ceil(days * MINUTES_PER_DAY + minutes) };
}

/** In "3-5pm" and "11-1pm" the end settles AM/PM for the start. */
export function getRangeStart(start: ClockTime, end: ClockTime): TimeExpression {
  const isSettledByEnd = !start.meridiem && (end.meridiem === 'am' || end.meridiem === 'pm');
  if (!isSettledByEnd) return createClock(start);
  const isInSameHalf = start.hour % 12 <= end.hour % 12;
  return createClock({ ...start, meridiem: isInSameHalf === (end.meridiem === 'am') ? 'am' : 'pm' });
}

/** Returns the weekdays from `first` to `last`, both included. */
export function getWeekdayRange(first: number, last: number): number[] {
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
}

export function repeatOnWeekdays(weekdays: readonly number[]): RepeatExpression {
  return { repeat: createWeekdayRepeat(weekdays) };
}

/** Returns null for a day that no repeat can hold, such as the second Thursday. */
export function repeatOnDayInMonth(day: DayInMonth): RepeatExpression | null {
  if (typeof day !== 'number') {
    return day.ordinal === LAST ? { repeat: { kind: 'monthlyLastWeekday', weekdays: [day.weekday] } } : null;
  }
  const dayOfMonth = day === LAST ? 31 : day;
  return dayOfMonth >= 1 && dayOfMonth <= 31 ? { repeat: { kind: 'monthlyDay', dayOfMonth } } : null;
}

/** Returns null for a period that no repeat can hold, such as 2 months, or 2 weeks on several weekdays. */
export function repeatEvery(
  { months, days = 0, businessDays, minutes }: Duration,
  weekdays?: readonly number[],
): RepeatExpression | null {
  if (minutes) return days || months || minutes !== MINUTES_PER_DAY ? null : { repeat: { kind: 'daily' } };
  if (businessDays) return businessDays === 1 ? { repeat: { kind: 'weekdays' } } : null;
  if (months) return months === 1 && !days && !weekdays ? { repeat: { kind: 'sameDayOfMonth' } } : null;
  if (weekdays && (days === 1 || days === 7)) return repeatOnWeekdays(weekdays);
  if (weekdays && (weekdays.length > 1 || days % 7 !== 0)) return null;
  if (days === 1) return { repeat: { kind: 'daily' } };
  if (days === 7) return { repeat: { kind: 'sameWeekday' } };
  if (!Number.isInteger(days) || days < 1 || days > MAX_REPEAT_INTERVAL) return null;
  return { repeat: { kind: 'everyNDays', interval: days }, startWeekday: weekdays?.[0] };
}
