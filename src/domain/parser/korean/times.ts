import { MINUTES_PER_DAY } from '@/domain/calendar';
import { createClock, createTimeOffset, getRangeStart, MIDNIGHT, NOON } from '@/domain/parser/builders';
import { isAfterDay, isMarkedOrBesidePhrase, isWholeLine, type Context } from '@/domain/parser/context';
import { type ClockTime, type DayPart, type TimeExpression } from '@/domain/parser/expressions';
import { before, noSpace, notBefore } from '@/domain/parser/guards';
import { colonClock, colonTime, digitHour, integer, twoDigitMinute } from '@/domain/parser/numeric';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { offset } from './durations';
import { nativeNumber, sinoNumber } from './numbers';
import { createNextWordTest, dayPart } from './words';

const isBeforeMealWord = createNextWordTest(
  '메뉴|먹|식사|밥|도시락|준비|만들|차리|차려|재료|반찬|값|거리|사기|사주|뭐|굶',
);

const isBeforeCompoundNoun = createNextWordTest('배송|반차');

/** 자정 is also "self-cleansing". */
const isBeforeSelfCleansingNoun = createNextWordTest('작용|능력|노력|기능');

const hourNumber = oneOf<ClockTime>(
  digitHour,
  rule([nativeNumber], (hour) => (hour <= 24 ? { hour, minute: 0 } : null)),
  // Hours up to 12 are said in native numbers. 일시 and 구시 are other words.
  rule([sinoNumber], (hour) => (hour > 12 && hour <= 24 ? { hour, minute: 0 } : null)),
  lexicon({ 영: { hour: 0, minute: 0 } }),
);

const minuteCount = rule([oneOf(integer(0, 59), sinoNumber), '분'], (minute) => (minute < 60 ? minute : null));

const minutesBefore = rule([minuteCount, '전'], (count) => -count);

const minute = oneOf<number>(
  // "3시 10분 전에" is ten to three, whereas "3시 30분 전에" is before 3:30.
  rule([minutesBefore], (value) => (value > -30 ? value : null)),
  rule([minuteCount, optional(sequence(integer(0, 59), '초'))], (value) => value),
  minutesBefore,
  lexicon({ 반: 30, 정각: 0 }),
  sequence(noSpace, twoDigitMinute),
);

/** 3시, 3시 반, 다섯 시 십 분, 6시 10분 전 */
const spokenClock = rule([hourNumber, '시', optional(minute)], (clock, value = 0): ClockTime => ({
  ...clock,
  minute: value,
}));

const anyClock = oneOf(spokenClock, colonClock, sequence(colonClock, noSpace, '분'));

/** "24시 마트" is open all day. */
function isTimeAndNotOpeningHours(context: Context): boolean {
  return context.hasMarker || context.endsLine;
}

const clockTime = rule(['[이따|이따가|정각]', optional(dayPart), anyClock], (part, clock): TimeExpression =>
  createClock(clock, clock.hour === 24 && !part ? isTimeAndNotOpeningHours : undefined, part),
);

/** 한시 is also "temporary": "한시 지원금". */
const oneOClock = rule(['한시'], () =>
  createClock({ hour: 1, minute: 0 }, (context) => isMarkedOrBesidePhrase(context) || context.endsLine),
);

const meridiem = lexicon({ am: 'am', pm: 'pm' });

/** 3pm에. Without a particle it is English. */
const clockWithMeridiem = rule([oneOf(digitHour, colonClock), meridiem, before('에|까지|부터|쯤')], (clock, half) =>
  createClock({ ...clock, meridiem: half }),
);

/** PM 3시, AM 9:30 */
const clockAfterMeridiem = rule([meridiem, anyClock], (half, clock) => createClock({ ...clock, meridiem: half }));

const MERIDIEMS: Partial<Record<DayPart, 'am' | 'pm'>> = { morning: 'am', afternoon: 'pm', evening: 'pm' };

/** 3시부터 5시까지, 오후 2~4시. The start is the due time. */
const timeRange = oneOf(
  rule([optional(dayPart), anyClock, '부터|~|-', optional(dayPart), anyClock], createRangeStart),
  rule([optional(dayPart), anyClock, '에서', optional(dayPart), anyClock, '까지|사이'], createRangeStart),
  rule([optional(dayPart), digitHour, '~|-', optional(dayPart), spokenClock], createRangeStart),
);

function createRangeStart(
  startPart: DayPart | undefined,
  start: ClockTime,
  endPart: DayPart | undefined,
  end: ClockTime,
): TimeExpression {
  const endMeridiem = !startPart && endPart ? MERIDIEMS[endPart] : undefined;
  return { ...getRangeStart(start, { ...end, meridiem: endMeridiem }), dayPart: startPart };
}

/** 아침, 점심 and 저녁 are also meals, and 밤 is also a chestnut. */
function isDayPartAndNotNoun(part: DayPart, context: Context): boolean {
  if (context.hasMarker || isWholeLine(context)) return true;
  const isMeal = part === 'morning' || part === 'midday' || part === 'evening';
  if (isAfterDay(context)) return !isBeforeCompoundNoun(context) && !(isMeal && isBeforeMealWord(context));
  return context.endsLine && (part === 'afternoon' || part === 'dawn');
}

/** In "오후 4시짜리 표" 오후 belongs to an hour that is not read. */
const notBeforeHour = notBefore(sequence(digitHour, '시', notBefore('간')));

const dayPartAlone = rule(['[이따|이따가]', dayPart, notBeforeHour], (part): TimeExpression => ({
  type: 'dayPart',
  dayPart: part,
  requires: (context) => isDayPartAndNotNoun(part, context),
}));

const namedTime = lexicon<TimeExpression>({
  '정오|낮 정오|정오 12시': {
    ...NOON,
    requires: (context) => isMarkedOrBesidePhrase(context) || context.startsLine || context.endsLine,
  },
  '자정|밤 자정': { ...MIDNIGHT, requires: (context) => context.hasMarker || !isBeforeSelfCleansingNoun(context) },
});

/** 내일 이 시간 */
const sameTime = rule(
  [lexicon({ 내일: 1, 모레: 2, '다음 주': 7 }), '이 시간|이맘때|같은 시간'],
  (days): TimeExpression => ({ type: 'offset', minutes: days * MINUTES_PER_DAY }),
);

export const time = oneOf<TimeExpression>(
  colonTime,
  oneOClock,
  clockTime,
  clockWithMeridiem,
  clockAfterMeridiem,
  timeRange,
  sameTime,
  namedTime,
  dayPartAlone,
  rule([offset], createTimeOffset),
);
