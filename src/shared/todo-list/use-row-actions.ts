import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/domain/calendar';
import { setTodoCompleted } from '@/domain/completion';
import { editTodo } from '@/domain/todos';
import { useCommit } from '@/shared/hooks/use-commit';
import { useDeleteTodo } from '@/shared/hooks/use-delete-todo';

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
  const deleteTodo = useDeleteTodo();
  const { t } = useTranslation('lists');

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
          t('movedToTomorrow'),
        );
      },
      deleteTodo(todoId) {
        onReorder();
        deleteTodo(todoId);
      },
    }),
    [navigation, commit, deleteTodo, t, onCheck, onReorder],
  );
}
