import { scaleDuration, sumDurations } from '@/domain/parser/builders';
import type { Duration } from '@/domain/parser/expressions';
import { CLAUSE_LENGTH, noSpace, notAfter, notBefore } from '@/domain/parser/guards';
import { decimal, integer, twoDigitMinute } from '@/domain/parser/numeric';
import { lexicon, list, oneOf, rule, sequence } from '@/domain/parser/pattern';
import { numberWord } from './numbers';

export const unit = lexicon<Duration>({
  'seconds|secs': { minutes: 1 / 60 },
  'minute|minutes|min|mins': { minutes: 1 },
  'hour|hours|hr|hrs': { minutes: 60 },
  'day|days': { days: 1 },
  'business day|business days|working day|working days|work day|work days|workday|workdays': { businessDays: 1 },
  'week|weeks|wk|wks': { days: 7 },
  'fortnight|fortnights': { days: 14 },
  'month|months|mo|mos|mth|mths': { months: 1 },
  'year|years|yr|yrs': { months: 12 },
});

const unitLetter = lexicon<Duration>({
  m: { minutes: 1 },
  h: { minutes: 60 },
  d: { days: 1 },
  w: { days: 7 },
  y: { months: 12 },
});

const count = oneOf(decimal, numberWord);

const amount = oneOf(
  count,
  lexicon({
    'a|an|another': 1,
    'a couple|a couple of|couple|couple of': 2,
    'a few|few': 3,
    'a hundred|one hundred': 100,
    'half|half a|half an|a half|a half-|half-|1/2|1/2 an|½': 0.5,
    'a quarter of an|quarter of an|a quarter|quarter|1/4': 0.25,
    'three quarters of an|three-quarters of an|3/4|3/4 of an': 0.75,
  }),
  rule(['a hundred|one hundred', '[and]', numberWord], (rest) => 100 + rest),
  rule([count, '-|~|to|or', count], (least, most) => (least < most ? least : null)),
  rule([count, 'and a half|and half|1/2|½'], (whole) => whole + 0.5),
);

const amountAndUnit = oneOf(
  rule([amount, '[more]', unit], (factor, duration) => scaleDuration(duration, factor)),
  rule([amount, unit, 'and a half'], (factor, duration) => scaleDuration(duration, factor + 0.5)),
  rule(
    [
      notAfter('print|model|render|draw|watch|see|scan|view', CLAUSE_LENGTH),
      oneOf(decimal, lexicon({ '1/2': 0.5 })),
      unitLetter,
    ],
    (factor, duration) => scaleDuration(duration, factor),
  ),
  rule([integer(1, 24), 'h|hr', noSpace, twoDigitMinute], (hours, minutes) => ({ minutes: hours * 60 + minutes })),
);

/** 4 days, half an hour, 2 weeks and 3 days, 1h30 */
export const duration = rule([list(amountAndUnit, '[and|,|, and]', 3)], sumDurations);

// In "hand in 2 weeks notice" and "fit in 20 minutes of yoga" the duration is not an offset.
const notAfterPhrasalVerb = notAfter('put|fit|squeeze|hand|get|pack');
const notBeforeNoun = notBefore(
  'blocks|intervals|increments|chunks|slots|sessions|bursts|sprints|segments|steps|shifts|of|notice|spa|bag|pack|planner|trial|late|early',
);

/** in 4 days, in 2 weeks' time, 10 minutes from now, 4 days later */
export const offset = oneOf(
  sequence(
    notAfterPhrasalVerb,
    'in|within|after|in the next|within the next',
    '[about|around|roughly|approx|approximately|exactly|like|just|another|~]',
    duration,
    "[time|'s time|' time|from now|or so|or two]",
    notBeforeNoun,
  ),
  sequence('[about|around]', duration, 'from now|from right now|later|hence'),
  lexicon<Duration>({ 'within the hour|in the next hour|within the next hour': { minutes: 60 } }),
);
