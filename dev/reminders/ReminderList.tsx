import type { ReactElement } from 'react';
import type { Reminder } from '@/domain/reminders/reminder';
import { Action } from '../shell/controls';

interface Props {
  kind: 'delivered' | 'scheduled';
  reminders: Reminder[];
  formatFireTime: (reminder: Reminder) => string;
  onOpen: (reminder: Reminder) => void;
  onComplete: (reminder: Reminder) => void;
}

const LABELS = { delivered: 'Delivered notifications', scheduled: 'Scheduled reminders' };

/** A delivered reminder is drawn as its notification, and a scheduled one as a row with its fire time. */
export function ReminderList({ kind, reminders, formatFireTime, onOpen, onComplete }: Props): ReactElement | null {
  if (reminders.length === 0) return null;
  return (
    <ul className={`reminder-list ${kind}`} aria-label={LABELS[kind]}>
      {reminders.map((reminder) => (
        <li key={reminder.id}>
          <button type="button" className="reminder-link" onClick={() => onOpen(reminder)}>
            <span className="reminder-title">{reminder.title}</span>
            <span className="panel-note">{kind === 'delivered' ? reminder.body : formatFireTime(reminder)}</span>
          </button>
          <Action label="Complete" onClick={() => onComplete(reminder)} />
        </li>
      ))}
    </ul>
  );
}
