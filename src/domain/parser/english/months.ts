// Dates within a month.
import { createDayInMonth, createMonth } from '@/domain/parser/builders';
import {
  createWordSet,
  isBesidePhrase,
  isMarkedOrBesidePhrase,
  isWholeLine,
  type Context,
} from '@/domain/parser/context';
import { LAST, type DateExpression, type DayInMonth, type MonthExpression } from '@/domain/parser/expressions';
import { negate, noSpace, notBefore, wordEnd } from '@/domain/parser/guards';
import { fullYear, integer, numericDate, shortYear } from '@/domain/parser/numeric';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { numberWord, ordinal, ordinalInDigits, ordinalWord } from './numbers';
import {
  afterNoun,
  beforeNoun,
  DETERMINERS,
  endsClause,
  isMarkedClause,
  isNotQuantity,
  monthName,
  RANGE_WORDS,
  weekday,
} from './words';

const VERBS_OF_GIVING = createWordSet('give|lend|send|pay|owe|buy|get|bring|show|ask|tell|teach|offer|hand');
const RANK_WORDS = createWordSet('came|come|finish|finished|place|placed|ranked|and|&|her');

const notBeforeTime = notBefore("am|pm|a.m|p.m|oclock|o'clock");
const notBeforeClock = notBefore(sequence(noSpace, ':|.', noSpace, integer(0, 59)));

export const yearOffset = lexicon({ 'this year|the year': 0, 'next year': 1 });

const year = oneOf<MonthExpression>(
  rule(['[,|of|in]', fullYear], (value) => ({ year: value })),
  rule(['[,]', "'", noSpace, shortYear], (value) => ({ year: value })),
  rule(['[,]', 'twenty|two thousand|two thousand and', numberWord], (value) =>
    value >= 20 ? { year: 2000 + value } : null,
  ),
  rule(['[,|of]', yearOffset], (value) => ({ yearOffset: value })),
);

const relativeMonth = lexicon<MonthExpression>({
  'the month|month': {},
  'this month|the current month': { monthOffset: 0 },
  'next month|the next month|the following month|the coming month|next mo': { monthOffset: 1 },
  'the month after next|month after next': { monthOffset: 2 },
});

const namedMonth = rule(['[this|next]', monthName, optional(year)], createMonth);
const anyMonth = oneOf(relativeMonth, namedMonth);

const dayInDigits = sequence(integer(0, 99), notBeforeTime, notBeforeClock);
const dayNumber = oneOf(dayInDigits, ordinalInDigits);
const dayInWords = oneOf(ordinalWord, sequence(numberWord, notBeforeTime));
const notBeforeCountedNoun = notBefore('thing|things|aid|times|dollars|pounds|euros|bucks|quid|more|%');
const rangeEnd = optional(sequence(RANGE_WORDS, '[the]', dayNumber));

export const nthWeekday = rule(
  [oneOf(ordinal, lexicon({ 'last|final': LAST })), weekday],
  (position, day): DayInMonth => ({ ordinal: position, weekday: day }),
);

export const edgeOfMonth = lexicon<number>({
  'last day|final day|end': LAST,
  'first day|start|beginning': 1,
  middle: 15,
});

/** In "lend May 5 books" the month is a person. */
function isMonthAndNotPerson(context: Context): boolean {
  return context.hasMarker || !VERBS_OF_GIVING.has(context.previousWord) || endsClause(context);
}

/** Dec 24, December the 24th, Dec 24 2028, Dec 24-26 */
const monthThenDay = rule(
  ['[this|next]', monthName, '[the|-|/]', dayNumber, notBeforeCountedNoun, rangeEnd, optional(year)],
  (month, day, _end, inYear): DateExpression => createDayInMonth(day, createMonth(month, inYear), isMonthAndNotPerson),
);

/** June third. "We may one day move" has no date. */
const monthThenDayInWords = rule(
  [monthName, '[the]', dayInWords, notBeforeCountedNoun, optional(year)],
  (month, day, inYear): DateExpression =>
    createDayInMonth(day, createMonth(month, inYear), (context) =>
      day > 2
        ? isMonthAndNotPerson(context)
        : isMarkedOrBesidePhrase(context) || endsClause(context) || context.startsLine,
    ),
);

const yearAfterMonth = oneOf(
  year,
  rule([noSpace, '-|/', oneOf(fullYear, shortYear)], (value) => ({ year: value })),
);

/** In "room 5 June 9" the day is 9. */
const notBeforeDay = notBefore(sequence(dayNumber, wordEnd, notBefore('-|to')));

/** In "these 2 may be late" it is the verb. */
const notBeforeModalMay = notBefore('may be|may have|may need|may not');

