// Finds the longest phrase at each word, from left to right.
import type { Meaning, Phrase } from './expressions';
import type { Pattern } from './pattern';
import type { Token } from './tokenizer';

/** Symbols that make one word of what is on both sides: `2.4.1`, `555-0134`, `notes_today`. */
const INFIX_SYMBOLS = new Set("./\\-_:'@&+=*^~#");
/** Symbols that make a quantity or a name of what they touch: `$5`, `5%`. */
const AFFIX_SYMBOLS = new Set('$€£₩%°#_/\\');
/** "내일오후3시" is two phrases with no space between them. */
const MAX_JOINED_PHRASE_COUNT = 4;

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

function startsWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  if (!token || !previous || token.hasSpaceBefore) return true;
  // Korean is often typed with no space before a number: "치과3시".
  if (token.type === 'number' && previous.type === 'syllable') return true;
  return !continuesWord(token, previous, previous.hasSpaceBefore ? undefined : tokens[index - 2]);
}

function endsWord(tokens: readonly Token[], endIndex: number): boolean {
  const last = tokens[endIndex - 1];
  const next = tokens[endIndex];
  if (!last || !next || next.hasSpaceBefore) return true;
  const beyond = tokens[endIndex + 1];
  return !continuesWord(last, next, beyond?.hasSpaceBefore ? undefined : beyond);
}

/** A date that needs support from its context ("일", "2.5") is more likely the rest of an ordinary word. */
function isJoinable({ kind, expression }: Phrase): boolean {
  return kind === 'time' || !expression?.requires;
}

/** Returns the longest phrase at `index` that ends a word, or that reaches a word's end through further phrases. */
function readPhrases(grammar: Pattern<Meaning>, tokens: readonly Token[], index: number, maxCount: number): Phrase[] {
  const matches = grammar.match(tokens, index);
  if (matches.length === 0) return [];
  let failedEnd = -1;
  for (const { value, end } of [...matches].sort((a, b) => b.end - a.end)) {
    if (end === failedEnd) continue;
    const phrase = {
      ...value,
      firstIndex: index,
      endIndex: end,
      start: tokens[index]?.start ?? 0,
      end: tokens[end - 1]?.end ?? 0,
    };
    if (endsWord(tokens, end)) return [phrase];
    const canJoin = maxCount > 1 && (tokens[end - 1]?.type !== 'number' || tokens[end]?.text === '@');
    const joinedPhrases = canJoin ? readPhrases(grammar, tokens, end, maxCount - 1) : [];
    if (joinedPhrases.length > 0 && joinedPhrases.every(isJoinable)) return [phrase, ...joinedPhrases];
    failedEnd = end;
  }
  return [];
}

export function scanPhrases(grammar: Pattern<Meaning>, tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const found = startsWord(tokens, index) ? readPhrases(grammar, tokens, index, MAX_JOINED_PHRASE_COUNT) : [];
    phrases.push(...found);
    index = found.at(-1)?.endIndex ?? index + 1;
  }
  return phrases;
}
