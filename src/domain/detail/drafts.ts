// A draft is the typed, unsaved text of one field. A field without a draft shows the stored value.
import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import type { Line } from '@/domain/quick-add/line';
import { countCharacters, MAX_SUBTASK_TITLE_LENGTH, MAX_TODO_TITLE_LENGTH, type Records } from '@/domain/records';
import type { Repeat } from '@/domain/repeat';
import { dismissRepeat, interpretTitleEdit, type LineEdit, type ReparseContext } from './reparse';
import { addSubtask, renameSubtask } from './subtasks';
import { applyDetailEdit } from './todo-edits';

/** At four bytes for each character, notes stay well below CloudKit's 1 MB for a record. */
const MAX_NOTES_LENGTH = 100_000;

export type Field = { kind: 'title' | 'notes' | 'newSubtask' } | { kind: 'subtask'; subtaskId: string };

export interface TextDraft {
  field: Field;
  /** The field's stored text at the first keystroke. */
  initialText: string;
  line: Line;
}

export type DraftError = { reason: 'empty' } | { reason: 'tooLong'; limit: number; length: number };

const MAX_LENGTHS = {
  title: MAX_TODO_TITLE_LENGTH,
  notes: MAX_NOTES_LENGTH,
  subtask: MAX_SUBTASK_TITLE_LENGTH,
  newSubtask: MAX_SUBTASK_TITLE_LENGTH,
};

export function getFieldKey(field: Field): string {
  return field.kind === 'subtask' ? field.subtaskId : field.kind;
}

export function isDraftChanged({ initialText, line }: TextDraft): boolean {
  return line.text.trim() !== initialText.trim();
}

export function validateDraft(draft: TextDraft, context: ReparseContext): DraftError | null {
  if (!isDraftChanged(draft)) return null;
  const { kind } = draft.field;
  const text = getTextToSave(draft, context);
  const length = countCharacters(text);
  const limit = MAX_LENGTHS[kind];
  if (length > limit) return { reason: 'tooLong', limit, length };
  return text === '' && kind !== 'notes' ? { reason: 'empty' } : null;
}

/** Returns the repeat that a title draft names. */
export function findDraftRepeat(draft: TextDraft, context: ReparseContext): Repeat | undefined {
  return draft.field.kind === 'title' ? (interpretTitleDraft(draft, context).edit.repeat ?? undefined) : undefined;
}

export function interpretTitleDraft({ line, initialText }: TextDraft, context: ReparseContext): LineEdit {
  return interpretTitleEdit(line, initialText, context);
}

/** Returns the title draft with its repeat phrase as plain text. */
export function dismissDraftRepeat(draft: TextDraft, context: ReparseContext): TextDraft {
  return { ...draft, line: dismissRepeat(draft.line, interpretTitleDraft(draft, context).chips) };
}

/** `draft` must be valid. One that was typed back to its initial text writes nothing, so a sync merge stays. */
export function saveDraft(records: Records, todoId: string, draft: TextDraft, context: ReparseContext): Changes {
  if (!isDraftChanged(draft)) return {};
  const { field } = draft;
  const now = context.now.instant;
  switch (field.kind) {
    case 'title':
      return saveTitle(records, todoId, draft, interpretTitleDraft(draft, context), now);
    case 'notes':
      return applyDetailEdit(records, todoId, { notes: getTextToSave(draft, context) || null }, now);
    case 'subtask':
      return renameSubtask(records, field.subtaskId, getTextToSave(draft, context), now);
    case 'newSubtask':
      return addSubtask(records, todoId, getTextToSave(draft, context), now);
  }
}

/** Saves a valid title draft without its repeat, whose phrase still leaves the title. */
export function saveTitleWithoutRepeat(
  records: Records,
  todoId: string,
  draft: TextDraft,
  context: ReparseContext,
): Changes {
  const { title } = interpretTitleDraft(draft, context);
  const { edit } = interpretTitleDraft(dismissDraftRepeat(draft, context), context);
  return saveTitle(records, todoId, draft, { title, edit: { ...edit, repeat: undefined } }, context.now.instant);
}

/** The title is written only if its own words changed, so adding a phrase does not undo a merged rename. */
function saveTitle(
  records: Records,
  todoId: string,
  draft: TextDraft,
  { title, edit }: Omit<LineEdit, 'chips'>,
  now: Instant,
): Changes {
  return applyDetailEdit(records, todoId, title === draft.initialText ? edit : { ...edit, title }, now);
}

function getTextToSave(draft: TextDraft, context: ReparseContext): string {
  const { field, line } = draft;
  if (field.kind === 'title') return interpretTitleDraft(draft, context).title;
  // Notes keep their white space, so that a save in the middle of an edit leaves the field as it is.
  if (field.kind === 'notes') return line.text.trim() === '' ? '' : line.text;
  return line.text.replace(/\s+/g, ' ').trim().normalize('NFC');
}
