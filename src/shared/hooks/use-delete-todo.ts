import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTodo } from '@/domain/todos';
import { useCommit } from './use-commit';
import { useServices } from './use-services';

/** Returns a function that deletes a to-do and offers Undo. The toast says so when that ends a repeat. */
export function useDeleteTodo(): (todoId: string) => void {
  const { store } = useServices();
  const { t } = useTranslation();
  const commit = useCommit();
  return useCallback(
    (todoId) => {
      const todo = store.getState().records.todos.get(todoId);
      const endsRepeat = todo?.completedAt === null && todo.repeatRuleId !== null;
      commit(
        (records, now) => deleteTodo(records, todoId, now.instant),
        t(endsRepeat ? 'repeatDeleted' : 'todoDeleted'),
      );
    },
    [store, t, commit],
  );
}
