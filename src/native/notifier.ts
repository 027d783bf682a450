import type { Notifier } from '@/services/reminders/notifier';
import { replaceUnpairedSurrogates } from './json';
import NativeNotifier from './specs/NativeNotifier';

export const notifier: Notifier = {
  scheduleReminder: (reminder) => NativeNotifier.scheduleReminder(replaceUnpairedSurrogates(JSON.stringify(reminder))),
  cancelReminder: NativeNotifier.cancelReminder,
  getPendingReminders: NativeNotifier.getPendingReminders,
  getDeliveredReminders: NativeNotifier.getDeliveredReminders,
  getPermission: NativeNotifier.getPermission,
  requestPermission: NativeNotifier.requestPermission,
  openNotificationSettings: NativeNotifier.openNotificationSettings,
};
