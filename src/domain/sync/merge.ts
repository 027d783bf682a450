import type { Instant } from '@/domain/clock';
import { isWithdrawn } from '@/domain/completion';
import { editRecord, isLive, type BaseRecord, type Todo } from '@/domain/records';

/** The later `updatedAt` wins. The cloud's version wins a tie, because it is the one that every device sees. */
export function isCloudVersionWinner(local: BaseRecord | undefined, cloud: BaseRecord): boolean {
  return local === undefined || cloud.updatedAt >= local.updatedAt;
}

/**
 * Merges a to-do that waits for upload. Returns `local`, `cloud`, or a new version that supersedes `cloud`.
 * `updatedAtBeforeTap` is set if the last local change is a widget or notification tap.
 */
export function mergeQueuedTodo(local: Todo, cloud: Todo, updatedAtBeforeTap?: Instant): Todo {
  if (updatedAtBeforeTap !== undefined) return mergeTappedTodo(local, cloud, updatedAtBeforeTap);
  if (!isCloudVersionWinner(local, cloud)) return local;
  // On a slow clock, an edit is stamped as early as an occurrence that the app created or withdrew by itself.
  const isEditOfOccurrence = isEdited(local) && !isEdited(cloud) && (isLive(local) || !isLive(cloud));
  return isEditOfOccurrence ? editRecord(local, {}, cloud.updatedAt + 1) : cloud;
}

/** The tap was applied to the version with `updatedAtBeforeTap`, so it changes only the completion of a later one. */
function mergeTappedTodo(local: Todo, cloud: Todo, updatedAtBeforeTap: Instant): Todo {
  if (cloud.updatedAt <= updatedAtBeforeTap) return local;
  if (isWithdrawn(cloud)) return editRecord(local, {}, cloud.updatedAt + 1);
  const wasCompletedAfterTap = cloud.completedAt !== null && cloud.completedAt > local.updatedAt;
  if (!isLive(cloud) || !isCompletionDifferent(local, cloud) || wasCompletedAfterTap) return cloud;
  return editRecord(cloud, { completedAt: local.completedAt }, local.updatedAt);
}

function isEdited(todo: Todo): boolean {
  return todo.updatedAt > todo.createdAt;
}

export function isCompletionDifferent(a: Todo, b: Todo): boolean {
  return (a.completedAt === null) !== (b.completedAt === null);
}

/** Compares field by field, so the order of the keys does not matter. */
export function isSameVersion<T extends BaseRecord>(a: T, b: T): boolean {
  return (Object.keys(b) as (keyof T)[]).every(
    (field) => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );
}
