import {
  addDays,
  addMonths,
  createDate,
  getDateParts,
  getDaysInMonth,
  getLastWeekdayOfMonth,
  getWeekday,
  getWeekdayOnOrAfter,
  getWeekdayOnOrBefore,
  isValidDate,
  type LocalDate,
} from '@/domain/calendar';
import {
  LAST,
  type DateExpression,
  type DayInMonth,
  type Duration,
  type MonthExpression,
} from '@/domain/parser/expressions';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;
/** Enough to reach the next February 29, or the next month with a fifth Friday. */
const SEARCH_LIMIT = 9;
const MAX_OFFSET_YEARS = 100;

function getLater(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

function addBusinessDays(date: LocalDate, dayCount: number): LocalDate {
  if (dayCount === 0) return date;
  const monday = getWeekdayOnOrBefore(date, MONDAY);
  const dayIndex = Math.min((getWeekday(date) + 6) % 7, FRIDAY - MONDAY) + dayCount;
  return addDays(monday, Math.floor(dayIndex / 5) * 7 + (((dayIndex % 5) + 5) % 5));
}

function addDuration(date: LocalDate, { months = 0, days = 0, businessDays = 0 }: Duration): LocalDate | null {
  if (Math.abs(months / 12 + (days + businessDays) / 365) > MAX_OFFSET_YEARS) return null;
  const inMonth = months === 0 ? date : addMonths(date, months);
  return addBusinessDays(days === 0 ? inMonth : addDays(inMonth, days), businessDays);
}

/** Returns null if the month that starts on `firstDay` has no such day. */
function getDayInMonth(firstDay: LocalDate, day: DayInMonth): LocalDate | null {
  const { year, month } = getDateParts(firstDay);
  if (day === LAST) return createDate(year, month, getDaysInMonth(year, month));
  if (typeof day === 'number') return isValidDate(year, month, day) ? createDate(year, month, day) : null;
  if (day.ordinal === LAST) return getLastWeekdayOfMonth(firstDay, day.weekday);
  const date = addDays(getWeekdayOnOrAfter(firstDay, day.weekday), (day.ordinal - 1) * 7);
  return getDateParts(date).month === month ? date : null;
}

function resolveDayInMonth(
  day: DayInMonth,
  { month, year, yearOffset, monthOffset }: MonthExpression,
  today: LocalDate,
): LocalDate | null {
  if (monthOffset !== undefined) return getDayInMonth(addMonths(today, monthOffset, 1), day);
  if (month !== undefined && (month < 1 || month > 12)) return null;

  const current = getDateParts(today);
  const firstDay = createDate(year ?? current.year + (yearOffset ?? 0), month ?? current.month, 1);
  if (year !== undefined || yearOffset !== undefined) return getDayInMonth(firstDay, day);

  const monthStep = month === undefined ? 1 : 12;
  for (let stepCount = 0; stepCount < SEARCH_LIMIT; stepCount++) {
    const date = getDayInMonth(stepCount === 0 ? firstDay : addMonths(firstDay, stepCount * monthStep), day);
    if (date && date >= today) return date;
  }
  return null;
}

function resolveDayInWeek(weekOffset: number, weekday: number, today: LocalDate, weekStart: number): LocalDate {
  const date = getWeekdayOnOrAfter(addDays(getWeekdayOnOrBefore(today, weekStart), weekOffset * 7), weekday);
  // "Sunday this week" is the coming one, even in a week that started on a Sunday.
  return weekday === SUNDAY && date < today ? addDays(date, 7) : date;
}

/** Returns `weekday` in the Monday-to-Sunday week, or today if it has passed: a weekend does not follow the week start. */
function resolveLateWeekday(weekOffset: number, weekday: number, today: LocalDate): LocalDate {
  return getLater(today, resolveDayInWeek(weekOffset, weekday, today, MONDAY));
}

function evaluateDate(expression: DateExpression, today: LocalDate, weekStart: number): LocalDate | null {
  switch (expression.type) {
    case 'offset': {
      const from = expression.from ? evaluateDate(expression.from, today, weekStart) : today;
      return from && addDuration(from, expression);
    }
    case 'weekday':
      return getWeekdayOnOrAfter(expression.modifier === 'next' ? addDays(today, 1) : today, expression.weekday);
    case 'week':
      return resolveDayInWeek(expression.weekOffset, expression.weekday ?? weekStart, today, weekStart);
    case 'weekend':
      return resolveLateWeekday(expression.weekOffset, expression.weekday ?? SATURDAY, today);
    case 'endOfWeek':
      return resolveLateWeekday(expression.weekOffset, FRIDAY, today);
    case 'dayInMonth':
      return resolveDayInMonth(expression.day, expression, today);
  }
}

/** Returns null for a date that does not exist, and for one in the past, which is a reference and not a due date. */
export function resolveDate(expression: DateExpression, today: LocalDate, weekStart: number): LocalDate | null {
  const date = evaluateDate(expression, today, weekStart);
  return date && date >= today ? date : null;
}
