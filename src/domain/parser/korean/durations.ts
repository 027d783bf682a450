import { scaleDuration, sumDurations } from '@/domain/parser/builders';
import type { Duration } from '@/domain/parser/expressions';
import { notBefore } from '@/domain/parser/guards';
import { decimal, integer } from '@/domain/parser/numeric';
import { lexicon, list, literal, oneOf, optional, rule } from '@/domain/parser/pattern';
import { nativeNumber, sinoNumber } from './numbers';

const sinoUnit = lexicon<Duration>({
  초: { minutes: 1 / 60 },
  분: { minutes: 1 },
  시간: { minutes: 60 },
  일: { days: 1 },
  영업일: { businessDays: 1 },
  '주|주일': { days: 7 },
  '개월|달': { months: 1 },
  년: { months: 12 },
});
const nativeUnit = lexicon<Duration>({
  시간: { minutes: 60 },
  '주|주일': { days: 7 },
  달: { months: 1 },
  해: { months: 12 },
});

const dayCount = lexicon({
  하루: 1,
  이틀: 2,
  사흘: 3,
  나흘: 4,
  닷새: 5,
  엿새: 6,
  이레: 7,
  여드레: 8,
  아흐레: 9,
  열흘: 10,
  보름: 15,
  스무날: 20,
});
const half = optional(lexicon<number>({ 반: 0.5 }));

const amountAndUnit = oneOf<Duration>(
  rule(
    [
      oneOf(
        decimal,
        sinoNumber,
        rule([decimal, '~|-', decimal], (first) => first),
      ),
      sinoUnit,
      half,
    ],
    (amount, unit, extra = 0) => scaleDuration(unit, amount + extra),
  ),
  rule([oneOf(nativeNumber, lexicon({ 한두: 1, 두세: 2, 서너: 3 })), nativeUnit, half], (amount, unit, extra = 0) =>
    scaleDuration(unit, amount + extra),
  ),
  rule([dayCount], (days) => ({ days })),
  lexicon({ '반 시간': { minutes: 30 }, '반 년': { months: 6 } }),
);

/** 3일, 사흘, 한 시간 반, 1시간 30분 */
export const duration = rule([list(amountAndUnit, '[하고]', 3)], sumDurations);

const afterOrWithin = oneOf(
  literal('후|뒤|이후|있다가|있다|이따|이따가|안에|안으로|이내|내에|내로'),
  rule(['[이|가]', '지나|지나서|지나고|지나고 나서|지나면|지난 후|지난 뒤|지난 다음|경과 후'], () => true),
  // In "22일 내 생일" it means "my".
  rule(['내', notBefore('생일|방|차|집|거|꺼|것|친구|동생')], () => true),
);

/** 3일 후, 한 시간쯤 뒤, 3주 안에 */
export const offset = oneOf<Duration>(
  rule(['[지금부터|지금으로부터|앞으로|한|대략]', duration, '[쯤|정도|만]', afterOrWithin], (value) => value),
  rule(['영업일 기준|영업일 기준으로', integer(1, 99), '일', afterOrWithin], (businessDays) => ({ businessDays })),
);
