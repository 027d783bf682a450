// Adds the prepositions, which leave the title with their phrase.
import { isBesidePhrase } from '@/domain/parser/context';
import type { Meaning } from '@/domain/parser/expressions';
import { lexicon, literal, oneOf, optional, rule } from '@/domain/parser/pattern';
import { date } from './dates';
import { exclusion } from './exclusions';
import { repeat } from './repeats';
import { time } from './times';

const datePreposition = lexicon({
  'on|by|before|due|due on|due by|due:|due before|no later than|on or before|sometime|some time|sometime on|around|@':
    'on',
  'starting|starting on|starting from|beginning|beginning on|effective': 'on',
  'for|to|due for': 'for',
  'until|till|til|through': 'until',
  from: 'from',
});

const timePreposition = literal(
  'at|@|by|for|to|from|before|after|until|till|til|around|about|at around|at about|by around|at exactly|approx|~|' +
    'due|due at|due by|starting|starting at|no later than',
);

const datePhrase = rule([optional(datePreposition), date], (preposition, expression): Meaning => {
  // "Notes from Monday" looks back, whereas "every day from Monday" names a start.
  const looksBack = preposition === 'from' && expression.type !== 'offset' && expression.type !== 'week';
  return {
    kind: 'date',
    expression: looksBack ? { ...expression, requires: isBesidePhrase } : expression,
    // "For" and "to" come before any noun, so they do not show that an ambiguous word is a date.
    hasMarker: preposition !== undefined && preposition !== 'for',
    isEndDate: preposition === 'until',
  };
});

const timePhrase = rule([optional(timePreposition), time], (hasMarker, expression): Meaning => ({
  kind: 'time',
  expression,
  hasMarker,
}));

const repeatPhrase = rule(
  [optional(literal('on|due|due on|repeat|repeats|repeating')), repeat],
  (hasMarker, expression): Meaning => ({ kind: 'repeat', expression, hasMarker }),
);

export const englishGrammar = oneOf(repeatPhrase, datePhrase, timePhrase, exclusion);
