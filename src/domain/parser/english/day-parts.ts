// Times that have a name instead of a number.
import { MIDNIGHT, NOON } from '@/domain/parser/builders';
import {
  createWordSet,
  isAfterDay,
  isMarkedOrBesidePhrase,
  isWholeLine,
  type Condition,
  type Context,
} from '@/domain/parser/context';
import type { DayPart, TimeExpression } from '@/domain/parser/expressions';
import { notBefore } from '@/domain/parser/guards';
import { lexicon, oneOf, rule } from '@/domain/parser/pattern';
import { dayPart, DETERMINERS, endsClause, isNotQuantity } from './words';

/** Words that make the name of an event out of a day part: "coffee morning". */
const EVENT_WORDS = createWordSet('coffee|parents|open|quiz|games|social|free|this|that|all|one|same');

function createDayPart(part: DayPart, requires: Condition): TimeExpression {
  return { type: 'dayPart', dayPart: part, requires };
}

/** "Midnight blue" is a colour. */
function isTimeAndNotName(context: Context): boolean {
  return isMarkedOrBesidePhrase(context) || endsClause(context);
}

/** noon, midnight */
const noonOrMidnight = lexicon<TimeExpression>({
  "noon|12 noon|twelve noon|12:00 noon|12 o'clock noon|12pm noon": {
    ...NOON,
    requires: (context) => context.startsLine || isTimeAndNotName(context),
  },
  'midday|mid-day|mid day': { ...NOON, requires: isTimeAndNotName },
  'midnight|12 midnight|twelve midnight': { ...MIDNIGHT, requires: isTimeAndNotName },
});

/** in the morning */
const duringDayPart = rule(['in the|during the|early in the|late in the|first thing in the', dayPart], (part) =>
  createDayPart(part, (context) => context.startsLine || isNotQuantity(context)),
);

/** "Run tomorrow morning" has a time. "Morning run" and "movie night" have none. */
function isDayPartAndNotNoun(part: DayPart, context: Context): boolean {
  if (isAfterDay(context) || isWholeLine(context)) return true;
  if (context.hasMarker) return endsClause(context);
  if (part === 'night' || DETERMINERS.has(context.previousWord) || EVENT_WORDS.has(context.previousWord)) return false;
  return context.endsLine || context.nextKind !== undefined || (context.startsLine && context.isBeforePunctuation);
}

const bareDayPart = rule([notBefore('eve'), dayPart], (part) =>
  createDayPart(part, (context) => isDayPartAndNotNoun(part, context)),
);

const dayPartSynonym = lexicon<DayPart>({
  'am|a.m.|first thing': 'morning',
  'at lunch': 'midday',
  'pm|p.m.|late afternoon': 'afternoon',
  'eve|late evening': 'evening',
});

/** tomorrow AM, Friday eve */
const dayPartAfterDay = rule([dayPartSynonym, notBefore('i')], (part) =>
  createDayPart(part, (context) => isAfterDay(context) && endsClause(context)),
);

export const namedTime = oneOf(noonOrMidnight, duringDayPart, bareDayPart, dayPartAfterDay);
