// Chooses the one date, time and repeat of a line. The other phrases stay in the title.
import { areAdjacent, isText } from './context';
import type { Phrase } from './expressions';
import type { Token } from './tokenizer';

type PhraseOf<Kind> = Extract<Phrase, { kind: Kind }>;

export interface Selection {
  date?: PhraseOf<'date'>;
  repeat?: PhraseOf<'repeat'>;
  /** A clock time or an offset in hours and minutes. */
  time?: PhraseOf<'time'>;
  dayPart?: PhraseOf<'time'>;
}

/** The first and last tokens that are neither punctuation, nor a tag, nor part of a phrase. */
function getTitleBounds(tokens: readonly Token[], phrases: readonly Phrase[]): { first: number; last: number } {
  const isTitleToken = tokens.map(isText);
  for (const { kind, firstIndex, endIndex } of phrases) {
    if (kind !== 'excluded') isTitleToken.fill(false, firstIndex, endIndex);
  }
  return { first: isTitleToken.indexOf(true), last: isTitleToken.lastIndexOf(true) };
}

/** In "yesterday at 3pm" and "Feb 30 at 9" the time belongs to the excluded phrase, not to today. */
function getExcludedTimes(tokens: readonly Token[], phrases: readonly Phrase[]): Set<Phrase> {
  const excludedTimes = new Set<Phrase>();
  const isExcluded = (phrase: Phrase) => phrase.kind === 'excluded' || excludedTimes.has(phrase);
  phrases.forEach((phrase, index) => {
    if (phrase.kind !== 'time' || phrase.expression.type === 'offset') return;
    const previous = phrases[index - 1];
    const next = phrases[index + 1];
    if (next && !isExcluded(next) && next.kind !== 'time' && areAdjacent(tokens, phrase, next)) return;
    if (previous && areAdjacent(tokens, previous, phrase)) {
      if (isExcluded(previous)) excludedTimes.add(phrase);
    } else if (next && isExcluded(next) && areAdjacent(tokens, phrase, next)) {
      excludedTimes.add(phrase);
    }
  });
  return excludedTimes;
}

export function selectPhrases(
  tokens: readonly Token[],
  phrases: readonly Phrase[],
  isDismissed: (phrase: Phrase) => boolean,
): Selection {
  const title = getTitleBounds(tokens, phrases);
  const excludedTimes = getExcludedTimes(tokens, phrases);
  const candidates = phrases.filter((phrase) => !isDismissed(phrase) && !excludedTimes.has(phrase));

  /** The phrase that ends the line wins, then the one that starts it, then the last. */
  function chooseWinner<Candidate extends Phrase>(rivals: Candidate[]): Candidate | undefined {
    const first = rivals[0];
    const last = rivals.at(-1);
    if (!first || !last || last.firstIndex > title.last) return last;
    return first.firstIndex < title.first ? first : last;
  }

  const repeat = chooseWinner(candidates.filter((phrase) => phrase.kind === 'repeat'));
  const dates = candidates.filter((phrase) => phrase.kind === 'date').filter(({ isEndDate }) => !(repeat && isEndDate));
  const times = candidates.filter((phrase) => phrase.kind === 'time');
  const time = chooseWinner(times.filter(({ expression }) => expression.type !== 'dayPart'));
  const dayPart = chooseWinner(times.filter(({ expression }) => expression.type === 'dayPart'));
  const date = chooseWinner(dates);

  // "In 2 hours" names a day too, so it competes with the date.
  if (time?.expression.type === 'offset') {
    const isDateWinner = date && chooseWinner([date, time].sort((a, b) => a.start - b.start)) === date;
    return isDateWinner ? { date, repeat, dayPart } : { repeat, time };
  }
  const hasOwnDayPart = time?.expression.dayPart !== undefined;
  return { date, repeat, time, dayPart: hasOwnDayPart ? undefined : dayPart };
}
