// The record schemas with ISO 8601 strings in place of instants.
import { z } from 'zod';
import {
  colorIndexSchema,
  idSchema,
  localTimeSchema,
  repeatSchema,
  subtaskSchema,
  tagSchema,
  todoSchema,
  weekdaySchema,
} from '@/domain/record-schemas';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { BACKUP_VERSION } from './backup';

const isoDateTimeSchema = z.iso.datetime({ offset: true });
// Scripts write a space in place of the `T`, or an offset without its colon.
const scriptDateTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(isoDateTimeSchema);
const dateTimeSchema = z.union([isoDateTimeSchema, scriptDateTimeSchema]).transform((text) => Date.parse(text));
const optionalDateTimeSchema = dateTimeSchema.nullable().default(null);
const stampFields = { updatedAt: dateTimeSchema, deletedAt: optionalDateTimeSchema };

export const backupTodoSchema = todoSchema.extend({
  ...stampFields,
  completedAt: optionalDateTimeSchema,
  createdAt: dateTimeSchema,
});

export const backupSubtaskSchema = subtaskSchema.extend(stampFields);

export const backupTagSchema = tagSchema.extend(stampFields);

// A rule never changes, so a rule without `updatedAt` can count as older than any other copy of it.
export const backupRepeatRuleSchema = z
  .object({ ...stampFields, id: idSchema, updatedAt: dateTimeSchema.default(0) })
  .and(repeatSchema);

const settingsSchema = z.object({
  accentIndex: colorIndexSchema.default(DEFAULT_SETTINGS.accentIndex),
  iconVariant: z.enum(['light', 'dark']).default(DEFAULT_SETTINGS.iconVariant),
  parseLang: z.enum(['auto', 'en', 'ko']).default(DEFAULT_SETTINGS.parseLang),
  morningTime: localTimeSchema.default(DEFAULT_SETTINGS.morningTime),
  eveningTime: localTimeSchema.default(DEFAULT_SETTINGS.eveningTime),
  untimedReminderTime: localTimeSchema.default(DEFAULT_SETTINGS.untimedReminderTime),
  weekStart: weekdaySchema.default(DEFAULT_SETTINGS.weekStart),
  syncEnabled: z.boolean().default(DEFAULT_SETTINGS.syncEnabled),
  lastSyncAt: optionalDateTimeSchema,
}) satisfies z.ZodType<Settings>;

/** What makes a JSON value a backup of any version. */
export const backupHeaderSchema = z.object({ version: z.coerce.number(), exportedAt: z.string() });

// Records are validated one at a time, to report progress and to stop at the first invalid one.
const recordListSchema = z.custom<unknown[]>(Array.isArray);

export const backupFileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: dateTimeSchema,
  todos: recordListSchema,
  subtasks: recordListSchema,
  tags: recordListSchema,
  repeatRules: recordListSchema,
  settings: settingsSchema,
});
