import { createTimeOffset, getRangeStart, MIDNIGHT, NOON } from '@/domain/parser/builders';
import {
  createWordSet,
  isAfterDay,
  isBesidePhrase,
  isMarkedOrBesidePhrase,
  isWholeLine,
  type Condition,
  type Context,
} from '@/domain/parser/context';
import { MINUTES_PER_DAY, type ClockTime, type TimeExpression } from '@/domain/parser/expressions';
import { after, before, CLAUSE_LENGTH, lineStart, noSpace, notAfter, notBefore } from '@/domain/parser/guards';
import { colonClock, colonTime, digitHour, integer, isLabelled, twoDigitMinute } from '@/domain/parser/numeric';
import { digits, lexicon, oneOf, optional, rule } from '@/domain/parser/pattern';
import { offset } from './durations';
import { numberWord, oneToNine } from './numbers';
import { dayPart, DETERMINERS, endsClause, isNotQuantity, notRescheduling, RANGE_WORDS } from './words';

const EVENT_WORDS = createWordSet('coffee|parents|open|quiz|games|social|free|this|that|all|one|same');

function createClock(clock: ClockTime, requires?: Condition): TimeExpression {
  return { type: 'clock', ...clock, requires };
}

const hourWord = rule([numberWord], (hour): ClockTime | null => (hour <= 12 ? { hour, minute: 0 } : null));
const hour = oneOf(digitHour, hourWord);
const meridiem = lexicon({ 'am|a.m|a.m.|a. m.|a m': 'am', 'pm|p.m|p.m.|p. m.|p m': 'pm' });

const spokenMinute = oneOf(
  rule([numberWord], (minute) => (minute >= 10 && minute < 60 ? minute : null)),
  rule(['oh|o|zero', oneToNine], Number),
);

const dottedClock = rule([digitHour, noSpace, '.', noSpace, twoDigitMinute], (clock, minute): ClockTime => ({
  ...clock,
  minute,
}));

const spokenClock = rule([hourWord, '[-]', spokenMinute], (clock, minute): ClockTime => ({ ...clock, minute }));

/** 7.30, 7 30, 730, six fifteen. Without "at" or AM/PM these are ordinary numbers. */
const looseClock = oneOf<ClockTime>(
  dottedClock,
  rule([digitHour, twoDigitMinute], (clock, minute) => (minute % 5 === 0 ? { ...clock, minute } : null)),
  spokenClock,
  digits((text) => {
    const clock = { hour: Number(text.slice(0, -2)), minute: Number(text.slice(-2)) };
    const isValid = (text.length === 3 || text.length === 4) && clock.hour < 24 && clock.minute < 60;
    return isValid ? { ...clock, meridiem: text.startsWith('0') ? '24h' : undefined } : null;
  }),
);

const namedHour = oneOf<ClockTime>(
  hour,
  lexicon({ 'noon|midday': { hour: 12, minute: 0, meridiem: 'pm' }, midnight: { hour: 24, minute: 0 } }),
);
const minuteCount = oneOf(integer(1, 59), numberWord);
const minutesFromHour = oneOf(
  lexicon({ 'quarter|a quarter': 15 }),
  rule([minuteCount, 'minutes|minute|mins|min'], Number),
);

/** half past six, quarter to five, 20 minutes after 3 */
const relativeClock = oneOf<ClockTime>(
  rule(
    [oneOf(minutesFromHour, minuteCount, lexicon({ 'half|half-': 30 })), 'past', '[-]', namedHour],
    (minute, clock) => ({ ...clock, minute }),
  ),
  rule([minutesFromHour, 'after', namedHour], (minute, clock) => ({ ...clock, minute })),
  rule([minutesFromHour, 'to|till|til|before|of', namedHour], (minute, clock) => ({ ...clock, minute: -minute })),
);

