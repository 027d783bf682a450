import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { NotificationPermission, Reminder } from '@/services/reminders/notifier';

export interface Spec extends TurboModule {
  scheduleReminder(reminderJson: string): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  getPendingReminders(): Promise<Reminder[]>;
  getDeliveredReminders(): Promise<Reminder[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulNotifier');
