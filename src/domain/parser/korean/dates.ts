import { createDateOffset, createDayInMonth, createDayOffset, scaleDuration } from '@/domain/parser/builders';
import { isMarkedOrBesidePhrase, type Context } from '@/domain/parser/context';
import { LAST, type DateExpression, type Duration } from '@/domain/parser/expressions';
import { noSpace } from '@/domain/parser/guards';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { duration, offset } from './durations';
import { calendarDate, monthOffset, weekdayNote, yearOffset } from './months';
import { createNextWordTest, loneWeekdayInitial, weekday } from './words';

const isBeforeObjectOfVerb = createNextWordTest('것|거|돈|수|때|준비|예정|금액|서류|방법|곳|날짜|시간|사람|생각|차례');

/** 낼 is also a form of 내다: "세금 낼 것". */
function isTomorrowAndNotVerb(context: Context): boolean {
  return context.startsLine || isMarkedOrBesidePhrase(context) || !isBeforeObjectOfVerb(context);
}

/** For a word that often modifies a noun: "주말 농장", "연말 정산". */
function isNotModifier(context: Context): boolean {
  return context.hasMarker || context.endsLine || context.nextKind !== undefined;
}

const relativeDay = lexicon<DateExpression>({
  '오늘|금일|금일 내|오늘 하루': createDayOffset(0),
  '내일|명일|익일': createDayOffset(1),
  낼: { ...createDayOffset(1), requires: isTomorrowAndNotVerb },
  '모레|내일 모레|낼 모레|내일 모래|낼 모래': createDayOffset(2),
  글피: createDayOffset(3),
  그글피: createDayOffset(4),
});

/** 목요일, 이번 목요일, 다가오는 금욜 */
const namedWeekday = oneOf<DateExpression>(
  rule(
    [optional(lexicon({ '이번|요번': 'this', '다음|담|다음 번|다가오는|오는|돌아오는': 'next' })), weekday],
    (modifier, day) => ({ type: 'weekday', weekday: day, modifier }),
  ),
  rule(['다다음|다담', weekday], (day) => ({
    type: 'offset',
    days: 7,
    from: { type: 'weekday', weekday: day, modifier: 'next' },
  })),
  rule([loneWeekdayInitial], (day) => ({
    type: 'weekday',
    weekday: day,
    requires: (context) => day !== 0 && context.startsLine && context.nextKind === 'time',
  })),
);

const weekOffset = lexicon<number>({
  '이번 주|금주|요번 주|이번 한 주': 0,
  '다음 주|담 주|차주|내주|익주|오는 주|돌아오는 주': 1,
  '다다음 주|다담 주|차차주': 2,
  '다다다음 주': 3,
});

/** 다음 주 목요일, 담주 금, 2주 뒤 금요일 */
const weekAndWeekday = oneOf<DateExpression>(
  rule([weekOffset, '[의|에]', weekday], (week, day) => ({ type: 'week', weekOffset: week, weekday: day })),
  // In "다음 주 일 정리" 일 means "work".
  rule([weekOffset, loneWeekdayInitial], (week, day) =>
    day === 0 ? null : { type: 'week', weekOffset: week, weekday: day },
  ),
  rule([weekOffset, '말|주말', weekday], (week, day) => ({ type: 'weekend', weekOffset: week, weekday: day })),
  rule([offset, weekday], ({ days }, day) =>
    days && days % 7 === 0 ? { type: 'week', weekOffset: days / 7, weekday: day } : null,
  ),
);

const weekend = oneOf<DateExpression>(
  rule(
    [
      weekOffset,
      oneOf(
        lexicon({ 주말: 0 }),
        rule([noSpace, '말'], () => 0),
      ),
    ],
    (week) => ({ type: 'weekend', weekOffset: week }),
  ),
  rule(['다가오는 주말|오는 주말|돌아오는 주말|주말 동안'], () => ({ type: 'weekend', weekOffset: 0 })),
  rule(['주말'], () => ({ type: 'weekend', weekOffset: 0, requires: isNotModifier })),
);

const WITHIN = '안에|안으로|내로|내에|이내|이내에|중으로|중에|중|까지';

/** 다음 주, 다음 달, 월말, 이번 주까지. 이번 주 alone names no one day. */
const namedPeriod = oneOf<DateExpression>(
  // 차주 is also a car's owner.
  rule(['차주'], () => ({ type: 'week', weekOffset: 1, requires: isNotModifier })),
  rule([weekOffset], (week) => (week > 0 ? { type: 'week', weekOffset: week } : null)),
  rule([weekOffset, lexicon({ '초|초반': 1, 중반: 3, 후반: 5 })], (week, day) => ({
    type: 'week',
    weekOffset: week,
    weekday: day,
  })),
  rule([weekOffset, WITHIN], (week) => (week === 0 ? { type: 'endOfWeek', weekOffset: 0 } : null)),
  rule([monthOffset], (month) => (month > 0 ? createDayInMonth(1, { monthOffset: month }) : null)),
  rule([monthOffset, WITHIN], (month) => (month === 0 ? createDayInMonth(LAST) : null)),
  rule([optional(monthOffset), '월말'], (month) => createDayInMonth(LAST, { monthOffset: month })),
  rule([yearOffset], (year) =>
    year > 0 ? { ...createDayInMonth(1, { month: 1, yearOffset: year }), requires: isNotModifier } : null,
  ),
  rule([yearOffset, '초'], (year) => createDayInMonth(1, { month: 1, yearOffset: year })),
  rule([yearOffset, '말|연말|마지막 날'], (year) => createDayInMonth(LAST, { month: 12, yearOffset: year })),
  rule(['올해', WITHIN], () => createDayInMonth(LAST, { month: 12 })),
  lexicon({
    말일: createDayInMonth(LAST),
    월초: { ...createDayInMonth(1), requires: isNotModifier },
    연말: { ...createDayInMonth(LAST, { month: 12 }), requires: isNotModifier },
  }),
);

/** 내일(화), 다음 주 금요일(22일). The more exact part decides. */
const restatedDay = oneOf<DateExpression>(
  rule([relativeDay, weekdayNote], (date) => date),
  rule([oneOf(relativeDay, weekAndWeekday), '(', calendarDate, ')'], (_day, date) => ({
    ...date,
    requires: undefined,
  })),
);

const singleDay = oneOf(relativeDay, namedWeekday, weekAndWeekday, weekend, namedPeriod, calendarDate, restatedDay);
const anchorDay = oneOf(relativeDay, namedWeekday, weekAndWeekday, calendarDate);

/** 부터 이틀 뒤, 하루 전, 다음 날 */
const distanceFromDay = oneOf<Duration>(
  sequence('부터|로부터|으로부터|에서|기준', offset),
  rule([duration, '전'], (value) => scaleDuration(value, -1)),
  lexicon({ 전날: { days: -1 }, '다음 날': { days: 1 } }),
);

/** 3일 후, 내일부터 이틀 뒤, 크리스마스 하루 전 */
const dayOffset = oneOf(
  rule([offset], (value) => createDateOffset(value)),
  rule([anchorDay, distanceFromDay], (from, value) => createDateOffset(value, from)),
);

const rangeEnd = oneOf(sequence('부터|~|-', anchorDay), sequence('에서', anchorDay, '까지|사이'));

/** 1월 20일부터 25일까지, 월요일~수요일. The start is the due date. */
const dateRange = rule([anchorDay, rangeEnd], (start) => start);

export const date = oneOf(dayOffset, singleDay, dateRange);
