// Dates within a month.
import { createDayInMonth, createMonth } from '@/domain/parser/builders';
import { createWordSet, isMarkedOrBesidePhrase, isWholeLine, type Context } from '@/domain/parser/context';
import { LAST, type DateExpression, type DayInMonth, type MonthExpression } from '@/domain/parser/expressions';
import { before, lineEnd, noSpace, notBefore } from '@/domain/parser/guards';
import { colonClock, digitHour, fullYear, integer, numericDate, shortYear } from '@/domain/parser/numeric';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { nativeNumber, sinoNumber } from './numbers';
import { createNextWordTest, dayPart, weekday, weekdayInitial } from './words';

const isBeforeCountedNoun = createNextWordTest(
  '동안|연속|만에|째|챌린지|무료|체험|이용권|권|패스|단식|금식|코스|과정|완성|프로그램|플랜|기념|근무|이상|이하|미만|초과|격리|습관|소요|연장|지연|남|걸|간격|정도|분량|내내|일정으로|클래스|권장|섭취',
);

const COUNT_WORDS = createWordSet('한|두|세|한번|두번|세번|차|치|안|된|넘은|넘게|지난');
const QUANTIFIERS = createWordSet('주|총|약|최소|최대|제|생후|기간|기간은|기간이|평균');

export const yearOffset = lexicon({ '올해|금년|올|이번 해': 0, '내년|다음 해|명년': 1, 내후년: 2 });

const year = oneOf<MonthExpression>(
  rule(
    [
      oneOf(
        fullYear,
        shortYear,
        rule(['이천', sinoNumber], (value) => 2000 + value),
      ),
      '년|년도',
    ],
    (value) => ({ year: value }),
  ),
  rule([yearOffset], (value) => ({ yearOffset: value })),
);

const monthNumber = oneOf(sequence(oneOf(integer(0, 99), sinoNumber), '월|월 달'), lexicon({ 유월: 6, 시월: 10 }));

export const monthOffset = lexicon({
  '이번 달|이달|금월|당월|요번 달': 0,
  '다음 달|담 달|내달|익월|오는 달': 1,
  '다다음 달|다담 달': 2,
});

const month = oneOf<MonthExpression>(
  rule([optional(sequence(year, '[의]')), monthNumber], (inYear, value) => createMonth(value, inYear)),
  rule([monthOffset], (value) => ({ monthOffset: value })),
);

const dayNumber = sequence(oneOf(integer(0, 99), sinoNumber), '일');

const ordinal = oneOf(
  lexicon({ '첫|첫째|첫 번째': 1, 둘째: 2, 셋째: 3, 넷째: 4, 다섯째: 5, 마지막: LAST }),
  sequence(oneOf(nativeNumber, integer(1, 5)), '번째|째|주차'),
);

/** 3월 둘째 주, which names no one day */
export const weekOfMonth = rule([month, '[의]', ordinal, '주'], () => true);

/** 22일, 말일, 둘째 목요일, 마지막 주 금요일 */
export const dayInMonth = oneOf<DayInMonth>(
  dayNumber,
  lexicon({ '말|말일|마지막 날|마지막 일': LAST, '초|첫 날|첫째 날|초하루': 1, 중순: 15 }),
  rule([ordinal, '[주]', weekday], (position, day) => ({ ordinal: position, weekday: day })),
);

/** 12월 24일, 내년 3월 2일, 다음 달 말, 5월 둘째 목요일 */
const monthAndDay = oneOf(
  rule(['[오는|다가오는|돌아오는]', month, '[의]', dayInMonth], (inMonth, day) => createDayInMonth(day, inMonth)),
  rule([monthNumber, dayNumber, '[,]', fullYear, '년'], (value, day, inYear) =>
    createDayInMonth(day, { month: value, year: inYear }),
  ),
  rule([optional(year), monthNumber, integer(1, 31)], (inYear, value, day): DateExpression =>
    createDayInMonth(
      day,
      createMonth(value, inYear),
      (context) => isMarkedOrBesidePhrase(context) || context.startsLine || context.endsLine,
    ),
  ),
);

/** "1일 2회", "주 5일" and "30일 챌린지" count days. */
function isDayAndNotCount(day: number, context: Context): boolean {
  if (context.hasMarker || context.nextKind) return true;
  const isBeforeCount = (day <= 3 && /^\d/.test(context.nextWord)) || COUNT_WORDS.has(context.nextWord);
  return !isBeforeCount && !isBeforeCountedNoun(context) && !QUANTIFIERS.has(context.previousWord);
}

function createDayAlone(day: number): DateExpression {
  return createDayInMonth(day, {}, (context) => isDayAndNotCount(day, context));
}

/** 22일. In words only from 십일 on, because 오일 is also "oil" and 이 일 "this job". */
const dayAlone = oneOf(
  rule(['[오는|다가오는|돌아오는]', integer(1, 31), '일'], createDayAlone),
  rule([sinoNumber, '일'], (day) => (day >= 10 && day <= 31 ? createDayAlone(day) : null)),
);

/** 12.24 and 28.12.24 are also a decimal and a version, so they need a particle, a weekday or the start of the line. */
const dottedDate = rule(
  [optional(sequence(shortYear, noSpace, '.')), integer(1, 12), noSpace, '.', integer(1, 31), '[.|일]'],
  (inYear, value, day): DateExpression =>
    createDayInMonth(
      day,
      { month: value, year: inYear },
      (context) => context.hasMarker || (context.startsLine && (inYear !== undefined || context.nextKind === 'time')),
    ),
);

/** Only with a particle: "크리스마스 선물" has no date. */
const holiday = rule(
  [
    lexicon({
      '새해 첫날|신정': [1, 1],
      삼일절: [3, 1],
      어린이날: [5, 5],
      어버이날: [5, 8],
      '스승의 날': [5, 15],
      현충일: [6, 6],
      광복절: [8, 15],
      개천절: [10, 3],
      한글날: [10, 9],
      '크리스마스 이브': [12, 24],
      '크리스마스|성탄절': [12, 25],
    }),
  ],
  ([value, day]): DateExpression =>
    createDayInMonth(
      day,
      { month: value },
      (context) => context.hasMarker || context.nextKind === 'time' || isWholeLine(context),
    ),
);

export const weekdayNote = oneOf(
  sequence('[,]', weekday),
  sequence('(', oneOf(weekday, weekdayInitial), ')'),
  sequence(notBefore('일'), weekdayInitial, lineEnd),
  sequence(weekdayInitial, before(oneOf<unknown>(dayPart, colonClock, sequence(digitHour, '시')))),
);

const dateInDigits = sequence(numericDate, '[일|.]');

/** A weekday may follow, and the date decides: 1월 22일 금요일, 1/22(금) */
export const calendarDate = oneOf<DateExpression>(
  rule([oneOf(monthAndDay, dayAlone, dateInDigits, dottedDate), optional(weekdayNote)], (date, day) =>
    day === undefined ? date : { ...date, requires: undefined },
  ),
  rule([weekday, '[,]', oneOf(monthAndDay, dateInDigits)], (_day, date) => date),
  holiday,
);
