import type { LocalDate, LocalTime } from '@/domain/calendar';
import { parseLine, type ParseOptions, type ParseResult, type Span } from '@/domain/parser';
import type { Repeat } from '@/domain/repeat';
import { getTagKey, normalizeTagName, truncateTagName } from '@/domain/tag-name';
import type { TodoInput } from '@/domain/todos';
import type { Line } from './line';

/** `spans` are the phrases that a tap on the chip dismisses. A default's chip has none. */
export type Chip = { spans: Span[] } & (
  | { kind: 'date'; date: LocalDate }
  | { kind: 'time'; time: LocalTime; isAmbiguous: boolean }
  | { kind: 'repeat'; repeat: Repeat }
  | { kind: 'tag'; name: string }
);

/** What the screen adds to a line that does not say otherwise. */
export interface LineDefaults {
  date?: LocalDate;
  tagName?: string;
}

export interface LineInterpretation {
  /** What a submit saves. */
  input: TodoInput;
  /** In the order date, time, repeat, tags. */
  chips: Chip[];
}

// One phrase can set several fields ("tonight", "every morning"). These list where each field can come from.
const DATE_SOURCES = ['date', 'repeat', 'time'] as const;
const TIME_SOURCES = ['time', 'date', 'repeat'] as const;

export function interpretLine(line: Line, options: ParseOptions, defaults: LineDefaults = {}): LineInterpretation {
  const { spans, ...parsed } = parseWithCorrections(line, options);
  if (line.text.trim() === '') return { input: parsed, chips: [] };

  const defaultDate = line.dismissedDefaults.includes('date') ? undefined : defaults.date;
  const defaultTag = line.dismissedDefaults.includes('tag') ? undefined : defaults.tagName;
  const addsDefaultTag = defaultTag !== undefined && !parsed.tags.map(getTagKey).includes(getTagKey(defaultTag));
  const input: TodoInput = {
    ...parsed,
    date: parsed.date ?? defaultDate ?? null,
    tags: addsDefaultTag ? [...parsed.tags, defaultTag] : parsed.tags,
  };
  return { input, chips: createChips(input, spans, line.text) };
}

export function dismissChip(line: Line, chip: Chip): Line {
  if (chip.spans.length > 0) return { ...line, dismissedRanges: [...line.dismissedRanges, ...chip.spans] };
  return { ...line, dismissedDefaults: [...line.dismissedDefaults, chip.kind === 'tag' ? 'tag' : 'date'] };
}

/** Flips the AM/PM guess of a time chip, or restores the guess if it is flipped. */
export function flipChip(line: Line, chip: Chip): Line {
  return { ...line, flippedRange: isFlipped(line, chip.spans) ? null : (chip.spans[0] ?? null) };
}

function isFlipped({ flippedRange }: Line, timeSpans: Span[]): boolean {
  return (
    flippedRange !== null && timeSpans.some((span) => span.start < flippedRange.end && flippedRange.start < span.end)
  );
}

/** The flip applies only while the flipped phrase is still the one that sets the time. */
function parseWithCorrections(line: Line, options: ParseOptions): ParseResult {
  const correctedOptions = { ...options, dismissedRanges: line.dismissedRanges };
  const result = parseLine(line.text, correctedOptions);
  if (!isFlipped(line, findSourceSpans(result.spans, TIME_SOURCES))) return result;
  return parseLine(line.text, { ...correctedOptions, isMeridiemFlipped: true });
}

function findSourceSpans(spans: Span[], sources: readonly Span['kind'][]): Span[] {
  const kind = sources.find((source) => spans.some((span) => span.kind === source));
  return spans.filter((span) => span.kind === kind);
}

function createChips({ date, time, ambiguous, repeat, tags }: TodoInput, spans: Span[], text: string): Chip[] {
  const chips: Chip[] = [];
  if (date) chips.push({ kind: 'date', date, spans: findSourceSpans(spans, DATE_SOURCES) });
  if (time) chips.push({ kind: 'time', time, isAmbiguous: ambiguous, spans: findSourceSpans(spans, TIME_SOURCES) });
  if (repeat) chips.push({ kind: 'repeat', repeat, spans: findSourceSpans(spans, ['repeat']) });

  const tagSpans = findSourceSpans(spans, ['tag']);
  const getSpanKey = (span: Span): string =>
    getTagKey(truncateTagName(normalizeTagName(text.slice(span.start, span.end))));
  for (const name of tags) {
    chips.push({ kind: 'tag', name, spans: tagSpans.filter((span) => getSpanKey(span) === getTagKey(name)) });
  }
  return chips;
}
