import type { Moment } from '@/domain/clock';
import { findLiveTodo, type Records } from '@/domain/records';
import type { MergeableEntry } from '@/domain/widgets/parse-queue';
import { compareFireTimes, firesAfter, getReminderId, SYSTEM_REMINDER_LIMIT, type Reminder } from './reminder';

/** Apply `cancelledIds` first, so that the system's limit is never exceeded. */
export interface ReminderUpdate {
  cancelledIds: string[];
  scheduled: Reminder[];
}

interface ReconcileInput {
  records: Records;
  now: Moment;
  planned: readonly Reminder[];
  pending: readonly Reminder[];
  delivered: readonly Reminder[];
  /** The unmerged entries of the pending queue, in order. The system's notifications already reflect them. */
  queue: readonly MergeableEntry[];
  /** Schedules a planned reminder even if an equal one is pending. */
  replacesAll: boolean;
}

/** Returns the calls that turn the system's notifications into the planned ones. */
export function reconcileReminders(input: ReconcileInput): ReminderUpdate {
  const { records, now, planned, pending, delivered, queue, replacesAll } = input;
  const queuedTodoIds = new Set(queue.filter(({ kind }) => kind === 'add').map(({ todoId }) => todoId));
  const isQueued = ({ todoId }: Reminder) => queuedTodoIds.has(todoId) && !records.todos.has(todoId);
  const checkedIds = getCheckedReminderIds(queue);
  const pendingById = new Map(pending.map((reminder) => [reminder.id, reminder]));
  const isPending = (reminder: Reminder) => isSameReminder(reminder, pendingById.get(reminder.id));

  // A reminder of the current minute can no longer be scheduled, but a pending one may be about to fire.
  const schedulable = planned
    .filter(({ id }) => !checkedIds.has(id))
    .filter((reminder) => firesAfter(reminder, now) || isPending(reminder));
  const { kept, cancelledIds } = applySystemLimit(pending, [...pending.filter(isQueued), ...schedulable]);
  const obsolete = delivered.filter((reminder) => !isQueued(reminder) && isObsolete(records, reminder));
  return {
    cancelledIds: [...cancelledIds, ...obsolete.map(({ id }) => id)],
    scheduled: kept.filter((reminder) => firesAfter(reminder, now) && (replacesAll || !isPending(reminder))),
  };
}

/** Returns the calls that add `added` to `pending`. Above `SYSTEM_REMINDER_LIMIT`, the latest are dropped. */
export function addReminders(pending: readonly Reminder[], added: readonly Reminder[]): ReminderUpdate {
  const { kept, cancelledIds } = applySystemLimit(pending, [...pending, ...added]);
  return { cancelledIds, scheduled: kept.filter((reminder) => added.includes(reminder)) };
}

function getCheckedReminderIds(queue: readonly MergeableEntry[]): Set<string> {
  const checkedIds = new Set<string>();
  for (const entry of queue) {
    if (entry.kind !== 'completion' || entry.dueDate === null) continue;
    const id = getReminderId(entry.todoId, entry.dueDate);
    if (entry.isCompleted) checkedIds.add(id);
    else checkedIds.delete(id);
  }
  return checkedIds;
}

function applySystemLimit(
  pending: readonly Reminder[],
  candidates: Reminder[],
): { kept: Reminder[]; cancelledIds: string[] } {
  const kept = candidates.sort(compareFireTimes).slice(0, SYSTEM_REMINDER_LIMIT);
  const keptIds = new Set(kept.map(({ id }) => id));
  return { kept, cancelledIds: pending.map(({ id }) => id).filter((id) => !keptIds.has(id)) };
}

function isSameReminder(a: Reminder, b: Reminder | undefined): boolean {
  return a.title === b?.title && a.body === b.body && compareFireTimes(a, b) === 0;
}

/** A delivered notification is obsolete once its to-do is completed, deleted or moved to another day. */
function isObsolete(records: Records, { todoId, occurrenceDate }: Reminder): boolean {
  const todo = findLiveTodo(records, todoId);
  if (!todo || todo.completedAt !== null || todo.dueDate === null) return true;
  return todo.repeatRuleId === null ? occurrenceDate !== todo.dueDate : occurrenceDate < todo.dueDate;
}
