// The entries of the pending queue. docs/widgets.md describes them, and ios/HanjulKit writes them.
import type { LocalDate } from '@/domain/calendar';
import type { Instant, Moment } from '@/domain/clock';
import type { Formatter } from '@/domain/formatter';
import type { TodoInput } from '@/domain/todos';
import { createAddedRow } from './rows';
import type { WidgetRow, WidgetTag } from './snapshot';

export const QUEUE_ENTRY_VERSION = 1;

/** `name` is unique, and the order of the names is the order in which the entries were appended. */
export interface QueueFile {
  name: string;
  text: string;
}

/** One occurrence of a to-do. For a repeating to-do, `todoId` can be that of an earlier occurrence. */
export interface OccurrenceRef {
  todoId: string;
  dueDate: LocalDate | null;
}

/** A widget tap or a notification's Complete action. It holds the target state, so a double tap changes nothing. */
export interface CompletionEntry extends OccurrenceRef {
  version: typeof QUEUE_ENTRY_VERSION;
  kind: 'completion';
  at: Instant;
  /** The date of `at` in the time zone of the tap, which can differ from that of the merge. */
  localDate: LocalDate;
  isCompleted: boolean;
}

/** A voice add. The app merges `input`; until then the widgets show `row`. */
export interface AddEntry {
  version: typeof QUEUE_ENTRY_VERSION;
  kind: 'add';
  at: Instant;
  todoId: string;
  input: TodoInput;
  row: WidgetRow;
}

export type QueueEntry = CompletionEntry | AddEntry;

export function createCompletionEntry(ref: OccurrenceRef, isCompleted: boolean, now: Moment): CompletionEntry {
  return {
    version: QUEUE_ENTRY_VERSION,
    kind: 'completion',
    at: now.instant,
    localDate: now.date,
    todoId: ref.todoId,
    dueDate: ref.dueDate,
    isCompleted,
  };
}

interface AddContext {
  now: Pick<Moment, 'instant' | 'date'>;
  /** The snapshot's tags. */
  tags: readonly Pick<WidgetTag, 'id' | 'name'>[];
  formatter: Formatter;
}

/** Needs no `crypto`, so it also runs in the voice intent's JavaScriptCore context. */
export function createAddEntry(todoId: string, input: TodoInput, { now, tags, formatter }: AddContext): AddEntry {
  // A `ParseResult` is a `TodoInput` with further fields, which are not part of the format.
  const { title, date, time, ambiguous, repeat } = input;
  return {
    version: QUEUE_ENTRY_VERSION,
    kind: 'add',
    at: now.instant,
    todoId,
    input: { title, date, time, ambiguous, tags: input.tags, repeat },
    row: createAddedRow(todoId, input, tags, now, formatter),
  };
}
