import type { NotificationPermission, Reminder } from '@/domain/reminders/reminder';

export type { NotificationPermission, Reminder };

/** The system's local notifications. */
export interface Notifier {
  /** Replaces a pending reminder that has the same id. Rejects unless the permission is `granted`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Removes the pending request and the delivered notification that have `reminderId`, if there are any. */
  cancelReminder(reminderId: string): Promise<void>;
  /** Returns the reminders that have not fired, as they were scheduled. Includes those of the voice intent. */
  getPendingReminders(): Promise<Reminder[]>;
  /** Returns the reminders that have fired and are still in Notification Centre. */
  getDeliveredReminders(): Promise<Reminder[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only if the permission is `notDetermined` and the app is not in the background. Returns the result. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's notification page in the system settings. */
  openNotificationSettings(): Promise<void>;
}
