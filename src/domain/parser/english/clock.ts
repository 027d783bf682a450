// The ways to write an hour and a minute. times.ts decides where each one counts as a time.
import type { ClockTime } from '@/domain/parser/expressions';
import { noSpace } from '@/domain/parser/guards';
import { colonClock, digitHour, integer, twoDigitMinute } from '@/domain/parser/numeric';
import { digits, lexicon, oneOf, rule, sequence } from '@/domain/parser/pattern';
import { numberWord, oneToNine } from './numbers';

const hourWord = rule([numberWord], (hour): ClockTime | null => (hour <= 12 ? { hour, minute: 0 } : null));
export const hour = oneOf(digitHour, hourWord);
const meridiem = lexicon({ 'am|a.m|a.m.|a. m.|a m|in the am': 'am', 'pm|p.m|p.m.|p. m.|p m|in the pm': 'pm' });

const spokenMinute = oneOf(
  rule([numberWord], (minute) => (minute >= 10 && minute < 60 ? minute : null)),
  sequence('oh|o|zero', oneToNine),
);

export const dottedClock = rule([digitHour, noSpace, '.', noSpace, twoDigitMinute], (clock, minute): ClockTime => ({
  ...clock,
  minute,
}));

export const spokenClock = rule([hourWord, '[-]', spokenMinute], (clock, minute): ClockTime => ({ ...clock, minute }));

/** 7.30, 7 30, 730, six fifteen. Without "at" or AM/PM these are ordinary numbers. */
export const looseClock = oneOf<ClockTime>(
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
const minutesFromHour = oneOf(lexicon({ 'quarter|a quarter': 15 }), sequence(minuteCount, 'minutes|minute|mins|min'));

/** half past six, quarter to five, 20 minutes after 3 */
export const relativeClock = oneOf<ClockTime>(
  rule(
    [oneOf(minutesFromHour, minuteCount, lexicon({ 'half|half-': 30 })), 'past', '[-]', namedHour],
    (minute, clock) => ({ ...clock, minute }),
  ),
  rule([minutesFromHour, 'after', namedHour], (minute, clock) => ({ ...clock, minute })),
  rule([minutesFromHour, 'to|till|til|before|of', namedHour], (minute, clock) => ({ ...clock, minute: -minute })),
);

/** ten to five, twenty after three, half six. These too need "at" or AM/PM. */
export const looseRelativeClock = oneOf<ClockTime>(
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

export const oClock = sequence(hour, "o'clock|oclock|o clock|o' clock");
export const anyClock = oneOf(hour, colonClock, looseClock, relativeClock, looseRelativeClock, oClock);

/** 3pm, 7.30 p.m., six fifteen pm */
export const clockWithMeridiem = rule([anyClock, meridiem], (clock, half): ClockTime | null =>
  clock.hour > 12 && half === 'am' ? null : { ...clock, meridiem: half },
);
