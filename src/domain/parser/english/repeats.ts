import {
  getWeekdayRange,
  repeatEvery,
  repeatOnDayInMonth,
  repeatOnWeekdays,
  scaleDuration,
} from '@/domain/parser/builders';
import { isBeforeTime, type Context } from '@/domain/parser/context';
import { LAST, type DayInMonth, type Duration, type RepeatExpression } from '@/domain/parser/expressions';
import { notBefore } from '@/domain/parser/guards';
import { integer } from '@/domain/parser/numeric';
import { lexicon, list, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { duration, unit } from './durations';
import { edgeOfMonth, nthWeekday } from './months';
import { ordinal } from './numbers';
import { dayPart, DETERMINERS, endsClause, pluralWeekday, RANGE_WORDS, weekday } from './words';

const EVERY = 'every|each|evry|once every|once per';
const LIST_SEPARATORS = '[,|/|&|+|and|, and|and every|and on]';
const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];

/** "Stretch daily" has a repeat. "Write weekly report" has none. */
function isAdverb(context: Context): boolean {
  return endsClause(context) && !DETERMINERS.has(context.previousWord);
}

const anyWeekday = oneOf(weekday, pluralWeekday);

const weekdayGroup = oneOf<number[]>(
  rule([anyWeekday], (day) => [day]),
  rule([anyWeekday, RANGE_WORDS, anyWeekday], getWeekdayRange),
  lexicon({
    'weekday|weekdays|week day': WEEKDAYS,
    'weekend|weekends': WEEKEND,
    'mwf|m/w/f': [1, 3, 5],
    't/th|tu/th|tth': [2, 4],
    'm-f': WEEKDAYS,
  }),
);

/** Mon/Wed/Fri, Tue and Thu, Monday to Friday */
export const weekdayList = rule([list(weekdayGroup, LIST_SEPARATORS, 7)], (groups) => groups.flat());

const skipCount = oneOf(lexicon({ 'other|alternate': 2 }), ordinal);

/** every day, every 3 days, every other week, once a month */
export const everyPeriod = oneOf<Duration>(
  sequence(EVERY, '[single]', oneOf(unit, duration)),
  rule([EVERY, skipCount, unit], (count, period) => scaleDuration(period, count)),
  sequence('once a|once per', unit),
);

const periodAdverb = lexicon<Duration>({
  'daily|everyday|on a daily basis': { days: 1 },
  'on alternate days|alternate days': { days: 2 },
  'weekly|on a weekly basis': { days: 7 },
  'biweekly|bi-weekly|fortnightly': { days: 14 },
  'monthly|on a monthly basis': { months: 1 },
});

/** every week, weekly, every 2 weeks on Friday */
const periodic = oneOf<RepeatExpression>(
  rule([everyPeriod], (period) => repeatEvery(period)),
  rule([periodAdverb], (period) => ({ repeat: { kind: 'daily' }, ...repeatEvery(period), requires: isAdverb })),
  rule([oneOf(everyPeriod, periodAdverb), '[,]', '[on|every]', weekdayList], repeatEvery),
  rule([weekdayList, oneOf(everyPeriod, periodAdverb)], (days, period) =>
    period.days === 1 ? null : repeatEvery(period, days),
  ),
  rule(['everyday'], () => ({
    repeat: { kind: 'daily' },
    requires: (context) => context.startsLine || isAdverb(context),
  })),
);

/** every morning, every weekday evening, nightly */
const dailyAtDayPart = oneOf<RepeatExpression>(
  rule([EVERY, dayPart], (part) => ({ repeat: { kind: 'daily' }, dayPart: part })),
  rule([EVERY, 'other', dayPart], (part) => ({ repeat: { kind: 'everyNDays', interval: 2 }, dayPart: part })),
  rule([EVERY, 'weeknight'], () => ({ repeat: { kind: 'weekdays' }, dayPart: 'night' })),
  rule(['nightly'], () => ({ repeat: { kind: 'daily' }, dayPart: 'night', requires: isAdverb })),
);

const pluralDayPart = lexicon({ mornings: 'morning', afternoons: 'afternoon', evenings: 'evening', nights: 'night' });
const pluralGroup = oneOf<number[]>(
  rule([pluralWeekday], (day) => [day]),
  lexicon({ weekdays: WEEKDAYS, weekends: WEEKEND }),
);
const notBeforeMonth = notBefore('of|in the month');

/** every Tue and Thu, every day except Sunday, on Tuesdays, Monday mornings, every other Tue */
const onWeekdays = oneOf<RepeatExpression>(
  rule([EVERY, weekdayList], repeatOnWeekdays),
  rule(
    [
      lexicon({ 'every day|everyday|daily': [...WEEKDAYS, ...WEEKEND], 'every weekday|weekdays': WEEKDAYS }),
      'except|but|except on|except for|apart from',
      weekdayList,
    ],
    (days, skipped) => {
      const remaining = days.filter((day) => !skipped.includes(day));
      return remaining.length > 0 ? repeatOnWeekdays(remaining) : null;
    },
  ),
  rule([pluralGroup, optional(sequence(LIST_SEPARATORS, weekdayList))], (first, rest = []) => ({
    ...repeatOnWeekdays([...first, ...rest]),
    requires: (context) =>
      context.hasMarker ||
      context.startsLine ||
      (isAdverb(context) && !['hate', 'love', 'like'].includes(context.previousWord)),
  })),
  rule([list(weekday, '/', 7)], (days) =>
    days.length > 1 ? { ...repeatOnWeekdays(days), requires: isBeforeTime } : null,
  ),
  rule([list(weekday, '[,|and|, and|&]', 7)], (days) =>
    days.length > 2 ? { ...repeatOnWeekdays(days), requires: isBeforeTime } : null,
  ),
  rule([weekdayList, pluralDayPart], (days, part) => ({ ...repeatOnWeekdays(days), dayPart: part })),
  rule(['alternate|alternating', pluralWeekday], (day) => repeatEvery({ days: 14 }, [day])),
  rule([EVERY, 'other|second|2nd|alternate', weekdayList, notBeforeMonth], (days) => repeatEvery({ days: 14 }, days)),
);

export const dayInMonth = oneOf<DayInMonth>(ordinal, sequence(ordinal, 'day'), nthWeekday, edgeOfMonth);
export const EVERY_MONTH = 'every month|each month|monthly|once a month|every 1 month';

/** every month on the 25th, last Friday of every month, every 25th */
const monthly = oneOf<RepeatExpression>(
  rule([EVERY_MONTH, '[,]', '[on|by|at]', '[the]', dayInMonth, '[of the month]'], repeatOnDayInMonth),
  rule([EVERY_MONTH, 'on|on the|on day', integer(1, 31)], repeatOnDayInMonth),
  rule(['[the|at the]', dayInMonth, '[of|in|,]', EVERY_MONTH], repeatOnDayInMonth),
  rule([EVERY, dayInMonth, 'of the month|of month|of every month|of each month'], repeatOnDayInMonth),
  rule([EVERY, oneOf<DayInMonth>(ordinal, nthWeekday, lexicon({ 'last day|month end': LAST }))], (day) => {
    const expression = repeatOnDayInMonth(day);
    return expression && { ...expression, requires: endsClause };
  }),
);

export const repeat = oneOf(monthly, onWeekdays, dailyAtDayPart, periodic);
