import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFieldKey } from '@/domain/detail/drafts';
import { restoreTodo } from '@/domain/detail/todo-edits';
import type { Todo } from '@/domain/records';
import { useCommit } from '@/shared/hooks/use-commit';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Group, GROUP_PADDING } from '@/shared/ui/Group';
import { Text } from '@/shared/ui/Text';
import type { Drafts } from './use-drafts';

/** `todo` is the tombstone, or undefined once that is purged. */
export function DeletedState({ todo, drafts }: { todo: Todo | undefined; drafts: Drafts }): ReactElement {
  const { t } = useTranslation('detail');
  const commit = useCommit();
  const typedDrafts = drafts.getUnsavableDrafts().filter(({ line }) => line.text.trim() !== '');

  function restoreWithDrafts(todoId: string): void {
    commit((records, now) => restoreTodo(records, todoId, now.instant));
    drafts.finishEditing();
  }

  return (
    <CenteredContent>
      <EmptyState
        icon="delete"
        title={t('deleted.title')}
        message={todo ? t('deleted.message', { title: todo.title }) : t('deleted.purgedMessage')}
      >
        {todo && <Button label={t('deleted.restore')} onPress={() => restoreWithDrafts(todo.id)} />}
      </EmptyState>
      {typedDrafts.length > 0 && (
        <View style={styles.drafts}>
          <Group title={t('deleted.typedText')} footer={todo && t('deleted.restoreNote')}>
            {typedDrafts.map(({ field, line }) => (
              <Text key={getFieldKey(field)} selectable style={styles.draft}>
                {line.text}
              </Text>
            ))}
          </Group>
        </View>
      )}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  drafts: { paddingHorizontal: 16, paddingBottom: 24 },
  draft: { paddingHorizontal: GROUP_PADDING, paddingVertical: 13 },
});
