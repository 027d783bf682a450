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

/** Returns the indices of the first and last tokens that are neither punctuation, nor a tag, nor part of a phrase. */
function getTitleBounds(tokens: readonly Token[], phrases: readonly Phrase[]): { first: number; last: number } {
  const isTitleToken = tokens.map(isText);
  for (const { kind, firstIndex, endIndex } of phrases) {
    if (kind !== 'excluded') isTitleToken.fill(false, firstIndex, endIndex);
  }
  return { first: isTitleToken.indexOf(true), last: isTitleToken.lastIndexOf(true) };
}

/** In "yesterday at 3pm" and "Feb 30 at 9" the time belongs to the excluded phrase, not to today. */
function belongsToExcludedPhrase(tokens: readonly Token[], phrases: readonly Phrase[], index: number): boolean {
  if (phrases.length === 1) return false;
  const previousKind = findAdjacentDayKind(tokens, phrases, index, -1);
  const nextKind = findAdjacentDayKind(tokens, phrases, index, 1);
  return (previousKind ?? nextKind) === 'excluded' && (nextKind ?? previousKind) === 'excluded';
}

/** Returns the kind of the phrase that adjoins a time in `direction`, looking past one more time: "morning at 9". */
function findAdjacentDayKind(
  tokens: readonly Token[],
  phrases: readonly Phrase[],
  index: number,
  direction: 1 | -1,
): Phrase['kind'] | undefined {
  for (let distance = 1; distance <= 2; distance++) {
    const phrase = phrases[index + (distance - 1) * direction];
    const neighbour = phrases[index + distance * direction];
    if (!phrase || !neighbour || !areAdjacent(tokens, phrase, neighbour)) return undefined;
    if (neighbour.kind !== 'time') return neighbour.kind;
  }
  return undefined;
}

export function selectPhrases(
  tokens: readonly Token[],
  phrases: readonly Phrase[],
  isDismissed: (phrase: Phrase) => boolean,
): Selection {
  /** The phrase that ends the line wins, then the one that starts it, then the last. */
  function chooseWinner<Candidate extends Phrase>(rivals: Candidate[]): Candidate | undefined {
    const first = rivals[0];
    const last = rivals.length > 1 ? rivals.at(-1) : undefined;
    if (!first || !last) return first;
    const title = getTitleBounds(tokens, phrases);
    return last.firstIndex < title.last && first.firstIndex < title.first ? first : last;
  }

  const dates: PhraseOf<'date'>[] = [];
  const repeats: PhraseOf<'repeat'>[] = [];
  const times: PhraseOf<'time'>[] = [];
  const dayParts: PhraseOf<'time'>[] = [];
  phrases.forEach((phrase, index) => {
    if (phrase.kind === 'excluded' || isDismissed(phrase)) return;
    if (phrase.kind === 'date') dates.push(phrase);
    else if (phrase.kind === 'repeat') repeats.push(phrase);
    else if (phrase.expression.type === 'offset') times.push(phrase);
    else if (!belongsToExcludedPhrase(tokens, phrases, index))
      (phrase.expression.type === 'clock' ? times : dayParts).push(phrase);
  });

  const repeat = chooseWinner(repeats);
  const date = chooseWinner(repeat ? dates.filter(({ isEndDate }) => !isEndDate) : dates);
  const time = chooseWinner(times);
  const dayPart = time?.expression.dayPart ? undefined : chooseWinner(dayParts);
  if (time?.expression.type !== 'offset') return { date, repeat, time, dayPart };

  // "In 2 hours" names a day too, so it competes with the date.
  const isDateWinner = date && chooseWinner(date.start < time.start ? [date, time] : [time, date]) === date;
  return isDateWinner ? { date, repeat, dayPart } : { repeat, time };
}
