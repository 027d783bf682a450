// Dates and times in digits, which both languages share.
import { createClock, createDayInMonth } from './builders';
import { createWordSet, isMarkedOrBesidePhrase, type Condition, type Context } from './context';
import type { ClockTime, DateExpression, TimeExpression } from './expressions';
import { before, noSpace } from './guards';
import { digits, lexicon, oneOf, optional, rule, sequence, type Pattern } from './pattern';

/** Words before or after a number that make it a label or a quantity. */
const LABELS = createWordSet(
  'page|pages|p|pp|chapter|ch|part|step|episode|ep|season|size|score|scored|rated|rate|rating|room|seat|gate|flat|apt|apartment|unit|' +
    'platform|version|v|section|question|exercise|grade|class|level|ratio|scale|psalm|verse|페이지|버전|비율|축척|점수|사이즈',
);
const UNITS = createWordSet(
  'inch|inches|"|cup|cups|tsp|tbsp|teaspoon|tablespoon|lb|lbs|pound|oz|ounce|kg|gallon|pint|litre|liter|mile|mm|cm|dozen|of|off|' +
    'size|scale|ratio|model|aspect|stars|done|full|split|인치|컵|스푼|큰술|작은술|비율|축척|정도|지점|만큼|크기|쪽|페이지',
);
const COMMON_DENOMINATORS = [2, 3, 4, 8];

export function integer(min: number, max: number): Pattern<number> {
  return digits((text) => (text.length <= 4 && Number(text) >= min && Number(text) <= max ? Number(text) : null));
}

export function isLabelled({ previousWord, hasMarker }: Context): boolean {
  return !hasMarker && LABELS.has(previousWord);
}

function isQuantity(context: Context): boolean {
  return !context.nextKind && (isLabelled(context) || UNITS.has(context.nextWord));
}

function isBeforeEnglishNoun({ nextWord }: Context): boolean {
  return /^[a-z]/.test(nextWord) && nextWord !== 'with' && nextWord !== 'at';
}

export const decimal = oneOf(
  integer(0, 9999),
  rule([integer(0, 999), noSpace, '.', noSpace, digits(String)], (whole, fraction) => Number(`${whole}.${fraction}`)),
);

export const fullYear = integer(1900, 2199);
export const shortYear = digits((text) => (text.length === 2 ? 2000 + Number(text) : null));
export const twoDigitMinute = digits((text) => (text.length === 2 && Number(text) < 60 ? Number(text) : null));

export const digitHour = digits<ClockTime>((text) => {
  const hour = Number(text);
  return text.length <= 2 && hour <= 24
    ? { hour, minute: 0, meridiem: text.startsWith('0') ? '24h' : undefined }
    : null;
});

const dayOrMonth = digits((text) => (text.length <= 2 ? Number(text) : null));
const separator = lexicon({ '/': '/', '-': '-', '.': '.' });

/** The day is first only when the first number cannot be a month. */
function createMonthAndDay(first: number, second: number, year?: number, requires?: Condition): DateExpression {
  const [month, day] = first > 12 ? [second, first] : [first, second];
  return createDayInMonth(day, { month, year }, requires);
}

/** 12/24, 24/12 */
const monthAndDay = rule([integer(1, 31), noSpace, '/', noSpace, dayOrMonth], (first, second): DateExpression => {
  const isFraction = first < second && COMMON_DENOMINATORS.includes(second);
  const isIdiom = first === 24 && second === 7;
  const requires = (context: Context) => {
    if (isQuantity(context)) return false;
    if (isIdiom) return context.hasMarker && context.endsLine;
    return !isFraction || isMarkedOrBesidePhrase(context) || context.startsLine || !isBeforeEnglishNoun(context);
  };
  return createMonthAndDay(first, second, undefined, requires);
});

/** 12/24/28, 24.12.2028. With a short year, dots and hyphens are more often a version or a code. */
const yearLast = oneOf(
  rule([dayOrMonth, noSpace, '/', dayOrMonth, '/', noSpace, shortYear], createMonthAndDay),
  rule([dayOrMonth, separator, dayOrMonth, separator, noSpace, fullYear], (first, a, second, b, year) =>
    a === b ? createMonthAndDay(first, second, year) : null,
  ),
);

/** 18:45, 18:45:00 */
export const colonClock = rule(
  [digitHour, noSpace, ':', noSpace, twoDigitMinute, optional(sequence(noSpace, ':', noSpace, twoDigitMinute))],
  (clock, minute): ClockTime => ({ ...clock, minute }),
);

const isoTimeSeparator = rule([noSpace, 't', before(colonClock)], () => true);

/** 2028-12-24, 2028. 12. 24, and the date in 2028-12-24T18:45 */
const yearFirst = rule(
  [fullYear, noSpace, separator, dayOrMonth, separator, dayOrMonth, optional(isoTimeSeparator)],
  (year, a, month, b, day) => (a === b ? createDayInMonth(day, { month, year }) : null),
);

export const numericDate = oneOf(monthAndDay, yearLast, yearFirst);

/** Standing alone, an odd minute on the 12-hour clock is more often a verse or a ratio: "John 3:16". */
export const colonTime = rule([colonClock], (clock): TimeExpression => {
  const isUsual = clock.minute % 5 === 0 || clock.minute === 59 || clock.hour > 12 || clock.meridiem === '24h';
  const requires = (context: Context) =>
    isMarkedOrBesidePhrase(context) || ((isUsual || context.startsLine) && !isQuantity(context));
  return createClock(clock, requires);
});
