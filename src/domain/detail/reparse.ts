// Reads a line as an edit of an existing to-do: each phrase replaces only the field that it names.
import { toWallClockDate, type Moment } from '@/domain/clock';
import { createParseOptions, type ParseSettings } from '@/domain/parse-options';
import { parseLine, type ParseOptions, type TextRange } from '@/domain/parser';
import { dismissChip, interpretLine, type Chip, type LineInterpretation } from '@/domain/quick-add/chips';
import type { Line } from '@/domain/quick-add/line';
import type { Todo } from '@/domain/records';
import { getRepeatStart } from './repeat-options';
import type { DetailEdit } from './todo-edits';

export interface ReparseContext {
  todo: Pick<Todo, 'dueDate'>;
  settings: ParseSettings;
  now: Moment;
}

export interface LineEdit {
  /** The text that is left without the phrases. */
  title: string;
  edit: DetailEdit;
  chips: Chip[];
}

export function interpretLineEdit(line: Line, context: ReparseContext): LineEdit {
  const { input, chips } = interpretFromDueDate(line, context);
  const edit: DetailEdit = {
    ...(input.date !== null && { dueDate: input.date }),
    ...(input.time !== null && { dueTime: input.time, timeAmbiguous: input.ambiguous }),
    ...(input.repeat !== null && { repeat: input.repeat }),
    ...(input.tags.length > 0 && { addedTags: input.tags }),
  };
  return { title: input.title, edit, chips };
}

/** As `interpretLineEdit`, but the phrases that `line` shares with `savedTitle` stay text. */
export function interpretTitleEdit(line: Line, savedTitle: string, context: ReparseContext): LineEdit {
  const options = createParseOptions(context.settings, context.now);
  return interpretLineEdit({ ...line, dismissedRanges: dismissSavedPhrases(line, savedTitle, options) }, context);
}

/** Turns the repeat phrase among `chips` back into text, which also drops the date and time that it implies. */
export function dismissRepeat(line: Line, chips: Chip[]): Line {
  return chips.filter(({ kind }) => kind === 'repeat').reduce(dismissChip, line);
}

/** A time or a repeat without a date phrase applies to the to-do's own date instead of today. */
function interpretFromDueDate(line: Line, { todo, settings, now }: ReparseContext): LineInterpretation {
  const options = createParseOptions(settings, now);
  const fromNow = interpretLine(line, options);
  const hasDatePhrase = fromNow.chips.some(({ spans }) => spans[0]?.kind === 'date');
  if (todo.dueDate === null || hasDatePhrase) return fromNow;

  const start = getRepeatStart(todo, now.date);
  const fromStart = interpretLine(line, { ...options, now: toWallClockDate(start, '00:00') });
  // Only an offset such as "in 2 hours" gives a settled time that depends on the clock, and it names the day too.
  if (!fromNow.input.ambiguous && fromNow.input.time !== fromStart.input.time) return fromNow;

  const { input, chips } = start === now.date ? fromNow : fromStart;
  if (input.repeat) return { input, chips };
  return { input: { ...input, date: null }, chips: chips.filter(({ kind }) => kind !== 'date') };
}

/** A dismissal can expose a rival phrase of the same kind, so this repeats until only new phrases are recognised. */
function dismissSavedPhrases(line: Line, savedTitle: string, options: ParseOptions): TextRange[] {
  const dismissedRanges = [...line.dismissedRanges];
  let savedPhrases: TextRange[];
  do {
    const { spans } = parseLine(line.text, { ...options, dismissedRanges });
    savedPhrases = spans.filter((span) => isSavedPhrase(span, line.text, savedTitle));
    dismissedRanges.push(...savedPhrases);
  } while (savedPhrases.length > 0);
  return dismissedRanges;
}

function isSavedPhrase({ start, end }: TextRange, text: string, savedTitle: string): boolean {
  const countOccurrences = (source: string): number => source.split(text.slice(start, end)).length - 1;
  const isOutsideEdit = savedTitle.startsWith(text.slice(0, end)) || savedTitle.endsWith(text.slice(start));
  return isOutsideEdit || countOccurrences(text) <= countOccurrences(savedTitle);
}
