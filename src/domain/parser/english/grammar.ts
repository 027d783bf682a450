// Adds the prepositions, which leave the title with their phrase.
import { addCondition, isBesidePhrase, type Context } from '@/domain/parser/context';
import { EXCLUDED, type DateExpression, type Meaning } from '@/domain/parser/expressions';
import { after, negate, notBefore } from '@/domain/parser/guards';
import { lexicon, literal, oneOf, optional, rule, sequence } from '@/domain/parser/pattern';
import { date, dateRange, relativeDay } from './dates';
import { exclusion } from './exclusions';
import { repeat } from './repeats';
import { time } from './times';
import { dayPart, endsClause, notAfterVisitVerb, notProposing } from './words';

/** A `general` preposition comes before any noun, so it does not show that an ambiguous word is a date or time. */
type Preposition = 'temporal' | 'general' | 'until' | 'from';

const datePreposition = lexicon<Preposition>({
  'on|by|before|due|due on|due by|due:|due before|due for|no later than|on or before|around|@': 'temporal',
  'sometime|some time|sometime on|starting|starting on|starting from|beginning|beginning on|effective': 'temporal',
  'for|to': 'general',
  'until|till|til|through': 'until',
  'from|as of|as from': 'from',
});

/** In "stop by tomorrow" and "put the heating on tonight" the preposition belongs to the verb. */
const particleOfVerb = oneOf(
  rule([negate(notAfterVisitVerb), 'by|around'], () => true),
  rule([after('you|be|anyone'), 'around'], () => true),
  rule([after('talk|speak|listen|reply|write'), 'to', date], () => true),
  rule([after('put|turn|switch|try|work|log', 4), 'on', relativeDay], () => true),
);

const timePreposition = oneOf(
  lexicon<Preposition>({
    'at|@|before|after|until|till|til|around|at around|at about|at exactly|approx|~': 'temporal',
    'due|due at|due by|starting|starting at|no later than': 'temporal',
    'for|to|from': 'general',
  }),
  rule([notAfterVisitVerb, 'by|by around'], (): Preposition => 'temporal'),
  rule([notProposing, 'about'], (): Preposition => 'general'),
);

/** In "cake for Friday lunch" the preposition belongs to the noun. */
function isObjectOfPreposition(context: Context): boolean {
  return context.startsLine || endsClause(context);
}

function couldBePast(expression: DateExpression): boolean {
  if (expression.type === 'weekday') return !expression.modifier;
  return expression.type === 'dayInMonth' && !expression.monthOffset && !expression.yearOffset;
}

function qualifyDate(preposition: Preposition | undefined, expression: DateExpression): DateExpression {
  if (preposition === 'general') return addCondition(expression, isObjectOfPreposition);
  // "Notes from Monday" looks back, whereas "every day from Monday" and "from Monday, walk to work" name a start.
  if (preposition !== 'from' || !couldBePast(expression)) return expression;
  return addCondition(expression, (context) => context.startsLine || isBesidePhrase(context));
}

/** Friday's agenda, tomorrow morning's slides */
const possessive = rule([optional(dayPart), "'s"], () => true);

const datePhrase = oneOf<Meaning>(
  rule(['[from|on]', dateRange], (expression) => ({ kind: 'date', expression })),
  rule(
    [optional(sequence(notBefore(particleOfVerb), datePreposition)), date, optional(possessive)],
    (preposition, expression, isPossessive) => {
      if (isPossessive) return EXCLUDED;
      const hasMarker = preposition !== undefined && preposition !== 'general';
      return {
        kind: 'date',
        expression: qualifyDate(preposition, expression),
        hasMarker,
        isEndDate: preposition === 'until',
      };
    },
  ),
);

const timePhrase = rule([optional(timePreposition), time], (preposition, expression): Meaning => ({
  kind: 'time',
  expression:
    preposition === 'general'
      ? addCondition(expression, (context) => isObjectOfPreposition(context) || isBesidePhrase(context))
      : expression,
  hasMarker: preposition === 'temporal',
}));

const repeatPhrase = rule(
  [optional(literal('on|by|due|due on|repeat|repeats|repeating')), repeat],
  (hasMarker, expression): Meaning => ({ kind: 'repeat', expression, hasMarker }),
);

export const englishGrammar = oneOf(repeatPhrase, datePhrase, timePhrase, exclusion);