/** ten to five, twenty after three, half six. These too need "at" or AM/PM. */
const looseRelativeClock = oneOf<ClockTime>(
  rule(
    [
      lexicon({ five: 5, ten: 10, twenty: 20, 'twenty five|twenty-five': 25 }),
      lexicon({ 'to|till|til': -1, after: 1 }),
      namedHour,
    ],
    (minute, sign, clock) => ({ ...clock, minute: sign * minute }),
  ),
  rule(['half', hour], (clock) => ({ ...clock, minute: 30 })),
);

const oClock = rule([hour, "o'clock|oclock|o clock|o' clock"], (clock) => clock);
const anyClock = oneOf(hour, colonClock, looseClock, relativeClock, looseRelativeClock, oClock);

/** 3pm, 7.30 p.m., six fifteen pm */
const clockWithMeridiem = rule([anyClock, meridiem], (clock, half): ClockTime | null =>
  clock.hour > 12 && half === 'am' ? null : { ...clock, meridiem: half },
);

/** 3p, 9:30a. "Seat 12a" and "5p coins" are not times. */
const clockWithLetter = rule([oneOf(digitHour, colonClock), noSpace, lexicon({ a: 'am', p: 'pm' })], (clock, half) => {
  const requires = (context: Context) =>
    isMarkedOrBesidePhrase(context)
      ? !isLabelled(context)
      : !isLabelled(context) &&
        (context.startsLine || (endsClause(context) && (half === 'pm' || clock.hour > 5 || clock.minute > 0)));
  return clock.hour >= 1 && clock.hour <= 12 ? createClock({ ...clock, meridiem: half }, requires) : null;
});

/** 18h30, 1800 hours */
const militaryTime = oneOf(
  rule([integer(13, 23), noSpace, 'h', optional(twoDigitMinute)], (hours, minute = 0) =>
    createClock({ hour: hours, minute }, (context) => isBesidePhrase(context) && endsClause(context)),
  ),
  rule(['at|by', oneOf(looseClock, colonClock), 'hours|hrs|h'], (clock) => createClock({ ...clock, meridiem: '24h' })),
);

/** 3 in the afternoon, 10 at night */
const clockWithDayPart = rule(
  [notAfter('chapter|episode|page|lesson|part|take'), oneOf(anyClock, clockWithMeridiem), 'in the|at', dayPart],
  (clock, part): TimeExpression => ({ ...createClock(clock), dayPart: part }),
);

function isHourAndNotQuantity(context: Context): boolean {
  return isNotQuantity(context) || context.startsLine;
}

const notAfterAmountVerb = notAfter(
  'increase|decrease|reduce|raise|lower|multiply|divide|extend|cap|capped|price|priced|sell|thermostat|volume',
  CLAUSE_LENGTH,
);

const AT = 'at|@|around|at around|at about|at approx|by|by about|by around|before|after|until|till';
const notAfterAt = notAfter(`${AT}|about|approx`);

/** at 9, around four, by 5, at 7.30, at ten to five */
const hourAfterPreposition = rule(
  [notAfterAmountVerb, notAfter('look|looking'), AT, oneOf(hour, looseClock, looseRelativeClock)],
  (clock) => {
    if (clock.minute % 5 !== 0)
      return createClock(
        clock,
        (context) => isBesidePhrase(context) || (endsClause(context) && clock.hour <= 12) || isWholeLine(context),
      );
    return clock.hour === 0 && clock.minute === 0 ? null : createClock(clock, isHourAndNotQuantity);
  },
);

