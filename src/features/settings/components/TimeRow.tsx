import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { Button } from '@/shared/ui/Button';
import { Explanation } from '@/shared/ui/Explanation';
import { GroupRow } from '@/shared/ui/GroupRow';
import type { IconName } from '@/shared/ui/icons';
import { Sheet } from '@/shared/ui/Sheet';
import { TimePicker } from './TimePicker';

interface Props {
  icon: IconName;
  setting: 'morningTime' | 'eveningTime' | 'untimedReminderTime';
}

export function TimeRow({ icon, setting }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { store, formatter } = useServices();
  const time = useStoreSelector((state) => state.settings[setting]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${setting}.title`);

  return (
    <>
      <GroupRow icon={icon} title={title} value={formatter.formatTime(time)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Explanation>{t(`${setting}.explanation`, { time: formatter.formatTime(time) })}</Explanation>
        <TimePicker time={time} onChange={(value) => store.commit({ settings: { [setting]: value } })} />
        <Button variant="secondary" label={t('common:done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
