// Adds the particles, which leave the title with their phrase.
import { EXCLUDED, type Meaning } from '@/domain/parser/expressions';
import { before, noSpace, notBefore } from '@/domain/parser/guards';
import { lexicon, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { date } from './dates';
import { exclusion } from './exclusions';
import { repeat } from './repeats';
import { time } from './times';

type Particle = Pick<Meaning, 'hasMarker' | 'isEndDate'>;

const MARKER: Particle = { hasMarker: true };
const END_MARKER: Particle = { hasMarker: true, isEndDate: true };

const caseParticle = lexicon({
  '에|엔|에는|에도|에만|부터|부터는|부터도|부턴|자로|부로': MARKER,
  '까지|까진|까지는|까지만|까지도|까지로': END_MARKER,
});

/** 쯤, 경에, 전까지, 중으로 */
const qualifier = oneOf(
  lexicon({
    '쯤|즈음|무렵|때|때쯤|중으로|안에|안으로|내로|내에|이내로|이후|이후로|넘어|넘어서|지나서|전에|이전에': MARKER,
    '전까지|이전까지': END_MARKER,
  }),
  rule(['중|날|경|정도|전후', notBefore('잡|좀')], () => MARKER),
  rule([noSpace, '께|내'], () => MARKER),
);

const timeParticle = oneOf<Particle>(
  caseParticle,
  rule([qualifier, optional(caseParticle), '[는|은|으로]'], (first, second) => second ?? first),
);

/** 마감은 금요일입니다, 내일까지예요 */
const COPULA =
  '입니다|입니까|이에요|이예요|예요|에요|이요|요|이야|야|이다|임|이죠|죠|이지|이고|이며|이니|이니까|니까|이라서|라서|이래|이래요|인가요|이네요';

/** "내일이 마감" says when something is. "월요일이 싫다" does not. */
const beforeSchedulePredicate = before(
  '마감|기한|만기|시험|생일|생신|발표|면접|예정|좋|어때|어떠|어떨|괜찮|편하|편해|가능',
);

const particle = oneOf<Particle>(
  timeParticle,
  sequence(timeParticle, noSpace, COPULA),
  // These follow any noun, so they do not show that an ambiguous word is a date.
  rule([noSpace, `은|는|은요|는요|도|만|로|으로|엔|씩|${COPULA}`], () => ({})),
  rule([noSpace, '이|가', beforeSchedulePredicate], () => ({})),
  rule(['마다'], () => ({})),
);

/** These make a noun of the phrase, which then stays in the title: "화요일의 회의", "12월 24일자 신문". */
const nounEnding = rule(
  [noSpace, '의|이|가|을|를|과|와|이랑|랑|보다|처럼|자|치|분|용|인|이라|인데|이면|까지인|까지의'],
  () => 'noun',
);

const meaning = oneOf<Meaning>(
  rule([repeat], (expression) => ({ kind: 'repeat', expression })),
  rule([date], (expression) => ({ kind: 'date', expression })),
  rule([time], (expression) => ({ kind: 'time', expression })),
  exclusion,
);

export const koreanGrammar = rule(
  [meaning, oneOf<Particle | 'noun' | undefined>(optional(particle), nounEnding)],
  (phrase, ending): Meaning => {
    if (ending === 'noun') return EXCLUDED;
    return ending ? { ...phrase, ...ending } : phrase;
  },
);
