import { MINUTES_PER_DAY } from '@/domain/calendar';
import { createClock, createTimeOffset } from '@/domain/parser/builders';
import {
  addCondition,
  isAfterDay,
  isBesidePhrase,
  isMarkedOrBesidePhrase,
  isWholeLine,
  type Context,
} from '@/domain/parser/context';
import { type ClockTime, type TimeExpression } from '@/domain/parser/expressions';
import { after, before, CLAUSE_LENGTH, lineStart, noSpace, notAfter, notBefore } from '@/domain/parser/guards';
import { colonClock, colonTime, digitHour, integer, isLabelled, twoDigitMinute } from '@/domain/parser/numeric';
import { digits, lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import {
  anyClock,
  clockWithMeridiem,
  dottedClock,
  hour,
  looseClock,
  looseRelativeClock,
  oClock,
  relativeClock,
  spokenClock,
} from './clock';
import { namedTime } from './day-parts';
import { offset } from './durations';
import { timeRange } from './time-ranges';
import { dayPart, endsClause, isNotQuantity } from './words';

/** "Seat 12a", "class 3a" and "5p coins" have no time. */
function isTimeAndNotCode({ hour, minute, meridiem }: ClockTime, context: Context): boolean {
  if (isLabelled(context)) return false;
  if (context.startsLine || isMarkedOrBesidePhrase(context)) return true;
  return endsClause(context) && (meridiem === 'pm' || hour > 5 || minute > 0);
}

/** 3p, 9:30a */
const clockWithLetter = rule(
  [oneOf(digitHour, colonClock), noSpace, lexicon({ a: 'am', p: 'pm' })],
  (bareClock, meridiem) => {
    const clock = { ...bareClock, meridiem };
    return clock.hour >= 1 && clock.hour <= 12
      ? createClock(clock, (context) => isTimeAndNotCode(clock, context))
      : null;
  },
);

/** 18h30, 1800 hours */
const militaryTime = oneOf(
  rule([integer(13, 23), noSpace, 'h', optional(twoDigitMinute)], (hours, minute = 0) =>
    createClock(
      { hour: hours, minute },
      (context) => (isMarkedOrBesidePhrase(context) || isWholeLine(context)) && endsClause(context),
    ),
  ),
  rule(['at|by', oneOf(looseClock, colonClock), 'hours|hrs|h'], (clock) => createClock({ ...clock, meridiem: '24h' })),
);

/** 3 in the afternoon, 10 at night */
const clockWithDayPart = rule(
  [notAfter('chapter|episode|page|lesson|part|take'), oneOf(anyClock, clockWithMeridiem), 'in the|at', dayPart],
  (clock, part): TimeExpression => createClock(clock, undefined, part),
);

function isHourAndNotQuantity(context: Context): boolean {
  return isNotQuantity(context) || context.startsLine;
}

const notAfterAmountVerb = notAfter(
  'increase|decrease|reduce|raise|lower|multiply|divide|extend|cap|capped|price|priced|sell|thermostat|volume',
  CLAUSE_LENGTH,
);

const AT = 'at|@|at around|at about|at approx';
const BY_OR_AROUND = 'by|by about|around|before|after|until|till';
const notAfterAt = notAfter(`${AT}|${BY_OR_AROUND}|about|approx`);

/** "By 2030" is a year and "by 20" an amount. */
const yearOrAmount = sequence(
  'by|before|after|until|till|around',
  oneOf(integer(2020, 2099), sequence(notBefore(oneOf(colonClock, dottedClock)), integer(13, 24))),
);

/** "At 730" is a time. "At 250" and "at 500" are more often amounts. */
const roundAmount = digits((text) => (/^[1-9](?!30)\d0$/.test(text) ? true : null));

/** An odd minute, as in "at 1742", is more often a house number. */
function isUsualTime({ hour, minute }: ClockTime, context: Context): boolean {
  if (minute % 5 === 0) return isHourAndNotQuantity(context);
  return isBesidePhrase(context) || isWholeLine(context) || (hour <= 12 && endsClause(context));
}

const bareHour = oneOf(
  rule([before(roundAmount), looseClock], (clock) => createClock(clock, isBesidePhrase)),
  rule([oneOf(hour, looseClock, looseRelativeClock)], (clock) =>
    clock.hour === 0 && clock.minute === 0 ? null : createClock(clock, (context) => isUsualTime(clock, context)),
  ),
);

/** at 9, around four, by 5, at 7.30, at ten to five. "At 9 call Sam" has a time, but "after 2 failed logins" has none. */
const hourAfterPreposition = sequence(
  notAfterAmountVerb,
  notAfter('look|looking|bake|roast|oven'),
  notBefore(yearOrAmount),
  oneOf(
    sequence(AT, bareHour),
    rule([BY_OR_AROUND, bareHour], (expression) => addCondition(expression, isNotQuantity)),
  ),
);

/** 9ish, 8 tonight, tomorrow morning 9, Friday 7.30, tomorrow six fifteen */
const hourWithoutPreposition = oneOf(
  rule([oneOf(hour, colonClock), '[-]', 'ish|sharp'], (clock) => createClock(clock, isHourAndNotQuantity)),
  rule(
    [
      lineStart,
      oneOf(hour, looseClock, looseRelativeClock),
      before('tonight|this morning|this afternoon|this evening|tomorrow'),
    ],
    (clock) => createClock(clock),
  ),
  rule([after('today|tomorrow|tmr|tmrw|tonight|morning|afternoon|evening|night'), oneOf(hour, looseClock)], (clock) =>
    createClock(clock, (context) => clock.hour <= 12 && isBesidePhrase(context) && context.endsLine),
  ),
  rule([notAfterAt, oneOf(dottedClock, spokenClock)], (clock) =>
    createClock(
      clock,
      (context) => clock.minute % 5 === 0 && (isWholeLine(context) || (isAfterDay(context) && endsClause(context))),
    ),
  ),
);

/** set an alarm for 7 */
const alarmHour = rule([after('alarm|reminder'), 'for', oneOf(hour, looseClock)], (clock) =>
  createClock(clock, endsClause),
);

/** this time tomorrow */
const sameTime = rule(
  ['this time|same time|the same time', lexicon({ tomorrow: 1, 'next week': 7 })],
  (days): TimeExpression => ({ type: 'offset', minutes: days * MINUTES_PER_DAY }),
);

export const time = oneOf<TimeExpression>(
  rule([oneOf(clockWithMeridiem, oClock), '[sharp|ish|-ish|on the dot]'], (clock) => createClock(clock)),
  rule([relativeClock], (clock) => createClock(clock, isHourAndNotQuantity)),
  rule([offset], createTimeOffset),
  colonTime,
  clockWithLetter,
  clockWithDayPart,
  militaryTime,
  hourAfterPreposition,
  hourWithoutPreposition,
  alarmHour,
  sameTime,
  timeRange,
  namedTime,
);
