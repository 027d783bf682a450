import { createWordSet, isWholeLine, type Context } from '@/domain/parser/context';
import type { DayPart } from '@/domain/parser/expressions';
import { CLAUSE_LENGTH, noSpace, notAfter } from '@/domain/parser/guards';
import { lexicon, oneOf, sequence, type Guard } from '@/domain/parser/pattern';

export const fullWeekday = lexicon<number>({
  sunday: 0,
  monday: 1,
  'tuesday|teusday|tusday|tuseday': 2,
  'wednesday|wensday|wendsday|wednsday|wedensday|wendesday|wednesay': 3,
  'thursday|thurday|thrusday|thursay|thusday': 4,
  'friday|firday|fridy': 5,
  'saturday|saterday|satuday|saturady': 6,
});

/** These are also ordinary words. */
export const homonymWeekday = lexicon<number>({ sun: 0, wed: 3, sat: 6 });
export const shortWeekday = lexicon<number>({ mon: 1, 'tue|tues': 2, weds: 3, 'thu|thur|thurs': 4, fri: 5 });

const abbreviatedWeekday = oneOf(shortWeekday, homonymWeekday);
export const weekday = oneOf(fullWeekday, abbreviatedWeekday, sequence(abbreviatedWeekday, noSpace, '.'));

export const pluralWeekday = lexicon<number>({
  sundays: 0,
  mondays: 1,
  tuesdays: 2,
  wednesdays: 3,
  thursdays: 4,
  fridays: 5,
  saturdays: 6,
});

const shortMonth = lexicon<number>({
  jan: 1,
  feb: 2,
  mar: 3,
  apr: 4,
  jun: 6,
  jul: 7,
  aug: 8,
  'sep|sept': 9,
  oct: 10,
  nov: 11,
  dec: 12,
});

export const monthName = oneOf(
  lexicon<number>({
    'january|janurary': 1,
    'february|febuary|feburary': 2,
    march: 3,
    april: 4,
    may: 5,
    june: 6,
    july: 7,
    august: 8,
    september: 9,
    october: 10,
    november: 11,
    december: 12,
  }),
  shortMonth,
  sequence(shortMonth, noSpace, '.'),
);

export const dayPart = lexicon<DayPart>({
  'early morning|mid-morning|mid morning|morning|morn': 'morning',
  'lunchtime|lunch time': 'midday',
  'afternoon|mid-afternoon|mid afternoon|arvo': 'afternoon',
  'evening|eve': 'evening',
  'night|nite': 'night',
});

export const RANGE_WORDS = '-|~|to|till|til|until|through|thru';

/** In "move the call from 3pm to 5pm" the two times are not a range. */
export const notRescheduling = notAfter(
  'move|moved|moving|reschedule|rescheduled|push|pushed|shift|change|changed|postpone|switch|bump',
  CLAUSE_LENGTH,
);

/** Prepositions, conjunctions, pronouns, linking verbs and sentence adverbs: no number or date modifies these. */
const FUNCTION_WORDS = createWordSet(
  'with|w|without|in|at|on|for|to|from|by|near|via|about|re|regarding|before|after|until|till|over|outside|inside|downtown|' +
    'and|or|but|so|then|if|unless|because|when|while|instead|please|pls|i|we|@|&|(|' +
    'you|he|she|they|it|the|is|will|would|should|works|sounds|suits|here|there|around|as|since|though|too|again|only|already|' +
    'anyway|maybe|probably|hopefully|apparently|unfortunately|actually|definitely|ok|okay|yeah|no|thanks|thx|lol|tbh|btw',
);

export const beforeNoun: Guard = (tokens, index) =>
  tokens[index]?.type === 'word' && !FUNCTION_WORDS.has(tokens[index].text);

export const afterNoun: Guard = (tokens, index) => beforeNoun(tokens, index - 1);

/** "How about Friday" proposes a day, whereas "ask about Friday" names a topic. */
export const notProposing = notAfter('how|what');

/** In "drop by at 5" the "by" belongs to the verb. */
export const notAfterVisitVerb = notAfter('stop|drop|swing|pop|come');

export const DETERMINERS = createWordSet("the|a|an|my|our|your|his|their|'s|some|good");

/** Returns whether no noun follows that the phrase could modify or count. */
export function endsClause({ endsLine, isBeforePunctuation, nextKind, nextWord }: Context): boolean {
  return endsLine || isBeforePunctuation || nextKind !== undefined || FUNCTION_WORDS.has(nextWord);
}

/** The condition for a name that can also modify a noun: "on Christmas Eve", but not "for Christmas dinner". */
export function isMarkedClause(context: Context): boolean {
  return isWholeLine(context) || (context.hasMarker && (context.startsLine || endsClause(context)));
}

/** The condition for a bare hour or ordinal: "at 9", "the 22nd". */
export function isNotQuantity(context: Context): boolean {
  return endsClause(context) || context.previousKind !== undefined;
}
