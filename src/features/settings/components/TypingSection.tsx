import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { Group } from '@/shared/ui/Group';
import { ChoiceRow } from './ChoiceRow';
import { TimeRow } from './TimeRow';

const LANGUAGES = ['auto', 'en', 'ko'] as const;
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function TypingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { store, formatter } = useServices();
  const settings = useStoreSelector((state) => state.settings);
  return (
    <Group title={t('typing')}>
      <ChoiceRow
        icon="translate"
        title={t('language.title')}
        explanation={t('language.explanation')}
        values={LANGUAGES}
        selectedValue={settings.parseLang}
        formatValue={(language) => t(`language.${language}`)}
        onSelect={(parseLang) => store.commit({ settings: { parseLang } })}
      />
      <TimeRow icon="wbTwilight" setting="morningTime" />
      <TimeRow icon="bedtime" setting="eveningTime" />
      <TimeRow icon="notifications" setting="untimedReminderTime" />
      <ChoiceRow
        icon="calendarMonth"
        title={t('weekStart.title')}
        explanation={t('weekStart.explanation')}
        values={WEEKDAYS_FROM_MONDAY}
        selectedValue={settings.weekStart}
        formatValue={(weekday) => formatter.formatWeekday(weekday, 'weekday')}
        onSelect={(weekStart) => store.commit({ settings: { weekStart } })}
      />
    </Group>
  );
}
