// Phrases that contain a date word but stay in the title, whole.
import { EXCLUDED, type Meaning } from '@/domain/parser/expressions';
import { integer, numericDate } from '@/domain/parser/numeric';
import { list, literal, oneOf, optional, rule, type Pattern } from '@/domain/parser/pattern';
import { duration } from './durations';
import { date } from './dates';
import { calendarDate, dayInMonth, weekOfMonth } from './months';
import { EVERY_MONTH, everyPeriod, weekdayList } from './repeats';
import { weekday } from './words';

const exclude = (): Meaning => EXCLUDED;

const name = literal(
  '오늘날|매일 경제|매일 유업|매일 신문|내일 배움 카드|내일로 티켓|내일로 패스|내일로 여행|내일로 예매|아침 저녁|아침 점심 저녁|밤낮|13일의 금요일|불타는 금요일',
);

const pastDate = oneOf(
  rule(['어제|어젯밤|그제|그저께|엊그제'], exclude),
  rule(
    [
      '지난|저번|지지난|작년|재작년|음력',
      '[주|달|해]',
      oneOf<unknown>(weekday, calendarDate, dayInMonth, literal('주말')),
    ],
    exclude,
  ),
  rule([duration, '전'], exclude),
);

/** 내일 말고 모레 */
const rejectedDate = rule([date, '말고|빼고|제외|제외하고|아니고|이 아니라|가 아니라'], exclude);

/** 3/4 박자, 2시 방향, 9시 뉴스 */
const numberInName = oneOf(
  rule([numericDate, '박자|확률|지분|조각|토막|가격|남은'], exclude),
  rule([integer(1, 12), '시 방향|시 뉴스'], exclude),
);

/** 2박 3일, 3일 동안 */
const lengthOfTime = oneOf(
  rule([integer(1, 99), '박', integer(1, 99), '일'], exclude),
  rule([duration, '동안|간'], exclude),
);

/** 매년, 2개월마다, 매달 첫째 월요일, 매월 1일과 15일 */
const unsupportedRepeat = oneOf(
  rule([everyPeriod], exclude),
  rule([everyPeriod, weekdayList], (_period, days) => (days.length > 1 ? EXCLUDED : null)),
  rule(
    [EVERY_MONTH, optional(rule(['첫째|둘째|셋째', '[주]', '[,]'], exclude)), list(dayInMonth, ',|과|와|이랑|하고', 4)],
    exclude,
  ),
  rule([dayInMonth, '마다'], exclude),
);

export const exclusion: Pattern<Meaning> = oneOf(
  rule([name], exclude),
  pastDate,
  rejectedDate,
  numberInName,
  rule([weekOfMonth], exclude),
  lengthOfTime,
  unsupportedRepeat,
);
