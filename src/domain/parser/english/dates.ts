import { createDateOffset, createDayInMonth, createDayOffset, scaleDuration } from '@/domain/parser/builders';
import { createWordSet, type Context } from '@/domain/parser/context';
import { LAST, type DateExpression } from '@/domain/parser/expressions';
import { before, lineEnd, noSpace, notAfter, notBefore } from '@/domain/parser/guards';
import { integer } from '@/domain/parser/numeric';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { duration, offset, unit } from './durations';
import { calendarDate, holiday, yearOffset } from './months';
import { numberWord } from './numbers';
import {
  dayPart,
  DETERMINERS,
  endsClause,
  fullWeekday,
  homonymWeekday,
  isMarkedClause,
  notRescheduling,
  pluralWeekday,
  RANGE_WORDS,
  shortWeekday,
  weekday,
} from './words';

const END_OF_DAY =
  'eod|cob|end of day|end of the day|the end of the day|end of today|the end of today|close of business|end of business';

/** In "leave early tomorrow" and "work late tonight" the adverb is part of the title. */
const notAfterVerbWithAdverb = notAfter('leave|finish|arrive|start|wake|up|in|work|stay|home|bed|open|close');

export const relativeDay = oneOf<DateExpression>(
  lexicon({
    'today|tdy|2day|todya|later today': createDayOffset(0),
    'tonight|tonite|2nite|tonigth|later tonight': { ...createDayOffset(0), dayPart: 'night' },
    'tomorrow|tmr|tmrw|tmw|tmoro|tomo|tomoz|2moro|2morrow|tommorow|tomorow|tommorrow|tomorrw|tomorro|tomrrow':
      createDayOffset(1),
  }),
  rule([notAfterVerbWithAdverb, 'early tomorrow'], () => createDayOffset(1)),
  rule([notAfterVerbWithAdverb, 'late tonight'], () => ({ ...createDayOffset(0), dayPart: 'night' })),
  rule(['[the]', 'day after', 'tomorrow|tmr|tmrw|tommorow|tomorow|tommorrow|next'], () => createDayOffset(2)),
  rule(
    [
      'this|later this|early this|late this',
      oneOf(dayPart, lexicon({ 'am|a.m.': 'morning', noon: 'midday', 'pm|p.m.': 'afternoon' })),
    ],
    (part) => ({ ...createDayOffset(0), dayPart: part }),
  ),
);

function isWeekdayAndNotWord(context: Context): boolean {
  const { hasMarker, startsLine, endsLine, previousKind, nextKind, previousWord } = context;
  if (hasMarker) return startsLine || endsClause(context) || previousKind !== undefined;
  if (DETERMINERS.has(previousWord)) return false;
  return endsLine || previousKind === 'time' || nextKind === 'time' || (startsLine && context.isBeforePunctuation);
}

/** Thursday, this Thu, next Thursday, 3 Fridays from now */
const namedWeekday = oneOf<DateExpression>(
  rule([oneOf(fullWeekday, shortWeekday, sequence(shortWeekday, noSpace, '.'))], (day) => ({
    type: 'weekday',
    weekday: day,
  })),
  rule([homonymWeekday, '[.]'], (day) => ({ type: 'weekday', weekday: day, requires: isWeekdayAndNotWord })),
  rule(
    [
      lexicon({
        this: 'this',
        'next|nxt|this next|coming|this coming|the coming|upcoming|this upcoming|the following|following|the next':
          'next',
      }),
      weekday,
      notBefore('cream|screen|hat|lounger'),
    ],
    (modifier, day) => ({ type: 'weekday', weekday: day, modifier }),
  ),
  rule([oneOf(integer(2, 52), numberWord), pluralWeekday, 'from now'], (count, day) => ({
    type: 'offset',
    days: (count - 1) * 7,
    from: { type: 'weekday', weekday: day, modifier: 'next' },
  })),
  rule(['[the]', weekday, 'after next'], (day) => ({
    type: 'offset',
    days: 7,
    from: { type: 'weekday', weekday: day, modifier: 'next' },
  })),
);

const weekOffset = lexicon<number>({
  'this week|this wk|the current week': 0,
  'next week|next wk|nxt week|nxt wk|the following week|the coming week|this coming week|coming week': 1,
  'the week after next|week after next': 2,
});

/** Thursday next week, next week on Thu, Friday in 2 weeks */
const weekAndWeekday = oneOf<DateExpression>(
  rule([weekday, '[of|,]', weekOffset], (day, week) => ({ type: 'week', weekOffset: week, weekday: day })),
  rule([weekday, dayPart, '[of]', weekOffset], (day, part, week) => ({
    type: 'week',
    weekOffset: week,
    weekday: day,
    dayPart: part,
  })),
  rule([weekOffset, "[,|'s]", '[on|by]', weekday], (week, day) => ({ type: 'week', weekOffset: week, weekday: day })),
  rule([weekday, offset], (day, { days }) =>
    days && days % 7 === 0 ? { type: 'week', weekOffset: days / 7, weekday: day } : null,
  ),
  rule([offset, '[,]', '[on]', weekday], ({ days }, day) =>
    days && days % 7 === 0 ? { type: 'week', weekOffset: days / 7, weekday: day } : null,
  ),
);

const weekend = oneOf<DateExpression>(
  rule(
    [
      lexicon({
        'this weekend|this wknd|this coming weekend|the coming weekend|coming weekend|at the weekend|over the weekend': 0,
        'next weekend|next wknd': 1,
        'the weekend after next|weekend after next': 2,
      }),
    ],
    (week) => ({ type: 'weekend', weekOffset: week }),
  ),
  rule(['the weekend|weekend'], () => ({
    type: 'weekend',
    weekOffset: 0,
    requires: isMarkedClause,
  })),
);

