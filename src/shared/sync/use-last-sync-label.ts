import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { getMoment } from '@/domain/clock';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';

/** "Synced just now" for the first minute, then the time, with the date if it was not today. */
export function useLastSyncLabel(): string {
  const { t } = useTranslation('sync');
  const { clock, formatter } = useServices();
  const today = useToday();
  const lastSyncAt = useStoreSelector((state) => state.settings.lastSyncAt) ?? 0;
  const [now, setNow] = useState(() => clock.getInstant());

  useEffect(() => {
    const timer = setTimeout(() => setNow(lastSyncAt + MS_PER_MINUTE), lastSyncAt + MS_PER_MINUTE - clock.getInstant());
    return () => clearTimeout(timer);
  }, [clock, lastSyncAt]);

  if (now - lastSyncAt < MS_PER_MINUTE) return t('syncedJustNow');
  const moment = getMoment(clock, lastSyncAt);
  const time = formatter.formatTime(moment.time);
  if (moment.date === today.date) return t('syncedToday', { time });
  return t('syncedEarlier', { date: formatter.formatDate(moment.date, 'monthDay'), time });
}
