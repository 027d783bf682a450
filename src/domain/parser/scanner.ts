// Finds the longest phrase at each word, from left to right.
import type { Meaning, Phrase } from './expressions';
import type { Match, Matcher } from './matching/matcher';
import type { Token } from './tokenizer';

/** Symbols that make one word of what is on both sides: `2.4.1`, `555-0134`, `notes_today`. */
const INFIX_SYMBOLS = new Set("./\\-_:'@&+=*^~#");
/** Symbols that make a quantity or a name of what they touch: `$5`, `5%`. */
const AFFIX_SYMBOLS = new Set('$€£₩%°#_/\\');

function isAlphanumeric(token: Token | undefined): token is Token {
  return token !== undefined && token.type !== 'symbol' && token.type !== 'tag';
}

/** Returns whether `neighbour`, which touches a phrase's `edge` token, continues the word. `beyond` touches `neighbour`. */
function continuesWord(edge: Token, neighbour: Token, beyond: Token | undefined): boolean {
  if (neighbour.type !== 'symbol') return neighbour.type !== 'tag';
  if (AFFIX_SYMBOLS.has(neighbour.text)) return true;
  if (!isAlphanumeric(beyond)) return false;
  if (edge.type === 'number' && beyond.type === 'number')
    return neighbour.text === ',' || INFIX_SYMBOLS.has(neighbour.text);
  return neighbour.text !== ':' && INFIX_SYMBOLS.has(neighbour.text);
}

/** Returns whether `token`, which is `tokens[index]` and has no space before it, starts a word all the same. */
function startsAttachedWord(tokens: readonly Token[], index: number, token: Token): boolean {
  const previous = tokens[index - 1];
  if (!previous) return true;
  // Korean is often typed with no space before a number: "치과3시".
  if (previous.type === 'syllable') return token.type === 'number';
  return !continuesWord(token, previous, previous.hasSpaceBefore ? undefined : tokens[index - 2]);
}

function endsWord(tokens: readonly Token[], endIndex: number): boolean {
  const next = tokens[endIndex];
  if (!next || next.hasSpaceBefore) return true;
  const last = tokens[endIndex - 1];
  const beyond = tokens[endIndex + 1];
  return !last || !continuesWord(last, next, beyond?.hasSpaceBefore ? undefined : beyond);
}

/** A date that needs support from its context ("일", "2.5") is more likely the rest of an ordinary word. */
function isJoinable({ kind, expression }: Meaning): boolean {
  return kind === 'time' || !expression?.requires;
}

/** Returns the phrase that is joined to the end of `match` with no space, as 3시 is to 내일 in "내일3시". */
function findJoinedMatch(
  matcher: Matcher<Meaning>,
  tokens: readonly Token[],
  { end }: Match<Meaning>,
): Match<Meaning> | undefined {
  // In "June 5pm" the 5 is not the end of a date.
  if (tokens[end - 1]?.type === 'number' && tokens[end]?.text !== '@') return undefined;
  const match = matcher(tokens, end);
  return match && isJoinable(match.value) ? match : undefined;
}

function createPhrase(tokens: readonly Token[], firstIndex: number, { value, end: endIndex }: Match<Meaning>): Phrase {
  const { kind, expression, hasMarker, isEndDate } = value;
  const start = tokens[firstIndex]?.start ?? 0;
  const end = tokens[endIndex - 1]?.end ?? 0;
  return { kind, expression, hasMarker, isEndDate, firstIndex, endIndex, start, end, resolvedDate: null } as Phrase;
}

/**
 * Appends the phrases from `start` to the end of a word, if there are any. `longestMatch` starts at `start`.
 * Returns the index at which to go on.
 */
function readPhrases(
  matcher: Matcher<Meaning>,
  tokens: readonly Token[],
  start: number,
  longestMatch: Match<Meaning>,
  phrases: Phrase[],
): number {
  const phraseCount = phrases.length;
  let index = start;
  let match: Match<Meaning> | undefined = longestMatch;
  while (match) {
    if (endsWord(tokens, match.end)) {
      phrases.push(createPhrase(tokens, index, match));
      return match.end;
    }
    const joinedMatch = findJoinedMatch(matcher, tokens, match);
    if (joinedMatch) {
      phrases.push(createPhrase(tokens, index, match));
      index = match.end;
    }
    // A shorter match may end a word: 3시 in "3시 반찬".
    match = joinedMatch ?? matcher(tokens, index, match.end - 1);
  }
  phrases.length = phraseCount;
  return index + 1;
}

export function scanPhrases(matcher: Matcher<Meaning>, tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const startsWord = token.hasSpaceBefore || startsAttachedWord(tokens, index, token);
    const match = startsWord && matcher(tokens, index);
    index = match ? readPhrases(matcher, tokens, index, match, phrases) : index + 1;
  }
  return phrases;
}