/** 9ish, 8 tonight, tomorrow morning 9, Friday 7.30, tomorrow six fifteen */
const hourWithoutPreposition = oneOf(
  rule([oneOf(hour, colonClock), '[-]', 'ish|sharp'], (clock) => createClock(clock, endsClause)),
  rule(
    [lineStart, oneOf(hour, looseClock), before('tonight|this morning|this afternoon|this evening|tomorrow')],
    (clock) => createClock(clock),
  ),
  rule([after('tonight|morning|afternoon|evening|night'), oneOf(hour, looseClock)], (clock) =>
    createClock(clock, (context) => clock.hour <= 12 && isBesidePhrase(context) && context.endsLine),
  ),
  rule([notAfterAt, oneOf(dottedClock, spokenClock)], (clock) =>
    createClock(
      clock,
      (context) => clock.minute % 5 === 0 && (isWholeLine(context) || (isAfterDay(context) && endsClause(context))),
    ),
  ),
);

const exactClock = oneOf(
  clockWithMeridiem,
  colonClock,
  oClock,
  rule(['noon'], (): ClockTime => ({ hour: 12, minute: 0, meridiem: 'pm' })),
);
const rangeBound = oneOf(exactClock, hour, looseClock);

/** 3-5pm, from 9:30 to 11, between 3 and 5. The start is the due time. */
const timeRange = oneOf(
  rule([notRescheduling, '[from]', oneOf(exactClock, digitHour, looseClock), RANGE_WORDS, exactClock], getRangeStart),
  rule([notRescheduling, '[from]', exactClock, RANGE_WORDS, hour], (start, end) => ({
    ...getRangeStart(start, end),
    requires: endsClause,
  })),
  rule(['between', rangeBound, 'and|-', exactClock], getRangeStart),
  rule([notRescheduling, 'from|between|at', hour, `${RANGE_WORDS}|and`, oneOf(hour, exactClock)], (start, end) => ({
    ...getRangeStart(start, end),
    requires: (context) => end.meridiem !== undefined || isBesidePhrase(context) || isWholeLine(context),
  })),
  rule([digitHour, noSpace, '-', noSpace, digitHour], (start, end) =>
    start.hour <= 12 && end.hour <= 12
      ? createClock(start, (context) => isAfterDay(context) && endsClause(context))
      : null,
  ),
);

function isTimeAndNotName(context: Context): boolean {
  return isMarkedOrBesidePhrase(context) || endsClause(context);
}

const namedTime = oneOf<TimeExpression>(
  lexicon({
    'noon|12 noon|twelve noon|12:00 noon': {
      ...NOON,
      requires: (context) => isTimeAndNotName(context) || context.startsLine,
    },
    'midday|mid-day|mid day': { ...NOON, requires: isTimeAndNotName },
  }),
  lexicon({ 'midnight|12 midnight|twelve midnight': { ...MIDNIGHT, requires: isTimeAndNotName } }),
);

/** "Run tomorrow morning" has a time. "Morning run" and "movie night" have none. */
const dayPartAlone = oneOf<TimeExpression>(
  rule(['in the|during the|early in the|late in the|first thing in the', dayPart], (part) => ({
    type: 'dayPart',
    dayPart: part,
    requires: (context) => isNotQuantity(context) || context.startsLine,
  })),
  rule([notBefore('eve'), dayPart], (part) => ({
    type: 'dayPart',
    dayPart: part,
    requires: (context) => {
      if (isAfterDay(context) || isWholeLine(context)) return true;
      if (context.hasMarker) return endsClause(context);
      const isNoun = part === 'night' || DETERMINERS.has(context.previousWord) || EVENT_WORDS.has(context.previousWord);
      return (
        !isNoun &&
        (context.endsLine || context.nextKind !== undefined || (context.startsLine && context.isBeforePunctuation))
      );
    },
  })),
  rule(
    [
      lexicon({
        'am|a.m.|first thing': 'morning',
        'pm|p.m.|late afternoon': 'afternoon',
        'eve|late evening': 'evening',
        'at lunch': 'midday',
      }),
      notBefore('i'),
    ],
    (part) => ({
      type: 'dayPart',
      dayPart: part,
      requires: (context) => isAfterDay(context) && endsClause(context),
    }),
  ),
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
  sameTime,
  timeRange,
  namedTime,
  dayPartAlone,
);
