import { getWeekdayRange, repeatEvery, repeatOnDayInMonth, repeatOnWeekdays } from '@/domain/parser/builders';
import type { Context } from '@/domain/parser/context';
import type { Duration, RepeatExpression } from '@/domain/parser/expressions';
import { lexicon, list, oneOf, rule } from '@/domain/parser/pattern';
import { duration } from './durations';
import { dayInMonth } from './months';
import { dayPart, weekday, weekdayInitial } from './words';

export const EVERY_MONTH = '매달|매월|달마다|다달이|매 달|매 월|한 달에 한 번';
const ONCE = '한 번|한 번씩|1번|1번씩|1회|1회씩';

const anyWeekday = oneOf(weekday, weekdayInitial);

const weekdayGroup = oneOf<number[]>(
  rule([anyWeekday], (day) => [day]),
  rule([anyWeekday, '~|-|부터|에서', anyWeekday, '[까지]'], getWeekdayRange),
  lexicon({ '평일|주중': [1, 2, 3, 4, 5], 주말: [6, 0] }),
);

/** 월수금, 화, 목, 월요일과 수요일, 월~금 */
export const weekdayList = rule(
  [
    list(
      weekdayGroup,
      rule(['[,|/|·|ㆍ|.|&|과|와|이랑|랑|하고|및|그리고]', weekdayGroup], (days) => days),
      7,
    ),
  ],
  (groups) => groups.flat(),
);

/** 매일, 3일마다, 격주, 이틀에 한 번 */
export const everyPeriod = oneOf<Duration>(
  lexicon({
    '매일|날마다|매일 매일|맨날|매일같이': { days: 1 },
    '격일|격일로|하루 걸러|하루 걸러 한 번': { days: 2 },
    '매주|매 주|주마다': { days: 7 },
    '격주|격주로': { days: 14 },
    [EVERY_MONTH]: { months: 1 },
    격월: { months: 2 },
    '매년|매해|해마다': { months: 12 },
    '매시간|매시': { minutes: 60 },
  }),
  rule(['[매]', duration, '마다|간격으로|간격|주기로'], (period) => period),
  rule([duration, '에', ONCE], (period) => period),
);

/** 매주, 매주 화요일, 격주 금요일 */
const periodic = oneOf(
  rule([everyPeriod], (period) => repeatEvery(period)),
  // In "매일 일 하기" 일 means "work".
  rule([everyPeriod, weekdayList], (period, days) =>
    period.days === 1 && days.length === 1 ? null : repeatEvery(period, days),
  ),
  rule([weekdayList, '격주|격주로'], (days) => repeatEvery({ days: 14 }, days)),
);

function isBeforeTime({ nextKind }: Context): boolean {
  return nextKind === 'time';
}

/** 화요일마다, 평일마다, 평일 매일, 월수금 7시 */
const onWeekdays = oneOf<RepeatExpression>(
  rule(['[매]', weekdayList, '마다|날마다|매일|에는 매일|매주'], repeatOnWeekdays),
  rule(['매', weekdayList], repeatOnWeekdays),
  rule([weekdayList, dayPart, '마다'], (days, part) => ({ ...repeatOnWeekdays(days), dayPart: part })),
  rule([weekdayList], (days) =>
    days.length > 2 || (days.length === 2 && !days.includes(0))
      ? { ...repeatOnWeekdays(days), requires: isBeforeTime }
      : null,
  ),
);

/** 아침마다 */
const dailyAtDayPart = rule(['[매일]', dayPart, '마다'], (part): RepeatExpression => ({
  repeat: { kind: 'daily' },
  dayPart: part,
}));

/** 매달 25일, 매월 말일, 매달 마지막 금요일, 월말마다 */
const monthly = oneOf(
  rule([EVERY_MONTH, dayInMonth], repeatOnDayInMonth),
  rule([dayInMonth, '마다'], (day) => (typeof day === 'number' && day > 0 ? null : repeatOnDayInMonth(day))),
  rule(['월말마다|매달 월말|매월 월말'], () => repeatOnDayInMonth(-1)),
);

export const repeat = oneOf(monthly, periodic, onWeekdays, dailyAtDayPart);
