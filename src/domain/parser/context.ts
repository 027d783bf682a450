// Decides whether a phrase with a second meaning ("sat", "at 3", "저녁") counts where it stands.
import type { Phrase } from './expressions';
import type { Token } from './tokenizer';

export interface Context {
  hasMarker: boolean;
  /** Tags and punctuation do not count as text for `startsLine` and `endsLine`. */
  startsLine: boolean;
  endsLine: boolean;
  isBeforePunctuation: boolean;
  /** The kinds of the recognised phrases directly before and after this one. */
  previousKind?: Phrase['kind'];
  nextKind?: Phrase['kind'];
  /** Empty if no token is there. */
  previousWord: string;
  nextWord: string;
}

export type Condition = (context: Context) => boolean;

const CLAUSE_PUNCTUATION = new Set('.,;:!?)]-…。、');
const MAX_SYLLABLE_COUNT = 8;
/** A phrase that fails can take the support from its neighbour, and that one from the next. */
const PASS_COUNT = 3;

export function isBesidePhrase({ previousKind, nextKind }: Context): boolean {
  return previousKind !== undefined || nextKind !== undefined;
}

export function isMarkedOrBesidePhrase(context: Context): boolean {
  return context.hasMarker || isBesidePhrase(context);
}

export function isWholeLine({ startsLine, endsLine }: Context): boolean {
  return startsLine && endsLine;
}

export function isAfterDay({ previousKind }: Context): boolean {
  return previousKind === 'date' || previousKind === 'repeat';
}

export function isBeforeTime({ nextKind }: Context): boolean {
  return nextKind === 'time';
}

export function addCondition<Expression extends { requires?: Condition }>(
  expression: Expression,
  condition: Condition,
): Expression {
  const { requires } = expression;
  return { ...expression, requires: requires ? (context) => requires(context) && condition(context) : condition };
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split('|'));
}

export function isText({ type }: Token): boolean {
  return type !== 'symbol' && type !== 'tag';
}

export function hasTextBetween(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    const token = tokens[index];
    if (token && isText(token)) return true;
  }
  return false;
}

/** Returns whether only tags and punctuation are between the two phrases, which may be in either order. */
export function areAdjacent(tokens: readonly Token[], a: Phrase, b: Phrase): boolean {
  return !hasTextBetween(tokens, Math.min(a.endIndex, b.endIndex), Math.max(a.firstIndex, b.firstIndex));
}

/** Returns the text of `tokens[index]` together with the syllables that are attached to it in `direction`. */
function readWord(tokens: readonly Token[], index: number, direction: 1 | -1): string {
  let word = tokens[index]?.text ?? '';
  for (
    let current = index;
    tokens[current]?.type === 'syllable' && word.length < MAX_SYLLABLE_COUNT;
    current += direction
  ) {
    const neighbour = tokens[current + direction];
    if (neighbour?.type !== 'syllable' || tokens[Math.max(current, current + direction)]?.hasSpaceBefore) break;
    word = direction === 1 ? word + neighbour.text : neighbour.text + word;
  }
  return word;
}

function getContext(tokens: readonly Token[], phrase: Phrase, previous?: Phrase, next?: Phrase): Context {
  const hasTextBefore = hasTextBetween(tokens, previous?.endIndex ?? 0, phrase.firstIndex);
  const hasTextAfter = hasTextBetween(tokens, phrase.endIndex, next?.firstIndex ?? tokens.length);
  const nextWord = readWord(tokens, phrase.endIndex, 1);
  return {
    hasMarker: phrase.hasMarker ?? false,
    startsLine: !previous && !hasTextBefore,
    endsLine: !next && !hasTextAfter,
    isBeforePunctuation: CLAUSE_PUNCTUATION.has(nextWord) || tokens[phrase.endIndex]?.type === 'tag',
    previousKind: hasTextBefore || previous?.kind === 'excluded' ? undefined : previous?.kind,
    nextKind: hasTextAfter || next?.kind === 'excluded' ? undefined : next?.kind,
    previousWord: readWord(tokens, phrase.firstIndex - 1, -1),
    nextWord,
  };
}

/** Removes the phrases whose `requires` condition fails. */
export function filterByContext(tokens: readonly Token[], candidates: readonly Phrase[]): readonly Phrase[] {
  let phrases = candidates;
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const accepted = phrases.filter(
      (phrase, index, all) =>
        phrase.expression?.requires?.(getContext(tokens, phrase, all[index - 1], all[index + 1])) ?? true,
    );
    if (accepted.length === phrases.length) break;
    phrases = accepted;
  }
  return phrases;
}
