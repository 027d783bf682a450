import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  dismissDraftRepeat,
  findDraftRepeat,
  getFieldKey,
  isDraftChanged,
  saveDraft,
  saveTitleWithoutRepeat,
  validateDraft,
  type Field,
  type TextDraft,
} from '@/domain/detail/drafts';
import { editLine, EMPTY_LINE } from '@/domain/quick-add/line';
import { findLiveTodo } from '@/domain/records';
import { createObservable } from '@/services/emitter';
import { useCommit } from '@/shared/hooks/use-commit';
import { useRepeatPaywall } from '@/shared/hooks/use-repeat-paywall';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { useToasts } from '@/shared/screen/toasts';
import { useReparseContext } from './use-reparse-context';

export interface Drafts {
  getDraft(field: Field): TextDraft | undefined;
  getError(field: Field): string | null;
  /** Returns the drafts that leaving would lose: the invalid ones, or all changed ones if the to-do is deleted. */
  getUnsavableDrafts(): TextDraft[];
  /** True while a field has the focus or unsaved text. */
  isEditing: boolean;
  isFocused(field: Field): boolean;
  setFocusedField(field: Field | null): void;
  releaseFocus(field: Field): void;
  setDraft(draft: TextDraft): void;
  changeText(field: Field, storedText: string, text: string): void;
  discardDraft(field: Field): void;
  discardAll(): void;
  /** Saves a valid draft. A repeat in the title that needs Pro opens the Paywall first. */
  submitDraft(field: Field): void;
  /** Submits every draft and dismisses the keyboard. */
  finishEditing(): void;
  /** Saves every valid draft without asking anything. A repeat that needs Pro stays in the title as text. */
  saveAll(): void;
}

/** Holds the typed text of all fields above them, so that it outlives a reordered row and a deleted to-do. */
export function useDrafts(todoId: string): Drafts {
  const { store } = useServices();
  const { t } = useTranslation('detail');
  const { showToast } = useToasts();
  const { isLocked, requestRepeat } = useRepeatPaywall();
  const getContext = useReparseContext(todoId);
  const commit = useCommit();
  // Not React state: a blur and a press can both save before the next render, and the second must see the first.
  const [drafts] = useState(() => createObservable<readonly TextDraft[]>([]));
  const hasDrafts = useObservable(drafts).length > 0;
  const [focusedKey, setFocusedKey] = useState<string | null>(null);

  const isFocused = (field: Field) => focusedKey === getFieldKey(field);
  const isDraftOf = (field: Field) => (draft: TextDraft) => getFieldKey(draft.field) === getFieldKey(field);
  const getDraft = (field: Field) => drafts.getValue().find(isDraftOf(field));
  const getOtherDrafts = (field: Field) => drafts.getValue().filter((draft) => !isDraftOf(field)(draft));
  const setDraft = (draft: TextDraft) => drafts.setValue([...getOtherDrafts(draft.field), draft]);
  const discardDraft = (field: Field) => drafts.setValue(getOtherDrafts(field));

  function canSave(draft: TextDraft): boolean {
    return findLiveTodo(store.getState().records, todoId) !== null && validateDraft(draft, getContext()) === null;
  }

  function changeText(field: Field, storedText: string, text: string): void {
    const draft = getDraft(field) ?? { field, initialText: storedText, line: { ...EMPTY_LINE, text: storedText } };
    setDraft({ ...draft, line: editLine(draft.line, text) });
  }

  function getError(field: Field): string | null {
    const draft = getDraft(field);
    const error = draft && validateDraft(draft, getContext());
    if (!error) return null;
    if (error.reason === 'tooLong') return t('error.tooLong', { limit: error.limit, length: error.length });
    // An empty field is normal while the user retypes it.
    return isFocused(field) ? null : t(field.kind === 'title' ? 'error.emptyTitle' : 'error.emptySubtask');
  }

  function commitDraft(draft: TextDraft, getChanges = saveDraft): void {
    if (!canSave(draft)) return;
    commit((records) => getChanges(records, todoId, draft, getContext()));
    discardDraft(draft.field);
  }

  function submitDraft(field: Field): void {
    const draft = getDraft(field);
    if (!draft || !canSave(draft)) return;
    requestRepeat(findDraftRepeat(draft, getContext()), {
      onAllowed: () => commitDraft(draft),
      onSaveWithoutRepeat: () => commitDraft(draft, saveTitleWithoutRepeat),
    });
  }

  function finishEditing(): void {
    for (const { field } of drafts.getValue()) submitDraft(field);
    setFocusedKey(null);
    Keyboard.dismiss();
  }

  function saveWithoutPaywall(draft: TextDraft): void {
    if (!canSave(draft) || !isLocked(findDraftRepeat(draft, getContext()))) return commitDraft(draft);
    // The longer title can be invalid or name a second repeat, so it is checked again.
    const plainDraft = dismissDraftRepeat(draft, getContext());
    setDraft(plainDraft);
    showToast({ message: t('savedWithoutRepeat') });
    saveWithoutPaywall(plainDraft);
  }

  return {
    isEditing: hasDrafts || focusedKey !== null,
    isFocused,
    setFocusedField: (field) => setFocusedKey(field && getFieldKey(field)),
    // The next field's focus can be set before this field's blur event arrives.
    releaseFocus: (field) => setFocusedKey((key) => (key === getFieldKey(field) ? null : key)),
    getDraft,
    getError,
    getUnsavableDrafts: () => drafts.getValue().filter((draft) => isDraftChanged(draft) && !canSave(draft)),
    setDraft,
    changeText,
    discardDraft,
    discardAll: () => drafts.setValue([]),
    submitDraft,
    finishEditing,
    saveAll: () => drafts.getValue().forEach(saveWithoutPaywall),
  };
}
