import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, flipMeridiem, getWeekdayOnOrAfter } from '@/domain/calendar';
import { applyDetailEdit, REMOVE_DATE, REMOVE_TIME, type DetailEdit } from '@/domain/detail/todo-edits';
import type { Todo } from '@/domain/records';
import { useCommit } from '@/shared/hooks/use-commit';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { MeridiemToggle } from '@/shared/quick-add/MeridiemToggle';
import { useTheme } from '@/shared/theme/theme';
import { DividedList } from '@/shared/ui/DividedList';
import { Icon } from '@/shared/ui/Icon';
import { OptionRow } from '@/shared/ui/OptionRow';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { WhenField } from './WhenField';

export function WhenOptions({ todo, onDone }: { todo: Todo; onDone: () => void }): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation(['detail', 'format']);
  const { formatter } = useServices();
  const commit = useCommit();
  const today = useToday().date;
  const weekStart = useStoreSelector(({ settings }) => settings.weekStart);
  const { dueDate, dueTime, timeAmbiguous } = todo;
  // Read once, so that no row appears or disappears while the sheet slides away.
  const [initialDate] = useState(dueDate);

  const tomorrow = addDays(today, 1);
  const shortcuts = [
    { title: t('format:today'), icon: 'sunny', date: today },
    { title: t('format:tomorrow'), icon: 'wbTwilight', date: tomorrow },
    { title: t('when.nextWeek'), icon: 'calendarMonth', date: getWeekdayOnOrAfter(tomorrow, weekStart) },
  ] as const;
  // On the last day of the week, Tomorrow and Next week are the same date.
  const selectedShortcut = shortcuts.find(({ date }) => date === dueDate);

  function applyEdit(edit: DetailEdit, undoMessage?: string): void {
    commit((records, now) => applyDetailEdit(records, todo.id, edit, now.instant), undoMessage);
  }

  function applyAndClose(edit: DetailEdit, undoMessage?: string): void {
    applyEdit(edit, undoMessage);
    onDone();
  }

  return (
    <>
      <WhenField todoId={todo.id} onSubmit={applyAndClose}>
        {dueTime !== null && (
          <View style={styles.time}>
            <Pill
              icon="schedule"
              text={timeAmbiguous ? formatter.formatTimeWithoutMeridiem(dueTime) : formatter.formatTime(dueTime)}
              label={t('when.clearTime', { time: formatter.formatTime(dueTime) })}
              palette={accent}
              isDismissible
              onPress={() => applyEdit(REMOVE_TIME)}
            >
              {timeAmbiguous && (
                <MeridiemToggle time={dueTime} onFlip={() => applyEdit({ dueTime: flipMeridiem(dueTime) })} />
              )}
            </Pill>
          </View>
        )}
      </WhenField>
      <DividedList role="radiogroup" aria-label={t('when.title')}>
        {initialDate !== null && !shortcuts.some(({ date }) => date === initialDate) && (
          <OptionRow
            title={formatter.formatRelativeDate(initialDate, today, 'weekdayMonthDay')}
            leading={<Icon name="calendarToday" color={accent.fill} />}
            isSelected={dueDate === initialDate}
            onPress={onDone}
          />
        )}
        {shortcuts.map((shortcut) => {
          const dateText = formatter.formatDate(shortcut.date, 'weekdayMonthDay');
          return (
            <OptionRow
              key={shortcut.title}
              title={shortcut.title}
              label={`${shortcut.title}, ${dateText}`}
              leading={<Icon name={shortcut.icon} color={accent.fill} />}
              accessory={<Text color={colors.secondaryText}>{dateText}</Text>}
              isSelected={shortcut === selectedShortcut}
              onPress={() => applyAndClose({ dueDate: shortcut.date })}
            />
          );
        })}
        <OptionRow
          title={t('when.noDate')}
          leading={<Icon name="close" color={colors.secondaryText} />}
          isSelected={dueDate === null}
          onPress={dueDate === null ? onDone : () => applyAndClose(REMOVE_DATE, t('when.dateRemoved'))}
        />
      </DividedList>
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row' },
});
