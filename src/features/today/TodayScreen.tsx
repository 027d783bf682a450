import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countOpenTodos, getTodayList } from '@/domain/lists';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { ExampleLine } from '@/shared/quick-add/ExampleLine';
import { QuickAddBar, type QuickAddBarHandle } from '@/shared/quick-add/QuickAddBar';
import { useFocusRequest } from '@/shared/quick-add/use-focus-request';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { Screen } from '@/shared/screen/Screen';
import { TabHeader } from '@/shared/screen/TabHeader';
import { TodoList, type Section } from '@/shared/todo-list/TodoList';
import { usePausedIds } from '@/shared/todo-list/use-paused-ids';
import { EmptyState } from '@/shared/ui/EmptyState';

export function TodayScreen(): ReactElement {
  const { formatter } = useServices();
  const { t } = useTranslation(['lists', 'common', 'quickAdd']);
  const today = useToday();
  const todos = useStoreSelector(({ records }) => records.todos);
  const { pausedIds, pauseRow } = usePausedIds();
  const { overdue, dueToday, completed } = getTodayList(todos, today, pausedIds);
  const hasOpenRows = overdue.length + dueToday.length > 0;
  const isEmpty = !hasOpenRows && completed.length === 0;

  const [addedTodoId, setAddedTodoId] = useState<string>();
  const bar = useRef<QuickAddBarHandle>(null);
  const isKeyboardDismissed = useRef(false);
  useFocusRequest(bar);
  // Only the state on arrival counts: deleting the last row does not open the keyboard.
  const focusEmptyList = useEffectEvent(() => {
    if (isEmpty && !isKeyboardDismissed.current) bar.current?.focusField();
  });
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isScreenFocused) focusEmptyList();
  }, [isScreenFocused]);

  const sections: Section[] = [
    { key: 'overdue', header: { title: t('overdue'), tone: 'danger' }, todos: overdue, showsDates: true },
    { key: 'today', header: { title: t('common:screen.today') }, todos: dueToday },
    {
      key: 'completed',
      header: { title: t('completed'), subtitle: String(completed.length), tone: 'secondaryText' },
      todos: completed,
    },
  ];
  const date = formatter.formatDate(today.date, 'full');
  const leftCount = countOpenTodos(overdue) + countOpenTodos(dueToday);

  return (
    <Screen
      footer={
        <QuickAddBar
          ref={bar}
          placeholder={t('quickAdd:placeholder.today')}
          defaults={{ date: today.date }}
          isVisible={(input) => input.date !== null && input.date <= today.date}
          onAdd={setAddedTodoId}
          onBlur={() => (isKeyboardDismissed.current = true)}
        />
      }
    >
      <TabHeader
        title={t('common:screen.today')}
        subtitle={leftCount > 0 ? t('subtitle', { date, leftCount }) : date}
      />
      {isEmpty ? (
        <CenteredContent>
          <EmptyState icon="sunnyFill" title={t('emptyToday.title')} message={t('emptyToday.message')}>
            <ExampleLine text={t('emptyToday.firstExample')} bar={bar} />
            <ExampleLine text={t('emptyToday.secondExample')} bar={bar} />
          </EmptyState>
        </CenteredContent>
      ) : (
        <TodoList
          sections={sections}
          pausedIds={pausedIds}
          pauseRow={pauseRow}
          addedTodoId={addedTodoId}
          header={
            hasOpenRows ? null : <EmptyState icon="doneAll" title={t('allDone.title')} message={t('allDone.message')} />
          }
        />
      )}
    </Screen>
  );
}
