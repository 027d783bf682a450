// Adds the particles, which leave the title with their phrase.
import type { Meaning } from '@/domain/parser/expressions';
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

const meaning = oneOf<Meaning>(
  rule([repeat], (expression) => ({ kind: 'repeat', expression })),
  rule([date], (expression) => ({ kind: 'date', expression })),
  rule([time], (expression) => ({ kind: 'time', expression })),
);

export const koreanGrammar = oneOf<Meaning>(
  rule([meaning, optional(particle)], (phrase, ending) => ({ ...phrase, ...ending })),
  rule([exclusion, optional(particle)], (excluded) => excluded),
);
