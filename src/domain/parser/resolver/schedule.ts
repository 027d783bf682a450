// Combines the date, time and repeat of a line, in either language.
import {
  addDays,
  getDateParts,
  getWeekday,
  getWeekdayOnOrAfter,
  MINUTES_PER_DAY,
  type LocalDate,
} from '@/domain/calendar';
import { type DayPart, type RepeatExpression, type TimeExpression } from '@/domain/parser/expressions';
import type { ParseOptions, ParseResult } from '@/domain/parser/types';
import { getFirstOccurrence, type Repeat } from '@/domain/repeat';
import { getDayPartMinutes, getSettledMinutes, guessMinutes, MINUTES_PER_HALF_DAY, toLocalTime } from './times';

export interface ScheduleParts {
  namedDate?: LocalDate | null;
  /** The line says "Monday", which is the next Monday on which the time is still ahead. */
  isBareWeekday: boolean;
  time?: TimeExpression;
  dayPart?: DayPart;
  repeat?: RepeatExpression;
}

type Schedule = Pick<ParseResult, 'date' | 'time' | 'ambiguous' | 'repeat'>;

function resolveRepeat({ repeat }: RepeatExpression, startDate: LocalDate): Repeat {
  if (repeat.kind === 'sameWeekday') return { kind: 'weekly', weekdays: [getWeekday(startDate)] };
  if (repeat.kind === 'sameDayOfMonth') return { kind: 'monthlyDay', dayOfMonth: getDateParts(startDate).day };
  return { ...repeat };
}

/** `elapsedMinutes` is the part of the due date that has passed, or -1 on a later day. */
function resolveMinutes(
  { time, dayPart }: ScheduleParts,
  elapsedMinutes: number,
  options: ParseOptions,
): { minutes: number; ambiguous: boolean } | null {
  if (time?.type === 'offset') return { minutes: getMinutesOfDay(options.now) + time.minutes, ambiguous: false };
  if (time?.type !== 'clock')
    return dayPart ? { minutes: getDayPartMinutes(dayPart, options), ambiguous: false } : null;
  const minutes = getSettledMinutes(time, time.dayPart ?? dayPart);
  return { minutes: minutes ?? guessMinutes(time, elapsedMinutes), ambiguous: minutes === null };
}

function getMinutesOfDay(now: Date): number {
  return now.getHours() * 60 + now.getMinutes();
}

export function resolveSchedule(parts: ScheduleParts, today: LocalDate, options: ParseOptions): Schedule {
  const { namedDate, isBareWeekday } = parts;
  const repeat = parts.repeat ? resolveRepeat(parts.repeat, namedDate ?? today) : null;
  const startWeekday = parts.repeat?.startWeekday;

  function findDueDate(from: LocalDate): LocalDate {
    if (startWeekday !== undefined) return getWeekdayOnOrAfter(from, startWeekday);
    return repeat ? getFirstOccurrence(repeat, from) : from;
  }

  const date = findDueDate(namedDate ?? today);
  const elapsedMinutes = date === today ? getMinutesOfDay(options.now) : -1;
  const time = resolveMinutes(parts, elapsedMinutes, options);
  if (!time) return { date: namedDate || repeat ? date : null, time: null, ambiguous: false, repeat };

  const { ambiguous } = time;
  const isFlipped = ambiguous && options.isMeridiemFlipped;
  const minutes = isFlipped ? (time.minutes + MINUTES_PER_HALF_DAY) % MINUTES_PER_DAY : time.minutes;
  const schedule = { date, time: toLocalTime(minutes), ambiguous, repeat };
  const overflowDays = Math.floor(minutes / MINUTES_PER_DAY);

  if (parts.time?.type === 'offset') return { ...schedule, date: findDueDate(addDays(today, overflowDays)) };

  // Midnight on a named day stays on that day.
  const namesDay = Boolean(namedDate) || (repeat !== null && repeat.kind !== 'daily');
  if (namesDay && minutes === MINUTES_PER_DAY) return { ...schedule, time: toLocalTime(minutes - 1) };

  if (!namedDate) {
    const isAhead = minutes % MINUTES_PER_DAY > elapsedMinutes;
    return isAhead ? schedule : { ...schedule, date: findDueDate(addDays(today, 1)) };
  }
  // The time before the flip decides here, because a flip never moves a named date.
  const dayCount = isBareWeekday && time.minutes <= elapsedMinutes ? 7 : overflowDays;
  return dayCount === 0 ? schedule : { ...schedule, date: findDueDate(addDays(date, dayCount)) };
}
