import { isDeepStrictEqual } from 'node:util';
import { version as getUuidVersion } from 'uuid';
import {
  isLive,
  RECORD_TYPES,
  type BaseRecord,
  type Records,
  type RecordType,
  type Subtask,
  type Todo,
} from '@/domain/records';

interface Edit {
  type: RecordType;
  record: BaseRecord;
  /** Whether some device edited the record without having the latest earlier edit. */
  hasConflict: boolean;
  /** What the user has set in this and the earlier edits of the record. A tap sets only the completion. */
  scope: 'nothing' | 'completion' | 'record';
}

/** Whether the app wrote `record` as a consequence of an edit: a next occurrence, its subtasks, or a released rule. */
function isDerivedRecord(records: Records, type: RecordType, record: BaseRecord, previous?: BaseRecord) {
  if (type === 'tags') return false;
  if (type === 'repeatRules') return !isLive(record);
  const todo = type === 'todos' ? (record as Todo) : records.todos.get((record as Subtask).todoId)!;
  const isAddedByUser = previous === undefined && getUuidVersion(record.id) === 4;
  return record.updatedAt <= todo.createdAt && !isAddedByUser;
}

/** Holds the last edit of each record since all devices were equal and had `initialRecords`. */
export function createEditLog(initialRecords: Records) {
  const lastEdits = new Map<string, Edit>();
  const deletedTodoIds = new Set<string>();

  return {
    logAction(before: Records, after: Records, isTap: boolean) {
      for (const type of RECORD_TYPES) {
        for (const record of after[type].values()) {
          const previous = before[type].get(record.id);
          if (previous === record) continue;
          const lastEdit = lastEdits.get(record.id);
          const hasLatestVersion = isDeepStrictEqual(previous, lastEdit?.record ?? initialRecords[type].get(record.id));
          const hasConflict = !hasLatestVersion || lastEdit?.hasConflict === true;
          const userScope = isTap && lastEdit?.scope !== 'record' ? 'completion' : 'record';
          const scope = isDerivedRecord(after, type, record, previous) ? 'nothing' : userScope;
          lastEdits.set(record.id, { type, record, hasConflict, scope });
        }
      }
    },
    logTombstones(records: Records) {
      for (const todo of records.todos.values()) if (!isLive(todo)) deletedTodoIds.add(todo.id);
    },
    getConflictFreeEdits(canPurge: boolean) {
      // The subtasks of a deleted to-do go with its purge, and those of a deleted occurrence with its re-creation.
      const conflictsWithDeletion = ({ todoId }: Subtask) =>
        deletedTodoIds.has(todoId) && (canPurge || getUuidVersion(todoId) === 5);
      return [...lastEdits.values()].filter(
        ({ record, hasConflict, scope }) =>
          !hasConflict && scope !== 'nothing' && !conflictsWithDeletion(record as Subtask),
      );
    },
  };
}
