// line → tokens → phrases (english/, korean/) → one date, time and repeat → schedule (resolver/) and title
import { createDate, type LocalDate } from '@/domain/calendar';
import { getTagKey, truncateTagName } from '@/domain/tag-name';
import { filterByContext } from './context';
import { englishGrammar } from './english/grammar';
import type { Phrase } from './expressions';
import { koreanGrammar } from './korean/grammar';
import { oneOf } from './pattern';
import { resolveDate } from './resolver/dates';
import { resolveSchedule, type ScheduleExpression } from './resolver/schedule';
import { scanPhrases } from './scanner';
import { selectPhrases, type Selection } from './selection';
import { buildTitle } from './title';
import { tokenize } from './tokenizer';
import { MAX_LINE_LENGTH, type ParseOptions, type ParseResult, type Span, type TextRange } from './types';

export { MAX_LINE_LENGTH } from './types';
export type { ParseOptions, ParseResult, Span, TextRange } from './types';

const GRAMMARS = { auto: oneOf(englishGrammar, koreanGrammar), en: englishGrammar, ko: koreanGrammar };

function excludeInvalidDate(phrase: Phrase, today: LocalDate, weekStart: number): Phrase {
  const isInvalid = phrase.kind === 'date' && resolveDate(phrase.expression, today, weekStart) === null;
  return isInvalid ? { ...phrase, kind: 'excluded', expression: undefined } : phrase;
}

/** Keeps the first spelling of each tag. */
function getTagNames(text: string, tags: readonly TextRange[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const { start, end } of tags) {
    const name = truncateTagName(text.slice(start + 1, end));
    const key = getTagKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

function getScheduleExpression(
  { date, time, dayPart, repeat }: Selection,
  hasDismissedTime: boolean,
): ScheduleExpression {
  // With "at 8" dismissed from "tonight at 8", "tonight" must not bring a time chip back.
  const impliedDayPart =
    hasDismissedTime && !time ? undefined : (date?.expression.dayPart ?? repeat?.expression.dayPart);
  return {
    date: date?.expression,
    time: time?.expression,
    dayPart: dayPart?.expression.dayPart ?? impliedDayPart,
    repeat: repeat?.expression,
  };
}

/** Reads the date, time, repeat and tags of one line. A line over `MAX_LINE_LENGTH` comes back unparsed. */
export function parseLine(text: string, options: ParseOptions): ParseResult {
  if (text.length > MAX_LINE_LENGTH) {
    return { title: text, date: null, time: null, ambiguous: false, tags: [], repeat: null, spans: [] };
  }
  const { now, language, weekStart, dismissedRanges = [] } = options;
  const today = createDate(now.getFullYear(), now.getMonth() + 1, now.getDate());
  const isDismissed = ({ start, end }: TextRange) =>
    dismissedRanges.some((range) => range.start < end && start < range.end);

  // Dismissals apply after recognition, so a dismissed phrase neither splits nor changes how its neighbours are read.
  const tokens = tokenize(text);
  const phrases = filterByContext(tokens, scanPhrases(GRAMMARS[language], tokens)).map((phrase) =>
    excludeInvalidDate(phrase, today, weekStart),
  );
  const selection = selectPhrases(tokens, phrases, isDismissed);
  const hasDismissedTime = phrases.some((phrase) => phrase.kind === 'time' && isDismissed(phrase));
  const tags = tokens.filter((token) => token.type === 'tag' && !isDismissed(token));

  const spans: Span[] = [selection.date, selection.time, selection.dayPart, selection.repeat]
    .filter((phrase) => phrase !== undefined)
    .map(({ start, end, kind }) => ({ start, end, kind }));
  for (const { start, end } of tags) spans.push({ start, end, kind: 'tag' });
  spans.sort((a, b) => a.start - b.start);

  return {
    title: buildTitle(text, spans),
    ...resolveSchedule(getScheduleExpression(selection, hasDismissedTime), today, options),
    tags: getTagNames(text, tags),
    spans,
  };
}
