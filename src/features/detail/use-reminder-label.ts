import { useTranslation } from 'react-i18next';
import { MINUTES_PER_DAY } from '@/domain/calendar';
import type { Todo } from '@/domain/records';

/** Returns a function that names a reminder offset, including one that only a backup file can hold. */
export function useReminderLabel({ dueTime }: Todo): (offsetMin: number | null) => string {
  const { t } = useTranslation('detail');
  return (offsetMin) => {
    if (offsetMin === null) return t('reminder.none');
    if (offsetMin === 0) return t(dueTime === null ? 'reminder.onTheDay' : 'reminder.atTime');
    if (offsetMin % MINUTES_PER_DAY === 0) return t('reminder.daysBefore', { count: offsetMin / MINUTES_PER_DAY });
    if (offsetMin % 60 === 0) return t('reminder.hoursBefore', { count: offsetMin / 60 });
    return t('reminder.minutesBefore', { minuteCount: offsetMin });
  };
}
