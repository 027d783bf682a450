import { useTranslation } from 'react-i18next';
import { findRepeatRule, NO_REMINDER, type Todo } from '@/domain/records';
import { getSubtasks } from '@/domain/subtask-index';
import { getTagIndex, getTodoTags } from '@/domain/tags';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import type { IconName } from '@/shared/ui/icons';

/** One item of the line below a row's title. */
export interface RowDetail {
  key: string;
  icon?: IconName;
  text?: string;
  /** What VoiceOver reads. Defaults to `text`. */
  label?: string;
  color?: string;
}

export interface RowContext {
  /** False where the section's header already names the date. */
  showsDate: boolean;
  /** The tag that the screen's title already names. */
  hiddenTagId?: string;
}

export function useRowDetails(todo: Todo, { showsDate, hiddenTagId }: RowContext): RowDetail[] {
  const { formatter } = useServices();
  const { colors, getAccent } = useTheme();
  const { t } = useTranslation('lists');
  const today = useToday().date;
  const rule = useStoreSelector(({ records }) => findRepeatRule(records, todo));
  const tags = useStoreSelector(({ records }) => getTodoTags(getTagIndex(records.tags), todo));
  const subtasks = useStoreSelector(({ records }) => getSubtasks(records.subtasks, todo.id));

  const details: RowDetail[] = [];
  const date = showsDate && todo.dueDate && formatter.formatRelativeDate(todo.dueDate, today);
  const time = todo.dueTime && formatter.formatTime(todo.dueTime);
  const dueText = date && time ? t('dateWithTime', { date, time }) : date || time;
  const isOverdue = todo.dueDate !== null && todo.dueDate < today;
  if (dueText) details.push({ key: 'due', text: dueText, color: isOverdue ? colors.danger : undefined });
  if (rule) details.push({ key: 'repeat', icon: 'repeat', text: formatter.formatRepeat(rule) });
  // Every timed to-do has the default reminder, so only one that the user chose gets an icon.
  if (todo.dueDate !== null && todo.reminderOffsetMin !== null && todo.reminderOffsetMin !== NO_REMINDER) {
    details.push({ key: 'reminder', icon: 'notifications', label: t('hasReminder') });
  }
  if (subtasks.length > 0) {
    const counts = { doneCount: subtasks.filter((subtask) => subtask.done).length, totalCount: subtasks.length };
    const text = `${counts.doneCount}/${counts.totalCount}`;
    details.push({ key: 'subtasks', icon: 'checklist', text, label: t('subtaskProgress', counts) });
  }
  if (todo.notes) details.push({ key: 'notes', icon: 'notes', label: t('hasNotes') });
  for (const tag of tags) {
    if (tag.id !== hiddenTagId)
      details.push({ key: tag.id, text: `#${tag.name}`, color: getAccent(tag.colorIndex).text });
  }
  return details;
}
