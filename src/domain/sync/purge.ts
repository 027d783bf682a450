import { MS_PER_DAY } from '@/domain/calendar';
import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { isLive, type BaseRecord, type Records, type RecordType, type Subtask, type Todo } from '@/domain/records';

const TOMBSTONE_LIFETIME_MS = 30 * MS_PER_DAY;

/** Twice this is still far below `TOMBSTONE_LIFETIME_MS`, which leaves a margin for the devices' clocks to differ. */
const RECENT_MS = 7 * MS_PER_DAY;

export type RecordPredicate = (type: RecordType, record: BaseRecord) => boolean;

export function isRecent(instant: Instant | null, now: Instant): boolean {
  return instant !== null && now - instant < RECENT_MS;
}

/** Restarts the lifetime of a tombstone that waited long for its upload, so that other devices can fetch it. */
export function renewTombstone(record: BaseRecord, now: Instant): BaseRecord {
  return isLive(record) || isRecent(record.deletedAt, now) ? record : { ...record, deletedAt: now };
}

export function isExpiredTombstone(record: BaseRecord, now: Instant): boolean {
  return record.deletedAt !== null && now - Math.max(record.deletedAt, record.updatedAt) >= TOMBSTONE_LIFETIME_MS;
}

/** Returns the uploaded tombstones that are 30 days old, with the subtasks of such to-dos. A rule in use stays. */
export function findExpiredRecords(records: Records, isQueued: RecordPredicate, now: Instant): Changes {
  const isExpired: RecordPredicate = (type, record) => isExpiredTombstone(record, now) && !isQueued(type, record);

  return selectRecords(
    records,
    isExpired,
    (subtask, todo) => isExpired('subtasks', subtask) || (todo !== undefined && isExpired('todos', todo)),
  );
}

/**
 * Returns the records to remove, out of those that were purged from the cloud. The others are uploaded again:
 * - A change that waits for upload.
 * - A live record, if the device `hasFetchedRecently`. It would have seen the tombstone, so the purge raced an upload.
 * - The subtasks and the rule of a to-do that is uploaded again.
 */
export function findObsoleteRecords(
  records: Records,
  isMissing: RecordPredicate,
  isQueued: RecordPredicate,
  hasFetchedRecently: boolean,
): Changes {
  const isObsolete: RecordPredicate = (type, record) =>
    isMissing(type, record) && !isQueued(type, record) && !(isLive(record) && hasFetchedRecently);

  return selectRecords(records, isObsolete, (subtask, todo) => {
    if (!isMissing('subtasks', subtask)) return false;
    if (todo && isMissing('todos', todo)) return isObsolete('todos', todo);
    // A purge deletes the subtasks of a tombstone first, and they have no tombstones of their own.
    return todo && isLive(todo) ? isObsolete('subtasks', subtask) : !isQueued('subtasks', subtask);
  });
}

/** Omits a rule that a remaining to-do refers to. */
function selectRecords(
  records: Records,
  isSelected: RecordPredicate,
  isSubtaskSelected: (subtask: Subtask, todo?: Todo) => boolean,
): Changes {
  const todos = [...records.todos.values()];
  const isRuleInUse = (ruleId: string) =>
    todos.some((todo) => todo.repeatRuleId === ruleId && !isSelected('todos', todo));
  return {
    todos: todos.filter((todo) => isSelected('todos', todo)),
    subtasks: [...records.subtasks.values()].filter((subtask) =>
      isSubtaskSelected(subtask, records.todos.get(subtask.todoId)),
    ),
    tags: [...records.tags.values()].filter((tag) => isSelected('tags', tag)),
    repeatRules: [...records.repeatRules.values()].filter(
      (rule) => isSelected('repeatRules', rule) && !isRuleInUse(rule.id),
    ),
  };
}