/** 24 Dec, the 24th of December, 24-26 Dec, 24th Dec 28 */
const dayThenMonth = oneOf(
  rule(
    [
      '[the]',
      oneOf(dayNumber, dayInWords),
      rangeEnd,
      '[of|day of|-|/]',
      notBeforeModalMay,
      monthName,
      notBeforeDay,
      optional(yearAfterMonth),
    ],
    (day, _end, month, inYear) => createDayInMonth(day, createMonth(month, inYear)),
  ),
  rule(
    ['[the]', ordinalInDigits, '[of]', monthName, shortYear, negate(beforeNoun), notBeforeClock],
    (day, month, inYear) => createDayInMonth(day, { month, year: inYear }),
  ),
  // "On 12 Feb 28" has a year, whereas "room 12 Feb 28" has none. A number up to 24 could be an hour.
  rule([negate(afterNoun), dayInDigits, monthName, integer(25, 99), negate(beforeNoun)], (day, month, inYear) =>
    createDayInMonth(day, { month, year: 2000 + inYear }),
  ),
);

/** next year on March 3, 2028 March 3 */
const yearThenDate = rule([notBefore(',|of'), year, '[,]', '[on]', monthName, dayNumber], (inYear, month, day) =>
  createDayInMonth(day, createMonth(month, inYear)),
);

/** 22nd of next month, second Thursday of May, last day of June, end of the month */
const dayOfMonth = rule(
  ['[the|at the]', oneOf<DayInMonth>(ordinal, nthWeekday, edgeOfMonth), '[day]', 'of|in', anyMonth],
  createDayInMonth,
);

/** the 22nd next month, next month on the 22nd */
const dayBesideRelativeMonth = oneOf(
  rule(['[the]', oneOf<DayInMonth>(ordinal, nthWeekday), relativeMonth], (day, month) =>
    month.monthOffset === undefined ? null : createDayInMonth(day, month),
  ),
  rule([relativeMonth, '[,]', '[on]', '[the]', oneOf<DayInMonth>(ordinalInDigits, nthWeekday)], (month, day) =>
    month.monthOffset === undefined ? null : createDayInMonth(day, month),
  ),
);

/** mid-March, early next month */
const partOfMonth = rule(
  [lexicon({ 'mid|mid-': 15, 'early|in early': 1, 'in mid|in mid-': 15 }), anyMonth],
  createDayInMonth,
);

function isDayOfMonth(context: Context): boolean {
  return isNotQuantity(context) || (context.startsLine && context.hasMarker && context.nextWord !== 'floor');
}

/** With no "the", an ordinal may also be a birthday or a rank: "Sam's 21st", "came 2nd". */
function isDayAndNotRank(context: Context): boolean {
  if (context.hasMarker) return isDayOfMonth(context);
  if (DETERMINERS.has(context.previousWord) || RANK_WORDS.has(context.previousWord)) return false;
  return context.endsLine || (isBesidePhrase(context) && endsClause(context));
}

/** the 22nd, the twelfth, on 22nd */
const dayAlone = oneOf<DateExpression>(
  rule(['the', ordinalInDigits, rangeEnd], (day) => createDayInMonth(day, {}, isDayOfMonth)),
  rule(['the', ordinalWord], (day) =>
    createDayInMonth(
      day,
      {},
      (context) => isNotQuantity(context) && (day > 3 || isMarkedOrBesidePhrase(context) || isWholeLine(context)),
    ),
  ),
  rule([ordinalInDigits], (day) => createDayInMonth(day, {}, isDayAndNotRank)),
);

/** Only with a preposition: "buy a Christmas tree" has no date. */
export const holiday = rule(
  [
    lexicon({
      'christmas|christmas day|xmas|xmas day': createDayInMonth(25, { month: 12 }),
      'christmas eve|xmas eve': createDayInMonth(24, { month: 12 }),
      'boxing day': createDayInMonth(26, { month: 12 }),
      "new year's eve|new years eve|nye": createDayInMonth(31, { month: 12 }),
      "new year's day|new years day": createDayInMonth(1, { month: 1 }),
      "valentine's day|valentines day": createDayInMonth(14, { month: 2 }),
      halloween: createDayInMonth(31, { month: 10 }),
      thanksgiving: createDayInMonth({ ordinal: 4, weekday: 4 }, { month: 11 }),
    }),
  ],
  (date): DateExpression => ({
    ...date,
    requires: isMarkedClause,
  }),
);

export const calendarDate = oneOf(
  monthThenDay,
  monthThenDayInWords,
  dayThenMonth,
  yearThenDate,
  dayOfMonth,
  dayBesideRelativeMonth,
  partOfMonth,
  dayAlone,
  numericDate,
);
