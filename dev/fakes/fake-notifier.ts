import { getMoment, type Clock } from '@/domain/clock';
import { compareFireTimes, firesAfter, SYSTEM_REMINDER_LIMIT, type Reminder } from '@/domain/reminders/reminder';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { NotificationPermission, Notifier } from '@/services/reminders/notifier';

export interface FakeNotifier extends Notifier {
  readonly permission: NotificationPermission;
  /** Earliest first. */
  readonly pendingReminders: Reminder[];
  readonly deliveredReminders: Reminder[];
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  settingsOpenCount: number;
  /** Changes the permission as the system settings do: the app is not told. */
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  /** Calls `listener` after each change. */
  subscribe(listener: () => void): Unsubscribe;
}

interface FakeNotifierOptions {
  /** Without a clock, no reminder fires. */
  clock?: Clock;
  permission?: NotificationPermission;
}

export function createFakeNotifier({ clock, permission = 'notDetermined' }: FakeNotifierOptions = {}): FakeNotifier {
  const { subscribe, emit } = createEmitter();
  const pending = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  let currentPermission = permission;

  const isPast = (reminder: Reminder) => clock !== undefined && !firesAfter(reminder, getMoment(clock));

  function fireDueReminders(): void {
    for (const reminder of [...pending.values()].filter(isPast)) {
      pending.delete(reminder.id);
      if (currentPermission === 'granted') delivered.set(reminder.id, reminder);
    }
  }

  function listReminders(reminders: Map<string, Reminder>): Reminder[] {
    fireDueReminders();
    return [...reminders.values()].sort(compareFireTimes);
  }

  const notifier: FakeNotifier = {
    get permission() {
      return currentPermission;
    },
    get pendingReminders() {
      return listReminders(pending);
    },
    get deliveredReminders() {
      return listReminders(delivered);
    },
    promptAnswer: 'granted',
    promptCount: 0,
    settingsOpenCount: 0,
    subscribe,
    setPermission(value) {
      fireDueReminders();
      currentPermission = value;
      emit();
    },
    setPromptAnswer(answer) {
      notifier.promptAnswer = answer;
      emit();
    },
    async scheduleReminder(reminder) {
      if (currentPermission !== 'granted') throw new Error(`Notification permission is "${currentPermission}".`);
      fireDueReminders();
      pending.delete(reminder.id);
      // iOS reports no error for a request that is in the past or over the limit; it just never fires.
      if (!isPast(reminder) && pending.size < SYSTEM_REMINDER_LIMIT) pending.set(reminder.id, reminder);
      emit();
    },
    async cancelReminder(reminderId) {
      pending.delete(reminderId);
      delivered.delete(reminderId);
      emit();
    },
    getPendingReminders: async () => notifier.pendingReminders,
    getDeliveredReminders: async () => notifier.deliveredReminders,
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'notDetermined') {
        notifier.promptCount += 1;
        notifier.setPermission(notifier.promptAnswer);
      }
      return currentPermission;
    },
    async openNotificationSettings() {
      notifier.settingsOpenCount += 1;
      emit();
    },
  };
  return notifier;
}
