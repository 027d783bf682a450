import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyDetailEdit } from '@/domain/detail/todo-edits';
import { NO_REMINDER, type Todo } from '@/domain/records';
import { getReminderOffset, REMINDER_OFFSETS } from '@/domain/reminders/reminder-offset';
import { useCommit } from '@/shared/hooks/use-commit';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Button } from '@/shared/ui/Button';
import { DividedList } from '@/shared/ui/DividedList';
import { Explanation } from '@/shared/ui/Explanation';
import { OptionRow } from '@/shared/ui/OptionRow';
import { Text } from '@/shared/ui/Text';
import { useReminderLabel } from './use-reminder-label';

interface Props {
  todo: Todo;
  onDone: () => void;
  onChooseDate: () => void;
}

export function ReminderOptions({ todo, onDone, onChooseDate }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation('detail');
  const { formatter } = useServices();
  const commit = useCommit();
  const getLabel = useReminderLabel(todo);
  const untimedReminderTime = useStoreSelector(({ settings }) => settings.untimedReminderTime);
  const currentOffset = getReminderOffset(todo);

  function selectOffset(offset: number | null): void {
    if (offset !== currentOffset) {
      const edit = { reminderOffsetMin: offset ?? NO_REMINDER };
      commit((records, now) => applyDetailEdit(records, todo.id, edit, now.instant));
    }
    onDone();
  }

  if (todo.dueDate === null) {
    return (
      <>
        <Text color={colors.secondaryText}>{t('reminder.needsDate')}</Text>
        <Button label={t('reminder.chooseDate')} onPress={onChooseDate} />
      </>
    );
  }
  return (
    <>
      {todo.dueTime === null && (
        <Explanation>{t('reminder.untimedNote', { time: formatter.formatTime(untimedReminderTime) })}</Explanation>
      )}
      <DividedList role="radiogroup" aria-label={t('reminder.title')}>
        {[...new Set([null, ...REMINDER_OFFSETS, currentOffset])].map((offset) => (
          <OptionRow
            key={offset ?? NO_REMINDER}
            title={getLabel(offset)}
            isSelected={offset === currentOffset}
            onPress={() => selectOffset(offset)}
          />
        ))}
      </DividedList>
    </>
  );
}
