import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRepeatRule, type Todo } from '@/domain/records';
import { getReminderOffset } from '@/domain/reminders/reminder-offset';
import { getTagIndex, getTodoTags } from '@/domain/tags';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { Group } from '@/shared/ui/Group';
import { GroupRow } from '@/shared/ui/GroupRow';
import { Sheet } from '@/shared/ui/Sheet';
import { useReminderLabel } from './use-reminder-label';
import { ReminderOptions } from './ReminderOptions';
import { RepeatOptions } from './RepeatOptions';
import { TagBadges } from './TagBadges';
import { TagOptions } from './TagOptions';
import { WhenOptions } from './WhenOptions';

type SheetName = 'when' | 'repeat' | 'tags' | 'reminder';

/** The When, Repeat, Tags and Reminder rows, with the sheet of each. */
export function PropertyGroup({ todo, onOpenSheet }: { todo: Todo; onOpenSheet: () => void }): ReactElement {
  const { t } = useTranslation('detail');
  const { formatter } = useServices();
  const today = useToday().date;
  const getReminderLabel = useReminderLabel(todo);
  const repeat = useStoreSelector(({ records }) => findRepeatRule(records, todo));
  const tags = useStoreSelector(({ records }) => getTodoTags(getTagIndex(records.tags), todo));
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function getRowProps(name: SheetName) {
    function openSheet(): void {
      onOpenSheet();
      setSheetName(name);
    }
    return { title: t(`${name}.title`), onPress: openSheet };
  }

  function getSheetProps(name: SheetName) {
    return { title: t(`${name}.title`), isOpen: sheetName === name, onClose: closeSheet };
  }

  function formatWhen({ dueDate, dueTime }: Todo): string {
    if (dueDate === null) return t('when.noDate');
    const date = formatter.formatRelativeDate(dueDate, today, 'weekdayMonthDay');
    return dueTime === null ? date : t('when.dateWithTime', { date, time: formatter.formatTime(dueTime) });
  }

  return (
    <>
      <Group>
        <GroupRow icon="calendarToday" value={formatWhen(todo)} {...getRowProps('when')} />
        <GroupRow
          icon="repeat"
          value={repeat ? formatter.formatRepeat(repeat) : t('repeat.never')}
          {...getRowProps('repeat')}
        />
        <GroupRow
          icon="tag"
          value={tags.map(({ name }) => `#${name}`).join(' ') || t('tags.none')}
          accessory={tags.length > 0 ? <TagBadges tags={tags} /> : undefined}
          {...getRowProps('tags')}
        />
        <GroupRow icon="notifications" value={getReminderLabel(getReminderOffset(todo))} {...getRowProps('reminder')} />
      </Group>
      <Sheet {...getSheetProps('when')}>
        <WhenOptions todo={todo} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('repeat')}>
        <RepeatOptions todo={todo} repeat={repeat} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('tags')}>
        <TagOptions todo={todo} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('reminder')}>
        <ReminderOptions todo={todo} onDone={closeSheet} onChooseDate={() => setSheetName('when')} />
      </Sheet>
    </>
  );
}
