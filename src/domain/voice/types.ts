// What ios/Hanjul/Intents and the voice intent's script exchange as JSON.
import type { Instant } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import type { ReminderUpdate } from '@/domain/reminders/reconcile-reminders';
import type { NotificationPermission, Reminder } from '@/domain/reminders/reminder';

export interface VoiceRequest {
  text: string;
  /** A new lowercase UUID. JavaScriptCore has no `crypto`. */
  todoId: string;
  instant: Instant;
  /** The minutes by which local time is ahead of UTC at `instant`. */
  utcOffset: number;
  locale: Locale;
  /** The snapshot file. Absent before the app has written one. */
  snapshotText?: string;
  permission: NotificationPermission;
  pendingReminders: Reminder[];
}

export interface Confirmation {
  /** The line above the row. */
  headline: string;
  /** The whole summary, which Siri speaks when it shows nothing. */
  spokenText: string;
  title: string;
  dueLabel: string;
  repeatLabel: string | null;
  tags: { name: string; colorIndex: number }[];
  /** Says why the to-do's reminder will not fire. */
  warning: string | null;
}

export type VoiceResponse =
  | { status: 'needsText'; prompt: string }
  | {
      status: 'added';
      /** The text of the pending-queue file. */
      entryText: string;
      reminders: ReminderUpdate;
      confirmation: Confirmation;
    };
