import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setTodoCompleted } from '@/domain/completion';
import { interpretTitleDraft, isDraftChanged, type Field } from '@/domain/detail/drafts';
import type { Todo } from '@/domain/records';
import { useCommit } from '@/shared/hooks/use-commit';
import { Chips } from '@/shared/quick-add/Chips';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Checkbox, CHECKBOX_PADDING } from '@/shared/ui/Checkbox';
import { GROUP_PADDING } from '@/shared/ui/Group';
import { useCheckAnimation } from '@/shared/ui/use-check-animation';
import type { Drafts } from './use-drafts';
import { useReparseContext } from './use-reparse-context';
import { DraftField } from './DraftField';

const TITLE: Field = { kind: 'title' };
const NOTES: Field = { kind: 'notes' };
const NOTES_SAVE_DELAY_MS = 1000;

export function TitleCard({ todo, drafts }: { todo: Todo; drafts: Drafts }): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation('detail');
  const commit = useCommit();
  const getContext = useReparseContext(todo.id);
  const isCompleted = todo.completedAt !== null;
  const isAnimating = useCheckAnimation(todo.id, isCompleted);
  const draft = drafts.getDraft(TITLE);
  const chips = draft ? interpretTitleDraft(draft, getContext()).chips : [];

  // Notes can be long, and a crash or a force quit sends no event on which to save them.
  const notesDraft = drafts.getDraft(NOTES);
  const saveNotes = useEffectEvent(() => drafts.submitDraft(NOTES));
  useEffect(() => {
    if (!notesDraft || !isDraftChanged(notesDraft)) return;
    const timer = setTimeout(() => saveNotes(), NOTES_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notesDraft]);

  function setCompleted(isChecked: boolean): void {
    // Saved first, so that the next occurrence copies the latest text.
    drafts.saveAll();
    commit((records, now) => setTodoCompleted(records, todo.id, isChecked, now));
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Checkbox label={todo.title} isChecked={isCompleted} isAnimating={isAnimating} onChange={setCompleted} />
      <View style={styles.fields}>
        <DraftField
          field={TITLE}
          storedText={todo.title}
          drafts={drafts}
          // Chips stay with the keyboard down, so that the user can still correct them.
          savesOnBlur={chips.length === 0}
          label={t('title')}
          placeholder={t('title')}
          variant="title"
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={drafts.finishEditing}
          style={[styles.title, isCompleted && { color: colors.secondaryText }]}
        />
        {draft && chips.length > 0 && (
          <View style={styles.chips}>
            <Chips
              line={draft.line}
              chips={chips}
              onChangeLine={(line) => drafts.setDraft({ ...draft, line })}
              onPressPro={drafts.finishEditing}
            />
          </View>
        )}
        <DraftField
          field={NOTES}
          storedText={todo.notes ?? ''}
          drafts={drafts}
          label={t('notes')}
          placeholder={t('notes')}
          variant="callout"
          multiline
          style={[styles.notes, { color: colors.secondaryText }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADIUS.card,
    paddingLeft: GROUP_PADDING - CHECKBOX_PADDING,
    paddingRight: GROUP_PADDING,
    paddingTop: 8,
  },
  fields: { flex: 1 },
  title: { minHeight: SIZE.minTouchTarget, paddingTop: 8, paddingBottom: 7 },
  chips: { paddingTop: 2, paddingBottom: 12 },
  notes: { minHeight: SIZE.minTouchTarget, paddingTop: 0, paddingBottom: GROUP_PADDING },
});
