import type { Instant } from '@/domain/clock';
import { editRecord, isLive, type BaseRecord, type Todo } from '@/domain/records';

/** The later `updatedAt` wins. The cloud's version wins a tie, because it is the one that every device sees. */
export function isCloudVersionWinner(local: BaseRecord | undefined, cloud: BaseRecord): boolean {
  return local === undefined || cloud.updatedAt >= local.updatedAt;
}

/**
 * Merges a to-do whose last local change is a widget or notification tap. The tap was applied to the version with
 * `updatedAtBeforeTap`, so it changes only the completion of a later `cloud` version.
 * Returns `local`, `cloud` or a new version of `cloud`.
 */
export function mergeTappedTodo(local: Todo, cloud: Todo, updatedAtBeforeTap: Instant): Todo {
  if (cloud.updatedAt <= updatedAtBeforeTap) return local;
  const wasCompletedAfterTap = cloud.completedAt !== null && cloud.completedAt > local.updatedAt;
  if (!isLive(cloud) || !isCompletionDifferent(local, cloud) || wasCompletedAfterTap) return cloud;
  return editRecord(cloud, { completedAt: local.completedAt }, local.updatedAt);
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