/** next week, next month, end of the year. "This week" and "this month" name no one day. */
const namedPeriod = oneOf<DateExpression>(
  rule([weekOffset], (week) => (week > 0 ? { type: 'week', weekOffset: week } : null)),
  rule(
    ['early|start of|the start of|at the start of|beginning of|the beginning of|at the beginning of', weekOffset],
    (week) => ({ type: 'week', weekOffset: week, weekday: 1 }),
  ),
  rule(['mid|middle of|the middle of', weekOffset], (week) => ({ type: 'week', weekOffset: week, weekday: 3 })),
  rule(['[the|at the]', 'end of|late', oneOf(weekOffset, lexicon({ 'the week|week': 0 }))], (week) => ({
    type: 'endOfWeek',
    weekOffset: week,
  })),
  rule(['[the|at the]', 'end of|last day of', oneOf(yearOffset, lexicon({ year: 0 }))], (year) =>
    createDayInMonth(LAST, { month: 12, yearOffset: year }),
  ),
  lexicon({
    "eow|week's end|later this week|sometime this week|by this week|within this week|within the week": {
      type: 'endOfWeek',
      weekOffset: 0,
    },
    'by this month|sometime this month|within this month|within the month': createDayInMonth(LAST),
    'next month|nxt month': createDayInMonth(1, { monthOffset: 1 }),
    'the month after next|month after next': createDayInMonth(1, { monthOffset: 2 }),
    "eom|month end|month-end|month's end|at month end|at month's end": {
      ...createDayInMonth(LAST),
      requires: endsClause,
    },
    'next year|early next year|start of next year|the start of next year|beginning of next year|the beginning of next year':
      createDayInMonth(1, { month: 1, yearOffset: 1 }),
    'eoy|year end|year-end': { ...createDayInMonth(LAST, { month: 12 }), requires: endsClause },
    'next business day|next working day|the next business day|the next working day': {
      type: 'offset',
      businessDays: 1,
    },
  }),
);

const ORDERED_NOUNS = createWordSet('floor|grade|birthday|anniversary|draft|street|avenue|period|round|shift|cup|inch');

/** In "Friday 3rd floor" the number is not the day. */
function isNotOrdinalOfNoun({ nextWord }: Context): boolean {
  return !ORDERED_NOUNS.has(nextWord);
}

const weekdayNote = oneOf(sequence('[,]', weekday), sequence('(', weekday, ')'));

/** Fri, Jan 22; Friday the 22nd; Jan 22 (Fri); tomorrow, Jan 12. The date decides. */
const dateWithWeekday = oneOf<DateExpression>(
  rule([oneOf(namedWeekday, relativeDay), '[,]', calendarDate], (_day, date) => ({
    ...date,
    requires: isNotOrdinalOfNoun,
  })),
  rule([oneOf(calendarDate, relativeDay), weekdayNote], (date) => ({ ...date, requires: undefined })),
);

/** Thu 21, Thu 21 at 3pm. A number up to 12 could be an hour. */
const weekdayAndDayNumber = oneOf(
  rule([weekday, integer(13, 31), lineEnd], (_weekday, day) => createDayInMonth(day)),
  rule([weekday, integer(13, 31), before('at|@|,')], (_weekday, day) => createDayInMonth(day)),
);

/** the week of March 8 */
const weekOfDate = sequence('[the|in the|during the]', 'week of|week commencing|week beginning|w/c', calendarDate);

const singleDay = oneOf(
  relativeDay,
  namedWeekday,
  weekAndWeekday,
  weekend,
  namedPeriod,
  calendarDate,
  dateWithWeekday,
  weekdayAndDayNumber,
  weekOfDate,
  holiday,
);

const anchorDay = oneOf(relativeDay, namedWeekday, calendarDate, holiday);
const distance = oneOf(duration, sequence('[the]', unit));

/** in 4 days, a week from Friday, 2 days before Christmas, a week tomorrow */
const dayOffset = oneOf(
  rule([offset], (value) => createDateOffset(value)),
  rule(['[in]', distance, 'from|after', anchorDay], createDateOffset),
  rule([distance, 'before', anchorDay], (value, from) => createDateOffset(scaleDuration(value, -1), from)),
  rule(['a week|one week', before('today|tomorrow'), relativeDay], (from) => createDateOffset({ days: 7 }, from)),
  rule(
    [notAfter('for'), lexicon({ 'a week|one week': 7, 'two weeks|2 weeks|a fortnight': 14 }), 'on', namedWeekday],
    (days, from) => createDateOffset({ days }, from),
  ),
);

/** Jan 20 to Jan 25, Mon-Wed. The start is the due date. */
export const dateRange = oneOf(
  rule([notRescheduling, anchorDay, RANGE_WORDS, anchorDay], (start) => start),
  rule(['between', anchorDay, 'and', anchorDay], (start) => start),
);

/** EOD, end of day Friday, first thing tomorrow, the morning of the 5th */
const partOfDay = oneOf<DateExpression>(
  rule(
    [END_OF_DAY, optional(sequence('[on]', anchorDay))],
    (date) => date ?? { ...createDayOffset(0), requires: (context) => context.hasMarker || endsClause(context) },
  ),
  sequence(anchorDay, '[by]', END_OF_DAY),
  rule(['first thing', '[on]', anchorDay], (date) => ({ ...date, dayPart: 'morning' })),
  rule(['[in]', '[the]', dayPart, 'of', anchorDay], (part, date) => ({ ...date, dayPart: part })),
);

export const date = oneOf(singleDay, dayOffset, partOfDay);
