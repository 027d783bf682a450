// Adds the particles, which leave the title with their phrase.
import { EXCLUDED, type Meaning } from '@/domain/parser/expressions';
import { noSpace, notBefore } from '@/domain/parser/guards';
import { lexicon, oneOf, optional, rule } from '@/domain/parser/pattern';
import { date } from './dates';
import { exclusion } from './exclusions';
import { repeat } from './repeats';
import { time } from './times';

type Particle = Pick<Meaning, 'hasMarker' | 'isEndDate'>;

const MARKER: Particle = { hasMarker: true };
const END_MARKER: Particle = { hasMarker: true, isEndDate: true };

const caseParticle = lexicon({
  '에|엔|에는|에도|에만|부터|부터는|부턴': MARKER,
  '까지|까진|까지는|까지만|까지로': END_MARKER,
});

/** 쯤, 경에, 전까지, 중으로 */
const qualifier = oneOf(
  lexicon({
    '쯤|즈음|무렵|때|때쯤|중으로|안에|안으로|내로|내에|이내로|이후|이후로|넘어서|전에|이전에': MARKER,
    '전까지|이전까지': END_MARKER,
  }),
  rule(['중|날|경|정도|전후', notBefore('잡|좀')], () => MARKER),
  rule([noSpace, '께|내'], () => MARKER),
);

const particle = oneOf<Particle>(
  caseParticle,
  rule([qualifier, optional(caseParticle), '[는|은|으로]'], (first, second) => second ?? first),
  // These follow any noun, so they do not show that an ambiguous word is a date.
  rule([noSpace, '은|는|도|만|로|으로|엔|마다|씩'], () => ({})),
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
