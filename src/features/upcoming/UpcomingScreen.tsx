import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import type { Formatter } from '@/domain/formatter';
import { getUpcomingList, UPCOMING_DAY_COUNT } from '@/domain/lists';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { ExampleLine } from '@/shared/quick-add/ExampleLine';
import { QuickAddBar, type QuickAddBarHandle } from '@/shared/quick-add/QuickAddBar';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { Screen } from '@/shared/screen/Screen';
import { TabHeader } from '@/shared/screen/TabHeader';
import type { SectionHeaderProps } from '@/shared/todo-list/SectionHeader';
import { TodoList, type Section } from '@/shared/todo-list/TodoList';
import { usePausedIds } from '@/shared/todo-list/use-paused-ids';
import { EmptyState } from '@/shared/ui/EmptyState';

export function UpcomingScreen(): ReactElement {
  const { formatter } = useServices();
  const { t } = useTranslation(['lists', 'common', 'quickAdd']);
  const today = useToday();
  const todos = useStoreSelector(({ records }) => records.todos);
  const { pausedIds, pauseRow } = usePausedIds();
  const [isLaterExpanded, setIsLaterExpanded] = useState(false);
  const [addedTodoId, setAddedTodoId] = useState<string>();
  const bar = useRef<QuickAddBarHandle>(null);

  const { days, later, noDate } = getUpcomingList(todos, today, pausedIds);
  const disclosure = { isExpanded: isLaterExpanded, onToggle: () => setIsLaterExpanded(!isLaterExpanded) };
  const sections: Section[] = [
    ...days.map((day) => ({
      key: day.date,
      header: createDayHeader(formatter, day.date, today.date),
      todos: day.todos,
    })),
    {
      key: 'later',
      header: { title: t('later'), subtitle: String(later.length), disclosure },
      todos: later,
      showsDates: true,
    },
    { key: 'noDate', header: { title: t('noDate') }, todos: noDate },
  ];

  return (
    <Screen footer={<QuickAddBar ref={bar} onAdd={setAddedTodoId} placeholder={t('quickAdd:placeholder.upcoming')} />}>
      <TabHeader
        title={t('common:screen.upcoming')}
        subtitle={t('upcomingSubtitle', { dayCount: UPCOMING_DAY_COUNT })}
      />
      {sections.every((section) => section.todos.length === 0) ? (
        <CenteredContent>
          <EmptyState icon="calendarMonthFill" title={t('emptyUpcoming.title')} message={t('emptyUpcoming.message')}>
            <ExampleLine text={t('emptyUpcoming.firstExample')} bar={bar} />
            <ExampleLine text={t('emptyUpcoming.secondExample')} bar={bar} />
          </EmptyState>
        </CenteredContent>
      ) : (
        <TodoList sections={sections} pausedIds={pausedIds} pauseRow={pauseRow} addedTodoId={addedTodoId} />
      )}
    </Screen>
  );
}

function createDayHeader(formatter: Formatter, date: LocalDate, today: LocalDate): SectionHeaderProps {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) {
    return {
      title: formatter.formatRelativeDate(date, today),
      subtitle: formatter.formatDate(date, 'weekdayMonthDay'),
    };
  }
  const weekday = formatter.formatDate(date, 'weekday');
  const monthDay = formatter.formatDate(date, 'monthDay');
  return dayCount < 7 ? { title: weekday, subtitle: monthDay } : { title: monthDay, subtitle: weekday };
}
