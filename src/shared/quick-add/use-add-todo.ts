import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import { addTodo, type TodoInput } from '@/domain/todos';
import { useCommit } from '@/shared/hooks/use-commit';
import { useRepeatPaywall } from '@/shared/hooks/use-repeat-paywall';
import { useServices, useToday } from '@/shared/hooks/use-services';
import { useToasts } from '@/shared/screen/toasts';

/**
 * Returns a function that saves `input` and then calls `onSaved`. A repeat that needs Pro goes through the Paywall.
 * A toast says where the to-do went unless `isVisible` says that the screen shows it.
 */
export function useAddTodo(
  isVisible: (input: TodoInput) => boolean,
): (input: TodoInput, onSaved: (todoId: string) => void) => void {
  const { formatter } = useServices();
  const { t } = useTranslation('quickAdd');
  const { hideToast } = useToasts();
  const today = useToday().date;
  const commit = useCommit();
  const { requestRepeat } = useRepeatPaywall();

  function describeDestination(date: LocalDate | null): string {
    if (date === null) return t('addedWithoutDate');
    const dayCount = countDaysBetween(today, date);
    const isThisWeek = dayCount > 1 && dayCount < 7;
    return t('addedTo', {
      destination: isThisWeek ? formatter.formatDate(date, 'weekday') : formatter.formatRelativeDate(date, today),
    });
  }

  return (input, onSaved) => {
    function saveTodo(savedInput: TodoInput): void {
      // The previous add's Undo could delete a tag that this to-do uses.
      hideToast();
      const undoMessage = isVisible(savedInput) ? undefined : describeDestination(savedInput.date);
      const todoId = createUuid();
      commit((records, now) => addTodo(records, todoId, savedInput, now.instant), undoMessage);
      onSaved(todoId);
    }

    requestRepeat(input.repeat, {
      onAllowed: () => saveTodo(input),
      onSaveWithoutRepeat: () => saveTodo({ ...input, repeat: null }),
    });
  };
}
