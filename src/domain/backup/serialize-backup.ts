import type { Instant } from '@/domain/clock';
import { RECORD_TYPES, type BaseRecord } from '@/domain/records';
import { isAdvancedRepeat } from '@/domain/repeat';
import { BACKUP_VERSION, type Backup, type ProgressListener } from './backup';
import { createBatchMapper } from './batch-mapper';

function formatInstant(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

function encodeRecord(record: BaseRecord): object {
  return { ...record, updatedAt: formatInstant(record.updatedAt) };
}

/** Returns the text of a backup file. docs/backup.md describes the format. */
export async function serializeBackup(backup: Backup, onProgress: ProgressListener): Promise<string> {
  const { exportedAt, records, settings } = backup;
  const recordCount = RECORD_TYPES.reduce((count, type) => count + records[type].length, 0);
  const mapInBatches = createBatchMapper(recordCount, onProgress);
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: formatInstant(exportedAt),
    todos: await mapInBatches(records.todos, (todo) => ({
      ...encodeRecord(todo),
      completedAt: formatInstant(todo.completedAt),
      createdAt: formatInstant(todo.createdAt),
    })),
    subtasks: await mapInBatches(records.subtasks, encodeRecord),
    tags: await mapInBatches(records.tags, encodeRecord),
    repeatRules: await mapInBatches(records.repeatRules, (rule) => ({
      ...encodeRecord(rule),
      isAdvanced: isAdvancedRepeat(rule),
    })),
    settings: { ...settings, lastSyncAt: formatInstant(settings.lastSyncAt) },
  });
}
