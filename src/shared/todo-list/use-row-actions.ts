import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/domain/calendar';
import { setTodoCompleted } from '@/domain/completion';
import { deleteTodo, editTodo } from '@/domain/todos';
import { useCommit } from '@/shared/hooks/use-commit';

export interface RowActions {
  openDetail(todoId: string): void;
  setCompleted(todoId: string, isCompleted: boolean): void;
  moveToTomorrow(todoId: string): void;
  deleteTodo(todoId: string): void;
}

/** `onCheck` and `onReorder` must be stable, or every row re-renders. `onReorder` precedes each change of the list. */
export function useRowActions(onCheck: (todoId: string) => void, onReorder: () => void): RowActions {
  const navigation = useNavigation();
  const commit = useCommit();
  const { t } = useTranslation(['common', 'lists']);

  return useMemo(
    () => ({
      openDetail: (todoId) => navigation.navigate('Detail', { todoId }),
      setCompleted(todoId, isCompleted) {
        onReorder();
        if (isCompleted) onCheck(todoId);
        commit((records, now) => setTodoCompleted(records, todoId, isCompleted, now));
      },
      moveToTomorrow(todoId) {
        onReorder();
        commit(
          (records, now) => editTodo(records, todoId, { dueDate: addDays(now.date, 1) }, now.instant),
          t('lists:movedToTomorrow'),
        );
      },
      deleteTodo(todoId) {
        onReorder();
        commit((records, now) => deleteTodo(records, todoId, now.instant), t('todoDeleted'));
      },
    }),
    [navigation, commit, t, onCheck, onReorder],
  );
}
