import { isDeepStrictEqual } from 'node:util';
import {
  isLive,
  RECORD_TYPES,
  type BaseRecord,
  type Records,
  type RecordType,
  type Subtask,
  type Todo,
} from '@/domain/records';

const UUID_VERSION_INDEX = 14;

interface Edit {
  type: RecordType;
  record: BaseRecord;
  /** Whether some device edited the record without having the latest earlier edit. */
  isOpposed: boolean;
  isDerived: boolean;
}

/** Whether the app wrote `record` as a consequence of an edit: a next occurrence, its subtasks, or a released rule. */
function isDerivedRecord(records: Records, type: RecordType, record: BaseRecord, previous?: BaseRecord) {
  if (type === 'tags') return false;
  if (type === 'repeatRules') return !isLive(record);
  const todo = type === 'todos' ? (record as Todo) : records.todos.get((record as Subtask).todoId)!;
  const isAddedByUser = previous === undefined && record.id[UUID_VERSION_INDEX] === '4';
  return record.updatedAt <= todo.createdAt && !isAddedByUser;
}

/** Holds the last edit of each record since all devices were equal and had `initialRecords`. */
export function createEditLog(initialRecords: Records) {
  const lastEdits = new Map<string, Edit>();
  const deletedIds = new Set([...initialRecords.todos.values()].filter((todo) => !isLive(todo)).map(({ id }) => id));

  return {
    logAction(before: Records, after: Records) {
      for (const type of RECORD_TYPES) {
        for (const record of after[type].values()) {
          const previous = before[type].get(record.id);
          if (previous === record) continue;
          const lastEdit = lastEdits.get(record.id);
          const hasLatestVersion = isDeepStrictEqual(previous, lastEdit?.record ?? initialRecords[type].get(record.id));
          const isOpposed = !hasLatestVersion || lastEdit?.isOpposed === true;
          lastEdits.set(record.id, {
            type,
            record,
            isOpposed,
            isDerived: isDerivedRecord(after, type, record, previous),
          });
          if (!isLive(record)) deletedIds.add(record.id);
        }
      }
    },
    /** The deletion of a to-do also opposes the edits of its subtasks. */
    getUnopposedEdits: () =>
      [...lastEdits.values()].filter(
        ({ record, isOpposed, isDerived }) => !isOpposed && !isDerived && !deletedIds.has((record as Subtask).todoId),
      ),
  };
}
