import { getWeekdayRange, repeatEvery, repeatOnDayInMonth, repeatOnWeekdays } from '@/domain/parser/builders';
import { isBeforeTime } from '@/domain/parser/context';
import { LAST, type Duration, type RepeatExpression } from '@/domain/parser/expressions';
import { notBefore } from '@/domain/parser/guards';
import { lexicon, list, oneOf, rule, sequence } from '@/domain/parser/pattern';
import { duration } from './durations';
import { dayInMonth } from './months';
import { dayPart, loneWeekdayInitial, weekday, weekdayInitial } from './words';

export const EVERY_MONTH = '매달|매월|달마다|다달이|매 달|매 월|한 달에 한 번';
const ONCE = '한 번|한 번씩|1번|1번씩|1회|1회씩';

const LIST_SEPARATORS = '[,|/|·|ㆍ|.|&|과|와|이랑|랑|하고|및|그리고]';
const WEEKDAYS = [1, 2, 3, 4, 5];

const anyWeekday = oneOf(weekday, weekdayInitial);

const namedGroup = oneOf<number[]>(
  rule([weekday], (day) => [day]),
  rule([anyWeekday, '~|-|부터|에서', anyWeekday, '[까지]'], getWeekdayRange),
  lexicon({ '평일|주중': WEEKDAYS, 주말: [6, 0] }),
);

/** 월수금, 화, 목요일. Alone, 일 means "work". */
const initials = oneOf<number[]>(
  rule([list(weekdayInitial, LIST_SEPARATORS, 7), '[요일]'], (days) => (days.length > 1 ? days : null)),
  rule([loneWeekdayInitial], (day) => (day === 0 ? null : [day])),
);

/** 월요일과 수요일, 월~금, 월수금 */
export const weekdayList = oneOf(
  rule([list(namedGroup, LIST_SEPARATORS, 7)], (groups) => groups.flat()),
  initials,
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
  sequence('[매]', duration, '마다|간격으로|간격|주기로'),
  sequence(duration, '에', ONCE),
  sequence(notBefore('매일'), '매', duration),
);

/** 매주, 매주 화요일, 격주 금요일 */
const periodic = oneOf(
  rule([everyPeriod], (period) => repeatEvery(period)),
  rule([everyPeriod, weekdayList], (period, days) =>
    period.days === 1 && days.length === 1 ? null : repeatEvery(period, days),
  ),
  rule([weekdayList, '격주|격주로'], (days) => repeatEvery({ days: 14 }, days)),
);

/** 화요일마다, 평일마다, 평일 매일, 월수금 7시 */
const onWeekdays = oneOf<RepeatExpression>(
  rule(['[매]', weekdayList, '마다|날마다|매일|에 매일|에는 매일|엔 매일|매주'], repeatOnWeekdays),
  rule(['매|모든|각', namedGroup], repeatOnWeekdays),
  rule([weekdayList, dayPart, '마다'], (days, part) => ({ ...repeatOnWeekdays(days), dayPart: part })),
  rule([notBefore('금일|월일|일일|금월'), oneOf(initials, lexicon({ '평일|월~금|월-금': WEEKDAYS }))], (days) =>
    days.length > 1 ? { ...repeatOnWeekdays(days), requires: isBeforeTime } : null,
  ),
);

/** 아침마다, 매 아침 */
const dailyAtDayPart = rule(
  [oneOf(sequence('[매일]', dayPart, '마다'), sequence('매', dayPart))],
  (part): RepeatExpression => ({ repeat: { kind: 'daily' }, dayPart: part }),
);

/** 매달 25일, 매월 말일, 매달 마지막 금요일, 월말마다 */
const monthly = oneOf(
  rule([EVERY_MONTH, dayInMonth], repeatOnDayInMonth),
  rule([dayInMonth, '마다'], (day) => (typeof day === 'number' && day > 0 ? null : repeatOnDayInMonth(day))),
  rule(['월말마다|매달 월말|매월 월말'], () => repeatOnDayInMonth(LAST)),
);

export const repeat = oneOf(monthly, periodic, onWeekdays, dailyAtDayPart);
