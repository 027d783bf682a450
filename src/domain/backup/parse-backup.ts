import type { z } from 'zod';
import { parseJson } from '@/domain/json';
import { isLive, RECORD_TYPES, type BaseRecord, type RecordType } from '@/domain/records';
import { BACKUP_VERSION, type Backup, type ProgressListener } from './backup';
import { BackupError, type RecordPosition } from './backup-error';
import {
  backupFileSchema,
  backupHeaderSchema,
  backupRepeatRuleSchema,
  backupSubtaskSchema,
  backupTagSchema,
  backupTodoSchema,
} from './backup-schemas';
import { createBatchMapper } from './batch-mapper';

/** Validates the text of a backup file. Rejects with a `BackupError` that names the first problem. */
export async function parseBackup(text: string, onProgress: ProgressListener): Promise<Backup> {
  const json = parseBackupText(text);
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) throw new BackupError({ kind: 'notBackup' });
  if (header.data.version > BACKUP_VERSION) throw new BackupError({ kind: 'newerVersion' });

  const file = parseValue(backupFileSchema, json, null);
  const recordCount = RECORD_TYPES.reduce((count, type) => count + file[type].length, 0);
  const mapInBatches = createBatchMapper(recordCount, onProgress);
  const ids = new Set<string>();

  async function parseRecords<T extends BaseRecord>(type: RecordType, schema: z.ZodType<T>): Promise<T[]> {
    const records = await mapInBatches(file[type], (value, index) => {
      const record = parseValue(schema, value, { type, index });
      if (ids.has(record.id)) throw new BackupError({ kind: 'duplicateId', record: { type, index } });
      ids.add(record.id);
      return record;
    });
    return records.filter(isLive);
  }

  return {
    exportedAt: file.exportedAt,
    settings: file.settings,
    records: {
      todos: await parseRecords('todos', backupTodoSchema),
      subtasks: await parseRecords('subtasks', backupSubtaskSchema),
      tags: await parseRecords('tags', backupTagSchema),
      repeatRules: await parseRecords('repeatRules', backupRepeatRuleSchema),
    },
  };
}

function parseBackupText(text: string): unknown {
  // `trimStart` also removes a byte order mark.
  const content = text.trimStart();
  if (content === '') throw new BackupError({ kind: 'empty' });
  const json = parseJson(content);
  if (json !== undefined) return json;
  const resemblesBackup = content.startsWith('{') || content.includes('"exportedAt"');
  throw new BackupError({ kind: resemblesBackup ? 'damaged' : 'notBackup' });
}

function parseValue<T>(schema: z.ZodType<T>, input: unknown, record: RecordPosition | null): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  const value = path.reduce((parent, key) => (parent as Record<PropertyKey, unknown>)[key], input);
  // An empty path means that the record is not an object, so it has no id.
  if (path.length === 0) throw new BackupError({ kind: 'invalidField', record, field: 'id', value: undefined });
  throw new BackupError({ kind: 'invalidField', record, field: path.filter(isFieldName).join('.'), value });
}

function isFieldName(key: PropertyKey): key is string {
  return typeof key === 'string';
}
