// line → tokens → phrases (english/, korean/) → one date, time and repeat → schedule (resolver/) and title
import { createDate, type LocalDate } from '@/domain/calendar';
import { getTagKey, truncateTagName } from '@/domain/tag-name';
import { filterByContext } from './context';
import { englishGrammar } from './english/grammar';
import { EXCLUDED, type DayPart, type Phrase } from './expressions';
import { koreanGrammar } from './korean/grammar';
import { createMatcher } from './matching/matcher';
import { oneOf } from './pattern';
import { resolveDate } from './resolver/dates';
import { resolveSchedule, type ScheduleParts } from './resolver/schedule';
import { scanPhrases } from './scanner';
import { selectPhrases, type Selection } from './selection';
import { buildTitle } from './title';
import { tokenize } from './tokenizer';
import { MAX_LINE_LENGTH, type ParseOptions, type ParseResult, type Span, type TextRange } from './types';

export { MAX_LINE_LENGTH } from './types';
export type { ParseOptions, ParseResult, Span, TextRange } from './types';

const MATCHERS = {
  auto: createMatcher(oneOf(englishGrammar, koreanGrammar)),
  en: createMatcher(englishGrammar),
  ko: createMatcher(koreanGrammar),
};

/** Sets `resolvedDate` of a date phrase, or excludes the phrase if its date does not exist or is past. */
function resolveDatePhrase(phrase: Phrase, today: LocalDate, weekStart: number): void {
  if (phrase.kind !== 'date') return;
  phrase.resolvedDate = resolveDate(phrase.expression, today, weekStart);
  if (!phrase.resolvedDate) Object.assign(phrase, EXCLUDED);
}

/** Keeps the first spelling of each tag. */
function getTagNames(text: string, tags: readonly TextRange[]): string[] {
  if (tags.length === 0) return [];
  const names = tags.map(({ start, end }) => truncateTagName(text.slice(start + 1, end)));
  if (names.length === 1) return names;
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = getTagKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

function getSpans(
  phrases: readonly Phrase[],
  { date, time, dayPart, repeat }: Selection,
  tags: readonly TextRange[],
): Span[] {
  const spans: Span[] = [];
  for (let index = 0, phrase = phrases[0]; phrase; phrase = phrases[++index]) {
    if (phrase === date || phrase === time || phrase === dayPart || phrase === repeat) {
      spans.push({ start: phrase.start, end: phrase.end, kind: phrase.kind });
    }
  }
  if (tags.length === 0) return spans;
  tags.forEach(({ start, end }) => spans.push({ start, end, kind: 'tag' }));
  return spans.sort((a, b) => a.start - b.start);
}

function getDayPart({ date, time, dayPart, repeat }: Selection, hasDismissedTime: boolean): DayPart | undefined {
  // With "at 8" dismissed from "tonight at 8", "tonight" must not bring a time chip back.
  if (hasDismissedTime && !time && !dayPart) return undefined;
  return dayPart?.expression.dayPart ?? date?.expression.dayPart ?? repeat?.expression.dayPart;
}

function overlapsAny({ start, end }: TextRange, ranges: readonly TextRange[]): boolean {
  return ranges.some((range) => range.start < end && start < range.end);
}

function createUnparsedResult(title: string): ParseResult {
  return { title, date: null, time: null, ambiguous: false, tags: [], repeat: null, spans: [] };
}

/** Reads the date, time, repeat and tags of one line. A line over `MAX_LINE_LENGTH` comes back unparsed. */
export function parseLine(text: string, options: ParseOptions): ParseResult {
  if (text.length > MAX_LINE_LENGTH) return createUnparsedResult(text);
  const { now, language, weekStart, dismissedRanges } = options;
  const isDismissed = (range: TextRange) => dismissedRanges !== undefined && overlapsAny(range, dismissedRanges);

  const { tokens, tags: allTags } = tokenize(text);
  const tags = dismissedRanges ? allTags.filter((tag) => !isDismissed(tag)) : allTags;
  const candidates = scanPhrases(MATCHERS[language], tokens);
  const phrases = candidates.length > 0 ? filterByContext(tokens, candidates) : candidates;
  if (phrases.length === 0 && tags.length === 0) return createUnparsedResult(buildTitle(text, []));

  const today = createDate(now.getFullYear(), now.getMonth() + 1, now.getDate());
  phrases.forEach((phrase) => resolveDatePhrase(phrase, today, weekStart));

  // Dismissals apply after recognition, so a dismissed phrase neither splits nor changes how its neighbours are read.
  const selection = selectPhrases(tokens, phrases, isDismissed);
  const hasDismissedTime =
    dismissedRanges !== undefined && phrases.some((phrase) => phrase.kind === 'time' && isDismissed(phrase));
  const spans = getSpans(phrases, selection, tags);

  const parts: ScheduleParts = {
    namedDate: selection.date?.resolvedDate,
    isBareWeekday: selection.date?.expression.type === 'weekday' && !selection.date.expression.modifier,
    time: selection.time?.expression,
    dayPart: getDayPart(selection, hasDismissedTime),
    repeat: selection.repeat?.expression,
  };
  const { date, time, ambiguous, repeat } = resolveSchedule(parts, today, options);
  return { title: buildTitle(text, spans), date, time, ambiguous, tags: getTagNames(text, tags), repeat, spans };
}
