import { getMoment, type Clock, type Instant } from '@/domain/clock';
import type { Formatter } from '@/domain/formatter';
import type { Todo } from '@/domain/records';
import { hasNewReminder } from '@/domain/reminders/new-reminder';
import { planReminders } from '@/domain/reminders/plan-reminders';
import { reconcileReminders } from '@/domain/reminders/reconcile-reminders';
import { parseQueue } from '@/domain/widgets/parse-queue';
import { createObservable, type Observable, type Unsubscribe } from '@/services/emitter';
import type { BackgroundService, Lifecycle } from '@/services/lifecycle';
import { createSerialTask } from '@/services/serial-task';
import type { Store } from '@/services/store/store';
import { isQueued, isTapped } from '@/services/store/sync-queue';
import type { AppGroup } from '@/services/widgets/app-group';
import { getUnmergedEntries } from '@/services/widgets/merged-entries';
import type { NotificationPermission, Notifier } from './notifier';

/** Commits within this time share one reconciliation, which also keeps it out of the frame of a tap. */
export const RECONCILE_DELAY_MS = 250;

export interface ReminderService extends BackgroundService {
  /** `notDetermined` until the first refresh. Read again on every return to the foreground. */
  permission: Observable<NotificationPermission>;
  /** Shows the system prompt. The service does so itself when the user first gives a to-do a reminder. Never rejects. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

interface Dependencies {
  store: Store;
  clock: Clock;
  lifecycle: Lifecycle;
  formatter: Formatter;
  notifier: Notifier;
  appGroup: AppGroup;
}

export function createReminderService(dependencies: Dependencies): ReminderService {
  const { store, clock, lifecycle, formatter, notifier, appGroup } = dependencies;
  const permission = createObservable<NotificationPermission>('notDetermined');
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastState = store.getState();
  /** The to-dos before the commits that wait for `timer`. */
  let todosBeforeCommits = lastState.records.todos;
  let foregroundSince: Instant | null = null;
  /** The UTC offset at the last complete reconciliation. */
  let scheduledUtcOffset: number | null = null;

  const reconcileNotifications = createSerialTask(async () => {
    permission.setValue(await notifier.getPermission());
    // A voice add is queued before its reminder is scheduled, and stored before it leaves the queue. Reading in this
    // order therefore finds the to-do of every pending reminder in the queue or in the store.
    const pending = await notifier.getPendingReminders();
    const delivered = await notifier.getDeliveredReminders();
    // The widget service reports an unreadable queue, which must not stop the reminders of the stored to-dos.
    const queueFiles = await appGroup.readQueueEntries().catch(() => []);
    const { records, settings } = store.getState();
    const now = getMoment(clock);
    const utcOffset = clock.getUtcOffset(now.instant);
    const { cancelledIds, scheduled } = reconcileReminders({
      records,
      now,
      planned: planReminders(records, { clock, formatter, untimedReminderTime: settings.untimedReminderTime }),
      pending,
      delivered,
      queue: getUnmergedEntries(store, parseQueue(queueFiles)),
      // A pending trigger may keep the instant of the zone in which it was scheduled.
      replacesAll: utcOffset !== scheduledUtcOffset,
    });

    await Promise.all(cancelledIds.map((id) => notifier.cancelReminder(id)));
    if (permission.getValue() !== 'granted') return;
    await Promise.all(scheduled.map((reminder) => notifier.scheduleReminder(reminder)));
    scheduledUtcOffset = utcOffset;
  });

  function refresh(): Promise<void> {
    // Each run compares the plan with what the system holds, so the next run completes a failed one.
    return reconcileNotifications().catch((error) => console.warn('The reminders were not reconciled.', error));
  }

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission().catch((error) => console.warn('The permission request failed.', error));
    await refresh();
  }

  /** False for a pulled record and for a merged tap. */
  function isLocalEdit({ id }: Todo): boolean {
    return isQueued(store, 'todos', id) && !isTapped(store, id);
  }

  function flushCommits(): void {
    const { todos } = store.getState().records;
    const needsPrompt =
      permission.getValue() === 'notDetermined' &&
      foregroundSince !== null &&
      hasNewReminder(todosBeforeCommits, todos, foregroundSince, isLocalEdit);
    cancelTimer();
    todosBeforeCommits = todos;
    void (needsPrompt ? requestPermission() : refresh());
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function handleCommit(): void {
    const state = store.getState();
    const isRelevant =
      state.records.todos !== lastState.records.todos ||
      state.records.repeatRules !== lastState.records.repeatRules ||
      state.settings.untimedReminderTime !== lastState.settings.untimedReminderTime;
    lastState = state;
    if (isRelevant) timer ??= setTimeout(flushCommits, RECONCILE_DELAY_MS);
  }

  function handleLifecycle(state: 'foreground' | 'background'): void {
    foregroundSince = state === 'foreground' ? clock.getInstant() : null;
    // Timers stop while the app is suspended.
    flushCommits();
  }

  function start(): Unsubscribe {
    foregroundSince = clock.getInstant();
    const subscriptions = [
      store.subscribe(handleCommit),
      lifecycle.subscribe(handleLifecycle),
      clock.subscribe(() => void refresh()),
    ];
    return () => {
      cancelTimer();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    start,
    refresh,
    permission,
    requestPermission,
    openNotificationSettings: () => notifier.openNotificationSettings(),
  };
}
