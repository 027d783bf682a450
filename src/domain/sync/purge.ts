import { MS_PER_DAY } from '@/domain/calendar';
import type { Changes } from '@/domain/changes';
import type { Instant } from '@/domain/clock';
import { isLive, type BaseRecord, type Records, type RecordType, type Todo } from '@/domain/records';

export const TOMBSTONE_LIFETIME_MS = 30 * MS_PER_DAY;

/** Far below `TOMBSTONE_LIFETIME_MS`, so that a difference between two devices' clocks does not matter. */
const RECENT_EDIT_MS = 7 * MS_PER_DAY;

export type RecordPredicate = (type: RecordType, record: BaseRecord) => boolean;

/** Returns the uploaded tombstones that are 30 days old, with the subtasks of such to-dos. A rule in use stays. */
export function findExpiredRecords(records: Records, isQueued: RecordPredicate, now: Instant): Changes {
  const isExpired: RecordPredicate = (type, record) =>
    record.deletedAt !== null &&
    now - Math.max(record.deletedAt, record.updatedAt) >= TOMBSTONE_LIFETIME_MS &&
    !isQueued(type, record);
  return selectRecords(records, isExpired, () => true);
}

/**
 * Returns the records to remove, out of those that another device purged from the cloud. The others go back to the
 * cloud: a change that waits for upload, an edit too recent to be the one that the purged tombstone replaced, and the
 * subtasks and rule of a to-do that goes back.
 */
export function findObsoleteRecords(
  records: Records,
  isMissing: RecordPredicate,
  isQueued: RecordPredicate,
  now: Instant,
): Changes {
  const isObsolete: RecordPredicate = (type, record) =>
    isMissing(type, record) && !isQueued(type, record) && !(isLive(record) && now - record.updatedAt < RECENT_EDIT_MS);
  const isRestored = (todo?: Todo) => todo !== undefined && isMissing('todos', todo) && !isObsolete('todos', todo);

  const selected = selectRecords(records, isObsolete, isMissing);
  const subtasks = selected.subtasks.filter((subtask) => !isRestored(records.todos.get(subtask.todoId)));
  return { ...selected, subtasks };
}

/** Adds the subtasks of a selected to-do that satisfy `isCascaded`, and omits a rule that another to-do refers to. */
function selectRecords(records: Records, isSelected: RecordPredicate, isCascaded: RecordPredicate): Required<Changes> {
  const todos = [...records.todos.values()].filter((todo) => isSelected('todos', todo));
  const todoIds = new Set(todos.map((todo) => todo.id));
  const isRuleInUse = (ruleId: string) =>
    [...records.todos.values()].some((todo) => todo.repeatRuleId === ruleId && !todoIds.has(todo.id));
  return {
    todos,
    subtasks: [...records.subtasks.values()].filter((subtask) =>
      (todoIds.has(subtask.todoId) ? isCascaded : isSelected)('subtasks', subtask),
    ),
    tags: [...records.tags.values()].filter((tag) => isSelected('tags', tag)),
    repeatRules: [...records.repeatRules.values()].filter(
      (rule) => isSelected('repeatRules', rule) && !isRuleInUse(rule.id),
    ),
  };
}
