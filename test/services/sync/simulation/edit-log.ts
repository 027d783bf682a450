import { isDeepStrictEqual } from 'node:util';
import { RECORD_TYPES, type BaseRecord, type Records, type RecordType } from '@/domain/records';

export interface Edit {
  type: RecordType;
  record: BaseRecord;
  /** Whether some device edited the record without having the latest earlier edit. */
  isOpposed: boolean;
}

export type EditLog = ReturnType<typeof createEditLog>;

/** Holds the last edit of each record since all devices were equal and had `initialRecords`. */
export function createEditLog(initialRecords: Records) {
  const lastEdits = new Map<string, Edit>();
  return {
    logAction(before: Records, after: Records) {
      for (const type of RECORD_TYPES) {
        for (const record of after[type].values()) {
          const previous = before[type].get(record.id);
          if (previous === record) continue;
          const lastEdit = lastEdits.get(record.id);
          const hasLatestVersion = isDeepStrictEqual(previous, lastEdit?.record ?? initialRecords[type].get(record.id));
          lastEdits.set(record.id, { type, record, isOpposed: !hasLatestVersion || lastEdit?.isOpposed === true });
        }
      }
    },
    getUnopposedEdits: () => [...lastEdits.values()].filter((edit) => !edit.isOpposed),
  };
}
