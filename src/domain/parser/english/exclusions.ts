// Phrases that contain a date word but stay in the title, whole.
import { EXCLUDED, type Meaning } from '@/domain/parser/expressions';
import { notAfter, notBefore } from '@/domain/parser/guards';
import { integer } from '@/domain/parser/numeric';
import { literal, oneOf, optional, rule, type Pattern } from '@/domain/parser/pattern';
import { date } from './dates';
import { duration } from './durations';
import { calendarDate } from './months';
import { ordinal } from './numbers';
import { dayInMonth, EVERY_MONTH, everyPeriod, weekdayList } from './repeats';
import { time } from './times';
import { beforeNoun, dayPart, homonymWeekday, monthName, notProposing, weekday } from './words';

const exclude = (): Meaning => EXCLUDED;

const name = literal(
  'black friday|good friday|cyber monday|easter sunday|easter monday|palm sunday|ash wednesday|shrove tuesday|super tuesday|' +
    'taco tuesday|casual friday|freaky friday|ruby tuesday|tgi friday|tgi fridays|happy friday|blue monday|wednesday addams|mon ami|' +
    'sunday best|sunday school|sunday roast|sunday times|sunday paper|' +
    'saturday night live|friday night lights|monday night football|tonight show|today show|usa today|psychology today|9/11 memorial|7/11 store',
);

const pastDate = oneOf(
  rule(
    [
      'yesterday|last night|last week|last month|last year|last weekend',
      optional(rule(['[on]', oneOf<unknown>(weekday, dayPart, calendarDate)], exclude)),
    ],
    exclude,
  ),
  rule(['last|past|this past|previous|since|dated', date], exclude),
  rule([oneOf<unknown>(weekday, calendarDate), '[of]', 'last week|last month|last year'], exclude),
  rule([duration, 'ago'], exclude),
);

/** got 8/10, a 3/16 drill bit */
const scoreOrSize = oneOf(
  rule(['got|gave|scoring', integer(0, 20), '/', integer(5, 20)], exclude),
  rule([integer(1, 15), '/', integer(2, 16), 'drill bit|wrench|socket|screws|bolts|plywood'], exclude),
);

/** the Friday meeting, my 3pm, think about tomorrow */
const modifierOfNoun = oneOf(
  rule(['the|my|our|your|their|his', notBefore(homonymWeekday), oneOf<unknown>(date, time)], exclude),
  rule(['a|an', oneOf<unknown>(weekday, time), beforeNoun], exclude),
  rule([notProposing, notAfter('deadline|date'), 'about|re|regarding|of|after|except|not', date], exclude),
);

/** every year, every 2 months, the first Monday of every month, every other Mon and Wed, every Monday in March */
const unsupportedRepeat = oneOf(
  rule([everyPeriod, optional(rule(['[on]', weekdayList], exclude))], exclude),
  rule(['every|each', oneOf<unknown>(dayInMonth, monthName, calendarDate), '[of the month|of every month]'], exclude),
  rule(['every other', weekdayList], exclude),
  rule(['every|each', weekdayList, 'in|of|during', monthName], exclude),
  rule(['every|each', dayPart, 'and|&', dayPart], exclude),
  rule(['twice|times', 'daily|weekly|monthly|every day|every week|every month'], exclude),
  rule([integer(2, 9), 'x', 'daily|weekly|monthly'], exclude),
  rule(
    [
      optional(rule(['every|the|on the', ordinal, 'and|,|&'], exclude)),
      '[on]',
      '[the]',
      dayInMonth,
      'of|in',
      EVERY_MONTH,
    ],
    exclude,
  ),
  rule(['every', ordinal, 'and|,|&', dayInMonth, '[of the month]'], exclude),
  rule([EVERY_MONTH, '[on]', '[the]', dayInMonth, optional(rule(['and|&', '[the]', dayInMonth], exclude))], exclude),
);

export const exclusion: Pattern<Meaning> = oneOf(
  rule([name], exclude),
  pastDate,
  scoreOrSize,
  modifierOfNoun,
  unsupportedRepeat,
);
