import { useEffect, useMemo, useReducer, type ReactElement } from 'react';
import { getMoment } from '@/domain/clock';
import type { NotificationPermission, Reminder } from '@/domain/reminders/reminder';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import { createFormatter } from '@/shared/i18n/create-formatter';
import { createI18n } from '@/shared/i18n/i18n';
import { Action, PanelSection, Select, type PanelProps } from '../shell/controls';
import { OPTION_VALUES } from '../shell/options';
import { useMoment } from '../shell/use-preview-state';
import { ReminderList } from './ReminderList';
import './reminders.css';

export function RemindersPanel({ preview }: PanelProps): ReactElement {
  const { clock, device } = preview;
  const { appGroup, lifecycle, locale, notifier } = device.platform;
  const formatter = useMemo(() => createFormatter(createI18n(locale.language), locale), [locale]);
  const now = useMoment(clock);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => notifier.subscribe(rerender), [notifier]);
  const { permission, pendingReminders, deliveredReminders } = notifier;
  const nextReminder = pendingReminders[0];

  // The answer to the prompt becomes the URL parameter, so that it outlasts a reload.
  useEffect(() => {
    if (permission !== preview.options.getValue().permission) void preview.setOption('permission', permission);
  }, [preview, permission]);

  async function changePermission(value: NotificationPermission): Promise<void> {
    await preview.setOption('permission', value);
    // The user comes back from the system settings.
    lifecycle.setState('foreground');
  }

  const listProps = {
    formatFireTime: ({ fireDate, fireTime }: Reminder) =>
      `${formatter.formatRelativeDate(fireDate, now.date)} ${formatter.formatTime(fireTime)}`,
    onOpen({ id, todoId, occurrenceDate }: Reminder) {
      if (deliveredReminders.some((reminder) => reminder.id === id)) void notifier.cancelReminder(id);
      device.openUrl(`hanjul://todo/${todoId}?date=${occurrenceDate}`);
    },
    onComplete({ id, todoId, occurrenceDate }: Reminder) {
      appGroup.appendEntry(createCompletionEntry({ todoId, dueDate: occurrenceDate }, true, getMoment(clock)));
      void notifier.cancelReminder(id);
    },
  };

  return (
    <PanelSection title="Reminders">
      <Select
        label="Notification permission"
        value={permission}
        values={OPTION_VALUES.permission}
        onChange={(value) => void changePermission(value)}
      />
      {permission === 'notDetermined' && (
        <Select
          label="Answer to the prompt"
          value={notifier.promptAnswer}
          values={['granted', 'denied']}
          onChange={notifier.setPromptAnswer}
        />
      )}
      {permission === 'denied' && notifier.settingsOpenCount > 0 && (
        <p className="panel-note">The app opened the system settings. Change the permission here.</p>
      )}
      <ReminderList kind="delivered" reminders={[...deliveredReminders].reverse()} {...listProps} />
      <div className="panel-row">
        <p className="panel-note">Scheduled reminders: {pendingReminders.length}</p>
        {nextReminder && (
          <Action
            label="Skip to the next one"
            onClick={() => clock.setLocalTime(`${nextReminder.fireDate}T${nextReminder.fireTime}`)}
          />
        )}
      </div>
      <ReminderList kind="scheduled" reminders={pendingReminders} {...listProps} />
    </PanelSection>
  );
}
