import { createClock, getRangeStart } from '@/domain/parser/builders';
import { isAfterDay, isBesidePhrase, isWholeLine } from '@/domain/parser/context';
import type { ClockTime } from '@/domain/parser/expressions';
import { noSpace } from '@/domain/parser/guards';
import { colonClock, digitHour } from '@/domain/parser/numeric';
import { oneOf, rule } from '@/domain/parser/pattern';
import { clockWithMeridiem, hour, looseClock, oClock } from './clock';
import { endsClause, notRescheduling, RANGE_WORDS } from './words';

const exactClock = oneOf(
  clockWithMeridiem,
  colonClock,
  oClock,
  rule(['noon'], (): ClockTime => ({ hour: 12, minute: 0, meridiem: 'pm' })),
);
const rangeBound = oneOf(exactClock, hour, looseClock);

/** 3-5pm, from 9:30 to 11, between 3 and 5. The start is the due time. */
export const timeRange = oneOf(
  rule([notRescheduling, '[from]', oneOf(exactClock, digitHour, looseClock), RANGE_WORDS, exactClock], getRangeStart),
  rule([notRescheduling, '[from]', exactClock, RANGE_WORDS, hour], (start, end) => ({
    ...getRangeStart(start, end),
    requires: endsClause,
  })),
  rule(['between', rangeBound, 'and|-', exactClock], getRangeStart),
  rule([notRescheduling, 'from|between|at', hour, `${RANGE_WORDS}|and`, oneOf(hour, exactClock)], (start, end) => ({
    ...getRangeStart(start, end),
    requires: (context) => end.meridiem !== undefined || isBesidePhrase(context) || isWholeLine(context),
  })),
  rule([digitHour, noSpace, '-', noSpace, digitHour], (start, end) =>
    start.hour <= 12 && end.hour <= 12
      ? createClock(start, (context) => isAfterDay(context) && endsClause(context))
      : null,
  ),
);
